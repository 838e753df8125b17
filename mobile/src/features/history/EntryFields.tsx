import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { ChoiceField } from '@/components/form/ChoiceField';
import { TextField } from '@/components/form/TextField';
import { Button } from '@/components/ui/Button';
import { Inline, Stack } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { SymbolField } from '@/kits/symbols/SymbolField';
import { actionOfType } from '@/kits/transactions/describeTransaction';
import { fieldsOf, rulesOf } from '@/lib/records/transactionTypes';
import type { Entry, EntryValues } from './entryForm';
import { t } from './strings';

type Form = Control<EntryValues, unknown, Entry>;

interface Props {
  control: Form;
  type: Entry['type'];
  currency: string;
  onSubmit: () => void;
}

export function EntryFields({ control, type, currency, onSubmit }: Props): ReactElement {
  const fields = fieldsOf(type);
  const { symbolOptional, refundable } = rulesOf(type);
  const directions = (['deposit', 'withdraw'] as const).map((value) => ({
    value,
    label: actionOfType(value),
  }));
  const ways = (['paid', 'refunded'] as const).map((value) => ({ value, label: t(value) }));
  return (
    <>
      {(type === 'deposit' || type === 'withdraw') && (
        <ChoiceField control={control} name="type" label={t('direction')} hideLabel options={directions} />
      )}
      {refundable && (
        <ChoiceField control={control} name="way" label={t('direction')} hideLabel options={ways} />
      )}
      {fields.includes('symbol') &&
        (symbolOptional ? (
          <OptionalSymbol control={control} />
        ) : (
          <SymbolField control={control} name="symbol" label={t('symbol')} />
        ))}
      {fields.includes('newSymbol') && (
        <SymbolField control={control} name="newSymbol" label={t('newSymbol')} />
      )}
      {fields.includes('ratio') && (
        <Inline top gap="snug">
          <TextField grow numeric control={control} name="newShares" label={t('newShares')} />
          <TextField grow numeric control={control} name="oldShares" label={t('oldShares')} />
        </Inline>
      )}
      {fields.includes('amount') && (
        <TextField
          numeric
          control={control}
          name="amount"
          label={t('amount')}
          unit={currency}
          onSubmitEditing={() => onSubmit()}
        />
      )}
      {type !== 'reset' && type !== 'deposit' && type !== 'withdraw' && (
        <Text variant="caption" tone="quiet">
          {t(`hint.${type}`)}
        </Text>
      )}
    </>
  );
}

function OptionalSymbol({ control }: { control: Form }): ReactElement {
  const { field } = useController({ control, name: 'symbol' });
  return (
    <Stack gap="xs">
      <SymbolField control={control} name="symbol" label={t('optionalSymbol')} />
      {field.value !== '' && (
        <Button variant="plain" label={t('noSymbol')} onPress={() => field.onChange('')} />
      )}
    </Stack>
  );
}
