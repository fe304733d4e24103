import { createRandomSource } from "../../../src/core/dice/randomSource";

/** The largest multiple of 6 that is at most 2^32. */
const D6_REJECTION_BOUNDARY = 4_294_967_292;

function createSourceWithSamples(samples) {
  return createRandomSource((buffer) => buffer.set(samples));
}

test("accepts the last sample below the rejection boundary", () => {
  expect(createSourceWithSamples([D6_REJECTION_BOUNDARY - 1, 2]).nextInt(6)).toBe(6);
});

test("rejects the samples from the boundary upward", () => {
  expect(createSourceWithSamples([D6_REJECTION_BOUNDARY, 2 ** 32 - 1, 2]).nextInt(6)).toBe(3);
});

test("rejects no sample when max is a power of two", () => {
  expect(createSourceWithSamples([2 ** 32 - 1]).nextInt(8)).toBe(8);
});

test("refills the buffer only when it is used up", () => {
  const getRandomValues = jest.fn();
  const source = createRandomSource(getRandomValues);

  for (let drawCount = 0; drawCount < 257; drawCount++) source.nextInt(6);

  expect(getRandomValues).toHaveBeenCalledTimes(2);
});

test("does not use the unfilled buffer after getRandomValues throws", () => {
  const getRandomValues = jest.fn((buffer) => buffer.fill(4));
  getRandomValues.mockImplementationOnce(() => {
    throw new Error("no entropy");
  });
  const source = createRandomSource(getRandomValues);

  expect(() => source.nextInt(6)).toThrow("no entropy");
  expect(source.nextInt(6)).toBe(5);
});

test.each([0, 1.5, NaN])("throws for max %d", (max) => {
  expect(() => createSourceWithSamples([]).nextInt(max)).toThrow(RangeError);
});
