import type { Trade } from '../records/transaction';
import { Lot, type Match, Position } from './rows';
import type { OpenPosition } from './types';
import { afterSplit, proportion, toUnits, type Units } from './units';

export interface Taken {
  matches: Match<Units>[];
  qty: Units;
  cost: Units;
}

/** One symbol's lots, first in, first out, and their total. */
export class Account {
  position: Position;
  private queue: Lot[];
  /** Sold lots are skipped rather than removed, which keeps a sell's work to the lots that it takes. */
  private first = 0;

  constructor(symbol: string, from?: OpenPosition) {
    this.queue = from?.lots.slice() ?? [];
    this.position = new Position(
      symbol,
      toUnits(from?.qty.toFixed() ?? '0'),
      toUnits(from?.cost.toFixed() ?? '0'),
    );
  }

  get lots(): Lot[] {
    return this.queue.slice(this.first);
  }

  buy(tx: Trade, qty: Units, cost: Units): void {
    this.queue.push(new Lot(tx, qty, cost));
    this.changePosition(qty, cost);
  }

  /** Takes `wanted` shares, or all where there are fewer. Costs are rounded to `minorUnit`. */
  take(wanted: Units, minorUnit: Units): Taken {
    const taken: Taken = { matches: [], qty: 0n, cost: 0n };
    while (taken.qty < wanted && this.first < this.queue.length) {
      const match = this.takeFromFirstLot(wanted - taken.qty, minorUnit);
      taken.matches.push(match);
      taken.qty += match.qty;
      taken.cost += match.cost;
    }
    this.changePosition(-taken.qty, -taken.cost);
    return taken;
  }

  /** False where a lot that has a cost is rounded down to no shares. */
  split(ratio: string): boolean {
    const lots = this.lots.map((lot) => new Lot(lot.buy, afterSplit(lot.qtyUnits, ratio), lot.costUnits));
    this.queue = lots.filter((lot) => lot.qtyUnits > 0n);
    this.first = 0;
    this.changePosition(lots.reduce((total, lot) => total + lot.qtyUnits, 0n) - this.position.qtyUnits, 0n);
    return lots.every((lot) => lot.qtyUnits > 0n || lot.costUnits === 0n);
  }

  private takeFromFirstLot(wanted: Units, minorUnit: Units): Match<Units> {
    const lot = this.queue[this.first]!;
    if (wanted >= lot.qtyUnits) {
      this.first += 1;
      return { lot, qty: lot.qtyUnits, cost: lot.costUnits };
    }
    const cost = proportion(lot.costUnits, wanted, lot.qtyUnits, minorUnit);
    this.queue[this.first] = new Lot(lot.buy, lot.qtyUnits - wanted, lot.costUnits - cost);
    return { lot, qty: wanted, cost };
  }

  private changePosition(qty: Units, cost: Units): void {
    const { symbol, qtyUnits, costUnits } = this.position;
    this.position = new Position(symbol, qtyUnits + qty, costUnits + cost);
  }
}
