import { screen } from "@testing-library/react-native";

import { createTestCombatant } from "../fakes/records";
import { installFakeTimers } from "../support/loadTestStore";
import { pressButtons, pressById, readStoredSlice, renderApp } from "../support/renderApp";

installFakeTimers();

const ROLLED_COMBATANTS = [18, 12, 5].map((initiative, index) =>
  createTestCombatant("ABC"[index], { initiative }),
);

async function openEncounter(
  combatants,
  { encounter = { currentCombatantId: null, round: 1 }, ...options },
) {
  const services = await renderApp({
    ...options,
    data: { initiative: { parties: [], combatants, encounter } },
  });
  await pressById("tab-initiative");
  return services;
}

function getTexts(testId) {
  return screen.getAllByTestId(testId).map(({ props }) => props.children);
}

test("rolling the missing combatant keeps the turn and puts it first in the next round", async () => {
  await openEncounter([...ROLLED_COMBATANTS, createTestCombatant("D")], {
    dice: [20],
    encounter: { currentCombatantId: "B", round: 1 },
  });

  await pressButtons("Roll 1 more");
  expect(getTexts("combatant-initiative")).toEqual(["20", "18", "12", "5"]);
  expect(screen.getByText("B's turn · C is next")).toBeOnTheScreen();

  await pressButtons("Next turn", "Next turn");
  expect(screen.getByText("D's turn · A is next")).toBeOnTheScreen();
});

test("a roll of 1 with a bonus of −1 shows 0", async () => {
  await openEncounter([createTestCombatant("A", { bonus: -1 })], { dice: [1] });

  await pressButtons("Roll all");

  expect(getTexts("combatant-initiative")).toEqual(["0"]);
});

test("Roll all records each roll under its combatant's name, with the bonus once", async () => {
  const combatants = [createTestCombatant("A", { bonus: 2 }), createTestCombatant("B")];
  const services = await openEncounter(combatants, {
    dice: [10, 4],
    settings: { modifierMode: "perDie" },
  });

  await pressButtons("Roll all");

  expect(readStoredSlice(services, "history").rolls).toMatchObject([
    { name: "B", total: 4, source: "initiative" },
    { name: "A", total: 12, source: "initiative" },
  ]);
});

test("Roll all fires one haptic for several glowing rolls", async () => {
  const services = await openEncounter([createTestCombatant("A"), createTestCombatant("B")], {
    dice: [20, 1],
  });

  await pressButtons("Roll all");

  expect(services.haptics.playImpact).toHaveBeenCalledTimes(1);
});

test.each([
  ["Reroll", ["C", "B", "A"], "Round 1"],
  ["Cancel", ["A", "B", "C"], "Round 4"],
])(
  "rerolling everyone asks first, and %s gives the order %j in %s",
  async (answer, expectedNames, expectedRound) => {
    await openEncounter(ROLLED_COMBATANTS, {
      dice: [2, 3, 4],
      encounter: { currentCombatantId: "B", round: 4 },
    });

    await pressButtons(/Roll all/, answer);

    expect(getTexts("combatant-name")).toEqual(expectedNames);
    expect(screen.getByText(expectedRound)).toBeOnTheScreen();
  },
);

test("a failed reroll changes neither the values nor the round", async () => {
  await openEncounter(ROLLED_COMBATANTS, {
    dice: [2],
    encounter: { currentCombatantId: "B", round: 4 },
  });

  await pressButtons(/Roll all/, "Reroll");

  expect(getTexts("combatant-initiative")).toEqual(["18", "12", "5"]);
  expect(screen.getByText("Round 4")).toBeOnTheScreen();
});
