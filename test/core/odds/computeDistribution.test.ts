import * as fc from "fast-check";

import { rollDice } from "../../../src/core/dice/rollDice";
import {
  computeDistribution,
  computeDualityChances,
  computeTotalRange,
  INLINE_ODDS_LIMITS,
} from "../../../src/core/odds/computeDistribution";
import {
  getChanceAtLeast,
  getDistributionRange,
  getMean,
} from "../../../src/core/odds/distribution";
import { binDistribution, formatAverage, formatChance } from "../../../src/core/odds/presentOdds";
import { createTestRequest } from "../../fakes/records";
import { createNotationArbitrary, createRequestArbitrary } from "../../support/arbitraries";

/** Rolls every sequence of draws. Returns `null` if there are more than `maxSequenceCount`. */
function enumerateTotals(request, { maxSequenceCount = Infinity, minProbability = 0 } = {}) {
  const probabilitiesByTotal = new Map();
  const prefixes = [[]];
  for (let sequenceCount = 0; prefixes.length > 0; sequenceCount++) {
    if (sequenceCount > maxSequenceCount) return null;
    const values = prefixes.pop();
    let index = 0;
    let probability = 1;
    const nextInt = (sides) => {
      probability /= sides;
      if (index === values.length) {
        for (let value = 1; value < sides && probability > minProbability; value++)
          prefixes.push([...values, value]);
        values.push(sides);
      }
      return values[index++];
    };
    const { total } = rollDice(request, { nextInt });
    probabilitiesByTotal.set(total, (probabilitiesByTotal.get(total) ?? 0) + probability);
  }
  return probabilitiesByTotal;
}

function getLargestError(request, expectedProbabilities) {
  const { minimum, probabilities } = computeDistribution(request);
  return Math.max(
    ...probabilities.map((probability, index) =>
      Math.abs(probability - (expectedProbabilities.get(minimum + index) ?? 0)),
    ),
  );
}

function computeOdds(notation, overrides?) {
  return computeDistribution(createTestRequest(notation, overrides));
}

describe("against enumeration through rollDice", () => {
  test("small requests have the same probabilities and bounds", () => {
    const notations = createNotationArbitrary({
      maxCount: 3,
      maxSides: 5,
      maxTermCount: 2,
      hasRepeatingOptions: false,
    });
    fc.assert(
      fc.property(createRequestArbitrary(notations), (request) => {
        const expectedProbabilities = enumerateTotals(request, { maxSequenceCount: 2000 });
        fc.pre(expectedProbabilities !== null);
        const totals = [...expectedProbabilities.keys()];

        expect(getLargestError(request, expectedProbabilities)).toBeLessThan(1e-12);
        expect(getDistributionRange(computeDistribution(request))).toEqual({
          minimum: Math.min(...totals),
          maximum: Math.max(...totals),
        });
      }),
      { numRuns: 200 },
    );
  });

  test.each([
    ["1d6!", {}],
    ["2d3!", { modifier: -4, modifierMode: "perDie" }],
    ["10-1d4min2!", {}],
    ["2d3!>=2", {}],
    ["1d3!", { advantage: "dis" }],
    ["1d6r1", {}],
    ["3d4r1kh2", {}],
    ["1d3ro1!", {}],
    ["1d20+1d4", { advantage: "adv", advantageScope: "d20" }],
    ["1d20+1d2", { advantage: "dis", parts: [{ label: "To hit", termCount: 1 }] }],
  ])("%s with %j has the same probabilities", (notation, overrides) => {
    const request = createTestRequest(notation, overrides);

    expect(
      getLargestError(request, enumerateTotals(request, { minProbability: 1e-10 })),
    ).toBeLessThan(1e-5);
  });
});

describe("known values", () => {
  test("3d6+2 reaches 14 with 37.5%", () => {
    expect(formatChance(getChanceAtLeast(computeOdds("3d6+2"), 14))).toBe("37.5%");
  });

  test.each([
    ["1d20", { advantage: "adv" }, 13.825],
    ["4d6kh3", {}, 12.2446],
    ["20d1000", {}, 10_010],
    ["1d6!", {}, 4.2],
  ])("%s with %j averages %d", (notation, overrides, expectedMean) => {
    expect(getMean(computeOdds(notation, overrides))).toBeCloseTo(expectedMean, 4);
  });

  test("Hope and Fear is Critical 1 time in 12", () => {
    expect(computeDualityChances().critical).toBeCloseTo(1 / 12, 12);
  });

  test("the range of 1d20+2d6+8 is 11 to 40", () => {
    expect(computeTotalRange(createTestRequest("1d20+2d6+8"))).toEqual({
      minimum: 11,
      maximum: 40,
    });
  });
});

describe("limits", () => {
  test.each(["20d1000+1d100", "20d1000kh10", "4d6!kh3", "20d40!"])(
    "%s is too costly",
    (notation) => {
      expect(computeOdds(notation)).toBeNull();
    },
  );

  test.each(["1d1000", "20d50", "4d6kh3", "2d20kh1+5", "3d6!", "10d10>=8"])(
    "%s is computed inline",
    (notation) => {
      expect(computeDistribution(createTestRequest(notation), INLINE_ODDS_LIMITS)).not.toBeNull();
    },
  );

  test("more than 1,000 totals are not computed inline", () => {
    expect(computeDistribution(createTestRequest("2d501"), INLINE_ODDS_LIMITS)).toBeNull();
  });

  test("every computed distribution is non-negative and sums to 1", () => {
    fc.assert(
      fc.property(createRequestArbitrary(createNotationArbitrary({ maxSides: 20 })), (request) => {
        const distribution = computeDistribution(request, INLINE_ODDS_LIMITS);
        fc.pre(distribution !== null);

        expect(Math.min(...distribution.probabilities)).toBeGreaterThanOrEqual(0);
        expect(
          distribution.probabilities.reduce((sum, probability) => sum + probability),
        ).toBeCloseTo(1, 9);
      }),
      { numRuns: 100 },
    );
  });
});

describe("presentation", () => {
  test.each([
    [20, "100%"],
    [21, ">99.9%"],
    [2000, "<0.1%"],
    [2001, "0%"],
  ])("20d100 reaches %i with %s", (target, expectedText) => {
    expect(formatChance(getChanceAtLeast(computeOdds("20d100"), target))).toBe(expectedText);
  });

  test("a wide range is binned", () => {
    expect(binDistribution(computeOdds("20d100"), 50).length).toBeLessThanOrEqual(50);
  });

  test("a narrow range has one bin per total", () => {
    expect(binDistribution(computeOdds("3d6"), 50)).toHaveLength(16);
  });

  test.each([
    [12.499999999999998, "12.5"],
    [15, "15"],
    [-0.00001, "0"],
    [-2.5, "−2.5"],
  ])("the average %d reads %s", (average, expectedText) => {
    expect(formatAverage(average)).toBe(expectedText);
  });
});
