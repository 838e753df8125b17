import type { ScreenTable } from '@/constants/routes';
import { LedgerEntryScreen } from './LedgerEntryScreen';
import { TransactionScreen } from './TransactionScreen';

export const historyScreens = {
  Transaction: () => TransactionScreen,
  LedgerEntry: () => LedgerEntryScreen,
} satisfies ScreenTable;
