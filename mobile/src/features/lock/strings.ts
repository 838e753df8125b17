import { defineStrings } from '@/services/strings';

export const t = defineStrings('lock', {
  appName: 'Stock Research',
  locked: 'Stock Research is locked',
  how: 'Use your face, fingerprint or device passcode.',
  unlock: 'Unlock',
  unlockPrompt: 'Unlock Stock Research',
});
