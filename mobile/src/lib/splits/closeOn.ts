import { type Day, indexOnOrBefore, weekdaysBetween } from '@stock-research/market/day';
import type { History } from '@stock-research/market/schemas';

const MAX_CLOSE_AGE_TRADING_DAYS = 5;

export interface DayClose {
  day: Day;
  close: number;
}

/** That day's split-adjusted close, or the last one up to five trading days before it. */
export function closeOn({ dates, close }: History, date: Day): DayClose | undefined {
  const index = indexOnOrBefore(dates, date);
  const day = dates[index];
  if (day === undefined || weekdaysBetween(day, date) > MAX_CLOSE_AGE_TRADING_DAYS) return undefined;
  return close[index]! > 0 ? { day, close: close[index]! } : undefined;
}
