import type { ReactElement } from 'react';
import { StyleSheet, Switch, View } from 'react-native';
import { tint } from '@/constants/palette';
import { size, space } from '@/constants/tokens';
import { Icon } from '../ui/Icon';
import { unreachable } from '../ui/Overlay';
import { Text } from '../ui/Text';
import { usePalette } from '../ui/theme';
import { Touchable } from '../ui/Touchable';

interface Props {
  label: string;
  detail?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
  /** A box to tick, for a choice that waits for a save. */
  checkbox?: boolean;
}

export function Toggle({ label, detail, value, onChange, disabled, checkbox }: Props): ReactElement {
  const palette = usePalette();
  const thumb = { thumbColor: palette.onAccent, activeThumbColor: palette.onAccent };
  return (
    <Touchable
      role={checkbox ? 'checkbox' : 'switch'}
      aria-label={label}
      accessibilityHint={detail}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      {checkbox && (
        <View style={styles.box}>
          <Icon
            name={value ? 'check-square' : 'square-o'}
            tone={value ? 'accent' : 'quiet'}
            size={size.iconLarge + 2}
          />
        </View>
      )}
      <View style={styles.words}>
        <Text>{label}</Text>
        {detail ? (
          <Text variant="caption" tone="quiet">
            {detail}
          </Text>
        ) : null}
      </View>
      {!checkbox && (
        <View style={styles.picture} {...unreachable(true)}>
          <Switch
            value={value}
            trackColor={{ true: palette.accentFill, false: tint(palette.quiet, 0.5) }}
            {...thumb}
          />
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: size.touch, flexDirection: 'row', alignItems: 'center', gap: space.snug },
  box: { width: size.iconLarge },
  words: { flex: 1 },
  picture: { pointerEvents: 'none' },
});
