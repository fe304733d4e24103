import { rollDice } from "../../src/core/dice/rollDice";
import { createRollRequest, type RollRequest } from "../../src/core/dice/rollRequest";
import type { RandomSource } from "../../src/core/dice/randomSource";
import { createFormulaFromRequest } from "../../src/core/favorites/createFormulaFromRequest";
import type { Favorite, FavoriteTerm } from "../../src/core/favorites/favorite";
import type { Combatant } from "../../src/core/initiative/combatant";
import { createCombatant } from "../../src/core/initiative/createCombatants";
import { parseValidExpression } from "../../src/core/notation/parseExpression";
import type { Roll } from "../../src/data/schemas";
import { createScriptedRandomSource } from "./randomSources";

export const TEST_TIMESTAMP = "2027-01-10T12:00:00.000Z";

export function createTestRequest(notation: string, overrides?: Partial<RollRequest>): RollRequest {
  return createRollRequest(parseValidExpression(notation), overrides);
}

/** Returns an id of the same length as a UUID. */
export function createTestId(prefix: string, index: number): string {
  return prefix + `${index}`.padStart(36 - prefix.length, "0");
}

export function createTestRoll(
  notation: string,
  dice: number[] | RandomSource,
  overrides?: Partial<RollRequest>,
): Roll {
  const randomSource = Array.isArray(dice) ? createScriptedRandomSource(dice) : dice;
  return {
    id: notation.slice(0, 36),
    createdAt: TEST_TIMESTAMP,
    source: "roller",
    name: null,
    favoriteId: null,
    starredFavoriteId: null,
    isCriticalHit: false,
    ...rollDice(createTestRequest(notation, overrides), randomSource),
  };
}

export function createTestTerm(
  count: number,
  sides: number,
  overrides?: Partial<FavoriteTerm>,
): FavoriteTerm {
  return { kind: "dice", count, sides, sign: 1, options: "", label: null, bonus: 0, ...overrides };
}

/** The id is `name`, unless overridden. */
export function createTestFavorite(
  name: string,
  notation: string,
  overrides?: Partial<Favorite>,
): Favorite {
  const formula = createFormulaFromRequest(createTestRequest(notation));
  return {
    id: name,
    name,
    tag: null,
    sortIndex: 0,
    createdAt: TEST_TIMESTAMP,
    ...formula,
    ...overrides,
  };
}

/** An unrolled player whose id is `name`, unless overridden. */
export function createTestCombatant(name: string, overrides?: Partial<Combatant>): Combatant {
  const details = { name, kind: "player" as const, bonus: 0, initiative: null, maxHitPoints: null };
  return { ...createCombatant(details, { id: name, tieBreak: 0.5, groupId: null }), ...overrides };
}
