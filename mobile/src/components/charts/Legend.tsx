import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space } from '@/constants/tokens';
import { Inline } from '../ui/layout';
import { Footnote } from '../ui/Text';

export interface LegendEntry {
  label: string;
  color: string;
}

export function Dot({ color }: { color: string }): ReactElement {
  return <View style={[styles.dot, { backgroundColor: color }]} />;
}

export function Legend({ entries }: { entries: readonly LegendEntry[] }): ReactElement {
  return (
    <View style={styles.legend}>
      {entries.map(({ label, color }, index) => (
        <Inline key={index} gap="xs">
          <Dot color={color} />
          <Footnote>{label}</Footnote>
        </Inline>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  dot: { width: space.sm, height: space.sm, borderRadius: radius.pill },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: space.md,
    rowGap: space.xs,
  },
});
