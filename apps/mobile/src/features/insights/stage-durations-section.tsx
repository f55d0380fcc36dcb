import { observeStageDurations } from '@tracker/client';
import { millisecondsInDay, millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import { type ReactNode, useState } from 'react';

import { useSettings } from '../../data/settings-context.ts';
import { useLiveQuery } from '../../data/use-live-query.ts';
import { AppText } from '../../ui/app-text.tsx';
import { Button } from '../../ui/button.tsx';
import { Card } from '../../ui/card.tsx';
import { BarRows } from '../../ui/charts/bar-rows.tsx';
import { formatCount } from '../../ui/format.ts';
import { Section } from '../../ui/section.tsx';
import { STAGE_STYLES, useStageNames } from '../stages/stage-styles.ts';

// Bounds the cost of opening the screen in a large project.
const RECENT_ISSUE_COUNT = 200;

function formatDuration(durationMs: number): string {
  if (durationMs < millisecondsInMinute) return 'Under a minute';
  if (durationMs < millisecondsInHour) return formatCount(Math.round(durationMs / millisecondsInMinute), 'minute');
  if (durationMs < millisecondsInDay) return formatCount(Math.round(durationMs / millisecondsInHour), 'hour');
  return formatCount(Number((durationMs / millisecondsInDay).toFixed(1)), 'day');
}

export function StageDurationsSection({ projectId, issueCount }: { projectId: string; issueCount: number }): ReactNode {
  const getStageName = useStageNames();
  const { hiddenStages } = useSettings();
  const [includesAllIssues, setIncludesAllIssues] = useState(false);
  const issueLimit = includesAllIssues ? issueCount : RECENT_ISSUE_COUNT;
  const durations = useLiveQuery(observeStageDurations, projectId, issueLimit);
  if (!durations) return null;

  const rows = durations
    .filter(({ stage }) => !hiddenStages.some((hiddenStage) => hiddenStage === stage))
    .map(({ stage, medianMs }) => ({
      label: getStageName(stage),
      valueText: formatDuration(medianMs),
      color: STAGE_STYLES[stage].color,
      start: 0,
      end: medianMs,
    }));
  return (
    <Section title="Median time in each stage">
      <Card>
        <BarRows rows={rows} axisLength={Math.max(0, ...rows.map((row) => row.end))} />
        {rows.length === 0 && (
          <AppText color="textSecondary">Move an issue to its next stage to see how long stages take.</AppText>
        )}
        {issueCount > issueLimit && (
          <>
            <AppText variant="caption" color="textSecondary">
              {`From the ${issueLimit} issues you worked on last.`}
            </AppText>
            <Button
              label={`Include all ${formatCount(issueCount, 'issue')}`}
              onPress={() => setIncludesAllIssues(true)}
            />
          </>
        )}
      </Card>
    </Section>
  );
}
