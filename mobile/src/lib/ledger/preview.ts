import type { Decimal } from '../money';
import { periodOf } from './replayOrder';
import { applyChange } from './replay';
import type { Ledger, LedgerChange, LedgerRefusal, LedgerPeriod } from './types';

export interface BeforeAfter {
  before: Decimal;
  after: Decimal;
}

export interface PeriodEffect {
  cash: BeforeAfter;
  realizedPnL: BeforeAfter;
}

/** `cash` and `realizedPnL` are those of the current period. */
export interface ChangePreview extends PeriodEffect {
  ok: true;
  ledger: Ledger;
  /** Set where the change writes into a period before the last reset, which needs a confirm. */
  earlierPeriod: (PeriodEffect & { index: number }) | undefined;
}

export type PreviewResult = ChangePreview | { ok: false; refusal: LedgerRefusal };

export function previewChange(ledger: Ledger, change: LedgerChange): PreviewResult {
  const result = applyChange(ledger, change);
  if (!result.ok) return result;
  const next = result.ledger;
  const index = firstPeriodTouched(ledger, change);
  const earlierPeriod =
    index < ledger.current.index
      ? { index, ...effect(ledger.periods[index]!, next.periods[index] ?? next.current) }
      : undefined;
  return { ok: true, ledger: next, ...effect(ledger.current, next.current), earlierPeriod };
}

function effect(before: LedgerPeriod, after: LedgerPeriod): PeriodEffect {
  return {
    cash: { before: before.cash, after: after.cash },
    realizedPnL: { before: before.realizedPnL, after: after.realizedPnL },
  };
}

export function firstPeriodTouched(ledger: Ledger, { put = [], remove = [] }: LedgerChange): number {
  if (ledger.current.index === 0) return 0;
  const ids = new Set([...remove, ...put.map((tx) => tx.id)]);
  let first = ledger.rows.find((row) => ids.has(row.tx.id))?.period ?? ledger.current.index;
  for (const tx of put) first = Math.min(first, periodOf(ledger, tx).index);
  return first;
}
