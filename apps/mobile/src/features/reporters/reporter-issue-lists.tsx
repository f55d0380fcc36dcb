import { observeReporterIssues, type ReporterIssue } from '@tracker/client';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import type { ReactNode } from 'react';

import { useLiveQuery, usePagedQuery } from '../../data/use-live-query.ts';
import { type ScreenProps, useAppNavigation } from '../../navigation/route-types.ts';
import { joinDetails } from '../../ui/format.ts';
import { ListRow } from '../../ui/list-row.tsx';
import { AddButton, PREVIEW_LIMIT, Section, SectionPreview } from '../../ui/section.tsx';
import { SectionScreen } from '../../ui/section-screen.tsx';
import { getKindIcon } from '../issues/issue-styles.ts';
import { useStageNames } from '../stages/stage-styles.ts';

function ReporterIssueRow({ issue }: { issue: ReporterIssue }): ReactNode {
  const navigation = useAppNavigation();
  const getStageName = useStageNames();
  return (
    <ListRow
      icon={getKindIcon(issue.kindId)}
      title={issue.title}
      subtitle={joinDetails(`${issue.projectName ?? ''} #${issue.number}`.trim(), getStageName(issue.stage))}
      onPress={() => navigation.navigate('IssueDetail', { issueId: issue.id })}
    />
  );
}

export function ReporterIssuesSection({ reporterId }: { reporterId: string }): ReactNode {
  const navigation = useAppNavigation();
  const issues = useLiveQuery(observeReporterIssues, reporterId, PREVIEW_LIMIT);
  return (
    <Section
      title="Issues"
      action={<AddButton label="Add issue" onPress={() => navigation.navigate('IssueEdit', { reporterId })} />}
    >
      <SectionPreview
        items={issues}
        renderRow={(issue) => <ReporterIssueRow key={issue.id} issue={issue} />}
        emptyText="No issues from this reporter yet."
        seeAllLabel="See all issues"
        onSeeAll={() => navigation.navigate('ReporterIssues', { reporterId })}
      />
    </Section>
  );
}

export function ReporterIssuesScreen({ navigation, route }: ScreenProps<'ReporterIssues'>): ReactNode {
  const issues = usePagedQuery(observeReporterIssues, route.params.reporterId);
  return (
    <SectionScreen
      {...issues}
      title="Reported issues"
      getKey={(issue) => issue.id}
      renderRow={(issue) => <ReporterIssueRow issue={issue} />}
      addAction={{ label: 'Add issue', onPress: () => navigation.navigate('IssueEdit', route.params) }}
      emptyState={{ icon: CircleDot, title: 'No issues yet' }}
    />
  );
}
