import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { Animated, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { duration, radius, size, space } from '@/constants/tokens';
import { NATIVE_DRIVER, useMotion } from '@/hooks/useMotion';
import { useIsWide } from '@/hooks/useIsWide';
import { useOpenForm } from '@/store/records';
import { t } from '../strings';
import { IconButton, type Action } from './Button';
import { confirmDiscard } from './confirm';
import { ExampleBadge } from './ExampleMark';
import type { Glyph } from './Icon';
import { Inline } from './layout';
import { ListRow } from './ListRow';
import { Overlay } from './Overlay';
import { Text } from './Text';
import { usePalette } from './theme';
import { ToastSlot } from './toast';

export interface SheetProps {
  title: string;
  onClose: () => void;
  /** Asks before closing, because typed text would be lost. */
  dirty?: boolean;
  /** Stays in view above the keyboard. */
  footer?: ReactNode;
  /** Full height, so that a list which grows and shrinks does not move the sheet. */
  tall?: boolean;
  children: ReactNode;
}

/** Open while it is rendered. */
export function Sheet(props: SheetProps): ReactElement {
  useOpenForm();
  async function close(): Promise<void> {
    if (!props.dirty || (await confirmDiscard())) props.onClose();
  }
  return (
    <Overlay label={props.title} onDismiss={close}>
      <Panel {...props} onClose={close} />
    </Overlay>
  );
}

function Panel({ title, onClose, footer, tall, children }: SheetProps): ReactElement {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const wide = useIsWide();
  const moves = useMotion();
  const [offset] = useState(() => new Animated.Value(moves ? space.xl * 2 : 0));
  useEffect(() => {
    Animated.timing(offset, {
      toValue: 0,
      duration: duration.transition,
      useNativeDriver: NATIVE_DRIVER,
    }).start();
  }, [offset]);

  const surface = {
    backgroundColor: palette.card,
    paddingBottom: insets.bottom,
    transform: [{ translateY: offset }],
  };
  return (
    <View style={[styles.backdrop, { backgroundColor: palette.backdrop }]}>
      <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
      <View style={[styles.frame, wide && styles.centred, { paddingTop: insets.top + space.lg }]}>
        {/* Either way the toast takes its room where no control has to move for it. */}
        {!tall && <ToastSlot />}
        <Animated.View style={[styles.panel, wide && styles.floating, tall && styles.tall, surface]}>
          <Inline style={styles.header}>
            <Text variant="title" role="heading" aria-level={2} numberOfLines={2} style={styles.title}>
              {title}
            </Text>
            <ExampleBadge />
            <IconButton icon="close" tone="quiet" label={t('close')} onPress={onClose} />
          </Inline>
          <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
          {tall && <ToastSlot />}
          {footer && <View style={[styles.footer, { borderColor: palette.border }]}>{footer}</View>}
        </Animated.View>
      </View>
    </View>
  );
}

export interface MenuItem extends Action {
  icon: Glyph;
  detail?: string;
  danger?: boolean;
}

/** A sheet of things to do. It closes before the chosen one runs. */
export function Menu(props: {
  title: string;
  items: readonly MenuItem[];
  onClose: () => void;
}): ReactElement {
  const { title, items, onClose } = props;
  return (
    <Sheet title={title} onClose={onClose}>
      <View style={styles.menu}>
        {items
          .filter((item) => !item.disabled)
          .map(({ label, icon, detail, danger, onPress }) => (
            <ListRow
              key={label}
              bare
              title={label}
              detail={detail}
              icon={icon}
              iconTone={danger ? 'loss' : 'accent'}
              onPress={() => {
                onClose();
                onPress();
              }}
            />
          ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1 },
  frame: { flex: 1, justifyContent: 'flex-end', alignItems: 'center', pointerEvents: 'box-none' },
  centred: { justifyContent: 'center', paddingBottom: space.lg },
  panel: {
    width: '100%',
    maxWidth: size.sheet,
    flexShrink: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  floating: { borderRadius: radius.sheet },
  tall: { flexGrow: 1 },
  header: { minHeight: size.header, paddingLeft: space.md, paddingRight: space.xs, paddingTop: space.xs },
  title: { flex: 1 },
  content: { padding: space.md, paddingTop: space.xs, gap: space.md },
  footer: { padding: space.md, paddingVertical: space.snug, gap: space.sm, borderTopWidth: 1 },
  menu: { marginHorizontal: -space.snug },
});
