import { nearestSplitRatio, ratioFactor, relativeGap } from '@stock-research/market/splitRatio';
import type { Trade } from '../records/transaction';
import { TYPED_PRICE_TOLERANCE } from '../splits/agreement';
import { type MarketFacts, reportedSplits } from '../splits/reported';
import { isTrade } from '../records/transactionTypes';
import { type SymbolBook } from '../splits/symbolBook';
import type { Fill } from './fill';

const FAR_FROM_MARKET = 0.1;

export type PriceDoubt =
  | { kind: 'far' }
  /** The price would fit shares from before a split that the ledger lacks. */
  | { kind: 'beforeSplit'; ratio: string }
  /** The price would fit today's shares, though the trade is dated before the known splits `ratio`. */
  | { kind: 'todaysShares'; ratio: string };

/** Compares a typed price with what "Use quote" would fill. */
export function doubtPrice(price: string, market: Fill): PriceDoubt | null {
  const factor = Number(price) / Number(market.fields.price);
  const undone = market.quote ? undefined : market.splitRatio;
  const fitsTodaysShares =
    undone !== undefined &&
    relativeGap(factor, 1 / ratioFactor(undone)) < Math.min(TYPED_PRICE_TOLERANCE, relativeGap(factor, 1)) &&
    relativeGap(factor, 1) > FAR_FROM_MARKET;
  if (fitsTodaysShares) return { kind: 'todaysShares', ratio: undone };
  const ratio = nearestSplitRatio(factor, TYPED_PRICE_TOLERANCE);
  if (ratio) return { kind: 'beforeSplit', ratio };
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
