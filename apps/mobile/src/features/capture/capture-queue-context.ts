import type { CaptureQueue } from '@tracker/client';
import { createContext, use } from 'react';

export const CaptureQueueContext = createContext<CaptureQueue | null>(null);

export function useCaptureQueue(): CaptureQueue {
  const captureQueue = use(CaptureQueueContext);
  if (!captureQueue) throw new Error('useCaptureQueue requires a CaptureQueueContext provider');
  return captureQueue;
}
