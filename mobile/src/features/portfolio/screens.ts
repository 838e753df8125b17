import type { ScreenTable } from '@/constants/routes';
import { PositionScreen } from './PositionScreen';
import { PositionsScreen } from './PositionsScreen';

export const portfolioScreens = {
  Holdings: () => PositionsScreen,
  Holding: () => PositionScreen,
} satisfies ScreenTable;
