import { rollDice } from "../../../src/core/dice/rollDice";
import { formatRollRequest } from "../../../src/core/dice/rollRequest";
import { DEFAULT_SETTINGS } from "../../../src/data/settingsSlice";
import { DEFAULT_SETUP } from "../../../src/data/setupSlice";
import { createRollerRequest } from "../../../src/features/roller/rollerRequest";
import { createScriptedRandomSource } from "../../fakes/randomSources";

function createRequest(setup, settings = {}) {
  return createRollerRequest({ ...DEFAULT_SETUP, ...setup }, { ...DEFAULT_SETTINGS, ...settings });
}

test.each([
  [{}, {}, "1d20"],
  [{ bits: "0110", count: 3, modifier: 2 }, {}, "3d6+2"],
  [{ bits: "0110", count: 3, modifier: 2 }, { modifierMode: "perDie" }, "3d6+2 each"],
  [{ bits: "0110", customSides: 100 }, {}, "1d100"],
  [{ customSides: 20 }, { daggerheart: true, zeroRoll: "2d6" }, "1d20"],
  [{ count: 3 }, {}, "3d20"],
  [{ count: 2 }, { zeroRoll: "2d6+1" }, "4d6+1"],
  [{ count: 2 }, { zeroRoll: "4d6kh3" }, "4d6kh3+4d6kh3"],
  [{ count: 11 }, { zeroRoll: "2d6" }, "20d6+2d6"],
  [{ count: 3, modifier: 2 }, { daggerheart: true, modifierMode: "perDie" }, "duality+2"],
  [{ mode: "text", textExpr: "1d8", count: 3, modifier: 2 }, {}, "1d8"],
  [{ mode: "text", textExpr: " 1  1 1 " }, { tripleOneRoll: "3d6!" }, "3d6!"],
  [{ mode: "text", textExpr: "111" }, {}, "111"],
])("setup %j with settings %j rolls %s", (setup, settings, expectedNotation) => {
  expect(formatRollRequest(createRequest(setup, settings).request)).toBe(expectedNotation);
});

test.each(["total", "perDie"])("text 3d4-5 totals 2 in modifier mode %s", (modifierMode) => {
  const { request } = createRequest(
    { mode: "text", textExpr: "3d4-5", modifier: 9 },
    { modifierMode },
  );

  expect(rollDice(request, createScriptedRandomSource([1, 4, 2])).total).toBe(2);
});

test("1 1 1 is recorded as 1d100", () => {
  const { request } = createRequest({ mode: "text", textExpr: "1 1 1" });

  expect(rollDice(request, createScriptedRandomSource([42]))).toMatchObject({
    expression: "1d100",
    total: 42,
  });
});

test("a count past a limit gives no request and names the limit", () => {
  expect(createRequest({ count: 20 }, { zeroRoll: "6d6" })).toEqual({
    request: null,
    error: "Up to 100 dice in a roll.",
  });
});

test("empty text gives no request and no error", () => {
  expect(createRequest({ mode: "text", textExpr: " " })).toEqual({ request: null, error: null });
});
