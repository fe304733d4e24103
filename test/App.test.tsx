import { act, screen } from "@testing-library/react-native";
import { hideAsync } from "expo-splash-screen";
import { AppState } from "react-native";

import * as describeRoll from "../src/core/dice/describeRoll";
import { createFakeServices } from "./fakes/createFakeServices";
import { createTestRoll } from "./fakes/records";
import { installFakeTimers } from "./support/loadTestStore";
import {
  advanceTime,
  pressButtons,
  pressById,
  readStoredSlice,
  renderApp,
} from "./support/renderApp";

jest.mock("expo-splash-screen");

installFakeTimers();
afterEach(() => jest.clearAllMocks());

const HISTORY = { history: { rolls: [createTestRoll("2d6", [3, 4])] } };

test("keeps the splash screen until a slow read finishes", async () => {
  const services = createFakeServices({ data: HISTORY });
  services.storage.readDelayMs = 6000;
  await renderApp({}, services);

  await advanceTime(5500);
  expect(hideAsync).not.toHaveBeenCalled();

  await advanceTime(1000);
  expect(hideAsync).toHaveBeenCalled();
  expect(screen.getByTestId("roll-total")).toHaveTextContent("7");
});

test("Try again loads the data once a rejected read succeeds", async () => {
  const services = createFakeServices({ data: HISTORY });
  services.storage.rejectsReads = true;
  await renderApp({}, services);

  services.storage.rejectsReads = false;
  await pressButtons("Try again");

  expect(screen.getByTestId("roll-total")).toHaveTextContent("7");
});

test("a confirmed reset clears only the damaged slice and keeps a copy of it", async () => {
  const services = createFakeServices({ data: HISTORY });
  services.storage.values.set("nibble:favorites", "{damaged");
  await renderApp({}, services);

  await pressButtons("Reset favorites", "Reset");

  expect(screen.getByTestId("roll-total")).toHaveTextContent("7");
  expect(services.storage.values.get("nibble:favorites:damaged:2027-01-10T12:00:00.000Z")).toBe(
    "{damaged",
  );
});

test("a failed write shows Couldn't save and keeps the value on screen", async () => {
  const services = await renderApp();
  services.storage.rejectsWrites = true;

  await pressById("count-increment");

  expect(screen.getByText("Couldn't save")).toBeOnTheScreen();
  expect(screen.getByTestId("setup-label")).toHaveTextContent("2d20");
});

test("leaving the foreground retries an unwritten value at once", async () => {
  const services = await renderApp();
  services.storage.rejectsWrites = true;
  await pressById("count-increment");
  services.storage.rejectsWrites = false;

  act(() =>
    jest
      .mocked(AppState.addEventListener)
      .mock.calls.forEach(([, listener]) => listener("background")),
  );
  await advanceTime(0);

  expect(readStoredSlice(services, "setup").count).toBe(2);
});

test("a failing random source shows Couldn't roll and records nothing", async () => {
  const services = await renderApp({ dice: [] });

  await pressById("roll-button");

  expect(screen.getByText("Couldn't roll")).toBeOnTheScreen();
  expect(readStoredSlice(services, "history").rolls).toEqual([]);
});

test("a render error shows the recovery screen, which leads back to the Roller", async () => {
  const consoleError = jest.spyOn(console, "error").mockImplementation(() => {});
  const describeTotal = jest.spyOn(describeRoll, "describeTotal").mockImplementation(() => {
    throw new Error("render failure");
  });
  await renderApp({ data: HISTORY });
  describeTotal.mockRestore();
  consoleError.mockRestore();

  await pressButtons("Back to the dice");

  expect(screen.getByTestId("roll-total")).toHaveTextContent("7");
});
