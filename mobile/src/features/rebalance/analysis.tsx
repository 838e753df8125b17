import type { Fact } from '@/components/ui/Facts';
import type { Analysis } from '@/kits/analysis/analysis';
import { targetOf } from '@/kits/analysis/targets';
import type { RebalanceParams } from '@/lib/records/analysis';
import type { Records } from '@/lib/records/collections';
import { describeRebalance, NEW_REBALANCE, rebalanceDraft } from './draft';
import { planSections, rebalanceRunSchema } from './planTables';
import { PlanView } from './PlanView';
import { t } from './strings';

function describe(params: RebalanceParams, { targets, settings }: Records): Fact[] {
  return describeRebalance(params, targetOf(targets, params.targetId)?.name ?? null, settings.baseCurrency);
}

export const rebalanceAnalysis: Analysis<RebalanceParams, RebalanceParams> = {
  kind: 'rebalance',
  label: t('title'),
  icon: 'balance-scale',
  tool: { title: t('title'), purpose: t('purpose'), route: 'Rebalance' },
  draft: rebalanceDraft,
  freshDraft: NEW_REBALANCE,
  loadDraft: rebalanceDraft.set,
  describeDraft: describe,
  describeParams: describe,
  readReport(frozen) {
    const run = rebalanceRunSchema.safeParse(frozen).data;
    if (!run) return null;
    return {
      inputs: describeRebalance(run.params, run.targetName, run.currency),
      results: <PlanView run={run} />,
      sections: () => planSections(run),
    };
  },
};
