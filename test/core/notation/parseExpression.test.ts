import * as fc from "fast-check";

import { formatExpression } from "../../../src/core/notation/formatExpression";
import { parseExpression, parseValidExpression } from "../../../src/core/notation/parseExpression";
import { createNotationArbitrary } from "../../support/arbitraries";
import { rollScripted } from "../../support/rollScripted";

test.each([
  ["1D20+4", [11], 15],
  ["d4+d6", [2, 5], 7],
  ["3d3 - 10", [1, 2, 3], -4],
  ["1d20−2", [10], 8],
  ["1d20+-5", [12], 7],
  ["2W6", [3, 4], 7],
  ["d%", [100], 100],
  ["9+2d6", [1, 2], 12],
  ["2d6-1d4", [3, 4, 2], 5],
  ["2d6[fire]+3", [1, 2], 6],
  ["duality+1d6", [4, 9, 3], 16],
  ["7", [], 7],
])("%s with dice %j totals %i", (notation, values, expectedTotal) => {
  expect(rollScripted(notation, values).total).toBe(expectedTotal);
});

test.each([
  ["２ｄ６＋３", "2d6+3"],
  ["1d20 – 2", "1d20-2"],
  ["1d20—2", "1d20-2"],
  ["\u00a01d20\u200b+\t5\n", "1d20+5"],
  ["+1d6", "1d6"],
  ["-1d6+10", "-1d6+10"],
  ["2 d 6", "2d6"],
  ["2d6 [fire + 1d4] [magic]", "2d6"],
  ["DUALITY", "duality"],
  ["4DF", "4dF"],
  ["4d6k3", "4d6kh3"],
  ["4d6d1", "4d6dl1"],
  ["4d6 kh", "4d6kh1"],
  ["1d6rr<3", "1d6r<3"],
  ["3d10 ≥ 8", "3d10>=8"],
  ["4d6>=5kh3!min2r1", "4d6r1min2!kh3>=5"],
])("reads %j as %s", (text, expectedNotation) => {
  expect(formatExpression(parseValidExpression(text))).toBe(expectedNotation);
});

test.each([
  ["2d0", "A die needs at least one side."],
  ["0d6", "Roll at least one die."],
  ["1d1001", "A die can have up to 1000 sides."],
  ["1d20+", "Add dice or a number after the last + or −."],
  ["1d6 2", "Put + or − between the parts of a roll."],
  ["8d6 d4", "Put + or − between the parts of a roll."],
  ["1.5d6", "Use whole numbers, with no point or comma."],
  ["2d6x10", "Rolls can add and subtract, but not multiply or divide."],
  ["26d6", "Up to 20 dice at a time. Try 20d6+6d6."],
  ["26d6kh3", "Up to 20 dice at a time."],
  ["2d", "Add the number of sides after the d, as in 1d20."],
  ["1d6²", "“²” isn't dice or a number."],
  ["1d6+fire", "“fire” isn't dice or a number."],
  ["1d6++2", "Use one + or − between the parts of a roll."],
  ["(1d6)", "Leave out the brackets. Rolls only add and subtract."],
  ["1d6[fire", "Close the note with ]."],
  ["10000", "Numbers go up to 9999."],
  ["duality+duality", "A roll can have only one Hope and Fear pair."],
  ["5-duality", "Hope and Fear can't be subtracted."],
  ["20d6+20d6+20d6+20d6+20d6+1d6", "Up to 100 dice in a roll."],
  [Array(13).fill("d4").join("+"), "Up to 12 groups of dice in a roll."],
  [`1d6${" ".repeat(198)}`, "A roll can be up to 200 characters long."],
  ["1d1!", "That die would never stop exploding."],
  ["1d6r<6!", "That die would never stop exploding."],
  ["1d6r6!", "Every 6 is rerolled, so nothing can explode."],
  ["1d6r<7", "Every side of a d6 would be rerolled."],
  ["1d6r9", "No side of a d6 would be rerolled."],
  ["1d6r", "That option needs a number, as in 2d6r1."],
  ["2d6kh3", "You can't keep more dice than the 2 you roll."],
  ["2d6dl2", "That would drop every die."],
  ["4d6kh3kl1", "Use only one keep or drop on the same dice."],
  ["1d6min7", "The minimum can't be higher than 6 on a d6."],
  ["3d6>6", "No side of a d6 would be a success."],
  ["4dFkh1", "Options go after numbered dice, as in 4d6kh3."],
  ["20d1000r<1000", "That would take over 200 throws. Reroll or explode fewer dice."],
])("refuses %j with its cause", (text, expectedError) => {
  expect(parseExpression(text)).toEqual({ isValid: false, error: expectedError });
});

test("refuses text whose canonical form exceeds the length limit", () => {
  const text = "d%k+".repeat(12) + "1+".repeat(70) + "1";

  expect(parseExpression(text)).toEqual({
    isValid: false,
    error: "A roll can be up to 200 characters long.",
  });
});

test("never throws on any string", () => {
  fc.assert(
    fc.property(fc.string({ unit: "binary" }), (text) => {
      expect(() => parseExpression(text)).not.toThrow();
    }),
  );
});

test("parses formatted notation back to the same expression", () => {
  fc.assert(
    fc.property(createNotationArbitrary(), (notation) => {
      const expression = parseValidExpression(notation);

      expect(parseValidExpression(formatExpression(expression))).toEqual(expression);
    }),
  );
});

test("accepts mutated notation only if it round-trips", () => {
  const fragment = fc.constantFrom(
    ..."0129dDwfFkhlro!<>=+-−[]% .",
    "min",
    "duality",
    "9".repeat(25),
    "",
  );
  const mutations = fc.array(fc.tuple(fc.nat(), fc.nat(2), fragment), {
    minLength: 1,
    maxLength: 3,
  });
  let acceptedCount = 0;

  fc.assert(
    fc.property(createNotationArbitrary(), mutations, (notation, edits) => {
      const mutatedText = edits.reduce((text, [position, deleteCount, insertion]) => {
        const index = position % (text.length + 1);
        return text.slice(0, index) + insertion + text.slice(index + deleteCount);
      }, notation);
      const result = parseExpression(mutatedText);
      if (!result.isValid) return;
      acceptedCount += 1;
      expect(parseExpression(formatExpression(result.expression))).toEqual(result);
    }),
    { numRuns: 5000 },
  );
  expect(acceptedCount).toBeGreaterThan(200);
});
