import { addDays, type Day, dayFromNumber, dayNumber, weekdaysBetween } from '@stock-research/market/day';

/** Trading days over which a close stands in for a missing one. */
export const MAX_CARRIED_DAYS = 5;

const [MONDAY, THURSDAY, SATURDAY, SUNDAY] = [0, 3, 5, 6];
const NEW_YORK_CLOSURES =
  '1994-04-27 2001-09-11 2001-09-12 2001-09-13 2001-09-14 2004-06-11 2007-01-02 2012-10-29 2012-10-30 2018-12-05 2025-01-09';

const weekdayOf = (day: Day): number => (((dayNumber(day) + 3) % 7) + 7) % 7;
const onOrAfter = (day: Day, weekday: number): Day => addDays(day, (weekday - weekdayOf(day) + 7) % 7);

function nearestWeekday(day: Day): Day {
  return addDays(day, Number(weekdayOf(day) === SUNDAY) - Number(weekdayOf(day) === SATURDAY));
}

/** Gauss's rule for Easter, which holds from 1900 to 2099. */
function goodFriday(year: number): Day {
  const toFullMoon = (19 * (year % 19) + 24) % 30;
  const isEarly = toFullMoon === 29 || (toFullMoon === 28 && year % 19 > 10);
  const fullMoon = dayNumber(`${year}-03-21`) + toFullMoon - Number(isEarly);
  return addDays(onOrAfter(dayFromNumber(fullMoon + 1), SUNDAY), -2);
}

function newYorkHolidays(year: number): Day[] {
  const mondays = [...(year >= 1998 ? ['01-15'] : []), '02-15', '05-25', '09-01'];
  const fixed = ['01-01', ...(year >= 2022 ? ['06-19'] : []), '07-04', '12-25'];
  return [
    ...mondays.map((earliest) => onOrAfter(`${year}-${earliest}`, MONDAY)),
    // A New Year's Day on a Saturday closes nothing.
    ...fixed.map((day) => nearestWeekday(`${year}-${day}`)).filter((day) => !day.endsWith('12-31')),
    onOrAfter(`${year}-11-22`, THURSDAY),
    goodFriday(year),
    ...NEW_YORK_CLOSURES.split(' ').filter((day) => day.startsWith(String(year))),
  ];
}

/** Of other exchanges, only what nearly all of them keep is known. */
function holidaysOf(year: number, currency: string): Day[] {
  if (currency === 'USD') return newYorkHolidays(year);
  return [`${year}-01-01`, goodFriday(year), `${year}-12-25`].filter((day) => weekdayOf(day) < SATURDAY);
}

/** Whether the market of a symbol quoted in `currency` trades on at most `most` days after `from`, up to and including `to`. */
export function isWithinTradingDays(from: Day, to: Day, most: number, currency: string): boolean {
  const excess = weekdaysBetween(from, to) - most;
  if (excess <= 0 || excess > MAX_CARRIED_DAYS) return excess <= 0;
  const years = new Set([from, to].map((day) => Number(day.slice(0, 4))));
  const holidays = [...years].flatMap((year) => holidaysOf(year, currency));
  return holidays.filter((day) => day > from && day <= to).length >= excess;
}
