import type { ScreenTable } from '@/constants/routes';

export const moreScreens = {} satisfies ScreenTable;
