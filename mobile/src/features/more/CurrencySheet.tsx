import { zodResolver } from '@hookform/resolvers/zod';
import { currencySchema } from '@stock-research/market/schemas';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';
import { TextField } from '@/components/form/TextField';
import { Button } from '@/components/ui/Button';
import { Chips } from '@/components/ui/Chips';
import { Sheet } from '@/components/ui/Sheet';
import { saveWithUndo } from '@/kits/saving/saveWithUndo';
import { t } from './strings';

const COMMON = ['USD', 'EUR', 'GBP', 'CAD', 'AUD', 'CHF', 'JPY', 'INR'].map((value) => ({
  value,
  label: value,
}));

const formSchema = z.object({
  code: z
    .string()
    .trim()
    .toUpperCase()
    .refine((code) => currencySchema.safeParse(code).success, t('notACurrency')),
});

export function CurrencySheet({ current, onClose }: { current: string; onClose: () => void }): ReactElement {
  const { control, handleSubmit, setValue } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { code: current },
  });
  const typed = useWatch({ control, name: 'code' }).trim().toUpperCase();
  const save = handleSubmit(({ code }) => {
    if (saveWithUndo({ settings: { baseCurrency: code } }, t('currencySaved', { currency: code })).ok)
      onClose();
  });
  return (
    <Sheet
      title={t('currency')}
      onClose={onClose}
      dirty={typed !== current}
      footer={<Button label={t('save')} onPress={save} />}
    >
      <Chips
        label={t('commonCurrencies')}
        options={COMMON}
        value={typed}
        onChange={(code) => setValue('code', code, { shouldValidate: true })}
      />
      <TextField
        control={control}
        name="code"
        label={t('currencyCode')}
        hint={t('currencyHint')}
        autoCapitalize="characters"
        autoCorrect={false}
        onSubmitEditing={() => save()}
      />
    </Sheet>
  );
}
