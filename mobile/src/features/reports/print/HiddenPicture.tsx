import type { ReactElement, Ref } from 'react';
import { PixelRatio, Platform, StyleSheet, View } from 'react-native';
import Svg, { G, Path, Rect, Text } from 'react-native-svg';
import { LIGHT } from '@/constants/palette';
import { SYSTEM_FONT } from '@/constants/tokens';
import type { Picture } from './picture';

const FONT = Platform.select({ web: SYSTEM_FONT });

interface Props {
  picture: Picture;
  ref: Ref<View>;
  onLayout: () => void;
}

/** Painted out of sight, only to be captured. */
export function HiddenPicture({
  picture: { width, height, scale, parts },
  ref,
  onLayout,
}: Props): ReactElement {
  const points = (length: number): number => Math.floor((length * scale) / PixelRatio.get());
  const frame = { width: points(width), height: points(height) };
  return (
    <View aria-hidden style={styles.hidden}>
      <View ref={ref} testID="report-picture" collapsable={false} style={frame} onLayout={onLayout}>
        <Svg {...frame} viewBox={`0 0 ${width} ${height}`} preserveAspectRatio="none">
          <Rect width={width} height={height} fill={LIGHT.card} />
          {parts.map(({ x, y, marks }, part) => (
            <G key={part} transform={`translate(${x} ${y})`}>
              {marks.map((mark, at) =>
                'text' in mark ? (
                  <Text
                    key={at}
                    x={mark.x}
                    y={mark.y}
                    fill={mark.color}
                    fontFamily={FONT}
                    fontSize={mark.size}
                    fontWeight={mark.bold ? '600' : '400'}
                    textAnchor={mark.anchor}
                  >
                    {mark.text}
                  </Text>
                ) : (
                  <Path
                    key={at}
                    d={mark.path}
                    fill={mark.fill ?? 'none'}
                    opacity={mark.opacity}
                    stroke={mark.stroke}
                    strokeDasharray={mark.dashed ? '4 4' : undefined}
                    strokeLinejoin="round"
                  />
                ),
              )}
            </G>
          ))}
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  hidden: { position: 'absolute', width: 1, height: 1, left: -2, overflow: 'hidden' },
});
