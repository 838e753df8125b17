import type { ScreenTable } from '@/constants/routes';

export const historyScreens = {} satisfies ScreenTable;
