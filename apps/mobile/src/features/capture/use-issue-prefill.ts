import { type IssuePrefill, observeIssuePrefill } from '@tracker/client';
import { useState } from 'react';

import { useLiveQuery } from '../../data/use-live-query.ts';
import { useCaptureQueue } from './capture-queue-context.ts';

/** Undefined while loading, and null without a `captureId`, which is read once. */
export function useIssuePrefill(captureId: string | undefined): IssuePrefill | null | undefined {
  const { captures$ } = useCaptureQueue();
  const [capture] = useState(() => captures$.value.find(({ id }) => id === captureId) ?? null);
  return useLiveQuery(observeIssuePrefill, capture);
}
