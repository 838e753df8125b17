import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { tint, type Tone } from '@/constants/palette';
import { size, space } from '@/constants/tokens';
import { useIsWide } from '@/hooks/useIsWide';
import { useCardStyle } from './Card';
import { Icon, type Glyph } from './Icon';
import { Inline } from './layout';
import { FitText, Text } from './Text';
import { usePalette } from './theme';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  value: string;
  icon: Glyph;
  /** A gain or loss colours the value and adds ▲ or ▼. */
  tone?: Tone;
  /** The stripe and icon, where they should not follow the tone. */
  color?: string;
  detail?: string;
  /** Washes the whole tile in its colour, in place of the stripe. */
  tinted?: boolean;
  onPress?: () => void;
}

const ARROWS: Partial<Record<Tone, string>> = { gain: ' ▲', loss: ' ▼' };

export function FigureTile({
  label,
  value,
  icon,
  tone = 'text',
  color,
  detail,
  tinted,
  onPress,
}: Props): ReactElement {
  const palette = usePalette();
  const ink = color ?? palette[tone === 'text' ? 'accent' : tone];
  const wash = tinted && { backgroundColor: tint(ink), borderColor: tint(ink, 0.3) };
  const quiet = tinted ? 'text' : 'quiet';
  const Frame = onPress ? Touchable : View;
  return (
    <Frame
      accessible
      role={onPress ? 'button' : 'group'}
      aria-label={[label, value, detail].filter(Boolean).join(', ')}
      onPress={onPress}
      style={[useCardStyle(), styles.tile, wash]}
    >
      {!tinted && <View style={[styles.stripe, { backgroundColor: ink }]} />}
      <Inline>
        <Icon name={icon} color={ink} />
        <Text variant="label" tone={quiet}>
          {label}
        </Text>
      </Inline>
      <FitText variant="figure" tone={tinted ? 'text' : tone}>
        {value + (ARROWS[tone] ?? '')}
      </FitText>
      {detail ? (
        <Text variant="caption" tone={quiet}>
          {detail}
        </Text>
      ) : null}
    </Frame>
  );
}

export function TileGrid({ children }: { children: ReactNode }): ReactElement {
  const width = useIsWide() ? '33.33%' : '50%';
  return (
    <View style={styles.grid}>
      {Children.map(children, (tile) => tile && <View style={[styles.cell, { width }]}>{tile}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, padding: space.snug, paddingTop: space.md, gap: space.xs + 2, overflow: 'hidden' },
  stripe: { position: 'absolute', top: 0, left: 0, right: 0, height: size.stripe },
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -space.xs },
  cell: { padding: space.xs, flexGrow: 1 },
});
