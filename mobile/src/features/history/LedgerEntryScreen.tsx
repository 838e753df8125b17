import { zodResolver } from '@hookform/resolvers/zod';
import { isDay } from '@stock-research/market/day';
import { useState, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { DateField } from '@/components/form/DateField';
import { TextField } from '@/components/form/TextField';
import { SheetScreen } from '@/components/screens/SheetScreen';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import type { RouteParams, ScreenProps } from '@/constants/routes';
import { useGo } from '@/hooks/useGo';
import { findRow } from '@/lib/ledger';
import { isTrade } from '@/lib/records/transactionTypes';
import { useToday } from '@/hooks/useToday';
import { newId } from '@/services/ids';
import { getLedger, useLedger } from '@/store/records';
import { ChangeReview } from '@/kits/ledgerChange/ChangeReview';
import { actionOfType, nameOfType } from '@/kits/transactions/describeTransaction';
import { EntryFields } from './EntryFields';
import { entrySchema, startingValues, type Entry, type EntryPlace, type EntryValues } from './entryForm';
import { MissingTransaction } from '@/kits/ledgerChange/MissingTransaction';
import { t } from './strings';
import { useReviewedChange } from '@/kits/ledgerChange/useReviewedChange';

export function LedgerEntryScreen({ route: { params } }: ScreenProps<'LedgerEntry'>): ReactElement {
  // Read once, so that the form stays up if another tab deletes the row.
  const [tx] = useState(() => findRow(getLedger(), params.editId ?? '')?.tx);
  if (!params.editId) return <EntrySheet source={params} />;
  if (tx && !isTrade(tx)) return <EntrySheet source={tx} />;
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
  const [place] = useState((): EntryPlace => {
    if (editing) return { id: source.id, date: source.date };
    const { symbol, exDate = '' } = source;
    return { id: newId(), answers: isDay(exDate) ? { symbol, exDate } : undefined };
  });
  const schema = entrySchema(currency, place);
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
