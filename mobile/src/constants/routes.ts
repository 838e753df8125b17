import type { Day } from '@stock-research/market/day';
import type { AnalysisKind } from '@/lib/records/analysis';
import type { TrackerEntry } from '@/lib/records/trackerEntry';
import { ENTRY_TYPES, type TransactionType } from '@/lib/records/transactionTypes';

export const TAB_NAMES = ['Research', 'Portfolio', 'Analytics', 'Tracker', 'More'] as const;
export type TabName = (typeof TAB_NAMES)[number];

export const tabPath = (tab: TabName): string => tab.toLowerCase();

interface Page<Params> {
  tab: TabName;
  path: string;
  /** A sheet opens over the page that was showing. */
  kind: 'page' | 'sheet';
  /** Never set: it carries the type. */
  params?: [Params];
}

function page<Params = undefined>(tab: TabName, path: string, kind: 'page' | 'sheet' = 'page'): Page<Params> {
  return { tab, path, kind };
}

type RepeatParams = Partial<Record<'id' | 'side' | 'symbol' | 'amount' | 'qty' | 'fee' | 'from', string>>;

interface EntryParams {
  type: Exclude<TransactionType, 'buy' | 'sell'>;
  editId?: string;
  symbol?: string;
  date?: Day;
  amount?: string;
  ratio?: string;
  /** Of the reported dividend that the entry answers. */
  exDate?: Day;
}

export const TARGET_USERS = ['Rebalance', 'Scenario'] as const;
export type TargetUser = (typeof TARGET_USERS)[number];

/** Every screen above the tabs. Parameters are plain text, so that each screen can be a link. */
export const PAGES = {
  Stock: page<{ symbol: string }>('Research', 'stock/:symbol'),
  Watchlists: page<{ id?: string } | undefined>('Research', 'watchlists'),
  Learn: page('Research', 'learn'),
  Article: page<{ slug: string }>('Research', 'learn/:slug'),
  Calendars: page('Research', 'calendars'),

  Performance: page('Portfolio', 'performance'),
  Holdings: page('Portfolio', 'holdings'),
  Holding: page<{ symbol: string }>('Portfolio', 'holdings/:symbol'),
  History: page<{ symbol?: string } | undefined>('Portfolio', 'history'),
  Transaction: page<{ id: string }>('Portfolio', 'history/:id'),
  Dividends: page('Portfolio', 'dividends'),
  LedgerImport: page('Portfolio', 'import'),
  Example: page('Portfolio', 'example', 'sheet'),
  Order: page<{ symbol?: string; side?: 'buy' | 'sell'; editId?: string } | undefined>(
    'Portfolio',
    'order',
    'sheet',
  ),
  /** With `id`, the dates since that repeat stopped. The rest prefills a new one. */
  Repeat: page<RepeatParams | undefined>('Portfolio', 'repeat'),
  LedgerEntry: page<EntryParams>('Portfolio', `entry/:type(${ENTRY_TYPES.join('|')})`, 'sheet'),
  /** `price` is what a share cost on `date`. Without it, `date` is a jump in the closes that was a split. */
  Splits: page<{ symbol: string; date?: Day; price?: string }>('Portfolio', 'splits/:symbol', 'sheet'),

  Backtest: page('Analytics', 'backtest'),
  BacktestResults: page('Analytics', 'backtest/results'),
  Comparison: page('Analytics', 'comparison'),
  ComparisonResults: page('Analytics', 'comparison/results'),
  Rebalance: page<{ targetId?: string } | undefined>('Analytics', 'rebalance'),
  Scenario: page<{ targetId?: string } | undefined>('Analytics', 'scenario'),
  Tax: page('Analytics', 'tax'),
  Setups: page<{ kind?: AnalysisKind } | undefined>('Analytics', 'setups'),
  CompareSetup: page<{ id: string }>('Analytics', 'setups/:id'),
  Reports: page('Analytics', 'reports'),
  Report: page<{ id: string }>('Analytics', 'reports/:id'),

  Strategy: page<{ id: string }>('Tracker', 'strategy/:id'),
  /**
   * `weights` prefills a new strategy, as `SPY:60,AGG:40`, and `backtest` has its run's figures as JSON.
   * Once saved, it is chosen on the page `returnTo`.
   */
  StrategyEditor: page<
    { id?: string; name?: string; weights?: string; backtest?: string; returnTo?: TargetUser } | undefined
  >('Tracker', 'strategy-editor'),
  TrackerEntry: page<{ targetId: string; type?: TrackerEntry['type']; editId?: string }>(
    'Tracker',
    'strategy/:targetId/entry',
    'sheet',
  ),

  Backup: page('More', 'backup'),
  Changes: page('More', 'changes'),
  Privacy: page('More', 'privacy-policy'),
};

export type PageName = keyof typeof PAGES;
export const PAGE_NAMES = Object.keys(PAGES) as PageName[];

export type RouteParams = { Tabs: { screen: TabName } | undefined } & {
  [Name in PageName]: NonNullable<(typeof PAGES)[Name]['params']>[0];
};

export interface ScreenProps<Name extends PageName> {
  route: { params: RouteParams[Name] };
}

export const isSheet = (name: string): boolean => PAGES[name as PageName]?.kind === 'sheet';
