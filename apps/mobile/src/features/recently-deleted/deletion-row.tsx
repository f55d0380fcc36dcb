import { type Deletion, purgeRecords } from '@tracker/client';
import Trash from 'lucide-react-native/icons/trash';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { toast } from 'sonner-native';

import { useStore } from '../../data/session-context.ts';
import { formatTimestampDay, joinDetails } from '../../ui/format.ts';
import { IconButton } from '../../ui/icon-button.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { useServices } from '../../ui/services-context.ts';
import { RECORD_NAMES } from '../records/record-names.ts';
import { getRecordTitle, getRecordTypeLabel } from '../records/record-titles.ts';
import { usePurgeConfirmation } from './use-purge-confirmation.ts';
import { useRecordRestorer } from './use-undoable-deletion.ts';

export function DeletionRow({ record, parent, deletedAt }: Deletion): ReactNode {
  const store = useStore();
  const { clock, showAlert } = useServices();
  const restoreRoots = useRecordRestorer();
  const confirmPurge = usePurgeConfirmation();
  const title = getRecordTitle(record);
  const typeLabel = getRecordTypeLabel(record);

  async function restoreRecord(): Promise<void> {
    if (parent?.deleted) {
      await showAlert({
        title: `Restore its ${RECORD_NAMES[parent.type].singular} first`,
        message: `It belongs to “${getRecordTitle(parent)}”, which is deleted too.`,
        cancelLabel: 'OK',
      });
    } else if (await restoreRoots([record.id])) {
      toast(`${typeLabel} restored`);
    }
  }

  return (
    <ListRow
      title={title}
      subtitle={joinDetails(
        typeLabel,
        parent && getRecordTitle(parent),
        formatTimestampDay(deletedAt, clock.getTime()),
      )}
      trailing={
        <View style={styles.actions}>
          <IconButton icon={Undo2} label={`Restore ${title}`} onPress={restoreRecord} />
          <IconButton
            icon={Trash}
            color="danger"
            label={`Delete ${title} permanently`}
            onPress={() => confirmPurge(`Delete “${title}” permanently?`, () => purgeRecords(store, [record.id]))}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', marginVertical: -8, marginStart: -8, marginEnd: -12 },
});
