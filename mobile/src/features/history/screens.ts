import type { ScreenTable } from '@/constants/routes';
import { HistoryScreen } from './HistoryScreen';
import { LedgerEntryScreen } from './LedgerEntryScreen';
import { TransactionScreen } from './TransactionScreen';

export const historyScreens = {
  History: () => HistoryScreen,
  Transaction: () => TransactionScreen,
  LedgerEntry: () => LedgerEntryScreen,
} satisfies ScreenTable;
