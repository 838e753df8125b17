import type { ReactElement } from 'react';
import type { PageName, ScreenProps, TabName } from '@/constants/routes';
import { AnalyticsScreen } from '@/features/analytics/AnalyticsScreen';
import { BacktestScreen, ComparisonScreen } from '@/features/backtest/PlanScreen';
import { BacktestResultsScreen, ComparisonResultsScreen } from '@/features/backtest/ResultsScreen';
import { BackupScreen } from '@/features/backup/BackupScreen';
import { CalendarsScreen } from '@/features/calendars/CalendarsScreen';
import { ChangesScreen } from '@/features/changes/ChangesScreen';
import { ReportedDividendsScreen } from '@/features/dividends/ReportedDividendsScreen';
import { ExampleScreen } from '@/features/example/ExampleScreen';
import { HistoryScreen } from '@/features/history/HistoryScreen';
import { LedgerEntryScreen } from '@/features/history/LedgerEntryScreen';
import { TransactionScreen } from '@/features/history/TransactionScreen';
import { ArticleScreen } from '@/features/learn/ArticleScreen';
import { LearnScreen } from '@/features/learn/LearnScreen';
import { LedgerImportScreen } from '@/features/ledgerFile/LedgerImportScreen';
import { MoreScreen } from '@/features/more/MoreScreen';
import { PrivacyScreen } from '@/features/more/PrivacyScreen';
import { OrderScreen } from '@/features/order/OrderScreen';
import { PerformanceScreen } from '@/features/performance/PerformanceScreen';
import { AllocationRing } from '@/features/portfolio/AllocationRing';
import type { PortfolioCharts } from '@/features/portfolio/charts';
import { PositionScreen } from '@/features/portfolio/PositionScreen';
import { PositionsScreen } from '@/features/portfolio/PositionsScreen';
import { ValueChart } from '@/features/portfolio/ValueChart';
import { RebalanceScreen } from '@/features/rebalance/RebalanceScreen';
import { RepeatScreen } from '@/features/repeat/RepeatScreen';
import { ReportScreen } from '@/features/reports/ReportScreen';
import { ReportsScreen } from '@/features/reports/ReportsScreen';
import { ResearchScreen } from '@/features/research/ResearchScreen';
import { StockScreen } from '@/features/research/stock/StockScreen';
import { WatchlistsScreen } from '@/features/research/watchlists/WatchlistsScreen';
import { ScenarioScreen } from '@/features/scenario/ScenarioScreen';
import { CompareSetupScreen } from '@/features/setups/CompareSetupScreen';
import { SetupsScreen } from '@/features/setups/SetupsScreen';
import { SplitsScreen } from '@/features/splits/SplitsScreen';
import { TaxScreen } from '@/features/tax/TaxScreen';
import { StrategyEditorScreen } from '@/features/tracker/StrategyEditorScreen';
import { TrackerScreen } from '@/features/tracker/TrackerScreen';
import { TrackerEntryScreen } from '@/features/tracker/entry/TrackerEntryScreen';
import { StrategyScreen } from '@/features/tracker/strategy/StrategyScreen';
import { LedgerWatcher } from '@/kits/ledgerChange/LedgerWatcher';
import { ANALYSES, REPORTABLES } from './analyses';

export type ScreenTable = Record<Exclude<TabName, 'Portfolio'> | 'Watcher', () => ReactElement> & {
  [Name in PageName]: (props: ScreenProps<Name>) => ReactElement;
} & PortfolioCharts;

/** Every screen but the first, that one's charts, and the watcher that runs behind them. Each is a function, so that its code runs when it is first opened. */
export const laterScreens: ScreenTable = {
  Watcher: () => <LedgerWatcher />,
  ValueChart: (props) => <ValueChart {...props} />,
  AllocationRing: (props) => <AllocationRing {...props} />,
  Dividends: () => <ReportedDividendsScreen />,
  Analytics: () => <AnalyticsScreen analyses={ANALYSES} />,
  Rebalance: () => <RebalanceScreen />,
  Scenario: () => <ScenarioScreen />,
  Tax: () => <TaxScreen />,
  Setups: (props) => <SetupsScreen {...props} analyses={ANALYSES} />,
  CompareSetup: (props) => <CompareSetupScreen {...props} analyses={ANALYSES} />,
  Reports: () => <ReportsScreen reportables={REPORTABLES} />,
  Report: (props) => <ReportScreen {...props} reportables={REPORTABLES} />,
  Backtest: () => <BacktestScreen />,
  BacktestResults: () => <BacktestResultsScreen />,
  Comparison: () => <ComparisonScreen />,
  ComparisonResults: () => <ComparisonResultsScreen />,
  Calendars: () => <CalendarsScreen />,
  History: (props) => <HistoryScreen {...props} />,
  Transaction: (props) => <TransactionScreen {...props} />,
  LedgerEntry: (props) => <LedgerEntryScreen {...props} />,
  Learn: () => <LearnScreen />,
  Article: (props) => <ArticleScreen {...props} />,
  LedgerImport: () => <LedgerImportScreen />,
  Example: () => <ExampleScreen analyses={ANALYSES} />,
  More: () => <MoreScreen />,
  Backup: () => <BackupScreen />,
  Changes: () => <ChangesScreen />,
  Privacy: () => <PrivacyScreen />,
  Order: (props) => <OrderScreen {...props} />,
  Repeat: (props) => <RepeatScreen {...props} />,
  Splits: (props) => <SplitsScreen {...props} />,
  Performance: () => <PerformanceScreen />,
  Holdings: () => <PositionsScreen />,
  Holding: (props) => <PositionScreen {...props} />,
  Research: () => <ResearchScreen />,
  Stock: (props) => <StockScreen {...props} />,
  Watchlists: (props) => <WatchlistsScreen {...props} />,
  Tracker: () => <TrackerScreen />,
  Strategy: (props) => <StrategyScreen {...props} />,
  StrategyEditor: (props) => <StrategyEditorScreen {...props} />,
  TrackerEntry: (props) => <TrackerEntryScreen {...props} />,
};
