import { createSelector } from "@reduxjs/toolkit";

import {
  advanceTurn,
  canTakeTurn,
  getCurrentCombatant,
  rewindTurn,
} from "../../core/initiative/turnOrder";
import { selectTurnOrder } from "../../data/selectors";
import type { RootState } from "../../data/store";

export const selectTurnStatus = createSelector(
  [selectTurnOrder, (state: RootState) => state.initiative.encounter],
  (turnOrder, encounter) => {
    const canAdvance = turnOrder.some(canTakeTurn);
    return {
      round: encounter.round,
      current: getCurrentCombatant(encounter, turnOrder),
      /** `null` if nobody can take a turn. */
      next: canAdvance ? getCurrentCombatant(advanceTurn(encounter, turnOrder), turnOrder) : null,
      canRewind: rewindTurn(encounter, turnOrder) !== encounter,
      unrolledCount: turnOrder.filter(({ initiative }) => initiative === null).length,
      hasRolledCombatant: turnOrder.some(({ initiative }) => initiative !== null),
    };
  },
);

/** Returns the header line, which says who is up and who is next. */
export function selectTurnSummary(state: RootState): string {
  const { current, next, hasRolledCombatant } = selectTurnStatus(state);
  if (!current || !hasRolledCombatant) return "Roll, or tap a number to type it";
  const currentTurn = `${current.name}'s turn`;
  return next && next !== current ? `${currentTurn} · ${next.name} is next` : currentTurn;
}
