import { Decimal, MAX_WHOLE_DIGITS, minorUnits, sum, ZERO } from '../money';
import type { Split, Trade, Transaction } from '../records/transaction';
import { LotQueue, splitQuantity } from './lots';
import type { Ledger, LedgerRefusal, LedgerRow, OpenPosition, Period, Position, Sale } from './types';

type CashEntry = Extract<Transaction, { amount: string }>;

interface Account {
  position: Position;
  lots: LotQueue;
}

export function emptyPeriod(index: number, firstRow: number): Period {
  const totals = { deposits: ZERO, withdrawals: ZERO, realizedPnL: ZERO, fees: ZERO, dividends: ZERO };
  return { index, firstRow, endRow: firstRow, cash: ZERO, ...totals, positions: new Map() };
}

const isTooLarge = (amount: Decimal): boolean => amount.e >= MAX_WHOLE_DIGITS;

/** The working state of a replay. It never changes the ledger that it continues, and is spent once it refuses. */
export class Book {
  private readonly currency: string;
  private readonly decimals: number;
  private readonly rows: LedgerRow[];
  private readonly earlier: Period[];
  private period: { -readonly [Key in keyof Period]: Period[Key] };
  /** Only the symbols that this replay has touched. */
  private accounts = new Map<string, Account>();

  constructor(from: Ledger) {
    this.currency = from.currency;
    this.decimals = minorUnits(from.currency);
    this.rows = from.rows.slice();
    this.earlier = from.periods.slice(0, -1);
    this.period = { ...from.current };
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
    const current = this.closePeriod();
    return { currency: this.currency, rows: this.rows, periods: [...this.earlier, current], current };
  }

  private trade(tx: Trade): LedgerRefusal | undefined {
    const qty = new Decimal(tx.qty);
    const fee = new Decimal(tx.fee);
    const gross = qty.times(tx.price).toDecimalPlaces(this.decimals);
    if (gross.isZero()) return { code: 'zeroGross', tx };
    if (fee.decimalPlaces() > this.decimals) {
      return { code: 'tooPrecise', tx, field: 'fee', decimals: this.decimals };
    }
    this.period.fees = this.period.fees.plus(fee);
    return tx.type === 'buy' ? this.buy(tx, qty, gross.plus(fee)) : this.sell(tx, qty, gross, fee);
  }

  private buy(tx: Trade, qty: Decimal, cost: Decimal): LedgerRefusal | undefined {
    const account = this.account(tx.symbol);
    const held = account.position;
    account.lots.add({ openTxId: tx.id, openDate: tx.date, qty, cost });
    account.position = { symbol: tx.symbol, qty: held.qty.plus(qty), cost: held.cost.plus(cost) };
    return this.addRow(tx, cost.negated(), account.position);
  }

  private sell(tx: Trade, qty: Decimal, gross: Decimal, fee: Decimal): LedgerRefusal | undefined {
    const account = this.account(tx.symbol);
    const held = account.position;
    const left = held.qty.minus(qty);
    if (left.isNegative()) {
      return { code: 'notEnoughShares', tx, available: held.qty, shortfall: left.negated() };
    }
    const matches = account.lots.take(qty, this.decimals);
    const cost = sum(matches.map((match) => match.cost));
    const net = gross.minus(fee);
    const realizedPnL = net.minus(cost);
    account.position = { symbol: tx.symbol, qty: left, cost: held.cost.minus(cost) };
    this.period.realizedPnL = this.period.realizedPnL.plus(realizedPnL);
    return this.addRow(tx, net, account.position, { matches, gross, fee, cost, realizedPnL });
  }

  private split(tx: Split): LedgerRefusal | undefined {
    const account = this.account(tx.symbol);
    const lots = account.lots.open().map((lot) => ({ ...lot, qty: splitQuantity(lot.qty, tx.ratio) }));
    if (lots.some((lot) => lot.qty.isZero() && !lot.cost.isZero())) return { code: 'splitErasesLot', tx };
    account.lots = new LotQueue(lots.filter((lot) => !lot.qty.isZero()));
    account.position = { ...account.position, qty: sum(lots.map((lot) => lot.qty)) };
    return this.addRow(tx, ZERO, account.position);
  }

  private moveCash(tx: CashEntry): LedgerRefusal | undefined {
    const amount = new Decimal(tx.amount);
    if (amount.decimalPlaces() > this.decimals) {
      return { code: 'tooPrecise', tx, field: 'amount', decimals: this.decimals };
    }
    const total = TOTAL_OF[tx.type];
    this.period[total] = this.period[total].plus(amount);
    return this.addRow(tx, tx.type === 'withdraw' ? amount.negated() : amount);
  }

  private reset(tx: Transaction): LedgerRefusal | undefined {
    const ended = this.closePeriod();
    this.earlier.push(ended);
    this.period = { ...emptyPeriod(ended.index + 1, this.rows.length), cash: ended.cash };
    this.accounts = new Map();
    return this.addRow(tx, ZERO.minus(ended.cash));
  }

  private addRow(
    tx: Transaction,
    cashChange: Decimal,
    position?: Position,
    sale?: Sale,
  ): LedgerRefusal | undefined {
    const available = this.period.cash;
    const cash = available.plus(cashChange);
    if (cash.isNegative()) return { code: 'notEnoughCash', tx, available, shortfall: cash.negated() };
    if (isTooLarge(cash) || (position && isTooLarge(position.qty))) return { code: 'tooLarge', tx };
    this.period.cash = cash;
    this.rows.push({ tx, period: this.period.index, cashChange, cash, position, sale });
    return undefined;
  }

  private account(symbol: string): Account {
    let account = this.accounts.get(symbol);
    if (!account) {
      const { lots, ...position } = this.period.positions.get(symbol) ?? {
        symbol,
        qty: ZERO,
        cost: ZERO,
        lots: [],
      };
      account = { position, lots: new LotQueue(lots) };
      this.accounts.set(symbol, account);
    }
    return account;
  }

  private closePeriod(): Period {
    const positions = new Map<string, OpenPosition>(this.period.positions);
    for (const [symbol, { position, lots }] of this.accounts) {
      if (position.qty.isZero()) positions.delete(symbol);
      else positions.set(symbol, { ...position, lots: lots.open() });
    }
    return { ...this.period, endRow: this.rows.length, positions };
  }
}

const TOTAL_OF = { deposit: 'deposits', withdraw: 'withdrawals', dividend: 'dividends' } as const;
