import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { tint } from '@/constants/palette';
import { size, space } from '@/constants/tokens';
import { t, useInExample } from '@/services/example';
import { leaveExample } from '@/store/example';
import { Badge } from './Badge';
import { Icon } from './Icon';
import { Inline, Stack } from './layout';
import { Text } from './Text';
import { usePalette } from './theme';
import { Touchable } from './Touchable';

/** Under the header of every page, while the example is open. */
export function ExampleBar(): ReactElement | null {
  const { warning } = usePalette();
  if (!useInExample()) return null;
  return (
    <Inline
      testID="example-mark"
      style={[styles.bar, { backgroundColor: tint(warning, 0.14), borderColor: tint(warning, 0.3) }]}
    >
      <Icon name="eye" tone="warning" />
      <Stack grow>
        <Text variant="small">
          <Text variant="smallStrong">{t('mark')}</Text> · {t('notSaved')}
        </Text>
      </Stack>
      <Touchable aria-label={t('leaveSpoken')} onPress={leaveExample} style={styles.leave}>
        <Text variant="smallStrong" style={styles.link}>
          {t('leave')}
        </Text>
      </Touchable>
    </Inline>
  );
}

/** The same for a sheet or a dialog, which has to be closed before the example is left. */
export function ExampleBadge(): ReactElement | null {
  if (!useInExample()) return null;
  return (
    <Inline testID="example-mark">
      <Badge tone="warning" label={t('mark')} />
    </Inline>
  );
}

const styles = StyleSheet.create({
  bar: { paddingLeft: space.md, borderBottomWidth: 1 },
  leave: { minHeight: size.touch, justifyContent: 'center', paddingHorizontal: space.md },
  link: { textDecorationLine: 'underline' },
});
