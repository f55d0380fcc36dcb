import { fromEvent, map, merge, startWith } from 'rxjs';

export const isOnline$ = merge(fromEvent(window, 'online'), fromEvent(window, 'offline')).pipe(
  map(() => navigator.onLine),
);

export const isForeground$ = fromEvent(document, 'visibilitychange').pipe(
  startWith(null),
  map(() => document.visibilityState === 'visible'),
);
