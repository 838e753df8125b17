import type { ScreenTable } from '@/constants/routes';
import { LedgerImportScreen } from './LedgerImportScreen';

export const ledgerFileScreens = { LedgerImport: () => LedgerImportScreen } satisfies ScreenTable;
