import type { ScreenTable } from '@/constants/routes';
import { OrderScreen } from './OrderScreen';

export const orderScreens = { Order: () => OrderScreen } satisfies ScreenTable;
