import { createProgressReporter, type TaskOptions } from './task-progress.ts';

/** A long computation that yields its progress, between 0 and 1, wherever it can be interrupted. */
export type TaskSteps<Result> = Generator<number, Result>;

/** Runs `steps` without blocking the screen. */
export async function runSteps<Result>(steps: TaskSteps<Result>, options: TaskOptions): Promise<Result> {
  const reportProgress = createProgressReporter(options);
  let step = steps.next();
  while (!step.done) {
    await reportProgress(step.value);
    step = steps.next();
  }
  return step.value;
}

export function runStepsSync<Result>(steps: TaskSteps<Result>): Result {
  let step = steps.next();
  while (!step.done) step = steps.next();
  return step.value;
}
