import { type Day, weekdaysBetween } from '@stock-research/market/day';
import type { ReportedSplit } from '@stock-research/market/schemas';
import { nearestSplitRatio, ratioFactor, relativeGap } from '@stock-research/market/splitRatio';
import type { Trade, Transaction } from '../records/transaction';
import { isTrade } from '../records/transactionTypes';
import { sourceOf } from './answers';
import { closeOn } from './closeOn';
import { recordedFactor } from './recordedFactor';
import {
  byDate,
  isSameSplit,
  lastDayOf,
  type MarketFacts,
  sharesDayOf,
  type UnrecordedSplit,
  unrecordedSplits,
} from './reported';
import type { SymbolBook } from './symbolBook';

/** How far a price from within a day may be from that day's close. */
export const DAY_RANGE = 0.15;
/** A trade's own price is weaker evidence than a kept market price: it may be made up. */
export const TYPED_PRICE_TOLERANCE = 0.08;
/** Two copies of one close differ only by rounding. */
const SAME_CLOSE = 0.002;
/** Several splits in a row can make any gap from here up. */
const ALWAYS_SPLIT_LIKE = relativeGap(1.75, 1);

/** Whether two prices of one day, `gap` times apart, are worth asking about. */
export function isSplitLike(gap: number, tolerance = TYPED_PRICE_TOLERANCE): boolean {
  return relativeGap(gap, 1) >= ALWAYS_SPLIT_LIKE || nearestSplitRatio(gap, tolerance) !== null;
}

/** Which shares a trade is counted in. */
interface Reading {
  /** What the ledger's count of its shares lacks to fit the source's prices: 1 where they agree. */
  factor: number;
  /** The unrecorded splits that its shares come from before. */
  predates: readonly UnrecordedSplit[];
}

/** How one trade's shares relate to the source's history. */
export interface Agreement extends Reading {
  /** The source's close for the trade's day through the recorded splits, where it has one. */
  close: number | undefined;
  /** No known split accounts for `factor`. It is then a bare quotient of prices, and never to be saved. */
  unexplained?: boolean;
}

export function productOf(splits: readonly ReportedSplit[]): number {
  return splits.reduce((product, split) => product * ratioFactor(split.ratio), 1);
}

/** A buy that reinvests a dividend is priced to fit the investor's own trades, so it is no evidence about splits. */
export const isOwnTrade = (tx: Transaction): tx is Trade => isTrade(tx) && tx.reinvests === undefined;

export function keptPriceOf(trade: Trade): number {
  return Number(trade.marketPrice ?? trade.price);
}

/** Shares are as traded, or as of some later day: one reading for each stretch between the later splits. */
function readingsOf(unrecorded: UnrecordedSplit[], recorded: ReportedSplit[]): Reading[] {
  const readings = [{ date: '' }, ...[...unrecorded, ...recorded].sort(byDate)].flatMap(({ date }) => {
    const predates = unrecorded.filter((split) => split.date > date);
    const countedTwice = productOf(recorded.filter((split) => split.date <= date));
    const isVisible = countedTwice === 1 || relativeGap(countedTwice, 1) > DAY_RANGE;
    return isVisible ? [{ factor: productOf(predates) / countedTwice, predates }] : [];
  });
  return [{ factor: 1, predates: [] }, ...readings];
}

function readingThatFits(observed: number, readings: Reading[]): Reading | undefined {
  const gapOf = ({ factor }: Reading): number => relativeGap(observed, factor);
  const asTraded = readings[1]!;
  const nearest = readings.reduce((best, reading) => (gapOf(reading) < gapOf(best) ? reading : best));
  if (gapOf(nearest) <= SAME_CLOSE) return nearest;
  return [asTraded, nearest].find((reading) => gapOf(reading) <= DAY_RANGE);
}

/** Compares a trade's prices with the source's close for that day. A price chooses among known splits only. */
export function agreementOf(book: SymbolBook, facts: MarketFacts): (trade: Trade) => Agreement {
  const { history } = facts;
  const lastDay = lastDayOf(history) ?? '';
  const sharesDay = sharesDayOf(history);
  const recorded = recordedFactor(book, facts);
  const unrecorded = unrecordedSplits(book, facts);
  const listed = history && sourceOf(history).splits;
  const isSourceBelieved =
    listed && book.splits.every((own) => listed.some((split) => isSameSplit(own, split, history)));

  function closeFor(trade: Trade, day: Day): number | undefined {
    // Until the day's own close is in, the one before it proves nothing.
    if (!history || !lastDay || (day > lastDay && weekdaysBetween(lastDay, day) > 0)) return undefined;
    const found = closeOn(history, day);
    return found && found.close * recorded(sharesDay, trade.date);
  }

  return (trade) => {
    const isInHistory = ({ date }: ReportedSplit): boolean => date > trade.date && date <= sharesDay;
    const later = unrecorded.filter((split) => split.date > trade.date);
    const inHistory = later.filter(isInHistory);
    const close = closeFor(trade, trade.marketDay ?? trade.date);
    const asTraded = { close, factor: productOf(inHistory.filter((s) => !s.overruled)), predates: later };
    if (close === undefined) return asTraded;

    const observed = keptPriceOf(trade) / close;
    if (later.length === 0 && relativeGap(observed, 1) <= DAY_RANGE) return asTraded;
    if (trade.marketPrice && trade.marketPrice !== trade.price) {
      // The market price was kept before the split was known, and the typed one was right all along.
      const typed = Number(trade.price) / (closeFor(trade, trade.date) ?? NaN);
      if (relativeGap(typed, asTraded.factor) < Math.min(DAY_RANGE, relativeGap(typed, observed)))
        return asTraded;
    }
    const reading = readingThatFits(observed, readingsOf(inHistory, book.splits.filter(isInHistory)));
    if (reading) {
      return {
        close,
        factor: reading.factor,
        predates: [...reading.predates, ...later.slice(inHistory.length)],
      };
    }
    const isInDoubt = trade.marketPrice
      ? isSplitLike(observed / asTraded.factor, DAY_RANGE)
      : !isSourceBelieved && isSplitLike(observed / asTraded.factor);
    if (!isInDoubt) return asTraded;
    return { close, factor: observed, predates: trade.marketPrice ? [] : later, unexplained: true };
  };
}
