import type { ReportedSplit } from '@stock-research/market/schemas';
import { ratioOfFactor, ratioParts } from '@stock-research/market/splitRatio';
import { afterSplit, toUnits, unitsText } from '../ledger/units';
import { Decimal, QUANTITY_DECIMALS } from '../money';
import type { ChangeDraft } from '../records/collections';
import type { Trade } from '../records/transaction';
import { dismissalOf } from './joinSplits';
import type { SplitQuestion } from './questions';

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
    qty: unitsText(afterSplit(toUnits(trade.qty), ratio)),
    price: priceAfterSplit(trade.price, ratio),
  };
}

/** The change that settles a question for which the splits are known. Null where the investor has to tell them. */
export function knownRemedy(question: SplitQuestion, id: string): ChangeDraft | null {
  if (question.kind === 'unrecorded') {
    return { put: { transactions: [{ id, type: 'split', symbol: question.symbol, ...question.split }] } };
  }
  if (question.kind !== 'mixed') return null;
  const transactions = question.trades.map(({ trade, factor }) => {
    const ratio = ratioOfFactor(factor) ?? '1:1';
    return {
      ...restated(trade, ratio),
      marketPrice: trade.marketPrice && priceAfterSplit(trade.marketPrice, ratio),
    };
  });
  return { put: { transactions } };
}

/** The change that records "my share count is right": from now on the trades keep the source's prices. */
export function keepShares(question: SplitQuestion, newId: () => string): ChangeDraft {
  const { symbol, trades } = question;
  const transactions = trades.flatMap(({ trade, close }) =>
    close === undefined ? [] : [{ ...trade, marketPrice: storable(new Decimal(close)) }],
  );
  const declined = [
    ...('split' in question ? [question.split] : []),
    ...trades.flatMap(({ predates }) => predates),
  ];
  const byDay = new Map<string, ReportedSplit>(declined.map((split) => [split.date, split]));
  return {
    put: {
      transactions,
      dismissals: [...byDay.values()].map((split) => dismissalOf(symbol, split, newId())),
    },
  };
}
