import type { ScreenTable } from '@/constants/routes';
import { ResearchScreen } from './ResearchScreen';
import { StockScreen } from './stock/StockScreen';
import { WatchlistsScreen } from './watchlists/WatchlistsScreen';

export const researchScreens = {
  Research: () => ResearchScreen,
  Stock: () => StockScreen,
  Watchlists: () => WatchlistsScreen,
} satisfies ScreenTable;
