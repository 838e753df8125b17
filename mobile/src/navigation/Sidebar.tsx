import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, IconDisc } from '@/components/ui/Icon';
import { Inline, Stack } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { usePalette } from '@/components/ui/theme';
import { Touchable } from '@/components/ui/Touchable';
import { tint } from '@/constants/palette';
import { TAB_NAMES, type TabName } from '@/constants/routes';
import { radius, size, space } from '@/constants/tokens';
import { t } from './strings';
import { TAB_ICONS } from './tabIcons';

export function Sidebar({
  active,
  onChoose,
}: {
  active: TabName;
  onChoose: (tab: TabName) => void;
}): ReactElement {
  const palette = usePalette();
  const { top } = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.sidebar,
        { backgroundColor: palette.card, borderColor: palette.border, paddingTop: top },
      ]}
    >
      <Inline style={styles.brand}>
        <IconDisc name="line-chart" />
        <Text variant="figure">{t('app')}</Text>
      </Inline>
      <Stack gap="xs" role="tablist" aria-label={t('tabs')}>
        {TAB_NAMES.map((name) => (
          <Touchable
            key={name}
            role="tab"
            aria-label={t(name)}
            aria-selected={name === active}
            onPress={() => onChoose(name)}
            style={[styles.item, name === active && { backgroundColor: tint(palette.accent) }]}
          >
            <View style={styles.icon}>
              <Icon name={TAB_ICONS[name]} tone={name === active ? 'accent' : 'quiet'} />
            </View>
            <Text variant="strong" tone={name === active ? 'text' : 'quiet'}>
              {t(name)}
            </Text>
          </Touchable>
        ))}
      </Stack>
    </View>
  );
}

const styles = StyleSheet.create({
  sidebar: { width: size.sidebar, borderRightWidth: 1, paddingHorizontal: space.snug, gap: space.sm },
  brand: { minHeight: size.header, paddingHorizontal: space.sm },
  item: {
    minHeight: size.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.snug,
    paddingHorizontal: space.snug,
    borderRadius: radius.card,
  },
  icon: { width: size.iconLarge, alignItems: 'center' },
});
