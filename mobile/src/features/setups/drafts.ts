import { confirm } from '@/components/ui/confirm';
import type { Go } from '@/hooks/useGo';
import type { AnalysisKind, RebalanceParams, ScenarioParams, Setup } from '@/lib/records/analysis';
import type { Records } from '@/lib/records/collections';
import { getRecords, useRecords } from '@/store/records';
import { targetOf } from '../analytics/targets';
import { describeBacktestParams } from '../backtest/describeParams';
import { getBacktestDraftFacts, setBacktestDraft, useBacktestDraftFacts } from '../backtest/draft';
import { describeRebalance, NEW_REBALANCE, rebalanceDraft } from '../rebalance/draft';
import type { Fact } from '../reports/sections';
import { describeScenario, NEW_SCENARIO, scenarioDraft } from '../scenario/draft';
import { compareFacts, type Comparison } from './compare';
import { KINDS } from './kinds';
import { rememberOpen, useLoadCount } from './openSetups';
import { t } from './strings';

const targetName = (records: Records, id: string | null): string | null =>
  targetOf(records.targets, id)?.name ?? null;

function rebalanceFacts(params: RebalanceParams, records: Records): Fact[] {
  return describeRebalance(params, targetName(records, params.targetId), records.settings.baseCurrency);
}

function scenarioFacts(params: ScenarioParams, records: Records): Fact[] {
  return describeScenario(params, targetName(records, params.targetId));
}

function setupFacts(setup: Setup, records: Records): Fact[] {
  if (setup.kind === 'rebalance') return rebalanceFacts(setup.params, records);
  if (setup.kind === 'scenario') return scenarioFacts(setup.params, records);
  return describeBacktestParams(setup.params, records.settings.baseCurrency);
}

export function useDraftComparison(setup: Setup): Comparison[] {
  const records = useRecords((all) => all);
  const drafts: Record<AnalysisKind, Fact[]> = {
    rebalance: rebalanceFacts(rebalanceDraft.useValue(), records),
    scenario: scenarioFacts(scenarioDraft.useValue(), records),
    backtest: useBacktestDraftFacts(records.settings.baseCurrency) ?? [],
  };
  return compareFacts(setupFacts(setup, records), drafts[setup.kind]);
}

/** Whether the draft holds work that neither a fresh start nor a saved setup would give back. */
function hasUnsavedDraft(kind: AnalysisKind, records: Records): boolean {
  const { draft, fresh } = {
    rebalance: {
      draft: rebalanceFacts(rebalanceDraft.get(), records),
      fresh: rebalanceFacts(NEW_REBALANCE, records),
    },
    scenario: {
      draft: scenarioFacts(scenarioDraft.get(), records),
      fresh: scenarioFacts(NEW_SCENARIO, records),
    },
    backtest: { draft: getBacktestDraftFacts(records.settings.baseCurrency) ?? [], fresh: [] },
  }[kind];
  const saved = records.setups
    .filter((setup) => setup.kind === kind)
    .map((setup) => setupFacts(setup, records));
  return [fresh, ...saved].every((facts) => compareFacts(facts, draft).some((line) => line.differs));
}

/** Makes the setup the draft and shows it. */
export async function openSetup(setup: Setup, go: Go): Promise<void> {
  const question = { title: t('replaceDraftTitle'), message: t('replaceDraftMessage'), yes: t('replace') };
  if (hasUnsavedDraft(setup.kind, getRecords()) && !(await confirm(question))) return;

  if (setup.kind === 'rebalance') rebalanceDraft.set(setup.params);
  else if (setup.kind === 'scenario') scenarioDraft.set(setup.params);
  else setBacktestDraft(setup.params);
  rememberOpen(setup);
  useLoadCount.setState((count) => count + 1, true);
  go.navigate(KINDS[setup.kind].route, undefined, { pop: true });
}
