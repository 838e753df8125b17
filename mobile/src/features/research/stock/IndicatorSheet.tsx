import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useController, useForm, type Control } from 'react-hook-form';
import { TextField } from '@/components/form/TextField';
import { Toggle } from '@/components/form/Toggle';
import { Button } from '@/components/ui/Button';
import { Inline, Stack } from '@/components/ui/layout';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import {
  INDICATOR_NAMES,
  INDICATOR_PARAMETERS,
  type IndicatorName,
  type IndicatorSettings,
} from '@/lib/indicators/settings';
import { indicatorFormSchema, toIndicatorForm, type IndicatorForm } from './indicatorForm';
import { t } from './strings';

interface FieldsProps {
  name: IndicatorName;
  control: Control<IndicatorForm, unknown, IndicatorSettings>;
}

function IndicatorFields({ name, control }: FieldsProps): ReactElement {
  const { value: on, onChange } = useController({ control, name: `${name}.on` }).field;
  return (
    <Stack gap="xs">
      <Toggle label={t(name)} detail={t(`${name}Detail`)} value={on} onChange={onChange} />
      {on && (
        <Inline top>
          {INDICATOR_PARAMETERS[name].map((parameter, index) => (
            <TextField
              key={parameter.name}
              control={control}
              name={`${name}.values.${index}`}
              label={t(parameter.name)}
              aria-label={t('parameter', { indicator: t(name), parameter: t(parameter.name) })}
              numeric
              grow
            />
          ))}
        </Inline>
      )}
    </Stack>
  );
}

interface Props {
  settings: IndicatorSettings;
  onApply: (settings: IndicatorSettings) => void;
  onClose: () => void;
}

export function IndicatorSheet({ settings, onApply, onClose }: Props): ReactElement {
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(indicatorFormSchema),
    defaultValues: toIndicatorForm(settings),
  });
  const apply = handleSubmit((chosen) => {
    onApply(chosen);
    onClose();
  });

  return (
    <Sheet
      title={t('indicators')}
      dirty={formState.isDirty}
      onClose={onClose}
      footer={<Button label={t('apply')} onPress={apply} />}
    >
      {INDICATOR_NAMES.map((name) => (
        <IndicatorFields key={name} name={name} control={control} />
      ))}
      <Text variant="caption" tone="quiet">
        {t('indicatorHint')}
      </Text>
    </Sheet>
  );
}
