import { MAX_COMBATANTS, type Combatant, type Party } from "../core/initiative/combatant";
import {
  createCombatant,
  createNumberedNames,
  drawTieBreak,
  getCombatantDetails,
  type CombatantDetails,
} from "../core/initiative/createCombatants";
import { getNameKey } from "../core/text";
import {
  combatantsAdded,
  combatantsRemoved,
  initiativeAssigned,
  partySaved,
  removalUndone,
} from "./initiativeSlice";
import {
  selectEncounterCombatants,
  selectEncounterPlayers,
  selectUnrolledGroups,
} from "./selectors";
import type { AppThunk } from "./store";
import { toastShown } from "./toastSlice";

export interface NewCombatants extends CombatantDetails {
  quantity: number;
  sharesRoll: boolean;
}

/** Returns false, and adds nothing, if the encounter would exceed `MAX_COMBATANTS`. */
function addWithinLimit(combatants: Combatant[]): AppThunk<boolean> {
  return (dispatch, getState) => {
    const combatantCount = selectEncounterCombatants(getState()).length + combatants.length;
    if (combatantCount > MAX_COMBATANTS) return false;
    dispatch(combatantsAdded(combatants));
    return true;
  };
}

/** Returns false if the encounter has no room. Throws if the random source does. */
export function addCombatants({
  quantity,
  sharesRoll,
  ...details
}: NewCombatants): AppThunk<boolean> {
  return (dispatch, getState, { createId, randomSource }) => {
    const names = createNumberedNames(
      details.name,
      quantity,
      selectEncounterCombatants(getState()),
    );
    const isGroup = sharesRoll && quantity > 1;
    const groupId = isGroup ? createId() : null;
    // One tie break for a group keeps its members adjacent and in numerical order.
    const groupTieBreak = isGroup ? drawTieBreak(randomSource) : null;
    const combatants = names.map((name) => {
      const tieBreak = groupTieBreak ?? drawTieBreak(randomSource);
      return createCombatant({ ...details, name }, { id: createId(), groupId, tieBreak });
    });
    return dispatch(addWithinLimit(combatants));
  };
}

/** Stores a typed initiative. A first value also goes to the unrolled members of the same group. */
export function enterInitiative(combatantId: string, initiative: number): AppThunk {
  return (dispatch, getState) => {
    const group = selectUnrolledGroups(getState()).find(({ combatantIds }) =>
      combatantIds.includes(combatantId),
    );
    dispatch(
      initiativeAssigned([{ combatantIds: group?.combatantIds ?? [combatantId], initiative }]),
    );
  };
}

export function removeCombatantWithUndo(combatant: Combatant): AppThunk {
  return (dispatch, getState) => {
    const { combatants, encounter: encounterBefore } = getState().initiative;
    const index = combatants.findIndex(({ id }) => id === combatant.id);
    dispatch(combatantsRemoved([combatant.id]));
    const encounterAfter = getState().initiative.encounter;
    const undoAction = removalUndone({ combatant, index, encounterBefore, encounterAfter });
    dispatch(toastShown({ message: `Removed ${combatant.name}`, undoAction }));
  };
}

export function findPartyByName(parties: readonly Party[], name: string): Party | undefined {
  return parties.find((party) => getNameKey(party.name) === getNameKey(name));
}

/** Copies a player without initiative, damage or conditions. */
function copyPlayer(player: Combatant, id: string, tieBreak: number): Combatant {
  const details = { ...getCombatantDetails(player), initiative: null };
  return createCombatant(details, { id, tieBreak, groupId: null });
}

/** Saves the encounter's players, replacing the party that has the same name. */
export function saveParty(name: string): AppThunk {
  return (dispatch, getState, { createId, getCurrentDate }) => {
    const partyId = findPartyByName(getState().initiative.parties, name)?.id ?? createId();
    const members = selectEncounterPlayers(getState()).map((player) => ({
      ...copyPlayer(player, createId(), player.tieBreak),
      partyId,
    }));
    const party = { id: partyId, name, createdAt: getCurrentDate().toISOString() };
    dispatch(partySaved({ party, members }));
  };
}

/** Adds the party's missing players. Returns their count, or "full" if they do not fit. */
export function loadParty(partyId: string): AppThunk<number | "full"> {
  return (dispatch, getState, { createId, randomSource }) => {
    const presentNameKeys = selectEncounterPlayers(getState()).map(({ name }) => getNameKey(name));
    const missingPlayers = getState()
      .initiative.combatants.filter((member) => member.partyId === partyId)
      .filter(({ name }) => !presentNameKeys.includes(getNameKey(name)))
      .map((member) => copyPlayer(member, createId(), drawTieBreak(randomSource)));
    return dispatch(addWithinLimit(missingPlayers)) ? missingPlayers.length : "full";
  };
}
