import { createSlice, original, type PayloadAction } from "@reduxjs/toolkit";
import { shallowEqual } from "react-redux";

import { INITIAL_ENCOUNTER, isInEncounter, MAX_COMBATANTS } from "../core/initiative/combatant";
import type { Combatant, Encounter, Party } from "../core/initiative/combatant";
import { resizeHitPoints, type CombatantDetails } from "../core/initiative/createCombatants";
import {
  advanceTurn,
  getEncounterAfterRemoval,
  getTiedCombatants,
  rewindTurn,
  sortTurnOrder,
} from "../core/initiative/turnOrder";
import { clampToRange } from "../core/numbers";
import { dataImported } from "./dataImported";
import type { InitiativeData } from "./schemas";

/** What Undo needs to reverse the removal of one combatant. */
interface Removal {
  combatant: Combatant;
  index: number;
  encounterBefore: Encounter;
  encounterAfter: Encounter;
}

export interface InitiativeAssignment {
  combatantIds: string[];
  initiative: number;
  /** Present when everyone is rerolled. */
  tieBreak?: number;
}

const initialState: InitiativeData = { parties: [], combatants: [], encounter: INITIAL_ENCOUNTER };

/** Returns the sorted encounter as plain values, which sort much faster than drafts. */
function getTurnOrder(state: InitiativeData): Combatant[] {
  return sortTurnOrder(original(state)!.combatants.filter(isInEncounter));
}

function findCombatant(state: InitiativeData, combatantId: string): Combatant | undefined {
  return state.combatants.find(({ id }) => id === combatantId);
}

function setInitiative(combatant: Combatant, initiative: number | null): void {
  if (initiative !== combatant.initiative) combatant.tieRank = null;
  combatant.initiative = initiative;
}

function removeParty(state: InitiativeData, partyId: string): void {
  state.parties = state.parties.filter(({ id }) => id !== partyId);
  state.combatants = state.combatants.filter((combatant) => combatant.partyId !== partyId);
}

export const initiativeSlice = createSlice({
  name: "initiative",
  initialState,
  reducers: {
    combatantsAdded(state, action: PayloadAction<Combatant[]>) {
      state.combatants.push(...action.payload);
    },
    combatantEdited(state, { payload }: PayloadAction<{ id: string; details: CombatantDetails }>) {
      const combatant = findCombatant(state, payload.id);
      if (!combatant) return;
      const { name, kind, bonus, initiative, maxHitPoints } = payload.details;
      const hitPoints = resizeHitPoints(combatant.hitPoints, maxHitPoints);
      Object.assign(combatant, { name, kind, bonus, hitPoints });
      setInitiative(combatant, initiative);
    },
    conditionsChanged(state, { payload }: PayloadAction<{ id: string; conditions: string[] }>) {
      const combatant = findCombatant(state, payload.id);
      if (combatant) combatant.conditions = payload.conditions;
    },
    /** `amount` is negative for damage. */
    hitPointsAdjusted(state, { payload }: PayloadAction<{ id: string; amount: number }>) {
      const hitPoints = findCombatant(state, payload.id)?.hitPoints;
      if (!hitPoints) return;
      const range = { minimum: 0, maximum: hitPoints.maximum };
      hitPoints.current = clampToRange(hitPoints.current + payload.amount, range);
    },
    initiativeAssigned(state, action: PayloadAction<InitiativeAssignment[]>) {
      for (const combatant of state.combatants) {
        const assignment = action.payload.find(({ combatantIds }) =>
          combatantIds.includes(combatant.id),
        );
        if (!assignment) continue;
        setInitiative(combatant, assignment.initiative);
        if (assignment.tieBreak === undefined) continue;
        combatant.tieBreak = assignment.tieBreak;
        combatant.tieRank = null;
      }
    },
    /** Swaps a combatant with a neighbor that has the same initiative. */
    tiedCombatantMoved(state, { payload }: PayloadAction<{ id: string; offset: 1 | -1 }>) {
      const combatant = findCombatant(state, payload.id);
      if (!combatant) return;
      const tiedIds = getTiedCombatants(getTurnOrder(state), combatant).map(({ id }) => id);
      const index = tiedIds.indexOf(combatant.id);
      const neighborId = tiedIds[index + payload.offset];
      if (index < 0 || neighborId === undefined) return;
      tiedIds[index] = neighborId;
      tiedIds[index + payload.offset] = combatant.id;
      tiedIds.forEach((id, tieRank) => (findCombatant(state, id)!.tieRank = tieRank));
    },
    combatantsRemoved(state, { payload: removedIds }: PayloadAction<string[]>) {
      state.encounter = getEncounterAfterRemoval(state.encounter, getTurnOrder(state), removedIds);
      state.combatants = state.combatants.filter(({ id }) => !removedIds.includes(id));
    },
    removalUndone(state, { payload }: PayloadAction<Removal>) {
      const isFull = getTurnOrder(state).length >= MAX_COMBATANTS;
      if (isFull || findCombatant(state, payload.combatant.id)) return;
      state.combatants.splice(payload.index, 0, payload.combatant);
      const hasTurnMoved = !shallowEqual(state.encounter, payload.encounterAfter);
      if (!hasTurnMoved) state.encounter = payload.encounterBefore;
    },
    turnAdvanced(state) {
      state.encounter = advanceTurn(state.encounter, getTurnOrder(state));
    },
    turnRewound(state) {
      state.encounter = rewindTurn(state.encounter, getTurnOrder(state));
    },
    roundReset(state) {
      state.encounter = INITIAL_ENCOUNTER;
    },
    /** Replaces the party with the same id, if there is one. */
    partySaved(state, { payload }: PayloadAction<{ party: Party; members: Combatant[] }>) {
      removeParty(state, payload.party.id);
      state.parties.push(payload.party);
      state.combatants.push(...payload.members);
    },
    partyDeleted(state, action: PayloadAction<string>) {
      removeParty(state, action.payload);
    },
  },
  extraReducers: (builder) =>
    builder.addCase(dataImported, (_, action) => action.payload.initiative),
});

export const {
  combatantsAdded,
  combatantEdited,
  conditionsChanged,
  hitPointsAdjusted,
  initiativeAssigned,
  tiedCombatantMoved,
  combatantsRemoved,
  removalUndone,
  turnAdvanced,
  turnRewound,
  roundReset,
  partySaved,
  partyDeleted,
} = initiativeSlice.actions;
