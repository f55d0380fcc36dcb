import type { SyncStatus } from '@tracker/client';
import Cloud from 'lucide-react-native/icons/cloud';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';

import { useSession } from '../../data/session-context.ts';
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
  device_error: "Can't sync on this device",
};

function formatStatus({ failure, pendingCount, lastSyncedAt }: SyncStatus): string {
  const pendingText = `${formatCount(pendingCount, 'change')} pending`;
  if (failure) return `${FAILURE_LABELS[failure]} — ${pendingText}`;
  if (pendingCount > 0) return pendingText;
  return lastSyncedAt ? 'Up to date' : 'Syncing…';
}

export function SyncSection(): ReactNode {
  const { syncEngine } = useSession();
  const { clock } = useServices();
  const status = useSyncStatus();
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
        <Button label="Sync now" variant="plain" isBusy={status.isSyncing} onPress={() => syncEngine.syncNow()} />
      </RowGroup>
    </Section>
  );
}
