import type { Comparison, DiceOptions, KeepOption } from "./expression";
import { NotationError, type Scanner } from "./Scanner";

const REROLL_PATTERN = / ?(ro|rr|r) ?(<=|>=|<|>|=)? ?(\d*)/y;
const MINIMUM_PATTERN = / ?min ?(\d*)/y;
const EXPLODE_PATTERN = / ?!/y;
// No space may precede the short form "d": "8d6 d4" is a missing "+", not a drop option.
const KEEP_PATTERN = /(?: ?(kh|kl|dh|dl|k)|d(?![a-z%]))(\d*)/y;
const SUCCESS_PATTERN = / ?(<=|>=|<|>|=) ?(\d*)/y;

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

function parseKeepMode(keyword = "dl"): KeepOption["mode"] {
  return keyword === "k" ? "kh" : (keyword as KeepOption["mode"]);
}

function assertNotRepeated(earlierOption: unknown, optionName: string): void {
  if (earlierOption !== undefined)
    throw new NotationError(`Use only one ${optionName} on the same dice.`);
}

/** Stores the option at the cursor in `options`. Returns false if none follows. */
function consumeOption(scanner: Scanner, options: DiceOptions): boolean {
  let match: RegExpExecArray | null;
  if ((match = scanner.consumeMatch(KEEP_PATTERN))) {
    assertNotRepeated(options.keep, "keep or drop");
    options.keep = { mode: parseKeepMode(match[1]), count: Number(match[2] || 1) };
  } else if ((match = scanner.consumeMatch(REROLL_PATTERN))) {
    assertNotRepeated(options.reroll, "reroll");
    options.reroll = {
      isOnce: match[1] === "ro",
      comparison: parseComparison(match[2], match[3], "2d6r1"),
    };
  } else if ((match = scanner.consumeMatch(MINIMUM_PATTERN))) {
    assertNotRepeated(options.minimum, "minimum");
    options.minimum = parseRequiredNumber(match[1], "2d6min3");
  } else if ((match = scanner.consumeMatch(SUCCESS_PATTERN))) {
    assertNotRepeated(options.success, "success target");
    options.success = parseComparison(match[1], match[2], "5d10>=8");
  } else if ((match = scanner.consumeMatch(EXPLODE_PATTERN))) {
    assertNotRepeated(options.explode, "“!”");
    options.explode = true;
  }
  return match !== null;
}

/** Consumes the options that follow a dice term, in any order. */
export function parseOptions(scanner: Scanner): DiceOptions {
  const options: DiceOptions = {};
  while (!scanner.isAtTermEnd()) {
    if (!consumeOption(scanner, options)) break;
  }
  return options;
}
