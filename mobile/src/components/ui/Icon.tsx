import FontAwesome from '@expo/vector-icons/FontAwesome';
import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { tint, type Tone } from '@/constants/palette';
import { radius, size as sizes } from '@/constants/tokens';
import { usePalette } from './theme';

export type Glyph = ComponentProps<typeof FontAwesome>['name'];

interface Props {
  name: Glyph;
  tone?: Tone;
  /** A palette colour, where no tone fits. */
  color?: string;
  size?: number;
}

export function Icon({ name, tone = 'quiet', color, size = sizes.icon }: Props): ReactElement {
  const palette = usePalette();
  return <FontAwesome name={name} size={size} color={color ?? palette[tone]} aria-hidden />;
}

export function IconDisc({ name, tone = 'accent', color, size = sizes.disc }: Props): ReactElement {
  const palette = usePalette();
  const ink = color ?? palette[tone];
  return (
    <View style={[styles.disc, { width: size, height: size, backgroundColor: tint(ink) }]}>
      <Icon name={name} color={ink} size={size * 0.44} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { borderRadius: radius.pill, alignItems: 'center', justifyContent: 'center' },
});
