import type { ScreenTable } from '@/constants/routes';

export const backtestScreens = {} satisfies ScreenTable;
