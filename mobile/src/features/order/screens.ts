import type { ScreenTable } from '@/constants/routes';

export const orderScreens = {} satisfies ScreenTable;
