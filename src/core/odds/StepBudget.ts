export class BudgetExceededError extends Error {}

/** Bounds the cost of a computation. Each stage reserves its inner-loop steps before it runs. */
export class StepBudget {
  constructor(private remainingSteps: number) {}

  reserveSteps(stepCount: number): void {
    if (stepCount > this.remainingSteps) {
      throw new BudgetExceededError(`${stepCount} steps exceed the ${this.remainingSteps} left`);
    }
    this.remainingSteps -= stepCount;
  }
}
