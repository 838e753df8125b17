import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import type { Bound } from './Field';
import { TextBox, type BoxProps } from './TextBox';

/** A text input in a form. `onChangeText` hears only what the user types, not `setValue`. */
export function TextField<Values extends FieldValues, Output>(
  props: BoxProps & Bound<Values, Output>,
): ReactElement {
  const { control, name, onChangeText, error, ...box } = props;
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <TextBox
      ref={ref}
      value={value}
      error={error ?? fieldState.error?.message}
      onBlur={onBlur}
      onChangeText={(text) => {
        onChange(text);
        onChangeText?.(text);
      }}
      {...box}
    />
  );
}
