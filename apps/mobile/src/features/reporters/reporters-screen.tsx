import { observeReporters, type ReporterContact } from '@tracker/client';
import Pencil from 'lucide-react-native/icons/pencil';
import User from 'lucide-react-native/icons/user';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';

import { useRefreshHandler } from '../../data/session-context.ts';
import { usePagedQuery } from '../../data/use-live-query.ts';
import type { ScreenProps } from '../../navigation/route-types.ts';
import { RowCell } from '../../ui/card.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { ListScreen } from '../../ui/list-screen.tsx';
import { ScreenHeader } from '../../ui/screen-header.tsx';
import { AddButton } from '../../ui/section.tsx';
import { EmptyState } from '../../ui/status-views.tsx';
import { useRecordDeletion } from '../records/use-record-deletion.ts';

export function ReportersScreen({ navigation }: ScreenProps<'Reporters'>): ReactNode {
  const reporters = usePagedQuery<[], ReporterContact>(observeReporters);
  const getDeletion = useRecordDeletion('reporters');
  const refreshRecords = useRefreshHandler();

  function openNewReporter(): void {
    navigation.navigate('ReporterEdit', {});
  }

  return (
    <>
      <ScreenHeader title="Reporters">
        <AddButton label="New reporter" onPress={openNewReporter} />
      </ScreenHeader>
      <ListScreen
        {...reporters}
        getKey={(reporter) => reporter.id}
        renderItem={({ id, name, email }, position) => (
          <RowCell {...position}>
            <ListRow
              icon={User}
              title={name}
              subtitle={email || 'No e-mail address'}
              actions={[
                {
                  label: 'Edit',
                  icon: Pencil,
                  onSelect: () => navigation.navigate('ReporterEdit', { reporterId: id }),
                },
                getDeletion(id, name).action,
              ]}
              onPress={() => navigation.navigate('ReporterDetail', { reporterId: id })}
            />
          </RowCell>
        )}
        emptyState={
          <EmptyState
            icon={Users}
            title="No reporters yet"
            message="Note who reported an issue, and e-mail them from it."
            action={{ label: 'Add a reporter', onPress: openNewReporter }}
          />
        }
        onRefresh={refreshRecords}
      />
    </>
  );
}
