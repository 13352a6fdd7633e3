import { addDays, type CalendarDate, isCalendarDate } from '../calendar';
import { DATE_ORDERS, type DateOrder } from './roster';

/** The date that a text means in each order, or null where that order gives no valid date. */
export type DateReadings = Record<DateOrder, CalendarDate | null>;

// prettier-ignore
const MONTH_NAMES = [
  'january', 'february', 'march', 'april', 'may', 'june',
  'july', 'august', 'september', 'october', 'november', 'december',
];

/** A date cell that has lost its format shows the number of days since this date. */
const SPREADSHEET_EPOCH = '1899-12-30';
const SPREADSHEET_SERIAL = /^[3-6]\d{4}(\.\d+)?$/;

const LEADING_WEEKDAY = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*/;
const TRAILING_TIME = /(t| | at )\d{1,2}:\d\d.*$/;

function splitDateParts(text: string): string[] {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(LEADING_WEEKDAY, '')
    .replace(TRAILING_TIME, '')
    .replace(/(\d)(st|nd|rd|th)( of)?\b/, '$1')
    .replace(/^(\d{4})(\d\d)(\d\d)$/, '$1 $2 $3')
    .split(/[\s,./年月日-]+/)
    .filter(Boolean);
}

/** `month` is a number, or at least three letters of an English name. */
function buildDate(year: string, month: string, day: string): CalendarDate | null {
  const monthIndex = MONTH_NAMES.findIndex((name) => month.length >= 3 && name.startsWith(month));
  const date = [
    year.length === 2 ? `20${year}` : year,
    (monthIndex >= 0 ? String(monthIndex + 1) : month).padStart(2, '0'),
    day.padStart(2, '0'),
  ].join('-');
  return isCalendarDate(date) ? date : null;
}

export function parseDateReadings(text: string): DateReadings {
  if (SPREADSHEET_SERIAL.test(text)) {
    const date = addDays(SPREADSHEET_EPOCH, Math.floor(Number(text)));
    return { monthFirst: date, dayFirst: date };
  }
  const [first, second, third, ...extraParts] = splitDateParts(text);
  if (!first || !second || !third || extraParts.length > 0) {
    return { monthFirst: null, dayFirst: null };
  }
  const monthFirst = buildDate(third, first, second);
  const dayFirst = buildDate(third, second, first);
  const dependsOnOrder = /^\d\d?$/.test(first) && /^\d\d?$/.test(second);
  if (dependsOnOrder) return { monthFirst, dayFirst };

  const date =
    monthFirst ?? dayFirst ?? (first.length === 4 ? buildDate(first, second, third) : null);
  return { monthFirst: date, dayFirst: date };
}

export function isAmbiguousDate({ monthFirst, dayFirst }: DateReadings): boolean {
  return monthFirst !== null && dayFirst !== null && monthFirst !== dayFirst;
}

/** The order that dates such as 03/15/2027 prove. Null if none does, or if they disagree. */
export function detectDateOrder(dates: DateReadings[]): DateOrder | null {
  const validDates = dates.filter(({ monthFirst, dayFirst }) => monthFirst ?? dayFirst);
  const [order, otherOrder] = DATE_ORDERS.filter((candidate) =>
    validDates.every((readings) => readings[candidate]),
  );
  return order && !otherOrder ? order : null;
}
