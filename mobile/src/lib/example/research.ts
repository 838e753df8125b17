import type { AnalysisKind, Setup } from '../records/analysis';
import type { BacktestPlan, Mix } from '../records/backtestParams';
import type { Change } from '../records/collections';
import { roundToTotal } from '../rounding';
import { castOf } from './cast';
import { FEE, OPENING_MONTHS, type Story } from './story';

/** The second asset, usually bonds, falls less. */
const shockOf = (index: number): number => (index === 1 ? -5 : -30);

function mixesOf({ target: { name, items }, say }: Story): Mix[] {
  const even = roundToTotal(
    items.map(() => 100 / items.length),
    2,
    100,
  );
  const largest = items[0]!.symbol;
  return [
    { name, assets: items },
    {
      name: say('evenMix'),
      assets: items.map(({ symbol }, at) => ({ symbol, weightPct: String(even[at]) })),
    },
    { name: largest, assets: [{ symbol: largest, weightPct: '100' }] },
  ];
}

/** One for each analysis, so that each opens with something to show. */
function setupsOf(story: Story): Setup[] {
  const { cast, target, saving, now, say } = story;
  const named = <Kind extends AnalysisKind>(kind: Kind): Omit<Setup, 'kind' | 'params'> & { kind: Kind } => ({
    kind,
    id: `example-${kind}`,
    name: say(kind),
    updatedAt: now,
  });
  const plan: BacktestPlan = {
    startDate: target.startDate,
    endDate: cast.end,
    capital: String(OPENING_MONTHS * saving),
    benchmark: target.items[0]!.symbol,
    feePct: '0.1',
    slippageBps: '5',
    rebalancePeriod: 'yearly',
    deposit: { amount: String(saving), period: 'monthly' },
  };
  const assumptions = target.items.map(({ symbol }, at) => ({ symbol, shockPct: shockOf(at), growthPct: 5 }));
  return [
    { ...named('backtest'), params: { ...plan, assets: target.items } },
    { ...named('comparison'), params: { ...plan, mixes: mixesOf(story) } },
    { ...named('rebalance'), params: { targetId: target.id, constraint: 'none', fee: FEE, adjustments: [] } },
    { ...named('scenario'), params: { targetId: target.id, years: 3, assumptions } },
  ];
}

/** All that is not a dated row: the strategy, a watchlist and the setups. */
export function researchRecords(story: Story): Change {
  const { cast, target, now, say } = story;
  const watchlist = { id: 'example-watchlist', name: say('watchlist'), order: 0, createdAt: now };
  const watchItems = castOf(cast).map(({ symbol }, order) => ({
    id: `example-${symbol}`,
    watchlistId: watchlist.id,
    symbol,
    order,
    favorite: order === 0,
  }));
  return { put: { watchlists: [watchlist], watchItems, targets: [target], setups: setupsOf(story) } };
}
