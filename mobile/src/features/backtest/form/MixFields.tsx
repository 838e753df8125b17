import type { ReactElement } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { Section } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chips';
import { Inline, Stack } from '@/components/ui/layout';
import { Footnote } from '@/components/ui/Text';
import type { TypedWeight } from '@/kits/weights/typedWeights';
import { WeightsEditor } from '@/kits/weights/WeightsEditor';
import { t } from '../strings';
import { useClassicMixes } from './classicMixes';
import type { DraftForm } from './useDraftForm';

/** The list is replaced whole: set by its path, it would change in place, unseen by what was drawn from it. */
function setWeights({ getValues, setValue }: DraftForm, mix: number, assets: TypedWeight[]): void {
  setValue(
    'mixes',
    getValues('mixes').map((other, at) => (at === mix ? { ...other, assets } : other)),
  );
}

export function MixWeights({ form, mix }: { form: DraftForm; mix: number }): ReactElement {
  const { control } = form;
  const mixes = useWatch({ control, name: 'mixes' });
  const { errors } = useFormState({ control });
  return (
    <WeightsEditor
      value={mixes[mix]?.assets ?? []}
      onChange={(assets) => setWeights(form, mix, assets)}
      error={errors.mixes?.[mix]?.assets?.message}
    />
  );
}

function QuickStart({ form }: { form: DraftForm }): ReactElement | null {
  const classics = useClassicMixes();
  if (classics.length === 0) return null;
  return (
    <Stack gap="xs">
      <Footnote>{t('quickStart')}</Footnote>
      <Inline wrap style={{ rowGap: 0 }}>
        {classics.map(({ name, assets }) => (
          <Chip key={name} label={name} onPress={() => setWeights(form, 0, assets)} />
        ))}
      </Inline>
    </Stack>
  );
}

export function AssetFields({ form }: { form: DraftForm }): ReactElement {
  const empty = useWatch({ control: form.control, name: 'mixes' })[0]?.assets.length === 0;
  return (
    <Section title={t('assets')}>
      {empty && <QuickStart form={form} />}
      <MixWeights form={form} mix={0} />
    </Section>
  );
}
