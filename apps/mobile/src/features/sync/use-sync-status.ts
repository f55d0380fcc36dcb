import type { SyncStatus } from '@tracker/client';
import { useMemo } from 'react';

import { useSession } from '../../data/session-context.ts';
import { useObservable } from '../../data/use-live-query.ts';

export function useSyncStatus(): SyncStatus | undefined {
  const { syncEngine } = useSession();
  return useObservable(useMemo(() => syncEngine.observeStatus(), [syncEngine]));
}
