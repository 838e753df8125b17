import { addDays, type Day, daysBetween, indexOnOrBefore } from '@stock-research/market/day';
import type { History, Quote } from '@stock-research/market/schemas';
import { ratioOfFactor } from '@stock-research/market/splitRatio';
import { Decimal, minorUnits, roundPrice } from '../money';
import type { PriceOrigin, Trade } from '../records/transaction';
import { sourceOf } from '../splits/answers';
import { closeOn } from '../splits/closeOn';
import { sharesDayOf } from '../splits/reported';
import type { SymbolBook } from '../splits/symbolBook';
import { tradeShares } from '../splits/tradeShares';
import { isWithinTradingDays } from '../tradingDays';
import { type QuoteStanding, standingOf } from './quoteAge';

const FLOAT_DIGITS = 14;

export interface FillContext {
  /** The portfolio's currency. */
  currency: string;
  /** The trade's date. */
  date: Day;
  sample: boolean;
}

/** What a trade keeps of its fill. */
type FilledFields = Required<Pick<Trade, 'price' | 'origin' | 'marketPrice'>> & Pick<Trade, 'marketDay'>;

export interface Fill {
  fields: FilledFields;
  /** The trading day that the price belongs to. */
  day: Day;
  /** Set where the price is a quote rather than a past close. */
  quote?: Quote;
  standing?: QuoteStanding;
  /** When the quote was asked for, where the fill outlives the cache's copy. */
  fetchedAt?: number;
  cached: boolean;
  /** Set where a quote is from before the last trading day. */
  ageInDays?: number;
  /** The splits, as one ratio, that the source's price was multiplied back through (a close) or divided by (a quote). */
  splitRatio?: string;
  /** Later splits could not be undone, so the price may be lower than what was paid that day. */
  inTodaysShares: boolean;
  /** Later splits, as one ratio, that stay in the price because the symbol's other trades are in today's shares. */
  skippedRatio?: string;
  /** The source cannot report splits, so there may be some that nobody has told. */
  mayLackSplits?: boolean;
}

export type NoFill =
  | { code: 'otherCurrency'; currency: string }
  | { code: 'noQuote' | 'noHistory' }
  | { code: 'beforeHistory'; firstDay: Day }
  | { code: 'closeTooOld'; lastDay: Day };

export type FillResult = { ok: true; fill: Fill } | { ok: false; reason: NoFill };

export function roundFill(price: number, currency: string): string {
  const rounded = roundPrice(new Decimal(price).toSignificantDigits(FLOAT_DIGITS), currency);
  return rounded.toFixed(Math.max(minorUnits(currency), rounded.decimalPlaces()));
}

function filledFields(price: number, origin: PriceOrigin, day: Day, context: FillContext): FilledFields {
  const filled = roundFill(price, context.currency);
  return {
    price: filled,
    origin: context.sample ? { ...origin, kind: 'sample' } : origin,
    marketPrice: filled,
    ...(day !== context.date && { marketDay: day }),
  };
}

function unlessZero(fill: Fill, code: 'noQuote' | 'noHistory'): FillResult {
  return Number(fill.fields.price) > 0 ? { ok: true, fill } : { ok: false, reason: { code } };
}

/** The fill with the label that its quote deserves at `now`. */
export function agedFill(fill: Fill, now: number): Fill {
  if (!fill.quote) return fill;
  const { origin } = fill.fields;
  const standing = standingOf(fill.quote, now);
  const kind = origin.kind === 'sample' ? origin.kind : fill.cached ? 'cached' : standing.kind;
  return { ...fill, standing, fields: { ...fill.fields, origin: { ...origin, kind } } };
}

/** The fill for a trade dated today. `cached` says that the quote could not be fetched just now. */
export function quoteFill(
  quote: Quote | undefined,
  book: SymbolBook,
  context: FillContext & { now: number; cached?: boolean; history?: History },
): FillResult {
  const { currency, date, now, cached = false, history } = context;
  if (!quote) return { ok: false, reason: { code: 'noQuote' } };
  if (quote.currency !== currency)
    return { ok: false, reason: { code: 'otherCurrency', currency: quote.currency } };

  const day = quote.exchangeDate;
  const { factor } = tradeShares(book, { quote, history })(day, date);
  const origin: PriceOrigin = { kind: 'lastClose', asOf: quote.marketState === 'closed' ? day : quote.asOf };
  const missesTradingDay = !isWithinTradingDays(day, addDays(date, -1), 0, currency);
  const fill: Fill = {
    fields: filledFields(quote.price * factor, origin, day, context),
    day,
    quote,
    cached,
    ageInDays: missesTradingDay ? daysBetween(day, date) : undefined,
    splitRatio: ratioOfFactor(1 / factor) ?? undefined,
    inTodaysShares: false,
  };
  return unlessZero(agedFill(fill, now), 'noQuote');
}

function whyNoClose({ dates }: History, date: Day): NoFill {
  const lastDay = dates[indexOnOrBefore(dates, date)];
  if (lastDay) return { code: 'closeTooOld', lastDay };
  return dates[0] ? { code: 'beforeHistory', firstDay: dates[0] } : { code: 'noHistory' };
}

type CloseContext = Omit<FillContext, 'date'> & { cached?: boolean; quote?: Quote };

/** The fill for a trade on any earlier date: that day's close, as traded where the splits since are known. */
export function closeFills(
  history: History,
  book: SymbolBook,
  context: CloseContext,
): (date: Day) => FillResult {
  const { currency, cached = false, quote } = context;
  const sharesOn = tradeShares(book, { quote, history });
  const sharesDay = sharesDayOf(history);
  const isUnsplit = history.splits === null && !history.suspectedSplits?.length;
  return (date) => {
    if (history.currency !== currency) {
      return { ok: false, reason: { code: 'otherCurrency', currency: history.currency } };
    }
    const found = closeOn(history, date);
    if (!found) return { ok: false, reason: whyNoClose(history, date) };

    const { factor, skipped } = sharesOn(sharesDay, date);
    const origin = { kind: 'historical', asOf: found.day } as const;
    const fill: Fill = {
      fields: filledFields(found.close * factor, origin, found.day, { ...context, date }),
      day: found.day,
      cached,
      splitRatio: ratioOfFactor(factor) ?? undefined,
      inTodaysShares: factor === 1 && (skipped !== 1 || isUnsplit),
      skippedRatio: ratioOfFactor(skipped) ?? undefined,
      mayLackSplits: sourceOf(history).splits === null,
    };
    return unlessZero(fill, 'noHistory');
  };
}

export function closeFill(
  history: History,
  book: SymbolBook,
  context: CloseContext & { date: Day },
): FillResult {
  return closeFills(history, book, context)(context.date);
}
