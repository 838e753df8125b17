import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { duration, radius, size, space } from '@/constants/tokens';

interface Toast {
  message: string;
  action?: { label: string; onPress: () => void };
  /** Stays as long as one with an action, for words that must not be missed. */
  important?: boolean;
}

const useLatestToast = create<{ toast: Toast | null; serial: number }>(() => ({ toast: null, serial: 0 }));

export function showToast(toast: Toast): void {
  useLatestToast.setState(({ serial }) => ({ toast, serial: serial + 1 }));
}

export function ToastHost(): ReactElement | null {
  const { toast, serial } = useLatestToast();
  const insets = useSafeAreaInsets();
  if (!toast) return null;

  // An action may show a toast of its own, which the dismissal of this one must leave alone.
  function dismiss(): void {
    if (useLatestToast.getState().serial === serial) useLatestToast.setState({ toast: null });
  }
  return (
    <Snackbar
      key={serial}
      visible
      testID="toast"
      onDismiss={dismiss}
      action={toast.action}
      duration={toast.action || toast.important ? duration.toastWithAction : duration.toast}
      wrapperStyle={[styles.wrapper, { top: insets.top }]}
      style={styles.toast}
    >
      {toast.message}
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  // Over the header's title, the one place where it hides no add button, footer or keyboard.
  wrapper: { bottom: 'auto', alignItems: 'center', paddingBottom: 0 },
  toast: {
    borderRadius: radius.card,
    maxWidth: size.sheet,
    marginHorizontal: size.touch + space.xs,
    marginTop: space.xs,
  },
});
