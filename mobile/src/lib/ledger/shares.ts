import type { ShareMove } from '../records/transactionTypes';
import { Account, type Taken } from './account';
import type { OpenPosition } from './types';
import { toUnits, type Units } from './units';

export interface Moved {
  /** Of a sell or a write-off. */
  taken?: Taken;
  /** The move was still made as far as it goes, for those who look past a fault. */
  fault?: 'notEnoughShares' | 'splitErasesLot';
}

const MOVED: Moved = {};

/** The one place that follows shares through time: for the replay, for what can be sold, and for splits. */
export class Shares {
  private readonly accounts = new Map<string, Account>();

  /** Costs are rounded to `minorUnit`. `start` is never changed. */
  constructor(
    private readonly start: ReadonlyMap<string, OpenPosition> = new Map(),
    private readonly minorUnit: Units = 1n,
  ) {}

  of(symbol: string): Account {
    let account = this.accounts.get(symbol);
    if (!account) this.accounts.set(symbol, (account = new Account(symbol, this.start.get(symbol))));
    return account;
  }

  /** `cost` is a buy's. A replay has a trade's `qty` at hand already. */
  move(tx: ShareMove, cost = 0n, qty = 'qty' in tx ? toUnits(tx.qty) : 0n): Moved {
    const account = this.of(tx.symbol);
    switch (tx.type) {
      case 'buy':
        account.buy(tx, qty, cost);
        return MOVED;
      case 'sell': {
        const taken = account.take(qty, this.minorUnit);
        return taken.qty < qty ? { taken, fault: 'notEnoughShares' } : { taken };
      }
      case 'split':
        return account.split(tx.ratio) ? MOVED : { fault: 'splitErasesLot' };
      case 'writeOff': {
        const held = account.position.qtyUnits;
        return held > 0n ? { taken: account.take(held, this.minorUnit) } : MOVED;
      }
      case 'rename':
        this.of(tx.newSymbol).absorb(account);
        return MOVED;
    }
  }

  toPositions(): Map<string, OpenPosition> {
    const positions = new Map(this.start);
    for (const [symbol, { position, lots }] of this.accounts) {
      if (position.qtyUnits === 0n) positions.delete(symbol);
      else positions.set(symbol, { symbol, qty: position.qty, cost: position.cost, lots });
    }
    return positions;
  }
}
