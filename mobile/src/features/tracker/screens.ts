import type { ScreenTable } from '@/constants/routes';

export const trackerScreens = {} satisfies ScreenTable;
