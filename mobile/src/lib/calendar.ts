import type { Day } from '@stock-research/market/day';
import { addMonths } from 'date-fns/addMonths';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';

/** The calendar day on which `date` falls in the device's time zone. */
export function localDay(date: Date): Day {
  return formatISO(date, { representation: 'date' });
}

export function shiftMonths(day: Day, months: number): Day {
  return localDay(addMonths(parseISO(day), months));
}

export function mondayOf(day: Day): Day {
  return localDay(startOfISOWeek(parseISO(day)));
}

export const yearOf = (day: Day): string => day.slice(0, 4);

export function yearSpan(year: number | string): { from: Day; to: Day } {
  return { from: `${year}-01-01`, to: `${year}-12-31` };
}

export const MONTHS_IN = { monthly: 1, quarterly: 3, yearly: 12 };
