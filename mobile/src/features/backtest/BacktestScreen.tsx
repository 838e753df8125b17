import { type ReactElement, useRef } from 'react';
import { type Control, useFormState, useWatch } from 'react-hook-form';
import type { ScrollView } from 'react-native';
import { Screen } from '@/components/screens/Screen';
import { Button } from '@/components/ui/Button';
import { Stack } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { useGo } from '@/hooks/useGo';
import type { DayRange } from '@/lib/backtest/types';
import type { BacktestParams } from '@/lib/records/backtestParams';
import { useRecords } from '@/store/records';
import { MarketNotice } from '@/kits/market/MarketNotice';
import { SetupActions } from '@/kits/analysis/SetupActions';
import { backtestAnalysis } from './analysis';
import { type Draft, draftRule } from './draft';
import { AssetFields, MoneyFields, RangeFields, TradingFields } from './DraftFields';
import { lastParams } from './lastRun';
import { RunStatus } from './RunStatus';
import { t } from './strings';
import { useDraftForm } from './useDraftForm';
import { useRunner } from './useRunner';

interface Bound {
  control: Control<Draft, unknown, BacktestParams>;
}

function SaveSetup({ control, currency }: Bound & { currency: string }): ReactElement {
  const params = draftRule(currency).safeParse(useWatch({ control })).data ?? null;
  return <SetupActions analysis={backtestAnalysis} params={params} />;
}

function FormFault({ control }: Bound): ReactElement | null {
  const { errors } = useFormState({ control });
  if (Object.keys(errors).length === 0) return null;
  return (
    <Text variant="small" tone="loss" align="center">
      {t('fixFields')}
    </Text>
  );
}

export function BacktestScreen(): ReactElement {
  const go = useGo();
  const currency = useRecords((records) => records.settings.baseCurrency);
  const hasResults = lastParams.useValue() !== null;
  const runner = useRunner();
  const { control, handleSubmit, setValue, getValues, trigger } = useDraftForm(currency, runner.stop);
  const scroll = useRef<ScrollView>(null);
  const { state } = runner;
  const { status } = state;

  async function start(params: BacktestParams): Promise<void> {
    if (await runner.run(params)) go.navigate('BacktestResults');
  }
  function run(): void {
    void handleSubmit(start, (errors) => errors.assets && scroll.current?.scrollTo({ y: 0 }))();
  }
  function setRange({ startDate, endDate }: DayRange): void {
    setValue('startDate', startDate);
    setValue('endDate', endDate);
    void trigger(['startDate', 'endDate']);
  }
  function runRange(range: DayRange): void {
    setRange(range);
    run();
  }
  async function takeLongestRange(): Promise<void> {
    if (!(await trigger('benchmark'))) return;
    // The weights need not be typed yet: every listed asset counts.
    const assets = getValues('assets').map(({ symbol }) => ({ symbol, weightPct: '1' }));
    const range = await runner.findLongestRange({ assets, benchmark: getValues('benchmark') });
    if (range) setRange(range);
  }
  const retry = state.status === 'missing' && state.purpose === 'range' ? takeLongestRange : run;

  const actions = [
    { icon: 'line-chart', label: t('lastResults'), onPress: () => go.navigate('BacktestResults') },
    {
      icon: 'bookmark-o',
      label: t('savedSetups'),
      onPress: () => go.navigate('Setups', { kind: 'backtest' }),
    },
  ] as const;
  const footer = (
    <Stack gap="sm">
      <RunStatus state={state} onCancel={runner.stop} onRetry={retry} onRange={runRange} />
      <FormFault control={control} />
      {status !== 'loading' && (
        <Button icon="play" label={t('run')} disabled={status === 'missing'} onPress={run} />
      )}
    </Stack>
  );
  return (
    <Screen
      narrow
      title={t('title')}
      actions={hasResults ? actions : actions.slice(1)}
      footer={footer}
      scrollRef={scroll}
    >
      <MarketNotice />
      <AssetFields control={control} />
      <RangeFields control={control} onRange={setRange} onLongest={takeLongestRange} />
      <MoneyFields control={control} currency={currency} />
      <TradingFields control={control} />
      <SaveSetup control={control} currency={currency} />
    </Screen>
  );
}
