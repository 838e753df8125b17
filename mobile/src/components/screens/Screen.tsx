import { useRoute } from '@react-navigation/native';
import { useLayoutEffect, type ReactElement, type ReactNode, type Ref } from 'react';
import { RefreshControl, ScrollView, StyleSheet, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { TAB_NAMES } from '@/constants/routes';
import { size, space } from '@/constants/tokens';
import { useGo } from '@/hooks/useGo';
import { t } from '../strings';
import { AboveKeyboard } from '../ui/AboveKeyboard';
import { AddButton } from '../ui/AddButton';
import { IconButton, type Action } from '../ui/Button';
import { ExampleBar } from '../ui/ExampleMark';
import type { Glyph } from '../ui/Icon';
import { Text } from '../ui/Text';
import { usePalette } from '../ui/theme';
import { ToastSlot } from '../ui/toast';

export interface FrameProps {
  title: string;
  /** Icon buttons at the right of the header. */
  actions?: readonly (Action & { icon: Glyph })[];
  /** The round floating button. */
  add?: Action;
  /** The same button in the header, for a page whose figures it would cover. */
  headerAdd?: Action;
  /** Stays in view above the keyboard. */
  footer?: ReactNode;
  /** A reading width on wide screens, for forms and prose. */
  narrow?: boolean;
}

function useBottomInset(): number {
  const { name } = useRoute();
  const { bottom } = useSafeAreaInsets();
  return TAB_NAMES.some((tab) => tab === name) ? 0 : bottom;
}

/** The column that content stands in, clear of the floating button and the home bar. */
export function useContentStyle({ narrow, add, footer }: FrameProps): ViewStyle {
  const inset = useBottomInset();
  return {
    width: '100%',
    maxWidth: narrow ? size.form : size.content,
    alignSelf: 'center',
    padding: space.md,
    paddingBottom: space.lg + (add ? size.fab + space.sm : 0) + (footer ? 0 : inset),
  };
}

export function Frame({
  title,
  actions,
  add,
  headerAdd,
  footer,
  narrow,
  children,
}: FrameProps & { children: ReactNode }): ReactElement {
  const { page, card, border } = usePalette();
  const { top } = useSafeAreaInsets();
  const inset = useBottomInset();
  const go = useGo();
  const { name } = useRoute();
  const isTab = TAB_NAMES.some((tab) => tab === name);
  useLayoutEffect(() => go.setOptions({ title }), [go, title]);

  const bottom = footer ? 0 : inset;
  const bar = { backgroundColor: card, borderColor: border };
  return (
    <AboveKeyboard style={[styles.fill, { backgroundColor: page }]}>
      <View style={[styles.header, bar, { paddingTop: top, minHeight: size.header + top }]}>
        {!isTab && <IconButton icon="arrow-left" label={t('back')} onPress={go.goBack} />}
        <Text
          variant="title"
          role="heading"
          numberOfLines={1}
          style={[styles.fill, isTab && styles.tabTitle]}
        >
          {title}
        </Text>
        {actions?.map((action) => (
          <IconButton key={action.label} tone="quiet" {...action} />
        ))}
        {headerAdd && <AddButton inHeader {...headerAdd} />}
      </View>
      <ExampleBar />
      <View role="main" style={styles.fill}>
        {children}
        <ToastSlot style={{ paddingBottom: space.sm + bottom, ...(add && styles.besideAdd) }} />
        {add && (
          <View style={[styles.floating, { bottom: space.md + bottom }]}>
            <AddButton {...add} />
          </View>
        )}
      </View>
      {footer && (
        <View style={[styles.footer, bar, { paddingBottom: space.snug + inset }]}>
          <View style={[styles.footerColumn, { maxWidth: narrow ? size.form : size.content }]}>{footer}</View>
        </View>
      )}
    </AboveKeyboard>
  );
}

interface ScreenOptions extends FrameProps {
  /** Pull to refresh. */
  refresh?: { busy: boolean; onRefresh: () => void };
  scrollRef?: Ref<ScrollView>;
  children: ReactNode;
}

/** A page that scrolls, its children 16 apart. */
export function Screen({ refresh, scrollRef, children, ...frame }: ScreenOptions): ReactElement {
  const column = useContentStyle(frame);
  return (
    <Frame {...frame}>
      <ScrollView
        ref={scrollRef}
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[column, styles.spaced]}
        refreshControl={refresh && <RefreshControl refreshing={refresh.busy} onRefresh={refresh.onRefresh} />}
      >
        {children}
      </ScrollView>
    </Frame>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: space.xs, borderBottomWidth: 1 },
  tabTitle: { marginLeft: space.snug },
  floating: { position: 'absolute', right: space.md },
  besideAdd: { paddingRight: space.md + size.fab + space.sm },
  footer: { borderTopWidth: 1, paddingTop: space.snug, alignItems: 'center' },
  footerColumn: { width: '100%', paddingHorizontal: space.md, gap: space.sm },
  spaced: { gap: space.md },
});
