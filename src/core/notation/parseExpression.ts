import { normalizeMathText } from "../text";
import type { Expression, Sign, Term } from "./expression";
import { MAX_NOTATION_LENGTH } from "./limits";
import { parseOptions } from "./parseOptions";
import { NotationError, Scanner } from "./Scanner";
import { findExpressionError, TOO_LONG_MESSAGE } from "./validateExpression";

/*
 * Grammar, after normalizeMathText:
 *
 *   expression = [sign] term { sign term }
 *   sign       = "+" | "-" | "+-"
 *   term       = (dice | "duality" | integer) { "[" note "]" }
 *   dice       = [integer] ("d" | "w") ("f" | (integer | "%") { option })
 *   option     = ("r" | "rr" | "ro") [operator] integer
 *              | "min" integer
 *              | "!"
 *              | ("k" | "kh" | "kl" | "d" | "dh" | "dl") [integer]
 *              | operator integer
 *   operator   = "=" | "<" | "<=" | ">" | ">="
 */

const SIGN_PATTERN = / ?(\+ ?-|\+|-) ?/y;
const DUALITY_PATTERN = /duality/y;
const DICE_PATTERN = /(\d*) ?[dw](?: ?(\d+|%|f)|(?![a-z]))/y;
const CONSTANT_PATTERN = /\d+/y;
const NOTES_PATTERN = /(?: ?\[[^[\]]*\])+/y;

const PERCENTILE_SIDES = 100;
const MAX_QUOTED_LENGTH = 12;

/** Causes of a syntax error, by the text at which parsing stopped. The first match applies. */
const SYNTAX_ERROR_CAUSES: [RegExp, string][] = [
  [/^$/, "Add dice or a number after the last + or −."],
  [/^[.,]\d/, "Use whole numbers, with no point or comma."],
  [/^[x*×/÷]/, "Rolls can add and subtract, but not multiply or divide."],
  [/^[()]/, "Leave out the brackets. Rolls only add and subtract."],
  [/^\[[^\]]*$/, "Close the note with ]."],
  [/^\[/, "A note goes after the dice, as in 2d6[fire]."],
  [/^[+-]/, "Use one + or − between the parts of a roll."],
  [/^(\d|[dw] ?[\d%f]|duality)/, "Put + or − between the parts of a roll."],
  [/^(k[hl]?|d[hl]|r[or]?|min)(?![a-z])|^[!<>=]/, "Options go after numbered dice, as in 4d6kh3."],
];

/** `error` states the cause in the player's words. */
export type ParseResult =
  { isValid: true; expression: Expression } | { isValid: false; error: string };

function createSyntaxError(scanner: Scanner): NotationError {
  const remainingText = scanner.getRemainingText();
  const cause = SYNTAX_ERROR_CAUSES.find(([pattern]) => pattern.test(remainingText))?.[1];
  const quotedText = [...remainingText].slice(0, MAX_QUOTED_LENGTH).join("");
  return new NotationError(cause ?? `“${quotedText}” isn't dice or a number.`);
}

function parseSign(scanner: Scanner): Sign | null {
  const match = scanner.consumeMatch(SIGN_PATTERN);
  if (!match) return null;
  return match[1] === "+" ? 1 : -1;
}

function parseTerm(scanner: Scanner, sign: Sign): Term {
  const dice = scanner.consumeMatch(DICE_PATTERN);
  if (dice) {
    const count = Number(dice[1] || 1);
    const sidesText = dice[2];
    if (!sidesText) throw new NotationError("Add the number of sides after the d, as in 1d20.");
    if (sidesText === "f") return { kind: "fate", sign, count };
    const sides = sidesText === "%" ? PERCENTILE_SIDES : Number(sidesText);
    return { kind: "dice", sign, count, sides, options: parseOptions(scanner) };
  }
  const constant = scanner.consumeMatch(CONSTANT_PATTERN);
  if (constant) return { kind: "constant", sign, value: Number(constant[0]) };
  if (scanner.consumeMatch(DUALITY_PATTERN)) return { kind: "duality", sign };
  throw createSyntaxError(scanner);
}

function parseTerms(scanner: Scanner): Term[] {
  if (scanner.isAtEnd()) throw new NotationError("Type a roll, such as 1d20+5.");
  const terms: Term[] = [];
  let sign: Sign | null = parseSign(scanner) ?? 1;
  while (sign !== null) {
    terms.push(parseTerm(scanner, sign));
    scanner.consumeMatch(NOTES_PATTERN);
    sign = parseSign(scanner);
  }
  if (!scanner.isAtEnd()) throw createSyntaxError(scanner);
  return terms;
}

/** Wraps `expression` in a result that is invalid if it breaks a limit. */
export function checkExpression(expression: Expression): ParseResult {
  const error = findExpressionError(expression);
  return error === null ? { isValid: true, expression } : { isValid: false, error };
}

/** Parses all of `text` or refuses it. Never throws. */
export function parseExpression(text: string): ParseResult {
  if (text.length > MAX_NOTATION_LENGTH) return { isValid: false, error: TOO_LONG_MESSAGE };
  try {
    return checkExpression(parseTerms(new Scanner(normalizeMathText(text))));
  } catch (error) {
    if (error instanceof NotationError) return { isValid: false, error: error.message };
    throw error;
  }
}

/** Parses notation that was validated earlier, such as that of a stored record. */
export function parseValidExpression(text: string): Expression {
  const result = parseExpression(text);
  if (!result.isValid) throw new SyntaxError(`invalid notation "${text}": ${result.error}`);
  return result.expression;
}
