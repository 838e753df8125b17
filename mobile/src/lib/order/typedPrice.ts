import { ratioFactor, relativeGap } from '@stock-research/market/splitRatio';
import type { Trade } from '../records/transaction';
import { DAY_RANGE, isSplitLike, TYPED_PRICE_TOLERANCE } from '../splits/agreement';
import { type MarketFacts, reportedSplits } from '../splits/reported';
import { isTrade } from '../records/transactionTypes';
import type { SymbolBook } from '../splits/symbolBook';
import type { Fill } from './fill';

const FAR_FROM_MARKET = 0.1;

export type PriceDoubt =
  | { kind: 'far' }
  /** The price is off as it would be across a split that is not known. It says nothing of the ratio. */
  | { kind: 'unknownSplit' }
  /** The price is as traded, though the symbol's other trades are in the shares after the known splits `ratio`. */
  | { kind: 'asTraded'; ratio: string }
  /** The price would fit today's shares, though the trade is dated before the known splits `ratio`. */
  | { kind: 'todaysShares'; ratio: string };

/** Compares a typed price with what "Use quote" would fill. */
export function doubtPrice(price: string, market: Fill): PriceDoubt | null {
  const factor = Number(price) / Number(market.fields.price);
  const fits = (expected: number, tolerance: number): boolean =>
    relativeGap(factor, expected) < Math.min(tolerance, relativeGap(factor, 1)) &&
    relativeGap(factor, 1) > FAR_FROM_MARKET;
  const { splitRatio, skippedRatio } = market;
  if (!market.quote && splitRatio && fits(1 / ratioFactor(splitRatio), TYPED_PRICE_TOLERANCE)) {
    return { kind: 'todaysShares', ratio: splitRatio };
  }
  if (skippedRatio && fits(ratioFactor(skippedRatio), DAY_RANGE))
    return { kind: 'asTraded', ratio: skippedRatio };
  if (market.mayLackSplits && isSplitLike(factor)) return { kind: 'unknownSplit' };
  return Math.abs(factor - 1) > FAR_FROM_MARKET ? { kind: 'far' } : null;
}

/** A trade can stay in today's shares only where nothing else of its symbol is counted in older ones. */
export function canStayInTodaysShares(
  book: SymbolBook,
  facts: MarketFacts,
  { id, date }: Pick<Trade, 'id' | 'date'>,
): boolean {
  const lastSplitDay = reportedSplits(facts).at(-1)?.date ?? date;
  const hasOlderShares = book.rows.some((row) => isTrade(row) && row.id !== id && row.date < lastSplitDay);
  return !hasOlderShares && !book.splits.some((split) => split.date > date);
}
