import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { radius, size, space } from '@/constants/tokens';
import type { Action } from './Button';
import { type Glyph, Icon } from './Icon';
import { Text } from './Text';
import { usePalette } from './theme';
import { Touchable } from './Touchable';

export interface Option<Value> {
  value: Value;
  label: string;
  /** On a chip only. */
  icon?: Glyph;
}

export interface ChoiceProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
}

interface ChipProps extends Action {
  chosen?: boolean;
  role?: 'button' | 'radio' | 'checkbox';
}

export function Chip({
  label,
  icon,
  onPress,
  disabled,
  chosen = false,
  role = 'button',
}: ChipProps): ReactElement {
  const palette = usePalette();
  const ink = chosen ? palette.onAccent : palette.quiet;
  const fill = chosen
    ? { backgroundColor: palette.accentFill, borderColor: palette.accentFill }
    : { backgroundColor: palette.card, borderColor: palette.border };
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : chosen}
      disabled={disabled}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View style={[styles.chip, fill]}>
        {icon && <Icon name={icon} color={ink} size={size.iconSmall} />}
        <Text variant="smallStrong" numberOfLines={1} style={{ color: ink }}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

/** One choice among several, as pills that wrap, or with `oneLine` scroll sideways. */
export function Chips<Value>(props: ChoiceProps<Value> & { oneLine?: boolean }): ReactElement {
  const { label, options, value, onChange, oneLine } = props;
  const group = (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          role="radio"
          label={option.label}
          icon={option.icon}
          chosen={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
  return oneLine ? <ScrollView horizontal>{group}</ScrollView> : group;
}

const MOST_IN_A_NARROW_ROW = 5;
const NARROW_WIDTH = 380;

/** One choice among a few, side by side on a track. */
export function Segments<Value>({ label, options, value, onChange }: ChoiceProps<Value>): ReactElement {
  const palette = usePalette();
  const twoRows = useWindowDimensions().width < NARROW_WIDTH && options.length > MOST_IN_A_NARROW_ROW;
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[
        styles.track,
        twoRows && styles.wrapped,
        { backgroundColor: palette.field, borderColor: palette.border },
      ]}
    >
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-label={option.label}
            aria-checked={chosen}
            onPress={() => onChange(option.value)}
            style={[
              styles.segment,
              twoRows && styles.third,
              chosen && { backgroundColor: palette.accentFill },
            ]}
          >
            <Text
              variant="smallStrong"
              align="center"
              style={{ color: chosen ? palette.onAccent : palette.quiet }}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
  target: { minHeight: size.touch, minWidth: size.touch, maxWidth: '100%', justifyContent: 'center' },
  chip: {
    minHeight: size.touch - space.sm,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs + 2,
    paddingHorizontal: space.snug + 2,
    borderWidth: 1,
    borderRadius: radius.pill,
  },
  track: { flexDirection: 'row', borderWidth: 1, borderRadius: radius.card },
  wrapped: { flexWrap: 'wrap' },
  third: { flexBasis: '33%' },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: size.touch,
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    borderRadius: radius.card - 1,
  },
});
