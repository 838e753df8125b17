import { type Day, indexOnOrBefore } from '@stock-research/market/day';
import type { History } from '@stock-research/market/schemas';
import { isWithinTradingDays, MAX_CARRIED_DAYS } from '../tradingDays';

export interface DayClose {
  day: Day;
  close: number;
}

/** That day's split-adjusted close, or the last one up to five trading days before it. */
export function closeOn({ dates, close, currency }: History, date: Day): DayClose | undefined {
  const index = indexOnOrBefore(dates, date);
  const day = dates[index];
  if (day === undefined) return undefined;
  if (day !== date && !isWithinTradingDays(day, date, MAX_CARRIED_DAYS, currency)) return undefined;
  return close[index]! > 0 ? { day, close: close[index]! } : undefined;
}
