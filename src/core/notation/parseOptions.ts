import type { Comparison, DiceOptions, KeepOption } from "./expression";
import { NotationError, type Scanner } from "./Scanner";

const REROLL_PATTERN = / ?(ro|rr|r) ?(<=|>=|<|>|=)? ?(\d*)/y;
const MINIMUM_PATTERN = / ?min ?(\d*)/y;
const EXPLODE_PATTERN = / ?!/y;
// No space may precede the short form "d": "8d6 d4" is a missing "+", not a drop option.
const KEEP_PATTERN = /(?: ?(kh|kl|dh|dl|k)|(d)(?![a-z%]))(\d*)/y;
const SUCCESS_PATTERN = / ?(<=|>=|<|>|=) ?(\d*)/y;

const KEEP_MODE_ALIASES: Record<string, KeepOption["mode"]> = { k: "kh", d: "dl" };

const OPTION_NAMES: Record<keyof DiceOptions, string> = {
  reroll: "reroll",
  minimum: "minimum",
  explode: "“!”",
  keep: "keep or drop",
  success: "success target",
};

function parseRequiredNumber(digits: string | undefined, example: string): number {
  if (!digits) throw new NotationError(`That option needs a number, as in ${example}.`);
  return Number(digits);
}

function parseComparison(
  operator: string | undefined,
  digits: string | undefined,
  example: string,
): Comparison {
  return {
    operator: (operator ?? "=") as Comparison["operator"],
    value: parseRequiredNumber(digits, example),
  };
}

/** Returns an object with the one option at the cursor, or `null` if none follows. */
function parseOption(scanner: Scanner): DiceOptions | null {
  const keep = scanner.consumeMatch(KEEP_PATTERN);
  if (keep) {
    const keyword = keep[1] ?? "d";
    const mode = KEEP_MODE_ALIASES[keyword] ?? (keyword as KeepOption["mode"]);
    return { keep: { mode, count: Number(keep[3] || 1) } };
  }
  const reroll = scanner.consumeMatch(REROLL_PATTERN);
  if (reroll) {
    const comparison = parseComparison(reroll[2], reroll[3], "2d6r1");
    return { reroll: { isOnce: reroll[1] === "ro", comparison } };
  }
  const minimum = scanner.consumeMatch(MINIMUM_PATTERN);
  if (minimum) return { minimum: parseRequiredNumber(minimum[1], "2d6min3") };
  const success = scanner.consumeMatch(SUCCESS_PATTERN);
  if (success) return { success: parseComparison(success[1], success[2], "5d10>=8") };
  return scanner.consumeMatch(EXPLODE_PATTERN) ? { explode: true } : null;
}

/** Consumes the options that follow a dice term, in any order. */
export function parseOptions(scanner: Scanner): DiceOptions {
  const options: DiceOptions = {};
  for (let option = parseOption(scanner); option; option = parseOption(scanner)) {
    const optionName = Object.keys(option)[0] as keyof DiceOptions;
    if (optionName in options) {
      throw new NotationError(`Use only one ${OPTION_NAMES[optionName]} on the same dice.`);
    }
    Object.assign(options, option);
  }
  return options;
}
