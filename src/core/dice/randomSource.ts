export interface RandomSource {
  /** Returns a uniformly distributed integer from 1 to `max`, inclusive. */
  nextInt(max: number): number;
}

const UINT32_VALUE_COUNT = 2 ** 32;
const BUFFER_LENGTH = 256;

/** Creates an unbiased source that rejection-samples a buffer filled by `getRandomValues`. */
export function createRandomSource(
  getRandomValues: (buffer: Uint32Array<ArrayBuffer>) => unknown,
): RandomSource {
  const buffer = new Uint32Array(BUFFER_LENGTH);
  let index = BUFFER_LENGTH;

  function nextUint32(): number {
    if (index === BUFFER_LENGTH) {
      getRandomValues(buffer);
      index = 0;
    }
    return buffer[index++]!;
  }

  return {
    nextInt(max) {
      if (!Number.isInteger(max) || max < 1 || max > UINT32_VALUE_COUNT) {
        throw new RangeError(`max must be an integer from 1 to 2^32, received ${max}`);
      }
      // Samples at or above the largest multiple of `max` would favor the low results.
      const rejectionBoundary = UINT32_VALUE_COUNT - (UINT32_VALUE_COUNT % max);
      let sample = nextUint32();
      while (sample >= rejectionBoundary) sample = nextUint32();
      return (sample % max) + 1;
    },
  };
}
