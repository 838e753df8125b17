import { defineStrings } from '@/services/strings';

export const t = defineStrings('lock', {
  appName: 'Stock Research',
  locked: 'Stock Research is locked',
  how: 'Use your face, fingerprint or device passcode.',
  unlock: 'Unlock',
  unlockPrompt: 'Unlock Stock Research',

  appLock: 'App Lock',
  appLockDetail: 'Asks for your face, fingerprint or passcode on launch and after a minute away.',
  turnOnPrompt: 'Turn on App Lock',
  turnOffPrompt: 'Turn off App Lock',
  noPasscode: 'Set a passcode in your device’s settings first. App Lock relies on it.',
  failed: 'App Lock was not changed, because the device did not confirm it was you.',
  notSaved: 'Not saved. Storage is full.',
  notInBrowser:
    'A browser cannot ask for your fingerprint or passcode, so App Lock works only in the phone app. Anyone who uses this browser profile can see your records.',
});
