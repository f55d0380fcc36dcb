import { addDays } from 'date-fns/addDays';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';

import type { JournalEntry } from '../records/index.ts';

const DAY_MS = 86_400_000;

/** Returns the `YYYY-MM-DD` date of an instant in the device's time zone. */
export function getCalendarDate(instant: Date | number): string {
  return formatISO(instant, { representation: 'date' });
}

/** Returns local midnight of a `YYYY-MM-DD` date. `new Date(calendarDate)` would give UTC midnight. */
export function parseCalendarDate(calendarDate: string): Date {
  return parseISO(calendarDate);
}

export function addCalendarDays(calendarDate: string, dayCount: number): string {
  return getCalendarDate(addDays(parseCalendarDate(calendarDate), dayCount));
}

/** Negative when `endDate` precedes `startDate`. */
export function countCalendarDays(startDate: string, endDate: string): number {
  // Both parse as UTC midnight, where every day has the same length.
  return (Date.parse(endDate) - Date.parse(startDate)) / DAY_MS;
}

/** Returns `timestamp` moved to a `YYYY-MM-DD` date, with the same local time of day. */
export function replaceCalendarDate(timestamp: string, calendarDate: string): string {
  const instant = new Date(timestamp);
  if (getCalendarDate(instant) === calendarDate) return timestamp;

  const day = parseCalendarDate(calendarDate);
  instant.setFullYear(day.getFullYear(), day.getMonth(), day.getDate());
  return instant.toISOString();
}

/** Returns the date that a journal entry is listed under, which does not change with the device's time zone. */
export function getJournalEntryDate({ writtenOn, writtenAt }: Pick<JournalEntry, 'writtenOn' | 'writtenAt'>): string {
  return writtenOn ?? getCalendarDate(new Date(writtenAt));
}
