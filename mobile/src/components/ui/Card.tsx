import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, type ViewProps, type ViewStyle } from 'react-native';
import { radius, space } from '@/constants/tokens';
import { Button, type Action } from './Button';
import { Inline, Stack } from './layout';
import { Text } from './Text';
import { paletteStyles, usePalette } from './theme';

export function useCardStyle(): ViewStyle {
  return surfaces(usePalette()).card;
}

interface CardProps extends ViewProps {
  /** No padding or gaps, for rows and tables that run to the edge. */
  flush?: boolean;
}

export function Card({ flush, style, ...rest }: CardProps): ReactElement {
  return <Stack gap="snug" style={[useCardStyle(), flush ? styles.flush : styles.padded, style]} {...rest} />;
}

interface SectionProps {
  title: string;
  action?: Action;
  children: ReactNode;
}

export function Section({ title, action, children }: SectionProps): ReactElement {
  return (
    <Stack gap="sm">
      <Inline spread style={!action && styles.heading}>
        <Text variant="label" tone="quiet" role="heading" aria-level={2}>
          {title}
        </Text>
        {action && <Button variant="plain" {...action} />}
      </Inline>
      {children}
    </Stack>
  );
}

const surfaces = paletteStyles(({ card, border }) => ({
  card: { backgroundColor: card, borderColor: border, borderWidth: 1, borderRadius: radius.card },
}));
const styles = StyleSheet.create({
  padded: { padding: space.md },
  flush: { gap: 0, overflow: 'hidden' },
  heading: { paddingTop: space.sm },
});
