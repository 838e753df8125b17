import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line } from 'react-native-svg';
import { space } from '@/constants/tokens';
import { useCardStyle } from '../ui/Card';
import { Inline } from '../ui/layout';
import { Footnote, Text } from '../ui/Text';
import { usePalette } from '../ui/theme';
import type { ChartLayout } from './layOutChart';
import { Dot } from './Legend';
import type { Reading } from './types';

interface Props {
  layout: ChartLayout;
  index: number;
  title: string;
  /** Where the card starts. */
  top: number;
  readings: readonly Reading[];
}

/** The dashed vertical, a ringed dot on each line, and the floating card, on the side with more room. */
export function Crosshair({ layout, index, title, top, readings }: Props): ReactElement {
  const palette = usePalette();
  const { width, height, across, panels } = layout;
  const x = across.xOf(across.positionAt(index));
  const dots = panels
    .flatMap(({ panel, up, colors }) =>
      panel.series.map((series, order) => ({ y: up.yOf(series.values[index]!), color: colors[order] })),
    )
    .filter(({ y }) => Number.isFinite(y));
  const onRight = x < width / 2;
  const clearance = (onRight ? x : width - x) + space.snug;
  return (
    <View style={[styles.layer, { flexDirection: onRight ? 'row' : 'row-reverse' }]}>
      <Svg width={width} height={height} style={StyleSheet.absoluteFill} aria-hidden>
        <Line
          x1={x}
          x2={x}
          y1={panels[0]!.top}
          y2={panels.at(-1)!.floor}
          stroke={palette.quiet}
          strokeDasharray="3 3"
        />
        {dots.map(({ y, color }, order) => (
          <Circle key={order} cx={x} cy={y} r={4.5} fill={palette.card} stroke={color} strokeWidth={2.5} />
        ))}
      </Svg>
      <View style={[styles.clearance, { width: clearance }]} />
      <View
        testID="chart-reading"
        style={[useCardStyle(), styles.card, { marginTop: top, boxShadow: `0 4px 16px ${palette.shadow}` }]}
      >
        <Footnote>{title}</Footnote>
        {readings.map(({ label, value, color, tone }, order) => (
          <Inline key={order} gap="xs">
            {color && <Dot color={color} />}
            <Text variant="caption" tone="quiet" numberOfLines={1}>
              {label}
            </Text>
            <Text variant="smallStrong" tone={tone} align="right" style={styles.value}>
              {value}
            </Text>
          </Inline>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, alignItems: 'flex-start', pointerEvents: 'none' },
  clearance: { flexShrink: 1 },
  card: { maxWidth: '100%', paddingHorizontal: space.snug, paddingVertical: space.sm, gap: 2 },
  value: { flexGrow: 1, flexShrink: 0, paddingLeft: space.xs },
});
