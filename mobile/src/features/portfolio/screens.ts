import type { ScreenTable } from '@/constants/routes';

export const portfolioScreens = {} satisfies ScreenTable;
