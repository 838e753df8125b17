import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { tint, type Tone } from '@/constants/palette';
import { radius, size, space } from '@/constants/tokens';
import { Button, type Action } from './Button';
import { Icon, type Glyph } from './Icon';
import { Inline, Stack } from './layout';
import { Text } from './Text';
import { usePalette } from './theme';

const KINDS = {
  info: { tone: 'accent', icon: 'info-circle' },
  success: { tone: 'gain', icon: 'check-circle' },
  warning: { tone: 'warning', icon: 'exclamation-triangle' },
  error: { tone: 'loss', icon: 'exclamation-circle' },
} satisfies Record<string, { tone: Tone; icon: Glyph }>;

interface Props {
  kind?: keyof typeof KINDS;
  icon?: Glyph;
  title?: string;
  message: string;
  actions?: Action[];
}

export function Notice({ kind = 'info', icon, title, message, actions }: Props): ReactElement {
  const { tone, icon: usualIcon } = KINDS[kind];
  const ink = usePalette()[tone];
  return (
    <View
      role={kind === 'error' ? 'alert' : 'status'}
      aria-live={kind === 'error' ? 'assertive' : 'polite'}
      style={[styles.notice, { backgroundColor: tint(ink, 0.09), borderColor: tint(ink, 0.3) }]}
    >
      <Inline top>
        <View style={styles.icon}>
          <Icon name={icon ?? usualIcon} tone={tone} />
        </View>
        <Stack gap="xs" grow>
          {title ? <Text variant="smallStrong">{title}</Text> : null}
          <Text variant="small">{message}</Text>
        </Stack>
      </Inline>
      {actions?.length ? (
        <Inline wrap style={styles.actions}>
          {actions.map((action) => (
            <Button key={action.label} variant="outline" {...action} />
          ))}
        </Inline>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { borderWidth: 1, borderRadius: radius.card, padding: space.snug, gap: space.sm },
  icon: { width: size.icon, paddingTop: 1 },
  actions: { paddingLeft: size.icon + space.sm },
});
