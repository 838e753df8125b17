import { useEffect, useState, type ReactElement } from 'react';
import { Keyboard, View, type ViewProps } from 'react-native';

/** Android has only the last two. */
const EVENTS = ['keyboardWillShow', 'keyboardWillHide', 'keyboardDidShow', 'keyboardDidHide'] as const;

/**
 * A view from the top of the window, padded by as much of it as the keyboard covers.
 * React Native's `KeyboardAvoidingView` misses a keyboard that was up before it mounted.
 */
export function AboveKeyboard({ style, ...view }: ViewProps): ReactElement {
  const [height, setHeight] = useState(0);
  const [keyboardTop, setKeyboardTop] = useState(() => Keyboard.metrics()?.screenY);
  useEffect(() => {
    const subscriptions = EVENTS.map((name) =>
      Keyboard.addListener(name, (event) => {
        if (name.includes('Will')) Keyboard.scheduleLayoutAnimation(event);
        setKeyboardTop(name.endsWith('Show') ? event.endCoordinates.screenY : undefined);
      }),
    );
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);

  // With "Prefer Cross-Fade Transitions", iOS reports a top of 0 for a keyboard that has gone.
  const paddingBottom = keyboardTop ? Math.max(0, height - keyboardTop) : 0;
  return (
    <View
      testID="above-keyboard"
      {...view}
      style={[style, { paddingBottom }]}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
    />
  );
}
