import { Subject, Subscription } from 'rxjs';

import { batchResults } from './batch-results.ts';

let subscriptions: Subscription;

beforeEach(() => {
  jest.useFakeTimers();
  subscriptions = new Subscription();
});
afterEach(() => {
  subscriptions.unsubscribe();
  jest.useRealTimers();
});

function startQuery() {
  const query$ = new Subject<string>();
  const results: string[] = [];
  const subscription = batchResults(query$).subscribe({ next: (result) => results.push(result), error: () => {} });
  subscriptions.add(subscription);
  return { query$, results, subscription };
}

test('the result of the only loading query is not held', () => {
  const { query$, results } = startQuery();

  query$.next('versions');

  expect(results).toEqual(['versions']);
});

test('a result is held while another query is loading', () => {
  const { query$, results } = startQuery();
  startQuery();

  query$.next('versions');

  expect(results).toEqual([]);
});

test.each<[string, (otherQuery: ReturnType<typeof startQuery>) => void]>([
  ['has a result', ({ query$ }) => query$.next('builds')],
  ['fails', ({ query$ }) => query$.error(new Error('disk I/O error'))],
  ['is unsubscribed', ({ subscription }) => subscription.unsubscribe()],
  ['takes 100 ms', () => jest.advanceTimersByTime(100)],
])('a held result is emitted when the other query %s', (_, endWait) => {
  const { query$, results } = startQuery();
  const otherQuery = startQuery();
  query$.next('versions');

  endWait(otherQuery);

  expect(results).toEqual(['versions']);
});
