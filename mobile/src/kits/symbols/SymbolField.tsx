import { symbolSchema } from '@stock-research/market/schemas';
import { useState, type ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { z } from 'zod';
import { Field, useWellStyle, type Bound, type Labelled } from '@/components/form/Field';
import { Icon } from '@/components/ui/Icon';
import { Stack } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { t } from './strings';
import { SymbolPicker } from './SymbolPicker';

export const symbolRule = z.string().refine((text) => symbolSchema.safeParse(text).success, t('required'));

interface BoxProps extends Labelled {
  value: string;
  onPick: (symbol: string) => void;
}

export function SymbolBox({ value, onPick, ...labels }: BoxProps): ReactElement {
  const [picking, setPicking] = useState(false);
  return (
    <Field {...labels}>
      <Touchable
        aria-label={`${labels.label}: ${value || t('choose')}`}
        style={useWellStyle(labels.error)}
        onPress={() => setPicking(true)}
      >
        <Icon name="search" />
        <Stack grow>
          <Text variant={value ? 'symbol' : 'body'} tone={value ? 'text' : 'quiet'} numberOfLines={1}>
            {value || t('chooseShort')}
          </Text>
        </Stack>
        <Icon name="angle-down" />
      </Touchable>
      {picking && <SymbolPicker onPick={onPick} onClose={() => setPicking(false)} />}
    </Field>
  );
}

type Props<Values extends FieldValues, Output> = Bound<Values, Output> &
  Labelled &
  Partial<Pick<BoxProps, 'onPick'>>;

export function SymbolField<Values extends FieldValues, Output>(props: Props<Values, Output>): ReactElement {
  const { control, name, onPick, ...labels } = props;
  const { field, fieldState } = useController({ control, name });
  return (
    <SymbolBox
      value={field.value}
      error={fieldState.error?.message}
      onPick={(symbol) => {
        field.onChange(symbol);
        onPick?.(symbol);
      }}
      {...labels}
    />
  );
}
