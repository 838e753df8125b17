import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm, useFormState } from 'react-hook-form';
import { z } from 'zod';
import { numberRule } from '@/components/form/rules';
import { TextField } from '@/components/form/TextField';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { MAX_LONG_TERM_DAYS, type Settings } from '@/lib/records/settings';
import { format } from '@/services/locale';
import { saveWithUndo } from '@/kits/saving/saveWithUndo';
import { t } from './strings';

const formSchema = z.object({
  taxRateShortPct: numberRule({ max: 100 }),
  taxRateLongPct: numberRule({ max: 100 }),
  longTermDays: numberRule({ max: MAX_LONG_TERM_DAYS, decimals: 0 }).transform(Number),
});

export function TaxRatesSheet({
  settings,
  onClose,
}: {
  settings: Settings;
  onClose: () => void;
}): ReactElement {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: {
      taxRateShortPct: format.editable(settings.taxRateShortPct),
      taxRateLongPct: format.editable(settings.taxRateLongPct),
      longTermDays: String(settings.longTermDays),
    },
  });
  const { isDirty } = useFormState({ control });
  const save = handleSubmit((rates) => {
    if (saveWithUndo({ settings: rates }, t('taxSaved')).ok) onClose();
  });
  const field = { control, numeric: true, onSubmitEditing: () => save() };
  return (
    <Sheet
      title={t('tax')}
      onClose={onClose}
      dirty={isDirty}
      footer={<Button label={t('save')} onPress={save} />}
    >
      <TextField {...field} name="taxRateShortPct" label={t('shortRate')} unit="%" />
      <TextField {...field} name="taxRateLongPct" label={t('longRate')} unit="%" />
      <TextField
        {...field}
        name="longTermDays"
        label={t('longTermDays')}
        unit={t('daysUnit')}
        hint={t('longTermHint')}
      />
      <Text variant="small" tone="quiet">
        {t('taxNote')}
      </Text>
    </Sheet>
  );
}
