import { getDualityOutcome, type DualityOutcome } from "../dice/die";
import { getAdvantageGroups, getTotalModifier, type RollRequest } from "../dice/rollRequest";
import { DUALITY_SIDES } from "../notation/expression";
import { sumBy, type IntegerRange } from "../numbers";
import { addSamples } from "./addSamples";
import { createConstantDistribution, selectOneOfTwo, type Distribution } from "./distribution";
import { BudgetExceededError, StepBudget } from "./StepBudget";
import { getTermAddends, type Addend } from "./termAddends";

export interface OddsLimits {
  maxTotalCount: number;
  maxStepCount: number;
}

/** For odds that are recomputed on each keystroke or wheel tick. */
export const INLINE_ODDS_LIMITS: OddsLimits = { maxTotalCount: 1000, maxStepCount: 25_000 };

/** For odds that the player asked to see. */
const DETAILED_ODDS_LIMITS: OddsLimits = { maxTotalCount: 20_000, maxStepCount: 1_000_000 };

/** The cost of scoring one face of a die, in inner-loop steps. */
const STEPS_PER_FACE = 10;

/** Returns the addends of each term, or `null` if a term both explodes and keeps. */
function getAddendsByTerm(request: RollRequest): Addend[][] | null {
  const isSupported = request.expression.every(
    (term) => !(term.kind === "dice" && term.options.explode && term.options.keep),
  );
  return isSupported ? request.expression.map((term) => getTermAddends(term, request)) : null;
}

function sumRanges(addends: Addend[], modifier: number): IntegerRange {
  return {
    minimum: modifier + sumBy(addends, ({ range, sampleCount }) => range.minimum * sampleCount),
    maximum: modifier + sumBy(addends, ({ range, sampleCount }) => range.maximum * sampleCount),
  };
}

/** Returns the lowest and highest total, or `null` if a term both explodes and keeps. */
export function computeTotalRange(request: RollRequest): IntegerRange | null {
  const addendsByTerm = getAddendsByTerm(request);
  return addendsByTerm && sumRanges(addendsByTerm.flat(), getTotalModifier(request));
}

function addAddends(base: Distribution, addends: Addend[], budget: StepBudget): Distribution {
  return addends.reduce(
    (sum, addend) => addSamples(sum, addend.computeSample(budget), addend.sampleCount, budget),
    base,
  );
}

function sumTerms(
  request: RollRequest,
  addendsByTerm: Addend[][],
  budget: StepBudget,
): Distribution {
  const groups = getAdvantageGroups(request);
  let sum = createConstantDistribution(getTotalModifier(request));
  for (const termIndexes of groups) {
    const groupAddends = termIndexes.flatMap((termIndex) => addendsByTerm[termIndex]!);
    const groupSum = addAddends(createConstantDistribution(0), groupAddends, budget);
    sum = addSamples(selectOneOfTwo(groupSum, request.advantage === "adv"), sum, 1, budget);
  }
  const groupedIndexes = groups.flat();
  const otherAddends = addendsByTerm.filter((_, index) => !groupedIndexes.includes(index)).flat();
  return addAddends(sum, otherAddends, budget);
}

/** Returns the exact distribution of the total, or `null` if it would exceed `limits`. */
export function computeDistribution(
  request: RollRequest,
  limits: OddsLimits = DETAILED_ODDS_LIMITS,
): Distribution | null {
  const budget = new StepBudget(limits.maxStepCount);
  try {
    const faceCount = sumBy(request.expression, (term) => (term.kind === "dice" ? term.sides : 0));
    budget.reserveSteps(faceCount * STEPS_PER_FACE);
    const addendsByTerm = getAddendsByTerm(request);
    if (!addendsByTerm) return null;
    const { minimum, maximum } = sumRanges(addendsByTerm.flat(), 0);
    if (maximum - minimum + 1 > limits.maxTotalCount) return null;
    return sumTerms(request, addendsByTerm, budget);
  } catch (error) {
    if (error instanceof BudgetExceededError) return null;
    throw error;
  }
}

export function computeDualityChances(): Record<DualityOutcome, number> {
  const chances = { hope: 0, fear: 0, critical: 0 };
  for (let hopeValue = 1; hopeValue <= DUALITY_SIDES; hopeValue++) {
    for (let fearValue = 1; fearValue <= DUALITY_SIDES; fearValue++) {
      chances[getDualityOutcome(hopeValue, fearValue)] += 1 / DUALITY_SIDES ** 2;
    }
  }
  return chances;
}
