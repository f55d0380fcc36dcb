import type { IncomingShare } from '@tracker/client';
import { filter, fromEvent, map, type Observable, startWith } from 'rxjs';

/** Emits the value of `#<name>=<value>` in the page's address, and removes it so that a reload does not repeat it. */
function observeHashParameter(name: string): Observable<string> {
  return fromEvent(window, 'hashchange').pipe(
    startWith(null),
    map(() => {
      const value = new URLSearchParams(location.hash.slice(1)).get(name);
      if (value !== null) history.replaceState(null, '', location.pathname + location.search);
      return value;
    }),
    filter((value) => value !== null),
  );
}

/** `#link=<encoded URL>` stands in for a deep link. */
export const incomingUrls$ = observeHashParameter('link');

/** `#share=<encoded text>` stands in for a share from another app. */
export const incomingShares$ = observeHashParameter('share').pipe(map((text): IncomingShare => ({ text, files: [] })));
