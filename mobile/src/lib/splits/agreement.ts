import { weekdaysBetween } from '@stock-research/market/day';
import { nearestSplitRatio, ratioFactor, relativeGap } from '@stock-research/market/splitRatio';
import type { Trade } from '../records/transaction';
import { closeOn } from './closeOn';
import { recordedFactor } from './recordedFactor';
import { lastDayOf, type MarketFacts, sharesDayOf, type UnrecordedSplit, unrecordedSplits } from './reported';
import type { SymbolBook } from './symbolBook';

/** How far a price from within a day may be from that day's close. */
const DAY_RANGE = 0.15;
/** A trade's own price is weaker evidence than a kept market price: it may be made up. */
export const TYPED_PRICE_TOLERANCE = 0.08;
/** Two copies of one close differ only by rounding. */
const SAME_CLOSE = 0.002;

/** How one trade's shares relate to the source's history. */
export interface Agreement {
  /** The source's close for the trade's day through the recorded splits, where it has one. */
  close: number | undefined;
  /** The split factor that the ledger lacks for this trade: 1 where the two agree. */
  factor: number;
  /** The unrecorded splits that the trade's shares come from before. */
  predates: readonly UnrecordedSplit[];
}

function productOf(splits: readonly UnrecordedSplit[]): number {
  return splits.reduce((product, split) => product * ratioFactor(split.ratio), 1);
}

export function keptPriceOf(trade: Trade): number {
  return Number(trade.marketPrice ?? trade.price);
}

/** Shares are as traded, or as of some later day, so the splits that they predate are always the latest few. */
function splitsExplaining(observed: number, later: UnrecordedSplit[]): UnrecordedSplit[] | undefined {
  const tails = [...later.map((_, start) => later.slice(start)), []];
  const gapOf = (tail: UnrecordedSplit[]): number => relativeGap(observed, productOf(tail));
  const nearest = tails.reduce((best, tail) => (gapOf(tail) < gapOf(best) ? tail : best));
  if (gapOf(nearest) <= SAME_CLOSE) return nearest;
  if (gapOf(later) <= DAY_RANGE) return later;
  return gapOf(nearest) <= DAY_RANGE ? nearest : undefined;
}

/** Compares the market price that a trade keeps with the source's close for that day. */
export function agreementOf(book: SymbolBook, facts: MarketFacts): (trade: Trade) => Agreement {
  const { history } = facts;
  const lastDay = lastDayOf(history) ?? '';
  const sharesDay = sharesDayOf(history);
  const recorded = recordedFactor(book, facts);
  const unrecorded = unrecordedSplits(book, facts);

  function closeFor(trade: Trade): number | undefined {
    const day = trade.marketDay ?? trade.date;
    // Until the day's own close is in, the one before it proves nothing.
    if (!history || !lastDay || weekdaysBetween(lastDay, day) > 0) return undefined;
    const found = closeOn(history, day);
    return found && found.close * recorded(sharesDay, trade.date);
  }

  return (trade) => {
    const later = unrecorded.filter((split) => split.date > trade.date);
    const inHistory = later.filter((split) => split.date <= sharesDay);
    const close = closeFor(trade);
    const asTraded = { close, factor: productOf(inHistory.filter((s) => !s.overruled)), predates: later };
    if (close === undefined) return asTraded;

    const observed = keptPriceOf(trade) / close;
    const explained = splitsExplaining(observed, inHistory);
    if (explained) {
      return {
        close,
        factor: productOf(explained),
        predates: later.slice(inHistory.length - explained.length),
      };
    }
    const ratio = nearestSplitRatio(observed, trade.marketPrice ? DAY_RANGE : TYPED_PRICE_TOLERANCE);
    return ratio ? { close, factor: ratioFactor(ratio), predates: [] } : asTraded;
  };
}
