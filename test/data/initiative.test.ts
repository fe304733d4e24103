import * as fc from "fast-check";

import { getCombatantDetails, getRollGroups } from "../../src/core/initiative/createCombatants";
import { getCurrentCombatant } from "../../src/core/initiative/turnOrder";
import * as actions from "../../src/data/initiativeSlice";
import {
  addCombatants,
  enterInitiative,
  loadParty,
  removeCombatantWithUndo,
  saveParty,
} from "../../src/data/initiativeThunks";
import { selectTurnOrder } from "../../src/data/selectors";
import { loadTestStore, installFakeTimers } from "../support/loadTestStore";

installFakeTimers();

function createAddAction(name, fields = {}) {
  return addCombatants({
    name,
    kind: "player",
    bonus: 0,
    initiative: null,
    maxHitPoints: null,
    quantity: 1,
    sharesRoll: true,
    ...fields,
  });
}

async function loadEncounter(fieldsByName) {
  const context = await loadTestStore();
  for (const [name, fields] of Object.entries(fieldsByName))
    context.dispatch(createAddAction(name, fields));
  const getTurnOrder = () => selectTurnOrder(context.getState());
  return {
    ...context,
    getTurnOrder,
    getNames: () => getTurnOrder().map(({ name }) => name),
    findCombatant: (name) => getTurnOrder().find((combatant) => combatant.name === name),
    getCurrentName: () =>
      getCurrentCombatant(context.getState().initiative.encounter, getTurnOrder()).name,
  };
}

const THREE_PLAYERS = { A: { initiative: 18 }, B: { initiative: 12 }, C: { initiative: 5 } };

describe("turn", () => {
  test("follows the top of the list before the first Next turn", async () => {
    const { dispatch, getCurrentName } = await loadEncounter(THREE_PLAYERS);

    dispatch(createAddAction("D", { initiative: 20 }));

    expect(getCurrentName()).toBe("D");
  });

  test("stays with a combatant whose initiative is edited", async () => {
    const { dispatch, getCurrentName, findCombatant } = await loadEncounter(THREE_PLAYERS);
    dispatch(actions.turnAdvanced());

    dispatch(
      actions.initiativeAssigned([{ combatantIds: [findCombatant("B").id], initiative: -2 }]),
    );

    expect(getCurrentName()).toBe("B");
  });

  test("Reset round returns to the first combatant of round 1 and keeps the values", async () => {
    const { dispatch, getState } = await loadEncounter(THREE_PLAYERS);
    const initialState = getState().initiative;
    for (let turnCount = 0; turnCount < 4; turnCount++) dispatch(actions.turnAdvanced());

    dispatch(actions.roundReset());

    expect(getState().initiative).toEqual(initialState);
  });

  test("Undo restores a removed combatant together with its turn", async () => {
    const { dispatch, getState, findCombatant } = await loadEncounter(THREE_PLAYERS);
    dispatch(actions.turnAdvanced());
    const stateBeforeRemoval = getState().initiative;

    dispatch(removeCombatantWithUndo(findCombatant("B")));
    dispatch(getState().toast.undoAction);

    expect(getState().initiative).toEqual(stateBeforeRemoval);
  });
});

describe("ties", () => {
  const TIED = { A: { initiative: 10 }, B: { initiative: 10 }, C: { initiative: 10 } };

  test("three tied combatants keep their order after a fourth is added and the app relaunches", async () => {
    const { dispatch, getNames, relaunchStore } = await loadEncounter(TIED);
    const expectedNames = getNames();
    dispatch(createAddAction("D", { initiative: 10 }));

    const { getState } = await relaunchStore();

    expect(
      selectTurnOrder(getState())
        .map(({ name }) => name)
        .filter((name) => name !== "D"),
    ).toEqual(expectedNames);
  });

  test("a manual order outranks the bonus", async () => {
    const { dispatch, getNames, findCombatant } = await loadEncounter({
      A: { initiative: 10, bonus: 5 },
      B: { initiative: 10 },
    });

    dispatch(actions.tiedCombatantMoved({ id: findCombatant("B").id, offset: -1 }));

    expect(getNames()).toEqual(["B", "A"]);
  });

  test("a reroll to the same values ends the manual order", async () => {
    const { dispatch, getNames, getTurnOrder } = await loadEncounter({
      A: { initiative: 10, bonus: 5 },
      B: { initiative: 10 },
    });
    const combatantIds = getTurnOrder().map(({ id }) => id);
    dispatch(actions.tiedCombatantMoved({ id: combatantIds[1], offset: -1 }));

    dispatch(actions.initiativeAssigned([{ combatantIds, initiative: 10, tieBreak: 0.5 }]));

    expect(getNames()).toEqual(["A", "B"]);
  });
});

describe("quantity", () => {
  test("numbers enemies after those already present", async () => {
    const { dispatch, getNames } = await loadEncounter({ Goblin: { kind: "enemy", quantity: 2 } });

    dispatch(createAddAction("Goblin", { kind: "enemy", quantity: 2 }));

    expect(getNames()).toEqual(["Goblin 1", "Goblin 2", "Goblin 3", "Goblin 4"]);
  });

  test.each([
    [true, ["Goblin ×3"]],
    [false, ["Goblin 1", "Goblin 2", "Goblin 3"]],
  ])("with sharesRoll %s needs the rolls %j", async (sharesRoll, expectedNames) => {
    const { getTurnOrder } = await loadEncounter({
      Goblin: { kind: "enemy", quantity: 3, sharesRoll },
    });

    expect(getRollGroups(getTurnOrder()).map(({ name }) => name)).toEqual(expectedNames);
  });

  test("a first typed initiative goes to the whole group, and a later one to one member", async () => {
    const { dispatch, getTurnOrder, findCombatant } = await loadEncounter({
      Goblin: { kind: "enemy", quantity: 3 },
    });

    dispatch(enterInitiative(findCombatant("Goblin 2").id, 12));
    dispatch(enterInitiative(findCombatant("Goblin 3").id, 4));

    expect(getTurnOrder().map(({ initiative }) => initiative)).toEqual([12, 12, 4]);
  });

  test("adds nobody if the total would exceed 100", async () => {
    const { dispatch, getTurnOrder } = await loadEncounter({
      Rat: { kind: "enemy", quantity: 99 },
    });

    expect(dispatch(createAddAction("Bat", { kind: "enemy", quantity: 2 }))).toBe(false);
    expect(getTurnOrder()).toHaveLength(99);
  });
});

test.each([
  [-4, 6],
  [-99, 0],
  [99, 10],
])("adjusting 10 of 10 hit points by %i leaves %i", async (amount, expectedCurrent) => {
  const { dispatch, findCombatant } = await loadEncounter({ A: { maxHitPoints: 10 } });

  dispatch(actions.hitPointsAdjusted({ id: findCombatant("A").id, amount }));

  expect(findCombatant("A").hitPoints.current).toBe(expectedCurrent);
});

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
