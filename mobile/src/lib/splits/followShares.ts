import type { ReportedSplit } from '@stock-research/market/schemas';
import { splitQuantity } from '../ledger/lots';
import { Decimal } from '../money';
import type { Trade } from '../records/transaction';
import { agreementOf } from './agreement';
import { type MarketFacts, type UnrecordedSplit, unrecordedSplits } from './reported';
import type { BookRow, SymbolBook } from './symbolBook';

/** Unlike a replay, this carries on past a sell of too many: the missing split may be what it lacks. */
class OpenBuys {
  private lots: { buy: Trade; qty: Decimal }[] = [];
  private first = 0;
  /** The trades of the latest holding, open or sold out. */
  trades: Trade[] = [];

  buys(): Trade[] {
    return this.lots.slice(this.first).map((lot) => lot.buy);
  }

  split(ratio: string): void {
    for (const lot of this.lots.slice(this.first)) lot.qty = splitQuantity(lot.qty, ratio);
  }

  post(row: BookRow): void {
    if (row.type === 'split') return this.split(row.ratio);
    if (row.type === 'reset' || (row.type === 'buy' && this.first === this.lots.length)) this.clear();
    if (row.type === 'reset') return;
    this.trades.push(row);
    if (row.type === 'buy') this.lots.push({ buy: row, qty: new Decimal(row.qty) });
    else this.sell(new Decimal(row.qty));
  }

  private sell(qty: Decimal): void {
    let owed = qty;
    for (let lot = this.lots[this.first]; lot; lot = this.lots[++this.first]) {
      lot.qty = lot.qty.minus(owed);
      if (lot.qty.greaterThan(0)) return;
      owed = lot.qty.negated();
    }
  }

  private clear(): void {
    this.lots = [];
    this.first = 0;
    this.trades = [];
  }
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
  const open = new OpenBuys();

  function judge({ overruled, ...split }: UnrecordedSplit): void {
    const needsIt = (buy: Trade): boolean =>
      (trustReports && !buy.marketPrice) ||
      agreement(buy).predates.some(({ date, ratio }) => date === split.date && ratio === split.ratio);
    const buys = open.buys();
    if (overruled || !buys.every(needsIt)) {
      verdicts.leftOut.push(split);
    } else if (buys.length > 0) {
      verdicts.toRecord.push(split);
      open.split(split.ratio);
    }
  }

  for (const row of book.rows) {
    while (waiting[0] && waiting[0].date <= row.date) judge(waiting.shift()!);
    open.post(row);
  }
  waiting.forEach(judge);
  return verdicts;
}

/** The buys that are still held as the ledger stands, and the trades of the latest holding, open or sold out. */
export function latestHolding(book: SymbolBook): { openBuys: Trade[]; trades: Trade[] } {
  const open = new OpenBuys();
  for (const row of book.rows) open.post(row);
  return { openBuys: open.buys(), trades: open.trades };
}
