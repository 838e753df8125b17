import { ONE, toUnits, type Units } from '../../ledger/units';
import type { RowDraft } from '../../records/collections';
import { roundTo } from '../figures';
import type { PlannedRow } from './plannedRow';
import { cashChangeOf } from './totals';

/** Two exports of one trade may round its shares differently. */
const SHARES_STEP = ONE / 10_000n;
const MAX_TWIN_CANDIDATES = 20;

/** Equal for transactions that do the same thing on the same day, whatever their notes and however a price was rounded. */
function likenessOf(row: RowDraft, cash: Units): string {
  const size = 'qty' in row ? roundTo(SHARES_STEP, toUnits(row.qty)) : 'ratio' in row ? row.ratio : '';
  return `${row.date} ${row.type} ${('symbol' in row && row.symbol) || ''} ${size} ${cash}`;
}

/** Marks rows that the ledger has. Each recorded transaction stands for one row, so a second equal trade is still new. */
export function repeatMarker(recorded: readonly RowDraft[], minorUnit: Units): (row: PlannedRow) => void {
  const unmatched = new Map<string, number>();
  for (const tx of recorded) {
    const likeness = likenessOf(tx, cashChangeOf(tx, minorUnit));
    unmatched.set(likeness, (unmatched.get(likeness) ?? 0) + 1);
  }
  // Rows come day by day, and only one that moves the same cash as another can be its twin.
  let day = '';
  let byCash = new Map<Units, PlannedRow[]>();
  const likenessOfRow = ({ entries, cash }: PlannedRow): string =>
    entries.length === 0
      ? ''
      : likenessOf(entries.at(-1)!, entries.length === 1 ? cash : cashChangeOf(entries.at(-1)!, minorUnit));

  return (row) => {
    if (row.entries.length === 0) return;
    if (row.date !== day) [day, byCash] = [row.date, new Map()];
    const alike = byCash.get(row.cash);
    if (!alike) byCash.set(row.cash, [row]);
    if (!alike && unmatched.size === 0) return;

    const likeness = likenessOfRow(row);
    const matches = unmatched.get(likeness) ?? 0;
    if (matches > 0) unmatched.set(likeness, matches - 1);
    row.isRepeat = matches > 0;
    row.twinLine = alike?.find((other) => likenessOfRow(other) === likeness)?.line;
    if (alike && !row.twinLine && alike.length < MAX_TWIN_CANDIDATES) alike.push(row);
  };
}
