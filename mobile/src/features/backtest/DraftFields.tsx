import type { ReactElement } from 'react';
import { type Control, useController, useWatch } from 'react-hook-form';
import { ChoiceField } from '@/components/form/ChoiceField';
import { DateField } from '@/components/form/DateField';
import { TextField } from '@/components/form/TextField';
import { Card, Section } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chips';
import { Inline } from '@/components/ui/layout';
import { Footnote } from '@/components/ui/Text';
import { useToday } from '@/hooks/useToday';
import { SymbolField } from '@/kits/symbols/SymbolField';
import { WeightsEditor } from '@/kits/weights/WeightsEditor';
import type { DayRange } from '@/lib/backtest/types';
import { type BacktestParams, REBALANCE_PERIODS } from '@/lib/records/backtestParams';
import { type Draft, lastYears } from './draft';
import { t } from './strings';

interface Bound {
  control: Control<Draft, unknown, BacktestParams>;
}

const PRESET_YEARS = [1, 3, 5, 10, 20];
const PERIODS = REBALANCE_PERIODS.map((value) => ({ value, label: t(value) }));

export function AssetFields({ control }: Bound): ReactElement {
  const { field, fieldState } = useController({ control, name: 'assets' });
  return (
    <Section title={t('assets')}>
      <WeightsEditor value={field.value} onChange={field.onChange} error={fieldState.error?.message} />
    </Section>
  );
}

export function RangeFields(
  props: Bound & { onRange: (range: DayRange) => void; onLongest: () => void },
): ReactElement {
  const { control, onRange, onLongest } = props;
  const today = useToday();
  const [startDate, endDate] = useWatch({ control, name: ['startDate', 'endDate'] });
  return (
    <Section title={t('range')}>
      <Card>
        <Inline wrap>
          {PRESET_YEARS.map((years) => {
            const range = lastYears(years, today);
            const chosen = range.startDate === startDate && range.endDate === endDate;
            return (
              <Chip
                key={years}
                label={t('presetYears', { years })}
                chosen={chosen}
                onPress={() => onRange(range)}
              />
            );
          })}
          <Chip icon="arrows-h" label={t('longestCommon')} onPress={onLongest} />
        </Inline>
        <DateField control={control} name="startDate" label={t('startDate')} latest={today} />
        <DateField control={control} name="endDate" label={t('endDate')} latest={today} />
      </Card>
    </Section>
  );
}

export function MoneyFields({ control, currency }: Bound & { currency: string }): ReactElement {
  const deposits = useWatch({ control, name: 'depositPeriod' }) !== 'none';
  return (
    <Section title={t('money')}>
      <Card>
        <TextField control={control} name="capital" label={t('capital')} unit={currency} numeric />
        <ChoiceField control={control} name="depositPeriod" label={t('regularDeposit')} options={PERIODS} />
        {deposits && (
          <TextField
            control={control}
            name="depositAmount"
            label={t('depositAmount')}
            hint={t('depositHint')}
            unit={currency}
            numeric
          />
        )}
      </Card>
    </Section>
  );
}

export function TradingFields({ control }: Bound): ReactElement {
  return (
    <Section title={t('trading')}>
      <Card>
        <ChoiceField
          control={control}
          name="rebalancePeriod"
          label={t('rebalancePeriod')}
          options={PERIODS}
        />
        <Inline top>
          <TextField grow control={control} name="feePct" label={t('fee')} unit="%" numeric />
          <TextField
            grow
            control={control}
            name="slippageBps"
            label={t('slippage')}
            unit={t('bps')}
            numeric
          />
        </Inline>
        <Footnote>{t('costsHint')}</Footnote>
        <SymbolField control={control} name="benchmark" label={t('benchmark')} />
      </Card>
    </Section>
  );
}
