import { getMatchingIssues, type IssueFilter, type IssueSort, observeIssueList } from '@tracker/client';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Search from 'lucide-react-native/icons/search';
import Target from 'lucide-react-native/icons/target';
import { type ReactNode, useState } from 'react';

import { useRefreshHandler, useStore } from '../../data/session-context.ts';
import { useFeature } from '../../data/settings-context.ts';
import { usePagedQuery } from '../../data/use-live-query.ts';
import { type ScreenProps, useAppNavigation } from '../../navigation/route-types.ts';
import { Button } from '../../ui/button.tsx';
import { RowCell } from '../../ui/card.tsx';
import { IconButton, MenuButton } from '../../ui/icon-button.tsx';
import { ListScreen } from '../../ui/list-screen.tsx';
import type { Option } from '../../ui/option-sheet.tsx';
import { ScreenHeader } from '../../ui/screen-header.tsx';
import { SearchField } from '../../ui/search-field.tsx';
import { AddButton } from '../../ui/section.tsx';
import { EmptyState } from '../../ui/status-views.tsx';
import { SelectionToolbar } from '../issue-selection/selection-toolbar.tsx';
import { useIssueSelection } from '../issue-selection/use-issue-selection.ts';
import { IssueFilterBar } from './issue-filter-bar.tsx';
import { IssueRow, SelectableIssueRow } from './issue-row.tsx';

const SORT_OPTIONS: Option<IssueSort>[] = [
  { value: 'updated', label: 'Last updated' },
  { value: 'priority', label: 'Priority' },
  { value: 'number', label: 'Number' },
];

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
  const query = filter.searchText?.trim();
  const issues = usePagedQuery(observeIssueList, filter, sort);
  const isNarrowed = Object.entries(filter).some(
    ([key, value]) => value && value !== initialFilter[key as keyof IssueFilter],
  );

  function replaceFilter(nextFilter: IssueFilter): void {
    setSelectedFilter(nextFilter);
    // An action must not reach issues that the new filter hides.
    if (selectedIssues) setSelectedIssues([]);
  }

  async function selectAllIssues(): Promise<void> {
    setSelectedIssues(await getMatchingIssues(store, filter));
  }

  function changeFilter(changes: IssueFilter): void {
    replaceFilter({ ...selectedFilter, ...changes });
  }

  function openNewIssue(): void {
    navigation.navigate('IssueEdit', { projectId: filter.projectId });
  }

  return (
    <>
      {selectedIssues ? (
        <ScreenHeader title={`${selectedIssues.length.toLocaleString()} selected`}>
          <Button label="All" accessibilityLabel="Select all" variant="plain" onPress={selectAllIssues} />
          <Button label="Done" variant="plain" onPress={() => setSelectedIssues(null)} />
        </ScreenHeader>
      ) : (
        <ScreenHeader title="Issues">
          {headerAction}
          <IconButton icon={ListChecks} label="Select issues" onPress={() => setSelectedIssues([])} />
          <MenuButton
            icon={ArrowUpDown}
            label="Sort issues"
            items={SORT_OPTIONS.map(({ value, label }) => ({
              label,
              isChecked: value === sort,
              onSelect: () => setSort(value),
            }))}
          />
          <AddButton label="New issue" onPress={openNewIssue} />
        </ScreenHeader>
      )}
      <ListScreen
        {...issues}
        getKey={(issue) => issue.id}
        renderItem={(issue, position) => (
          <RowCell {...position}>
            {selectedIssues ? (
              <SelectableIssueRow
                issue={issue}
                isSelected={selectedIssues.some(({ id }) => id === issue.id)}
                onToggle={() => toggleIssue(issue)}
              />
            ) : (
              <IssueRow issue={issue} variant="list" />
            )}
          </RowCell>
        )}
        header={
          <>
            <SearchField
              label="Search issues"
              value={filter.searchText ?? ''}
              onChange={(searchText) => changeFilter({ searchText })}
            />
            <IssueFilterBar filter={filter} onChange={changeFilter} />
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
              action={{ label: 'Clear filters', onPress: () => replaceFilter(initialFilter) }}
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
