import { addDays, type Day, earliest } from '@stock-research/market/day';
import type { DailyValues } from '../performance/dailyValues';
import type { Span } from '../performance/prices';

/** The portfolio between two of its resets, and the days on which it was the portfolio. */
export interface Account extends Span {
  daily: DailyValues;
}

/** Takes them oldest first. Where a later one was backdated into an earlier one's days, it has those days. */
export function accountsOf(dailies: readonly DailyValues[]): Account[] {
  const accounts: Account[] = [];
  for (const daily of [...dailies].reverse()) {
    const [from, last] = [daily.days[0]!, daily.days.at(-1)!];
    const eve: Day = accounts[0] ? addDays(accounts[0].from, -1) : last;
    const to = earliest(eve, last);
    if (from <= to) accounts.unshift({ daily, from, to });
  }
  return accounts;
}
