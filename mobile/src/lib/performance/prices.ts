import {
  addDays,
  type Day,
  dayNumber,
  daysBetween,
  earliest,
  indexOnOrAfter,
  indexOnOrBefore,
  latest,
} from '@stock-research/market/day';

export interface PriceSeries {
  dates: readonly Day[];
  close: readonly number[];
  /** Days on which the close jumps as if by a split that nobody has confirmed. */
  jumps?: readonly Day[];
}

/** `factorOn` turns a close into the price of a share as the ledger counts it that day. */
export interface Closes extends PriceSeries {
  factorOn(day: Day): number;
}

/** Both days are included. */
export interface Span {
  from: Day;
  to: Day;
}

/** Days on which a symbol's price is needed and not known. */
export interface PriceGap extends Span {
  symbol: string;
}

/** A symbol whose last close stands in for the days after it. */
export interface EndedPrices {
  symbol: string;
  lastClose: Day;
}

export interface Calendar {
  /** Every trading day and every day with a transaction, oldest first. */
  days: Day[];
  dayNumbers: number[];
  /** Indexes of the days on which some symbol has a close. */
  tradingDays: number[];
}

export interface DailyPrices {
  /** For each day of the calendar, the last close so far; NaN before the first. */
  prices: Float64Array;
  gaps: Span[];
  lastClose: Day | undefined;
}

/** Markets close for up to this long. A series may pause for that, plus twice its usual spacing. */
const LONGEST_HOLIDAY_DAYS = 10;
/** Files are often saved weeks apart. One that ends this much before the rest is still carried on, and named. */
const LONGEST_LAG_DAYS = 45;
const OLD_AFTER_DAYS = 7;

export const NO_PRICES: PriceSeries = { dates: [], close: [] };

/** The parts of `spans` that lie inside `within`. */
export function clipSpans<Item extends Span>(spans: readonly Item[], within: Span): Item[] {
  return spans
    .filter(({ from, to }) => from <= within.to && to >= within.from)
    .map((span) => ({ ...span, from: latest(span.from, within.from), to: earliest(span.to, within.to) }));
}

export function isPricedOn(gaps: readonly Span[], day: Day): boolean {
  return !gaps.some(({ from, to }) => from <= day && day <= to);
}

/** Nothing, unless the last close is over a week before `day`. */
export function endedBefore(day: Day, symbol: string, lastClose: Day | undefined): EndedPrices[] {
  return lastClose && daysBetween(lastClose, day) > OLD_AFTER_DAYS ? [{ symbol, lastClose }] : [];
}

/** Adds `more[first..last]` to the ascending `days`. Most symbols add nothing, which costs one comparison a day. */
function withDays(days: Day[], more: readonly Day[], first = 0, last = more.length - 1): Day[] {
  const missing: Day[] = [];
  let at = first > last ? 0 : Math.max(0, indexOnOrBefore(days, more[first]!));
  for (let index = first; index <= last; index++) {
    const day = more[index]!;
    if (days[at] !== day) while (at < days.length && days[at]! < day) at++;
    if (days[at] === day) at++;
    else missing.push(day);
  }
  return missing.length === 0 ? days : days.concat(missing).sort();
}

/** Where each of `some` stands among `days`. Both ascend. */
export function indexesOf(some: readonly Day[], days: readonly Day[]): number[] {
  const indexes: number[] = [];
  for (let index = 0; index < days.length; index++)
    if (days[index] === some[indexes.length]) indexes.push(index);
  return indexes;
}

/** From the first of the ascending `ownDays` to the last. */
export function calendarOf(ownDays: readonly Day[], series: readonly PriceSeries[]): Calendar {
  let trading: Day[] = [];
  for (const { dates } of series) {
    trading = withDays(
      trading,
      dates,
      indexOnOrAfter(dates, ownDays[0]!),
      indexOnOrBefore(dates, ownDays.at(-1)!),
    );
  }
  const days = withDays(trading, ownDays);
  return { days, dayNumbers: days.map(dayNumber), tradingDays: indexesOf(trading, days) };
}

/** The series must be one of those that the calendar was made from. `prices` is written over. */
export function dailyPrices(
  { days, dayNumbers, tradingDays }: Calendar,
  { dates, close, jumps = [] }: PriceSeries,
  prices: Float64Array = new Float64Array(days.length),
): DailyPrices {
  const [first, last] = [days[0]!, days.at(-1)!];
  const spacing = dates.length > 1 ? daysBetween(dates[0]!, dates.at(-1)!) / (dates.length - 1) : 0;
  const allowance = LONGEST_HOLIDAY_DAYS + 2 * spacing;
  const gaps: Span[] = jumps.map((day) => ({ from: day, to: day }));
  if (!dates[0] || dates[0] > first) gaps.push({ from: first, to: dates[0] ? addDays(dates[0], -1) : last });

  let next = indexOnOrAfter(dates, first);
  let price = close[next - 1] ?? NaN;
  let pricedOn = next > 0 ? dayNumber(dates[next - 1]!) : NaN;
  for (let day = 0; day < days.length; day++) {
    if (dates[next] === days[day]) {
      if (dayNumbers[day]! - pricedOn > allowance) {
        gaps.push({ from: addDays(dates[next - 1]!, 1), to: addDays(days[day]!, -1) });
      }
      price = close[next++]!;
      pricedOn = dayNumbers[day]!;
    }
    prices[day] = price;
  }
  // Where every series ends together, the source has ended, and the last closes stand as the latest prices.
  if (dayNumbers[tradingDays.at(-1) ?? -1]! - pricedOn > allowance + LONGEST_LAG_DAYS) {
    gaps.push({ from: addDays(dates[next - 1]!, 1), to: last });
  }
  return { prices, gaps: clipSpans(gaps, { from: first, to: last }), lastClose: dates[next - 1] };
}

/** The series with `price` as the close of `day`, unless it has a later close. */
export function withLatest<Series extends PriceSeries>(series: Series, day: Day, price: number): Series {
  const { dates, close } = series;
  const last = dates.at(-1) ?? '';
  if (last > day) return series;
  if (last < day) return { ...series, dates: dates.concat(day), close: close.concat(price) };
  return { ...series, close: close.slice(0, -1).concat(price) };
}
