import type { ReactElement } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { Section } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chips';
import { Inline, Stack } from '@/components/ui/layout';
import { Footnote } from '@/components/ui/Text';
import { WeightsEditor } from '@/kits/weights/WeightsEditor';
import { t } from '../strings';
import { useClassicMixes } from './classicMixes';
import type { DraftForm } from './useDraftForm';

export function MixWeights({
  form: { control, setValue },
  mix,
}: {
  form: DraftForm;
  mix: number;
}): ReactElement {
  const name = `mixes.${mix}.assets` as const;
  const assets = useWatch({ control, name });
  const { errors } = useFormState({ control });
  return (
    <WeightsEditor
      value={assets ?? []}
      onChange={(typed) => setValue(name, typed)}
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
          <Chip key={name} label={name} onPress={() => form.setValue('mixes.0.assets', assets)} />
        ))}
      </Inline>
    </Stack>
  );
}

export function AssetFields({ form }: { form: DraftForm }): ReactElement {
  const empty = useWatch({ control: form.control, name: 'mixes.0.assets' }).length === 0;
  return (
    <Section title={t('assets')}>
      {empty && <QuickStart form={form} />}
      <MixWeights form={form} mix={0} />
    </Section>
  );
}
