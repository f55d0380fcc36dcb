import type { SearchResult } from '@tracker/client';
import { findExcerpt, highlightMatches, normalizeSearchText } from '@tracker/domain';
import isEqual from 'fast-deep-equal';
import { memo, type ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { AppText } from '../../ui/app-text.tsx';
import { Chip } from '../../ui/chip.tsx';
import { joinDetails } from '../../ui/format.ts';
import { Icon } from '../../ui/icon.tsx';
import { getTint, useColors } from '../../ui/theme.ts';
import { Touchable } from '../../ui/touchable.tsx';
import { getRecordTitle, getRecordTypeLabel } from '../records/record-titles.ts';
import { useRecordOpener } from '../records/use-record-opener.ts';
import { StageChip } from '../stages/stage-chip.tsx';
import { SEARCH_TYPE_STYLES } from './search-types.ts';

function HighlightedText({ text, terms }: { text: string; terms: string[] }): ReactNode {
  const { accent } = useColors();
  return highlightMatches(text, terms).map((segment, index) =>
    segment.isMatch ? (
      <Text key={index} style={[styles.match, { color: accent, backgroundColor: getTint(accent) }]}>
        {segment.text}
      </Text>
    ) : (
      segment.text
    ),
  );
}

export interface SearchResultRowProps {
  result: SearchResult;
  terms: string[];
}

export const SearchResultRow = memo(function SearchResultRow({ result, terms }: SearchResultRowProps): ReactNode {
  const { record, body, projectName } = result;
  const openRecord = useRecordOpener();
  const title = getRecordTitle(record);
  const icon = SEARCH_TYPE_STYLES.find(({ type }) => type === record.type)?.icon;
  // The excerpt prefers the terms that the title does not show.
  const bodyTerms = terms.filter((term) => !normalizeSearchText(title).includes(term));
  const excerpt = findExcerpt(body, bodyTerms.length > 0 ? bodyTerms : terms);
  const versionSpec = record.type === 'dependencies' ? record.versionSpec : null;
  const isArchived = record.type === 'projects' && record.archived;
  const details = joinDetails(getRecordTypeLabel(record), projectName, isArchived && 'Archived');

  return (
    <Touchable
      label={[title, details, versionSpec, excerpt].filter(Boolean).join(', ')}
      onPress={() => openRecord(record)}
      style={styles.row}
    >
      {icon && <Icon source={icon} />}
      <View style={styles.content}>
        <AppText variant="rowTitle" numberOfLines={3}>
          <HighlightedText text={title} terms={terms} />
        </AppText>
        {excerpt !== null && (
          <AppText variant="caption" numberOfLines={2}>
            <HighlightedText text={excerpt} terms={terms} />
          </AppText>
        )}
        <View style={styles.details}>
          <AppText variant="caption" color="textSecondary" numberOfLines={1}>
            {details}
          </AppText>
          {record.type === 'issues' && <StageChip stage={record.stage} />}
          {versionSpec ? <Chip label={versionSpec} isMonospace /> : null}
        </View>
      </View>
    </Touchable>
  );
}, isEqual);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 12, paddingHorizontal: 16, paddingVertical: 12 },
  content: { flex: 1, gap: 4 },
  match: { fontWeight: '700' },
  details: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between', gap: 4 },
});
