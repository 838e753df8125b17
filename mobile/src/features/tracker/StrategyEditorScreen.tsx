import { zodResolver } from '@hookform/resolvers/zod';
import { usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { type FieldErrors, useController, useForm } from 'react-hook-form';
import type { ScrollView } from 'react-native';
import { DateField } from '@/components/form/DateField';
import { TextField } from '@/components/form/TextField';
import { Screen } from '@/components/screens/Screen';
import { Button } from '@/components/ui/Button';
import { Section } from '@/components/ui/Card';
import { confirmDiscard } from '@/components/ui/confirm';
import { type ScreenProps, TARGET_USERS, type TargetUser } from '@/constants/routes';
import { useGo } from '@/hooks/useGo';
import { useLastKnown } from '@/hooks/useLastKnown';
import { useToday } from '@/hooks/useToday';
import type { Target } from '@/lib/records/target';
import { putStrategy } from '@/lib/tracker/changes';
import { diffWeights } from '@/lib/tracker/versions';
import { useOpenForm } from '@/store/records';
import { saveWithUndo } from '@/kits/saving/saveWithUndo';
import { weightsRule } from '@/kits/weights/typedWeights';
import { WeightsEditor } from '@/kits/weights/WeightsEditor';
import {
  type StrategyDraft,
  strategyFrom,
  strategySchema,
  strategyValues,
  type StrategyValues,
} from './strategyForm';
import { StrategyGone } from './StrategyGone';
import { t } from './strings';
import { useTarget } from './useTarget';

export function StrategyEditorScreen({ route: { params } }: ScreenProps<'StrategyEditor'>): ReactElement {
  const target = useLastKnown(params?.id, useTarget(params?.id));
  if (params?.id !== undefined && !target) return <StrategyGone />;
  return (
    <StrategyEditor
      key={params?.id ?? params?.weights}
      target={target}
      linked={params?.weights ?? ''}
      returnTo={TARGET_USERS.find((name) => name === params?.returnTo)}
    />
  );
}

interface Props {
  target: Target | undefined;
  linked: string;
  returnTo: TargetUser | undefined;
}

function StrategyEditor({ target, linked, returnTo }: Props): ReactElement {
  useOpenForm();
  const go = useGo();
  const today = useToday();
  const scroll = useRef<ScrollView>(null);
  const [savedId, setSavedId] = useState<string>();
  const { control, handleSubmit, formState } = useForm({
    defaultValues: strategyValues(target, linked, today),
    resolver: zodResolver(strategySchema(target)),
  });
  const weights = useController({ control, name: 'items' });
  const items = weightsRule.safeParse(weights.field.value).data;
  const revising = target && (!items || diffWeights(target.items, items).length > 0);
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

  function save(draft: StrategyDraft): void {
    const strategy = strategyFrom(draft, target);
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
      <Section title={t('targetWeights')}>
        <WeightsEditor
          value={weights.field.value}
          onChange={weights.field.onChange}
          error={weights.fieldState.error?.message}
        />
      </Section>
      {(revising || formState.errors.appliesFrom) && (
        <DateField
          control={control}
          name="appliesFrom"
          label={t('appliesFrom')}
          hint={t('appliesFromHint')}
          latest={today}
        />
      )}
      <TextField
        numeric
        control={control}
        name="tolerancePct"
        label={t('tolerance')}
        unit="%"
        hint={t('toleranceHint')}
      />
      <DateField control={control} name="startDate" label={t('startDate')} latest={today} />
    </Screen>
  );
}
