import type { ScreenTable } from '@/constants/routes';

export const learnScreens = {} satisfies ScreenTable;
