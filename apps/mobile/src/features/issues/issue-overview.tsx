import { type IssueDetail, updateIssue } from '@tracker/client';
import { formatEmailSubject, type Issue } from '@tracker/domain';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useStore } from '../../data/session-context.ts';
import { useFeature } from '../../data/settings-context.ts';
import { Card } from '../../ui/card.tsx';
import { AttachmentsSection } from '../attachments/attachments-section.tsx';
import { FixAvailability } from '../environments/fix-availability.tsx';
import { LinkedJournalSection } from '../journal/linked-journal-section.tsx';
import { Markdown } from '../markdown/markdown.tsx';
import { IssueReporterCard } from '../reporters/issue-reporter-card.tsx';
import { StageStepper } from '../stages/stage-stepper.tsx';
import { TextConflictNotice } from '../sync/text-conflict-notice.tsx';
import { DuplicateLinks } from './duplicate-links.tsx';
import { IssueHeading } from './issue-heading.tsx';

const DescriptionCard = memo(
  function DescriptionCard({ issue }: { issue: Issue }): ReactNode {
    const store = useStore();
    return (
      <Card>
        <Markdown
          source={issue.description}
          projectId={issue.projectId}
          editBase={issue}
          onChange={(description) => updateIssue(store, issue.id, { description })}
        />
      </Card>
    );
  },
  // A change of stage must not render a long description again.
  (previous, next) => previous.issue.id === next.issue.id && previous.issue.description === next.issue.description,
);

/** The part of Issue Detail above the history. */
export const IssueOverview = memo(function IssueOverview(detail: IssueDetail): ReactNode {
  const { issue, project, original, reporter, stageEnteredAt } = detail;
  const hasAttachments = useFeature('attachments');
  const hasVersions = useFeature('versions');
  const version = hasVersions ? detail.version : null;
  const emailSubject = project ? formatEmailSubject(project.name, version?.label ?? null, issue.title) : issue.title;

  return (
    <View style={styles.overview}>
      <IssueHeading {...detail} version={version} affectedVersion={hasVersions ? detail.affectedVersion : null} />
      <StageStepper issue={issue} stageEnteredAt={stageEnteredAt} />
      <DuplicateLinks issue={issue} original={original} />
      <TextConflictNotice recordId={issue.id} />
      {issue.description !== '' && <DescriptionCard issue={issue} />}
      {reporter && <IssueReporterCard issueId={issue.id} reporter={reporter} subject={emailSubject} />}
      <FixAvailability issue={issue} />
      {hasAttachments && <AttachmentsSection issueId={issue.id} />}
      <LinkedJournalSection issueId={issue.id} />
    </View>
  );
});

const styles = StyleSheet.create({
  overview: { gap: 12, marginBottom: 12 },
});
