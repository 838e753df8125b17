import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useEffectEvent, useRef, useSyncExternalStore } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useSourceInfo } from '@/hooks/queries/source';
import { defaultBenchmark } from '@/lib/benchmark';
import { useRecords } from '@/store/records';
import type { Tool } from '../tools';
import { blankDraft, type Draft, draftSchema, type Inputs, sameDraft } from './draft';
import { draftRule } from './readDraft';
export type DraftForm = UseFormReturn<Draft, unknown, Inputs>;

export function useCurrency(): string {
  return useRecords((records) => records.settings.baseCurrency);
}

/** What the user asked for: under a preset the dates are not theirs. */
const asked = (draft: Draft): Draft => (draft.preset ? { ...draft, startDate: '', endDate: '' } : draft);

/** `onChange` hears every new value, and whether the user made it. */
export function useTypedForm(
  tool: Tool,
  initial: Draft,
  onChange: (draft: Draft, edited: boolean) => void,
): DraftForm {
  const form = useForm<Draft, unknown, Inputs>({
    defaultValues: initial,
    resolver: zodResolver(draftRule(useCurrency(), tool.leastMixes)),
  });
  const { subscribe, trigger } = form;
  const heard = useRef(draftSchema.parse(initial));

  const hear = useEffectEvent((values: Draft, faulty: boolean) => {
    const [before, draft] = [heard.current, draftSchema.parse(values)];
    if (sameDraft(draft, before)) return;
    heard.current = draft;
    // One field's fault is often mended in another.
    if (faulty) void trigger();
    onChange(draft, !sameDraft(asked(draft), asked(before)));
  });
  useEffect(
    () =>
      subscribe({
        formState: { values: true, errors: true },
        callback: ({ values, errors = {} }) => hear(values, Object.keys(errors).length > 0),
      }),
    [subscribe],
  );
  return form;
}

/** The form, kept in step with the stored draft both ways: edits are stored, and an opened setup fills the form. */
export function useDraftForm(tool: Tool, onEdit: () => void): DraftForm {
  const stored = useSyncExternalStore(tool.draft.subscribe, tool.draft.get);
  const source = useSourceInfo();
  const inForm = useRef(stored);
  const form = useTypedForm(tool, stored ?? blankDraft(tool.firstMixes), (draft, edited) => {
    inForm.current = draft;
    tool.draft.set(draft);
    if (edited) onEdit();
  });
  const { reset, getValues, setValue } = form;

  const load = useEffectEvent(() => {
    // Not the rendered value: a field's effect may have stored a newer one since.
    const latest = tool.draft.get();
    if (latest === inForm.current) return;
    inForm.current = latest;
    reset(latest ?? blankDraft(tool.firstMixes));
    onEdit();
  });
  useEffect(() => load(), [stored]);

  // The usual benchmark depends on the source, which a first visit may not know yet.
  useEffect(() => {
    if (source && getValues('benchmark') === '') setValue('benchmark', defaultBenchmark(source));
  }, [source, getValues, setValue]);

  return form;
}
