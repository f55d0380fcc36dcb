import { observeIssueList, observeVersionSummary } from '@tracker/client';
import { getProgress } from '@tracker/domain';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLiveQuery } from '../../data/use-live-query.ts';
import type { ScreenProps } from '../../navigation/route-types.ts';
import { Button } from '../../ui/button.tsx';
import { RowGroup } from '../../ui/card.tsx';
import { formatCount } from '../../ui/format.ts';
import { IconButton, MenuButton } from '../../ui/icon-button.tsx';
import { ScreenHeader } from '../../ui/screen-header.tsx';
import { AddButton, Section } from '../../ui/section.tsx';
import { LoadingState } from '../../ui/status-views.tsx';
import { BuildsSection } from '../builds/build-lists.tsx';
import { BurnUpSection } from '../insights/burn-up-section.tsx';
import { LinkedJournalSection } from '../journal/linked-journal-section.tsx';
import { MissingRecord } from '../records/missing-record.tsx';
import { useCloseOnDeletion, useRecordDeletion } from '../records/use-record-deletion.ts';
import { TodoList } from './todo-list.tsx';
import { VersionOverview } from './version-overview.tsx';

// A longer to-do list continues on its own screen, so that the sections below it stay within reach.
const MAX_TODO_ROW_COUNT = 25;

export function VersionDetailScreen({ navigation, route }: ScreenProps<'VersionDetail'>): ReactNode {
  const { versionId } = route.params;
  const summary = useLiveQuery(observeVersionSummary, versionId);
  const issues = useLiveQuery(observeIssueList, { versionId }, 'stage', MAX_TODO_ROW_COUNT);
  const getDeletion = useRecordDeletion('versions');
  useCloseOnDeletion(versionId);

  if (summary === undefined) return <LoadingState />;
  if (summary === null) return <MissingRecord type="versions" />;

  const { projectId, label } = summary.version;
  const { totalCount } = getProgress(summary.stageCounts);
  const scope = { projectId, versionId };
  return (
    <>
      <ScreenHeader title="">
        <IconButton icon={Pencil} label="Edit version" onPress={() => navigation.navigate('VersionEdit', scope)} />
        <MenuButton icon={Ellipsis} label="Version actions" items={[getDeletion(versionId, label).action]} />
      </ScreenHeader>
      <TodoList
        {...scope}
        items={issues}
        header={
          <>
            <VersionOverview {...summary} />
            <Section
              title="To-do list"
              action={<AddButton label="Add issue" onPress={() => navigation.navigate('IssueEdit', scope)} />}
            />
          </>
        }
        footer={
          <View style={styles.footer}>
            {totalCount > MAX_TODO_ROW_COUNT && (
              <RowGroup>
                <Button
                  label={`See all ${formatCount(totalCount, 'issue')}`}
                  variant="plain"
                  onPress={() => navigation.navigate('TodoList', scope)}
                />
              </RowGroup>
            )}
            <BuildsSection {...scope} />
            <BurnUpSection version={summary.version} />
            <LinkedJournalSection versionId={versionId} />
          </View>
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  footer: { gap: 12 },
});
