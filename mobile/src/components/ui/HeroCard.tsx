import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Tone } from '@/constants/palette';
import { radius, space } from '@/constants/tokens';
import { Button, type Action } from './Button';
import { Card } from './Card';
import { Inline, Stack } from './layout';
import { FitText, Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  value: string;
  change?: { text: string; tone: Tone };
  breakdown?: string;
  /** Stands above the card. */
  asOf?: string;
  /** Up to two. */
  actions?: Action[];
  onPress?: () => void;
  children?: ReactNode;
}

export function HeroCard({
  label,
  value,
  change,
  breakdown,
  asOf,
  actions,
  onPress,
  children,
}: Props): ReactElement {
  const figures = (
    <Stack gap="xs">
      <Text variant="small" tone="quiet" align="center">
        {label}
      </Text>
      <FitText variant="hero" align="center" testID="hero-value">
        {value}
      </FitText>
      {change && (
        <Text variant="figure" tone={change.tone} align="center">
          {change.text}
        </Text>
      )}
      {breakdown ? (
        <Text variant="small" tone="quiet" align="center">
          {breakdown}
        </Text>
      ) : null}
    </Stack>
  );
  return (
    <Stack gap="xs">
      {asOf ? (
        <Text variant="caption" tone="quiet">
          {asOf}
        </Text>
      ) : null}
      <Card style={styles.card}>
        {onPress ? <Touchable onPress={onPress}>{figures}</Touchable> : figures}
        {children}
        {actions && (
          <Inline style={styles.actions}>
            {actions.map((action) => (
              <Button key={action.label} grow {...action} />
            ))}
          </Inline>
        )}
      </Card>
    </Stack>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.hero, gap: space.snug },
  actions: { alignSelf: 'center', alignItems: 'stretch', width: '100%', maxWidth: 420 },
});
