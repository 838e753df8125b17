import type { LinkingOptions } from '@react-navigation/native';
import { normalizeSymbol } from '@stock-research/market/schemas';
import { createURL } from 'expo-linking';
import type { PageName, RouteParams, TabName } from '@/constants/routes';

const TAB_PATHS: Record<TabName, string> = {
  Research: 'research',
  Portfolio: 'portfolio',
  Analytics: 'analytics',
  Tracker: 'tracker',
  More: 'more',
};

export const PAGES: Record<PageName, { tab: TabName; path: string }> = {
  Stock: { tab: 'Research', path: 'stock/:symbol' },
  Watchlists: { tab: 'Research', path: 'watchlists' },
  Learn: { tab: 'Research', path: 'learn' },
  Article: { tab: 'Research', path: 'learn/:slug' },
  Calendars: { tab: 'Research', path: 'calendars' },
  Holdings: { tab: 'Portfolio', path: 'holdings' },
  Holding: { tab: 'Portfolio', path: 'holdings/:symbol' },
  History: { tab: 'Portfolio', path: 'history' },
  Transaction: { tab: 'Portfolio', path: 'history/:id' },
  LedgerImport: { tab: 'Portfolio', path: 'import' },
  Order: { tab: 'Portfolio', path: 'order' },
  LedgerEntry: { tab: 'Portfolio', path: 'entry/:type(deposit|withdraw|dividend|split|reset)' },
  Backtest: { tab: 'Analytics', path: 'backtest' },
  BacktestResults: { tab: 'Analytics', path: 'backtest/results' },
  Rebalance: { tab: 'Analytics', path: 'rebalance' },
  Scenario: { tab: 'Analytics', path: 'scenario' },
  Tax: { tab: 'Analytics', path: 'tax' },
  Setups: { tab: 'Analytics', path: 'setups' },
  CompareSetup: { tab: 'Analytics', path: 'setups/:id' },
  Reports: { tab: 'Analytics', path: 'reports' },
  Report: { tab: 'Analytics', path: 'reports/:id' },
  Strategy: { tab: 'Tracker', path: 'strategy/:id' },
  StrategyEditor: { tab: 'Tracker', path: 'strategy-editor' },
  TrackerEntry: { tab: 'Tracker', path: 'strategy/:targetId/entry' },
  Backup: { tab: 'More', path: 'backup' },
  Privacy: { tab: 'More', path: 'privacy-policy' },
};

export const PAGE_NAMES = Object.keys(PAGES) as PageName[];

/** These open over the page that was showing. */
export const SHEET_NAMES: readonly string[] = ['Order', 'LedgerEntry', 'TrackerEntry'] satisfies PageName[];

const pages = PAGE_NAMES.map((name) => [
  name,
  { path: PAGES[name].path, parse: { symbol: normalizeSymbol } },
]);

export const linking: LinkingOptions<RouteParams> = {
  prefixes: [createURL('/')],
  config: {
    initialRouteName: 'Tabs',
    screens: { Tabs: { screens: TAB_PATHS }, ...Object.fromEntries(pages) },
  },
};
