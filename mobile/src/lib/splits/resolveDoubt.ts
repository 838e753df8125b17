import type { Day } from '@stock-research/market/day';
import { ratioParts } from '@stock-research/market/splitRatio';
import { afterSplit, toDecimal, toUnits } from '../ledger/units';
import { Decimal, QUANTITY_DECIMALS } from '../money';
import type { Change, ChangeDraft } from '../records/collections';
import type { Trade } from '../records/transaction';
import type { SplitDoubt } from './checkSplit';
import { dismissalOf } from './joinSplits';

const SMALLEST_PRICE = new Decimal(10).pow(-QUANTITY_DECIMALS);

function storable(price: Decimal): string {
  return Decimal.max(price.toDecimalPlaces(QUANTITY_DECIMALS), SMALLEST_PRICE).toString();
}

export function priceAfterSplit(price: string, ratio: string): string {
  const [newShares, oldShares] = ratioParts(ratio);
  return storable(new Decimal(price).times(oldShares).div(newShares));
}

/** The same trade counted in the shares after a split: more shares, each cheaper. */
export function restated<Figures extends Pick<Trade, 'qty' | 'price'>>(
  trade: Figures,
  ratio: string,
): Figures {
  return {
    ...trade,
    qty: toDecimal(afterSplit(toUnits(trade.qty), ratio)).toString(),
    price: priceAfterSplit(trade.price, ratio),
  };
}

/** The change that makes the ledger agree with the source. `date` is the user's choice for a split to record. */
export function remedyChange(doubt: SplitDoubt, id: string, date?: Day): ChangeDraft {
  const { symbol, ratio, remedy } = doubt;
  switch (remedy.kind) {
    case 'record': {
      const split = { id, ...remedy.moves, type: 'split', symbol, ratio, date: date ?? remedy.date } as const;
      return { put: { transactions: [split] } };
    }
    case 'remove':
      return { remove: { transactions: [remedy.split.id] } };
    case 'restate': {
      const transactions = doubt.trades.map(({ trade }) => ({
        ...restated(trade, ratio),
        marketPrice: trade.marketPrice && priceAfterSplit(trade.marketPrice, ratio),
      }));
      return { put: { transactions } };
    }
  }
}

/** The change that records "my share count is right": from now on the trades keep the source's prices. */
export function keepSharesChange({ symbol, reported, trades }: SplitDoubt, dismissalId: string): Change {
  const transactions = trades.flatMap(({ trade, close }) =>
    close === undefined ? [] : [{ ...trade, marketPrice: storable(new Decimal(close)) }],
  );
  return { put: { transactions, dismissals: reported ? [dismissalOf(symbol, reported, dismissalId)] : [] } };
}
