import { writeCsv } from '@stock-research/market/csv';
import type { Action } from '@/components/ui/Button';
import { showToast } from '@/components/ui/toast';
import { contributionSheet, dailySheet, tradeSheet } from '@/lib/backtest/sheets';
import type { BacktestResult } from '@/lib/backtest/types';
import { shareTextFile } from '@/services/files';
import { t } from './strings';

const SHEETS = { values: dailySheet, contributions: contributionSheet, trades: tradeSheet };

export function exportAction(result: BacktestResult, sheet: keyof typeof SHEETS): Action {
  async function share(): Promise<void> {
    const name = `backtest-${sheet}-${result.days[0]}-${result.days[result.days.length - 1]}.csv`;
    try {
      await shareTextFile({ name, mimeType: 'text/csv', text: writeCsv(SHEETS[sheet](result)) });
    } catch {
      showToast({ message: t('exportFailed'), important: true });
    }
  }
  return { label: t('exportCsv'), icon: 'download', onPress: share };
}
