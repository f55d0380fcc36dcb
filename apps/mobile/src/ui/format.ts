import { parseCalendarDate } from '@tracker/domain';

const MINUTE_MS = 60_000;

/** `toLocaleDateString` creates an `Intl.DateTimeFormat` at each call, which takes far longer than the formatting. */
export function createDateFormatter(options: Intl.DateTimeFormatOptions): (date: Date) => string {
  // A format keeps the time zone of its creation, while the device's can change. It gets the local time as UTC instead.
  const format = new Intl.DateTimeFormat(undefined, { ...options, timeZone: 'UTC' });
  return (date) => format.format(date.getTime() - date.getTimezoneOffset() * MINUTE_MS);
}

const formatDayWithoutYear = createDateFormatter({ day: 'numeric', month: 'short' });
const formatDayWithYear = createDateFormatter({ day: 'numeric', month: 'short', year: 'numeric' });
const formatMonthWithYear = createDateFormatter({ month: 'long', year: 'numeric' });
const formatTime = createDateFormatter({ hour: 'numeric', minute: '2-digit' });

function formatDay(date: Date, currentTime: number): string {
  const isCurrentYear = date.getFullYear() === new Date(currentTime).getFullYear();
  return isCurrentYear ? formatDayWithoutYear(date) : formatDayWithYear(date);
}

/** Formats a `YYYY-MM-DD` date, with its year unless that is the current one. */
export function formatCalendarDate(calendarDate: string, currentTime: number): string {
  return formatDay(parseCalendarDate(calendarDate), currentTime);
}

export function formatTimestampDay(timestamp: string, currentTime: number): string {
  return formatDay(new Date(timestamp), currentTime);
}

export function formatTimestamp(timestamp: string, currentTime: number): string {
  return `${formatTimestampDay(timestamp, currentTime)}, ${formatTime(new Date(timestamp))}`;
}

export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count.toLocaleString()} ${count === 1 ? singular : plural}`;
}

/** Joins the non-empty parts with a middle dot. */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

export function getFirstLine(text: string): string {
  return /\S.*/.exec(text)?.[0] ?? '';
}

/** Returns, for example, "January 2027". */
export function formatMonth(calendarDate: string): string {
  return formatMonthWithYear(parseCalendarDate(calendarDate));
}

// A flag, or one code point with its accents, skin tone and joined emoji. Hermes has no `Intl.Segmenter`.
const FIRST_GRAPHEME_PATTERN =
  /^(?:[\u{1F1E6}-\u{1F1FF}]{2}|.(?:[\u0300-\u036F]|[\u{1F3FB}-\u{1F3FF}]|\uFE0F|\u200D.)*)/u;

export function getInitial(name: string): string {
  return FIRST_GRAPHEME_PATTERN.exec(name)?.[0].toUpperCase() ?? '';
}
