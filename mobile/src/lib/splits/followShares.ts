import type { ReportedSplit } from '@stock-research/market/schemas';
import { Shares } from '../ledger/shares';
import type { Trade } from '../records/transaction';
import { isTrade } from '../records/transactionTypes';
import { agreementOf } from './agreement';
import { type MarketFacts, type UnrecordedSplit, unrecordedSplits } from './reported';
import type { BookRow, SymbolBook } from './symbolBook';

const openBuys = (shares: Shares, symbol: string): Trade[] => shares.of(symbol).lots.map((lot) => lot.buy);

/** Unlike a replay, this carries on past a sell of too many: the missing split may be what it lacks. */
function follow(shares: Shares, row: BookRow): Shares {
  if (row.type === 'reset') return new Shares();
  shares.move(row);
  return shares;
}

interface SplitVerdicts {
  /** Shares lived through these, and recording them keeps every trade agreeing with the source. */
  toRecord: ReportedSplit[];
  /** Overruled by the user, or already counted in the shares that were held. */
  leftOut: ReportedSplit[];
}

/** `trustReports` records what is reported even against a trade's own price, though not against a kept market price. */
export function judgeSplits(book: SymbolBook, facts: MarketFacts, trustReports = false): SplitVerdicts {
  const verdicts: SplitVerdicts = { toRecord: [], leftOut: [] };
  const waiting = unrecordedSplits(book, facts);
  if (waiting.length === 0) return verdicts;
  const agreement = agreementOf(book, facts);
  let shares = new Shares();

  function judge({ overruled, ...split }: UnrecordedSplit): void {
    const needsIt = (buy: Trade): boolean =>
      (trustReports && !buy.marketPrice) ||
      agreement(buy).predates.some(({ date, ratio }) => date === split.date && ratio === split.ratio);
    const buys = openBuys(shares, book.symbol);
    if (overruled || !buys.every(needsIt)) {
      verdicts.leftOut.push(split);
    } else if (buys.length > 0) {
      verdicts.toRecord.push(split);
      shares.of(book.symbol).split(split.ratio);
    }
  }

  for (const row of book.rows) {
    while (waiting[0] && waiting[0].date <= row.date) judge(waiting.shift()!);
    shares = follow(shares, row);
  }
  waiting.forEach(judge);
  return verdicts;
}

/** The buys that are still held as the ledger stands, and the trades of the latest holding, open or sold out. */
export function latestHolding(book: SymbolBook): { openBuys: Trade[]; trades: Trade[] } {
  let shares = new Shares();
  let trades: Trade[] = [];
  for (const row of book.rows) {
    const opens = row.type === 'buy' && shares.of(book.symbol).position.qtyUnits === 0n;
    if (opens || row.type === 'reset') trades = [];
    if (isTrade(row)) trades.push(row);
    shares = follow(shares, row);
  }
  return { openBuys: openBuys(shares, book.symbol), trades };
}
