import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';

/** A Date, epoch milliseconds, an ISO 8601 timestamp or a `YYYY-MM-DD` date. */
export type DateInput = Date | number | string;

const DATE_STYLES = {
  date: { day: 'numeric', month: 'short', year: 'numeric' },
  dateTime: {
    day: 'numeric',
    month: 'short',
    year: 'numeric',
    hour: 'numeric',
    minute: '2-digit',
  },
  dayMonth: { day: 'numeric', month: 'short' },
  weekday: { weekday: 'short', day: 'numeric', month: 'short' },
  monthYear: { month: 'long', year: 'numeric' },
  year: { year: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DateStyle = keyof typeof DATE_STYLES;

// Constructing a formatter is slow on Hermes, and lists format a date for each row.
const formatterCache = new Map<string, Intl.DateTimeFormat>();

/** Reads `YYYY-MM-DD` as local midnight; `new Date()` would read it as UTC and shift the day. */
export function parseDate(value: DateInput): Date {
  return typeof value === 'string' ? parseISO(value) : new Date(value);
}

/** Returns the local calendar date as `YYYY-MM-DD`. */
export function toIsoDate(date: Date): string {
  return formatISO(date, { representation: 'date' });
}

export function formatDate(
  value: DateInput,
  style: DateStyle,
  localeTag: string,
): string {
  const cacheKey = `${localeTag}/${style}`;
  let formatter = formatterCache.get(cacheKey);
  if (!formatter) {
    formatter = new Intl.DateTimeFormat(localeTag, DATE_STYLES[style]);
    formatterCache.set(cacheKey, formatter);
  }
  // K2D has no glyph for the narrow no-break space before AM and PM.
  return formatter.format(parseDate(value)).replace(/\u202F/g, '\u00A0');
}
