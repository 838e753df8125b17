import { format } from '@/services/locale';
import { lastBackupAt } from '@/store/wholeStore';
import { t } from './strings';

export function useLastBackupText(): string {
  const madeAt = lastBackupAt.useValue();
  return madeAt ? t('lastBackup', { when: format.moment(madeAt) }) : t('neverBackedUp');
}
