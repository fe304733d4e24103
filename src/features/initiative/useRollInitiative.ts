import { useConfirmation } from "../../components/overlay/ConfirmationProvider";
import { createRollRequest, D20_SIDES } from "../../core/dice/rollRequest";
import { drawTieBreak, getRollGroups } from "../../core/initiative/createCombatants";
import type { RollGroup } from "../../core/initiative/createCombatants";
import { createDiceTerm } from "../../core/notation/expression";
import { initiativeAssigned, roundReset } from "../../data/initiativeSlice";
import { selectEncounterCombatants, selectUnrolledGroups } from "../../data/selectors";
import { useAppStore } from "../../data/storeHooks";
import { useRandomAction, useRollDice } from "../../hooks/useRollDice";
import { useServices } from "../../services/ServicesContext";

interface InitiativeRolls {
  /** Rolls for those without a value, and never moves the turn. */
  rollMissing(): void;
  /** Asks first, then restarts at round 1. */
  rerollEveryone(): Promise<void>;
}

export function useRollInitiative(): InitiativeRolls {
  const store = useAppStore();
  const { randomSource } = useServices();
  const rollDice = useRollDice();
  const runRandomAction = useRandomAction();
  const requestConfirmation = useConfirmation();

  /** Returns false, and changes nothing, if the random source fails. */
  function rollGroups(groups: RollGroup[], tieBreaks: number[] = []): boolean {
    const rolls = rollDice(
      groups.map(({ name, bonus }) => ({
        request: createRollRequest([createDiceTerm(1, D20_SIDES)], { modifier: bonus }),
        source: "initiative",
        name,
      })),
    );
    const assignments = rolls.map(({ total }, index) => ({
      combatantIds: groups[index]!.combatantIds,
      initiative: total,
      tieBreak: tieBreaks[index],
    }));
    store.dispatch(initiativeAssigned(assignments));
    return rolls.length > 0;
  }

  return {
    rollMissing() {
      rollGroups(selectUnrolledGroups(store.getState()));
    },
    async rerollEveryone() {
      const isConfirmed = await requestConfirmation({
        title: "Reroll everyone?",
        message: "Every combatant gets a new initiative, and the fight restarts at round 1.",
        confirmLabel: "Reroll",
        tone: "roll",
      });
      if (!isConfirmed) return;
      const groups = getRollGroups(selectEncounterCombatants(store.getState()));
      const tieBreaks = runRandomAction(() => groups.map(() => drawTieBreak(randomSource)));
      if (tieBreaks && rollGroups(groups, tieBreaks)) store.dispatch(roundReset());
    },
  };
}
