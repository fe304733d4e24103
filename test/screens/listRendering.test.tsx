import { fireEvent, screen } from "@testing-library/react-native";

import * as card from "../../src/components/Card";
import { createLargeData } from "../fakes/largeData";
import { installFakeTimers } from "../support/loadTestStore";
import { advanceTime, pressById, renderApp } from "../support/renderApp";

installFakeTimers();

const SCREENFUL_ROW_COUNT = 12;
const cardRow = jest.spyOn(card, "CardRow");

async function openTab(tabName) {
  await renderApp({ data: createLargeData({ favoriteCount: 500, combatantCount: 100 }) });
  await pressById(`tab-${tabName}`);
}

async function countRowRenders(buttonLabel) {
  cardRow.mockClear();
  fireEvent.press(screen.getAllByRole("button", { name: buttonLabel })[0]);
  await advanceTime(0);
  return cardRow.mock.calls.length;
}

test.each([
  ["history", "history-row"],
  ["favorites", "favorite-row"],
  ["initiative", "combatant-row"],
])("opening %s renders about a screenful of rows", async (tabName, rowTestId) => {
  await openTab(tabName);

  expect(screen.getAllByTestId(rowTestId).length).toBeLessThanOrEqual(SCREENFUL_ROW_COUNT);
});

test("rolling a favorite renders only its row", async () => {
  await openTab("favorites");

  expect(await countRowRenders(/^Roll Favorite/)).toBe(1);
});

test("rolling again in History renders only the new row and the former first row", async () => {
  await openTab("history");

  expect(await countRowRenders(/ again$/)).toBe(2);
});

test("a roll on the Roller renders no row of the hidden History", async () => {
  await openTab("history");
  await pressById("tab-roll");

  expect(await countRowRenders(/^Roll\. Last/)).toBe(0);
});

test("Next turn renders only the two rows whose highlight changes", async () => {
  await openTab("initiative");

  expect(await countRowRenders("Next turn")).toBe(2);
});
