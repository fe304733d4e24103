import { MAX_FAVORITES } from "../../src/core/favorites/favorite";
import { MAX_COMBATANTS, MAX_CONDITIONS, MAX_PARTIES } from "../../src/core/initiative/combatant";
import { parseValidExpression } from "../../src/core/notation/parseExpression";
import { serializeSlices } from "../fakes/fakeStorage";
import { createRolls, LARGEST_NOTATION } from "../fakes/largeData";
import { createSeededRandomSource } from "../fakes/randomSources";
import {
  createTestCombatant,
  createTestFavorite,
  createTestId,
  createTestRoll,
  createTestTerm,
  TEST_TIMESTAMP,
} from "../fakes/records";

const HISTORY_BYTE_LIMIT = 1_500_000;
const ANDROID_VALUE_BYTE_LIMIT = 2_000_000;
const ID = createTestId("id", 0);

/** Four bytes a character, the most that UTF-8 takes. */
function createWidestText(length) {
  return "🐉".repeat(length);
}

function getStoredByteCount(slices) {
  return Buffer.byteLength(Object.values(serializeSlices(slices))[0]);
}

test.each([
  ["both sets of advantage", null],
  ["twelve labels", createWidestText(20)],
])("500 of the largest rolls with %s stay under 1.5 MB", (_, label) => {
  const randomSource = createSeededRandomSource(1);
  const parts = Array(12).fill({ label, termCount: 1 });
  const rolls = createRolls(() => ({
    ...createTestRoll(LARGEST_NOTATION, randomSource, {
      advantage: "adv",
      modifier: -999,
      modifierMode: "perDie",
      parts,
    }),
    name: createWidestText(40),
    favoriteId: ID,
    starredFavoriteId: ID,
  }));

  expect(getStoredByteCount({ history: { rolls } })).toBeLessThan(HISTORY_BYTE_LIMIT);
});

test("the largest roll is at the limits of length and of terms", () => {
  expect(LARGEST_NOTATION).toHaveLength(200);
  expect(parseValidExpression(LARGEST_NOTATION).filter(({ kind }) => kind === "dice")).toHaveLength(
    12,
  );
});

test("the most favorites at their largest fit one Android value", () => {
  const term = createTestTerm(8, 1000, {
    sign: -1,
    options: "ro<=100!",
    bonus: -9999,
    label: createWidestText(20),
  });
  const favorite = createTestFavorite(createWidestText(40), "9999", {
    id: ID,
    tag: createWidestText(30),
    terms: Array(12).fill(term),
  });

  expect(
    getStoredByteCount({ favorites: { favorites: Array(MAX_FAVORITES).fill(favorite) } }),
  ).toBeLessThan(ANDROID_VALUE_BYTE_LIMIT);
});

test("the most parties and combatants at their largest fit one Android value", () => {
  const member = createTestCombatant(createWidestText(30), {
    id: ID,
    partyId: ID,
    bonus: -20,
    tieBreak: 0.123456,
    hitPoints: { current: 9999, maximum: 9999 },
  });
  const combatant = {
    ...member,
    groupId: ID,
    conditions: Array(MAX_CONDITIONS).fill(createWidestText(20)),
  };
  const initiative = {
    parties: Array(MAX_PARTIES).fill({
      id: ID,
      name: createWidestText(40),
      createdAt: TEST_TIMESTAMP,
    }),
    combatants: [
      ...Array(MAX_PARTIES * MAX_COMBATANTS).fill(member),
      ...Array(MAX_COMBATANTS).fill(combatant),
    ],
    encounter: { currentCombatantId: ID, round: 1 },
  };

  expect(getStoredByteCount({ initiative })).toBeLessThan(ANDROID_VALUE_BYTE_LIMIT);
});
