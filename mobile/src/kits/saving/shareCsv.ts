import { showToast } from '@/components/ui/toast';
import { shareTextFile } from '@/services/files';
import { t } from './strings';

/** Shares `name`.csv, and says so where that fails. */
export async function shareCsv(name: string, write: () => string): Promise<void> {
  try {
    await shareTextFile({ name: `${name}.csv`, mimeType: 'text/csv', text: write() });
  } catch {
    showToast({ message: t('notShared'), important: true });
  }
}
