import { observeBurnUp } from '@tracker/client';
import {
  addCalendarDays,
  type BurnUpPoint,
  countCalendarDays,
  getCalendarDate,
  isUnreleased,
  type Version,
} from '@tracker/domain';
import type { ReactNode } from 'react';
import { Circle, Line, Path } from 'react-native-svg';

import { useLiveQuery } from '../../data/use-live-query.ts';
import { Card } from '../../ui/card.tsx';
import { Legend, LegendItem } from '../../ui/charts/legend.tsx';
import { Plot, type PlotScale } from '../../ui/charts/plot.tsx';
import { formatCalendarDate } from '../../ui/format.ts';
import { Section } from '../../ui/section.tsx';
import { useServices } from '../../ui/services-context.ts';
import { getTint, useColors } from '../../ui/theme.ts';

const MAX_DESCRIBED_POINT_COUNT = 10;

function getLaterDate(date: string, otherDate: string | null): string {
  return otherDate !== null && otherDate > date ? otherDate : date;
}

/** Reads out evenly spaced points, the last one included. */
function describeBurnUp(points: BurnUpPoint[], currentTime: number): string {
  const stride = Math.ceil(points.length / MAX_DESCRIBED_POINT_COUNT);
  const sentences = points
    .filter((_, index) => (points.length - 1 - index) % stride === 0)
    .map(
      (point) => `${formatCalendarDate(point.date, currentTime)}: ${point.closedCount} of ${point.totalCount} closed.`,
    );
  return ['Burn-up chart.', ...sentences].join(' ');
}

/** Renders nothing for a version without issues. */
export function BurnUpSection({ version }: { version: Version }): ReactNode {
  const colors = useColors();
  const currentTime = useServices().clock.getTime();
  const points = useLiveQuery(observeBurnUp, version.id) ?? [];
  const [firstPoint] = points;
  const lastPoint = points.at(-1);
  if (!firstPoint || !lastPoint) return null;

  const { targetDate } = version;
  const { totalCount, closedCount } = lastPoint;
  // The lines rise from zero, one day before the first issue.
  const startDate = addCalendarDays(targetDate && targetDate < firstPoint.date ? targetDate : firstPoint.date, -1);
  const lineEndDate = getLaterDate(
    lastPoint.date,
    isUnreleased(version) ? getCalendarDate(currentTime) : version.releasedAt,
  );
  const endDate = getLaterDate(lineEndDate, targetDate);
  const dayCount = countCalendarDays(startDate, endDate);

  function renderMarks({ getX, getY }: PlotScale): ReactNode {
    function getDateX(date: string): number {
      return getX(countCalendarDays(startDate, date) / dayCount);
    }

    function buildStepPath(field: 'totalCount' | 'closedCount'): string {
      const steps = points.map((point) => `H${getDateX(point.date)} V${getY(point[field])}`);
      return `M${getX(0)},${getY(0)} ${steps.join(' ')} H${getDateX(lineEndDate)}`;
    }

    const closedPath = buildStepPath('closedCount');
    return (
      <>
        <Path d={`${closedPath} V${getY(0)} Z`} fill={getTint(colors.green)} />
        {targetDate && (
          <Line
            x1={getDateX(targetDate)}
            x2={getDateX(targetDate)}
            y1={0}
            y2={getY(0)}
            stroke={colors.amber}
            strokeWidth={1.5}
            strokeDasharray={[4, 4]}
          />
        )}
        <Path
          d={buildStepPath('totalCount')}
          fill="none"
          stroke={colors.accent}
          strokeWidth={1.5}
          strokeLinejoin="round"
        />
        <Path d={closedPath} fill="none" stroke={colors.green} strokeWidth={2.5} strokeLinejoin="round" />
        <Circle
          cx={getDateX(lineEndDate)}
          cy={getY(totalCount)}
          r={3.5}
          fill={colors.surface}
          stroke={colors.accent}
          strokeWidth={1.5}
        />
        <Circle cx={getDateX(lineEndDate)} cy={getY(closedCount)} r={4} fill={colors.green} />
      </>
    );
  }

  return (
    <Section title="Burn-up">
      <Card>
        <Plot
          description={describeBurnUp(points, currentTime)}
          maxCount={totalCount}
          startLabel={formatCalendarDate(startDate, currentTime)}
          endLabel={formatCalendarDate(endDate, currentTime)}
          renderMarks={renderMarks}
        />
        <Legend>
          <LegendItem label={`${totalCount} total`} color="accent" shape="outlined" />
          <LegendItem label={`${closedCount} closed`} color="green" shape="filled" />
          {targetDate && (
            <LegendItem label={`Target ${formatCalendarDate(targetDate, currentTime)}`} color="amber" shape="dashed" />
          )}
        </Legend>
      </Card>
    </Section>
  );
}
