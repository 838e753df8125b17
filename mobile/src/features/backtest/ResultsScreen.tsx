import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { Screen } from '@/components/screens/Screen';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Blank, Skeleton } from '@/components/ui/states';
import { showToast } from '@/components/ui/toast';
import { size } from '@/constants/tokens';
import { useGo } from '@/hooks/useGo';
import { useSetupOf } from '@/kits/analysis/openSetups';
import { SetupActions } from '@/kits/analysis/SetupActions';
import { describeMarketError } from '@/kits/market/describeMarketError';
import { MarketNotice } from '@/kits/market/MarketNotice';
import { SplitQuestions } from '@/kits/splits/SplitQuestions';
import { useSplitQuestions } from '@/kits/splits/useSplitQuestions';
import { typedWeights } from '@/kits/weights/typedWeights';
import { type Comparison, lineupOf } from '@/lib/backtest/comparison';
import { freezeComparison } from '@/lib/backtest/frozen';
import { type PreparedRun, symbolsNeeded } from '@/lib/backtest/prepare';
import type { BacktestResult } from '@/lib/backtest/types';
import { type BacktestParams, MAX_MIXES } from '@/lib/records/backtestParams';
import type { Sliced } from '@/lib/slices';
import { inSlices } from '@/services/inSlices';
import { backtestAnalysis, comparisonAnalysis } from './analysis';
import { ComparisonView } from './comparison/ComparisonView';
import { weightsLine } from './describeParams';
import { AdjustPanel } from './form/AdjustPanel';
import { blankDraft, type Inputs, paramsOf, withMix } from './form/draft';
import { forReport, LiveBacktest, type LiveRun, RunSheet, SaveBacktest } from './LiveBacktest';
import { RunStatus } from './RunStatus';
import { t } from './strings';
import { BACKTEST, COMPARISON, type Run, type Tool, useLastInputs, useLastRun } from './tools';
import { useRunner } from './useRunner';

/** Only the last run's inputs outlive a restart, so it is run again. */
function RunAgain({
  tool,
  inputs,
  onLeave,
}: {
  tool: Tool;
  inputs: Inputs;
  onLeave: () => void;
}): ReactElement {
  const { state, run } = useRunner(tool);
  const start = useEffectEvent(() => void run(inputs));
  useEffect(() => start(), []);
  return (
    <>
      <RunStatus
        state={state}
        onCancel={onLeave}
        onRetry={() => run(inputs)}
        onRange={(range) => run({ ...inputs, ...range })}
      />
      {state.status === 'loading' && <Skeleton rows={2} height={size.chart} />}
    </>
  );
}

interface Props {
  tool: Tool;
  view: (run: Run) => ReactElement;
  saving: (run: Run) => ReactElement;
}

function ResultsScreen({ tool, view, saving }: Props): ReactElement {
  const go = useGo();
  const inputs = useLastInputs(tool);
  const lastRun = useLastRun(tool);
  const days = lastRun?.result.results[0]!.days;
  const { questions } = useSplitQuestions({
    priced: inputs && days ? symbolsNeeded(lineupOf(inputs)) : [],
    from: days?.[0],
    to: days?.at(-1),
  });
  const run = inputs && questions.length === 0 ? lastRun : null;
  const focused = useIsFocused();
  const [adjusting, setAdjusting] = useState(false);
  const edit = (): void => go.popTo(tool.page);

  const footer =
    inputs &&
    run &&
    (adjusting ? (
      <AdjustPanel tool={tool} inputs={inputs} onClose={() => setAdjusting(false)} />
    ) : (
      saving(run)
    ));
  return (
    <Screen
      footer={footer}
      title={t(`resultsOf${tool.page}`)}
      actions={[
        { icon: 'sliders', label: t('adjust'), disabled: !run, onPress: () => setAdjusting(!adjusting) },
        { icon: 'pencil', label: t('editSetup'), onPress: edit },
      ]}
    >
      <MarketNotice />
      {!inputs && (
        <Blank
          icon="history"
          title={t('noResults')}
          message={t('noResultsMessage')}
          action={{ label: t(`setUp${tool.page}`), onPress: edit }}
        />
      )}
      {inputs && !lastRun && focused && <RunAgain tool={tool} inputs={inputs} onLeave={edit} />}
      <SplitQuestions questions={questions} />
      {run?.error && (
        <Notice kind="warning" title={describeMarketError(run.error)} message={t('savedHistory')} />
      )}
      {run && view(run)}
    </Screen>
  );
}

function liveRun({ result, prepared, sample }: Run, mix: number): LiveRun {
  return { result: result.results[mix]!, prepared: prepared[mix]!, sample };
}

function CompareButton({ name, params }: { name?: string; params: BacktestParams }): ReactElement {
  const go = useGo();
  function compare(): void {
    const draft = COMPARISON.draft.get() ?? blankDraft([]);
    const mix = { name: name ?? weightsLine(params.assets), assets: typedWeights(params.assets) };
    if (draft.mixes.length >= MAX_MIXES) showToast({ message: t('mixesFull', { most: MAX_MIXES }) });
    else if (!draft.mixes.some((other) => JSON.stringify(other) === JSON.stringify(mix)))
      COMPARISON.draft.set(withMix(draft, mix, params));
    go.navigate('Comparison');
  }
  return <Button variant="outline" icon="columns" label={t('compareWithOthers')} onPress={compare} />;
}

function OneBacktest({ run }: { run: Run }): ReactElement {
  const params = paramsOf(run.result.params);
  const name = useSetupOf(backtestAnalysis, params)?.name;
  return (
    <>
      <LiveBacktest name={name} {...liveRun(run, 0)} />
      <CompareButton name={name} params={params} />
    </>
  );
}

export function BacktestResultsScreen(): ReactElement {
  const view = (run: Run): ReactElement => <OneBacktest run={run} />;
  return (
    <ResultsScreen tool={BACKTEST} view={view} saving={(run) => <SaveBacktest {...liveRun(run, 0)} />} />
  );
}

function* freezeMixes(comparison: Comparison, prepared: readonly PreparedRun[]): Sliced<unknown> {
  const results: BacktestResult[] = [];
  for (const [mix, result] of comparison.results.entries())
    results.push(yield* forReport(result, prepared[mix]!));
  return yield* freezeComparison({ ...comparison, results });
}

export function ComparisonResultsScreen(): ReactElement {
  const view = (run: Run): ReactElement => (
    <ComparisonView
      comparison={run.result}
      opened={(mix, sheet) => <RunSheet name={sheet.title} {...sheet} {...liveRun(run, mix)} />}
    />
  );
  const saving = ({ result, prepared, sample }: Run): ReactElement => (
    <SetupActions
      finished
      analysis={comparisonAnalysis}
      params={result.params}
      sample={sample}
      freeze={() => inSlices(freezeMixes(result, prepared))}
    />
  );
  return <ResultsScreen tool={COMPARISON} view={view} saving={saving} />;
}
