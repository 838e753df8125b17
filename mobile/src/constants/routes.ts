import type { Day } from '@stock-research/market/day';
import type { ComponentType } from 'react';
import type { Setup } from '@/lib/records/analysis';
import type { TrackerEntry } from '@/lib/records/trackerEntry';

export const TAB_NAMES = ['Research', 'Portfolio', 'Analytics', 'Tracker', 'More'] as const;
export type TabName = (typeof TAB_NAMES)[number];

/** Every screen above the tabs. Parameters are plain text, so that each screen can be a link. */
export type RouteParams = {
  Tabs: { screen: TabName } | undefined;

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

export type PageName = Exclude<keyof RouteParams, 'Tabs'>;

/** A feature's screens. Each is a getter, so that its code runs when it is first opened. */
export type ScreenTable = { [Name in TabName]?: () => ComponentType } & {
  [Name in PageName]?: () => ComponentType<ScreenProps<Name>>;
};
