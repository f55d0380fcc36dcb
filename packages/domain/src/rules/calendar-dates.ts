import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';

/** Returns the `YYYY-MM-DD` date of an instant in the device's time zone. */
export function getCalendarDate(instant: Date | number): string {
  return formatISO(instant, { representation: 'date' });
}

/** Returns local midnight of a `YYYY-MM-DD` date. `new Date(calendarDate)` would give UTC midnight. */
export function parseCalendarDate(calendarDate: string): Date {
  return parseISO(calendarDate);
}
