import type { Day } from '@stock-research/market/day';
import type { Settings } from '../records/settings';
import type { Target } from '../records/target';
import type { Cast } from './cast';
import type { Diary } from './diary';

type Phrase =
  | 'strategy'
  | 'watchlist'
  | 'backtest'
  | 'comparison'
  | 'rebalance'
  | 'scenario'
  | 'evenMix'
  | 'opening'
  | 'saving'
  | 'rebalancing'
  | 'outsider'
  | 'plan'
  | 'beforeRebalancing'
  | 'afterRebalancing'
  | 'checkUp'
  | 'pause'
  | 'resume';

export interface Given {
  today: Day;
  now: string;
  sample: boolean;
  /** The investor's theme and tax rates carry over. */
  settings: Settings;
  say: (phrase: Phrase) => string;
}

export interface Story extends Given {
  cast: Cast;
  diary: Diary;
  target: Target;
  /** What is saved each month. */
  saving: number;
}

/** The first deposit, in months of saving. */
export const OPENING_MONTHS = 50;
export const FEE = '1';
