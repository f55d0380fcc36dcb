import type { IssueDetail } from '@tracker/client';
import { formatEmailSubject } from '@tracker/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFeature } from '../../data/settings-context.ts';
import { AppText } from '../../ui/app-text.tsx';
import { Card } from '../../ui/card.tsx';
import { AttachmentsSection } from '../attachments/attachments-section.tsx';
import { LinkedJournalSection } from '../journal/linked-journal-section.tsx';
import { IssueReporterCard } from '../reporters/issue-reporter-card.tsx';
import { StageStepper } from '../stages/stage-stepper.tsx';
import { IssueHeading } from './issue-heading.tsx';

/** The part of Issue Detail above the history. */
export function IssueOverview(detail: IssueDetail): ReactNode {
  const { issue, project, reporter, stageEnteredAt } = detail;
  const hasAttachments = useFeature('attachments');
  const version = useFeature('versions') ? detail.version : null;
  const emailSubject = project ? formatEmailSubject(project.name, version?.label ?? null, issue.title) : issue.title;

  return (
    <View style={styles.overview}>
      <IssueHeading {...detail} version={version} />
      <StageStepper issue={issue} stageEnteredAt={stageEnteredAt} />
      {issue.description !== '' && (
        <Card>
          <AppText selectable>{issue.description}</AppText>
        </Card>
      )}
      {reporter && <IssueReporterCard issueId={issue.id} reporter={reporter} subject={emailSubject} />}
      {hasAttachments && <AttachmentsSection issueId={issue.id} />}
      <LinkedJournalSection issueId={issue.id} />
    </View>
  );
}

const styles = StyleSheet.create({
  overview: { gap: 12, marginBottom: 12 },
});
