import { type Day, daysBetween } from '@stock-research/market/day';
import { nearestSplitRatio, ratioOfFactor } from '@stock-research/market/splitRatio';
import { toFloat, type Units } from '../../ledger/units';
import type { RowDraft } from '../../records/collections';
import { isSecurityNumber } from '../rows/securities';
import type { Holdings } from './holdings';
import type { PlannedRow } from './plannedRow';

/** A broker books a split some days after its ex-date. */
const SAME_SPLIT_WITHIN_DAYS = 14;
const RATIO_TOLERANCE = 0.001;

export type SplitDraft = Extract<RowDraft, { type: 'split' }>;

export function splitNear(splits: readonly SplitDraft[], symbol: string, date: Day): SplitDraft | undefined {
  return splits.find(
    (split) => split.symbol === symbol && Math.abs(daysBetween(split.date, date)) <= SAME_SPLIT_WITHIN_DAYS,
  );
}

function become(row: PlannedRow, entry: RowDraft, partner: PlannedRow | undefined): void {
  Object.assign(row, { entries: [{ ...entry, id: row.id }], reason: undefined, shares: undefined });
  if (partner) Object.assign(partner, { partOf: row.line, reason: undefined, shares: undefined });
}

/** The row that takes the old shares away, where a broker books a split or a new name as two. */
function partnerOf(row: PlannedRow, day: readonly PlannedRow[], held: Holdings): PlannedRow | undefined {
  const leaving = day.filter(
    (other) => other !== row && other.reason === row.reason && (other.shares ?? 0n) < 0n,
  );
  if (row.reason !== 'split')
    return leaving.find(({ shares, symbol }) => shares === -row.shares! && held.of(symbol) === row.shares);
  const unnamed = leaving.filter(({ symbol }) => isSecurityNumber(symbol) || !symbol);
  return (
    leaving.find(({ symbol }) => symbol === row.symbol) ??
    unnamed.find(({ shares }) => shares === -held.of(row.symbol)) ??
    (unnamed.length === 1 ? unnamed[0] : undefined)
  );
}

/** A statement gives a split as the shares that it added, so its ratio depends on the holding. */
function ratioFrom(added: Units, taken: Units | undefined, held: Units): string | null {
  if (taken !== undefined) {
    const factor = toFloat(added) / toFloat(-taken);
    return nearestSplitRatio(factor, RATIO_TOLERANCE) ?? ratioOfFactor(factor);
  }
  return held > 0n ? nearestSplitRatio(toFloat(held + added) / toFloat(held), RATIO_TOLERANCE) : null;
}

export interface KnownShares {
  held: Holdings;
  recordedSplits: readonly SplitDraft[];
  reportedSplits: readonly SplitDraft[];
  isTraded: (symbol: string) => boolean;
}

/** Turns a day's rows of shares in and out into the splits and changes of symbol that they are, where that is certain. */
export function resolveShareEvents(day: readonly PlannedRow[], known: KnownShares): void {
  const events = day.filter(
    ({ reason, shares, cash }) => shares && cash === 0n && (reason === 'split' || reason === 'rename'),
  );
  for (const row of events.sort((a, b) => Number(b.shares! > 0n) - Number(a.shares! > 0n))) {
    const { id, date, symbol, shares } = row;
    if (!shares) continue;
    const partner = shares > 0n ? partnerOf(row, events, known.held) : undefined;
    if (row.reason === 'rename') {
      if (partner && partner.symbol !== symbol)
        become(row, { id, date, type: 'rename', symbol: partner.symbol, newSymbol: symbol }, partner);
      continue;
    }
    if (!known.isTraded(symbol)) continue;
    const recorded = splitNear(known.recordedSplits, symbol, date);
    const split = recorded ?? splitNear(known.reportedSplits, symbol, date);
    const ratio = split?.ratio ?? ratioFrom(shares, partner?.shares, known.held.of(symbol));
    if (ratio) become(row, { id, date: split?.date ?? date, type: 'split', symbol, ratio }, partner);
  }
}
