import { writeCsv } from '@stock-research/market/csv';
import type { Action } from '@/components/ui/Button';
import { showToast } from '@/components/ui/toast';
import { shareTextFile } from '@/services/files';
import { t } from './strings';

/** Shares rows, header first, as `name`.csv. */
export function exportAction(name: string, rows: () => string[][]): Action {
  async function share(): Promise<void> {
    try {
      await shareTextFile({ name: `${name}.csv`, mimeType: 'text/csv', text: writeCsv(rows()) });
    } catch {
      showToast({ message: t('exportFailed'), important: true });
    }
  }
  return { label: t('exportCsv'), icon: 'download', onPress: share };
}
