import { zodResolver } from '@hookform/resolvers/zod';
import { isDay } from '@stock-research/market/day';
import type { History } from '@stock-research/market/schemas';
import { useMemo, useState, type ReactElement } from 'react';
import { useFieldArray, useForm, useWatch } from 'react-hook-form';
import { SheetScreen } from '@/components/screens/SheetScreen';
import { Button } from '@/components/ui/Button';
import { Card, Section } from '@/components/ui/Card';
import { Facts } from '@/components/ui/Facts';
import { Blank, Skeleton } from '@/components/ui/states';
import { Text } from '@/components/ui/Text';
import type { RouteParams, ScreenProps } from '@/constants/routes';
import { useHistory } from '@/hooks/queries/history';
import { useGo } from '@/hooks/useGo';
import { currentContext } from '@/kits/ledgerChange/changeContext';
import { ChangeReview } from '@/kits/ledgerChange/ChangeReview';
import { useReviewedChange } from '@/kits/ledgerChange/useReviewedChange';
import { useSaveChange } from '@/kits/ledgerChange/useSaveChange';
import { MarketNotice } from '@/kits/market/MarketNotice';
import { describeQuestion } from '@/kits/splits/describeQuestion';
import { useSplitQuestions } from '@/kits/splits/useSplitQuestions';
import { planChange } from '@/lib/ledgerChange/planChange';
import { keptPriceOf } from '@/lib/splits/agreement';
import { sourceOf } from '@/lib/splits/answers';
import type { SplitQuestion } from '@/lib/splits/questions';
import { keepShares } from '@/lib/splits/settle';
import { closeAsTraded, tellSplits, type Told, toldSoFar } from '@/lib/splits/tellSplits';
import { newId } from '@/services/ids';
import { format } from '@/services/locale';
import { useStoreState } from '@/store/records';
import { PriceCheck, type Witness } from './PriceCheck';
import { Remedy } from './Remedy';
import { SplitRow } from './SplitRow';
import {
  EMPTY_ROW,
  ratioOf,
  type SplitFields,
  type SplitsForm,
  splitsRules,
  startingRows,
} from './splitsForm';
import { t } from './strings';

type Params = RouteParams['Splits'];

/** The one place where the investor answers for a symbol's splits, and corrects the answers. */
export function SplitsScreen({ route: { params } }: ScreenProps<'Splits'>): ReactElement {
  const go = useGo();
  const { symbol } = params;
  const loaded = useHistory(symbol);
  if (loaded.data?.dates.length) return <SplitsSheet key={symbol} params={params} history={loaded.data} />;
  const action = {
    label: t('recordByHand'),
    onPress: () => go.replace('LedgerEntry', { type: 'split', symbol }),
  };
  return (
    <SheetScreen title={t('title', { symbol })}>
      <MarketNotice results={[loaded]} />
      {loaded.isLoading ? (
        <Skeleton />
      ) : (
        <Blank
          icon="code-fork"
          title={t('noPricesTitle', { symbol })}
          message={t('noPrices')}
          action={action}
        />
      )}
    </SheetScreen>
  );
}

function witnessOf({ date = '', price }: Params, question: SplitQuestion | undefined): Witness | undefined {
  if (isDay(date) && Number(price) > 0) return { date, price: Number(price) };
  if (question?.kind !== 'unexplained') return undefined;
  return { date: question.witness.trade.date, price: keptPriceOf(question.witness.trade) };
}

/** A split that has no date yet is taken to be after the trade that raised the question. */
function toldIn(rows: readonly SplitFields[], history: History): Told[] {
  return rows.flatMap((row) => {
    const ratio = row.verdict === 'split' && ratioOf(row);
    return ratio ? [{ date: isDay(row.date) ? row.date : history.dates.at(-1)!, ratio }] : [];
  });
}

function SplitsSheet({ params, history }: { params: Params; history: History }): ReactElement {
  const { symbol } = params;
  const go = useGo();
  const { records, ledger } = useStoreState();
  const source = sourceOf(history);
  const [question] = useSplitQuestions({ held: [symbol], allPeriods: true }).questions;
  const [start] = useState(() => {
    const told = toldSoFar(records, history);
    const witness = witnessOf(params, question);
    const rows = startingRows(told, history, params.price ? undefined : params.date);
    return {
      told,
      witness,
      period: question?.period,
      rows: witness && rows.length === 0 ? [EMPTY_ROW] : rows,
    };
  });
  const { witness, period } = start;
  const rules = useMemo(() => splitsRules(source, start.told), [source, start]);
  const form: SplitsForm = useForm({ defaultValues: { rows: start.rows }, resolver: zodResolver(rules) });
  const { fields, append, remove } = useFieldArray({ control: form.control, name: 'rows' });
  const rows = useWatch({ control: form.control, name: 'rows' });
  const { isDirty } = form.formState;

  const draft = useMemo(() => {
    const told = rules.safeParse({ rows }).data;
    return told ? { ...tellSplits(told, records, source), period } : null;
  }, [rules, rows, records, source, period]);
  const { plan, busy, blocked, save } = useReviewedChange(draft);
  const submit = form.handleSubmit(async () => {
    if (await save(t('saved', { symbol }))) go.goBack();
  });
  const { put, remove: removed } = plan?.change ?? {};
  const changesLedger = Boolean(put?.transactions?.length || removed?.transactions?.length);

  const closeWith = (some: SplitFields[]): number | undefined =>
    witness && closeAsTraded(source, toldIn(some, source), witness.date);
  function gapWithout(index: number): number | undefined {
    const close = closeWith(rows.filter((_, other) => other !== index));
    return witness && close && witness.price / close;
  }
  const close = closeWith(rows);
  const hasRemedy = question?.kind === 'unrecorded' || question?.kind === 'mixed';
  const reported = (source.splits ?? []).map(({ date, ratio }) => ({
    label: format.day(date),
    value: t('reportedSplit', { ratio }),
  }));

  return (
    <SheetScreen
      tall
      title={t('title', { symbol })}
      dirty={isDirty}
      footer={
        (isDirty || !hasRemedy) && (
          <>
            {witness && close && <PriceCheck witness={witness} close={close} currency={source.currency} />}
            <Button label={t('save')} busy={busy} disabled={blocked} onPress={submit} />
          </>
        )
      }
    >
      {hasRemedy && !isDirty && (
        <>
          <Text>{describeQuestion(question, ledger.currency)}</Text>
          <Remedy question={question} />
        </>
      )}
      {(!hasRemedy || fields.length > 0) && <Text tone="quiet">{t(hasRemedy ? 'orCorrect' : 'intro')}</Text>}
      {fields.map((field, index) => (
        <SplitRow
          key={field.id}
          {...{ form, index, source }}
          row={rows[index] ?? field}
          gap={gapWithout(index)}
          onRemove={() => remove(index)}
        />
      ))}
      <Button
        variant="outline"
        icon="plus"
        label={t(fields.length > 0 ? 'addAnother' : 'add')}
        onPress={() => append(EMPTY_ROW, { shouldFocus: false })}
      />
      {plan && isDirty && changesLedger && <ChangeReview plan={plan} />}
      {question && question.kind !== 'suspect' && !isDirty && <KeepShares question={question} />}
      {reported.length > 0 && (
        <Section title={t('reported')}>
          <Card>
            <Facts facts={reported} />
          </Card>
        </Section>
      )}
    </SheetScreen>
  );
}

function KeepShares({ question }: { question: SplitQuestion }): ReactElement {
  const go = useGo();
  const { save } = useSaveChange();
  async function keep(): Promise<void> {
    const plan = planChange(keepShares(question, newId), currentContext());
    if (await save(() => ({ plan, message: t('kept', { symbol: question.symbol }) }))) go.goBack();
  }
  return <Button variant="plain" label={t('keep')} onPress={keep} />;
}
