import type { Action } from '@/components/ui/Button';
import { exportAction } from '@/kits/results/exportAction';
import {
  contributionSheet,
  correlationSheet,
  dailySheet,
  startSheet,
  tradeSheet,
} from '@/lib/backtest/sheets';
import type { BacktestResult } from '@/lib/backtest/types';

const SHEETS = {
  values: dailySheet,
  contributions: contributionSheet,
  trades: tradeSheet,
  correlation: correlationSheet,
  starts: startSheet,
};

export function exportSheet(result: BacktestResult, sheet: keyof typeof SHEETS): Action {
  return exportAction(`backtest-${sheet}-${result.days[0]}-${result.days.at(-1)}`, () =>
    SHEETS[sheet](result),
  );
}
