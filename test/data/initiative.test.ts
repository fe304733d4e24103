import { getRollGroups } from "../../src/core/initiative/createCombatants";
import * as actions from "../../src/data/initiativeSlice";
import { enterInitiative, removeCombatantWithUndo } from "../../src/data/initiativeThunks";
import { selectTurnOrder } from "../../src/data/selectors";
import { createAddAction, loadEncounter, THREE_PLAYERS } from "../support/loadEncounter";
import { installFakeTimers } from "../support/loadTestStore";

installFakeTimers();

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
