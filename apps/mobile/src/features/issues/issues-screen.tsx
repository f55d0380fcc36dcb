import { type IssueFilter, type IssueSort, observeIssueList } from '@tracker/client';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import Search from 'lucide-react-native/icons/search';
import { type ReactNode, useState } from 'react';

import { useRefreshHandler } from '../../data/session-context.ts';
import { useFeature } from '../../data/settings-context.ts';
import { usePagedQuery } from '../../data/use-live-query.ts';
import { type ScreenProps, useAppNavigation } from '../../navigation/route-types.ts';
import { RowCell } from '../../ui/card.tsx';
import { MenuButton } from '../../ui/icon-button.tsx';
import { ListScreen } from '../../ui/list-screen.tsx';
import type { Option } from '../../ui/option-sheet.tsx';
import { ScreenHeader } from '../../ui/screen-header.tsx';
import { SearchField } from '../../ui/search-field.tsx';
import { AddButton } from '../../ui/section.tsx';
import { EmptyState } from '../../ui/status-views.tsx';
import { IssueFilterBar } from './issue-filter-bar.tsx';
import { IssueRow } from './issue-row.tsx';

const SORT_OPTIONS: Option<IssueSort>[] = [
  { value: 'updated', label: 'Last updated' },
  { value: 'priority', label: 'Priority' },
  { value: 'number', label: 'Number' },
];

function IssueList({ initialFilter }: { initialFilter: IssueFilter }): ReactNode {
  const navigation = useAppNavigation();
  const refreshRecords = useRefreshHandler();
  const hasVersions = useFeature('versions');
  const [sort, setSort] = useState<IssueSort>('updated');
  const [selectedFilter, setSelectedFilter] = useState(initialFilter);
  const filter = hasVersions ? selectedFilter : { ...selectedFilter, versionId: undefined };
  const issues = usePagedQuery(observeIssueList, filter, sort);
  const isNarrowed = Object.entries(filter).some(
    ([key, value]) => value && value !== initialFilter[key as keyof IssueFilter],
  );

  function changeFilter(changes: IssueFilter): void {
    setSelectedFilter({ ...selectedFilter, ...changes });
  }

  function openNewIssue(): void {
    navigation.navigate('IssueEdit', { projectId: filter.projectId });
  }

  return (
    <>
      <ScreenHeader title="Issues">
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
      <ListScreen
        {...issues}
        getKey={(issue) => issue.id}
        renderItem={(issue, position) => (
          <RowCell {...position}>
            <IssueRow issue={issue} variant="list" />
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
        emptyState={
          isNarrowed ? (
            <EmptyState
              icon={Search}
              title="No matching issues"
              action={{ label: 'Clear filters', onPress: () => setSelectedFilter(initialFilter) }}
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
    </>
  );
}

export function IssuesScreen(): ReactNode {
  return <IssueList initialFilter={{ state: 'open' }} />;
}

export function ProjectIssuesScreen({ route }: ScreenProps<'ProjectIssues'>): ReactNode {
  return <IssueList initialFilter={{ state: 'open', projectId: route.params.projectId }} />;
}
