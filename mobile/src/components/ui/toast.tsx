import { useIsFocused } from '@react-navigation/native';
import { use, type ReactElement } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { create } from 'zustand';
import { duration, radius, size, space } from '@/constants/tokens';
import { OverlayId, useOpenOverlays } from './Overlay';

interface Toast {
  message: string;
  action?: { label: string; onPress: () => void };
  /** Stays as long as one with an action, for words that must not be missed. */
  important?: boolean;
}

interface Shown extends Toast {
  /** The overlays that were open when it was raised. One that opens later lies over it. */
  overlays: readonly string[];
}

const useShown = create<Shown | null>(() => null);
let timer: ReturnType<typeof setTimeout> | undefined;

// An action may show a toast of its own, which the dismissal of its own toast must leave alone.
function dismiss(toast: Shown): void {
  if (useShown.getState() === toast) useShown.setState(null, true);
}

export function showToast(toast: Toast): void {
  const shown = { ...toast, overlays: useOpenOverlays.getState() };
  useShown.setState(shown, true);
  clearTimeout(timer);
  timer = setTimeout(
    () => dismiss(shown),
    toast.action || toast.important ? duration.toastWithAction : duration.toast,
  );
}

/** Where a page or a sheet shows toasts. A toast takes room of its own there, so it covers nothing. */
export function ToastSlot({ style }: { style?: ViewStyle }): ReactElement | null {
  const toast = useShown();
  const here = use(OverlayId);
  const belongsHere = useOpenOverlays((ids) => ids.findLast((id) => toast?.overlays.includes(id)) === here);
  if (!useIsFocused() || !toast || !belongsHere) return null;
  return (
    <Snackbar
      visible
      testID="toast"
      onDismiss={() => dismiss(toast)}
      action={toast.action}
      duration={Infinity}
      wrapperStyle={[styles.slot, style]}
      style={styles.toast}
    >
      {toast.message}
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  slot: { position: 'relative', alignItems: 'center', paddingHorizontal: space.md, paddingBottom: 0 },
  toast: { borderRadius: radius.card, width: '100%', maxWidth: size.sheet, marginHorizontal: 0 },
});
