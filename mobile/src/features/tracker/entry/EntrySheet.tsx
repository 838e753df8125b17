import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import type { z } from 'zod';
import { SheetScreen } from '@/components/screens/SheetScreen';
import { Button } from '@/components/ui/Button';
import { Inline } from '@/components/ui/layout';
import { Notice } from '@/components/ui/Notice';
import { useGo } from '@/hooks/useGo';
import type { Target } from '@/lib/records/target';
import type { EntryDraft, EntryType, TrackerEntry } from '@/lib/records/trackerEntry';
import { periodsOf } from '@/lib/tracker/log';
import { unloggedTrades } from '@/lib/tracker/source';
import { standingOf } from '@/lib/tracker/state';
import { today } from '@/services/clock';
import { getRecords, useRecords } from '@/store/records';
import { nameOfEvent } from '../wording';
import { addEntries, deleteEntry, editEntry, type Outcome, resetWithPortfolio } from './entryActions';
import { EntryFields } from './EntryFields';
import { blankValues, differsBeyondKind, entryRule, type EntryValues, valuesOf } from './entryForm';
import { t } from './strings';

interface Props {
  target: Target;
  type: EntryType;
  edited?: TrackerEntry;
}

function startingValues({ target, type, edited }: Props): EntryValues {
  if (edited) return valuesOf(edited);
  const { transactions, trackerEntries } = getRecords();
  if (type === 'pause' && standingOf(periodsOf(target, trackerEntries)).state === 'paused')
    return blankValues('pastPause', today());
  const canPick = type === 'trade' && unloggedTrades(transactions, trackerEntries, target.id).length > 0;
  return blankValues(canPick ? 'ledgerTrades' : type, today());
}

export function EntrySheet(props: Props): ReactElement {
  const { target, type, edited } = props;
  const go = useGo();
  const baseCurrency = useRecords((records) => records.settings.baseCurrency);
  const currency = edited && 'currency' in edited ? edited.currency : baseCurrency;
  const [defaultValues] = useState(() => startingValues(props));
  const [refusal, setRefusal] = useState<{ title: string; message: string } | null>(null);
  const { control, handleSubmit, getValues } = useForm<EntryValues, unknown, EntryDraft[]>({
    defaultValues,
    resolver: (values, context, options) => {
      const rule = entryRule(values.kind, currency, edited) as z.ZodType<EntryDraft[], EntryValues>;
      return zodResolver(rule)(values, context, options);
    },
  });
  const [kind, picked] = useWatch({ control, name: ['kind', 'picked'] });
  const typed = useWatch({ control, compute: (values) => differsBeyondKind(values, defaultValues) });

  function finish(outcome: Outcome, title: string): void {
    setRefusal(outcome.status === 'refused' ? { title, message: outcome.reason } : null);
    if (outcome.status === 'done') go.goBack();
  }

  function write(drafts: EntryDraft[]): Promise<Outcome> {
    if (edited) return editEntry(edited, drafts[0]!);
    return getValues('alsoPortfolio')
      ? resetWithPortfolio(drafts[0]!, target.id)
      : addEntries(drafts, target.id);
  }

  const submit = handleSubmit(
    async (drafts) => finish(await write(drafts), t('notSaved')),
    () => setRefusal(null),
  );
  const count = kind === 'ledgerTrades' ? picked.length : 0;

  const footer = (
    <>
      {refusal && <Notice kind="error" {...refusal} />}
      <Inline>
        {edited && (
          <Button
            variant="outline"
            icon="trash-o"
            label={t('delete')}
            onPress={async () => finish(await deleteEntry(edited), t('notDeleted'))}
          />
        )}
        <Button grow label={count > 0 ? t('logTrades', { count }) : t('save')} onPress={submit} />
      </Inline>
    </>
  );
  return (
    <SheetScreen
      title={t(edited ? 'editTitle' : 'newTitle', { type: nameOfEvent(type).toLowerCase() })}
      dirty={typed}
      footer={footer}
    >
      <EntryFields control={control} kind={kind} target={target} currency={currency} edited={edited} />
    </SheetScreen>
  );
}
