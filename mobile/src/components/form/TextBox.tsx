import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { Platform, StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { size, space, typeScale } from '@/constants/tokens';
import { Icon, type Glyph } from '../ui/Icon';
import { Text } from '../ui/Text';
import { usePalette } from '../ui/theme';
import { Field, useWellStyle, type Labelled } from './Field';

export interface BoxProps extends Labelled, Omit<TextInputProps, 'style' | 'onChange'> {
  icon?: Glyph;
  /** Such as `USD` or `%`. */
  unit?: string;
  /** A keypad with a decimal mark; `signed` also has a minus. */
  numeric?: boolean | 'signed';
  /** Inside the box, at its end. */
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

function keypad(numeric: BoxProps['numeric']): TextInputProps {
  if (!numeric) return {};
  const plain = { autoCorrect: false, autoComplete: 'off' } as const;
  if (numeric !== 'signed') return { ...plain, inputMode: 'decimal' };
  return { ...plain, keyboardType: Platform.select({ ios: 'numbers-and-punctuation', android: 'numeric' }) };
}

/** A text input whose value the caller holds. */
export function TextBox(props: BoxProps): ReactElement {
  const { label, hideLabel, hint, error, grow, icon, unit, numeric, trailing, onFocus, onBlur, ...input } =
    props;
  const palette = usePalette();
  const [focused, setFocused] = useState(false);
  return (
    <Field {...{ label, hideLabel, hint, error, grow }}>
      <View style={useWellStyle(error, focused)}>
        {icon && <Icon name={icon} />}
        <TextInput
          aria-label={label}
          placeholderTextColor={palette.quiet}
          keyboardAppearance={palette.dark ? 'dark' : 'light'}
          style={[styles.input, input.multiline && styles.multiline, { color: palette.text }]}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          {...keypad(numeric)}
          {...input}
        />
        {unit ? (
          <View style={[styles.unit, { borderColor: palette.border }]}>
            <Text variant="smallStrong" tone="quiet">
              {unit}
            </Text>
          </View>
        ) : null}
        {trailing && <View style={styles.trailing}>{trailing}</View>}
      </View>
    </Field>
  );
}

export function SearchBox(props: BoxProps): ReactElement {
  return <TextBox hideLabel icon="search" placeholder={props.label} autoCorrect={false} {...props} />;
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: size.touch,
    padding: 0,
    fontSize: typeScale.input.fontSize,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { minHeight: size.field * 2, paddingVertical: space.snug, textAlignVertical: 'top' },
  unit: { alignSelf: 'stretch', justifyContent: 'center', borderLeftWidth: 1, paddingLeft: space.snug },
  trailing: { marginRight: -space.snug },
});
