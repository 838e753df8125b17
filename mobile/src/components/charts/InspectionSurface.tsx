import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import { useAnimatedReaction, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { duration } from '@/constants/tokens';
import type { Pixel, SurfaceProps } from './surfaceProps';

/** Press and hold, then drag. The reading stays when the finger lifts, until a tap. */
export function InspectionSurface({
  summary,
  spokenReading,
  onPoint,
  onStep,
  onTap,
  children,
}: SurfaceProps): ReactElement {
  const finger = useSharedValue<Pixel | null>(null);
  useAnimatedReaction(
    () => finger.get(),
    (pixel, before) => {
      if (pixel?.x !== before?.x || pixel?.y !== before?.y) scheduleOnRN(onPoint, pixel);
    },
  );

  function follow(event: Pixel): void {
    'worklet';
    finger.set({ x: Math.round(event.x), y: Math.round(event.y) });
  }
  function release({ x, y }: Pixel): void {
    'worklet';
    finger.set(null);
    if (onTap) scheduleOnRN(onTap, { x, y });
  }
  const hold = Gesture.Pan()
    .withTestId('chart-hold')
    .activateAfterLongPress(duration.longPress)
    .onStart(follow)
    .onUpdate(follow);
  const tap = Gesture.Tap().maxDuration(duration.longPress).onStart(release);

  return (
    <GestureHandlerRootView style={styles.fitContent}>
      <GestureDetector gesture={Gesture.Race(hold, tap)}>
        <View
          accessible
          collapsable={false}
          accessibilityRole="adjustable"
          aria-label={summary}
          aria-valuetext={spokenReading}
          accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
          onAccessibilityAction={({ nativeEvent }) => onStep(nativeEvent.actionName === 'increment' ? 1 : -1)}
        >
          {children}
        </View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ fitContent: { flexGrow: 0 } });
