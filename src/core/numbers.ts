/** An inclusive integer range. */
export interface IntegerRange {
  minimum: number;
  maximum: number;
}

export function clampToRange(value: number, range: IntegerRange): number {
  return Math.min(range.maximum, Math.max(range.minimum, value));
}

export function isInRange(value: number, range: IntegerRange): boolean {
  return value >= range.minimum && value <= range.maximum;
}

export function sumBy<Item>(items: readonly Item[], getValue: (item: Item) => number): number {
  let sum = 0;
  for (const item of items) sum += getValue(item);
  return sum;
}
