import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '@/constants/palette';
import { radius, size, space } from '@/constants/tokens';
import { t } from '../strings';
import { Button, type Action } from './Button';
import { IconDisc, type Glyph } from './Icon';
import { Stack } from './layout';
import { Text } from './Text';
import { usePalette } from './theme';

/** Grey blocks where content will be. */
export function Skeleton({ rows = 3, height = 64 }: { rows?: number; height?: number }): ReactElement {
  const backgroundColor = usePalette().border;
  return (
    <Stack gap="sm" accessible role="progressbar" aria-label={t('loading')}>
      {Array.from({ length: rows }, (_, row) => (
        <View key={row} style={[styles.block, { height, backgroundColor }]} />
      ))}
    </Stack>
  );
}

interface BlankProps {
  icon: Glyph;
  tone?: Tone;
  title: string;
  message?: string;
  action?: Action;
  /** Quieter ways on, under the action. */
  others?: readonly Action[];
}

/** Nothing to show yet, and the one thing to do about it. */
export function Blank({ icon, tone, title, message, action, others }: BlankProps): ReactElement {
  return (
    <Stack style={styles.blank}>
      <IconDisc name={icon} tone={tone} size={size.emptyDisc} />
      <Stack gap="sm">
        <Text variant="title" align="center">
          {title}
        </Text>
        {message ? (
          <Text tone="quiet" align="center">
            {message}
          </Text>
        ) : null}
      </Stack>
      {action && (
        <Stack gap="sm" style={styles.actions}>
          <Button {...action} />
          {others?.map((other) => (
            <Button key={other.label} variant="outline" {...other} />
          ))}
        </Stack>
      )}
    </Stack>
  );
}

export function Failure(props: { title: string; message?: string; onRetry: () => void }): ReactElement {
  const { onRetry, ...words } = props;
  const retry: Action = { label: t('retry'), icon: 'refresh', onPress: onRetry };
  return <Blank icon="exclamation-triangle" tone="warning" action={retry} {...words} />;
}

const styles = StyleSheet.create({
  block: { borderRadius: radius.card, opacity: 0.6 },
  actions: { maxWidth: '100%' },
  blank: {
    alignItems: 'center',
    alignSelf: 'center',
    maxWidth: 380,
    paddingVertical: space.xl,
    paddingHorizontal: space.sm,
  },
});
