import { requireOptionalNativeModule } from 'expo';
import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import { allowScreenCaptureAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import { Platform } from 'react-native';

export type OwnerCheck = 'passed' | 'failed' | 'noPasscode';

export const DEVICE_CAN_LOCK: boolean = true;

async function hasPasscode(): Promise<boolean> {
  return (await getEnrolledLevelAsync()) !== SecurityLevel.NONE;
}

/** Biometrics, then the device's passcode. Without a passcode the prompt could only fail, so none is shown. */
export async function checkOwner(promptMessage: string): Promise<OwnerCheck> {
  try {
    if (!(await hasPasscode())) return 'noPasscode';
    const { success } = await authenticateAsync({ promptMessage, disableDeviceFallback: false });
    return success ? 'passed' : 'failed';
  } catch {
    return 'failed';
  }
}

/**
 * Android takes the app switcher's picture before a cover can be drawn, so its window is marked secure.
 * That also blocks screenshots. Returns the function that ends it.
 */
export function hideFromAppSwitcher(): (() => void) | undefined {
  if (Platform.OS !== 'android') return undefined;
  void preventScreenCaptureAsync();
  return () => void allowScreenCaptureAsync();
}

/**
 * Nobody can set this clock, and unlike `performance.now` it runs on while the phone sleeps.
 * Null in a build without modules/phone-system.
 */
export function millisSinceBoot(): number | null {
  return requireOptionalNativeModule<{ millisSinceBoot(): number }>('PhoneSystem')?.millisSinceBoot() ?? null;
}
