import { useLayoutEffect, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { create } from 'zustand';
import { duration, size } from '@/constants/tokens';

interface Spot {
  left: number;
  top: number;
}

const useGuardedSpot = create<Spot | null>(() => null);
let lastTapped: Spot | null = null;
let timer: ReturnType<typeof setTimeout> | undefined;

function ignoreSecondTap(): void {
  useGuardedSpot.setState(lastTapped, true);
  clearTimeout(timer);
  timer = setTimeout(() => useGuardedSpot.setState(null, true), duration.doubleTap);
}

/**
 * For whatever puts new controls under the finger, both as it appears and as it goes: the second tap of a
 * double tap then does nothing. A tap elsewhere goes through at once.
 */
export function useIgnoreSecondTap(): void {
  useLayoutEffect(() => {
    ignoreSecondTap();
    return ignoreSecondTap;
  }, []);
}

function noteTap({ nativeEvent }: GestureResponderEvent): boolean {
  lastTapped = { left: nativeEvent.pageX - size.doubleTap / 2, top: nativeEvent.pageY - size.doubleTap / 2 };
  return false;
}

/** Each tap that it takes starts its time again, so a third and a fourth do nothing either. */
function Patch(): ReactElement | null {
  const spot = useGuardedSpot();
  return (
    spot && (
      <View
        testID="second-tap-guard"
        collapsable={false}
        style={[styles.patch, spot]}
        onStartShouldSetResponder={() => true}
        onResponderGrant={ignoreSecondTap}
      />
    )
  );
}

/** Wraps the whole window, to lay an unseen patch over the last tap for `useIgnoreSecondTap`. */
export function SecondTapGuard({ children }: { children: ReactNode }): ReactElement {
  return (
    <View style={styles.fill} onStartShouldSetResponderCapture={noteTap}>
      {children}
      <Patch />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  patch: { position: 'absolute', width: size.doubleTap, height: size.doubleTap, userSelect: 'none' },
});
