import { MAX_HISTORY_LENGTH, type Roll, type StoredData } from "../../src/data/schemas";
import { createSeededRandomSource } from "./randomSources";
import {
  createTestCombatant,
  createTestFavorite,
  createTestId,
  createTestRoll,
  TEST_TIMESTAMP,
} from "./records";

const EVERYDAY_NOTATIONS = [
  "1d20+5",
  "2d6+3",
  "1d20+7",
  "8d6",
  "1d8+4",
  "4d6kh3",
  "1d20+1d4+2",
  "1d100",
];

/** 100 dice in 12 terms, 200 expected draws a set, and nearly 200 characters. */
export const LARGEST_NOTATION =
  "20d1000r<501min2kh19+20d1000r<501min2kh19+20d1000r<501min2kh19+20d1000r<501min2+13d1000r<501" +
  "+1d1000r<501".repeat(7) +
  "+9999+9999+9999+9999+999";

export function createRolls(
  createRoll: (index: number) => Roll,
  rollCount = MAX_HISTORY_LENGTH,
): Roll[] {
  return Array.from({ length: rollCount }, (_, index) => ({
    ...createRoll(index),
    id: createTestId("roll", index),
    createdAt: new Date(Date.parse(TEST_TIMESTAMP) - index * 600_000).toISOString(),
  }));
}

function getEverydayNotation(index: number): string {
  return EVERYDAY_NOTATIONS[index % EVERYDAY_NOTATIONS.length]!;
}

type LargeData = Pick<StoredData, "history" | "favorites" | "initiative">;

/** A full history of everyday rolls, with favorites and a fight in progress. */
export function createLargeData({
  favoriteCount = 200,
  combatantCount = 30,
  getNotation = getEverydayNotation,
} = {}): LargeData {
  const randomSource = createSeededRandomSource(3);
  const favorites = Array.from({ length: favoriteCount }, (_, index) =>
    createTestFavorite(`Favorite ${index}`, getEverydayNotation(index), {
      id: createTestId("favorite", index),
      tag: `Tag ${index % 10}`,
      sortIndex: index,
    }),
  );
  const combatants = Array.from({ length: combatantCount }, (_, index) =>
    createTestCombatant(`Combatant ${index}`, {
      id: createTestId("combatant", index),
      initiative: 100 - index,
      hitPoints: { current: 20, maximum: 30 },
    }),
  );
  return {
    history: {
      rolls: createRolls((index) =>
        createTestRoll(getNotation(index), randomSource, {
          advantage: index % 4 === 3 ? "adv" : "none",
        }),
      ),
    },
    favorites: { favorites },
    initiative: { parties: [], combatants, encounter: { currentCombatantId: null, round: 1 } },
  };
}

/** The largest allowed rolls, each with advantage, and the most favorites and combatants. */
export function createWorstCaseData(): LargeData {
  const randomSource = createSeededRandomSource(3);
  return {
    ...createLargeData({ favoriteCount: 700, combatantCount: 100 }),
    history: {
      rolls: createRolls(() =>
        createTestRoll(LARGEST_NOTATION, randomSource, { advantage: "adv" }),
      ),
    },
  };
}
