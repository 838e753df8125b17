import assert from 'node:assert';
import { createSampleSource } from '@stock-research/backend/sources/sample/sampleSource';
import { indexOnOrBefore } from '@stock-research/market/day';
import { PAGE_NAMES, PAGES, type PageName, TAB_NAMES, tabPath } from '../../mobile/src/constants/routes';
import { busyLedger } from '../../mobile/src/lib/ledger/testing/busyLedger';
import { strategy, weights } from '../../mobile/src/lib/tracker/testing/builders';
import { longLog } from '../../mobile/src/lib/tracker/testing/longLog';

const FUNDS = ['WIDE', 'BOND', 'GOLD', 'INTL', 'TECH', 'SMOL', 'REIT', 'BILL'].map((name) => `${name}.ZZ`);
const createdAt = '2024-01-02T15:00:00.000Z';

/** Twenty years of trades in the sample market's funds, each at that day's close. */
async function fundLedger(count: number, scale: number) {
  const market = createSampleSource();
  const histories = new Map();
  for (const symbol of FUNDS) histories.set(symbol, await market.history({ symbol }));
  return busyLedger(count, FUNDS).map((tx) => {
    if ('amount' in tx) return { ...tx, amount: (Number(tx.amount) * scale).toFixed(2) };
    if (!('qty' in tx)) return tx;
    const { dates, close } = histories.get(tx.symbol);
    const price = close[indexOnOrBefore(dates, tx.date)].toFixed(2);
    return { ...tx, price, qty: String(Number((Number(tx.qty) * scale).toFixed(4))) };
  });
}

/** A well-used app on the sample market, as one change to seed. `scale` multiplies every amount. */
export async function investorRecords({
  transactions = 50,
  entries = 50,
  scale = 1,
  strategies = 1,
  name = 'Core',
} = {}) {
  const items = weights({ 'WIDE.ZZ': 50, 'BOND.ZZ': 25, 'INTL.ZZ': 15, 'GOLD.ZZ': 10 });
  const plan = {
    startDate: '1997-01-02',
    endDate: '2025-12-31',
    capital: String(10_000 * scale),
    benchmark: 'WIDE.ZZ',
    feePct: '0.1',
    slippageBps: '5',
    rebalancePeriod: 'quarterly',
    deposit: null,
  };
  const mixes = [
    { name, assets: items },
    { name: 'Stocks', assets: weights({ 'WIDE.ZZ': 100 }) },
    { name: 'Gold', assets: weights({ 'GOLD.ZZ': 100 }) },
  ];
  const assumptions = FUNDS.map((symbol) => ({ symbol, shockPct: -25, growthPct: 6 }));
  const setups = [
    { id: 'setup', kind: 'backtest', params: { ...plan, assets: items } },
    { id: 'mixes', kind: 'comparison', params: { ...plan, mixes } },
    {
      id: 'moves',
      kind: 'rebalance',
      params: { targetId: 'core', constraint: 'none', fee: '1', adjustments: [] },
    },
    { id: 'shock', kind: 'scenario', params: { targetId: 'core', years: 10, assumptions } },
  ];
  return {
    put: {
      transactions: await fundLedger(transactions, scale),
      // The ledger lists its own dividends, so none joins it.
      dismissals: [{ id: 'statement', kind: 'statement', date: '2005-01-03', until: '2099-12-31' }],
      watchlists: [{ id: 'list', name, order: 0, createdAt }],
      watchItems: ['ORCH.ZZ', 'KEEP.ZZ', 'DUST.ZZ', 'ALPN.ZZ', ...FUNDS].map((symbol, order) => ({
        id: `item-${order}`,
        watchlistId: 'list',
        symbol,
        order,
        favorite: order === 0,
      })),
      targets: Array.from({ length: strategies }, (_, index) =>
        strategy({
          ...(index === 0 ? { name } : { id: `mix-${index}`, name: `Mix ${index}` }),
          items,
          startDate: '2014-01-01',
          tolerancePct: '5',
        }),
      ),
      trackerEntries: longLog(entries),
      setups: setups.map((setup) => ({ ...setup, name, updatedAt: createdAt })),
    },
  };
}

/** What fills a page's path, in order, and its query. The ids are those of `investorRecords`. */
const LINK_PARTS: Partial<Record<PageName, string[]>> = {
  Stock: ['ORCH.ZZ'],
  Article: ['macd'],
  Holding: ['WIDE.ZZ'],
  Transaction: ['busy-1'],
  Order: ['?symbol=WIDE.ZZ&side=sell'],
  LedgerEntry: ['dividend'],
  Repeat: ['?symbol=WIDE.ZZ&amount=500'],
  Splits: ['WIDE.ZZ', '?date=2024-01-02&price=4000'],
  CompareSetup: ['setup'],
  Report: ['report'],
  Strategy: ['core'],
  StrategyEditor: ['?id=core'],
  TrackerEntry: ['core', '?type=drift'],
};

function linkTo(name: PageName) {
  const parts = [...(LINK_PARTS[name] ?? [])];
  const path = PAGES[name].path.replace(
    /:[^/]+/g,
    (param) => parts.shift() ?? assert.fail(`${name} needs ${param}`),
  );
  return `/${path}${parts.join('')}`;
}

/** All but the one that would put the example in place of the records. */
export const SCREEN_PATHS = [
  ...TAB_NAMES.map((tab) => `/${tabPath(tab)}`),
  ...PAGE_NAMES.filter((name) => name !== 'Example').map(linkTo),
];
