import type { ScreenTable } from '@/constants/routes';
import { analyticsScreens } from '@/features/analytics/screens';
import { backtestScreens } from '@/features/backtest/screens';
import { calendarsScreens } from '@/features/calendars/screens';
import { historyScreens } from '@/features/history/screens';
import { learnScreens } from '@/features/learn/screens';
import { ledgerFileScreens } from '@/features/ledgerFile/screens';
import { moreScreens } from '@/features/more/screens';
import { orderScreens } from '@/features/order/screens';
import { portfolioScreens } from '@/features/portfolio/screens';
import { researchScreens } from '@/features/research/screens';
import { trackerScreens } from '@/features/tracker/screens';

export const laterScreens: ScreenTable = {
  ...analyticsScreens,
  ...backtestScreens,
  ...calendarsScreens,
  ...historyScreens,
  ...learnScreens,
  ...ledgerFileScreens,
  ...moreScreens,
  ...orderScreens,
  ...portfolioScreens,
  ...researchScreens,
  ...trackerScreens,
};
