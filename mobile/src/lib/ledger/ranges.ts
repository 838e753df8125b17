import { addDays, type Day, indexOnOrBefore } from '@stock-research/market/day';
import type { History, Quote } from '@stock-research/market/schemas';
import { shiftMonths } from '../calendar';
import type { ValueHistory } from './valueHistory';

export const RANGES = ['1M', '6M', 'YTD', '1Y', '5Y', 'All'] as const;
export type Range = (typeof RANGES)[number];

const MONTHS_BACK = { '1M': 1, '6M': 6, '1Y': 12, '5Y': 60 };

/** The day whose closing value a range is measured from. */
function baseDay(range: Exclude<Range, 'All'>, lastDay: Day): Day {
  if (range === 'YTD') return addDays(`${lastDay.slice(0, 4)}-01-01`, -1);
  return shiftMonths(lastDay, -MONTHS_BACK[range]);
}

/** The end of a history. Its opening value stands as the first day's deposit, so that returns count from there. */
export function withinRange(history: ValueHistory, range: Range): ValueHistory {
  const lastDay = history.days.at(-1);
  if (range === 'All' || lastDay === undefined) return history;
  const base = baseDay(range, lastDay);
  const start = indexOnOrBefore(history.days, base);
  if (start < 0) return history;
  return {
    days: [base, ...history.days.slice(start + 1)],
    value: history.value.slice(start),
    cash: history.cash.slice(start),
    paidIn: history.paidIn.slice(start),
    deposits: [history.value[start]!, ...history.deposits.slice(start + 1)],
    withdrawals: [0, ...history.withdrawals.slice(start + 1)],
    atCost: history.atCost,
  };
}

/** The last value less the money put in, which is never a gain. */
export function gainOver({ value, deposits, withdrawals }: ValueHistory): number {
  return deposits.reduce((gain, amount, index) => gain - amount + withdrawals[index]!, value.at(-1) ?? 0);
}

/** How closely a quote's previous close must match the last close for the quote to be the next day's price. */
const SAME_CLOSE = 1e-3;

/** Prices with dividends where known, up to the latest quote, since the portfolio's last point is live too. */
function benchmarkPrices(history: History, quote: Quote | undefined): { dates: Day[]; prices: number[] } {
  const { dates, close } = history;
  const prices = history.adjClose ?? close;
  if (!quote || dates.length === 0 || quote.exchangeDate <= dates.at(-1)!) return { dates, prices };
  const previousClose = quote.price - quote.change;
  if (Math.abs(previousClose / close.at(-1)! - 1) > SAME_CLOSE) return { dates, prices };
  return {
    dates: [...dates, quote.exchangeDate],
    prices: [...prices, (prices.at(-1)! * quote.price) / previousClose],
  };
}

/**
 * The same deposits and withdrawals, put into the benchmark at each day's close. Money waits as cash until the
 * benchmark has a price, and a withdrawal of more than it is worth leaves a debt that neither grows nor shrinks.
 */
export function followBenchmark(history: ValueHistory, benchmark: History, quote?: Quote): ValueHistory {
  const { dates, prices } = benchmarkPrices(benchmark, quote);
  let worth = 0;
  let lastPrice: number | undefined;
  const value = history.days.map((day, index) => {
    const price = prices[indexOnOrBefore(dates, day)];
    if (price && lastPrice && worth > 0) worth *= price / lastPrice;
    lastPrice = price;
    worth += history.deposits[index]! - history.withdrawals[index]!;
    return worth;
  });
  return { ...history, value };
}
