import type { IntegerRange } from "./numbers";

const MINUS_SIGN = "−";
const FULL_WIDTH_OFFSET = 0xfee0;
const ASCII_WITHOUT_SPACES_PATTERN = /^[!-~]*$/;

/** Formats an integer for display, with a typographic minus sign. */
export function formatInteger(value: number): string {
  return value < 0 ? `${MINUS_SIGN}${-value}` : `${value}`;
}

export function formatSignedInteger(value: number): string {
  return value < 0 ? formatInteger(value) : `+${value}`;
}

export function formatRange({ minimum, maximum }: IntegerRange): string {
  return `${formatInteger(minimum)} to ${formatInteger(maximum)}`;
}

export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatInteger(count)} ${count === 1 ? singular : plural}`;
}

/** Counts code points, so that an emoji outside the basic plane counts once. */
export function countCharacters(text: string): number {
  return [...text].length;
}

/** Trims user text and collapses each run of whitespace or control characters to one space. */
export function normalizeName(text: string): string {
  return text
    .normalize("NFC")
    .replace(/[\s\u0000-\u001f]+/g, " ")
    .trim();
}

/** Returns the key under which names, tags and labels compare equal. */
export function getNameKey(text: string): string {
  return normalizeName(text).toLowerCase();
}

/**
 * Maps typed or pasted math to lower-case ASCII.
 * NFKC is unsuitable: it would turn "1d6²" into the valid but different "1d62".
 */
export function normalizeMathText(text: string): string {
  if (ASCII_WITHOUT_SPACES_PATTERN.test(text)) return text.toLowerCase();
  return text
    .replace(/[\uff01-\uff5e]/g, (character) =>
      String.fromCharCode(character.charCodeAt(0) - FULL_WIDTH_OFFSET),
    )
    .replace(/[\u2010-\u2015\u2212\ufe58\ufe63]/g, "-")
    .replace(/[\s\u200b-\u200f\u202a-\u202e\u2060-\u2069]+/g, " ")
    .replace(/≥/g, ">=")
    .replace(/≤/g, "<=")
    .toLowerCase()
    .trim();
}
