import { observeSyncErrorCount, observeTextConflictCount } from '@tracker/client';

import { useLiveQuery } from '../../data/use-live-query.ts';

/** The Settings tab's `tabBarBadge`: the number of sync errors and text conflicts, or undefined without any. */
export function useSyncBadge(): number | undefined {
  const errorCount = useLiveQuery(observeSyncErrorCount) ?? 0;
  const conflictCount = useLiveQuery(observeTextConflictCount) ?? 0;
  return errorCount + conflictCount || undefined;
}
