import type { Trade } from '../records/transaction';
import { compareReplayOrder } from './replayOrder';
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
    const qty = wanted < this.position.qtyUnits ? wanted : this.position.qtyUnits;
    const matches: Match<Units>[] = [];
    let cost = 0n;
    for (let left = qty; left > 0n;) {
      const match = this.takeFromFirstLot(left, minorUnit);
      matches.push(match);
      left -= match.qty;
      cost += match.cost;
    }
    this.changePosition(-qty, -cost);
    return { matches, qty, cost };
  }

  /** Rounds the holding down, and each lot but the newest. False where a lot that has a cost is left with no shares. */
  split(ratio: string): boolean {
    const total = afterSplit(this.position.qtyUnits, ratio);
    let left = total;
    const lots = this.lots.map((lot, index, { length }) => {
      const qty = index === length - 1 ? left : afterSplit(lot.qtyUnits, ratio);
      left -= qty;
      return new Lot(lot.buy, qty, lot.costUnits);
    });
    this.hold(
      lots.filter((lot) => lot.qtyUnits > 0n),
      total - this.position.qtyUnits,
      0n,
    );
    return lots.every((lot) => lot.qtyUnits > 0n || lot.costUnits === 0n);
  }

  /** Takes over all of another symbol's lots, each at its place by the date of its buy. */
  absorb(other: Account): void {
    const { qtyUnits, costUnits } = other.position;
    const lots = [...this.lots, ...other.lots].sort((a, b) => compareReplayOrder(a.buy, b.buy));
    this.hold(lots, qtyUnits, costUnits);
    other.hold([], -qtyUnits, -costUnits);
  }

  private hold(lots: Lot[], qtyChange: Units, costChange: Units): void {
    this.queue = lots;
    this.first = 0;
    this.changePosition(qtyChange, costChange);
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
