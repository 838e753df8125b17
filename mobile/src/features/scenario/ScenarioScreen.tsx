import { useDeferredValue, useState, type ReactElement } from 'react';
import { Screen } from '@/components/screens/Screen';
import { Segments } from '@/components/ui/Chips';
import { Notice } from '@/components/ui/Notice';
import { Skeleton } from '@/components/ui/states';
import { useGo } from '@/hooks/useGo';
import type { Valuation } from '@/lib/ledger';
import { HORIZONS, type ScenarioParams } from '@/lib/records/analysis';
import type { Target } from '@/lib/records/target';
import { runScenario, scenarioSymbols } from '@/lib/scenario/scenario';
import { targetNow } from '@/lib/tracker/prices';
import { useRecords } from '@/store/records';
import { EmptyPortfolio } from '@/kits/analysis/EmptyPortfolio';
import { savedSetupsAction } from '@/kits/analysis/runs';
import { TargetChoice } from '@/kits/analysis/TargetChoice';
import { targetOf } from '@/kits/analysis/targets';
import { MarketNotice } from '@/kits/market/MarketNotice';
import { SplitQuestions } from '@/kits/splits/SplitQuestions';
import { useSplitQuestions } from '@/kits/splits/useSplitQuestions';
import { useValuation } from '@/kits/valuation/useValuation';
import { useLoadCount } from '@/kits/analysis/openSetups';
import { SetupActions } from '@/kits/analysis/SetupActions';
import { scenarioAnalysis } from './analysis';
import { AssumptionsForm } from './AssumptionsForm';
import { changeScenario, scenarioDraft } from './draft';
import type { ScenarioRun } from './scenarioTables';
import { ScenarioView } from './ScenarioView';
import { t } from './strings';

const HORIZON_OPTIONS = HORIZONS.map((value) => ({ value, label: t('years', { count: value }) }));

function runOn(
  valuation: Valuation,
  asOf: number | null,
  target: Target | undefined,
  params: ScenarioParams,
): ScenarioRun {
  const { currency, cash, holdings } = valuation;
  const portfolio = {
    cash: cash.toNumber(),
    holdings: holdings.map(({ symbol, value }) => ({ symbol, value: value.toNumber() })),
  };
  const result = runScenario(portfolio, target?.items ?? null, params);
  const used = new Set(result.assets.map((asset) => asset.symbol));
  return {
    currency,
    asOf,
    targetName: target?.name ?? null,
    params: { ...params, assumptions: params.assumptions.filter(({ symbol }) => used.has(symbol)) },
    result,
    atCost: holdings.filter(({ pricing }) => pricing.status !== 'priced').map(({ symbol }) => symbol),
  };
}

export function ScenarioScreen(): ReactElement {
  const go = useGo();
  const params = scenarioDraft.useValue();
  const chosen = useRecords((records) => targetOf(records.targets, params.targetId));
  const { ledger, valuation, quotes, isLoading } = useValuation();
  const target = chosen && { ...chosen, items: targetNow(ledger, chosen) };
  const { questions } = useSplitQuestions({ held: valuation.holdings.map(({ symbol }) => symbol) });
  const loadCount = useLoadCount();
  const [valid, setValid] = useState(true);
  const symbols = scenarioSymbols(valuation.holdings, target?.items ?? []);
  const run = runOn(valuation, quotes.asOf ?? null, target, params);
  // Typing stays quick while the tables and the heatmap catch up.
  const drawnRun = useDeferredValue(run);
  const frame = { title: t('title'), narrow: true, actions: [savedSetupsAction(go, 'scenario')] };

  if (valuation.value.isZero()) {
    return (
      <Screen {...frame}>
        <EmptyPortfolio icon="flask" message={t('emptyMessage')} />
      </Screen>
    );
  }

  return (
    <Screen {...frame}>
      <MarketNotice results={[quotes]} />
      <SplitQuestions questions={questions} />
      <TargetChoice
        optional
        value={target?.id ?? null}
        onChange={(targetId) => changeScenario({ targetId })}
      />
      {symbols.length === 0 ? (
        <Notice message={t('noAssets')} />
      ) : (
        <>
          <AssumptionsForm key={[loadCount, ...symbols].join()} symbols={symbols} onTyped={setValid} />
          <Segments
            label={t('horizon')}
            options={HORIZON_OPTIONS}
            value={params.years}
            onChange={(years) => changeScenario({ years })}
          />
          {!valid && <Notice kind="warning" message={t('fixFields')} />}
          {isLoading ? <Skeleton /> : <ScenarioView run={drawnRun} />}
          <SetupActions
            analysis={scenarioAnalysis}
            params={valid && !isLoading ? params : null}
            freeze={() => run}
          />
        </>
      )}
    </Screen>
  );
}
