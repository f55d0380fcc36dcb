import type { SyncStatus } from '@tracker/client';
import { useMemo } from 'react';
import { EMPTY } from 'rxjs';

import { useSession } from '../../data/session-context.ts';
import { useObservable } from '../../data/use-live-query.ts';

/** Undefined while loading, and without an account. */
export function useSyncStatus(): SyncStatus | undefined {
  const { syncEngine } = useSession();
  return useObservable(useMemo(() => syncEngine?.observeStatus() ?? EMPTY, [syncEngine]));
}
