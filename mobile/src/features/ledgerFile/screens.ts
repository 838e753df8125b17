import type { ScreenTable } from '@/constants/routes';

export const ledgerFileScreens = {} satisfies ScreenTable;
