import { type ReactElement, useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { ChoiceField } from '@/components/form/ChoiceField';
import { Field } from '@/components/form/Field';
import { TextField } from '@/components/form/TextField';
import { Button } from '@/components/ui/Button';
import { type Option, Segments } from '@/components/ui/Chips';
import { Inline } from '@/components/ui/layout';
import { Footnote } from '@/components/ui/Text';
import { CALENDAR_PERIODS, REBALANCE_PERIODS } from '@/lib/records/backtestParams';
import { t } from '../strings';
import { hasFixedFlow } from './readDraft';
import { type DraftForm, useCurrency } from './useDraftForm';

interface Props {
  form: DraftForm;
}

const optionsOf = (values: readonly Parameters<typeof t>[0][]): Option<string>[] =>
  values.map((value) => ({ value, label: t(value) }));
const FLOW_PERIODS = optionsOf(['none', ...CALENDAR_PERIODS]);

export function RebalanceFields({ form: { control } }: Props): ReactElement {
  const banded = useWatch({ control, name: 'rebalancePeriod' }) === 'band';
  return (
    <>
      <ChoiceField
        control={control}
        name="rebalancePeriod"
        label={t('rebalancePeriod')}
        options={optionsOf(REBALANCE_PERIODS)}
      />
      {banded && (
        <TextField
          control={control}
          name="bandPct"
          label={t('bandSize')}
          hint={t('bandHint')}
          unit="%"
          numeric
        />
      )}
    </>
  );
}

export function CostFields({ form: { control } }: Props): ReactElement {
  return (
    <>
      <Inline top>
        <TextField grow control={control} name="feePct" label={t('fee')} unit="%" numeric />
        <TextField grow control={control} name="slippageBps" label={t('slippage')} unit={t('bps')} numeric />
      </Inline>
      <Footnote>{t('costsHint')}</Footnote>
    </>
  );
}

/** A deposit and a withdrawal take each other's place. */
function FlowPeriod({
  form: { control, setValue },
  flow,
}: Props & { flow: 'deposit' | 'withdrawal' }): ReactElement {
  const { field } = useController({ control, name: `${flow}Period` });
  const label = t(flow === 'deposit' ? 'regularDeposit' : 'regularWithdrawal');
  function choose(period: string): void {
    if (period !== 'none') setValue(flow === 'deposit' ? 'withdrawalPeriod' : 'depositPeriod', 'none');
    field.onChange(period);
  }
  return (
    <Field label={label}>
      <Segments<string> label={label} options={FLOW_PERIODS} value={field.value} onChange={choose} />
    </Field>
  );
}

export function MoneyFields({ form }: Props): ReactElement {
  const money = { control: form.control, unit: useCurrency(), numeric: true };
  const deposits = useWatch({ control: form.control, name: 'depositPeriod' }) !== 'none';
  return (
    <>
      <TextField {...money} name="capital" label={t('capital')} />
      <FlowPeriod form={form} flow="deposit" />
      {deposits && (
        <TextField {...money} name="depositAmount" label={t('depositAmount')} hint={t('depositHint')} />
      )}
    </>
  );
}

/** Folded away until it is wanted, or holds something. */
export function MoreFields({ form }: Props): ReactElement {
  const { control } = form;
  const currency = useCurrency();
  const [unfolded, setUnfolded] = useState(false);
  const [depositPeriod, withdrawalPeriod, withdrawalKind, increase, riskFree] = useWatch({
    control,
    name: ['depositPeriod', 'withdrawalPeriod', 'withdrawalKind', 'yearlyIncreasePct', 'riskFreePct'],
  });
  const withdraws = withdrawalPeriod !== 'none';
  const rises = hasFixedFlow({ depositPeriod, withdrawalPeriod, withdrawalKind });
  // Once open it stays so, or emptying a field would fold it away under the finger.
  if (!unfolded && (withdraws || (rises && increase !== '') || riskFree !== '')) setUnfolded(true);
  if (!unfolded) {
    return <Button variant="plain" icon="plus" label={t('moreOptions')} onPress={() => setUnfolded(true)} />;
  }

  const percent = { control, unit: '%', numeric: true };
  return (
    <>
      <FlowPeriod form={form} flow="withdrawal" />
      {withdraws && (
        <ChoiceField
          hideLabel
          control={control}
          name="withdrawalKind"
          label={t('withdrawalKind')}
          options={optionsOf(['amount', 'percent'])}
        />
      )}
      {withdraws && withdrawalKind === 'amount' && (
        <TextField
          control={control}
          name="withdrawalAmount"
          label={t('withdrawalAmount')}
          hint={t('withdrawalHint')}
          unit={currency}
          numeric
        />
      )}
      {withdraws && withdrawalKind === 'percent' && (
        <TextField
          {...percent}
          name="withdrawalPct"
          label={t('withdrawalPct')}
          hint={t('withdrawalPctHint')}
        />
      )}
      {rises && (
        <TextField
          {...percent}
          name="yearlyIncreasePct"
          label={t('yearlyIncrease')}
          hint={t('increaseHint')}
          placeholder="0"
        />
      )}
      <TextField
        {...percent}
        name="riskFreePct"
        label={t('riskFree')}
        hint={t('riskFreeHint')}
        placeholder="0"
      />
    </>
  );
}
