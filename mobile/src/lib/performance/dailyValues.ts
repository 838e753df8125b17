import { type Day, indexOnOrBefore } from '@stock-research/market/day';
import type { Ledger } from '../ledger/types';
import { latestName, plannedNames, priceSymbolOn, renamesOf } from '../ledger/renames';
import { rowsOf } from '../ledger/replayOrder';
import { toFloat } from '../ledger/units';
import type { Flow } from '../returns/growth';
import { type CashDay, cashDaysOf, type Entry, type NameOf } from './cashDays';
import { addShares, dayEndsByName, type HoldingDays, type HoldingTotals } from './holdingDays';
import {
  type Calendar,
  calendarOf,
  type Closes,
  type DailyPrices,
  dailyPrices,
  indexesOf,
  type PriceSeries,
} from './prices';

export interface DailyInputs {
  /** Of the holdings. */
  closes: ReadonlyMap<string, Closes>;
  /** Prices with dividends, of every symbol in a benchmark or a target. */
  compared?: ReadonlyMap<string, PriceSeries>;
  /** Dividends that are due and not recorded. */
  due?: readonly { symbol: string; date: Day; amount: number }[];
  /** Holdings with an open question about a split. Not even their shares are known, from their first day on. */
  doubted?: readonly string[];
}

/** An account day by day, from which any period is cut. Floats: these are drawn and measured, never booked. */
export interface DailyValues extends Calendar {
  currency: string;
  /** Holdings + cash. */
  value: Float64Array;
  cash: Float64Array;
  /** The value plus what sold-out holdings are still to be paid. Returns are measured on it. */
  earned: Float64Array;
  flows: Required<Flow>[];
  holdings: HoldingDays[];
  entries: Entry[];
  /** The holding that a target's symbol stands for. */
  nameOf: NameOf;
  due: { day: number; symbol: string; amount: number }[];
  compared: ReadonlyMap<string, DailyPrices>;
}

function followCash(
  cashDays: readonly CashDay[],
  holdings: HoldingTotals,
): Pick<DailyValues, 'value' | 'cash' | 'earned' | 'flows'> {
  const { length } = holdings.value;
  const [value, cash, earned] = [
    new Float64Array(length),
    new Float64Array(length),
    new Float64Array(length),
  ];
  const flows: Required<Flow>[] = [];
  let owed = 0n;
  let cashAndOwed = 0n;
  cashDays.forEach((today, index) => {
    const { day, deposits, withdrawals, dividends } = today;
    if (deposits > 0n || withdrawals > 0n) {
      const carried = holdings.value[day]! + holdings.untraded[day]! + toFloat(cashAndOwed + dividends);
      flows.push({ day, cashIn: toFloat(deposits), cashOut: toFloat(withdrawals), carried });
    }
    owed += today.owed;
    cashAndOwed = today.cash + owed;
    const [held, withOwed] = [toFloat(today.cash), toFloat(cashAndOwed)];
    for (let at = day, until = cashDays[index + 1]?.day ?? length; at < until; at++) {
      value[at] = holdings.value[at]! + (cash[at] = held);
      earned[at] = holdings.value[at]! + withOwed;
    }
  });
  return { value, cash, earned, flows };
}

/** From the current period's first transaction to `lastDay`, or to its last transaction if that is later. Null if it has none. */
export function dailyValues(ledger: Ledger, inputs: DailyInputs, lastDay: Day): DailyValues | null {
  const { closes, compared = new Map<string, PriceSeries>(), due = [], doubted = [] } = inputs;
  const { currency } = ledger;
  const rows = rowsOf(ledger);
  if (rows[0]?.tx.type === 'reset') rows.shift();
  if (rows.length === 0) return null;
  const ownDays: Day[] = [];
  const ownDayOfRow = rows.map(
    ({ tx: { date } }) => (date === ownDays[ownDays.length - 1] ? ownDays.length : ownDays.push(date)) - 1,
  );
  if (lastDay > ownDays.at(-1)!) ownDays.push(lastDay);

  const calendar = calendarOf(ownDays, [...closes.values(), ...compared.values()]);
  const { days } = calendar;
  const ownIndexes = indexesOf(ownDays, days);
  const dated = { rows, dayOfRow: ownDayOfRow.map((own) => ownIndexes[own]!) };
  const column = (): Float64Array => new Float64Array(days.length);
  const totals = { value: column(), untraded: column(), scratch: column() };
  const renames = renamesOf(ledger);
  const nameOf: NameOf = (symbol, day) => (renames.length === 0 ? symbol : latestName(renames, symbol, day));
  const holdings = [...dayEndsByName(dated, nameOf)].map(([name, bySymbol]) => {
    const holding: HoldingDays = { symbol: name, values: column(), held: [], gaps: [] };
    for (const [symbol, ends] of bySymbol) {
      const pricedAs = priceSymbolOn(renames, symbol, days[ends[0]!.day]!, (name) => closes.get(name));
      addShares(holding, totals, calendar, ends, closes.get(pricedAs));
    }
    const since = holding.held[0]?.from;
    if (since && doubted.includes(name)) holding.gaps = [{ symbol: name, from: since, to: days.at(-1)! }];
    return holding;
  });
  const { cashDays, entries } = cashDaysOf(dated, nameOf);
  return {
    ...calendar,
    ...followCash(cashDays, totals),
    currency,
    holdings,
    entries,
    nameOf: plannedNames(ledger),
    due: due.map(({ date, symbol, amount }) => ({
      day: indexOnOrBefore(days, date),
      symbol: nameOf(symbol, date),
      amount,
    })),
    compared: new Map([...compared].map(([symbol, series]) => [symbol, dailyPrices(calendar, series)])),
  };
}
