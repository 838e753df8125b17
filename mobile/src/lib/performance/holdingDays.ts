import { addDays, type Day } from '@stock-research/market/day';
import type { Position } from '../ledger/types';
import { toFloat } from '../ledger/units';
import type { DatedRows, NameOf } from './cashDays';
import {
  type Calendar,
  clipSpans,
  type Closes,
  dailyPrices,
  NO_PRICES,
  type PriceGap,
  type Span,
} from './prices';

/** A holding as one day's rows left it. */
export interface DayEnd {
  day: number;
  position: Position;
}

export interface HoldingDays {
  /** Its latest name. */
  symbol: string;
  /** At each day's close, and 0 while it is not held. Inside a gap it is the last close, or else the cost. */
  values: Float64Array;
  held: Span[];
  gaps: PriceGap[];
  lastClose?: Day;
}

/** By latest name in the order first held, and within it by the symbol that the shares were held under. */
export function dayEndsByName(
  { rows, dayOfRow }: DatedRows,
  nameOf: NameOf,
): Map<string, Map<string, DayEnd[]>> {
  const byName = new Map<string, Map<string, DayEnd[]>>();
  rows.forEach(({ tx, positions }, row) => {
    const day = dayOfRow[row]!;
    for (const position of positions) {
      const name = nameOf(position.symbol, tx.date);
      const ends = byName.get(name)?.get(position.symbol);
      const end = { day, position };
      if (ends) ends[ends[ends.length - 1]!.day === day ? ends.length - 1 : ends.length] = end;
      else if (position.qtyUnits > 0n)
        byName.set(name, (byName.get(name) ?? new Map()).set(position.symbol, [end]));
    }
  });
  return byName;
}

/** Each day's worth of all holdings, and by how much the previous close's shares would have been worth more. */
export interface HoldingTotals {
  value: Float64Array;
  untraded: Float64Array;
  /** Takes each holding's prices in turn, which halves what a large portfolio allocates. */
  scratch: Float64Array;
}

function addWorth(
  own: Float64Array,
  total: Float64Array,
  prices: Float64Array,
  shares: number,
  cost: number,
  first: number,
  until: number,
): void {
  for (let day = first; day < until; day++) {
    const price = prices[day]!;
    const worth = price > 0 ? shares * price : cost;
    own[day]! += worth;
    total[day]! += worth;
  }
}

/** Adds the daily worth of the shares under one symbol to their holding, and to the totals. */
export function addShares(
  holding: HoldingDays,
  { value: total, untraded, scratch }: HoldingTotals,
  calendar: Calendar,
  ends: readonly DayEnd[],
  closes: Closes | undefined,
): void {
  const { days } = calendar;
  const { symbol, values } = holding;
  const { prices, gaps, lastClose } = dailyPrices(calendar, closes ?? NO_PRICES, scratch);
  const held: Span[] = [];
  let shares = 0;
  let cost = 0;

  for (let index = 0; index < ends.length; index++) {
    const { day, position } = ends[index]!;
    const date = days[day]!;
    const sharesBefore = shares;
    const costBefore = cost;
    const isPriced = prices[day]! > 0;
    shares = position.qtyUnits === 0n ? 0 : toFloat(position.qtyUnits) * (closes?.factorOn(date) ?? 1);
    cost = isPriced ? 0 : toFloat(position.costUnits);
    untraded[day]! += isPriced ? (sharesBefore - shares) * prices[day]! : costBefore - cost;
    if (sharesBefore === 0 && shares > 0) held.push({ from: date, to: days.at(-1)! });
    if (sharesBefore > 0 && shares === 0) held.at(-1)!.to = addDays(date, -1);

    if (shares > 0) addWorth(values, total, prices, shares, cost, day, ends[index + 1]?.day ?? days.length);
  }
  const named = gaps.map((gap) => ({ ...gap, symbol }));
  holding.lastClose = lastClose;
  holding.held.push(...held);
  holding.gaps.push(...held.flatMap((span) => clipSpans(named, span)));
}
