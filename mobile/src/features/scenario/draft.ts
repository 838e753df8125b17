import type { Fact } from '@/components/ui/Facts';
import { targetFact } from '@/kits/analysis/targets';
import { type ScenarioParams, scenarioParamsSchema } from '@/lib/records/analysis';
import { format } from '@/services/locale';
import { definePreference } from '@/store/preferences';
import { t } from './strings';

export const NEW_SCENARIO: ScenarioParams = { targetId: null, years: 5, assumptions: [] };

export const scenarioDraft = definePreference('scenarioDraft', scenarioParamsSchema, NEW_SCENARIO);

export function changeScenario(change: Partial<ScenarioParams>): void {
  scenarioDraft.set({ ...scenarioDraft.get(), ...change });
}

/** Assumptions for assets that are not on screen stay, so that trying another target loses none. */
export function assume(typed: ScenarioParams['assumptions']): void {
  const shown = new Set(typed.map(({ symbol }) => symbol));
  const hidden = scenarioDraft.get().assumptions.filter(({ symbol }) => !shown.has(symbol));
  const assumptions = [...hidden, ...typed.filter(({ shockPct, growthPct }) => shockPct || growthPct)];
  changeScenario({ assumptions: assumptions.sort((a, b) => (a.symbol < b.symbol ? -1 : 1)) });
}

export function describeScenario(params: ScenarioParams, targetName: string | null): Fact[] {
  const percent = (pct: number): string => format.percent(pct / 100, { signed: true });
  return [
    targetFact(params.targetId, targetName),
    { label: t('horizon'), value: t('years', { count: params.years }) },
    ...params.assumptions.flatMap(({ symbol, shockPct, growthPct }) => [
      { label: t('shockOf', { symbol }), value: percent(shockPct) },
      { label: t('growthOf', { symbol }), value: percent(growthPct) },
    ]),
  ];
}
