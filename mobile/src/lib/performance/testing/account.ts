import type { Day } from '@stock-research/market/day';
import type { History } from '@stock-research/market/schemas';
import type { Ledger } from '../../ledger/types';
import { closesOf } from '../../valuation/pricing';
import { type DailyInputs, dailyValues, type DailyValues } from '../dailyValues';
import { withDividends } from '../marketInputs';
import { presetSpan } from '../periods';
import { reviewPeriod, type Review } from '../review';

/** Every history both prices holdings and can be compared with. */
export function dailyOf(
  ledger: Ledger,
  today: Day,
  histories: History[] = [],
  due?: DailyInputs['due'],
): DailyValues {
  const records = { transactions: ledger.rows.map((row) => row.tx), dismissals: [] };
  const compared = new Map(histories.map((one) => [one.symbol, withDividends(one, undefined, today)]));
  return dailyValues(ledger, { closes: closesOf(histories, records), compared, due }, today)!;
}

export function reviewOf(daily: DailyValues, from?: Day, to = daily.days.at(-1)!): Review {
  return reviewPeriod(daily, from ? { from, to } : presetSpan('All', to))!;
}
