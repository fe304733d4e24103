import { INITIAL_ENCOUNTER, isDefeated, MAX_COMBATANTS } from "./combatant";
import type { Combatant, Encounter } from "./combatant";

function compareCombatants(a: Combatant, b: Combatant): number {
  if (a.initiative === null || b.initiative === null) {
    return Number(a.initiative === null) - Number(b.initiative === null);
  }
  return (
    b.initiative - a.initiative ||
    (a.tieRank ?? MAX_COMBATANTS) - (b.tieRank ?? MAX_COMBATANTS) ||
    b.bonus - a.bonus ||
    b.tieBreak - a.tieBreak
  );
}

/** Sorts by initiative, tie rank, bonus and tie break. Unrolled combatants stay last, as added. */
export function sortTurnOrder(combatants: readonly Combatant[]): Combatant[] {
  return [...combatants].sort(compareCombatants);
}

export function canTakeTurn(combatant: Combatant): boolean {
  return combatant.initiative !== null && !isDefeated(combatant);
}

/** Returns the highlighted combatant; `null` only if `turnOrder` is empty. */
export function getCurrentCombatant(
  encounter: Encounter,
  turnOrder: readonly Combatant[],
): Combatant | null {
  const current = turnOrder.find(({ id }) => id === encounter.currentCombatantId);
  return current ?? turnOrder.find(canTakeTurn) ?? turnOrder[0] ?? null;
}

function getCurrentIndex(encounter: Encounter, turnOrder: readonly Combatant[]): number {
  const current = getCurrentCombatant(encounter, turnOrder);
  return current ? turnOrder.indexOf(current) : -1;
}

function moveToNextMatch(
  encounter: Encounter,
  turnOrder: readonly Combatant[],
  isCandidate: (combatant: Combatant) => boolean,
): Encounter | null {
  const next = turnOrder.slice(getCurrentIndex(encounter, turnOrder) + 1).find(isCandidate);
  if (next) return { currentCombatantId: next.id, round: encounter.round };
  const first = turnOrder.find(isCandidate);
  return first ? { currentCombatantId: first.id, round: encounter.round + 1 } : null;
}

/** Moves to the next combatant that can take a turn, incrementing `round` on wraparound. */
export function advanceTurn(encounter: Encounter, turnOrder: readonly Combatant[]): Encounter {
  return moveToNextMatch(encounter, turnOrder, canTakeTurn) ?? encounter;
}

/** The inverse of `advanceTurn`. Returns `encounter` itself on the first turn of round 1. */
export function rewindTurn(encounter: Encounter, turnOrder: readonly Combatant[]): Encounter {
  const earlierCombatants = turnOrder.slice(0, getCurrentIndex(encounter, turnOrder));
  const previous = earlierCombatants.filter(canTakeTurn).at(-1);
  if (previous) return { currentCombatantId: previous.id, round: encounter.round };
  const last = turnOrder.filter(canTakeTurn).at(-1);
  if (!last || encounter.round === 1) return encounter;
  return { currentCombatantId: last.id, round: encounter.round - 1 };
}

/** Returns the encounter without `removedIds`: a removed current combatant passes the turn on. */
export function getEncounterAfterRemoval(
  encounter: Encounter,
  turnOrder: readonly Combatant[],
  removedIds: readonly string[],
): Encounter {
  const remains = (combatant: Combatant): boolean => !removedIds.includes(combatant.id);
  if (!turnOrder.some(remains)) return INITIAL_ENCOUNTER;
  const { currentCombatantId, round } = encounter;
  if (currentCombatantId === null || !removedIds.includes(currentCombatantId)) return encounter;
  const nextTurn = moveToNextMatch(
    encounter,
    turnOrder,
    (combatant) => remains(combatant) && canTakeTurn(combatant),
  );
  return nextTurn ?? { currentCombatantId: null, round };
}

/** Returns the combatants with the same initiative as `combatant`, itself included, in order. */
export function getTiedCombatants(
  turnOrder: readonly Combatant[],
  { initiative }: Combatant,
): Combatant[] {
  return initiative === null ? [] : turnOrder.filter((other) => other.initiative === initiative);
}
