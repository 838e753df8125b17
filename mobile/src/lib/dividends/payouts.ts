import { addDays, type Day, latest } from '@stock-research/market/day';
import type { History, ReportedSplit } from '@stock-research/market/schemas';
import { ratioFactor } from '@stock-research/market/splitRatio';
import { priceSymbolOn } from '../ledger/renames';
import { Decimal, QUANTITY_DECIMALS } from '../money';
import type { Rename } from '../records/transaction';
import { closeOn } from '../splits/closeOn';
import { closeFactors } from '../splits/ledgerShares';
import { isSameFactor, ledgerQuestion } from '../splits/questions';
import {
  hidesSplitsInDividends,
  isSameSplit,
  lastDayOf,
  type MarketFacts,
  sharesDayOf,
} from '../splits/reported';
import { type SplitRecords, symbolBook } from '../splits/symbolBook';

/** A reported dividend, for one share as the ledger counts them. */
export interface Payout {
  symbol: string;
  /** The ex-date. */
  date: Day;
  /** Absent while it is in doubt which shares the ledger counts. */
  perShare?: string;
  /** That day's close: null where the source has none, absent while it is still to come. */
  close?: string | null;
}

export interface PayoutSource {
  records: SplitRecords;
  renames: readonly Rename[];
  currency: string;
  factsOf: (symbol: string) => MarketFacts;
}

/** Price files keep closes as 32-bit floats, so further digits are noise. */
const CLOSE_DIGITS = 7;

const storable = (figure: number): string => new Decimal(figure).toDecimalPlaces(QUANTITY_DECIMALS).toFixed();

/** A regular and a special dividend can share an ex-date. */
function totalsByDate(history: History): Map<Day, number> {
  const totals = new Map<Day, number>();
  for (const { date, amount } of history.dividends ?? []) totals.set(date, (totals.get(date) ?? 0) + amount);
  return totals;
}

/** What the splits after `day` multiply shares by: all of them, all but the last, and so on down to 1. */
function laterFactors(splits: readonly ReportedSplit[] | null, history: History, day: Day): number[] {
  const later = (splits ?? []).filter(({ date }) => date > day && date <= sharesDayOf(history));
  return later.reduceRight(
    (factors, { ratio }) => [...factors.map((factor) => factor * ratioFactor(ratio)), 1],
    [1],
  );
}

function payoutsIn(
  history: History,
  after: Day,
  { records, factsOf }: PayoutSource,
): Omit<Payout, 'symbol'>[] {
  const facts = factsOf(history.symbol);
  const lastDay = lastDayOf(history) ?? '';
  const pricedUpTo = latest(lastDay, facts.quote?.exchangeDate ?? '');
  const totals = [...totalsByDate(history)].filter(
    ([date, amount]) => date > after && date <= pricedUpTo && amount > 0,
  );
  if (totals.length === 0) return [];
  const book = symbolBook(records, history.symbol);
  if (ledgerQuestion(book, facts)) return totals.map(([date]) => ({ date }));

  const factorOn = closeFactors(history, book);
  const unlisted = book.splits.filter(
    (own) => !history.splits?.some((listed) => isSameSplit(own, listed, history)),
  );
  const toldAfter = (day: Day): number => laterFactors(unlisted, history, day)[0]!;
  return totals.map(([date, amount]) => {
    // Trades entered in today's shares count some later splits already, and each such share earned that much less.
    const dayBefore = addDays(date, -1);
    const factors = laterFactors(history.splits, history, dayBefore);
    const told = toldAfter(dayBefore);
    const counted = factors.find((factor) =>
      isSameFactor((told * factors[0]!) / factor, factorOn(dayBefore)),
    );
    if (counted === undefined && hidesSplitsInDividends(history)) return { date };
    const perShare = storable((amount * (hidesSplitsInDividends(history) ? told : 1)) / (counted ?? 1));
    if (date > lastDay) return { date, perShare };
    const close = closeOn(history, date)?.close;
    const asTraded =
      close && (close * toldAfter(date) * laterFactors(history.splits, history, date)[0]!) / (counted ?? 1);
    return {
      date,
      perShare,
      close: asTraded ? storable(Number(asTraded.toPrecision(CLOSE_DIGITS))) : null,
    };
  });
}

/** What `symbols` paid after the day `after`. Under an old name they are paid as they are priced: by the latest that reaches back. */
export function payoutsOf(symbols: readonly string[], after: Day, source: PayoutSource): Payout[] {
  const historyOf = (symbol: string): History | undefined => {
    const { history } = source.factsOf(symbol);
    return history?.currency === source.currency ? history : undefined;
  };
  const renamed = new Set(source.renames.map((rename) => rename.symbol));
  return symbols.flatMap((payer) => {
    const history = historyOf(payer);
    if (!history) return [];
    const holders = symbols.filter((symbol) => symbol === payer || renamed.has(symbol));
    return payoutsIn(history, after, source).flatMap((payout) =>
      holders
        .filter((symbol) => priceSymbolOn(source.renames, symbol, payout.date, historyOf) === payer)
        .map((symbol) => ({ symbol, ...payout })),
    );
  });
}
