import { type ReactElement, useRef } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import type { ScrollView } from 'react-native';
import { Screen } from '@/components/screens/Screen';
import { Button } from '@/components/ui/Button';
import { Card, Section } from '@/components/ui/Card';
import { Stack } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { useGo } from '@/hooks/useGo';
import { savedSetupsAction } from '@/kits/analysis/runs';
import { SetupActions } from '@/kits/analysis/SetupActions';
import { MarketNotice } from '@/kits/market/MarketNotice';
import { SymbolField } from '@/kits/symbols/SymbolField';
import type { DayRange } from '@/lib/backtest/types';
import { backtestAnalysis, comparisonAnalysis } from './analysis';
import { MixList } from './comparison/MixList';
import { MixSources } from './comparison/MixSources';
import { type Inputs, paramsOf } from './form/draft';
import { AssetFields } from './form/MixFields';
import { CostFields, MoneyFields, MoreFields, RebalanceFields } from './form/PlanFields';
import { RangeFields } from './form/RangeFields';
import { draftRule } from './form/readDraft';
import { type DraftForm, useCurrency, useDraftForm } from './form/useDraftForm';
import { RunStatus } from './RunStatus';
import { t } from './strings';
import { BACKTEST, COMPARISON, type Tool, useLastInputs } from './tools';
import { useRunner } from './useRunner';

function FormFault({ form: { control } }: { form: DraftForm }): ReactElement | null {
  const { errors } = useFormState({ control });
  if (Object.keys(errors).length === 0) return null;
  return (
    <Text variant="small" tone="loss" align="center">
      {t('fixFields')}
    </Text>
  );
}

function SaveSetup({ form: { control }, tool }: { form: DraftForm; tool: Tool }): ReactElement {
  const inputs = draftRule(useCurrency(), tool.leastMixes).safeParse(useWatch({ control })).data ?? null;
  return tool === COMPARISON ? (
    <SetupActions analysis={comparisonAnalysis} params={inputs} />
  ) : (
    <SetupActions analysis={backtestAnalysis} params={inputs && paramsOf(inputs)} />
  );
}

function PlanScreen({
  tool,
  mixFields,
}: {
  tool: Tool;
  mixFields: (form: DraftForm) => ReactElement;
}): ReactElement {
  const go = useGo();
  const {
    kind,
    tool: { title },
  } = tool === COMPARISON ? comparisonAnalysis : backtestAnalysis;
  const hasResults = useLastInputs(tool) !== null;
  const { state, stop, run: runInputs } = useRunner(tool);
  const form = useDraftForm(tool, stop);
  const { control, handleSubmit, setValue, getValues } = form;
  const scroll = useRef<ScrollView>(null);
  const showResults = (): void => go.navigate(`${tool.page}Results`);

  async function start(inputs: Inputs): Promise<void> {
    if (await runInputs(inputs, getValues('preset'))) showResults();
  }
  function run(): void {
    void handleSubmit(start, (errors) => errors.mixes && scroll.current?.scrollTo({ y: 0 }))();
  }
  function runRange({ startDate, endDate }: DayRange): void {
    setValue('preset', null);
    setValue('startDate', startDate);
    setValue('endDate', endDate);
    run();
  }

  const actions = [
    ...(hasResults ? [{ icon: 'line-chart', label: t('lastResults'), onPress: showResults } as const] : []),
    savedSetupsAction(go, kind),
  ];
  const footer = (
    <Stack gap="sm">
      <RunStatus state={state} onCancel={stop} onRetry={run} onRange={runRange} />
      <FormFault form={form} />
      {state.status !== 'loading' && (
        <Button
          icon="play"
          label={t(`run${tool.page}`)}
          disabled={state.status === 'missing'}
          onPress={run}
        />
      )}
    </Stack>
  );
  return (
    <Screen narrow title={title} actions={actions} footer={footer} scrollRef={scroll}>
      <MarketNotice />
      {mixFields(form)}
      <Section title={t('range')}>
        <Card>
          <RangeFields form={form} />
        </Card>
      </Section>
      <Section title={t('money')}>
        <Card>
          <MoneyFields form={form} />
          <MoreFields form={form} />
        </Card>
      </Section>
      <Section title={t('trading')}>
        <Card>
          <RebalanceFields form={form} />
          <CostFields form={form} />
          <SymbolField control={control} name="benchmark" label={t('benchmark')} />
        </Card>
      </Section>
      <SaveSetup form={form} tool={tool} />
    </Screen>
  );
}

export function BacktestScreen(): ReactElement {
  return <PlanScreen tool={BACKTEST} mixFields={(form) => <AssetFields form={form} />} />;
}

export function ComparisonScreen(): ReactElement {
  return (
    <PlanScreen
      tool={COMPARISON}
      mixFields={(form) => (
        <>
          <MixSources form={form} />
          <MixList form={form} />
        </>
      )}
    />
  );
}
