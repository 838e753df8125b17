import { addDays, type Day, daysBetween, indexOnOrBefore } from '@stock-research/market/day';
import type { ReportedDividend } from '@stock-research/market/schemas';
import { Decimal, grossOf } from '../money';
import type { Dismissal } from '../records/transaction';
import { rowsOf } from './replayOrder';
import type { Ledger } from './types';
import { rowsByHolding } from './valueHistory';

export interface DividendOffer {
  /** Also the id of the transaction or dismissal that answers it. */
  id: string;
  symbol: string;
  /** The ex-date. */
  date: Day;
  perShare: Decimal;
  qty: Decimal;
  amount: Decimal;
}

/** A dividend entered by hand carries its pay date, some weeks after the ex-date, or a date a little early. */
const DAYS_EARLY = 3;
const DAYS_LATE = 60;

/** Reported dividends on shares held the day before the ex-date that are neither recorded nor declined, latest first. */
export function dividendOffers(
  ledger: Ledger,
  reported: ReadonlyMap<string, readonly ReportedDividend[]>,
  dismissals: readonly Dismissal[],
  today: Day,
): DividendOffer[] {
  const { ids, datesBySymbol } = recordedDividends(ledger);
  for (const { kind, symbol, date } of dismissals)
    if (kind === 'dividend' && symbol) ids.add(offerId(symbol, date));

  const offers: DividendOffer[] = [];
  for (const [symbol, rows] of rowsByHolding(rowsOf(ledger))) {
    const rowDates = rows.map((row) => row.tx.date);
    const dividends = totalsByDate(reported.get(symbol) ?? []).filter(({ date }) => date > rowDates[0]!);
    const exDates = dividends.map((dividend) => dividend.date);
    const answered = new Set(datesBySymbol.get(symbol)?.map((date) => exDateOf(date, exDates)));
    for (const { date, perShare } of dividends) {
      const id = offerId(symbol, date);
      if (date > today || ids.has(id) || answered.has(date)) continue;
      const { qty } = rows[indexOnOrBefore(rowDates, addDays(date, -1))]!.position!;
      const amount = grossOf(qty, perShare, ledger.currency);
      if (amount.greaterThan(0)) offers.push({ id, symbol, date, perShare, qty, amount });
    }
  }
  return offers.sort((a, b) => (a.date === b.date ? 0 : a.date < b.date ? 1 : -1));
}

function offerId(symbol: string, date: Day): string {
  return `dividend:${symbol}:${date}`;
}

function recordedDividends(ledger: Ledger): { ids: Set<string>; datesBySymbol: Map<string, Day[]> } {
  const ids = new Set<string>();
  const datesBySymbol = new Map<string, Day[]>();
  for (const { tx } of ledger.rows) {
    if (tx.type !== 'dividend' || !tx.symbol) continue;
    ids.add(tx.id);
    if (!datesBySymbol.has(tx.symbol)) datesBySymbol.set(tx.symbol, []);
    datesBySymbol.get(tx.symbol)!.push(tx.date);
  }
  return { ids, datesBySymbol };
}

/** A regular and a special dividend can share an ex-date. */
function totalsByDate(dividends: readonly ReportedDividend[]): { date: Day; perShare: Decimal }[] {
  const totals = new Map<Day, Decimal>();
  for (const { date, amount } of dividends) totals.set(date, Decimal.add(totals.get(date) ?? 0, amount));
  return [...totals.keys()].sort().map((date) => ({ date, perShare: totals.get(date)! }));
}

/** The ex-date that a dividend recorded on `date` answers, if any. */
function exDateOf(date: Day, exDates: readonly Day[]): Day | undefined {
  const index = indexOnOrBefore(exDates, date);
  const [previous, next] = [exDates[index], exDates[index + 1]];
  if (previous !== date && next && daysBetween(date, next) <= DAYS_EARLY) return next;
  return previous && daysBetween(previous, date) <= DAYS_LATE ? previous : undefined;
}
