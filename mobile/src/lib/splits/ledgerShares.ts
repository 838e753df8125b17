import { type Day, indexOnOrBefore } from '@stock-research/market/day';
import type { History, Quote } from '@stock-research/market/schemas';
import { agreementOf, isOwnTrade } from './agreement';
import { closeOn, type DayClose } from './closeOn';
import { recordedFactor } from './recordedFactor';
import { sharesDayOf } from './reported';
import type { SymbolBook } from './symbolBook';

const AFTER_EVERY_SPLIT: Day = '9999-12-31';
/** Drops the noise that multiplying floats adds, so that 0.3 ÷ 3 is 0.1. */
const SIGNIFICANT_DIGITS = 14;

function scaled(price: number, factor: number): number {
  return Number((price * factor).toPrecision(SIGNIFICANT_DIGITS));
}

/** A quote from before a recorded split, divided by it. */
export function quoteInLedgerShares(quote: Quote, book: SymbolBook, history?: History): Quote {
  const factor = recordedFactor(book, { quote, history })(quote.exchangeDate, AFTER_EVERY_SPLIT);
  if (factor === 1) return quote;
  const scale = (price: number): number => scaled(price, factor);
  return {
    ...quote,
    price: scale(quote.price),
    change: scale(quote.change),
    dayHigh: quote.dayHigh && scale(quote.dayHigh),
    dayLow: quote.dayLow && scale(quote.dayLow),
  };
}

/**
 * For each day, what turns a close of this history into the price of one share as the ledger counts them
 * on that day. It also undoes splits that the ledger rightly lacks, such as those after the last sell.
 */
export function closeFactors(history: History, book: SymbolBook): (day: Day) => number {
  const sharesDay = sharesDayOf(history);
  const recorded = recordedFactor(book, { history });
  const agreement = agreementOf(book, { history });
  const buys = book.rows.filter(isOwnTrade).filter(({ type }) => type === 'buy');
  const buyDays = buys.map((buy) => buy.date);
  const unrecordedByBuy: number[] = [];
  return (day) => {
    const index = Math.max(0, indexOnOrBefore(buyDays, day));
    const buy = buys[index];
    return recorded(sharesDay, day) * (buy ? (unrecordedByBuy[index] ??= agreement(buy).factor) : 1);
  };
}

/** The close of `date`, or the last one up to five trading days before, in the ledger's shares of `date`. */
export function closeInLedgerShares(history: History, book: SymbolBook, date: Day): DayClose | undefined {
  const found = closeOn(history, date);
  return found && { day: found.day, close: scaled(found.close, closeFactors(history, book)(date)) };
}
