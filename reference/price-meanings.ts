import assert from 'node:assert/strict';
import { existsSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { test } from 'node:test';
import type { Day } from '@stock-research/market/day';
import type { History } from '@stock-research/market/schemas';
import { resultOf, weekdays } from '@/lib/backtest/testing/market';
import { buy, deposit } from '@/lib/ledger/testing/build';
import { Investor } from '@/lib/ledgerChange/testing/investor';
import { suspectQuestions } from '@/lib/splits/questions';
import { mondayOf } from '../backend/src/prices/calendar';
import { openDataFolder } from '../backend/src/sources/folder/dataFolder';
import { createFolderSource } from '../backend/src/sources/folder/folderSource';

// What a price file means, followed from its text to the figure in a backtest, the ledger or "Use quote".

const MARKET = path.join(process.env.REFERENCE_DIR!, 'market');
const DAYS = weekdays(40, '2024-01-02') as [Day, ...Day[]];
const [FIRST, MIDDLE, LAST] = [DAYS[0], DAYS[20]!, DAYS[39]!];

const historyIn = (folder: string, symbol: string): Promise<History> =>
  createFolderSource(openDataFolder(folder)).history({ symbol });
const unlessInMarket = (symbol: string): { skip: boolean } => ({
  skip: !existsSync(path.join(MARKET, `${symbol}.csv`)),
});

async function served(header: string, rows: unknown[], days: Day[] = DAYS, symbol = 'A'): Promise<History> {
  const folder = mkdtempSync(path.join(tmpdir(), 'prices-'));
  const lines = [`Date,${header}`, ...rows.map((row, index) => `${days[index]},${row}`)];
  writeFileSync(path.join(folder, `${symbol}.csv`), `${lines.join('\n')}\n`);
  return historyIn(folder, symbol).finally(() => rmSync(folder, { recursive: true }));
}

const changing = (before: string, on: string, after: string): string[] =>
  DAYS.map((day) => (day < MIDDLE ? before : day === MIDDLE ? on : after));

function holding(history: History, qty: number, day: Day = FIRST): Investor {
  const me = new Investor([history]);
  me.put(deposit(day, 10_000));
  me.trade('buy', day, history.symbol, qty);
  return me;
}

const finalValue = (histories: History[], rebalanced = false): string =>
  resultOf(histories, {
    capital: '10000',
    ...(rebalanced && { rebalancePeriod: 'monthly' }),
  }).metrics.portfolio.finalValue.toFixed(2);

test('400 until a day and 100 from then is asked about, and is then no loss', async () => {
  const history = await served('Close', changing('400', '100', '100'));
  const me = new Investor([history]);
  me.put(deposit(FIRST, 4000), buy(FIRST, 'A', 10, 400));
  for (const [question] of [me.questions(), suspectQuestions(history, FIRST, LAST)])
    assert.deepEqual(question?.kind === 'suspect' && question.split, { date: MIDDLE, ratio: '4:1' });

  me.tell('A', { date: MIDDLE, ratio: '4:1' });
  assert.deepEqual([me.sharesOf('A'), me.review(LAST).statement.gain, me.questions()], ['40', 0, []]);
  assert.equal(finalValue([me.context().factsOf('A').history!]), '10000.00');
});

test('three days in pounds among pence, over a rebalance, leave 10,000 as it is', async () => {
  const histories = [
    await served(
      'Close',
      DAYS.map((day) => (day >= '2024-01-31' && day <= '2024-02-02' ? 1 : 100)),
    ),
    await served('Close', Array(40).fill(50), DAYS, 'B'),
  ];
  assert.equal(finalValue(histories, true), '10000.00');
});

test('100 falling to 95 with a dividend of 5 loses nothing', async () => {
  const history = await served('Close,Dividends', changing('100,0', '95,5', '95,0'));
  assert.deepEqual(
    [finalValue([history]), holding(history, 10).review(LAST).statement.gain],
    ['10000.00', 0],
  );
});

test('a dividend of half the price is recorded as a dividend alone', async () => {
  const me = holding(
    await served('Close,Adj Close,Dividends', changing('100,50,0', '50,50,50', '50,50,0')),
    10,
  );
  assert.deepEqual(
    [me.rows('split'), `${me.ledger.current.dividends}`, me.review(LAST).statement.gain],
    [[], '500', 0],
  );
});

test('one last row with a close of 1 writes nothing to the ledger', async () => {
  const me = holding(await served('Close,Adj Close', [...Array(39).fill('100,100'), '1,100']), 10);
  me.catchUp();
  assert.deepEqual([me.records.transactions.length, me.questions()[0]?.kind], [2, 'suspect']);
});

test('400 to 100 beside a 4 under Stock Splits fills 400', async () => {
  const me = holding(await served('Close,Stock Splits', changing('400,0', '100,4', '100,0')), 10);
  assert.deepEqual([me.fill('A', FIRST).price, me.sharesOf('A')], ['400.00', '40']);
});

test('a listed dividend beside adjusted closes is multiplied back through a split that the investor tells', async () => {
  const rows = DAYS.map((_, day) => (day < 5 ? '101,0' : day === 5 ? '100,1' : '100,0'));
  const me = new Investor([await served('Close,Dividends', rows)]);
  me.put(deposit(FIRST, 4040), buy(FIRST, 'A', 10, 404));
  me.tell('A', { date: MIDDLE, ratio: '4:1' });
  assert.deepEqual([`${me.ledger.current.dividends}`, me.review(LAST).statement.gain], ['40', 0]);
});

test('a flat price with the noise of floats has no Sharpe ratio', async () => {
  const history = await served(
    'Close',
    DAYS.map((_, day) => (78.19000244 + day * 1e-7).toFixed(8)),
  );
  assert.equal(resultOf([history]).metrics.portfolio.sharpe, null);
  assert.equal(holding(history, 1).fill('A', LAST).price, '78.19');
});

test(
  'KO fills 42.14 and pays 1,879 once, also as yfinance writes it by default',
  unlessInMarket('KO'),
  async () => {
    const asPublished = await historyIn(MARKET, 'KO');
    const { dates, adjClose, dividends } = asPublished;
    const paid = new Map(dividends!.map(({ date, amount }) => [date, amount]));
    const rows = dates.map((date, row) => [adjClose![row], paid.get(date) ?? 0, 0]);
    for (const history of [asPublished, await served('Close,Dividends,Stock Splits', rows, dates, 'KO')]) {
      const me = holding(history, 100, '2015-01-02');
      const recorded = me.rows('dividend').filter(({ date }) => date < '2026-04');
      const { dividends: total } = me.review('2026-03-31').contributions[0]!;
      assert.deepEqual([me.fill('KO', '2015-01-02').price, recorded.length, total], ['42.14', 45, 1879]);
    }
  },
);

for (const [name, periodOf, volatility] of [
  ['weekly', mondayOf, '16.76'],
  ['monthly', (day: Day) => day.slice(0, 7), '15.33'],
] as const) {
  test(
    `SPY's ${name} closes of 2015 to 2024 have a volatility of ${volatility}%`,
    unlessInMarket('SPY'),
    async () => {
      const { dates, adjClose } = await historyIn(MARKET, 'SPY');
      const start = dates.indexOf('2014-12-31');
      const lastRows = new Map([['start', start]]);
      for (let row = start + 1; dates[row]! < '2025'; row++) lastRows.set(periodOf(dates[row]!), row);
      const rows = [...lastRows.values()];
      const history = await served(
        'Adj Close',
        rows.map((row) => adjClose![row]),
        rows.map((row) => dates[row]!),
      );
      assert.equal((resultOf([history]).metrics.portfolio.volatility * 100).toFixed(2), volatility);
    },
  );
}
