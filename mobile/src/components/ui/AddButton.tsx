import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { FAB } from 'react-native-paper';
import { radius, size, space } from '@/constants/tokens';
import type { Action } from './Button';
import { Icon } from './Icon';
import { usePalette } from './theme';

/** Otherwise Paper redraws the button for 200 ms after it mounts, fading it from shown to shown. */
const STILL = { animation: { scale: 0 } };

export function AddButton({
  label,
  icon = 'plus',
  onPress,
  inHeader,
}: Action & { inHeader?: boolean }): ReactElement {
  const { accentFill, onAccent } = usePalette();
  return (
    <FAB
      accessibilityLabel={label}
      animated={false}
      theme={STILL}
      icon={() => <Icon name={icon} color={onAccent} size={size.iconLarge} />}
      mode={inHeader ? 'flat' : 'elevated'}
      customSize={inHeader ? size.touch : size.fab}
      onPress={() => onPress()}
      style={[styles.round, inHeader && styles.inHeader, { backgroundColor: accentFill }]}
    />
  );
}

const styles = StyleSheet.create({
  round: { borderRadius: radius.pill },
  inHeader: { marginLeft: space.xs, marginRight: space.snug },
});
