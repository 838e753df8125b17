import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { ChoiceField } from '@/components/form/ChoiceField';
import { DateField } from '@/components/form/DateField';
import { Field } from '@/components/form/Field';
import { FieldPair } from '@/components/form/FieldPair';
import { TextField } from '@/components/form/TextField';
import { Toggle } from '@/components/form/Toggle';
import { Chips } from '@/components/ui/Chips';
import { Stack } from '@/components/ui/layout';
import { REPEAT_PERIODS } from '@/lib/records/repeat';
import { SymbolField } from '@/kits/symbols/SymbolField';
import { WeightsEditor } from '@/kits/weights/WeightsEditor';
import { t } from './strings';
import type { RepeatDraft } from './useRepeat';

const SIDES = (['buy', 'sell'] as const).map((value) => ({ value, label: t(value) }));
const KINDS = (['one', 'mix'] as const).map((value) => ({ value, label: t(value) }));
const PERIODS = REPEAT_PERIODS.map((value) => ({ value, label: t(value) }));
const YEARS = [1, 3, 5, 10].map((count) => ({ value: count, label: t('years', { count }) }));

export function RepeatInputs({ draft }: { draft: RepeatDraft }): ReactElement {
  const { form, fields, currency, today, years, setYears } = draft;
  const { control } = form;
  const items = useController({ control, name: 'items' });
  const isMix = fields.what === 'mix';
  const size = { control, numeric: true, placeholder: t('eachTime') };
  const amount = (
    <TextField
      {...size}
      name="amount"
      label={t('amount')}
      unit={currency}
      onChangeText={() => form.setValue('qty', '')}
    />
  );
  const fee = (
    <TextField control={control} name="fee" label={t('fee')} unit={currency} placeholder="0" numeric />
  );
  const day = { control, latest: today, onChange: () => setYears(undefined) };

  return (
    <>
      <FieldPair>
        <ChoiceField control={control} name="type" label={t('side')} hideLabel options={SIDES} />
        <ChoiceField control={control} name="what" label={t('what')} hideLabel options={KINDS} />
      </FieldPair>
      {isMix && (
        <WeightsEditor
          value={fields.items}
          onChange={items.field.onChange}
          error={items.fieldState.error?.message}
        />
      )}
      {isMix ? (
        <FieldPair>
          {amount}
          {fee}
        </FieldPair>
      ) : (
        <>
          <FieldPair>
            <SymbolField control={control} name="symbol" label={t('symbol')} />
            {fee}
          </FieldPair>
          <FieldPair>
            {amount}
            <TextField
              {...size}
              name="qty"
              label={t('quantity')}
              unit={t('shares')}
              onChangeText={() => form.setValue('amount', '')}
            />
          </FieldPair>
        </>
      )}
      <Stack gap="xs">
        {(isMix || !fields.qty) && (
          <Toggle
            label={t('fractions')}
            value={fields.fractional}
            onChange={(on) => form.setValue('fractional', on)}
          />
        )}
        {fields.type === 'buy' && (
          <Toggle
            label={t('deposits')}
            detail={fields.deposits ? undefined : t('depositsOff')}
            value={fields.deposits}
            onChange={(on) => form.setValue('deposits', on)}
          />
        )}
      </Stack>
      <ChoiceField control={control} name="period" label={t('period')} options={PERIODS} />
      <Field label={t('range')}>
        <Chips label={t('range')} options={YEARS} value={years} onChange={setYears} />
      </Field>
      <FieldPair>
        <DateField {...day} name="from" label={t('from')} />
        <DateField {...day} name="to" label={t('to')} />
      </FieldPair>
    </>
  );
}
