import { parseCalendarDate } from '@tracker/domain';

function formatDay(date: Date, currentTime: number): string {
  const isCurrentYear = date.getFullYear() === new Date(currentTime).getFullYear();
  return date.toLocaleDateString(undefined, {
    day: 'numeric',
    month: 'short',
    year: isCurrentYear ? undefined : 'numeric',
  });
}

/** Formats a `YYYY-MM-DD` date, with its year unless that is the current one. */
export function formatCalendarDate(calendarDate: string, currentTime: number): string {
  return formatDay(parseCalendarDate(calendarDate), currentTime);
}

export function formatTimestampDay(timestamp: string, currentTime: number): string {
  return formatDay(new Date(timestamp), currentTime);
}

export function formatTimestamp(timestamp: string, currentTime: number): string {
  const time = new Date(timestamp).toLocaleTimeString(undefined, { hour: 'numeric', minute: '2-digit' });
  return `${formatTimestampDay(timestamp, currentTime)}, ${time}`;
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
  return parseCalendarDate(calendarDate).toLocaleDateString(undefined, { month: 'long', year: 'numeric' });
}

// A flag, or one code point with its accents, skin tone and joined emoji. Hermes has no `Intl.Segmenter`.
const FIRST_GRAPHEME_PATTERN =
  /^(?:[\u{1F1E6}-\u{1F1FF}]{2}|.(?:[\u0300-\u036F]|[\u{1F3FB}-\u{1F3FF}]|\uFE0F|\u200D.)*)/u;

export function getInitial(name: string): string {
  return FIRST_GRAPHEME_PATTERN.exec(name)?.[0].toUpperCase() ?? '';
}
