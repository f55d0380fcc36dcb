import type { IssueDetail } from '@tracker/client';
import Tag from 'lucide-react-native/icons/tag';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFeature } from '../../data/settings-context.ts';
import { AppText } from '../../ui/app-text.tsx';
import { Card } from '../../ui/card.tsx';
import { Chip, ChipGroup } from '../../ui/chip.tsx';
import { StageStepper } from '../stages/stage-stepper.tsx';
import { getKindIcon, PRIORITY_STYLES } from './issue-styles.ts';

/** The part of Issue Detail above the history. */
export function IssueOverview({ issue, project, kind, version, stageEnteredAt }: IssueDetail): ReactNode {
  const hasVersions = useFeature('versions');
  return (
    <View style={styles.overview}>
      <View>
        <AppText variant="caption" color="textSecondary">
          {project?.name} #{issue.number}
        </AppText>
        <AppText role="heading" variant="title" selectable>
          {issue.title}
        </AppText>
      </View>
      <ChipGroup>
        {kind && <Chip label={kind.name} icon={getKindIcon(kind.id)} />}
        <Chip {...PRIORITY_STYLES[issue.priority]} />
        {hasVersions && version && <Chip label={version.label} icon={Tag} isMonospace />}
      </ChipGroup>
      <StageStepper issue={issue} stageEnteredAt={stageEnteredAt} />
      {issue.description !== '' && (
        <Card>
          <AppText selectable>{issue.description}</AppText>
        </Card>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  overview: { gap: 12, marginBottom: 12 },
});
