import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { tint, type Tone } from '@/constants/palette';
import { radius, space } from '@/constants/tokens';
import { Text } from './Text';
import { usePalette } from './theme';

export function Badge({ label, tone = 'accent' }: { label: string; tone?: Tone }): ReactElement {
  const palette = usePalette();
  return (
    <View style={[styles.badge, { backgroundColor: palette.card, borderColor: tint(palette[tone], 0.5) }]}>
      <Text variant="caption" tone={tone}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { borderWidth: 1, borderRadius: radius.pill, paddingHorizontal: space.sm, paddingVertical: 1 },
});
