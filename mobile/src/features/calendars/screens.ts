import type { ScreenTable } from '@/constants/routes';
import { CalendarsScreen } from './CalendarsScreen';

export const calendarsScreens = { Calendars: () => CalendarsScreen } satisfies ScreenTable;
