import {
  getMatchingIssues,
  type IssueFilter,
  type IssueListItem,
  type IssueSort,
  observeIssueList,
} from '@tracker/client';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import Search from 'lucide-react-native/icons/search';
import Target from 'lucide-react-native/icons/target';
import { type ReactElement, type ReactNode, type SetStateAction, useCallback, useState } from 'react';

import { useRefreshHandler, useStore } from '../../data/session-context.ts';
import { useFeature } from '../../data/settings-context.ts';
import { usePagedQuery } from '../../data/use-live-query.ts';
import { type ScreenProps, useAppNavigation } from '../../navigation/route-types.ts';
import { Button } from '../../ui/button.tsx';
import { RowCell } from '../../ui/card.tsx';
import { IconButton } from '../../ui/icon-button.tsx';
import { type CellPosition, ListScreen } from '../../ui/list-screen.tsx';
import { ScreenHeader } from '../../ui/screen-header.tsx';
import { SearchField } from '../../ui/search-field.tsx';
import { EmptyState } from '../../ui/status-views.tsx';
import { SelectionToolbar } from '../issue-selection/selection-toolbar.tsx';
import { useIssueSelection } from '../issue-selection/use-issue-selection.ts';
import { IssueFilterBar } from './issue-filter-bar.tsx';
import { IssueListHeader } from './issue-list-header.tsx';
import { IssueRow, SelectableIssueRow } from './issue-row.tsx';

function renderIssueRow(issue: IssueListItem, position: CellPosition): ReactElement {
  return (
    <RowCell {...position}>
      <IssueRow issue={issue} variant="list" />
    </RowCell>
  );
}

interface IssueListProps {
  initialFilter: IssueFilter;
  /** Precedes the list's own header buttons. */
  headerAction?: ReactNode;
}

function IssueList({ initialFilter, headerAction }: IssueListProps): ReactNode {
  const store = useStore();
  const navigation = useAppNavigation();
  const refreshRecords = useRefreshHandler();
  const hasVersions = useFeature('versions');
  const hasLabels = useFeature('labels');
  const { selectedIssues, setSelectedIssues, toggleIssue } = useIssueSelection();
  const [sort, setSort] = useState<IssueSort>('updated');
  const [selectedFilter, setSelectedFilter] = useState(initialFilter);
  const filter = {
    ...selectedFilter,
    versionId: hasVersions ? selectedFilter.versionId : undefined,
    label: hasLabels ? selectedFilter.label : undefined,
  };
  const { projectId } = selectedFilter;
  const query = filter.searchText?.trim();
  const issues = usePagedQuery(observeIssueList, filter, sort);
  const isNarrowed = Object.entries(filter).some(
    ([key, value]) => value && value !== initialFilter[key as keyof IssueFilter],
  );

  const updateFilter = useCallback(
    (update: SetStateAction<IssueFilter>) => {
      setSelectedFilter(update);
      // An action must not reach issues that the new filter hides.
      setSelectedIssues((selection) => selection && []);
    },
    [setSelectedIssues],
  );
  const changeFilter = useCallback(
    (changes: IssueFilter) => updateFilter((currentFilter) => ({ ...currentFilter, ...changes })),
    [updateFilter],
  );
  const startSelection = useCallback(() => setSelectedIssues([]), [setSelectedIssues]);
  const openNewIssue = useCallback(() => navigation.navigate('IssueEdit', { projectId }), [navigation, projectId]);

  async function selectAllIssues(): Promise<void> {
    setSelectedIssues(await getMatchingIssues(store, filter));
  }

  function renderSelectableRow(issue: IssueListItem, position: CellPosition): ReactElement {
    const isSelected = selectedIssues?.some(({ id }) => id === issue.id) ?? false;
    return (
      <RowCell {...position}>
        <SelectableIssueRow issue={issue} isSelected={isSelected} onToggle={toggleIssue} />
      </RowCell>
    );
  }

  return (
    <>
      {selectedIssues ? (
        <ScreenHeader title={`${selectedIssues.length.toLocaleString()} selected`}>
          <Button label="All" accessibilityLabel="Select all" variant="plain" onPress={selectAllIssues} />
          <Button label="Done" variant="plain" onPress={() => setSelectedIssues(null)} />
        </ScreenHeader>
      ) : (
        <IssueListHeader
          action={headerAction}
          sort={sort}
          onChangeSort={setSort}
          onStartSelection={startSelection}
          onAddIssue={openNewIssue}
        />
      )}
      <ListScreen
        {...issues}
        getKey={(issue) => issue.id}
        renderItem={selectedIssues ? renderSelectableRow : renderIssueRow}
        header={
          <>
            <SearchField
              label="Search issues"
              value={filter.searchText ?? ''}
              onChange={(searchText) => changeFilter({ searchText })}
            />
            <IssueFilterBar filter={{ ...filter, searchText: undefined }} onChange={changeFilter} />
          </>
        }
        footer={
          query && !selectedIssues ? (
            <Button
              label="Search everything"
              icon={Search}
              variant="plain"
              onPress={() => navigation.navigate('Search', { query })}
            />
          ) : undefined
        }
        emptyState={
          isNarrowed ? (
            <EmptyState
              icon={Search}
              title="No matching issues"
              action={{ label: 'Clear filters', onPress: () => updateFilter(initialFilter) }}
            />
          ) : (
            <EmptyState
              icon={CircleDot}
              title="No open issues"
              action={{ label: 'Log an issue', onPress: openNewIssue }}
            />
          )
        }
        onRefresh={refreshRecords}
      />
      {selectedIssues && <SelectionToolbar issues={selectedIssues} onFinish={() => setSelectedIssues(null)} />}
    </>
  );
}

export function IssuesScreen({ navigation }: ScreenProps<'Issues'>): ReactNode {
  return (
    <IssueList
      initialFilter={{ state: 'open' }}
      headerAction={<IconButton icon={Target} label="Next up" onPress={() => navigation.navigate('NextUp')} />}
    />
  );
}

export function ProjectIssuesScreen({ route }: ScreenProps<'ProjectIssues'>): ReactNode {
  return <IssueList initialFilter={{ state: 'open', projectId: route.params.projectId }} />;
}
