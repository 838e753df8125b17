import DateTimePicker from '@react-native-community/datetimepicker';
import { parseISO } from 'date-fns/parseISO';
import { useState, type ReactElement } from 'react';
import { Keyboard, Platform } from 'react-native';
import { localDay } from '@/lib/calendar';
import { today } from '@/services/clock';
import { format } from '@/services/locale';
import { t } from '../strings';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { usePalette } from '../ui/theme';
import { Touchable } from '../ui/Touchable';
import type { DateBoxProps } from './dateBoxProps';
import { Field, useWellStyle } from './Field';

export function DateBox({ value, onChange, latest, ...labels }: DateBoxProps): ReactElement {
  const palette = usePalette();
  const [open, setOpen] = useState(false);
  const close = (): void => setOpen(false);
  const shown = value ? format.day(value) : t('chooseDate');
  const day = value || today();

  const picker = (
    <DateTimePicker
      testID="date-picker"
      mode="date"
      display={Platform.OS === 'ios' ? 'inline' : 'default'}
      themeVariant={palette.dark ? 'dark' : 'light'}
      accentColor={palette.accent}
      value={parseISO(day)}
      maximumDate={latest ? parseISO(`${latest}T23:59:59`) : undefined}
      onDismiss={close}
      onValueChange={(_, date) => {
        // Android's dialog is done once it reports; the iOS calendar also reports while its wheels turn.
        if (Platform.OS !== 'ios') close();
        onChange(localDay(date));
      }}
    />
  );

  function accept(): void {
    onChange(day);
    close();
  }

  return (
    <Field {...labels}>
      <Touchable
        aria-label={labels.label}
        aria-valuetext={shown}
        style={useWellStyle(labels.error)}
        onPress={() => {
          Keyboard.dismiss();
          setOpen(true);
        }}
      >
        <Icon name="calendar" tone="accent" />
        <Text tone={value ? 'text' : 'quiet'}>{shown}</Text>
      </Touchable>
      {open && Platform.OS !== 'ios' && picker}
      {open && Platform.OS === 'ios' && (
        <Sheet title={labels.label} onClose={close} footer={<Button label={t('done')} onPress={accept} />}>
          {picker}
        </Sheet>
      )}
    </Field>
  );
}
