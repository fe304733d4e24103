import { resolveRoll } from "../../src/core/dice/resolveRoll";
import { rollDice } from "../../src/core/dice/rollDice";
import { createScriptedRandomSource } from "../fakes/randomSources";
import { createTestRequest } from "../fakes/records";

/** Rolls `request` with exactly `values`, and returns the result that its record gives. */
export function rollRequestScripted(request, values) {
  const outcome = rollDice(request, createScriptedRandomSource(values));
  expect(outcome.values.flat(2)).toHaveLength(values.length);
  return resolveRoll(outcome);
}

export function rollScripted(notation, values, overrides = {}) {
  return rollRequestScripted(createTestRequest(notation, overrides), values);
}
