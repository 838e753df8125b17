import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { duration, radius, size, space } from '@/constants/tokens';

export interface Toast {
  message: string;
  action?: { label: string; onPress: () => void };
  /** Stays as long as one with an action, for words that must not be missed. */
  important?: boolean;
}

export function ToastBar({ toast, onDismiss }: { toast: Toast; onDismiss: () => void }): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <Snackbar
      visible
      testID="toast"
      onDismiss={onDismiss}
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
