import { dayFromNumber, type Day } from '../day';
import { plainHeading, type Cell } from './table';

/** The order of day, month and year in a date written with numbers alone. */
export type DateOrder = 'dmy' | 'mdy' | 'ymd';
const DATE_ORDERS: DateOrder[] = ['dmy', 'mdy', 'ymd'];

const MAX_DATE_LENGTH = 64;
const ISO_DAY = /^(\d{4})-(\d\d)-(\d\d)$/;
const YEAR_FIRST = /^(\d{4})(?:[-/.年 ] ?(\d\d?)[-/.月 ] ?(\d\d?)[.日]?|(\d\d)(\d\d))$/;
const THREE_NUMBERS = /^(\d\d?)[-/. ] ?(\d\d?)[-/. ] ?(\d{4}|\d\d?)$/;
const SPREADSHEET_SERIAL = /^(\d{5})(?:[.,]\d+)?$/;
const SERIAL_OF_1970 = 25_569;
const WEEKDAY = /^(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*\.?,? /i;
const CLOCK =
  /(?:^|T|,? +)(\d\d?):(\d\d)(?::(\d\d)(?:[.,]\d+)?)?\s?([AP]M)?\s?(Z|UTC|GMT|[-+]\d\d(?::?\d\d)?|[A-Z]{3,4})?$/i;

/** English first, then the German, French, Spanish, Italian, Dutch and Portuguese that differ from it. */
const MONTH_NAMES = [
  /^(jan|ene|gen)/,
  /^(feb|fev)/,
  /^(mar|mrz|maa|mrt)/,
  /^(apr|avr|abr)/,
  /^(may|mai|mag|mei)/,
  /^(jun|juin|giu)/,
  /^(jul|juil|lug)/,
  /^(aug|aou|ago)/,
  /^(sep|set)/,
  /^(oct|okt|ott|out)/,
  /^nov/,
  /^(dec|dez|dic)/,
];

function daysInMonth(year: number, month: number): number {
  if (month !== 2) return [4, 6, 9, 11].includes(month) ? 30 : 31;
  return year % 4 === 0 && (year % 100 !== 0 || year % 400 === 0) ? 29 : 28;
}

/** A two-digit year is the latest one that is not beyond next year. */
function fullYear(written: string, today: Day): number {
  if (written.length === 4) return Number(written);
  const nextYear = Number(today.slice(0, 4)) + 1;
  return written.length === 2 ? nextYear - ((nextYear - Number(written)) % 100) : NaN;
}

function isOnCalendar(year: number, month: number, day: number): boolean {
  return year >= 1800 && month >= 1 && month <= 12 && day >= 1 && day <= daysInMonth(year, month);
}

function dayOf(year: number, month: number, day: number): Day | null {
  if (!isOnCalendar(year, month, day)) return null;
  return `${year}-${String(month).padStart(2, '0')}-${String(day).padStart(2, '0')}`;
}

function readNamedMonth(text: string, today: Day): Day | null {
  const words = text.replace(/(\d)(st|nd|rd|th)\b|\b(of|de)\b/gi, '$1').match(/\d+|[^\d\s,./'-]+/g) ?? [];
  const numbers = words.filter((word) => /^\d/.test(word));
  if (words.length !== 3 || numbers.length !== 2) return null;
  const name = plainHeading(words.find((word) => !numbers.includes(word))!);
  const [day, year] = numbers[0]!.length === 4 ? numbers.reverse() : numbers;
  return dayOf(fullYear(year!, today), MONTH_NAMES.findIndex((month) => month.test(name)) + 1, Number(day));
}

/** The day as written: a time or zone after it never moves it. Null if the text is no date in that order. */
export function readDay(text: string, order: DateOrder, today: Day): Day | null {
  if (text.length > MAX_DATE_LENGTH) return null;
  const iso = ISO_DAY.exec(text);
  if (iso) return isOnCalendar(Number(iso[1]), Number(iso[2]), Number(iso[3])) ? text : null;

  const date = text.replace(CLOCK, '').replace(WEEKDAY, '');
  const yearFirst = YEAR_FIRST.exec(date);
  if (yearFirst) {
    const [year, month, day] = yearFirst.slice(1).filter(Boolean).map(Number);
    return dayOf(year!, month!, day!);
  }
  const numbers = THREE_NUMBERS.exec(date);
  if (numbers) {
    const part = (letter: string): string => numbers[order.indexOf(letter) + 1]!;
    return dayOf(fullYear(part('y'), today), Number(part('m')), Number(part('d')));
  }
  const serial = SPREADSHEET_SERIAL.exec(date);
  return serial ? dayFromNumber(Number(serial[1]) - SERIAL_OF_1970) : readNamedMonth(date, today);
}

/** The time that ends the text, as `THH:MM:SS` with its offset if one is written. */
export function readClock(text: string): string | null {
  const [, hours, minutes, seconds = '00', half, zone = ''] =
    CLOCK.exec(text.slice(0, MAX_DATE_LENGTH)) ?? [];
  if (!hours || !minutes) return null;
  const hour = half ? (Number(hours) % 12) + (/^p/i.test(half) ? 12 : 0) : Number(hours);
  if (hour > 23 || Number(minutes) > 59 || Number(seconds) > 59) return null;
  const offset = /^[-+]/.test(zone) ? `${zone.slice(0, 3)}:${zone.length > 3 ? zone.slice(-2) : '00'}` : '';
  const isUtc = /^(Z|UTC|GMT)$/i.test(zone);
  return `T${String(hour).padStart(2, '0')}:${minutes}:${seconds}${isUtc ? '+00:00' : offset}`;
}

/** `orders` holds more than one where the file does not settle it; `example` then reads differently in them. */
interface OrderFinding {
  orders: DateOrder[];
  example?: Cell;
}

/** One order for a whole file: those under which the most cells are dates, so one typo is named by its row. */
export function findDateOrders(cells: Iterable<Cell>, today: Day): OrderFinding {
  const numeric = [...cells].filter(({ text }) => !/^\d{4}/.test(text));
  const readings = DATE_ORDERS.map((order) => {
    const days = numeric.map(({ text }) => readDay(text, order, today));
    return { order, days, dateCount: days.filter(Boolean).length };
  });
  const mostDates = Math.max(...readings.map(({ dateCount }) => dateCount));
  const best = readings.filter(({ dateCount }) => dateCount === mostDates);
  const distinct = best.filter(({ days }, index) =>
    best.slice(0, index).every((earlier) => earlier.days.some((day, row) => day !== days[row])),
  );
  const differingReadings = (row: number): number => new Set(distinct.map(({ days }) => days[row])).size;
  const example =
    numeric.find((_, row) => distinct.length > 1 && differingReadings(row) === distinct.length) ??
    numeric.find((_, row) => differingReadings(row) > 1);
  return { orders: distinct.map(({ order }) => order), example };
}
