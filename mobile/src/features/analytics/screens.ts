import type { ScreenTable } from '@/constants/routes';
import { RebalanceScreen } from '../rebalance/RebalanceScreen';
import { ReportScreen } from '../reports/ReportScreen';
import { ReportsScreen } from '../reports/ReportsScreen';
import { ScenarioScreen } from '../scenario/ScenarioScreen';
import { CompareSetupScreen } from '../setups/CompareSetupScreen';
import { SetupsScreen } from '../setups/SetupsScreen';
import { TaxScreen } from '../tax/TaxScreen';
import { AnalyticsScreen } from './AnalyticsScreen';

export const analyticsScreens = {
  Analytics: () => AnalyticsScreen,
  Rebalance: () => RebalanceScreen,
  Scenario: () => ScenarioScreen,
  Tax: () => TaxScreen,
  Setups: () => SetupsScreen,
  CompareSetup: () => CompareSetupScreen,
  Reports: () => ReportsScreen,
  Report: () => ReportScreen,
} satisfies ScreenTable;
