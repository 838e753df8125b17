import type { ScreenTable } from '@/constants/routes';
import { TrackerEntryScreen } from './entry/TrackerEntryScreen';
import { StrategyScreen } from './strategy/StrategyScreen';
import { StrategyEditorScreen } from './StrategyEditorScreen';
import { TrackerScreen } from './TrackerScreen';

export const trackerScreens = {
  Tracker: () => TrackerScreen,
  Strategy: () => StrategyScreen,
  StrategyEditor: () => StrategyEditorScreen,
  TrackerEntry: () => TrackerEntryScreen,
} satisfies ScreenTable;
