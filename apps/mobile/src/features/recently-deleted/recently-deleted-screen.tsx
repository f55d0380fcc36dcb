import { observeRecentDeletions, purgeListedDeletions, RETENTION_DAYS } from '@tracker/client';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useRefreshHandler, useStore } from '../../data/session-context.ts';
import { usePagedQuery } from '../../data/use-live-query.ts';
import { AppText } from '../../ui/app-text.tsx';
import { Button } from '../../ui/button.tsx';
import { RowCell } from '../../ui/card.tsx';
import { ListScreen } from '../../ui/list-screen.tsx';
import { ScreenHeader } from '../../ui/screen-header.tsx';
import { EmptyState } from '../../ui/status-views.tsx';
import { DeletionRow } from './deletion-row.tsx';
import { usePurgeConfirmation } from './use-purge-confirmation.ts';

const RETENTION_TEXT = `What you delete can be restored for at least ${RETENTION_DAYS} days, with everything in it. After that it's erased for good.`;

export function RecentlyDeletedScreen(): ReactNode {
  const store = useStore();
  const refreshRecords = useRefreshHandler();
  const confirmPurge = usePurgeConfirmation();
  const deletions = usePagedQuery(observeRecentDeletions);
  const hasDeletions = Boolean(deletions.items?.length);
  const explanation = (
    <AppText color="textSecondary" style={styles.explanation}>
      {RETENTION_TEXT}
    </AppText>
  );

  return (
    <>
      <ScreenHeader title="Recently deleted">
        {hasDeletions && (
          <Button
            label="Empty"
            variant="plain"
            onPress={() => confirmPurge('Empty Recently deleted?', () => purgeListedDeletions(store))}
          />
        )}
      </ScreenHeader>
      <ListScreen
        {...deletions}
        getKey={({ record }) => record.id}
        header={hasDeletions ? explanation : undefined}
        renderItem={(deletion, position) => (
          <RowCell {...position}>
            <DeletionRow {...deletion} />
          </RowCell>
        )}
        emptyState={<EmptyState icon={Trash} title="Nothing deleted recently" message={RETENTION_TEXT} />}
        onRefresh={refreshRecords}
      />
    </>
  );
}

const styles = StyleSheet.create({
  explanation: { paddingHorizontal: 4, paddingBottom: 12 },
});
