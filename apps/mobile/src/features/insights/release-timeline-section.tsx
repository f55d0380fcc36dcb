import { observeReleaseTimeline } from '@tracker/client';
import { addCalendarDays, countCalendarDays, type TimelineRelease } from '@tracker/domain';
import type { ReactNode } from 'react';

import { useLiveQuery } from '../../data/use-live-query.ts';
import { AppText } from '../../ui/app-text.tsx';
import { Card } from '../../ui/card.tsx';
import { BarRows } from '../../ui/charts/bar-rows.tsx';
import { formatCalendarDate, formatCount, joinDetails } from '../../ui/format.ts';
import { EmptySection, Section } from '../../ui/section.tsx';
import { useServices } from '../../ui/services-context.ts';

const MAX_RELEASE_COUNT = 12;

/** `releases` are newest first. */
function ReleaseTimeline({ releases }: { releases: TimelineRelease[] }): ReactNode {
  const currentTime = useServices().clock.getTime();
  const oldestRelease = releases.at(-1);
  if (!oldestRelease) return <EmptySection text="Release a version to start the timeline." />;

  const startDate = addCalendarDays(oldestRelease.releasedAt, -(oldestRelease.daysSincePrevious ?? 0));
  const rows = releases.map(({ label, releasedAt, daysSincePrevious }) => {
    const end = countCalendarDays(startDate, releasedAt);
    const intervalText =
      daysSincePrevious === null ? 'first release' : `after ${formatCount(daysSincePrevious, 'day')}`;
    const valueText = joinDetails(formatCalendarDate(releasedAt, currentTime), intervalText);
    return { label, valueText, color: 'green' as const, start: end - (daysSincePrevious ?? 0), end };
  });
  return (
    <Card>
      <BarRows rows={rows} axisLength={rows[0]?.end ?? 0} isMonospace />
      <AppText variant="caption" color="textSecondary">
        Each bar runs from the release before it.
      </AppText>
    </Card>
  );
}

export function ReleaseTimelineSection({ projectId }: { projectId: string }): ReactNode {
  const releases = useLiveQuery(observeReleaseTimeline, projectId);
  if (!releases) return null;
  return (
    <Section title={releases.length > MAX_RELEASE_COUNT ? `Last ${MAX_RELEASE_COUNT} releases` : 'Release timeline'}>
      <ReleaseTimeline releases={releases.slice(0, MAX_RELEASE_COUNT)} />
    </Section>
  );
}
