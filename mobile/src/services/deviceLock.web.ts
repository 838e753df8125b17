export const DEVICE_CAN_LOCK = false;

/** A page cannot ask the device who is holding it. */
export async function checkOwner(): Promise<'noPasscode'> {
  return 'noPasscode';
}

export function hideFromAppSwitcher(): undefined {}

export const millisSinceBoot = (): null => null;
