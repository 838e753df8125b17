import type { ScreenTable } from '@/constants/routes';
import { BackupScreen } from '../backup/BackupScreen';
import { MoreScreen } from './MoreScreen';
import { PrivacyScreen } from './PrivacyScreen';

export const moreScreens = {
  More: () => MoreScreen,
  Backup: () => BackupScreen,
  Privacy: () => PrivacyScreen,
} satisfies ScreenTable;
