import { zodResolver } from '@hookform/resolvers/zod';
import { usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { type FieldErrors, useForm, useWatch } from 'react-hook-form';
import type { ScrollView } from 'react-native';
import { ChoiceField } from '@/components/form/ChoiceField';
import { DateField } from '@/components/form/DateField';
import { TextField } from '@/components/form/TextField';
import { Screen } from '@/components/screens/Screen';
import { Button } from '@/components/ui/Button';
import { confirmDiscard } from '@/components/ui/confirm';
import { type ScreenProps, TARGET_USERS, type TargetUser } from '@/constants/routes';
import { useGo } from '@/hooks/useGo';
import { useLastKnown } from '@/hooks/useLastKnown';
import { useToday } from '@/hooks/useToday';
import type { BacktestFigures, Target } from '@/lib/records/target';
import { putStrategy } from '@/lib/tracker/changes';
import { format } from '@/services/locale';
import { useOpenForm } from '@/store/records';
import { saveWithUndo } from '@/kits/saving/saveWithUndo';
import { agreeToStart } from './agreeToStart';
import {
  changesTerms,
  linkedBacktest,
  type LinkedStrategy,
  RHYTHM_CHOICES,
  type StrategyDraft,
  strategyFrom,
  strategySchema,
  strategyValues,
  type StrategyValues,
} from './strategyForm';
import { StrategyGone } from './StrategyGone';
import { t } from './strings';
import { TermFields } from './TermFields';
import { useTarget } from './useTarget';

export function StrategyEditorScreen({ route: { params } }: ScreenProps<'StrategyEditor'>): ReactElement {
  const target = useLastKnown(params?.id, useTarget(params?.id));
  if (params?.id !== undefined && !target) return <StrategyGone />;
  return (
    <StrategyEditor
      key={params?.id ?? params?.weights}
      target={target}
      linked={params ?? {}}
      backtest={linkedBacktest(params?.backtest)}
      returnTo={TARGET_USERS.find((name) => name === params?.returnTo)}
    />
  );
}

interface Props {
  target: Target | undefined;
  linked: LinkedStrategy;
  backtest: BacktestFigures | undefined;
  returnTo: TargetUser | undefined;
}

function StrategyEditor({ target, linked, backtest, returnTo }: Props): ReactElement {
  useOpenForm();
  const go = useGo();
  const today = useToday();
  const scroll = useRef<ScrollView>(null);
  const [savedId, setSavedId] = useState<string>();
  const { control, handleSubmit, formState } = useForm({
    defaultValues: strategyValues(target, linked, today),
    resolver: zodResolver(strategySchema(target)),
  });
  const [items, tolerancePct, since] = useWatch({ control, name: ['items', 'tolerancePct', 'since'] });
  const revising = target && changesTerms(target, { items, tolerancePct });
  const until = target?.earlierVersions.find(({ replacedOn }) => replacedOn > since)?.replacedOn;
  const editing = target !== undefined;

  usePreventRemove(formState.isDirty && savedId === undefined, async ({ data }) => {
    if (await confirmDiscard()) go.dispatch(data.action);
  });
  // Leaves a render after the save, once the guard above has stood down.
  useEffect(() => {
    if (savedId === undefined) return;
    if (editing) go.goBack();
    else if (returnTo) go.popTo(returnTo, { targetId: savedId });
    else go.replace('Strategy', { id: savedId });
  }, [savedId, editing, returnTo, go]);

  async function save(draft: StrategyDraft): Promise<void> {
    const strategy = { backtest, ...strategyFrom(draft, target) };
    if (!(await agreeToStart({ ...strategy, startDate: draft.startDate }, strategy.startDate))) return;
    if (saveWithUndo(putStrategy(strategy), t('strategySaved')).ok) setSavedId(strategy.id);
  }

  function showFault(errors: FieldErrors<StrategyValues>): void {
    if (!errors.name) scroll.current?.scrollToEnd({ animated: false });
  }

  return (
    <Screen
      narrow
      scrollRef={scroll}
      title={t(editing ? 'editStrategy' : 'newStrategy')}
      footer={<Button label={t('save')} onPress={() => handleSubmit(save, showFault)()} />}
    >
      <TextField control={control} name="name" label={t('name')} />
      <TermFields control={control} />
      {(revising || formState.errors.since) && (
        <DateField
          control={control}
          name="since"
          label={t('appliesFrom')}
          hint={until ? t('appliesUntilHint', { date: format.day(until) }) : t('appliesFromHint')}
          latest={today}
        />
      )}
      <DateField control={control} name="startDate" label={t('startDate')} latest={today} />
      <ChoiceField
        control={control}
        name="rhythm"
        label={t('rhythm')}
        hint={t('rhythmHint')}
        options={RHYTHM_CHOICES.map((value) => ({ value, label: t(value) }))}
      />
    </Screen>
  );
}
