import { MAX_BACKUP_BYTES, readBackup, type Backup, type BackupFault } from '@/services/backup';
import { pickTextFile } from '@/services/files';
import { describeRefusal } from '@/kits/saving/describeRefusal';
import { t } from './strings';

/** Both are absent when the user closed the picker. */
export interface BackupChoice {
  backup?: Backup;
  problem?: string;
}

function describeFault(fault: BackupFault): string {
  if (fault.code === 'inconsistent') return t('inconsistent', { reason: describeRefusal(fault.refusal) });
  return t(fault.code, fault);
}

export async function chooseBackup(): Promise<BackupChoice> {
  const file = await pickTextFile({ maxBytes: MAX_BACKUP_BYTES, extensions: ['.json'] });
  if (file.status === 'cancelled') return {};
  if (file.status !== 'picked') return { problem: t(file.status, { megabytes: MAX_BACKUP_BYTES / 1e6 }) };
  const result = readBackup(file.text);
  return result.ok ? { backup: result.backup } : { problem: describeFault(result.fault) };
}
