import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { DateBox } from './DateBox';
import type { DateBoxProps } from './dateBoxProps';
import type { Bound } from './Field';

type Props<Values extends FieldValues, Output> = Bound<Values, Output> &
  Omit<DateBoxProps, 'value' | 'onChange'> &
  Partial<Pick<DateBoxProps, 'onChange'>>;

export function DateField<Values extends FieldValues, Output>(props: Props<Values, Output>): ReactElement {
  const { control, name, onChange, ...box } = props;
  const { field, fieldState } = useController({ control, name });
  return (
    <DateBox
      value={field.value}
      error={fieldState.error?.message}
      onChange={(day) => {
        field.onChange(day);
        onChange?.(day);
      }}
      {...box}
    />
  );
}
