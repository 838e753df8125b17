import type { Fact } from '@/components/ui/Facts';
import { targetFact } from '@/kits/analysis/targets';
import { type Adjustment, type RebalanceParams, rebalanceParamsSchema } from '@/lib/records/analysis';
import { format } from '@/services/locale';
import { definePreference } from '@/store/preferences';
import { t } from './strings';

export const NEW_REBALANCE: RebalanceParams = {
  targetId: null,
  constraint: 'none',
  fee: '0',
  adjustments: [],
};

export const rebalanceDraft = definePreference('rebalanceDraft', rebalanceParamsSchema, NEW_REBALANCE);

export function changeRebalance(change: Partial<RebalanceParams>): void {
  rebalanceDraft.set({ ...rebalanceDraft.get(), ...change });
}

/** Null gives the symbol its proposed trade back. */
export function adjustSymbol(symbol: string, adjustment: Adjustment | null): void {
  const others = rebalanceDraft.get().adjustments.filter((other) => other.symbol !== symbol);
  changeRebalance({ adjustments: adjustment ? [...others, adjustment] : others });
}

/** A typed quantity belongs to one plan: kept after its trades were recorded, it would be traded again. */
export function dropTypedQuantities(): void {
  changeRebalance({
    adjustments: rebalanceDraft.get().adjustments.filter(({ action }) => action === 'exclude'),
  });
}

function describeAdjustment(adjustment: Adjustment): Fact {
  const value =
    adjustment.action === 'exclude'
      ? t('excluded')
      : t(`${adjustment.action}Qty`, { qty: format.quantity(adjustment.qty) });
  return { label: adjustment.symbol, value };
}

export function describeRebalance(
  params: RebalanceParams,
  targetName: string | null,
  currency: string,
): Fact[] {
  return [
    targetFact(params.targetId, targetName),
    { label: t('constraint'), value: t(params.constraint) },
    { label: t('fee'), value: format.money(params.fee, currency) },
    ...params.adjustments.map(describeAdjustment),
  ];
}
