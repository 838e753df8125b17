import { NavigationContext, NavigationRouteContext, useIsFocused } from '@react-navigation/native';
import { createContext, use, useId, useLayoutEffect, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { Portal } from 'react-native-paper';
import { create } from 'zustand';
import { useDismissKey } from '@/hooks/useDismissKey';
import { useFocusWhileOpen } from '@/hooks/useFocusWhileOpen';
import { AboveKeyboard } from './AboveKeyboard';
import { useIgnoreSecondTap } from './SecondTapGuard';

/** From the lowest to the topmost. */
export const useOpenOverlays = create<readonly string[]>(() => []);

/** The overlay that a component is in, if any. */
export const OverlayId = createContext<string | undefined>(undefined);

/** Keeps what lies under something else from screen readers and, in a browser, from the keyboard. */
export function unreachable(covered: boolean): ViewProps {
  return covered ? ({ 'aria-hidden': true, inert: true } as ViewProps) : {};
}

/** Wraps the app's screens, which overlays cover. */
export function UnderOverlays({ children }: { children: ReactNode }): ReactElement {
  const covered = useOpenOverlays((ids) => ids.length > 0);
  return (
    <View style={styles.fill} collapsable={false} {...unreachable(covered)}>
      {children}
    </View>
  );
}

interface Props {
  label: string;
  role?: 'dialog' | 'alertdialog';
  onDismiss: () => void;
  children: ReactNode;
}

/** Draws above every screen while its own screen has the focus. Back and Escape dismiss the topmost. */
export function Overlay(props: Props): ReactElement | null {
  const navigation = use(NavigationContext);
  const route = use(NavigationRouteContext);
  if (!useIsFocused()) return null;
  return (
    <Portal>
      <NavigationContext value={navigation}>
        <NavigationRouteContext value={route}>
          <Layer {...props} />
        </NavigationRouteContext>
      </NavigationContext>
    </Portal>
  );
}

function Layer({ label, role = 'dialog', onDismiss, children }: Props): ReactElement {
  const id = useId();
  useLayoutEffect(() => {
    useOpenOverlays.setState((ids) => [...ids, id], true);
    return () => useOpenOverlays.setState((ids) => ids.filter((open) => open !== id), true);
  }, [id]);
  const covered = useOpenOverlays((ids) => ids.includes(id) && ids.at(-1) !== id);
  useIgnoreSecondTap();
  useDismissKey(!covered, onDismiss);
  const ref = useFocusWhileOpen();
  return (
    <View
      ref={ref}
      role={role}
      aria-label={label}
      tabIndex={-1}
      collapsable={false}
      onAccessibilityEscape={onDismiss}
      style={[StyleSheet.absoluteFill, styles.noOutline]}
      {...unreachable(covered)}
    >
      <AboveKeyboard style={styles.fill}>
        <View style={styles.fill}>
          <OverlayId value={id}>{children}</OverlayId>
        </View>
      </AboveKeyboard>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  noOutline: { outlineWidth: 0, outlineStyle: 'solid' },
});
