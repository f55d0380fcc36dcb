import { observeIssueList, observeVersionSummary } from '@tracker/client';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useRefreshHandler } from '../../data/session-context.ts';
import { useLiveQuery, usePagedQuery } from '../../data/use-live-query.ts';
import type { ScreenProps } from '../../navigation/route-types.ts';
import { RowCell } from '../../ui/card.tsx';
import { IconButton, MenuButton } from '../../ui/icon-button.tsx';
import { ListScreen } from '../../ui/list-screen.tsx';
import { ScreenHeader } from '../../ui/screen-header.tsx';
import { AddButton, EmptySection, Section } from '../../ui/section.tsx';
import { LoadingState } from '../../ui/status-views.tsx';
import { IssueRow } from '../issues/issue-row.tsx';
import { MissingRecord } from '../records/missing-record.tsx';
import { useCloseOnDeletion, useRecordDeletion } from '../records/use-record-deletion.ts';
import { StageChip } from '../stages/stage-chip.tsx';
import { VersionOverview } from './version-overview.tsx';

export function VersionDetailScreen({ navigation, route }: ScreenProps<'VersionDetail'>): ReactNode {
  const { versionId } = route.params;
  const summary = useLiveQuery(observeVersionSummary, versionId);
  const issues = usePagedQuery(observeIssueList, { versionId }, 'stage');
  const getDeletion = useRecordDeletion('versions');
  const refreshRecords = useRefreshHandler();
  useCloseOnDeletion(versionId);

  if (summary === undefined) return <LoadingState />;
  if (summary === null) return <MissingRecord type="versions" />;

  const { projectId, label } = summary.version;
  return (
    <>
      <ScreenHeader title="">
        <IconButton
          icon={Pencil}
          label="Edit version"
          onPress={() => navigation.navigate('VersionEdit', { projectId, versionId })}
        />
        <MenuButton icon={Ellipsis} label="Version actions" items={[getDeletion(versionId, label).action]} />
      </ScreenHeader>
      <ListScreen
        {...issues}
        getKey={(issue) => issue.id}
        getGroupKey={(issue) => issue.stage}
        renderItem={(issue, position) => (
          <View style={position.isLast && styles.groupEnd}>
            {position.isFirst && (
              <View style={styles.groupHeader}>
                <StageChip stage={issue.stage} />
              </View>
            )}
            <RowCell {...position}>
              <IssueRow issue={issue} variant="todo" />
            </RowCell>
          </View>
        )}
        header={
          <>
            <VersionOverview {...summary} />
            <Section
              title="To-do list"
              action={
                <AddButton
                  label="Add issue"
                  onPress={() => navigation.navigate('IssueEdit', { projectId, versionId })}
                />
              }
            />
          </>
        }
        emptyState={<EmptySection text="Nothing planned yet. Add an issue, or set an issue's version to this one." />}
        onRefresh={refreshRecords}
      />
    </>
  );
}

const styles = StyleSheet.create({
  groupHeader: { alignItems: 'flex-start', marginBottom: 8 },
  groupEnd: { marginBottom: 12 },
});
