import { writeCsv } from '@stock-research/market/csv';
import type { Action } from '@/components/ui/Button';
import { shareCsv } from '@/kits/saving/shareCsv';
import { t } from './strings';

/** Shares rows, header first, as `name`.csv. */
export function exportAction(name: string, rows: () => string[][]): Action {
  return { label: t('exportCsv'), icon: 'download', onPress: () => shareCsv(name, () => writeCsv(rows())) };
}
