import { formatExpression } from "../notation/formatExpression";
import { evaluateRequest } from "./evaluateRequest";
import type { RandomSource } from "./randomSource";
import { getEffectiveAdvantage, type RollRequest } from "./rollRequest";

/** The storable form of a decided roll. `resolveRoll` derives its dice. */
export interface RollOutcome extends Omit<RollRequest, "expression"> {
  /** Canonical notation, without `modifier`. */
  expression: string;
  /** Natural values in draw order, indexed by set and then by term. */
  values: number[][][];
  total: number;
}

/** Decides a roll. An error thrown by `randomSource` propagates. */
export function rollDice(request: RollRequest, randomSource: RandomSource): RollOutcome {
  const values: number[][][] = [];
  const { total } = evaluateRequest(request, (setIndex, termIndex) => {
    const setValues = (values[setIndex] ??= request.expression.map(() => []));
    const termValues = setValues[termIndex]!;
    return (sides) => {
      const value = randomSource.nextInt(sides);
      termValues.push(value);
      return value;
    };
  });
  return {
    expression: formatExpression(request.expression),
    modifier: request.modifier,
    modifierMode: request.modifierMode,
    advantage: getEffectiveAdvantage(request),
    advantageScope: request.advantageScope,
    parts: request.parts,
    values,
    total,
  };
}
