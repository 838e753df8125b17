import type { Trade } from '../records/transaction';
import { Lot, type Match, Position } from './rows';
import type { OpenPosition } from './types';
import { afterSplit, proportion, toUnits, type Units } from './units';

/** One symbol's shares during a replay: its lots, first in, first out, and their total. */
export class Account {
  position: Position;
  private lots: Lot[];
  /** Sold lots are skipped rather than removed, which keeps a sell's work to the lots that it takes. */
  private first = 0;

  constructor(symbol: string, from?: OpenPosition) {
    this.lots = from?.lots.slice() ?? [];
    this.position = new Position(
      symbol,
      toUnits(from?.qty.toFixed() ?? '0'),
      toUnits(from?.cost.toFixed() ?? '0'),
    );
  }

  buy(tx: Trade, qty: Units, cost: Units): void {
    this.lots.push(new Lot(tx.id, tx.date, qty, cost));
    this.changePosition(qty, cost);
  }

  /** Costs are rounded to `minorUnit`. Undefined, and nothing is taken, where fewer shares are held. */
  sell(qty: Units, minorUnit: Units): { matches: Match<Units>[]; cost: Units } | undefined {
    if (qty > this.position.qtyUnits) return undefined;
    const matches: Match<Units>[] = [];
    let cost = 0n;
    for (let wanted = qty; wanted > 0n;) {
      const match = this.takeFromFirstLot(wanted, minorUnit);
      matches.push(match);
      wanted -= match.qty;
      cost += match.cost;
    }
    this.changePosition(-qty, -cost);
    return { matches, cost };
  }

  /** False, and nothing changes, where a lot that has a cost would be rounded down to no shares. */
  split(ratio: string): boolean {
    const lots: Lot[] = [];
    let total = 0n;
    for (const lot of this.lots.slice(this.first)) {
      const qty = afterSplit(lot.qtyUnits, ratio);
      if (qty > 0n) lots.push(new Lot(lot.openTxId, lot.openDate, qty, lot.costUnits));
      else if (lot.costUnits > 0n) return false;
      total += qty;
    }
    this.lots = lots;
    this.first = 0;
    this.changePosition(total - this.position.qtyUnits, 0n);
    return true;
  }

  toOpenPosition(): OpenPosition {
    const { symbol, qty, cost } = this.position;
    return { symbol, qty, cost, lots: this.lots.slice(this.first) };
  }

  private takeFromFirstLot(wanted: Units, minorUnit: Units): Match<Units> {
    const lot = this.lots[this.first]!;
    if (wanted >= lot.qtyUnits) {
      this.first += 1;
      return { lot, qty: lot.qtyUnits, cost: lot.costUnits };
    }
    const cost = proportion(lot.costUnits, wanted, lot.qtyUnits, minorUnit);
    this.lots[this.first] = new Lot(lot.openTxId, lot.openDate, lot.qtyUnits - wanted, lot.costUnits - cost);
    return { lot, qty: wanted, cost };
  }

  private changePosition(qty: Units, cost: Units): void {
    const { symbol, qtyUnits, costUnits } = this.position;
    this.position = new Position(symbol, qtyUnits + qty, costUnits + cost);
  }
}
