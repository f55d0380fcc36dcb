import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';

export type DateOrder = 'day_first' | 'month_first';

const ISO_PATTERN = /^\d{4}-?\d\d-?\d\d([T ]\d\d:\d\d(:\d\d([.,]\d+)?)?(Z|[+-]\d\d(:?\d\d)?)?)?$/;
const TIME_PATTERN =
  /T?(\d{1,2}):(\d\d)(?::(\d\d))?(?:\.\d+)?\s*(?:([ap])\.?m\.?)?\s*(Z|UTC|GMT)?\s*([+-]\d\d:?\d\d)?/i;
const NUMERIC_DATE_PATTERN = /^(\d{1,2})[./-] ?(\d{1,2})[./-] ?(\d{4}|\d\d)(?!\d)/;
const IGNORED_TEXT_PATTERN = /\(.*\)|\b(mon|tue|wed|thu|fri|sat|sun)[a-z]*|(?<=\d)(st|nd|rd|th)\b|\b(at|of|de)\b/gi;
const MAX_DATE_LENGTH = 100;

/** A spreadsheet saves a date cell that has lost its format as the number of days since `SERIAL_EPOCH_TIME`. */
const SERIAL_DATE_PATTERN = /^[345]\d{4}([.,]\d+)?$/;
const SERIAL_EPOCH_TIME = Date.UTC(1899, 11, 30);
const SECONDS_PER_DAY = 86_400;

// Jira writes month names in the language of the user who exports.
const MONTH_NAME_LOCALES = ['en', 'en-GB', 'fr', 'de', 'es', 'it', 'pt', 'nl', 'sv', 'pl', 'ru'];
const monthNamesByLocale = new Map<string, string[]>();

/** Returns the twelve short names, then the twelve long ones. Cached, because creating a formatter is slow. */
function getMonthNames(locale: string): string[] {
  const cachedNames = monthNamesByLocale.get(locale);
  if (cachedNames) return cachedNames;

  const dates = Array.from({ length: 12 }, (_, monthIndex) => new Date(2000, monthIndex, 15));
  const names = (['short', 'long'] as const).flatMap((month) => {
    const formatter = new Intl.DateTimeFormat(locale, { month });
    return dates.map((date) => formatter.format(date).toLowerCase().replace('.', ''));
  });
  monthNamesByLocale.set(locale, names);
  return names;
}

function findMonthNumber(name: string): number | null {
  for (const locale of MONTH_NAME_LOCALES) {
    const index = getMonthNames(locale).indexOf(name);
    if (index >= 0) return (index % 12) + 1;
  }
  return null;
}

/** A two-digit year is the one within 50 years of today. */
function expandYear(year: string): string {
  if (year.length > 2) return year;
  const lastYear = new Date().getFullYear() + 49;
  return String(lastYear - ((lastYear - Number(year)) % 100));
}

function padNumber(value: string | number): string {
  return String(value).padStart(2, '0');
}

/** Returns the date as `YYYY-MM-DD`, or null when its parts cannot be told apart. */
function orderDateParts(dateText: string, dateOrder: DateOrder): string | null {
  const parts = dateText.toLowerCase().match(/[^\s,./\-年月日]+/g) ?? [];
  const [first = '', second = '', third = ''] = parts;
  if (parts.length !== 3) return null;

  let [day, month, year] = [first, second, third];
  if (/^\d{4}$/.test(first)) [year, month, day] = [first, second, third];
  else if (/^\D/.test(first) || (/^\d/.test(second) && dateOrder === 'month_first')) [month, day] = [first, second];

  if (!/^(\d\d){1,2}$/.test(year)) return null;
  const monthNumber = /^\d/.test(month) ? month : findMonthNumber(month);
  return monthNumber ? `${expandYear(year)}-${padNumber(monthNumber)}-${padNumber(day)}` : null;
}

function parseIsoDate(text: string, isUtc: boolean): Date | null {
  const [match, time, , , zone] = ISO_PATTERN.exec(text) ?? [];
  if (!match) return null;
  if (zone || !isUtc) return parseISO(text);
  return parseISO(time ? `${text}Z` : `${text}T00:00Z`);
}

function parseSerialDate(text: string, isUtc: boolean): Date | null {
  if (!SERIAL_DATE_PATTERN.test(text)) return null;
  const seconds = Math.round(Number(text.replace(',', '.')) * SECONDS_PER_DAY);
  // The number has no zone.
  return parseIsoDate(new Date(SERIAL_EPOCH_TIME + seconds * 1000).toISOString().replace('Z', ''), isUtc);
}

/** Returns null for an hour that the 12-hour clock lacks. */
function convertTo24Hours(hour: number, meridiem: string | undefined): number | null {
  if (!meridiem) return hour;
  if (hour < 1 || hour > 12) return null;
  return (hour % 12) + (meridiem.toLowerCase() === 'p' ? 12 : 0);
}

/** Rewrites the date as ISO 8601, which date-fns reads several times faster than a date with a format string. */
function parseWrittenDate(text: string, dateOrder: DateOrder, isUtc: boolean): Date | null {
  const [timeText = '', hours = '0', minutes = '00', seconds = '00', meridiem, zoneName, offset = ''] =
    TIME_PATTERN.exec(text) ?? [];
  const date = orderDateParts(text.replace(timeText, ' ').replace(IGNORED_TEXT_PATTERN, ' '), dateOrder);
  const hour = convertTo24Hours(Number(hours), meridiem);
  if (date === null || hour === null) return null;
  return parseIsoDate(`${date}T${padNumber(hour)}:${minutes}:${seconds}${offset}`, isUtc || zoneName !== undefined);
}

/** Returns an ISO timestamp, or null when `text` is not a date. A date without a zone is local unless `isUtc`. */
export function parseTimestamp(text: string, dateOrder: DateOrder = 'day_first', isUtc = false): string | null {
  if (text.length > MAX_DATE_LENGTH) return null;
  const date = parseIsoDate(text, isUtc) ?? parseSerialDate(text, isUtc) ?? parseWrittenDate(text, dateOrder, isUtc);
  if (date === null || !isValid(date) || date.getUTCFullYear() < 1900 || date.getUTCFullYear() > 2999) return null;
  return date.toISOString();
}

/** Returns the only order in which `text` can be read, 'either' when both give different dates, else null. */
export function getDateOrderEvidence(text: string): DateOrder | 'either' | null {
  const [first = 0, second = 0] = NUMERIC_DATE_PATTERN.exec(text)?.slice(1).map(Number) ?? [];
  if (first === second || (first > 12 && second > 12)) return null;
  if (first > 12) return 'day_first';
  return second > 12 ? 'month_first' : 'either';
}
