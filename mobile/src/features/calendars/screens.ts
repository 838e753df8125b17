import type { ScreenTable } from '@/constants/routes';

export const calendarsScreens = {} satisfies ScreenTable;
