import * as fc from "fast-check";

import { getCombatantDetails } from "../../src/core/initiative/createCombatants";
import * as actions from "../../src/data/initiativeSlice";
import { loadParty, saveParty } from "../../src/data/initiativeThunks";
import { createAddAction, loadEncounter, THREE_PLAYERS } from "../support/loadEncounter";
import { installFakeTimers } from "../support/loadTestStore";

installFakeTimers();

describe("parties", () => {
  test("loading adds the missing players, ignoring case, and keeps the enemies", async () => {
    const { dispatch, getState, getNames, findCombatant } = await loadEncounter({
      Bard: {},
      Monk: {},
      Orc: { kind: "enemy" },
    });
    dispatch(saveParty("Tuesday"));
    dispatch(actions.combatantsRemoved([findCombatant("Bard").id, findCombatant("Monk").id]));
    dispatch(createAddAction("MONK"));

    dispatch(loadParty(getState().initiative.parties[0].id));

    expect(getNames()).toEqual(["Orc", "MONK", "Bard"]);
  });

  test("saving under an existing name replaces that party", async () => {
    const { dispatch, getState } = await loadEncounter({ Bard: {} });
    dispatch(saveParty("Tuesday"));
    dispatch(createAddAction("Monk"));

    dispatch(saveParty("tuesday"));

    const { parties, combatants } = getState().initiative;
    expect([parties.length, combatants.filter(({ partyId }) => partyId).length]).toEqual([1, 2]);
  });
});

test("any sequence of edits keeps a current combatant, a positive round and the saved party", async () => {
  const operations = {
    add: (_, value) =>
      createAddAction("Orc", { kind: "enemy", quantity: 1 + (value % 3), maxHitPoints: 5 }),
    remove: ({ id }) => actions.combatantsRemoved([id]),
    edit: (target, value) =>
      actions.combatantEdited({
        id: target.id,
        details: {
          ...getCombatantDetails(target),
          name: "Edited",
          initiative: value % 2 ? value : null,
        },
      }),
    damage: ({ id }, value) => actions.hitPointsAdjusted({ id, amount: -value }),
    roll: ({ id }, value) =>
      actions.initiativeAssigned([{ combatantIds: [id], initiative: value % 4 }]),
    reorder: ({ id }) => actions.tiedCombatantMoved({ id, offset: 1 }),
    next: () => actions.turnAdvanced(),
    previous: () => actions.turnRewound(),
  };
  const steps = fc.array(fc.tuple(fc.constantFrom(...Object.keys(operations)), fc.nat(20)), {
    maxLength: 40,
    size: "max",
  });

  await fc.assert(
    fc.asyncProperty(steps, async (sequence) => {
      const { dispatch, getState, getTurnOrder } = await loadEncounter(THREE_PLAYERS);
      dispatch(saveParty("Tuesday"));
      const getMembers = () => getState().initiative.combatants.filter(({ partyId }) => partyId);
      const expectedMembers = getMembers();

      for (const [name, value] of sequence) {
        const target = getTurnOrder()[value % getTurnOrder().length];
        dispatch(operations[target ? name : "add"](target, value));

        const { currentCombatantId, round } = getState().initiative.encounter;
        expect([null, ...getTurnOrder().map(({ id }) => id)]).toContain(currentCombatantId);
        expect(round).toBeGreaterThanOrEqual(1);
      }
      expect(getMembers()).toEqual(expectedMembers);
    }),
    { numRuns: 100 },
  );
});
