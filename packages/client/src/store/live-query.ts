import isEqual from 'fast-deep-equal';
import { distinctUntilChanged, Observable } from 'rxjs';

/** Emits the result of `runQuery` now and after each change. Changes during a run cause one more run, not one each. */
export function createLiveQuery<Result>(
  changes$: Observable<unknown>,
  runQuery: () => Promise<Result>,
): Observable<Result> {
  const results$ = new Observable<Result>((subscriber) => {
    let isRunning = false;
    let isStale = false;

    async function refreshResult(): Promise<void> {
      isStale = true;
      if (isRunning) return;
      isRunning = true;
      try {
        while (isStale && !subscriber.closed) {
          isStale = false;
          subscriber.next(await runQuery());
        }
      } catch (error) {
        subscriber.error(error);
      }
      isRunning = false;
    }

    void refreshResult();
    return changes$.subscribe(() => void refreshResult());
  });
  return results$.pipe(distinctUntilChanged<Result>(isEqual));
}
