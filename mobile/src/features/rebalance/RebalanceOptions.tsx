import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { Field } from '@/components/form/Field';
import { numberRule } from '@/components/form/rules';
import { TextField } from '@/components/form/TextField';
import { Card } from '@/components/ui/Card';
import { Segments } from '@/components/ui/Chips';
import { minorUnits } from '@/lib/money';
import { rebalanceParamsSchema, type RebalanceParams } from '@/lib/records/analysis';
import { format } from '@/services/locale';
import { useRecords } from '@/store/records';
import { changeRebalance } from './draft';
import { t } from './strings';

const CONSTRAINTS = rebalanceParamsSchema.shape.constraint.options.map((value) => ({
  value,
  label: t(value),
}));

interface Props {
  params: RebalanceParams;
  /** Told at each keystroke whether the fee can be read. The draft keeps the last one that could. */
  onTyped: (valid: boolean) => void;
}

export function RebalanceOptions({ params, onTyped }: Props): ReactElement {
  const currency = useRecords((records) => records.settings.baseCurrency);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(z.object({ fee: numberRule({ decimals: minorUnits(currency), ifEmpty: '0' }) })),
    defaultValues: { fee: params.fee === '0' ? '' : format.editable(params.fee) },
  });
  const keep = handleSubmit(
    (typed) => {
      changeRebalance(typed);
      onTyped(true);
    },
    () => onTyped(false),
  );
  return (
    <Card>
      <Field label={t('constraint')} hint={t(`${params.constraint}Hint`)}>
        <Segments
          label={t('constraint')}
          options={CONSTRAINTS}
          value={params.constraint}
          onChange={(constraint) => changeRebalance({ constraint })}
        />
      </Field>
      <TextField
        control={control}
        name="fee"
        numeric
        label={t('fee')}
        placeholder="0"
        unit={currency}
        onChangeText={() => keep()}
      />
    </Card>
  );
}
