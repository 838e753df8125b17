import type { Day } from '@stock-research/market/day';
import { useMemo } from 'react';
import { targetOf } from '@/kits/analysis/targets';
import { Decimal } from '@/lib/money';
import type { Fill } from '@/lib/order/fill';
import type { RowDraft } from '@/lib/records/collections';
import type { TrackerEntry } from '@/lib/records/trackerEntry';
import { placeEntries } from '@/lib/tracker/changes';
import { logRebalance } from '@/lib/tracker/logRebalance';
import { portfolioOn, targetNow } from '@/lib/tracker/prices';
import { newId } from '@/services/ids';
import { format } from '@/services/locale';
import { useStoreState } from '@/store/records';
import type { RebalanceRun } from './planTables';
import { t } from './strings';

/** The tracker entries that go with a rebalance's rows. */
export function useRebalanceLog(
  { params: { targetId } }: RebalanceRun,
  fills: ReadonlyMap<string, Fill>,
  rows: readonly RowDraft[],
  date: Day,
): TrackerEntry[] {
  const { records, ledger } = useStoreState();
  return useMemo(() => {
    const target = targetOf(records.targets, targetId);
    if (!target) return [];
    const drafts = logRebalance({
      date,
      before: portfolioOn(ledger),
      rows,
      prices: new Map(
        [...fills].map(([symbol, { fields }]) => [
          symbol,
          { price: new Decimal(fields.price), asOf: fields.origin?.asOf },
        ]),
      ),
      sample: [...fills.values()].some(({ fields }) => fields.origin?.kind === 'sample'),
      target: targetNow(ledger, target),
      notes: { before: t('beforeRebalance'), trade: t('title'), after: t('afterRebalance') },
    });
    return placeEntries(drafts, target.id, records.trackerEntries, newId);
  }, [records, ledger, targetId, fills, rows, date]);
}

export function describeLog(entries: readonly TrackerEntry[]): string {
  const [before, after] = entries.flatMap((entry) =>
    entry.type === 'drift' ? format.percent(Decimal.div(entry.driftPct, 100)) : [],
  );
  return before && after ? t('logDrift', { before, after }) : t('logNoDrift');
}
