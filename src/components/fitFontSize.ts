/** Upper bounds of a character's width, as a fraction of the font size. */
const CHARACTER_WIDTHS = { numeral: 0.64, notation: 0.61 };

/** Returns the largest size up to `maxSize` at which `text` fits `width` on one line. */
export function fitFontSize(
  text: string,
  variant: keyof typeof CHARACTER_WIDTHS,
  { width, maxSize, minSize = 1 }: { width: number; maxSize: number; minSize?: number },
): number {
  const fittingSize = Math.floor(width / (Math.max(1, text.length) * CHARACTER_WIDTHS[variant]));
  return Math.max(minSize, Math.min(maxSize, fittingSize));
}
