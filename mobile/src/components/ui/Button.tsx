import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type ViewStyle } from 'react-native';
import type { Palette, Tone } from '@/constants/palette';
import { radius, size, space } from '@/constants/tokens';
import { Icon, type Glyph } from './Icon';
import { Text } from './Text';
import { usePalette } from './theme';
import { Touchable } from './Touchable';

export interface Action {
  label: string;
  icon?: Glyph;
  onPress: () => void;
  disabled?: boolean;
}

type Variant = 'filled' | 'outline' | 'plain' | 'danger';

interface Props extends Action {
  variant?: Variant;
  busy?: boolean;
  /** Shares a row equally with its neighbours. */
  grow?: boolean;
  /** For screen readers, where the label alone is not enough. */
  spokenLabel?: string;
}

function look(variant: Variant, palette: Palette): { box: ViewStyle; ink: string } {
  switch (variant) {
    case 'filled':
      return { box: { backgroundColor: palette.accentFill }, ink: palette.onAccent };
    case 'danger':
      return { box: { backgroundColor: palette.dangerFill }, ink: palette.onAccent };
    case 'outline':
      return {
        box: { borderWidth: 1, borderColor: palette.accent, backgroundColor: palette.card },
        ink: palette.accent,
      };
    case 'plain':
      return { box: { paddingHorizontal: space.sm }, ink: palette.accent };
  }
}

export function Button(props: Props): ReactElement {
  const { label, icon, onPress, disabled, variant = 'filled', busy, grow, spokenLabel } = props;
  const { box, ink } = look(variant, usePalette());
  return (
    <Touchable
      onPress={() => onPress()}
      disabled={disabled || busy}
      aria-label={spokenLabel ?? label}
      aria-busy={busy}
      style={[styles.button, box, grow && styles.grow]}
    >
      {busy ? <ActivityIndicator color={ink} aria-hidden /> : icon && <Icon name={icon} color={ink} />}
      <Text variant="strong" align="center" style={{ color: ink }}>
        {label}
      </Text>
    </Touchable>
  );
}

export function IconButton(props: Action & { icon: Glyph; tone?: Tone }): ReactElement {
  const { label, icon, onPress, disabled, tone = 'text' } = props;
  return (
    <Touchable onPress={() => onPress()} disabled={disabled} aria-label={label} style={styles.iconButton}>
      <Icon name={icon} tone={tone} size={size.iconLarge} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: size.touch,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.card,
    maxWidth: '100%',
  },
  grow: { flex: 1, paddingHorizontal: space.sm },
  iconButton: { width: size.touch, height: size.touch, alignItems: 'center', justifyContent: 'center' },
});
