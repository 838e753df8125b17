import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { Segments, type Option } from '../ui/Chips';
import { Field, type Bound, type Labelled } from './Field';

interface Props<Values extends FieldValues, Output> extends Labelled, Bound<Values, Output> {
  options: readonly Option<string>[];
}

export function ChoiceField<Values extends FieldValues, Output>(props: Props<Values, Output>): ReactElement {
  const { control, name, options, ...labels } = props;
  const { field } = useController({ control, name });
  return (
    <Field {...labels}>
      <Segments<string>
        label={labels.label}
        options={options}
        value={field.value}
        onChange={field.onChange}
      />
    </Field>
  );
}
