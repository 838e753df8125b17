import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { space } from '@/constants/tokens';
import { usePalette } from './theme';

interface StackProps extends ViewProps {
  gap?: keyof typeof space;
  /** Takes the room that is left. */
  grow?: boolean;
}

export function Stack({ gap = 'md', grow, style, ...rest }: StackProps): ReactElement {
  return <View style={[{ gap: space[gap] }, grow && styles.grow, style]} {...rest} />;
}

interface InlineProps extends StackProps {
  wrap?: boolean;
  spread?: boolean;
  top?: boolean;
}

export function Inline({ gap = 'sm', wrap, spread, top, style, ...rest }: InlineProps): ReactElement {
  const shape = [styles.inline, wrap && styles.wrap, spread && styles.spread, top && styles.top, style];
  return <Stack gap={gap} style={shape} {...rest} />;
}

export function Divider(): ReactElement {
  return <View style={{ height: 1, backgroundColor: usePalette().border }} />;
}

const styles = StyleSheet.create({
  grow: { flex: 1, minWidth: 0 },
  inline: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
  top: { alignItems: 'flex-start' },
});
