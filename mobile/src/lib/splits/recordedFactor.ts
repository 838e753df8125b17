import type { Day } from '@stock-research/market/day';
import { ratioFactor } from '@stock-research/market/splitRatio';
import { isSameSplit, type MarketFacts, reportedSplits } from './reported';
import type { SymbolBook } from './symbolBook';

/** What a price is multiplied by for one split, given whether the price and the shares come after it. */
export function factorAcross(ratio: string, priceIsAfter: boolean, sharesAreAfter: boolean): number {
  return ratioFactor(ratio) ** (Number(priceIsAfter) - Number(sharesAreAfter));
}

/**
 * The factor that turns a price in the market's shares of `priceDay` into the price of one share as
 * the ledger counts them on `ledgerDay`, through the recorded splits.
 */
export function recordedFactor(
  book: SymbolBook,
  facts: MarketFacts,
): (priceDay: Day, ledgerDay: Day) => number {
  const reported = reportedSplits(facts);
  // Prices change on the reported day, also where the ledger has the split a few days off.
  const splits = book.splits.map((split) => ({
    ...split,
    marketDate: reported.find((other) => isSameSplit(split, other, facts.history))?.date ?? split.date,
  }));
  return (priceDay, ledgerDay) =>
    splits.reduce(
      (factor, { ratio, date, marketDate }) =>
        factor * factorAcross(ratio, marketDate <= priceDay, date <= ledgerDay),
      1,
    );
}
