import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';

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
