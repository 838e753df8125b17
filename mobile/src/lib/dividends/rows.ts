import type { Day } from '@stock-research/market/day';
import { minorUnitOf, ONE, proportion, toUnits, type Units, unitsText } from '../ledger/units';
import type { RowDraft } from '../records/collections';
import type { Dismissal, Dividend, Trade, Transaction } from '../records/transaction';
import { symbolOf } from '../records/transactionTypes';

/** A dividend that knows which reported one it is. */
export type Answer = Dividend & { symbol: string; exDate: Day };
/** One whose amount still follows the trades that earned it. */
export type Following = Answer & { shares: string; perShare: string };

export const isAnswer = (tx: Transaction): tx is Answer =>
  tx.type === 'dividend' && Boolean(tx.symbol && tx.exDate);
export const isFollowing = (tx: Transaction): tx is Following => isAnswer(tx) && tx.perShare !== undefined;
export const isReinvestment = (tx: Transaction): tx is Trade & { reinvests: Day } =>
  tx.type === 'buy' && tx.reinvests !== undefined;

/** For telling whether a row has changed. Figures that follow the trades are worked out again, and do not count. */
export const asEntered = (tx: Transaction): Transaction | string =>
  isFollowing(tx) || isReinvestment(tx) ? tx.id : tx;

/** A reset makes the dividends that were kept out before it due again. */
export const inForce = (dismissals: readonly Dismissal[], period: number): Dismissal[] =>
  dismissals.filter(({ period: since = period }) => since >= period);

/** Also the id of the row that records it, the same everywhere, so that two browser tabs record it once. */
export const payoutKey = (symbol: string, exDate: Day): string => `dividend:${symbol}:${exDate}`;

/** Undefined where it rounds to nothing. */
export function earnedBy(
  held: Units,
  symbol: string,
  exDate: Day,
  perShare: string,
  currency: string,
): RowDraft<Following> | undefined {
  const amount = proportion(toUnits(perShare), held, ONE, minorUnitOf(currency));
  if (amount === 0n) return undefined;
  const figures = { amount: unitsText(amount), shares: unitsText(held), perShare };
  return { id: payoutKey(symbol, exDate), type: 'dividend', symbol, date: exDate, exDate, ...figures };
}

/**
 * The buy that spends a dividend at `price`, without a fee. Undefined where that buys nothing, or where one of the
 * splits, renames and write-offs in `events` has done away with the shares that the price is for.
 */
export function reinvestment(
  { id, symbol, date, exDate, amount }: RowDraft<Answer>,
  price: string,
  events: readonly Transaction[],
): RowDraft<Trade> | undefined {
  const comesBetween = (tx: Transaction): boolean =>
    symbolOf(tx) === symbol &&
    tx.date <= date &&
    (tx.type === 'split' ? tx.date > exDate : tx.date >= exDate);
  if (events.some(comesBetween)) return undefined;
  const qty = toUnits(price) > 0n ? (toUnits(amount) * ONE) / toUnits(price) : 0n;
  if (qty === 0n) return undefined;
  const figures = { qty: unitsText(qty), price, fee: '0', marketPrice: price };
  return {
    id: `${id}:buy`,
    type: 'buy',
    symbol,
    date,
    ...figures,
    reinvests: exDate,
    ...(date !== exDate && { marketDay: exDate }),
  };
}
