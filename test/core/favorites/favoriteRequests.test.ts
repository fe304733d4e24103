import * as fc from "fast-check";

import { rollDice } from "../../../src/core/dice/rollDice";
import { formatRollRequest } from "../../../src/core/dice/rollRequest";
import { createFormulaFromRequest } from "../../../src/core/favorites/createFormulaFromRequest";
import {
  createCriticalHitRequest,
  createPartRequests,
  createRollAllRequest,
} from "../../../src/core/favorites/favoriteRequests";
import { createSeededRandomSource } from "../../fakes/randomSources";
import { createTestFavorite, createTestTerm } from "../../fakes/records";
import { createRequestArbitrary } from "../../support/arbitraries";
import { rollRequestScripted } from "../../support/rollScripted";

const TO_HIT = createTestTerm(1, 20, { label: "To hit", bonus: 7 });
const DAMAGE = createTestTerm(1, 8, { label: "Damage", bonus: 4 });

function createFormula(terms, overrides = {}) {
  return { terms, flat: 0, perDieModifier: 0, advantage: "none", ...overrides };
}

function rollAll(formula, values) {
  return rollRequestScripted(createRollAllRequest(formula, "whole"), values);
}

describe("parts", () => {
  test("labelled parts have their own totals beside the combined one", () => {
    expect(rollAll(createFormula([TO_HIT, DAMAGE]), [16, 8])).toMatchObject({
      total: 35,
      parts: [
        { label: "To hit", total: 23 },
        { label: "Damage", total: 12 },
      ],
    });
  });

  test("terms with the same label form one part, whatever its case", () => {
    const formula = createFormula([DAMAGE, TO_HIT, createTestTerm(2, 6, { label: "damage" })]);

    expect(createPartRequests(formula, "whole").map(formatRollRequest)).toEqual([
      "1d8+4+2d6",
      "1d20+7",
    ]);
  });

  test("rolling one term leaves out the flat bonus", () => {
    expect(
      createPartRequests(createTestFavorite("A", "1d6+2d4+5"), "whole").map(formatRollRequest),
    ).toEqual(["1d6", "2d4"]);
  });

  test("rolling all adds the flat bonus once", () => {
    expect(rollAll(createTestFavorite("A", "1d6+2d4+5"), [1, 2, 3]).total).toBe(11);
  });
});

describe("advantage", () => {
  test("applies to the whole roll without labels", () => {
    expect(
      rollAll(createTestFavorite("A", "1d20+1d4", { advantage: "adv" }), [20, 1, 19, 4]).total,
    ).toBe(23);
  });

  test("applies only to the d20 with labelled parts", () => {
    expect(rollAll(createFormula([TO_HIT, DAMAGE], { advantage: "adv" }), [5, 8, 16]).total).toBe(
      35,
    );
  });

  test("applies to each labelled d20 separately", () => {
    const formula = createFormula([TO_HIT, { ...TO_HIT, label: "Second attack" }], {
      advantage: "adv",
    });

    expect(rollAll(formula, [18, 2, 3, 11]).parts.map(({ total }) => total)).toEqual([25, 18]);
  });

  test.each([["Damage"], [null]])(
    "does not apply to a part labelled %s that is rolled alone without a d20",
    (label) => {
      const [, request] = createPartRequests(
        createFormula([TO_HIT, { ...DAMAGE, label }], { advantage: "adv" }),
        "whole",
      );

      expect(rollRequestScripted(request, [3]).request.advantage).toBe("none");
    },
  );

  test("adds a d6 to a labelled Hope and Fear pair", () => {
    const duality = createTestTerm(2, 12, { kind: "duality", label: "Attack" });

    expect(
      rollAll(createFormula([duality, DAMAGE], { advantage: "adv" }), [9, 5, 1, 6]).parts[0].total,
    ).toBe(20);
  });
});

describe("critical hit", () => {
  test.each([
    ["1d20+2d6+3", false, "1d20+2d6+2d6+3"],
    ["duality+1d8", false, "duality+1d8+1d8"],
    ["duality+2d8+1", true, "duality+2d8+16+1"],
    ["3d6kh2", true, "3d6kh2+12"],
  ])("of %s with daggerheart %s rolls %s", (notation, daggerheart, expectedNotation) => {
    const request = createCriticalHitRequest(createTestFavorite("A", notation), {
      advantageScope: "whole",
      daggerheart,
    });

    expect(formatRollRequest(request)).toBe(expectedNotation);
  });

  test("keeps the repeated dice in their part", () => {
    const request = createCriticalHitRequest(createFormula([TO_HIT, DAMAGE]), {
      advantageScope: "whole",
      daggerheart: false,
    });

    expect(formatRollRequest(request)).toBe("1d20+7 · 1d8+1d8+4");
  });

  test("does not exist for a lone d20", () => {
    expect(
      createCriticalHitRequest(createFormula([TO_HIT]), {
        advantageScope: "whole",
        daggerheart: false,
      }),
    ).toBeNull();
  });
});

describe("starring", () => {
  test("the favorite rolls the same total as the starred request on the same draws", () => {
    fc.assert(
      fc.property(createRequestArbitrary(), fc.integer(), (request, seed) => {
        const favoriteRequest = createRollAllRequest(
          createFormulaFromRequest(request),
          request.advantageScope,
        );

        expect(rollDice(favoriteRequest, createSeededRandomSource(seed)).total).toBe(
          rollDice(request, createSeededRandomSource(seed)).total,
        );
      }),
    );
  });

  test("labels, bonuses and the flat bonus carry over", () => {
    const formula = createFormula([TO_HIT, DAMAGE], { flat: -2, advantage: "dis" });

    expect(createFormulaFromRequest(createRollAllRequest(formula, "whole"))).toEqual(formula);
  });
});
