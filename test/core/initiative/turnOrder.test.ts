import { INITIAL_ENCOUNTER } from "../../../src/core/initiative/combatant";
import {
  advanceTurn,
  getCurrentCombatant,
  getEncounterAfterRemoval,
  rewindTurn,
  sortTurnOrder,
} from "../../../src/core/initiative/turnOrder";
import { createTestCombatant } from "../../fakes/records";

const [A, B, C] = [18, 12, 5].map((initiative, index) =>
  createTestCombatant("ABC"[index], { initiative }),
);
const DOWN = { hitPoints: { current: 0, maximum: 7 } };

function createTurn(currentCombatantId, round = 1) {
  return { currentCombatantId, round };
}

test.each([
  ["higher initiative", { initiative: 11, bonus: 0 }, { initiative: 10, bonus: 5 }],
  [
    "higher bonus in a tie",
    { initiative: 10, bonus: 1, tieBreak: 0.1 },
    { initiative: 10, tieBreak: 0.9 },
  ],
  [
    "higher tie break at equal bonus",
    { initiative: 10, tieBreak: 0.9 },
    { initiative: 10, tieBreak: 0.1 },
  ],
  [
    "lower tie rank, over bonus",
    { initiative: 10, tieRank: 0 },
    { initiative: 10, tieRank: 1, bonus: 5 },
  ],
  ["an initiative of 0, over none", { initiative: 0 }, { initiative: null }],
  ["a negative initiative, over none", { initiative: -3 }, { initiative: null }],
])("sorts first by %s", (_, firstFields, secondFields) => {
  const first = createTestCombatant("First", firstFields);

  expect(sortTurnOrder([createTestCombatant("Second", secondFields), first])[0]).toBe(first);
});

test("highlights the top of the list before the first Next turn", () => {
  expect(getCurrentCombatant(INITIAL_ENCOUNTER, [A, B, C])).toBe(A);
});

test("wraps to the first combatant and increments the round", () => {
  expect(advanceTurn(createTurn("C"), [A, B, C])).toEqual(createTurn("A", 2));
});

test.each([
  ["an unrolled combatant", { initiative: null }, "C"],
  ["an enemy at 0 hit points", { ...DOWN, kind: "enemy" }, "C"],
  ["no player at 0 hit points", DOWN, "B"],
])("skips %s", (_, fields, expectedId) => {
  expect(advanceTurn(createTurn("A"), [A, { ...B, ...fields }, C]).currentCombatantId).toBe(
    expectedId,
  );
});

test("rewinds from the first turn of round 2 to the last combatant of round 1", () => {
  expect(rewindTurn(createTurn("A", 2), [A, B, C])).toEqual(createTurn("C"));
});

test("does not rewind before round 1", () => {
  expect(rewindTurn(createTurn("A"), [A, B, C])).toEqual(createTurn("A"));
});

test.each([
  ["B", ["A"], createTurn("B")],
  ["B", ["B"], createTurn("C")],
  ["C", ["C"], createTurn("A", 2)],
  ["A", ["A", "B"], createTurn("C")],
  ["B", ["A", "B", "C"], INITIAL_ENCOUNTER],
])("on %s's turn, removing %j gives %j", (currentId, removedIds, expectedEncounter) => {
  expect(getEncounterAfterRemoval(createTurn(currentId), [A, B, C], removedIds)).toEqual(
    expectedEncounter,
  );
});
