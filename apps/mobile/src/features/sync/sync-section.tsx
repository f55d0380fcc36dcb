import { observeTextConflictCount, type SyncStatus } from '@tracker/client';
import Cloud from 'lucide-react-native/icons/cloud';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import GitCompareArrows from 'lucide-react-native/icons/git-compare-arrows';
import type { ReactNode } from 'react';

import { useSession } from '../../data/session-context.ts';
import { useLiveQuery } from '../../data/use-live-query.ts';
import { useAppNavigation } from '../../navigation/route-types.ts';
import { Button } from '../../ui/button.tsx';
import { RowGroup } from '../../ui/card.tsx';
import { formatCount, formatTimestamp } from '../../ui/format.ts';
import { ListRow } from '../../ui/list-row.tsx';
import { Section } from '../../ui/section.tsx';
import { useServices } from '../../ui/services-context.ts';
import { useSyncStatus } from './use-sync-status.ts';

const FAILURE_LABELS: Record<NonNullable<SyncStatus['failure']>, string> = {
  offline: 'Offline',
  server_error: 'Server problem',
  server_outdated: 'Paused until the server is updated',
  device_error: "Can't sync on this device",
};

function formatStatus({ failure, pendingCount, rejectedCount, lastSyncedAt }: SyncStatus): string {
  const pendingText = `${formatCount(pendingCount, 'change')} pending`;
  if (failure) return `${FAILURE_LABELS[failure]} — ${pendingText}`;
  if (pendingCount > 0) return pendingText;
  if (rejectedCount > 0) return `${formatCount(rejectedCount, 'change')} not synced`;
  return lastSyncedAt ? 'Up to date' : 'Syncing…';
}

export function SyncSection(): ReactNode {
  const { syncEngine } = useSession();
  const { clock } = useServices();
  const navigation = useAppNavigation();
  const status = useSyncStatus();
  const conflictCount = useLiveQuery(observeTextConflictCount) ?? 0;
  const conflictsRow = conflictCount > 0 && (
    <ListRow
      icon={GitCompareArrows}
      title={formatCount(conflictCount, 'text conflict')}
      subtitle="Edited on two devices"
      onPress={() => navigation.navigate('TextConflicts')}
    />
  );
  // Without an account, a restored backup can still bring conflicts.
  if (!syncEngine) return conflictsRow && <RowGroup>{conflictsRow}</RowGroup>;
  if (!status) return null;

  return (
    <Section title="Sync">
      <RowGroup>
        <ListRow
          icon={status.failure ? CloudOff : Cloud}
          title={formatStatus(status)}
          subtitle={
            status.lastSyncedAt
              ? `Last synced ${formatTimestamp(status.lastSyncedAt, clock.getTime())}`
              : 'Not synced yet'
          }
        />
        {status.rejectedCount > 0 && (
          <ListRow
            icon={CloudAlert}
            title={formatCount(status.rejectedCount, 'sync error')}
            subtitle="Saved on this device only"
            onPress={() => navigation.navigate('SyncErrors')}
          />
        )}
        {conflictsRow}
        <Button label="Sync now" variant="plain" isBusy={status.isSyncing} onPress={() => syncEngine.syncNow()} />
      </RowGroup>
    </Section>
  );
}
