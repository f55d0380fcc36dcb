import { observeSearchResults, type RecordStore } from '@tracker/client';
import { getEnabledSearchTypes, getSearchTerms, type SearchableType } from '@tracker/domain';
import Search from 'lucide-react-native/icons/search';
import { type ReactElement, type ReactNode, useState } from 'react';
import { map, type Observable } from 'rxjs';

import { useSettings } from '../../data/settings-context.ts';
import { usePagedQuery } from '../../data/use-live-query.ts';
import type { ScreenProps } from '../../navigation/route-types.ts';
import { RowCell } from '../../ui/card.tsx';
import { type CellPosition, ListScreen } from '../../ui/list-screen.tsx';
import { Pill, PillBar } from '../../ui/pill.tsx';
import { ScreenHeader } from '../../ui/screen-header.tsx';
import { SearchField } from '../../ui/search-field.tsx';
import { EmptyState } from '../../ui/status-views.tsx';
import { SearchResultRow, type SearchResultRowProps } from './search-result-row.tsx';
import { SEARCH_TYPE_STYLES } from './search-types.ts';

/** Each result carries the terms that found it, so that a keystroke renders no row until the new results arrive. */
function observeResultRows(
  store: RecordStore,
  query: string,
  onlyType: SearchableType | null,
  limit: number,
): Observable<SearchResultRowProps[]> {
  const terms = getSearchTerms(query);
  return observeSearchResults(store, query, onlyType, limit).pipe(
    map((results) => results.map((result) => ({ result, terms }))),
  );
}

function renderResultRow(rowProps: SearchResultRowProps, position: CellPosition): ReactElement {
  return (
    <RowCell {...position}>
      <SearchResultRow {...rowProps} />
    </RowCell>
  );
}

export function SearchScreen({ route }: ScreenProps<'Search'>): ReactNode {
  const enabledTypes = getEnabledSearchTypes(useSettings());
  const [query, setQuery] = useState(route.params?.query ?? '');
  const [selectedType, setSelectedType] = useState<SearchableType | null>(null);
  const onlyType = enabledTypes.find((type) => type === selectedType) ?? null;
  const results = usePagedQuery(observeResultRows, query, onlyType);
  const scopes = [
    { type: null, label: 'All' },
    ...SEARCH_TYPE_STYLES.filter(({ type }) => enabledTypes.includes(type)),
  ];

  return (
    <>
      <ScreenHeader title="Search" />
      <ListScreen
        {...results}
        getKey={({ result }) => result.record.id}
        renderItem={renderResultRow}
        header={
          <>
            <SearchField label="Search everything" value={query} onChange={setQuery} autoFocus={!route.params} />
            <PillBar>
              {scopes.map(({ type, label }) => (
                <Pill
                  key={label}
                  role="radio"
                  aria-checked={type === onlyType}
                  label={label}
                  text={label}
                  isActive={type === onlyType}
                  onPress={() => setSelectedType(type)}
                />
              ))}
            </PillBar>
          </>
        }
        emptyState={
          getSearchTerms(query).length === 0 ? (
            <EmptyState
              icon={Search}
              title="Find anything"
              message="Type part of a word, or an issue number like #14."
            />
          ) : (
            <EmptyState
              icon={Search}
              title="No results"
              message="Every word must match. Try fewer or shorter words."
              action={onlyType ? { label: 'Search all', onPress: () => setSelectedType(null) } : undefined}
            />
          )
        }
      />
    </>
  );
}
