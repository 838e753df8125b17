import type { Split, Trade, Transaction } from './transaction';

export type TransactionType = Transaction['type'];
type TransactionOf<Type extends TransactionType> = Transaction & { type: Type };

/** What a user gives of a transaction, besides its date and note. */
export type Field = 'symbol' | 'newSymbol' | 'qty' | 'price' | 'fee' | 'amount' | 'ratio';

/** A period's running totals. `fees` are those of trades; `charges` and `taxes` are the `fee` and `tax` rows. */
export const TOTALS = [
  'deposits',
  'withdrawals',
  'dividends',
  'interest',
  'fees',
  'charges',
  'taxes',
  'realizedPnL',
] as const;
export type Total = (typeof TOTALS)[number];

interface TypeRules<Type extends TransactionType> {
  fields: readonly (Field & keyof TransactionOf<Type>)[];
  /** Whether its amount, or a trade's gross, comes into cash or goes out of it. */
  cashSign: 1 | 0 | -1;
  /** What its amount, or a trade's fee, is added to. */
  total: 'amount' extends keyof TransactionOf<Type> ? Total : Type extends Trade['type'] ? Total : null;
  movesShares: boolean;
  symbolOptional?: true;
  /** Its amount may be negative. */
  refundable?: true;
}

const COST = {
  fields: ['symbol', 'amount'],
  cashSign: -1,
  movesShares: false,
  symbolOptional: true,
  refundable: true,
} as const;

/** Replay, forms, links, filters and CSV all read this, in this order. */
export const TRANSACTION_TYPES = {
  buy: { fields: ['symbol', 'qty', 'price', 'fee'], cashSign: -1, total: 'fees', movesShares: true },
  sell: { fields: ['symbol', 'qty', 'price', 'fee'], cashSign: 1, total: 'fees', movesShares: true },
  deposit: { fields: ['amount'], cashSign: 1, total: 'deposits', movesShares: false },
  withdraw: { fields: ['amount'], cashSign: -1, total: 'withdrawals', movesShares: false },
  dividend: {
    fields: ['symbol', 'amount'],
    cashSign: 1,
    total: 'dividends',
    movesShares: false,
    symbolOptional: true,
  },
  interest: { fields: ['amount'], cashSign: 1, total: 'interest', movesShares: false },
  fee: { ...COST, total: 'charges' },
  tax: { ...COST, total: 'taxes' },
  split: { fields: ['symbol', 'ratio'], cashSign: 0, total: null, movesShares: true },
  rename: { fields: ['symbol', 'newSymbol'], cashSign: 0, total: null, movesShares: true },
  writeOff: { fields: ['symbol'], cashSign: 0, total: null, movesShares: true },
  reset: { fields: [], cashSign: 0, total: null, movesShares: false },
} as const satisfies { [Type in TransactionType]: TypeRules<Type> };

export const TYPE_NAMES = Object.keys(TRANSACTION_TYPES) as TransactionType[];

type TypesWhere<Rules> = {
  [Type in TransactionType]: (typeof TRANSACTION_TYPES)[Type] extends Rules ? Type : never;
}[TransactionType];

export type ShareMove = Extract<Transaction, { type: TypesWhere<{ movesShares: true }> }>;

export const rulesOf = (
  type: TransactionType,
): Pick<TypeRules<TransactionType>, 'symbolOptional' | 'refundable' | 'cashSign'> => TRANSACTION_TYPES[type];
export const fieldsOf = (type: TransactionType): readonly Field[] => TRANSACTION_TYPES[type].fields;
export const isTradeType = (type: TransactionType): type is Trade['type'] =>
  type === 'buy' || type === 'sell';
/** Those that have no order sheet. */
export const ENTRY_TYPES = TYPE_NAMES.filter((type) => !isTradeType(type));
export const isTrade = (tx: Transaction): tx is Trade => isTradeType(tx.type);
export const isSplit = (tx: Transaction): tx is Split => tx.type === 'split';
export const movesShares = (tx: Transaction): tx is ShareMove => TRANSACTION_TYPES[tx.type].movesShares;

/** For code that treats every type alike. */
export const valuesOf = (tx: Transaction): Partial<Record<Field, string>> & { date: string } => tx;
export const symbolOf = (tx: Transaction): string | undefined => valuesOf(tx).symbol;
