import { type Capture, type IssuePrefill, observeIssuePrefill } from '@tracker/client';
import { useState } from 'react';

import { useLiveQuery } from '../../data/use-live-query.ts';
import { useCaptureQueue } from './capture-queue-context.ts';

/** Null without a `captureId`, which is read once. */
export function useCapture(captureId: string | undefined): Capture | null {
  const { captures$ } = useCaptureQueue();
  const [capture] = useState(() => captures$.value.find(({ id }) => id === captureId) ?? null);
  return capture;
}

/** Undefined while loading, and null without a `captureId`. */
export function useIssuePrefill(captureId: string | undefined): IssuePrefill | null | undefined {
  return useLiveQuery(observeIssuePrefill, useCapture(captureId));
}
