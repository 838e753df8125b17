import type { ReactElement } from 'react';
import { DateField } from '@/components/form/DateField';
import { TextField } from '@/components/form/TextField';
import { useToday } from '@/hooks/useToday';
import type { Target } from '@/lib/records/target';
import type { TrackerEntry } from '@/lib/records/trackerEntry';
import type { EntryControl, FormKind } from './entryForm';
import { t } from './strings';

export interface FieldsProps {
  control: EntryControl;
  kind: FormKind;
  target: Target;
  currency: string;
  edited: TrackerEntry | undefined;
}

export function EntryDate({
  control,
  onChange,
}: {
  control: EntryControl;
  onChange?: () => void;
}): ReactElement {
  return (
    <DateField control={control} name="date" label={t('date')} latest={useToday()} onChange={onChange} />
  );
}

export function EntryText({
  control,
  label = t('note'),
}: {
  control: EntryControl;
  label?: string;
}): ReactElement {
  return <TextField multiline control={control} name="text" label={label} />;
}
