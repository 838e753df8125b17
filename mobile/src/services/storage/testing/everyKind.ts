import type { Records } from '../../../lib/records/collections';

const createdAt = '2024-01-02T15:00:00.000Z';
const weights = [
  { symbol: 'ALFA', weightPct: '60' },
  { symbol: 'BRVO', weightPct: '40' },
];
const trade = { symbol: 'ALFA', qty: '10', price: '100', fee: '5' };
const entry = (seq: number, text = '') => ({
  id: `entry-${seq}`,
  seq,
  targetId: 'core',
  date: `2024-03-0${seq}`,
  text,
});
const setup = (id: string) => ({ id, name: `A ${id}`, updatedAt: createdAt });

/** Every kind of record, with every optional field in at least one of them. */
export const EVERY_KIND: Records = {
  settings: {
    theme: 'dark',
    baseCurrency: 'EUR',
    taxRateShortPct: '26.375',
    taxRateLongPct: '0',
    longTermDays: 730,
    dividends: 'reinvest',
  },
  watchlists: [{ id: 'tech', name: 'Tech "日本" 📈', order: 0, createdAt }],
  watchItems: [
    { id: 'item-1', watchlistId: 'tech', symbol: 'ALFA', order: 0, favorite: true },
    { id: 'item-2', watchlistId: 'tech', symbol: 'BRVO', order: 1, favorite: false },
  ],
  transactions: [
    { id: 'tx-0', seq: 0, date: '2023-06-01', type: 'deposit', amount: '500' },
    { id: 'tx-1', seq: 1, date: '2024-01-01', type: 'reset' },
    { id: 'tx-2', seq: 2, date: '2024-01-02', type: 'deposit', amount: '10000', note: 'Savings,\n=1+1' },
    {
      id: 'tx-3',
      seq: 3,
      date: '2024-01-03',
      type: 'buy',
      ...trade,
      origin: { kind: 'lastClose', asOf: '2024-01-02' },
      marketPrice: '100',
      marketDay: '2024-01-02',
    },
    { id: 'tx-4', seq: 4, date: '2024-02-01', type: 'sell', ...trade, qty: '4', price: '120', fee: '2' },
    { id: 'tx-5', seq: 5, date: '2024-03-01', type: 'split', symbol: 'ALFA', ratio: '2:1' },
    { id: 'tx-6', seq: 6, date: '2024-04-01', type: 'dividend', symbol: 'ALFA', amount: '3.6' },
    { id: 'tx-7', seq: 7, date: '2024-05-01', type: 'withdraw', amount: '476.6' },
    {
      id: 'tx-8',
      seq: 8,
      date: '2024-05-02',
      type: 'dividend',
      symbol: 'ALFA',
      amount: '6',
      exDate: '2024-05-02',
      shares: '12',
      perShare: '0.5',
    },
    {
      id: 'tx-9',
      seq: 9,
      date: '2024-05-02',
      type: 'buy',
      symbol: 'ALFA',
      qty: '0.1',
      price: '60',
      fee: '0',
      marketPrice: '60',
      reinvests: '2024-05-02',
    },
    { id: 'tx-10', seq: 10, date: '2024-05-03', type: 'dividend', amount: '1' },
    { id: 'tx-11', seq: 11, date: '2024-05-03', type: 'interest', amount: '2' },
    { id: 'tx-12', seq: 12, date: '2024-05-03', type: 'fee', amount: '4' },
    { id: 'tx-13', seq: 13, date: '2024-05-03', type: 'tax', symbol: 'ALFA', amount: '-1' },
    { id: 'tx-14', seq: 14, date: '2024-05-06', type: 'rename', symbol: 'CHLY', newSymbol: 'DLTA' },
    { id: 'tx-15', seq: 15, date: '2024-05-07', type: 'writeOff', symbol: 'DLTA' },
  ],
  splitAnswers: [
    { id: 'told', symbol: 'BRVO', date: '2022-06-06', ratio: '20:1' },
    { id: 'moved', symbol: 'BRVO', date: '2023-03-13', ratio: null },
  ],
  dismissals: [
    { id: 'no-split', kind: 'split', symbol: 'ALFA', date: '2024-06-03', ratio: '3:2' },
    { id: 'no-dividend', kind: 'dividend', symbol: 'ALFA', date: '2024-07-01', period: 1 },
    { id: 'statement', kind: 'statement', date: '2024-08-01', until: '2024-08-31', period: 1 },
  ],
  repeats: [
    {
      id: 'monthly',
      type: 'buy',
      items: weights,
      sizedBy: 'amount',
      size: '500',
      fee: '1',
      fractional: true,
      deposits: true,
      period: 'monthly',
      anchor: '2024-01-31',
      next: '2024-04-30',
    },
  ],
  targets: [
    {
      id: 'core',
      name: 'Core',
      items: weights,
      createdAt,
      startDate: '2024-01-02',
      tolerancePct: '5',
      reviewEvery: 'quarterly',
      backtest: { from: '2014-01-02', to: '2023-12-29', cagr: 0.07, volatility: 0.11, maxDrawdown: -0.2 },
      earlierVersions: [
        {
          items: [{ symbol: 'ALFA', weightPct: '100' }],
          tolerancePct: '3',
          replacedOn: '2024-02-01',
          beforeSeq: 1,
        },
      ],
    },
  ],
  trackerEntries: [
    { ...entry(1, 'Holding on'), type: 'observation' },
    {
      ...entry(2),
      type: 'drift',
      driftPct: '40',
      measurement: {
        assets: [
          {
            symbol: 'ALFA',
            targetPct: '60',
            currentPct: '100',
            holding: { qty: '12', price: '60', asOf: '2024-03-01' },
          },
          { symbol: 'BRVO', targetPct: '40', currentPct: '0' },
        ],
        currency: 'USD',
        cash: '0',
        cashPct: '0',
        sample: true,
      },
    },
    {
      ...entry(3),
      type: 'trade',
      side: 'buy',
      ...trade,
      amount: '1000',
      currency: 'USD',
      transactionId: 'tx-3',
    },
    { ...entry(4), type: 'fee', amount: '12', currency: 'USD' },
    { ...entry(5), type: 'pause' },
    { ...entry(6), type: 'resume' },
    { ...entry(7), type: 'reset', transactionId: 'tx-1' },
  ],
  setups: [
    {
      ...setup('rebalance'),
      kind: 'rebalance',
      params: {
        targetId: 'core',
        constraint: 'noSelling',
        fee: '1',
        adjustments: [
          { symbol: 'ALFA', action: 'exclude' },
          { symbol: 'BRVO', action: 'buy', qty: '3' },
        ],
      },
    },
    {
      ...setup('backtest'),
      kind: 'backtest',
      params: {
        assets: weights,
        startDate: '2024-01-02',
        endDate: '2024-03-28',
        capital: '10000',
        benchmark: 'ALFA',
        feePct: '0.1',
        slippageBps: '5',
        rebalancePeriod: 'monthly',
        deposit: { amount: '100', period: 'monthly' },
      },
    },
    {
      ...setup('comparison'),
      kind: 'comparison',
      params: {
        mixes: ['One', 'Other'].map((name) => ({ name, assets: weights })),
        startDate: '2024-01-02',
        endDate: '2024-03-28',
        capital: '10000',
        benchmark: 'ALFA',
        feePct: '0',
        slippageBps: '0',
        rebalancePeriod: 'band',
        bandPct: '5',
        deposit: null,
        withdrawal: { amount: '100', period: 'monthly' },
        yearlyIncreasePct: '2.5',
        riskFreePct: '2',
      },
    },
    {
      ...setup('scenario'),
      kind: 'scenario',
      params: { targetId: null, years: 3, assumptions: [{ symbol: 'ALFA', shockPct: -20, growthPct: 5 }] },
    },
  ],
  reports: [
    { id: 'report-1', setupId: 'backtest', kind: 'backtest', name: 'Sixty forty', createdAt },
    { id: 'report-2', setupId: null, kind: 'rebalance', name: 'March plan', createdAt },
    { id: 'report-3', setupId: 'scenario', kind: 'scenario', name: 'Crash', createdAt },
  ],
};

export const REPORT_BODIES = {
  'report-1': 'first body',
  'report-2': 'second body',
  'report-3': 'third 丁 body',
};

const { settings, ...put } = EVERY_KIND;
export const SAVE_EVERY_KIND = { put, settings, reportBodies: REPORT_BODIES };
