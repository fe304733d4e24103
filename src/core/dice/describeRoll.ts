import { isSuccessPool } from "../notation/expression";
import { sumBy } from "../numbers";
import { formatCount, formatInteger, formatSignedInteger } from "../text";
import { isRaisedToMinimum, type Die, type DualityOutcome } from "./die";
import { getDieScore } from "./evaluateTerm";
import { getDieExtreme } from "./glow";
import { getAllDice, type DiceResult, type RollResult } from "./resolveRoll";
import {
  formatRollRequest,
  getPerDieModifier,
  hasLabelledPart,
  UNLABELLED_PART_NAME,
} from "./rollRequest";
import type { Advantage, RollRequest } from "./rollRequest";

export const DUALITY_OUTCOME_LABELS: Record<DualityOutcome, string> = {
  hope: "with Hope",
  fear: "with Fear",
  critical: "Critical",
};

/** `null` for a normal roll, which needs no label. */
export const ADVANTAGE_LABELS: Record<Advantage, string | null> = {
  none: null,
  adv: "advantage",
  dis: "disadvantage",
};

const FATE_SYMBOLS = ["−", "", "+"];
const FATE_WORDS = ["minus", "blank", "plus"];
const NUMBER_WORDS = (
  "One Two Three Four Five Six Seven Eight Nine Ten Eleven Twelve Thirteen Fourteen Fifteen " +
  "Sixteen Seventeen Eighteen Nineteen Twenty"
).split(" ");

/** Returns the notation with any advantage, as in "1d20+7 adv". */
export function formatRollTitle(request: RollRequest): string {
  const notation = formatRollRequest(request);
  return request.advantage === "none" ? notation : `${notation} ${request.advantage}`;
}

export function formatDieName(die: Pick<Die, "sides" | "label" | "isFate">): string {
  if (die.label) return die.label === "hope" ? "Hope" : "Fear";
  return die.isFate ? "dF" : `d${die.sides}`;
}

export function formatDieFace(die: Pick<Die, "value" | "isFate">): string {
  return die.isFate ? FATE_SYMBOLS[die.value - 1]! : `${die.value}`;
}

function describeDieFace(die: Die): string {
  return die.isFate ? FATE_WORDS[die.value - 1]! : `${die.value}`;
}

function listDieStates(die: Die, result: DiceResult): string[] {
  if (!die.kept) return [die.isRerolled ? "rerolled" : "dropped"];
  return [
    getDieExtreme(die, result) === "max" && (die.value === die.sides ? "maximum" : "critical"),
    isRaisedToMinimum(die) && `counts as ${die.countedValue}`,
    die.isExploded && "exploded",
    die.isSuccess && "success",
    die.sign < 0 && "subtracted",
  ].filter((state) => typeof state === "string");
}

/** Returns the accessibility label of a die, as in "d6: 6, maximum". */
export function describeDie(die: Die, result: DiceResult): string {
  const face = `${formatDieName(die)}: ${describeDieFace(die)}`;
  return [face, ...listDieStates(die, result)].join(", ");
}

/** Returns "with Hope", "2 successes" or the like; `null` if the total needs no explanation. */
export function formatOutcomeLabel(result: RollResult): string | null {
  if (result.dualityOutcome) return DUALITY_OUTCOME_LABELS[result.dualityOutcome];
  if (!isSuccessPool(result.request.expression)) return null;
  return formatCount(result.total, "success", "successes");
}

export function describeTotal(result: RollResult): string {
  const outcomeLabel = formatOutcomeLabel(result);
  const total = formatInteger(result.total);
  return result.dualityOutcome ? `${total} ${outcomeLabel}` : (outcomeLabel ?? total);
}

/** Returns "To hit 23" or the like for each part; empty if no part has a label. */
export function formatPartTotals({ parts }: RollResult): string[] {
  if (!hasLabelledPart(parts)) return [];
  return parts.map(
    ({ label, total }) => `${label ?? UNLABELLED_PART_NAME} ${formatInteger(total)}`,
  );
}

/** Returns the screen reader announcement, as in "13. Six, maximum. Four. One." */
export function describeRoll(result: RollResult): string {
  const dieSentences = getAllDice(result).map((die) => {
    const face = (!die.isFate && NUMBER_WORDS[die.value - 1]) || describeDieFace(die);
    const name = die.label ? `${formatDieName(die)} ${face}` : face;
    return [name, ...listDieStates(die, result)].join(", ");
  });
  return `${[...formatPartTotals(result), describeTotal(result), ...dieSentences].join(". ")}.`;
}

/** Returns what is added to the dice, as in "+2" or "+2 each"; empty if nothing is. */
export function formatAddedAmount({ constant, request }: RollResult): string {
  const perDieModifier = getPerDieModifier(request);
  return [
    constant !== 0 && formatSignedInteger(constant),
    perDieModifier !== 0 && `${formatSignedInteger(perDieModifier)} each`,
  ]
    .filter(Boolean)
    .join(" ");
}

function formatSum(addends: number[]): string {
  return addends
    .map((addend, index) =>
      index === 0 ? formatInteger(addend) : `${addend < 0 ? "−" : "+"} ${Math.abs(addend)}`,
    )
    .join(" ");
}

function formatKeptDice(result: RollResult): string {
  const keptDice = result.dice.filter((die) => die.kept);
  const addedAmount = result.total - sumBy(keptDice, getDieScore);
  const addedAmounts = addedAmount === 0 ? [] : [addedAmount];
  if (keptDice.every((die) => die.isSuccess === null)) {
    return formatSum([...keptDice.map(getDieScore), ...addedAmounts]);
  }
  const faces = keptDice.map((die) => `${die.countedValue}${die.isSuccess ? "✓" : ""}`);
  return [...faces, ...addedAmounts.map(formatSignedInteger)].join(", ");
}

/** Returns every value as text: the arithmetic of the total, then the dice that did not count. */
export function formatBreakdown(result: RollResult): string {
  const keptText = formatKeptDice(result);
  const unusedFaces = getAllDice(result)
    .filter((die) => !die.kept)
    .map(describeDieFace);
  return unusedFaces.length > 0 ? `${keptText} · dropped ${unusedFaces.join(", ")}` : keptText;
}
