// Half a frame, which leaves the other half for rendering.
const TIME_SLICE_MS = 8;

export interface TaskOptions {
  signal?: AbortSignal;
  /** `fraction` is between 0 and 1. */
  onProgress?(fraction: number): void;
}

export class TaskCancelledError extends Error {
  override readonly name = 'TaskCancelledError';
}

export type ProgressReporter = (fraction: number) => Promise<void>;

/** A long task awaits the result between steps. It yields to the event loop, and throws once `signal` is aborted. */
export function createProgressReporter({ signal, onProgress }: TaskOptions): ProgressReporter {
  let sliceStartTime = performance.now();
  return async (fraction) => {
    if (performance.now() - sliceStartTime >= TIME_SLICE_MS) {
      onProgress?.(fraction);
      await new Promise((resolve) => setTimeout(resolve, 0));
      sliceStartTime = performance.now();
    }
    if (signal?.aborted) throw new TaskCancelledError('the task was cancelled');
  };
}
