import { arc, pie } from 'd3-shape';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import { seriesColor } from '@/constants/palette';
import { radius, size, space } from '@/constants/tokens';
import { Card } from '../ui/Card';
import { Inline } from '../ui/layout';
import { Text } from '../ui/Text';
import { usePalette } from '../ui/theme';
import { Dot } from './Legend';

interface Slice {
  label: string;
  value: number;
  /** Its share, as the legend shows it. */
  share: string;
  color?: string;
}

interface Props {
  summary: string;
  /** There are six colours, so gather the smallest into one slice. */
  slices: readonly Slice[];
  centre: { value: string; label: string };
}

const OUTER = size.donut / 2;
const ring = arc().cornerRadius(2);

export function Donut({ summary, slices, centre }: Props): ReactElement {
  const palette = usePalette();
  const colors = slices.map((slice, index) => slice.color ?? seriesColor(palette, index));
  const angles = pie<Slice>()
    .sort(null)
    .padAngle(slices.length > 1 ? 0.025 : 0)
    .value((slice) => slice.value)([...slices]);
  return (
    <Card style={styles.card}>
      <View accessible role="img" aria-label={summary}>
        <Svg width={size.donut} height={size.donut} aria-hidden>
          <G transform={`translate(${OUTER} ${OUTER})`}>
            {angles.map((angle, index) => (
              <Path
                key={index}
                d={ring({ ...angle, innerRadius: OUTER * 0.55, outerRadius: OUTER })!}
                fill={colors[index]}
              />
            ))}
          </G>
        </Svg>
        <View style={[StyleSheet.absoluteFill, styles.centre]}>
          <Text variant="title">{centre.value}</Text>
          <Text variant="label" tone="quiet">
            {centre.label}
          </Text>
        </View>
      </View>
      <View style={styles.legend}>
        {slices.map((slice, index) => (
          <Inline key={index} style={styles.entry}>
            <Dot color={colors[index]!} />
            <Text variant="small" numberOfLines={1}>
              {slice.label}
            </Text>
            <Text variant="smallStrong" align="right" style={styles.share}>
              {slice.share}
            </Text>
          </Inline>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    borderRadius: radius.hero,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.md,
    columnGap: space.xl,
  },
  centre: { alignItems: 'center', justifyContent: 'center' },
  legend: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 280,
    maxWidth: 420,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: space.sm,
  },
  entry: { width: '46%' },
  share: { flexGrow: 1, flexShrink: 0 },
});
