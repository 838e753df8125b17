import { createSampleSource } from '@stock-research/backend/sources/sample/sampleSource';
import { indexOnOrBefore } from '@stock-research/market/day';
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
export async function investorRecords({ transactions = 50, entries = 50, scale = 1, name = 'Core' } = {}) {
  const items = weights({ 'WIDE.ZZ': 50, 'BOND.ZZ': 25, 'INTL.ZZ': 15, 'GOLD.ZZ': 10 });
  const params = {
    assets: items,
    startDate: '1997-01-02',
    endDate: '2025-12-31',
    capital: String(10_000 * scale),
    benchmark: 'WIDE.ZZ',
    feePct: '0.1',
    slippageBps: '5',
    rebalancePeriod: 'quarterly',
    deposit: null,
  };
  return {
    put: {
      transactions: await fundLedger(transactions, scale),
      watchlists: [{ id: 'list', name, order: 0, createdAt }],
      watchItems: ['ORCH.ZZ', 'KEEP.ZZ', 'DUST.ZZ', 'ALPN.ZZ', ...FUNDS].map((symbol, order) => ({
        id: `item-${order}`,
        watchlistId: 'list',
        symbol,
        order,
        favorite: order === 0,
      })),
      targets: [strategy({ name, items, startDate: '2014-01-01', tolerancePct: '5' })],
      trackerEntries: longLog(entries),
      setups: [{ id: 'setup', kind: 'backtest', name, updatedAt: createdAt, params }],
    },
  };
}

/** A link to every screen. The ids are those of `investorRecords`. */
export const SCREEN_PATHS = [
  '/portfolio',
  '/holdings',
  '/holdings/WIDE.ZZ',
  '/history',
  '/history/busy-1',
  '/import',
  '/order?symbol=WIDE.ZZ&side=sell',
  '/entry/dividend',
  '/research',
  '/watchlists',
  '/stock/ORCH.ZZ',
  '/learn',
  '/learn/macd',
  '/calendars',
  '/analytics',
  '/backtest',
  '/backtest/results',
  '/rebalance',
  '/scenario',
  '/tax',
  '/setups',
  '/setups/setup',
  '/reports',
  '/reports/report',
  '/tracker',
  '/strategy/core',
  '/strategy-editor?id=core',
  '/strategy/core/entry?type=drift',
  '/more',
  '/backup',
  '/privacy-policy',
];
