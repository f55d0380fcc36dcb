import { getCalendarDate } from '../rules/calendar-dates.ts';
import { getIssueEvents, type IssueHistory } from './issue-events.ts';

/** The counts at the end of a local day. */
export interface BurnUpPoint {
  date: string;
  totalCount: number;
  closedCount: number;
}

/** Returns one point per day on which an issue was created, closed or reopened, oldest first. */
export function computeBurnUp(histories: readonly IssueHistory[]): BurnUpPoint[] {
  const events = histories
    .flatMap(getIssueEvents)
    .map(({ type, at }) => ({ type, time: Date.parse(at) }))
    .sort((left, right) => left.time - right.time);
  const pointsByDate = new Map<string, BurnUpPoint>();
  const counts = { created: 0, closed: 0, reopened: 0 };

  for (const { type, time } of events) {
    counts[type]++;
    const date = getCalendarDate(time);
    pointsByDate.set(date, { date, totalCount: counts.created, closedCount: counts.closed - counts.reopened });
  }
  return [...pointsByDate.values()];
}
