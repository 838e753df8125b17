import type { ReactElement } from 'react';
import { type Control, useController } from 'react-hook-form';
import { TextField } from '@/components/form/TextField';
import { Section } from '@/components/ui/Card';
import { WeightsEditor } from '@/kits/weights/WeightsEditor';
import type { VersionValues } from './strategyForm';
import { t } from './strings';

/** The weights and the band. */
export function TermFields<Values extends VersionValues, Output>(props: {
  control: Control<Values, unknown, Output>;
}): ReactElement {
  const control = props.control as unknown as Control<VersionValues>;
  const { field, fieldState } = useController({ control, name: 'items' });
  return (
    <>
      <Section title={t('targetWeights')}>
        <WeightsEditor value={field.value} onChange={field.onChange} error={fieldState.error?.message} />
      </Section>
      <TextField
        numeric
        control={control}
        name="tolerancePct"
        label={t('tolerance')}
        unit="%"
        hint={t('toleranceHint')}
      />
    </>
  );
}
