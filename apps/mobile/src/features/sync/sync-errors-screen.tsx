import { observeSyncErrors, retryAllSyncErrors, retrySyncError, type SyncError } from '@tracker/client';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useStore } from '../../data/session-context.ts';
import { useSettings } from '../../data/settings-context.ts';
import { usePagedQuery } from '../../data/use-live-query.ts';
import { AppText } from '../../ui/app-text.tsx';
import { Button } from '../../ui/button.tsx';
import { Card } from '../../ui/card.tsx';
import { joinDetails } from '../../ui/format.ts';
import { ListScreen } from '../../ui/list-screen.tsx';
import { ScreenHeader } from '../../ui/screen-header.tsx';
import { EmptyState } from '../../ui/status-views.tsx';
import { useWriteRunner } from '../../ui/use-write-runner.ts';
import { getRecordTitle, getRecordTypeLabel } from '../records/record-titles.ts';
import { canOpenRecord, useRecordOpener } from '../records/use-record-opener.ts';

function SyncErrorCard({ record, reason }: SyncError): ReactNode {
  const store = useStore();
  const settings = useSettings();
  const runWrite = useWriteRunner();
  const openRecord = useRecordOpener();
  const title = getRecordTitle(record);
  const typeLabel = getRecordTypeLabel(record);
  const caption = joinDetails(typeLabel !== title && typeLabel, record.deleted && 'Deleted');

  return (
    <Card style={styles.card}>
      <View>
        {caption !== '' && (
          <AppText variant="caption" color="textSecondary">
            {caption}
          </AppText>
        )}
        <AppText variant="rowTitle">{title}</AppText>
      </View>
      <AppText variant="caption" color="danger" selectable>
        {reason}
      </AppText>
      <View style={styles.actions}>
        {canOpenRecord(settings, record) && (
          <Button
            label="Open"
            accessibilityLabel={`Open ${title}`}
            style={styles.action}
            onPress={() => openRecord(record)}
          />
        )}
        <Button
          label="Retry"
          accessibilityLabel={`Retry ${title}`}
          style={styles.action}
          onPress={() => runWrite(() => retrySyncError(store, record.id))}
        />
      </View>
    </Card>
  );
}

export function SyncErrorsScreen(): ReactNode {
  const store = useStore();
  const runWrite = useWriteRunner();
  const syncErrors = usePagedQuery(observeSyncErrors);
  const errorCount = syncErrors.items?.length ?? 0;
  const explanation = (
    <AppText color="textSecondary" style={styles.explanation}>
      {"The server didn't accept these changes. They're saved on this device, and everything else keeps syncing."}
    </AppText>
  );

  return (
    <>
      <ScreenHeader title="Sync errors">
        {errorCount > 1 && (
          <Button label="Retry all" variant="plain" onPress={() => runWrite(() => retryAllSyncErrors(store))} />
        )}
      </ScreenHeader>
      <ListScreen
        {...syncErrors}
        getKey={({ record }) => record.id}
        header={errorCount > 0 ? explanation : undefined}
        renderItem={(syncError) => <SyncErrorCard {...syncError} />}
        emptyState={
          <EmptyState
            icon={CloudCheck}
            title="No sync errors"
            message="A change appears here if the server doesn't accept it."
          />
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  explanation: { paddingHorizontal: 4 },
  card: { marginTop: 12 },
  actions: { flexDirection: 'row', gap: 8 },
  action: { flex: 1 },
});
