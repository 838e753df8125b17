import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useEffect, useState, type ReactElement } from 'react';
import { Animated, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { usePalette } from '@/components/ui/theme';
import { Touchable } from '@/components/ui/Touchable';
import { tint } from '@/constants/palette';
import { TAB_NAMES } from '@/constants/routes';
import { radius, size, space, spring } from '@/constants/tokens';
import { NATIVE_DRIVER, useMotion } from '@/hooks/useMotion';
import { t } from './strings';
import { TAB_ICONS } from './tabIcons';

const PILL = { width: 56, height: 30 };

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const palette = usePalette();
  const moves = useMotion();
  const tabWidth = useWindowDimensions().width / TAB_NAMES.length;
  const pillX = (state.index + 0.5) * tabWidth - PILL.width / 2;
  const [translateX] = useState(() => new Animated.Value(pillX));
  useEffect(() => {
    if (moves)
      Animated.spring(translateX, { toValue: pillX, ...spring, useNativeDriver: NATIVE_DRIVER }).start();
    else translateX.setValue(pillX);
  }, [moves, pillX, translateX]);

  return (
    <View
      style={[
        styles.bar,
        { backgroundColor: palette.card, borderColor: palette.border, paddingBottom: insets.bottom },
      ]}
    >
      <Animated.View
        style={[styles.pill, { backgroundColor: tint(palette.accent, 0.16), transform: [{ translateX }] }]}
      />
      <View role="tablist" aria-label={t('tabs')} style={styles.tabs}>
        {TAB_NAMES.map((name, index) => {
          const tone = index === state.index ? 'accent' : 'quiet';
          return (
            <Touchable
              key={name}
              role="tab"
              aria-label={t(name)}
              aria-selected={index === state.index}
              onPress={() => navigation.navigate(name)}
              style={styles.tab}
            >
              <View style={styles.icon}>
                <Icon name={TAB_ICONS[name]} tone={tone} size={size.iconLarge - 2} />
              </View>
              <Text
                variant="axis"
                tone={tone}
                numberOfLines={1}
                maxFontSizeMultiplier={1.3}
                style={styles.label}
              >
                {t(name)}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1 },
  tabs: { flexDirection: 'row' },
  tab: { flex: 1, minHeight: size.tabBar, alignItems: 'center', paddingTop: space.xs + 2, gap: 2 },
  icon: { height: PILL.height, justifyContent: 'center' },
  label: { fontWeight: '600' },
  pill: { position: 'absolute', top: space.xs + 2, left: 0, borderRadius: radius.pill, ...PILL },
});
