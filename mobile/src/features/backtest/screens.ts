import type { ScreenTable } from '@/constants/routes';
import { BacktestResultsScreen } from './BacktestResultsScreen';
import { BacktestScreen } from './BacktestScreen';

export const backtestScreens = {
  Backtest: () => BacktestScreen,
  BacktestResults: () => BacktestResultsScreen,
} satisfies ScreenTable;
