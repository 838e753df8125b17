import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';
import { TextField } from '@/components/form/TextField';
import { Button } from '@/components/ui/Button';
import { Chips } from '@/components/ui/Chips';
import { Sheet } from '@/components/ui/Sheet';
import { saveWithUndo } from '@/kits/saving/saveWithUndo';
import { CURRENCY_CODES, isCurrency } from '@/lib/currencies';
import { t } from './strings';

const COMMON = ['USD', 'EUR', 'GBP', 'CAD', 'AUD', 'CHF', 'JPY', 'INR'];
const ALL = [...new Set([...COMMON, ...CURRENCY_CODES])];

const formSchema = z.object({ code: z.string().trim().toUpperCase().refine(isCurrency, t('notACurrency')) });

/** While a code is being typed, those with its letters in any order, so that UDS offers USD. */
function choicesFor(typed: string): string[] {
  if (isCurrency(typed)) return ALL;
  return ALL.filter((code) => [...typed].every((letter) => code.includes(letter)));
}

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
      tall
      dirty={typed !== current}
      footer={<Button label={t('save')} onPress={save} />}
    >
      <TextField
        control={control}
        name="code"
        label={t('currencyCode')}
        hint={t('currencyHint')}
        autoCapitalize="characters"
        selectTextOnFocus
        autoCorrect={false}
        onSubmitEditing={() => save()}
      />
      <Chips
        label={t('currencies')}
        options={choicesFor(typed).map((value) => ({ value, label: value }))}
        value={typed}
        onChange={(code) => setValue('code', code, { shouldValidate: true })}
      />
    </Sheet>
  );
}
