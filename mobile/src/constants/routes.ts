import type { Day } from '@stock-research/market/day';
import type { Setup } from '@/lib/records/analysis';
import type { TrackerEntry } from '@/lib/records/trackerEntry';

export type TabParams = {
  Research: undefined;
  Portfolio: undefined;
  Analytics: undefined;
  Tracker: undefined;
  More: undefined;
};

/** Every screen above the tabs. Parameters are plain text, so that each screen can be a link. */
export type RouteParams = {
  Tabs: { screen: keyof TabParams } | undefined;

  // Research
  Stock: { symbol: string };
  Watchlists: { id?: string } | undefined;
  Learn: undefined;
  Article: { slug: string };
  Calendars: undefined;

  // Portfolio
  Holdings: undefined;
  Holding: { symbol: string };
  History: { symbol?: string } | undefined;
  Transaction: { id: string };
  LedgerImport: undefined;
  Order: { symbol?: string; side?: 'buy' | 'sell'; editId?: string } | undefined;
  LedgerEntry: {
    type: 'deposit' | 'withdraw' | 'dividend' | 'split' | 'reset';
    editId?: string;
    symbol?: string;
    date?: Day;
    amount?: string;
    ratio?: string;
  };

  // Backtest
  Backtest: undefined;
  BacktestResults: undefined;

  // Other analytics
  Rebalance: undefined;
  Scenario: undefined;
  Tax: undefined;
  Setups: { kind?: Setup['kind'] } | undefined;
  CompareSetup: { id: string };
  Reports: undefined;
  Report: { id: string };

  // Tracker
  Strategy: { id: string };
  /** `weights` prefills a new strategy, as `SPY:60,AGG:40`. */
  StrategyEditor: { id?: string; weights?: string } | undefined;
  TrackerEntry: { targetId: string; type?: TrackerEntry['type']; editId?: string };

  // More
  Backup: undefined;
  Privacy: undefined;
};

export interface ScreenProps<Name extends keyof RouteParams> {
  route: { params: RouteParams[Name] };
}
