import { type IssueListItem, observeIssueList } from '@tracker/client';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useRefreshHandler } from '../../data/session-context.ts';
import { usePagedQuery } from '../../data/use-live-query.ts';
import type { ScreenProps } from '../../navigation/route-types.ts';
import { RowCell } from '../../ui/card.tsx';
import { ListScreen } from '../../ui/list-screen.tsx';
import { ScreenHeader } from '../../ui/screen-header.tsx';
import { AddButton, EmptySection } from '../../ui/section.tsx';
import { InlineAddRow } from '../issues/inline-add-row.tsx';
import { IssueRow } from '../issues/issue-row.tsx';
import { StageChip } from '../stages/stage-chip.tsx';

interface TodoListProps {
  projectId: string;
  versionId: string;
  /** In stage order. Undefined while loading. */
  items: IssueListItem[] | undefined;
  header?: ReactElement;
  footer?: ReactElement;
  onEndReached?(): void;
}

/** A version's issues, grouped by stage. */
export function TodoList({ projectId, versionId, header, ...listProps }: TodoListProps): ReactNode {
  const refreshRecords = useRefreshHandler();
  return (
    <ListScreen
      {...listProps}
      hasInputRow
      header={
        <View style={styles.groupEnd}>
          {header}
          <InlineAddRow projectId={projectId} versionId={versionId} />
        </View>
      }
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
      emptyState={
        <View style={styles.groupEnd}>
          <EmptySection text="Nothing planned yet. Add an issue, or set an issue's version to this one." />
        </View>
      }
      onRefresh={refreshRecords}
    />
  );
}

export function TodoListScreen({ navigation, route }: ScreenProps<'TodoList'>): ReactNode {
  const issues = usePagedQuery(observeIssueList, { versionId: route.params.versionId }, 'stage');
  return (
    <>
      <ScreenHeader title="To-do list">
        <AddButton label="Add issue" onPress={() => navigation.navigate('IssueEdit', route.params)} />
      </ScreenHeader>
      <TodoList {...issues} {...route.params} />
    </>
  );
}

const styles = StyleSheet.create({
  groupHeader: { alignItems: 'flex-start', marginBottom: 8 },
  groupEnd: { marginBottom: 12 },
});
