import isEqual from 'fast-deep-equal';
import { defer, distinctUntilChanged, EMPTY, type Observable, repeat, takeUntil, tap } from 'rxjs';

interface PauseSignals {
  pauses$: Observable<unknown>;
  resumptions$: Observable<unknown>;
}

/** Unsubscribes from `query$` at a pause, and subscribes again at the next resumption. */
export function pauseQuery<Result>(
  query$: Observable<Result>,
  { pauses$, resumptions$ }: PauseSignals,
): Observable<Result> {
  return defer(() => {
    // A query that completes holds a form's initial values, which must not be read again.
    let isComplete = false;
    return query$.pipe(
      tap({ complete: () => (isComplete = true) }),
      takeUntil(pauses$),
      repeat({ delay: () => (isComplete ? EMPTY : resumptions$) }),
      distinctUntilChanged<Result>(isEqual),
    );
  });
}
