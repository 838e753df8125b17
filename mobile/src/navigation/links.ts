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

const PAGE_PATHS: Record<PageName, string> = {
  Stock: 'stock/:symbol',
  Watchlists: 'watchlists',
  Learn: 'learn',
  Article: 'learn/:slug',
  Calendars: 'calendars',
  Holdings: 'holdings',
  Holding: 'holdings/:symbol',
  History: 'history',
  Transaction: 'history/:id',
  LedgerImport: 'import',
  Order: 'order',
  LedgerEntry: 'entry/:type(deposit|withdraw|dividend|split|reset)',
  Backtest: 'backtest',
  BacktestResults: 'backtest/results',
  Rebalance: 'rebalance',
  Scenario: 'scenario',
  Tax: 'tax',
  Setups: 'setups',
  CompareSetup: 'setups/:id',
  Reports: 'reports',
  Report: 'reports/:id',
  Strategy: 'strategy/:id',
  StrategyEditor: 'strategy-editor',
  TrackerEntry: 'strategy/:targetId/entry',
  Backup: 'backup',
  Privacy: 'privacy-policy',
};

export const PAGE_NAMES = Object.keys(PAGE_PATHS) as PageName[];

/** These open over the page that was showing. */
export const SHEET_NAMES: readonly string[] = ['Order', 'LedgerEntry', 'TrackerEntry'] satisfies PageName[];

const pages = PAGE_NAMES.map((name) => [
  name,
  { path: PAGE_PATHS[name], parse: { symbol: normalizeSymbol } },
]);

export const linking: LinkingOptions<RouteParams> = {
  prefixes: [createURL('/')],
  config: {
    initialRouteName: 'Tabs',
    screens: { Tabs: { screens: TAB_PATHS }, ...Object.fromEntries(pages) },
  },
};
