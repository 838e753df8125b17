import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm, useWatch, type Control } from 'react-hook-form';
import { ChoiceField } from '@/components/form/ChoiceField';
import { DateField } from '@/components/form/DateField';
import { TextField } from '@/components/form/TextField';
import { SheetScreen } from '@/components/screens/SheetScreen';
import { Button } from '@/components/ui/Button';
import { Inline, Stack } from '@/components/ui/layout';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import type { RouteParams, ScreenProps } from '@/constants/routes';
import { useGo } from '@/hooks/useGo';
import { findRow } from '@/lib/ledger';
import { useToday } from '@/hooks/useToday';
import { newId } from '@/services/ids';
import { useLedger } from '@/store/records';
import { SymbolField } from '@/kits/symbols/SymbolField';
import { ChangeReview } from '@/kits/ledgerChange/ChangeReview';
import { actionOfType, nameOfType } from '@/kits/transactions/describeTransaction';
import { entrySchema, startingValues, type Entry, type EntryValues } from './entryForm';
import { MissingTransaction } from '@/kits/ledgerChange/MissingTransaction';
import { t } from './strings';
import { useReviewedChange } from '@/kits/ledgerChange/useReviewedChange';

export function LedgerEntryScreen({ route: { params } }: ScreenProps<'LedgerEntry'>): ReactElement {
  const ledger = useLedger();
  if (!params.editId) return <EntrySheet source={params} />;
  const tx = findRow(ledger, params.editId)?.tx;
  if (tx && !('qty' in tx)) return <EntrySheet source={tx} />;
  return (
    <SheetScreen title={t('edit')}>
      <MissingTransaction />
    </SheetScreen>
  );
}

function titleOf(type: Entry['type'], editing: boolean): string {
  if (editing) return t('editTitle', { type: nameOfType(type).toLowerCase() });
  return type === 'reset' ? t('resetTitle') : actionOfType(type);
}

function EntrySheet({ source }: { source: RouteParams['LedgerEntry'] | Entry }): ReactElement {
  const go = useGo();
  const { currency } = useLedger();
  const today = useToday();
  const editing = 'id' in source;
  const [newPlace] = useState(() => ({ id: newId() }));
  const schema = entrySchema(currency, editing ? source : newPlace);
  const { control, handleSubmit, formState } = useForm({
    defaultValues: startingValues(source),
    resolver: zodResolver(schema),
  });
  const values = useWatch({ control }) as EntryValues;
  const entry = schema.safeParse(values).data;
  const { plan, busy, blocked, save } = useReviewedChange(entry ? { put: { transactions: [entry] } } : null);
  const resetting = values.type === 'reset' && !editing;

  const submit = handleSubmit(async () => {
    if (await save(resetting ? t('portfolioReset') : t('saved', { type: nameOfType(values.type) })))
      go.goBack();
  });

  return (
    <SheetScreen
      title={titleOf(values.type, editing)}
      dirty={formState.isDirty}
      footer={
        <Button
          label={t(resetting ? 'resetTitle' : 'confirm')}
          variant={resetting ? 'danger' : 'filled'}
          busy={busy}
          disabled={blocked}
          onPress={submit}
        />
      }
    >
      {resetting && <Notice kind="warning" message={t('resetExplained')} />}
      <EntryFields control={control} type={values.type} currency={currency} onSubmit={submit} />
      {values.type !== 'reset' && (
        <DateField control={control} name="date" label={t('date')} latest={today} />
      )}
      <TextField control={control} name="note" label={t('optionalNote')} />
      {plan && <ChangeReview plan={plan} ownId={entry?.id} />}
    </SheetScreen>
  );
}

interface FieldsProps {
  control: Control<EntryValues, unknown, Entry>;
  type: Entry['type'];
  currency: string;
  onSubmit: () => void;
}

function EntryFields({ control, type, currency, onSubmit }: FieldsProps): ReactElement | null {
  if (type === 'reset') return null;
  const directions = (['deposit', 'withdraw'] as const).map((value) => ({
    value,
    label: actionOfType(value),
  }));
  return (
    <>
      {type === 'deposit' || type === 'withdraw' ? (
        <ChoiceField control={control} name="type" label={t('direction')} hideLabel options={directions} />
      ) : (
        <SymbolField control={control} name="symbol" label={t('symbol')} />
      )}
      {type === 'split' ? (
        <Stack gap="xs">
          <Inline top gap="snug">
            <TextField grow numeric control={control} name="newShares" label={t('newShares')} />
            <TextField grow numeric control={control} name="oldShares" label={t('oldShares')} />
          </Inline>
          <Text variant="caption" tone="quiet">
            {t('splitHint')}
          </Text>
        </Stack>
      ) : (
        <TextField
          numeric
          control={control}
          name="amount"
          label={t('amount')}
          unit={currency}
          hint={type === 'dividend' ? t('dividendHint') : undefined}
          onSubmitEditing={() => onSubmit()}
        />
      )}
    </>
  );
}
