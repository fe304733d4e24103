import { createConstantTerms, hasDuality } from "../notation/expression";
import type { Expression, Term } from "../notation/expression";
import { formatExpression } from "../notation/formatExpression";
import { sumBy } from "../numbers";

export const ADVANTAGES = ["none", "adv", "dis"] as const;
export const ADVANTAGE_SCOPES = ["whole", "d20"] as const;
export const MODIFIER_MODES = ["total", "perDie"] as const;

export type Advantage = (typeof ADVANTAGES)[number];
export type AdvantageScope = (typeof ADVANTAGE_SCOPES)[number];
type ModifierMode = (typeof MODIFIER_MODES)[number];

/** The next `termCount` terms of an expression, which have a subtotal of their own. */
export interface RollPart {
  label: string | null;
  termCount: number;
}

export interface RollRequest {
  expression: Expression;
  modifier: number;
  modifierMode: ModifierMode;
  advantage: Advantage;
  advantageScope: AdvantageScope;
  /** Empty unless the roll comes from a favorite. Terms after the last part are its flat bonus. */
  parts: RollPart[];
}

/** Shown for a part without a label when other parts have one. */
export const UNLABELLED_PART_NAME = "Extra";

export const D20_SIDES = 20;
export const DUALITY_ADVANTAGE_SIDES = 6;

export function createRollRequest(
  expression: Expression,
  {
    modifier = 0,
    modifierMode = "total",
    advantage = "none",
    advantageScope = "whole",
    parts = [],
  }: Partial<Omit<RollRequest, "expression">> = {},
): RollRequest {
  return { expression, modifier, modifierMode, advantage, advantageScope, parts };
}

export function hasLabelledPart(parts: readonly { label: string | null }[]): boolean {
  return parts.some((part) => part.label !== null);
}

/** Pairs each part with its slice of `items`, an array with one item per term. */
export function splitIntoParts<Item>(
  items: readonly Item[],
  parts: readonly RollPart[],
): { label: string | null; items: Item[] }[] {
  let endIndex = 0;
  return parts.map(({ label, termCount }) => {
    endIndex += termCount;
    return { label, items: items.slice(endIndex - termCount, endIndex) };
  });
}

/** Returns the amount added for each kept, added die. With Hope and Fear it is always 0. */
export function getPerDieModifier({ modifierMode, modifier, expression }: RollRequest): number {
  return modifierMode === "perDie" && !hasDuality(expression) ? modifier : 0;
}

/** Returns the amount added once to the total. */
export function getTotalModifier(request: RollRequest): number {
  return request.modifier - getPerDieModifier(request);
}

function countAddedD20s(term: Term): number {
  return term.kind === "dice" && term.sides === D20_SIDES && term.sign > 0 ? term.count : 0;
}

/**
 * Returns the term indexes that advantage rolls twice. Each group keeps one of its two results.
 * Empty with Hope and Fear, where advantage adds or subtracts a d6 instead.
 */
export function getAdvantageGroups(request: RollRequest): number[][] {
  const { expression, advantage, advantageScope, parts } = request;
  if (advantage === "none" || hasDuality(expression)) return [];
  const termIndexes = expression.map((_, index) => index);
  const isLimitedToD20 =
    hasLabelledPart(parts) || (advantageScope === "d20" && sumBy(expression, countAddedD20s) === 1);
  if (!isLimitedToD20) return [termIndexes];
  return termIndexes
    .filter((index) => countAddedD20s(expression[index]!) === 1)
    .map((index) => [index]);
}

/** Returns `request.advantage`, or "none" if it applies to no die of the request. */
export function getEffectiveAdvantage(request: RollRequest): Advantage {
  if (request.advantage === "none") return "none";
  const hasEffect = getAdvantageGroups(request).length > 0 || hasDuality(request.expression);
  return hasEffect ? request.advantage : "none";
}

/** Formats the dice and modifier of `request`: "3d6+2", "3d6+2 each" or "1d20+7 · 1d8+4". */
export function formatRollRequest(request: RollRequest): string {
  const { expression, modifier, parts } = request;
  const modifierTerms = createConstantTerms(modifier);
  const suffix = getPerDieModifier(request) === 0 ? "" : " each";
  if (!hasLabelledPart(parts)) return formatExpression([...expression, ...modifierTerms]) + suffix;

  const extraTerms = [
    ...expression.slice(sumBy(parts, (part) => part.termCount)),
    ...modifierTerms,
  ];
  return (
    [
      ...splitIntoParts(expression, parts).map(({ items }) => formatExpression(items)),
      ...extraTerms.map((term) => (term.sign > 0 ? "+" : "") + formatExpression([term])),
    ].join(" · ") + suffix
  );
}
