import { getDieGlow, getRollGlow } from "../../../src/core/dice/glow";
import { getAllDice } from "../../../src/core/dice/resolveRoll";
import { rollScripted } from "../../support/rollScripted";

const BOTH = { glowMax: true, glowOne: true };

function getDieGlows(result, settings = BOTH) {
  return getAllDice(result).map((die) => getDieGlow(die, result, settings));
}

test.each([
  ["3d6", [6, 4, 1], ["max", null, "one"]],
  ["d%", [100], ["max"]],
  ["1d1", [1], ["max"]],
  ["2d6kl1", [6, 3], [null, null]],
  ["1d6min3", [1], ["one"]],
  ["2dF", [1, 3], [null, null]],
  ["duality", [1, 1], ["max", "max"]],
])("the dice of %s %j glow %j", (notation, values, expectedGlows) => {
  expect(getDieGlows(rollScripted(notation, values))).toEqual(expectedGlows);
});

test("the set that disadvantage discards does not glow", () => {
  expect(getDieGlows(rollScripted("1d20", [20, 7], { advantage: "dis" }))).toEqual([null, null]);
});

test("a d1 does not glow when only 1s do", () => {
  expect(getDieGlows(rollScripted("1d1", [1]), { glowMax: false, glowOne: true })).toEqual([null]);
});

test("a Critical on two 1s does not glow when only 1s do", () => {
  expect(
    getRollGlow(rollScripted("duality", [1, 1]), { glowMax: false, glowOne: true }),
  ).toBeNull();
});

test.each([
  ["1d20+1d4", [20, 2], "max"],
  ["1d20+1d4", [1, 4], "one"],
  ["1d8", [8], "max"],
  ["2d6", [6, 6], "max"],
  ["2d6", [1, 1], "one"],
  ["2d6", [6, 5], null],
  ["duality", [4, 4], "max"],
  ["7", [], null],
])("the total of %s %j glows %s", (notation, values, expectedGlow) => {
  expect(getRollGlow(rollScripted(notation, values), BOTH)).toBe(expectedGlow);
});
