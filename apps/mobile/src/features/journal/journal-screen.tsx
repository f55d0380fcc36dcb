import { type JournalLinks, type JournalListItem, observeJournalList } from '@tracker/client';
import type { JournalCategory } from '@tracker/domain';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Search from 'lucide-react-native/icons/search';
import SquarePen from 'lucide-react-native/icons/square-pen';
import { memo, type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useRefreshHandler } from '../../data/session-context.ts';
import { usePagedQuery } from '../../data/use-live-query.ts';
import { type ScreenProps, useAppNavigation } from '../../navigation/route-types.ts';
import { RowCell } from '../../ui/card.tsx';
import { formatMonth } from '../../ui/format.ts';
import { IconButton } from '../../ui/icon-button.tsx';
import { type CellPosition, ListScreen } from '../../ui/list-screen.tsx';
import { FilterPill } from '../../ui/pill.tsx';
import { ScreenHeader } from '../../ui/screen-header.tsx';
import { SearchField } from '../../ui/search-field.tsx';
import { Section } from '../../ui/section.tsx';
import { EmptyState } from '../../ui/status-views.tsx';
import { useProjectOptions } from '../projects/use-project-options.ts';
import { CATEGORY_OPTIONS } from './journal-categories.ts';
import { JournalRow } from './journal-row.tsx';

function getMonth(entry: JournalListItem): string {
  return entry.writtenOn.slice(0, 'YYYY-MM'.length);
}

function renderEntryRow(entry: JournalListItem, position: CellPosition): ReactElement {
  return (
    <View style={position.isLast && styles.groupEnd}>
      {position.isFirst && <Section title={formatMonth(entry.writtenOn)} />}
      <RowCell {...position}>
        <JournalRow entry={entry} variant="list" />
      </RowCell>
    </View>
  );
}

const JournalHeader = memo(function JournalHeader(links: JournalLinks): ReactNode {
  const navigation = useAppNavigation();
  return (
    <ScreenHeader title="Journal">
      <IconButton
        icon={SquarePen}
        label="New journal entry"
        onPress={() => navigation.navigate('JournalEdit', links)}
      />
    </ScreenHeader>
  );
});

/** `fixedLinks` limits the list to one record's entries, and replaces the project filter. */
function JournalList({ fixedLinks }: { fixedLinks?: JournalLinks }): ReactNode {
  const navigation = useAppNavigation();
  const refreshRecords = useRefreshHandler();
  const [searchText, setSearchText] = useState('');
  const [selectedProjectId, setSelectedProjectId] = useState<string>();
  const [category, setCategory] = useState<JournalCategory>();
  const projectOptions = useProjectOptions(selectedProjectId);
  // A deleted project no longer filters.
  const projectId = projectOptions.find((option) => option.value === selectedProjectId)?.value;
  const links = fixedLinks ?? { projectId };
  const entries = usePagedQuery(observeJournalList, { ...links, category, searchText });

  function openNewEntry(): void {
    navigation.navigate('JournalEdit', links);
  }

  function clearFilters(): void {
    setSearchText('');
    setCategory(undefined);
    setSelectedProjectId(undefined);
  }

  return (
    <>
      <JournalHeader {...links} />
      <ListScreen
        {...entries}
        getKey={(entry) => entry.id}
        getGroupKey={getMonth}
        renderItem={renderEntryRow}
        header={
          <>
            <SearchField label="Search journal" value={searchText} onChange={setSearchText} />
            <View style={styles.filters}>
              {!fixedLinks && projectOptions.length > 0 && (
                <FilterPill
                  title="Project"
                  anyLabel="All projects"
                  options={projectOptions}
                  value={projectId}
                  onChange={setSelectedProjectId}
                />
              )}
              <FilterPill
                title="Category"
                anyLabel="All entries"
                options={CATEGORY_OPTIONS}
                value={category}
                onChange={setCategory}
              />
            </View>
          </>
        }
        emptyState={
          searchText || projectId || category ? (
            <EmptyState
              icon={Search}
              title="No matching entries"
              action={{ label: 'Clear filters', onPress: clearFilters }}
            />
          ) : (
            <EmptyState
              icon={NotebookPen}
              title="Start your journal"
              message="Note what worked, what didn't, and why."
              action={{ label: 'Write an entry', onPress: openNewEntry }}
            />
          )
        }
        onRefresh={refreshRecords}
      />
    </>
  );
}

export function JournalScreen(): ReactNode {
  return <JournalList />;
}

export function LinkedJournalScreen({ route }: ScreenProps<'LinkedJournal'>): ReactNode {
  return <JournalList fixedLinks={route.params} />;
}

const styles = StyleSheet.create({
  filters: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8, marginTop: 4 },
  groupEnd: { marginBottom: 12 },
});
