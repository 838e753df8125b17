import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/constants/tokens';
import { usePalette } from './theme';

interface Props {
  /** The values at the track's two ends. Where it spans zero, zero is marked. */
  scale: readonly [number, number];
  from?: number;
  to: number;
  color: string;
  height?: number;
}

/** One horizontal bar: a share, one side of a diverging pair, or a step of a waterfall. Its figure stands beside it. */
export function Bar({ scale: [min, max], from = 0, to, color, height = space.sm }: Props): ReactElement {
  const { field, quiet } = usePalette();
  const percentAt = (value: number): number =>
    Math.min(100, Math.max(0, (100 * (value - min)) / (max - min || 1)));
  const left = percentAt(Math.min(from, to));
  const right = percentAt(Math.max(from, to));
  return (
    <View aria-hidden style={[styles.track, { height, backgroundColor: field }]}>
      {from !== to && (
        <View style={[styles.bar, { left: `${left}%`, width: `${right - left}%`, backgroundColor: color }]} />
      )}
      {min < 0 && max > 0 && (
        <View style={[styles.zero, { left: `${percentAt(0)}%`, backgroundColor: quiet }]} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { alignSelf: 'stretch', borderRadius: space.xs },
  bar: { position: 'absolute', top: 0, bottom: 0, minWidth: 2, borderRadius: space.xs },
  zero: { position: 'absolute', top: -2, bottom: -2, width: 1 },
});
