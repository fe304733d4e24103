import { describeExpression } from "../../../src/core/notation/describeExpression";
import { parseValidExpression } from "../../../src/core/notation/parseExpression";

test.each([
  ["4d6kh3", "Roll 4d6, keep the highest 3"],
  ["4d6d1", "Roll 4d6, drop the lowest"],
  ["1d6r<3", "Roll 1d6, reroll 2 or less every time"],
  ["2d6ro1+2", "Roll 2d6, reroll 1s once; add 2"],
  ["2d6min3", "Roll 2d6, count anything lower as 3"],
  ["3d10!>7", "Roll 3d10, add a die for each 10, count 8 or more as successes"],
  ["duality-4dF", "Roll Hope and Fear; subtract 4 Fate dice"],
])("describes %s in words", (notation, expectedDescription) => {
  expect(describeExpression(parseValidExpression(notation))).toBe(expectedDescription);
});
