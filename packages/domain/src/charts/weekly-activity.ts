import { startOfISOWeek } from 'date-fns/startOfISOWeek';

import { addCalendarDays, getCalendarDate, parseCalendarDate } from '../rules/calendar-dates.ts';
import { getIssueEvents, type IssueHistory } from './issue-events.ts';

const DAYS_PER_WEEK = 7;

export interface WeeklyActivity {
  /** The date of the week's Monday. */
  startDate: string;
  /** Created or reopened, so that `openedCount - closedCount` is the change in open issues. */
  openedCount: number;
  closedCount: number;
}

/** Returns the Monday that starts a period of `weekCount` weeks, the last of which contains `currentTime`. */
export function getPeriodStartDate(currentTime: number, weekCount: number): string {
  return addCalendarDays(getCalendarDate(startOfISOWeek(currentTime)), (1 - weekCount) * DAYS_PER_WEEK);
}

/** Returns `weekCount` local weeks from `periodStartDate`, oldest first. */
export function computeWeeklyActivity(
  histories: readonly IssueHistory[],
  periodStartDate: string,
  weekCount: number,
): WeeklyActivity[] {
  const events = histories.flatMap(getIssueEvents);

  return Array.from({ length: weekCount }, (_, weekIndex) => {
    const startDate = addCalendarDays(periodStartDate, weekIndex * DAYS_PER_WEEK);
    const startTimestamp = parseCalendarDate(startDate).toISOString();
    const endTimestamp = parseCalendarDate(addCalendarDays(startDate, DAYS_PER_WEEK)).toISOString();
    const weekEvents = events.filter(({ at }) => at >= startTimestamp && at < endTimestamp);
    const closedCount = weekEvents.filter(({ type }) => type === 'closed').length;
    return { startDate, openedCount: weekEvents.length - closedCount, closedCount };
  });
}
