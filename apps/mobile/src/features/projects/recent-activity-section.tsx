import { observeRecentActivity } from '@tracker/client';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import type { ReactNode } from 'react';

import { useFeature } from '../../data/settings-context.ts';
import { useLiveQuery } from '../../data/use-live-query.ts';
import { useAppNavigation } from '../../navigation/route-types.ts';
import { RowGroup } from '../../ui/card.tsx';
import { formatCalendarDate, getFirstLine, joinDetails } from '../../ui/format.ts';
import { ListRow } from '../../ui/list-row.tsx';
import { Section } from '../../ui/section.tsx';
import { useServices } from '../../ui/services-context.ts';
import { IssueRow } from '../issues/issue-row.tsx';

/** Renders nothing for a project without an issue in progress or a journal entry. */
export function RecentActivitySection({ projectId }: { projectId: string }): ReactNode {
  const navigation = useAppNavigation();
  const { clock } = useServices();
  const hasJournal = useFeature('journal');
  const activity = useLiveQuery(observeRecentActivity, projectId);
  const issues = activity?.issuesInProgress ?? [];
  const entry = hasJournal ? activity?.lastJournalEntry : null;
  if (issues.length === 0 && !entry) return null;

  return (
    <Section title="Where you left off">
      <RowGroup>
        {issues.map((issue) => (
          <IssueRow key={issue.id} issue={{ ...issue, projectName: null }} variant="list" />
        ))}
        {entry && (
          <ListRow
            icon={NotebookPen}
            title="Last journal entry"
            subtitle={joinDetails(entry.title, getFirstLine(entry.excerpt))}
            detail={formatCalendarDate(entry.writtenOn, clock.getTime())}
            onPress={() => navigation.navigate('JournalEdit', { entryId: entry.id })}
          />
        )}
      </RowGroup>
    </Section>
  );
}
