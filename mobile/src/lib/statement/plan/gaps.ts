import type { Day } from '@stock-research/market/day';
import { ratioParts } from '@stock-research/market/splitRatio';
import type { JoinedDividends } from '../../dividends/joinDividends';
import { compareReplayOrder, type Ledger, type LedgerRow, rowsOf } from '../../ledger';
import { ONE, toUnits, type Units, unitsText } from '../../ledger/units';
import type { Change, RowDraft } from '../../records/collections';
import { termsFor } from '../rows/pricing';
import { Holdings } from './holdings';
import type { PlannedRow } from './plannedRow';
import type { SplitDraft } from './shareEvents';
import { cashChangeOf } from './totals';

/** A deposit that the history lacks, to go just before `before`. */
export interface CashGap {
  before: PlannedRow;
  amount: Units;
}

type CashRow = Pick<LedgerRow, 'tx' | 'cashChangeUnits'>;

/** The ledger's rows once the reported dividends among them have followed an import, or made way for its own. */
export function afterFollowing(
  recorded: readonly CashRow[],
  { changed, removed }: JoinedDividends,
  minorUnit: Units,
): CashRow[] {
  const cashById = new Map([
    ...changed.map((tx) => [tx.id, cashChangeOf(tx, minorUnit)] as const),
    ...removed.map((tx) => [tx.id, 0n] as const),
  ]);
  return recorded.map(({ tx, cashChangeUnits }) => ({
    tx,
    cashChangeUnits: cashById.get(tx.id) ?? cashChangeUnits,
  }));
}

/** The least that must be paid in, and as late as can be, for cash never to run short. `rows` are in entry order. */
export function cashGaps(rows: readonly PlannedRow[], recorded: readonly CashRow[]): CashGap[] {
  const gaps: CashGap[] = [];
  let cash = 0n;
  let dayStart: PlannedRow | undefined;
  let next = 0;
  function move(change: Units): void {
    cash += change;
    if (cash >= 0n || !dayStart) return;
    if (gaps.at(-1)?.before !== dayStart) gaps.push({ before: dayStart, amount: 0n });
    gaps.at(-1)!.amount -= cash;
    cash = 0n;
  }
  function catchUp(day?: Day): void {
    while (next < recorded.length && (!day || recorded[next]!.tx.date <= day))
      move(recorded[next++]!.cashChangeUnits);
  }

  for (const row of rows) {
    if (row.entries[0]!.type === 'reset') {
      catchUp();
      [cash, dayStart] = [0n, undefined];
      continue;
    }
    catchUp(row.date);
    if (dayStart?.date !== row.date) dayStart = row;
    move(row.cash);
  }
  catchUp();
  return gaps;
}

const ADDED_DEPOSIT = ':in';

export function depositFor({ before, amount }: CashGap, note: string): RowDraft {
  return {
    id: before.id + ADDED_DEPOSIT,
    date: before.date,
    type: 'deposit',
    amount: unitsText(amount),
    note,
  };
}

/** Counts the deposits and opening positions that earlier imports added for want of a history from before them. */
export function addedDepositsAfter(ledger: Ledger, day: Day | undefined): number {
  return day ? rowsOf(ledger).filter(({ tx }) => tx.date >= day && tx.id.endsWith(ADDED_DEPOSIT)).length : 0;
}

/** Shares that were held before a statement starts, counted as they were on `asOf`. */
export interface ShareGap {
  symbol: string;
  qty: string;
  asOf: Day;
  /** The row by which they arrive without a trade, if the statement has one. */
  rowId?: string;
}

export interface Opening extends ShareGap {
  date: Day;
  /** Of all the shares. */
  cost: string;
}

/** The fewest shares that come to `qty` through these splits. */
function beforeSplits(qty: Units, splits: readonly Pick<SplitDraft, 'ratio'>[]): Units {
  return splits.reduceRight((after, { ratio }) => {
    const [newShares, oldShares] = ratioParts(ratio).map(BigInt) as [bigint, bigint];
    return (after * oldShares + newShares - 1n) / newShares;
  }, qty);
}

/** What must have been held for every sale to be possible, once a change is made to the current period. */
export function shareGaps(ledger: Ledger, { put, remove }: Change): ShareGap[] {
  const added = put?.transactions ?? [];
  if (added.some(({ type }) => type === 'reset')) return [];
  const replaced = new Set([...added.map(({ id }) => id), ...(remove?.transactions ?? [])]);
  const kept = rowsOf(ledger).flatMap(({ tx }) => (tx.type === 'reset' || replaced.has(tx.id) ? [] : tx));
  const held = new Holdings();
  const gaps = new Map<string, { qty: Units; asOf: Day; splits: SplitDraft[] }>();
  for (const tx of [...kept, ...added].sort(compareReplayOrder)) {
    const lacking = held.post(tx);
    if (tx.type === 'split') gaps.get(tx.symbol)?.splits.push(tx);
    if (tx.type !== 'sell' || lacking === 0n) continue;
    const gap = gaps.get(tx.symbol) ?? { qty: 0n, asOf: tx.date, splits: [] };
    gaps.set(tx.symbol, { ...gap, qty: gap.qty + beforeSplits(lacking, gap.splits) });
  }
  return [...gaps].map(([symbol, { qty, asOf }]) => ({ symbol, qty: unitsText(qty), asOf }));
}

/** A deposit and a buy of the same amount, which leave cash as it is. The buy is in the shares of its own day. */
export function openingRows(
  { symbol, qty, asOf, date, cost }: Opening,
  common: { id: string; note: string },
  splits: readonly SplitDraft[],
  minorUnit: Units,
): RowDraft[] {
  const between = splits.filter(
    (split) => split.symbol === symbol && split.date > date && split.date <= asOf,
  );
  const shares = beforeSplits(toUnits(qty), between);
  const terms = termsFor('buy', shares, toUnits(cost), { price: ONE, fee: 0n }, minorUnit);
  if (!terms) return [];
  const figures = { qty: unitsText(shares), price: unitsText(terms.price), fee: unitsText(terms.fee) };
  return [
    { ...common, id: common.id + ADDED_DEPOSIT, date, type: 'deposit', amount: cost },
    { ...common, date, type: 'buy', symbol, ...figures },
  ];
}

/** The row by which the shares of a gap came in without a trade, if there is one. */
export function arrivalOf(
  { symbol, asOf, rowId }: ShareGap,
  rows: readonly PlannedRow[],
): PlannedRow | undefined {
  const brings = (row: PlannedRow): boolean =>
    row.reason === 'sharesMoved' && row.symbol === symbol && row.date <= asOf && (row.shares ?? 0n) > 0n;
  return rows.find((row) => (rowId ? row.id === rowId : brings(row)));
}
