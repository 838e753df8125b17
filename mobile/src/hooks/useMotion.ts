import { AccessibilityInfo, Platform } from 'react-native';
import { create } from 'zustand';

export const NATIVE_DRIVER = Platform.OS !== 'web';

/** False when the user has asked the device for reduced motion. */
export const useMotion = create<boolean>((set) => {
  const follow = (reduced: boolean): void => set(!reduced, true);
  void AccessibilityInfo.isReduceMotionEnabled().then(follow);
  AccessibilityInfo.addEventListener('reduceMotionChanged', follow);
  return true;
});
