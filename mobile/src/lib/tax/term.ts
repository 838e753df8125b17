import { daysBetween, type Day } from '@stock-research/market/day';

export type Term = 'short' | 'long';

/** Long-term once held for more than `longTermDays`. */
export function termOf(openDate: Day, onDate: Day, longTermDays: number): Term {
  return daysBetween(openDate, onDate) > longTermDays ? 'long' : 'short';
}
