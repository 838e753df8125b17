import { Decimal, QUANTITY_DECIMALS } from '../money';
import type { Lot, Match } from './types';

/** A quantity after a `new:old` split, rounded down. */
export function splitQuantity(qty: Decimal, ratio: string): Decimal {
  const [newShares, oldShares] = ratio.split(':');
  return qty.times(newShares!).div(oldShares!).toDecimalPlaces(QUANTITY_DECIMALS, Decimal.ROUND_DOWN);
}

/** One symbol's open lots, first in, first out. */
export class LotQueue {
  private readonly lots: Lot[];
  /** Sold lots are skipped rather than removed, which keeps a sell's work to the lots that it takes. */
  private first = 0;

  constructor(lots: readonly Lot[]) {
    this.lots = lots.slice();
  }

  add(lot: Lot): void {
    this.lots.push(lot);
  }

  open(): Lot[] {
    return this.lots.slice(this.first);
  }

  /** Takes `qty` shares, which the queue must hold. Costs are rounded to `decimals`. */
  take(qty: Decimal, decimals: number): Match[] {
    const matches: Match[] = [];
    let wanted = qty;
    while (!wanted.isZero()) {
      const lot = this.lots[this.first]!;
      const left = lot.qty.minus(wanted);
      if (left.isPositive() && !left.isZero()) {
        const cost = lot.cost.times(wanted).div(lot.qty).toDecimalPlaces(decimals);
        matches.push({ lot, qty: wanted, cost });
        this.lots[this.first] = { ...lot, qty: left, cost: lot.cost.minus(cost) };
        break;
      }
      matches.push({ lot, qty: lot.qty, cost: lot.cost });
      this.first += 1;
      wanted = left.negated();
    }
    return matches;
  }
}
