import { observeVersionSummaries } from '@tracker/client';
import Tag from 'lucide-react-native/icons/tag';
import type { ReactNode } from 'react';

import { usePagedQuery } from '../../data/use-live-query.ts';
import type { ScreenProps } from '../../navigation/route-types.ts';
import { RowCell } from '../../ui/card.tsx';
import { ListScreen } from '../../ui/list-screen.tsx';
import { ScreenHeader } from '../../ui/screen-header.tsx';
import { AddButton } from '../../ui/section.tsx';
import { EmptyState } from '../../ui/status-views.tsx';
import { VersionRow } from './version-row.tsx';

export function VersionsScreen({ navigation, route }: ScreenProps<'Versions'>): ReactNode {
  const { projectId } = route.params;
  const summaries = usePagedQuery(observeVersionSummaries, projectId);

  function openNewVersion(): void {
    navigation.navigate('VersionEdit', { projectId });
  }

  return (
    <>
      <ScreenHeader title="Versions">
        <AddButton label="Add version" onPress={openNewVersion} />
      </ScreenHeader>
      <ListScreen
        {...summaries}
        getKey={({ version }) => version.id}
        renderItem={(summary, position) => (
          <RowCell {...position}>
            <VersionRow {...summary} />
          </RowCell>
        )}
        emptyState={
          <EmptyState
            icon={Tag}
            title="No versions yet"
            action={{ label: 'Plan a version', onPress: openNewVersion }}
          />
        }
      />
    </>
  );
}
