import { observeTextConflicts } from '@tracker/client';
import GitCompareArrows from 'lucide-react-native/icons/git-compare-arrows';
import type { ReactNode } from 'react';

import { usePagedQuery } from '../../data/use-live-query.ts';
import type { ScreenProps } from '../../navigation/route-types.ts';
import { RowCell } from '../../ui/card.tsx';
import { formatTimestamp, joinDetails } from '../../ui/format.ts';
import { ListRow } from '../../ui/list-row.tsx';
import { ListScreen } from '../../ui/list-screen.tsx';
import { ScreenHeader } from '../../ui/screen-header.tsx';
import { useServices } from '../../ui/services-context.ts';
import { EmptyState } from '../../ui/status-views.tsx';
import { getRecordTitle, getRecordTypeLabel } from '../records/record-titles.ts';

export function TextConflictsScreen({ navigation }: ScreenProps<'TextConflicts'>): ReactNode {
  const { clock } = useServices();
  const conflicts = usePagedQuery(observeTextConflicts, null);

  return (
    <>
      <ScreenHeader title="Text conflicts" />
      <ListScreen
        {...conflicts}
        getKey={({ conflict }) => conflict.id}
        renderItem={({ conflict, record }, position) => (
          <RowCell {...position}>
            <ListRow
              title={getRecordTitle(record)}
              subtitle={joinDetails(getRecordTypeLabel(record), formatTimestamp(conflict.createdAt, clock.getTime()))}
              onPress={() => navigation.navigate('TextConflict', { conflictId: conflict.id })}
            />
          </RowCell>
        )}
        emptyState={
          <EmptyState
            icon={GitCompareArrows}
            title="No text conflicts"
            message="If you edit the same text on two devices, both versions are kept here."
          />
        }
      />
    </>
  );
}
