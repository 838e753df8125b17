import { zodResolver } from '@hookform/resolvers/zod';
import type { Day } from '@stock-research/market/day';
import { useDeferredValue, useEffect, useMemo, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import type { RouteParams } from '@/constants/routes';
import { factsAmong } from '@/hooks/queries/facts';
import { useHistories } from '@/hooks/queries/history';
import { useSourceInfo } from '@/hooks/queries/source';
import { useToday } from '@/hooks/useToday';
import type { Repeat } from '@/lib/records/repeat';
import { lastCommonClose, type RepeatResult, repeatRows } from '@/lib/repeat/repeatRows';
import { startOfYears } from '@/lib/repeat/schedule';
import type { SplitQuestion } from '@/lib/splits/questions';
import { newId } from '@/services/ids';
import { useStoreState } from '@/store/records';
import { type ReviewedChange, useReviewedChange } from '@/kits/ledgerChange/useReviewedChange';
import { useSplitQuestions } from '@/kits/splits/useSplitQuestions';
import {
  firstFields,
  type RepeatFields,
  type RepeatForm,
  repeatAfter,
  repeatOf,
  repeatRules,
  type RepeatTerms,
} from './repeatForm';

/** The state of the Repeat page, which its parts share. */
export interface RepeatDraft {
  form: RepeatForm;
  fields: RepeatFields;
  /** The repeat that is being taken further. */
  saved: Repeat | undefined;
  today: Day;
  currency: string;
  /** The range follows the last close while this is set. */
  years: number | undefined;
  setYears(years: number | undefined): void;
  histories: ReturnType<typeof useHistories>;
  /** No rows are worked out while any is open. */
  questions: SplitQuestion[];
  /** Set once every field can be read. */
  terms: RepeatTerms | undefined;
  result: RepeatResult | undefined;
  change: ReviewedChange;
  /** The preview is still of what was typed before. */
  isBehind: boolean;
}

export function useRepeat(params: RouteParams['Repeat'], saved: Repeat | undefined): RepeatDraft {
  const { records, ledger } = useStoreState();
  const { currency } = ledger;
  const today = useToday();
  const sample = useSourceInfo()?.sample ?? false;
  const rules = useMemo(() => repeatRules(currency), [currency]);
  const [defaultValues] = useState(() => firstFields(params, saved, today));
  const form: RepeatForm = useForm({ resolver: zodResolver(rules), defaultValues });
  const fields = useWatch({ control: form.control }) as RepeatFields;
  const [years, setYears] = useState(defaultValues.from ? undefined : 1);

  const symbols = (fields.what === 'one' ? [fields] : fields.items).flatMap(({ symbol }) => symbol || []);
  const histories = useHistories(symbols);
  const lastClose = lastCommonClose([...histories.data.values()], today);
  useEffect(() => {
    if (!years) return;
    form.setValue('from', startOfYears(years, lastClose));
    form.setValue('to', lastClose);
    form.clearErrors(['from', 'to']);
  }, [form, years, lastClose]);

  // A long repeat takes a moment to work out, which typing must not wait for.
  const settled = useDeferredValue(fields);
  const terms = useMemo(() => rules.safeParse(settled).data, [rules, settled]);
  const { questions, isLoading } = useSplitQuestions({
    held: symbols,
    priced: symbols,
    from: terms?.from ?? today,
  });
  const isReady = !isLoading && !histories.isLoading && questions.length === 0;

  const [id] = useState(() => saved?.id ?? newId());
  const repeat = useMemo(() => terms && repeatOf(terms, id, saved), [terms, id, saved]);
  const { data: closes } = histories;
  const result = useMemo(() => {
    if (!terms || !repeat || !isReady) return undefined;
    const factsOf = factsAmong(closes);
    return repeatRows(repeat, terms.to, { records, ledger, factsOf, newId, today, sample });
  }, [terms, repeat, isReady, closes, records, ledger, today, sample]);
  const draft = useMemo(() => {
    if (!repeat || !result?.ok || result.rows.length === 0) return null;
    return { put: { transactions: result.rows, repeats: [repeatAfter(repeat, result.next, saved)] } };
  }, [repeat, result, saved]);

  return {
    ...{ form, fields, saved, today, currency, years, setYears, histories, questions, terms, result },
    change: useReviewedChange(draft),
    isBehind: settled !== fields,
  };
}
