import * as fc from "fast-check";

import { ADVANTAGE_SCOPES, ADVANTAGES, MODIFIER_MODES } from "../../src/core/dice/rollRequest";
import { parseExpression } from "../../src/core/notation/parseExpression";
import { createTestRequest } from "../fakes/records";

function joinArbitraries(...parts) {
  return fc.tuple(...parts).map((texts) => texts.join(""));
}

function chooseOptionally(...texts) {
  return fc.oneof(
    { weight: 2, arbitrary: fc.constant("") },
    { weight: 1, arbitrary: fc.constantFrom(...texts) },
  );
}

/** Valid notation with every kind of term and option. */
export function createNotationArbitrary({
  maxCount = 20,
  maxSides = 1000,
  maxTermCount = 5,
  hasRepeatingOptions = true,
} = {}) {
  const diceTerm = joinArbitraries(
    fc.integer({ min: 1, max: maxCount }),
    fc.constant("d"),
    fc.integer({ min: 1, max: maxSides }),
    chooseOptionally("ro1", "ro<=2", "ro>2", ...(hasRepeatingOptions ? ["r1", "r<3", "r>=3"] : [])),
    chooseOptionally("min2", "min3"),
    hasRepeatingOptions ? chooseOptionally("!") : fc.constant(""),
    chooseOptionally("kh1", "kh2", "kl1", "kl2", "dh1", "dl1"),
    chooseOptionally(">=3", ">1", "<=2", "<2", "=2"),
  );
  const term = fc.oneof(
    { weight: 6, arbitrary: diceTerm },
    fc.integer({ min: 1, max: maxCount }).map((count) => `${count}dF`),
    fc.nat(30).map(String),
    fc.constant("duality"),
  );
  return fc
    .array(joinArbitraries(fc.constantFrom("+", "+", "-"), term), {
      minLength: 1,
      maxLength: maxTermCount,
    })
    .map((terms) => terms.join(""))
    .filter((notation) => parseExpression(notation).isValid);
}

export function createRequestArbitrary(notationArbitrary = createNotationArbitrary()) {
  const overrides = fc.record({
    modifier: fc.integer({ min: -5, max: 5 }),
    modifierMode: fc.constantFrom(...MODIFIER_MODES),
    advantage: fc.constantFrom(...ADVANTAGES),
    advantageScope: fc.constantFrom(...ADVANTAGE_SCOPES),
  });
  return fc
    .tuple(notationArbitrary, overrides)
    .map(([notation, fields]) => createTestRequest(notation, fields));
}
