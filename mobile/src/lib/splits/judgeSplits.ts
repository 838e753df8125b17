import type { ReportedSplit } from '@stock-research/market/schemas';
import { Shares } from '../ledger/shares';
import type { Trade } from '../records/transaction';
import { agreementOf, isOwnTrade } from './agreement';
import { type MarketFacts, type UnrecordedSplit, unrecordedSplits } from './reported';
import type { SymbolBook } from './symbolBook';

// Unlike a replay, this carries on past a sell of too many: the missing split may be what it lacks.

export const namesHeld = (shares: Shares, { names }: SymbolBook): string[] =>
  names.filter((name) => shares.of(name).position.qtyUnits > 0n);

const openBuys = (shares: Shares, { names }: SymbolBook): Trade[] =>
  names.flatMap((name) => shares.of(name).lots.map((lot) => lot.buy)).filter(isOwnTrade);

interface SplitVerdicts {
  /** Shares lived through these, and recording them keeps every trade agreeing with the source. */
  toRecord: (ReportedSplit & { symbol: string })[];
  /** Overruled by the user, or already counted in the shares that were held. */
  leftOut: ReportedSplit[];
}

/** `trustReports` records what is reported even against a trade's own price, though not against a kept market price. */
export function judgeSplits(book: SymbolBook, facts: MarketFacts, trustReports = false): SplitVerdicts {
  const verdicts: SplitVerdicts = { toRecord: [], leftOut: [] };
  const waiting = unrecordedSplits(book, facts);
  if (waiting.length === 0) return verdicts;
  const agreement = agreementOf(book, facts);
  const shares = new Shares();
  // It speaks for reinvested shares that outlast it.
  let lastBuy: Trade[] = [];

  function judge({ overruled, ...split }: UnrecordedSplit): void {
    const needsIt = (buy: Trade): boolean =>
      (trustReports && !buy.marketPrice) ||
      agreement(buy).predates.some(({ date, ratio }) => date === split.date && ratio === split.ratio);
    const names = namesHeld(shares, book);
    const buys = names.length > 0 ? [...openBuys(shares, book), ...lastBuy] : [];
    if (overruled || !buys.every(needsIt)) {
      verdicts.leftOut.push(split);
      return;
    }
    for (const symbol of names) {
      verdicts.toRecord.push({ ...split, symbol });
      shares.of(symbol).split(split.ratio);
    }
  }

  for (const row of book.rows) {
    while (waiting[0] && waiting[0].date <= row.date) judge(waiting.shift()!);
    if (row.type === 'buy' && isOwnTrade(row)) lastBuy = [row];
    shares.move(row);
  }
  waiting.forEach(judge);
  return verdicts;
}
