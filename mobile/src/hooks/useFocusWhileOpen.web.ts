import { useEffect, useRef, useState, type RefObject } from 'react';
import type { View } from 'react-native';

/** Moves the keyboard into the view when it appears, and back to where it was afterwards. */
export function useFocusWhileOpen(): RefObject<View | null> {
  const ref = useRef<View>(null);
  const [opener] = useState(() => document.activeElement as HTMLElement | null);
  useEffect(() => {
    const element = ref.current as unknown as HTMLElement;
    if (!element.contains(document.activeElement)) element.focus();
    return () => {
      // The opener is inert until the next frame.
      requestAnimationFrame(() => {
        if (document.activeElement === document.body) opener?.focus({ preventScroll: true });
      });
    };
  }, [opener]);
  return ref;
}
