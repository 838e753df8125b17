import type { ReportedSplit } from '@stock-research/market/schemas';
import type { JoinedDividends } from '../../dividends/joinDividends';
import { inForce, isFollowing, isReinvestment } from '../../dividends/rows';
import { type Ledger, rowsOf } from '../../ledger';
import { minorUnitOf } from '../../ledger/units';
import type { ChangeDraft, RowDraft } from '../../records/collections';
import type { Dismissal } from '../../records/transaction';
import type { Sliced } from '../../slices';
import { byDate } from '../../splits/reported';
import { upgradeTransactions } from '../../versions/ledgerOfVersion1';
import type { Contents } from '../readStatement';
import { afterFollowing, type CashGap, cashGaps, depositFor, type Opening, openingRows } from './gaps';
import { byDay } from './order';
import { plannedRowOf, type PlannedRow } from './plannedRow';
import { repeatMarker } from './repeats';
import { type SplitDraft, splitNear } from './shareEvents';
import { Walk } from './walk';

export interface ImportChoices {
  keepRepeats: boolean;
  /** Records the cash of rows that cannot be held, as deposits and withdrawals. */
  keepCash: boolean;
  addDeposits: boolean;
  openings: readonly Opening[];
  /** Symbols whose sales are left out where the shares were never bought. */
  unknownCosts: readonly string[];
}

export const NO_IMPORT_CHOICES: ImportChoices = {
  keepRepeats: false,
  keepCash: false,
  addDeposits: false,
  openings: [],
  unknownCosts: [],
};

export interface ImportContext {
  ledger: Ledger;
  dismissals: readonly Dismissal[];
  reportedSplits: ReadonlyMap<string, readonly ReportedSplit[]>;
  /** What a draft would do to the reported dividends in the ledger. */
  dividendsWith: (draft: ChangeDraft) => JoinedDividends;
  /** For the transactions that the file does not have. */
  notes: { deposit: string; opening: string };
}

export interface ImportPlan {
  /** In the file's order. */
  rows: PlannedRow[];
  /** Whether or not they are added. */
  cashGaps: CashGap[];
  draft: ChangeDraft;
}

const isSplitDraft = (row: RowDraft): row is SplitDraft => row.type === 'split';

function splitsIn(rows: readonly PlannedRow[]): SplitDraft[] {
  return rows
    .filter(({ entries }) => entries[0]?.type === 'split')
    .map(({ entries }) => entries[0] as SplitDraft);
}

function without(splits: readonly SplitDraft[], others: readonly SplitDraft[]): SplitDraft[] {
  return splits.filter(({ symbol, date }) => !splitNear(others, symbol, date));
}

/** Every symbol that the ledger, the file or an opening position has shares of at some time. */
function tradedSymbols(
  contents: Contents,
  recorded: readonly RowDraft[],
  openings: readonly Opening[],
): Set<string> {
  const symbols = new Set([...contents.securities, ...openings].map(({ symbol }) => symbol));
  for (const row of recorded) if ('qty' in row) symbols.add(row.symbol);
  for (const row of recorded) if ('newSymbol' in row) symbols.add(row.newSymbol);
  for (const { reason, symbol } of contents.readings) if (reason === 'rename') symbols.add(symbol);
  return symbols;
}

/** Those from before the last reset keep no dividend out any more, so they are given again. */
function newDismissals(
  { id, readings, span, isOwn }: Contents,
  { dismissals, ledger }: ImportContext,
): Dismissal[] {
  const given = readings.filter(({ dismissal }) => dismissal).map(({ dismissal }) => dismissal!);
  if (span && !isOwn && readings.some(({ entries }) => entries[0]?.type === 'dividend'))
    given.push({ id, kind: 'statement', date: span[0], until: span[1] });
  const keyOf = (dismissal: Dismissal): string =>
    Object.entries(dismissal)
      .filter(([field, value]) => field !== 'id' && field !== 'period' && value)
      .sort()
      .join();
  const known = new Set(inForce(dismissals, ledger.current.index).map(keyOf));
  return given.filter((dismissal) => !known.has(keyOf(dismissal)));
}

/** Version 1 rounded a split lot by lot, and its files may sell the dust that this left. */
function upgraded(rows: RowDraft[]): RowDraft[] {
  return rows.some(isSplitDraft) ? upgradeTransactions(rows.map((row, seq) => ({ ...row, seq }))) : rows;
}

/** The one change that a file makes to a ledger, in the order in which it is to be entered. */
export function* planImport(
  contents: Contents,
  choices: ImportChoices,
  context: ImportContext,
): Sliced<ImportPlan> {
  const { ledger, notes } = context;
  const { isOwn } = contents;
  const minorUnit = minorUnitOf(contents.currency);
  const rows = contents.readings.map(plannedRowOf);
  const current = rowsOf(ledger).filter(({ tx }) => tx.type !== 'reset');
  const recorded: RowDraft[] = current.map(({ tx }) => tx);
  const hasReset = rows.some(({ entries }) => entries[0]?.type === 'reset');
  const traded = tradedSymbols(contents, recorded, choices.openings);
  const recordedSplits = recorded.filter(isSplitDraft);
  const reported = [...context.reportedSplits].flatMap(([symbol, splits]) =>
    splits.map((split): SplitDraft => ({ id: '', type: 'split', symbol, ...split })),
  );
  const reportedSplits = without(reported, [...recordedSplits, ...splitsIn(rows)]);

  const walk = new Walk({
    ...choices,
    isOwn,
    minorUnit,
    recordedSplits,
    reportedSplits,
    // A broker knows nothing of the shares that the app reinvested.
    known: [...reportedSplits, ...current.flatMap(({ tx }) => (!isOwn && isReinvestment(tx) ? [] : tx))].sort(
      byDate,
    ),
    isTraded: (symbol) => traded.has(symbol),
    markRepeat: repeatMarker(hasReset ? ledger.rows.map(({ tx }) => tx) : recorded, minorUnit),
  });
  const days = byDay(rows.filter(({ date }) => date));
  for (const [done, day] of days.entries()) {
    yield done / days.length;
    walk.take(day);
  }

  const imported = splitsIn(walk.entered);
  const splits = [...recordedSplits, ...imported, ...without(reportedSplits, imported)].sort(byDate);
  const added = choices.openings.flatMap((opening, index) =>
    openingRows(opening, { id: `${contents.id}:held${index}`, note: notes.opening }, splits, minorUnit),
  );
  const dismissals = newDismissals(contents, context);
  const dividends =
    current.some(({ tx }) => isFollowing(tx)) &&
    context.dividendsWith({
      put: { transactions: [...added, ...walk.entered.flatMap(({ entries }) => entries)], dismissals },
    });
  const gaps = cashGaps(walk.entered, dividends ? afterFollowing(current, dividends, minorUnit) : current);
  const deposits = new Map(
    choices.addDeposits ? gaps.map((gap) => [gap.before, depositFor(gap, notes.deposit)]) : [],
  );
  for (const row of walk.entered) {
    if (deposits.has(row)) added.push(deposits.get(row)!);
    added.push(...row.entries);
  }

  const isVersion1 = isOwn && rows.every(({ period }) => period === undefined);
  const transactions = isVersion1 ? upgraded(added) : added;
  const settings =
    contents.currency === ledger.currency ? {} : { settings: { baseCurrency: contents.currency } };
  return { rows, cashGaps: gaps, draft: { put: { transactions, dismissals }, ...settings } };
}
