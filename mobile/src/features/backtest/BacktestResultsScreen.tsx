import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { Screen } from '@/components/screens/Screen';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Blank, Skeleton } from '@/components/ui/states';
import { size } from '@/constants/tokens';
import { useGo } from '@/hooks/useGo';
import { encodeBacktest } from '@/lib/backtest/frozen';
import type { BacktestParams } from '@/lib/records/backtestParams';
import { describeMarketError } from '@/kits/market/describeMarketError';
import { MarketNotice } from '@/kits/market/MarketNotice';
import { SetupActions } from '@/kits/analysis/SetupActions';
import { backtestAnalysis } from './analysis';
import { BacktestView } from './BacktestView';
import { lastParams, type Run, useLastRun } from './lastRun';
import { RunStatus } from './RunStatus';
import { t } from './strings';
import { useRunner } from './useRunner';

function Results({ run: { result, error } }: { run: Run }): ReactElement {
  const go = useGo();
  const { params } = result;
  const weights = params.assets.map(({ symbol, weightPct }) => `${symbol}:${weightPct}`).join(',');
  return (
    <>
      {error && <Notice kind="warning" title={describeMarketError(error)} message={t('savedHistory')} />}
      <BacktestView result={result} />
      <Button
        variant="outline"
        icon="bullseye"
        label={t('trackAsStrategy')}
        onPress={() => go.navigate('StrategyEditor', { weights })}
      />
    </>
  );
}

/** Only the last run's inputs outlive a restart, so it is run again. */
function RunAgain({ params, onLeave }: { params: BacktestParams; onLeave: () => void }): ReactElement {
  const { state, run } = useRunner();
  const start = useEffectEvent(() => void run(params));
  useEffect(() => start(), []);
  return (
    <>
      <RunStatus
        state={state}
        onCancel={onLeave}
        onRetry={() => run(params)}
        onRange={(range) => run({ ...params, ...range })}
      />
      {state.status === 'loading' && <Skeleton rows={2} height={size.chart} />}
    </>
  );
}

export function BacktestResultsScreen(): ReactElement {
  const go = useGo();
  const run = useLastRun();
  const params = lastParams.useValue();
  const focused = useIsFocused();
  const edit = (): void => go.popTo('Backtest');

  function content(): ReactElement | null {
    if (!params) {
      return (
        <Blank
          icon="history"
          title={t('noResults')}
          message={t('noResultsMessage')}
          action={{ label: t('setUp'), onPress: edit }}
        />
      );
    }
    if (run) return <Results run={run} />;
    return focused ? <RunAgain params={params} onLeave={edit} /> : null;
  }
  const footer = params && run && (
    <SetupActions
      analysis={backtestAnalysis}
      params={run.result.params}
      sample={run.sample}
      freeze={() => encodeBacktest(run.result)}
    />
  );
  return (
    <Screen
      footer={footer}
      title={t('resultsTitle')}
      actions={[{ icon: 'sliders', label: t('editSetup'), onPress: edit }]}
    >
      <MarketNotice />
      {content()}
    </Screen>
  );
}
