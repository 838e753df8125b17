import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { ScrollView, useWindowDimensions } from 'react-native';
import { IconButton } from '@/components/ui/Button';
import { Chips, Segments } from '@/components/ui/Chips';
import { Inline, Stack } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { useSwitch } from '@/kits/results/useSwitch';
import { RunStatus } from '../RunStatus';
import { t } from '../strings';
import type { Tool } from '../tools';
import { useRunner } from '../useRunner';
import { type Draft, draftOf, type Inputs, sameDraft } from './draft';
import { MixWeights } from './MixFields';
import { CostFields, RebalanceFields } from './PlanFields';
import { RangeFields } from './RangeFields';
import { draftRule } from './readDraft';
import { type DraftForm, useCurrency, useTypedForm } from './useDraftForm';

/** Long enough for the next digit of a number. */
const TYPING_PAUSE_MS = 200;
const SHARE_OF_SCREEN = 0.28;

function WeightFields({ form }: { form: DraftForm }): ReactElement {
  const mixes = useWatch({ control: form.control, name: 'mixes' });
  const [mix, setMix] = useState(0);
  const options = mixes.map(({ name }, value) => ({ value, label: name }));
  return (
    <>
      {mixes.length > 1 && <Chips oneLine label={t('mix')} options={options} value={mix} onChange={setMix} />}
      <MixWeights form={form} mix={mix} />
    </>
  );
}

const GROUPS = {
  weights: WeightFields,
  rebalancePeriod: RebalanceFields,
  costs: CostFields,
  dates: RangeFields,
};

/** Stands under the results, and redraws them as its fields change. */
export function AdjustPanel({
  tool,
  inputs,
  onClose,
}: {
  tool: Tool;
  inputs: Inputs;
  onClose: () => void;
}): ReactElement {
  const { Shown, choice } = useSwitch(GROUPS, t);
  const maxHeight = useWindowDimensions().height * SHARE_OF_SCREEN;
  const currency = useCurrency();
  const { state, run, stop } = useRunner(tool);
  const [wanted, setWanted] = useState<Draft | null>(null);
  const [fault, setFault] = useState<string | null>(null);
  const form = useTypedForm(tool, draftOf(inputs), (draft, edited) => edited && setWanted(draft));

  async function redraw(draft: Draft): Promise<void> {
    const rule = draftRule(currency, tool.leastMixes);
    const { data, error } = rule.safeParse(draft);
    setFault(error?.issues[0]?.message ?? null);
    if (!data) return stop();
    const before = tool.lastInputs.get();
    const ran = await run(data, draft.preset);
    // The form follows too, unless it has moved on to something else since these results.
    const inForm = rule.safeParse(tool.draft.get()).data;
    if (ran && inForm && before && sameDraft(draftOf(inForm), draftOf(before))) tool.draft.set(draftOf(ran));
  }
  const redrawLater = useEffectEvent(redraw);
  useEffect(() => {
    if (!wanted) return;
    const timer = setTimeout(() => void redrawLater(wanted), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [wanted]);

  return (
    <Stack gap="sm" testID="adjust">
      <Inline gap="xs">
        <Stack grow>
          <Segments label={t('adjust')} {...choice} />
        </Stack>
        <IconButton icon="check" tone="accent" label={t('doneAdjusting')} onPress={onClose} />
      </Inline>
      <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" style={{ maxHeight }}>
        <Stack gap="sm">
          <Shown form={form} />
        </Stack>
      </ScrollView>
      {fault !== null && (
        <Text variant="small" tone="loss" role="alert">
          {t('notRedrawn', { fault })}
        </Text>
      )}
      {(state.status !== 'loading' || (state.done > 0 && state.done < state.total)) && (
        <RunStatus
          state={state}
          onCancel={stop}
          onRetry={() => redraw(form.getValues())}
          onRange={(range) => form.reset({ ...form.getValues(), ...range, preset: null })}
        />
      )}
    </Stack>
  );
}
