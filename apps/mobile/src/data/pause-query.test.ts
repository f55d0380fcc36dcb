import { BehaviorSubject, type Observable, Subject, take } from 'rxjs';

import { pauseQuery } from './pause-query.ts';

function subscribePaused(query$: Observable<string>) {
  const signals = { pauses$: new Subject<void>(), resumptions$: new Subject<void>() };
  const results: string[] = [];
  pauseQuery(query$, signals).subscribe((result) => results.push(result));
  signals.pauses$.next();
  return { results, ...signals };
}

test('a paused query emits nothing', () => {
  const query$ = new BehaviorSubject('old');
  const { results } = subscribePaused(query$);

  query$.next('new');

  expect(results).toEqual(['old']);
});

test('a resumed query emits its current result', () => {
  const query$ = new BehaviorSubject('old');
  const { results, resumptions$ } = subscribePaused(query$);
  query$.next('new');

  resumptions$.next();

  expect(results).toEqual(['old', 'new']);
});

test('a resumed query does not repeat an unchanged result', () => {
  const { results, resumptions$ } = subscribePaused(new BehaviorSubject('old'));

  resumptions$.next();

  expect(results).toEqual(['old']);
});

test('a completed query is not resumed', () => {
  const query$ = new BehaviorSubject('old');
  const { results, resumptions$ } = subscribePaused(query$.pipe(take(1)));
  query$.next('new');

  resumptions$.next();

  expect(results).toEqual(['old']);
});
