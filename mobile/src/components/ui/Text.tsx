import { useState, type ReactElement } from 'react';
import { Text as NativeText, PixelRatio, StyleSheet, View, type TextProps } from 'react-native';
import type { Tone } from '@/constants/palette';
import { typeScale } from '@/constants/tokens';
import { paletteStyles, usePalette } from './theme';

interface Props extends TextProps {
  variant?: keyof typeof typeScale;
  tone?: Tone;
  align?: 'left' | 'center' | 'right';
}

export function Text({ variant = 'body', tone = 'text', align, style, ...rest }: Props): ReactElement {
  const ink = inks(usePalette())[tone];
  return (
    <NativeText style={[styles.base, variants[variant], ink, align && styles[align], style]} {...rest} />
  );
}

export function Footnote({ children }: { children: string }): ReactElement {
  return (
    <Text variant="caption" tone="quiet">
      {children}
    </Text>
  );
}

const FIGURE_WIDTH_IN_EMS = 0.6;

/** A figure on one line, made smaller where it would not fit. Browsers lack `adjustsFontSizeToFit`. */
export function FitText({ children, variant = 'body', ...rest }: Props & { children: string }): ReactElement {
  const [width, setWidth] = useState(Infinity);
  const fitting = width / (children.length * FIGURE_WIDTH_IN_EMS * PixelRatio.getFontScale());
  const fontSize = Math.min(typeScale[variant].fontSize, fitting);
  return (
    <View
      style={styles.stretch}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || Infinity)}
    >
      <Text variant={variant} style={{ fontSize }} {...rest}>
        {children}
      </Text>
    </View>
  );
}

const variants = StyleSheet.create(typeScale);
const inks = paletteStyles(({ text, quiet, accent, gain, loss, warning }) => ({
  text: { color: text },
  quiet: { color: quiet },
  accent: { color: accent },
  gain: { color: gain },
  loss: { color: loss },
  warning: { color: warning },
}));
const styles = StyleSheet.create({
  left: { textAlign: 'left' },
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
  base: { fontVariant: ['tabular-nums'], flexShrink: 1 },
  stretch: { alignSelf: 'stretch' },
});
