import { observeWeeklyActivity } from '@tracker/client';
import type { WeeklyActivity } from '@tracker/domain';
import { Fragment, type ReactNode } from 'react';
import { Rect, type RectProps } from 'react-native-svg';

import { useLiveQuery } from '../../data/use-live-query.ts';
import { Card } from '../../ui/card.tsx';
import { Legend, LegendItem } from '../../ui/charts/legend.tsx';
import { Plot, type PlotScale } from '../../ui/charts/plot.tsx';
import { formatCalendarDate } from '../../ui/format.ts';
import { EmptySection, Section } from '../../ui/section.tsx';
import { useServices } from '../../ui/services-context.ts';
import { getTint, useColors } from '../../ui/theme.ts';

const WEEK_COUNT = 12;
// In weeks.
const BAR_WIDTH = 0.32;

function WeekBars({ weeks, scale: { getX, getY } }: { weeks: WeeklyActivity[]; scale: PlotScale }): ReactNode {
  const colors = useColors();

  function getBarBounds(weekOffset: number, count: number): RectProps {
    const width = getX(BAR_WIDTH / WEEK_COUNT) - getX(0);
    return { x: getX(weekOffset / WEEK_COUNT), y: getY(count), width, height: getY(0) - getY(count), rx: 2 };
  }

  return weeks.map(({ startDate, openedCount, closedCount }, index) => (
    <Fragment key={startDate}>
      {openedCount > 0 && (
        <Rect
          {...getBarBounds(index + 0.12, openedCount)}
          fill={getTint(colors.accent)}
          stroke={colors.accent}
          strokeWidth={1.5}
        />
      )}
      {closedCount > 0 && (
        <Rect {...getBarBounds(index + 0.56, closedCount)} fill={colors.green} stroke={colors.green} />
      )}
    </Fragment>
  ));
}

export function WeeklyActivitySection({ projectId }: { projectId: string }): ReactNode {
  const currentTime = useServices().clock.getTime();
  const weeks = useLiveQuery(observeWeeklyActivity, projectId, WEEK_COUNT);
  if (!weeks?.[0]) return null;

  const openedTotal = weeks.reduce((sum, week) => sum + week.openedCount, 0);
  const closedTotal = weeks.reduce((sum, week) => sum + week.closedCount, 0);
  const sentences = weeks
    .filter((week) => week.openedCount + week.closedCount > 0)
    .map(
      (week) =>
        `Week of ${formatCalendarDate(week.startDate, currentTime)}: ${week.openedCount} opened, ${week.closedCount} closed.`,
    );

  return (
    <Section title="Opened and closed per week">
      {sentences.length === 0 ? (
        <EmptySection text={`No issue was opened or closed in the last ${WEEK_COUNT} weeks.`} />
      ) : (
        <Card>
          <Plot
            description={['Bar chart.', ...sentences].join(' ')}
            maxCount={Math.max(...weeks.flatMap((week) => [week.openedCount, week.closedCount]))}
            startLabel={formatCalendarDate(weeks[0].startDate, currentTime)}
            endLabel="This week"
            renderMarks={(scale) => <WeekBars weeks={weeks} scale={scale} />}
          />
          <Legend>
            <LegendItem label={`${openedTotal} opened`} color="accent" shape="outlined" />
            <LegendItem label={`${closedTotal} closed`} color="green" shape="filled" />
          </Legend>
        </Card>
      )}
    </Section>
  );
}
