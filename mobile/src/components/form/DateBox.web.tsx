import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { size, space, SYSTEM_FONT, typeScale } from '@/constants/tokens';
import { usePalette } from '../ui/theme';
import type { DateBoxProps } from './dateBoxProps';
import { Field, useWellStyle } from './Field';

export function DateBox({ value, onChange, latest, ...labels }: DateBoxProps): ReactElement {
  const palette = usePalette();
  const [focused, setFocused] = useState(false);
  return (
    <Field {...labels}>
      <View style={[useWellStyle(labels.error, focused), { paddingRight: space.xs }]}>
        <input
          type="date"
          aria-label={labels.label}
          value={value}
          max={latest ?? '9999-12-31'}
          onChange={(event) => onChange(event.target.value)}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          style={{
            all: 'unset',
            display: 'block',
            flex: 1,
            minWidth: 0,
            lineHeight: `${size.touch}px`,
            fontFamily: SYSTEM_FONT,
            fontSize: typeScale.body.fontSize,
            color: palette.text,
            colorScheme: palette.dark ? 'dark' : 'light',
          }}
        />
      </View>
    </Field>
  );
}
