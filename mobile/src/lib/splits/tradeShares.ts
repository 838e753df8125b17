import type { Day } from '@stock-research/market/day';
import { ratioFactor } from '@stock-research/market/splitRatio';
import { judgeSplits } from './judgeSplits';
import { factorAcross, recordedFactor } from './recordedFactor';
import { type MarketFacts, unrecordedSplits } from './reported';
import type { SymbolBook } from './symbolBook';

export interface TradeShares {
  /** Turns a price in the market's shares of `priceDay` into the price of one share of the trade. */
  factor: number;
  /** The later splits that are not undone, as one factor, because the ledger counts this symbol in the shares after them. */
  skipped: number;
}

/** The shares that a new trade on `date` is counted in, once its reported splits have joined it. */
export function tradeShares(book: SymbolBook, facts: MarketFacts): (priceDay: Day, date: Day) => TradeShares {
  const { leftOut } = judgeSplits(book, facts);
  const recorded = recordedFactor(book, facts);
  const unrecorded = unrecordedSplits(book, facts);
  return (priceDay, date) => {
    const shares = { factor: recorded(priceDay, date), skipped: 1 };
    for (const split of unrecorded) {
      const isLeftOut = leftOut.some((other) => other.date === split.date && other.ratio === split.ratio);
      if (isLeftOut && split.date > date) shares.skipped *= ratioFactor(split.ratio);
      else shares.factor *= factorAcross(split.ratio, split.date <= priceDay, split.date <= date);
    }
    return shares;
  };
}
