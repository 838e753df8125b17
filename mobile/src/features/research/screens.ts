import type { ScreenTable } from '@/constants/routes';

export const researchScreens = {} satisfies ScreenTable;
