/** A calendar day, `YYYY-MM-DD`. It has no time zone, and sorts as text. */
export type Day = string;

const MS_PER_DAY = 86_400_000;
const DAY_SHAPE = /^\d{4}-\d{2}-\d{2}$/;

/** Days since 1970-01-01. */
export function dayNumber(day: Day): number {
  return Date.parse(day) / MS_PER_DAY;
}

export function dayFromNumber(days: number): Day {
  return new Date(days * MS_PER_DAY).toISOString().slice(0, 10);
}

export function isDay(text: string): boolean {
  if (!DAY_SHAPE.test(text)) return false;
  const days = dayNumber(text);
  return !Number.isNaN(days) && dayFromNumber(days) === text;
}

export function addDays(day: Day, count: number): Day {
  return dayFromNumber(dayNumber(day) + count);
}

export function daysBetween(from: Day, to: Day): number {
  return dayNumber(to) - dayNumber(from);
}

/** Monday to Friday days after `from`, up to and including `to`; negative when `to` is earlier. */
export function weekdaysBetween(from: Day, to: Day): number {
  return weekdaysSinceEpoch(to) - weekdaysSinceEpoch(from);
}

function weekdaysSinceEpoch(day: Day): number {
  const sinceMonday = dayNumber(day) + 3;
  const weeks = Math.floor(sinceMonday / 7);
  return weeks * 5 + Math.min(sinceMonday - weeks * 7, 4);
}

/** Index of the last of the ascending `days` that is on or before `day`, or -1. */
export function indexOnOrBefore(days: ArrayLike<Day>, day: Day): number {
  let low = 0;
  let high = days.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (days[middle]! <= day) low = middle + 1;
    else high = middle;
  }
  return low - 1;
}

/** Index of the first of the ascending `days` that is on or after `day`, or their length. */
export function indexOnOrAfter(days: ArrayLike<Day>, day: Day): number {
  const index = indexOnOrBefore(days, day);
  return days[index] === day ? index : index + 1;
}

export const earliest = (...days: Day[]): Day => days.reduce((a, b) => (b < a ? b : a));
export const latest = (...days: Day[]): Day => days.reduce((a, b) => (b > a ? b : a));
