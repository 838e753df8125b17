import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useSourceInfo } from '@/hooks/queries/source';
import { defaultBenchmark } from '@/lib/benchmark';
import type { BacktestParams } from '@/lib/records/backtestParams';
import { blankDraft, type Draft, draftRule, storedDraft } from './draft';

export type DraftForm = UseFormReturn<Draft, unknown, BacktestParams>;

/** The form, kept in step with the stored draft both ways: edits are stored, and an opened setup fills the form. */
export function useDraftForm(currency: string, onEdit: () => void): DraftForm {
  const stored = storedDraft.useValue();
  const source = useSourceInfo();
  const form = useForm<Draft, unknown, BacktestParams>({
    defaultValues: stored ?? blankDraft(),
    resolver: zodResolver(draftRule(currency)),
  });
  const { subscribe, reset, getValues, setValue } = form;
  const inForm = useRef(stored);

  const store = useEffectEvent((values: Draft) => {
    if (JSON.stringify(values) === JSON.stringify(inForm.current)) return;
    inForm.current = values;
    storedDraft.set(values);
    onEdit();
  });
  useEffect(
    () => subscribe({ formState: { values: true }, callback: ({ values }) => store({ ...values }) }),
    [subscribe],
  );

  const load = useEffectEvent(() => {
    inForm.current = stored;
    reset(stored ?? blankDraft());
    onEdit();
  });
  useEffect(() => {
    if (stored !== inForm.current) load();
  }, [stored]);

  // The usual benchmark depends on the source, which a first visit may not know yet.
  useEffect(() => {
    if (source && getValues('benchmark') === '') setValue('benchmark', defaultBenchmark(source));
  }, [source, getValues, setValue]);

  return form;
}
