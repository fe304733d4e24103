import { settingsChanged } from "../../../src/data/settingsSlice";
import {
  changeMode,
  chooseDie,
  enterFieldValue,
  flipBit,
  selectWheelTarget,
  stepField,
} from "../../../src/features/roller/setupActions";
import { loadTestStore, installFakeTimers } from "../../support/loadTestStore";

installFakeTimers();

test.each([
  [
    "a digit tap ends a custom size",
    { bits: "0100", customSides: 100 },
    flipBit(2),
    { bits: "0110", customSides: null },
  ],
  [
    "the d12 shortcut sets the bits",
    { customSides: 100 },
    chooseDie(12),
    { bits: "1100", customSides: null },
  ],
  ["the d20 shortcut sets a custom size", {}, chooseDie(20), { customSides: 20 }],
  [
    "a typed size is a custom size",
    {},
    enterFieldValue("sides", 6),
    { bits: "0000", customSides: 6 },
  ],
  [
    "a step past 15 sides leaves the bits",
    { bits: "1111" },
    stepField("sides", 1),
    { customSides: 16 },
  ],
  ["a step stops at the end of the range", { count: 19 }, stepField("count", 5), { count: 20 }],
  [
    "text mode fills empty text",
    { bits: "0110", count: 3, modifier: 2 },
    changeMode("text"),
    { textExpr: "3d6+2" },
  ],
  ["text mode keeps existing text", { textExpr: "1d4" }, changeMode("text"), { textExpr: "1d4" }],
])("%s", async (_, setup, action, expectedSetup) => {
  const { dispatch, getState } = await loadTestStore({ setup });

  dispatch(action);

  expect(getState().setup).toMatchObject(expectedSetup);
});

test("text mode turns a per-die modifier into the same constant", async () => {
  const { dispatch, getState } = await loadTestStore({
    setup: { bits: "0110", count: 3, modifier: 2 },
    settings: { modifierMode: "perDie" },
  });

  dispatch(changeMode("text"));

  expect(getState().setup.textExpr).toBe("3d6+6");
});

describe("wheel target", () => {
  test("follows the control tapped last", async () => {
    const { dispatch, getState } = await loadTestStore();

    dispatch(flipBit(1));

    expect(selectWheelTarget(getState())).toBe("sides");
  });

  test("returns to the setting when that changes", async () => {
    const { dispatch, getState } = await loadTestStore();
    dispatch(flipBit(1));

    dispatch(settingsChanged({ wheelTarget: "modifier" }));

    expect(selectWheelTarget(getState())).toBe("modifier");
  });

  test("returns to the setting after a relaunch", async () => {
    const { dispatch, relaunchStore } = await loadTestStore();
    dispatch(flipBit(1));

    expect(selectWheelTarget((await relaunchStore()).getState())).toBe("count");
  });

  test("is the modifier while Hope and Fear disables the count", async () => {
    const { getState } = await loadTestStore({ settings: { daggerheart: true } });

    expect(selectWheelTarget(getState())).toBe("modifier");
  });
});
