import type { JournalListItem } from '@tracker/client';
import { parseCalendarDate } from '@tracker/domain';
import isEqual from 'fast-deep-equal';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFeature } from '../../data/settings-context.ts';
import { useAppNavigation } from '../../navigation/route-types.ts';
import { ActionableRow } from '../../ui/actionable-row.tsx';
import { AppText } from '../../ui/app-text.tsx';
import { Chip, ChipGroup } from '../../ui/chip.tsx';
import { createDateFormatter, formatCalendarDate, getFirstLine } from '../../ui/format.ts';
import { useServices } from '../../ui/services-context.ts';
import { useRecordDeletion } from '../records/use-record-deletion.ts';
import { CATEGORY_STYLES } from './journal-categories.ts';

const formatShortWeekday = createDateFormatter({ weekday: 'short' });
const formatShortMonth = createDateFormatter({ month: 'short' });

interface JournalRowProps {
  entry: JournalListItem;
  /** A section is within one project and has no month headings, so its rows show the month and omit the project. */
  variant: 'list' | 'section';
}

function DayColumn({ entry, variant }: JournalRowProps): ReactNode {
  const date = parseCalendarDate(entry.writtenOn);
  return (
    <View style={styles.day}>
      <AppText variant="chip" color="textSecondary" style={styles.dayCaption}>
        {variant === 'list' ? formatShortWeekday(date) : formatShortMonth(date)}
      </AppText>
      <AppText variant="headline">{date.getDate()}</AppText>
    </View>
  );
}

function useLinkLabels({ entry, variant }: JournalRowProps): string[] {
  const hasVersions = useFeature('versions');
  return [
    variant === 'list' ? entry.projectName : null,
    hasVersions ? entry.versionLabel : null,
    entry.issueNumber === null ? null : `#${entry.issueNumber}`,
  ].filter((label) => label !== null);
}

export const JournalRow = memo(function JournalRow(props: JournalRowProps): ReactNode {
  const { entry } = props;
  const navigation = useAppNavigation();
  const { clock } = useServices();
  const getDeletion = useRecordDeletion('journal_entries');
  const linkLabels = useLinkLabels(props);
  const category = entry.category && CATEGORY_STYLES[entry.category];
  const firstLine = getFirstLine(entry.excerpt);
  const dateText = formatCalendarDate(entry.writtenOn, clock.getTime());

  return (
    <ActionableRow
      label={[entry.title, firstLine, dateText, category?.label, ...linkLabels].filter(Boolean).join(', ')}
      actions={[getDeletion(entry.id, entry.title || 'Untitled').action]}
      onPress={() => navigation.navigate('JournalEdit', { entryId: entry.id })}
      style={styles.row}
    >
      <DayColumn {...props} />
      <View style={styles.content}>
        {entry.title !== '' && (
          <AppText variant="bodyStrong" numberOfLines={2}>
            {entry.title}
          </AppText>
        )}
        {firstLine !== '' && (
          <AppText
            variant={entry.title ? 'caption' : 'body'}
            color={entry.title ? 'textSecondary' : 'text'}
            numberOfLines={entry.title ? 1 : 2}
          >
            {firstLine}
          </AppText>
        )}
        {(category || linkLabels.length > 0) && (
          <View style={styles.links}>
            <ChipGroup>
              {category && <Chip {...category} />}
              {linkLabels.length > 0 && <Chip label={linkLabels.join(' ')} />}
            </ChipGroup>
          </View>
        )}
      </View>
    </ActionableRow>
  );
}, isEqual);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 12, paddingHorizontal: 16, paddingVertical: 12 },
  day: { minWidth: 36, alignItems: 'center', paddingTop: 4 },
  dayCaption: { fontWeight: '400', textTransform: 'uppercase' },
  content: { flex: 1, justifyContent: 'center' },
  links: { marginTop: 4 },
});
