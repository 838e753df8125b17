import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { useFormState } from 'react-hook-form';
import { ListScreen } from '@/components/screens/ListScreen';
import { Screen } from '@/components/screens/Screen';
import { Button, IconButton } from '@/components/ui/Button';
import { confirmDiscard } from '@/components/ui/confirm';
import { ListRow } from '@/components/ui/ListRow';
import { Blank } from '@/components/ui/states';
import { Text } from '@/components/ui/Text';
import type { RouteParams, ScreenProps } from '@/constants/routes';
import { useGo } from '@/hooks/useGo';
import type { LedgerRow } from '@/lib/ledger';
import { plannedNames } from '@/lib/ledger/renames';
import type { ChangePlan } from '@/lib/ledgerChange/planChange';
import type { Repeat } from '@/lib/records/repeat';
import { underNames } from '@/lib/tracker/versions';
import { refuseHaptic } from '@/services/haptics';
import { useLedger, useOpenForm, useRecords } from '@/store/records';
import { MarketNotice } from '@/kits/market/MarketNotice';
import { saveWithUndo } from '@/kits/saving/saveWithUndo';
import { describeRepeat } from '@/kits/transactions/describeRepeat';
import { TransactionRow } from '@/kits/transactions/TransactionRow';
import { RepeatInputs } from './RepeatInputs';
import { RepeatOutcome, tradesIn } from './RepeatOutcome';
import { t } from './strings';
import { useRepeat } from './useRepeat';

export function RepeatScreen({ route: { params } }: ScreenProps<'Repeat'>): ReactElement {
  return <RepeatRoute key={JSON.stringify(params)} params={params} />;
}

function RepeatRoute({ params }: { params: RouteParams['Repeat'] }): ReactElement {
  const go = useGo();
  const ledger = useLedger();
  const stored = useRecords((records) => records.repeats.find(({ id }) => id === params?.id));
  const saved = useMemo(
    () => stored && { ...stored, items: underNames({ ...stored, since: stored.next }, plannedNames(ledger)) },
    [stored, ledger],
  );
  const [isDone, setDone] = useState(false);
  // Leaves a render after the save, once the page's guard has stood down.
  useEffect(() => {
    if (isDone) go.popTo('Tabs', { screen: 'Portfolio' });
  }, [isDone, go]);

  if (params?.id === undefined || saved) {
    // An undo, or another tab, moves where the repeat stands, and the dates on the page with it.
    return <RepeatPage key={saved?.next} {...{ params, saved, isDone }} onDone={() => setDone(true)} />;
  }
  const action = { label: t('startNew'), onPress: () => go.replace('Repeat') };
  return (
    <Screen title={t('continueTitle')}>
      <Blank icon="repeat" title={t('goneTitle')} message={t('goneMessage')} action={action} />
    </Screen>
  );
}

/** Every row that the save would write, the splits and dividends that join it too, as the history will list them. */
function rowsWritten(plan: ChangePlan | null): LedgerRow[] {
  if (!plan?.preview.ok) return [];
  const written = new Set(plan.change.put?.transactions);
  return plan.preview.ledger.rows.filter((row) => written.has(row.tx));
}

interface PageProps {
  params: RouteParams['Repeat'];
  saved: Repeat | undefined;
  isDone: boolean;
  onDone: () => void;
}

function RepeatPage({ params, saved, isDone, onDone }: PageProps): ReactElement {
  useOpenForm();
  const go = useGo();
  const draft = useRepeat(params, saved);
  const { form, fields, result, change, currency } = draft;
  const { plan } = change;
  const [showsInputs, setShowsInputs] = useState(!saved);
  const { dirtyFields } = useFormState({ control: form.control });
  const hasTypedText = Boolean(dirtyFields.amount || dirtyFields.qty || dirtyFields.fee || dirtyFields.items);
  usePreventRemove(hasTypedText && !isDone, async ({ data }) => {
    if (await confirmDiscard()) go.dispatch(data.action);
  });

  const ledger = useLedger();
  const rows = useMemo(() => rowsWritten(plan), [plan]);
  const count = result?.ok ? tradesIn(result.rows).length : 0;
  const trades = t(`trades.${fields.type}`, { count });
  const isReadable = draft.terms !== undefined;

  async function record(): Promise<void> {
    if (!draft.isBehind && (await change.save(t('saved', { trades })))) onDone();
  }

  function remove(id: string): void {
    if (saveWithUndo({ remove: { repeats: [id] } }, t('removed')).ok) onDone();
  }

  const summary = saved && describeRepeat(saved, currency);
  const header = (
    <>
      <MarketNotice results={[draft.histories]} />
      {showsInputs || !summary ? (
        <RepeatInputs draft={draft} />
      ) : (
        <ListRow
          icon="repeat"
          {...summary}
          trailing={
            <IconButton
              icon="pencil"
              tone="accent"
              label={t('change')}
              onPress={() => setShowsInputs(true)}
            />
          }
        />
      )}
      <RepeatOutcome draft={draft} />
      {rows.length > 0 && (
        <Text variant="label" tone="quiet" role="heading" aria-level={2}>
          {t('rows', { count: rows.length })}
        </Text>
      )}
    </>
  );
  return (
    <ListScreen
      narrow
      title={t(saved ? 'continueTitle' : 'title')}
      actions={saved && [{ label: t('remove'), icon: 'trash-o', onPress: () => remove(saved.id) }]}
      header={header}
      items={rows}
      keyOf={(row) => row.tx.id}
      renderItem={(row) => <TransactionRow row={row} ledger={ledger} />}
      footer={
        <Button
          label={count > 0 ? t('saveCount', { trades }) : t('save')}
          busy={change.busy}
          disabled={isReadable ? count === 0 || change.blocked : !showsInputs}
          onPress={form.handleSubmit(record, refuseHaptic)}
        />
      }
    />
  );
}
