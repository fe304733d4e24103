import { createRandomSource, type RandomSource } from "../../src/core/dice/randomSource";

/** No die is this large, so a larger `max` is the draw of a tie break. */
const MAX_DIE_SIDES = 1000;

/** Returns `values` for dice in order, then uses `fallback` or throws. Tie breaks are not scripted. */
export function createScriptedRandomSource(
  values: readonly number[],
  fallback?: RandomSource,
): RandomSource {
  const remainingValues = [...values];
  const tieBreakSource = createSeededRandomSource(1);
  return {
    nextInt(max) {
      if (max > MAX_DIE_SIDES) return tieBreakSource.nextInt(max);
      const value = remainingValues.shift() ?? fallback?.nextInt(max);
      if (value === undefined) throw new Error(`scripted values ${values} are exhausted`);
      if (value > max) throw new RangeError(`scripted value ${value} exceeds max ${max}`);
      return value;
    },
  };
}

/** A deterministic source: the app's sampler over the Mulberry32 generator. */
export function createSeededRandomSource(seed: number): RandomSource {
  let state = seed;
  function nextUint32(): number {
    state = (state + 0x6d2b79f5) | 0;
    let bits = Math.imul(state ^ (state >>> 15), state | 1);
    bits ^= bits + Math.imul(bits ^ (bits >>> 7), bits | 61);
    return (bits ^ (bits >>> 14)) >>> 0;
  }
  return createRandomSource((buffer) => buffer.set(buffer.map(nextUint32)));
}
