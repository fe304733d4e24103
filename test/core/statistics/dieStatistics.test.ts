import { computeChiSquaredPValue } from "../../../src/core/statistics/chiSquared";
import {
  computeDieStatistics,
  tallyRolls,
  tallySelfTest,
} from "../../../src/core/statistics/dieStatistics";
import { createSeededRandomSource } from "../../fakes/randomSources";
import { createTestRoll } from "../../fakes/records";

test.each([
  [3.841, 1, 0.05],
  [15.086, 5, 0.01],
  [9.21, 2, 0.01],
  [30.144, 19, 0.05],
  [134.642, 99, 0.01],
  [50_000, 5, 0],
])(
  "a statistic of %d with %i degrees of freedom has p = %d",
  (statistic, degreesOfFreedom, expectedPValue) => {
    expect(computeChiSquaredPValue(statistic, degreesOfFreedom)).toBeCloseTo(expectedPValue, 4);
  },
);

test("tallies natural values, dropped, rerolled and discarded ones included", () => {
  const rolls = [
    createTestRoll("2d4r1min3kh1", [1, 4, 2]),
    createTestRoll("1d4", [3, 4], { advantage: "adv" }),
  ];

  expect(tallyRolls(rolls)).toEqual([{ sides: 4, isFate: false, faceCounts: [1, 1, 1, 2] }]);
});

test("tallies Fate dice apart from the d3", () => {
  expect(tallyRolls([createTestRoll("1d3+1dF", [1, 3])])).toHaveLength(2);
});

test.each([
  [[4, 5, 5, 5], "tooFewRolls"],
  [[5, 5, 5, 5], "fair"],
  [[20, 25, 30, 25], "fair"],
  [[10, 15, 20, 55], "unusual"],
])("face counts %j give the verdict %s", (faceCounts, expectedVerdict) => {
  expect(computeDieStatistics({ sides: 4, isFate: false, faceCounts }).verdict).toBe(
    expectedVerdict,
  );
});

test("the self-test draws 10,000 values that look fair", () => {
  const tally = tallySelfTest({ sides: 20, isFate: false }, createSeededRandomSource(1));

  expect(computeDieStatistics(tally)).toMatchObject({ rollCount: 10_000, verdict: "fair" });
});
