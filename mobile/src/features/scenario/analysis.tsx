import type { Fact } from '@/components/ui/Facts';
import type { Analysis } from '@/kits/analysis/analysis';
import { targetOf } from '@/kits/analysis/targets';
import type { ScenarioParams } from '@/lib/records/analysis';
import type { Records } from '@/lib/records/collections';
import { describeScenario, NEW_SCENARIO, scenarioDraft } from './draft';
import { scenarioRunSchema, scenarioSections } from './scenarioTables';
import { ScenarioView } from './ScenarioView';
import { t } from './strings';

function describe(params: ScenarioParams, { targets }: Records): Fact[] {
  return describeScenario(params, targetOf(targets, params.targetId)?.name ?? null);
}

export const scenarioAnalysis: Analysis<ScenarioParams, ScenarioParams> = {
  kind: 'scenario',
  label: t('kind'),
  icon: 'flask',
  tool: { title: t('title'), purpose: t('purpose'), route: 'Scenario' },
  draft: scenarioDraft,
  freshDraft: NEW_SCENARIO,
  loadDraft: scenarioDraft.set,
  describeDraft: describe,
  describeParams: describe,
  readReport(frozen) {
    const run = scenarioRunSchema.safeParse(frozen).data;
    if (!run) return null;
    return {
      inputs: describeScenario(run.params, run.targetName),
      results: <ScenarioView run={run} />,
      sections: () => scenarioSections(run),
    };
  },
};
