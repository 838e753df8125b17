import type { ScreenTable } from '@/constants/routes';

export const analyticsScreens = {} satisfies ScreenTable;
