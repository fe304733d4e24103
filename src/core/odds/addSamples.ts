import type { Distribution } from "./distribution";
import type { StepBudget } from "./StepBudget";

/** Consecutive totals that share one nonzero probability. A plain die is a single run. */
interface Run {
  offset: number;
  length: number;
  probability: number;
}

function findRuns(probabilities: Float64Array): Run[] {
  const runs: Run[] = [];
  let run: Run | undefined;
  probabilities.forEach((probability, offset) => {
    if (run?.probability === probability) {
      run.length += 1;
    } else {
      run = { offset, length: 1, probability };
      if (probability > 0) runs.push(run);
    }
  });
  return runs;
}

/** Adds the convolution of `source` with `run` to `target`, in one sliding-window pass. */
function accumulateRun(target: Float64Array, source: Float64Array, run: Run): void {
  const { offset, length, probability } = run;
  const sourceLength = source.length;
  const endIndex = sourceLength + length - 1;
  const shiftedTarget = target.subarray(offset);
  let windowSum = 0;
  for (let index = 0; index < endIndex; index++) {
    if (index < sourceLength) windowSum += source[index]!;
    if (index >= length) windowSum -= source[index - length]!;
    // Rounding can leave the sum slightly negative in a far tail.
    if (windowSum > 0) shiftedTarget[index]! += windowSum * probability;
  }
}

/** Returns the distribution of `base` plus `sampleCount` independent samples of `addend`. */
export function addSamples(
  base: Distribution,
  addend: Distribution,
  sampleCount: number,
  budget: StepBudget,
): Distribution {
  const runs = findRuns(addend.probabilities);
  const growth = addend.probabilities.length - 1;
  const meanSourceLength = base.probabilities.length + (growth * (sampleCount - 1)) / 2;
  budget.reserveSteps(sampleCount * (runs.length * meanSourceLength + growth));

  let probabilities = base.probabilities;
  for (let sampleIndex = 0; sampleIndex < sampleCount; sampleIndex++) {
    const target = new Float64Array(probabilities.length + growth);
    for (const run of runs) accumulateRun(target, probabilities, run);
    probabilities = target;
  }
  return { minimum: base.minimum + addend.minimum * sampleCount, probabilities };
}
