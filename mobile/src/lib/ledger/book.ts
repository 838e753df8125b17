import { type Decimal, MAX_WHOLE_DIGITS, minorUnits, ZERO } from '../money';
import type { Split, Trade, Transaction } from '../records/transaction';
import { Account } from './account';
import { LedgerRow, type Position, Sale } from './rows';
import type { Ledger, LedgerRefusal, LedgerPeriod } from './types';
import { ONE, proportion, toDecimal, toUnits, type Units } from './units';

type CashEntry = Extract<Transaction, { amount: string }>;

const TOO_LARGE = toUnits(`1${'0'.repeat(MAX_WHOLE_DIGITS)}`);

export function emptyPeriod(index: number, firstRow: number): LedgerPeriod {
  const totals = { deposits: ZERO, withdrawals: ZERO, realizedPnL: ZERO, fees: ZERO, dividends: ZERO };
  return { index, firstRow, endRow: firstRow, cash: ZERO, ...totals, positions: new Map() };
}

const nothingAdded = (): Record<CashEntry['type'] | 'fees' | 'realizedPnL', Units> => ({
  deposit: 0n,
  withdraw: 0n,
  dividend: 0n,
  fees: 0n,
  realizedPnL: 0n,
});

/** The working state of a replay. It never changes the ledger that it continues, and is spent once it refuses. */
export class Book {
  private readonly currency: string;
  private readonly minorUnit: Units;
  private readonly rows: LedgerRow[];
  private readonly earlier: LedgerPeriod[];
  private cash: Units;
  /** The running period as this replay found it. `added` and `accounts` hold what has happened since. */
  private start: LedgerPeriod;
  private added = nothingAdded();
  private accounts = new Map<string, Account>();

  constructor(from: Ledger) {
    this.currency = from.currency;
    this.minorUnit = ONE / BigInt(10 ** minorUnits(from.currency));
    this.rows = from.rows.slice();
    this.earlier = from.periods.slice(0, -1);
    this.cash = from.rows.at(-1)?.cashUnits ?? 0n;
    this.start = from.current;
  }

  post(tx: Transaction): LedgerRefusal | undefined {
    switch (tx.type) {
      case 'buy':
      case 'sell':
        return this.trade(tx);
      case 'split':
        return this.split(tx);
      case 'reset':
        return this.reset(tx);
      default:
        return this.moveCash(tx);
    }
  }

  toLedger(): Ledger {
    const current = this.period();
    return { currency: this.currency, rows: this.rows, periods: [...this.earlier, current], current };
  }

  private trade(tx: Trade): LedgerRefusal | undefined {
    const qty = toUnits(tx.qty);
    const fee = toUnits(tx.fee);
    const gross = proportion(toUnits(tx.price), qty, ONE, this.minorUnit);
    if (gross === 0n) return { code: 'zeroGross', tx };
    if (fee % this.minorUnit !== 0n) return this.tooPrecise(tx, 'fee');
    this.added.fees += fee;

    const account = this.account(tx.symbol);
    if (tx.type === 'buy') {
      account.buy(tx, qty, gross + fee);
      return this.addRow(tx, -(gross + fee), account.position);
    }
    const sold = account.sell(qty, this.minorUnit);
    if (!sold) {
      const available = account.position.qty;
      return { code: 'notEnoughShares', tx, available, shortfall: toDecimal(qty).minus(available) };
    }
    this.added.realizedPnL += gross - fee - sold.cost;
    return this.addRow(tx, gross - fee, account.position, new Sale(sold.matches, qty, sold.cost, gross, fee));
  }

  private split(tx: Split): LedgerRefusal | undefined {
    const account = this.account(tx.symbol);
    if (!account.split(tx.ratio)) return { code: 'splitErasesLot', tx };
    return this.addRow(tx, 0n, account.position);
  }

  private moveCash(tx: CashEntry): LedgerRefusal | undefined {
    const amount = toUnits(tx.amount);
    if (amount % this.minorUnit !== 0n) return this.tooPrecise(tx, 'amount');
    this.added[tx.type] += amount;
    return this.addRow(tx, tx.type === 'withdraw' ? -amount : amount);
  }

  private reset(tx: Transaction): LedgerRefusal | undefined {
    this.earlier.push(this.period());
    this.start = emptyPeriod(this.earlier.length, this.rows.length);
    this.added = nothingAdded();
    this.accounts = new Map();
    return this.addRow(tx, -this.cash);
  }

  private addRow(
    tx: Transaction,
    change: Units,
    position?: Position,
    sale?: Sale,
  ): LedgerRefusal | undefined {
    const cash = this.cash + change;
    if (cash < 0n) {
      return { code: 'notEnoughCash', tx, available: toDecimal(this.cash), shortfall: toDecimal(-cash) };
    }
    if (cash >= TOO_LARGE || (position && position.qtyUnits >= TOO_LARGE)) return { code: 'tooLarge', tx };
    this.cash = cash;
    this.rows.push(new LedgerRow(tx, this.start.index, change, cash, position, sale));
    return undefined;
  }

  private tooPrecise(tx: Transaction, field: 'amount' | 'fee'): LedgerRefusal {
    return { code: 'tooPrecise', tx, field, decimals: minorUnits(this.currency) };
  }

  private account(symbol: string): Account {
    let account = this.accounts.get(symbol);
    if (!account) {
      account = new Account(symbol, this.start.positions.get(symbol));
      this.accounts.set(symbol, account);
    }
    return account;
  }

  private period(): LedgerPeriod {
    const { start, added } = this;
    const positions = new Map(start.positions);
    for (const [symbol, account] of this.accounts) {
      if (account.position.qtyUnits === 0n) positions.delete(symbol);
      else positions.set(symbol, account.toOpenPosition());
    }
    const plus = (total: Decimal, more: Units): Decimal => total.plus(toDecimal(more));
    return {
      ...start,
      endRow: this.rows.length,
      cash: toDecimal(this.cash),
      deposits: plus(start.deposits, added.deposit),
      withdrawals: plus(start.withdrawals, added.withdraw),
      dividends: plus(start.dividends, added.dividend),
      fees: plus(start.fees, added.fees),
      realizedPnL: plus(start.realizedPnL, added.realizedPnL),
      positions,
    };
  }
}
