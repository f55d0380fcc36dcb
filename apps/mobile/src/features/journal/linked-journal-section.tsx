import { type JournalLinks, observeJournalList } from '@tracker/client';
import { memo, type ReactNode } from 'react';

import { useFeature } from '../../data/settings-context.ts';
import { useLiveQuery } from '../../data/use-live-query.ts';
import { useAppNavigation } from '../../navigation/route-types.ts';
import { AddButton, PREVIEW_LIMIT, Section, SectionPreview } from '../../ui/section.tsx';
import { JournalRow } from './journal-row.tsx';

/**
 * The entries of one record, for example `<LinkedJournalSection issueId={issueId} />`. Renders nothing while the
 * journal is off.
 */
export const LinkedJournalSection = memo(function LinkedJournalSection(links: JournalLinks): ReactNode {
  const navigation = useAppNavigation();
  const hasJournal = useFeature('journal');
  const entries = useLiveQuery(observeJournalList, links, PREVIEW_LIMIT);
  if (!hasJournal) return null;

  return (
    <Section
      title="Journal"
      action={<AddButton label="Add journal entry" onPress={() => navigation.navigate('JournalEdit', links)} />}
    >
      <SectionPreview
        items={entries}
        renderRow={(entry) => <JournalRow key={entry.id} entry={entry} variant="section" />}
        emptyText="Note what worked, what didn't, and why."
        seeAllLabel="See all journal entries"
        onSeeAll={() => navigation.navigate('LinkedJournal', links)}
      />
    </Section>
  );
});
