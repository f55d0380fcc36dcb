import { audit, BehaviorSubject, defer, filter, type Observable, race, tap, timer } from 'rxjs';

// A slow query must not hold back the rest of its screen.
const MAX_DELAY_MS = 100;

/** The number of subscribed queries that have no result yet. */
const loadingCount$ = new BehaviorSubject(0);

/** Holds a query's results while other queries are loading, so that a screen renders once for all of its queries. */
export function batchResults<Result>(query$: Observable<Result>): Observable<Result> {
  return defer(() => {
    let isLoading = true;
    loadingCount$.next(loadingCount$.value + 1);

    function endLoading(): void {
      if (!isLoading) return;
      isLoading = false;
      loadingCount$.next(loadingCount$.value - 1);
    }

    return query$.pipe(
      tap({ next: endLoading, finalize: endLoading }),
      audit(() => race(loadingCount$.pipe(filter((count) => count === 0)), timer(MAX_DELAY_MS))),
    );
  });
}
