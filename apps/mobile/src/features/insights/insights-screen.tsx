import { observeIssueCount } from '@tracker/client';
import type { ReactNode } from 'react';

import { useFeature } from '../../data/settings-context.ts';
import { useLiveQuery } from '../../data/use-live-query.ts';
import type { ScreenProps } from '../../navigation/route-types.ts';
import { Screen } from '../../ui/screen.tsx';
import { ScreenHeader } from '../../ui/screen-header.tsx';
import { ReleaseTimelineSection } from './release-timeline-section.tsx';
import { StageDurationsSection } from './stage-durations-section.tsx';
import { WeeklyActivitySection } from './weekly-activity-section.tsx';

export function InsightsScreen({ route }: ScreenProps<'Insights'>): ReactNode {
  const { projectId } = route.params;
  const hasVersions = useFeature('versions');
  const issueCount = useLiveQuery(observeIssueCount, { projectId }) ?? 0;
  return (
    <Screen>
      <ScreenHeader title="Insights" />
      <WeeklyActivitySection projectId={projectId} />
      <StageDurationsSection projectId={projectId} issueCount={issueCount} />
      {hasVersions && <ReleaseTimelineSection projectId={projectId} />}
    </Screen>
  );
}
