import { addDays, dayNumber, type Day } from '@stock-research/market/day';

const newYorkZone = new Intl.DateTimeFormat('en-US', { timeZone: 'America/New_York', timeZoneName: 'short' });

/** Monday is 0. */
export function weekdayOf(day: Day): number {
  return (((dayNumber(day) + 3) % 7) + 7) % 7;
}

export function mondayOf(day: Day): Day {
  return addDays(day, -weekdayOf(day));
}

/** Hours behind UTC at midday. Clocks change on Sunday nights, when no market is open. */
export function newYorkHoursBehind(day: Day): number {
  return newYorkZone.format(new Date(`${day}T17:00:00Z`)).endsWith('EDT') ? 4 : 5;
}

/** Writes minutes after midnight on that day as an instant with New York's offset. */
export function newYorkClock(day: Day): (minuteOfDay: number) => string {
  const offset = `-0${newYorkHoursBehind(day)}:00`;
  const twoDigits = (value: number): string => String(Math.floor(value)).padStart(2, '0');
  return (minute) => `${day}T${twoDigits(minute / 60)}:${twoDigits(minute % 60)}:00${offset}`;
}

export const OPENING_MINUTE = 9 * 60 + 30;
export const CLOSING_MINUTE = 16 * 60;
