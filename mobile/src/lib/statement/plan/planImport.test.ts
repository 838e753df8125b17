import fc from 'fast-check';
import { unitsText } from '../../ledger/units';
import { planChange } from '../../ledgerChange/planChange';
import { contextOf, flatHistory, SYMBOL } from '../../splits/testing/market';
import { accepted, buy, deposit, ledgerOf, reset, split } from '../../ledger/testing/build';
import { importText, type Options, planOf } from '../testing/importText';
import { shareGaps } from './gaps';

const statement = (...rows: string[]) => ['Date,Action,Symbol,Quantity,Amount', ...rows].join('\n');
const entered = (text: string, options?: Options) =>
  planOf(text, options).draft.put!.transactions!.map((row) =>
    [row.type, row.symbol, row.ratio].filter(Boolean).join(' '),
  );
const holdings = (ledger) =>
  Object.fromEntries([...ledger.current.positions].map(([symbol, { qty }]) => [symbol, String(qty)]));
function lacking(text: string, options: Options = {}) {
  return shareGaps(options.ledger ?? ledgerOf(), planOf(text, options).change);
}

describe('within a day', () => {
  test('money comes in before it goes out, and a sale waits only for its own shares', () => {
    const text = statement(
      '2024-01-15,Withdrawal,,,-1',
      '2024-01-15,Buy,B,1,-100',
      '2024-01-15,Sell,A,1,101',
      '2024-01-15,Buy,A,1,-100',
      '2024-01-15,Deposit,,,100',
    );
    expect(entered(text)).toEqual(['deposit', 'buy A', 'sell A', 'withdraw', 'buy B']);
    expect(planOf(text).cashGaps).toEqual([]);
  });

  test('times order the lots, whatever the order of the file', () => {
    const text = statement(
      '2024-01-15 15:00,Buy,A,1,-7',
      '2024-01-15 09:00,Buy,A,1,-5',
      '2024-01-16 09:00,Sell,A,1,5',
    );
    expect(String(importText(text, { addDeposits: true }).current.realizedPnL)).toBe('0');
  });
});

describe('cash that runs short', () => {
  const text = statement(
    '2024-01-15,Buy,A,1,-100',
    '2024-01-15,Fee,,,-2',
    '2024-02-01,Dividend,A,,5',
    '2024-03-01,Buy,A,1,-30',
  );

  test('is refused until the deposits are agreed, each dated when it is needed', () => {
    const { cashGaps, preview } = planOf(text);
    expect(cashGaps.map(({ before, amount }) => [before.date, unitsText(amount)])).toEqual([
      ['2024-01-15', '102'],
      ['2024-03-01', '25'],
    ]);
    expect(preview.ok).toBe(false);
    expect(String(importText(text, { addDeposits: true }).current.deposits)).toBe('127');
  });

  test('counts what later recorded rows need', () => {
    const ledger = ledgerOf(deposit('2024-01-02', 150), buy('2024-06-03', 'B', 1, 100));
    const { current } = importText(text, { ledger, addDeposits: true });
    expect([String(current.deposits), String(current.cash)]).toEqual(['227', '0']);
  });
});

describe('shares that were never bought', () => {
  const text = statement('2024-03-01,Sell,A,40,400', '2024-04-01,Sell,A,8,100', '2024-04-02,Deposit,,,1');
  const opening = { symbol: 'A', qty: '48', asOf: '2024-03-01', date: '2020-01-02', cost: '120' };

  test('are asked for, and no cost is made up', () => {
    expect(lacking(text)).toEqual([{ symbol: 'A', qty: '48', asOf: '2024-03-01' }]);
    expect(planOf(text, { addDeposits: true }).preview.ok).toBe(false);
  });

  test("take the given date and cost, and leave the statement's cash as it is", () => {
    const { current } = importText(text, { openings: [opening] });
    expect([String(current.cash), String(current.realizedPnL)]).toEqual(['501', '380']);
  });

  test('are bought in the shares of their day, before a reported split', () => {
    const { draft } = planOf(text, {
      openings: [opening],
      splits: { A: [{ date: '2022-06-01', ratio: '4:1' }] },
    });
    expect(draft.put!.transactions![1]).toMatchObject({ type: 'buy', qty: '12', price: '10' });
  });

  test('can have their sales left out, with or without the cash', () => {
    expect(entered(text, { unknownCosts: ['A'] })).toEqual(['deposit']);
    expect(String(importText(text, { unknownCosts: ['A'], keepCash: true }).current.cash)).toBe('501');
  });

  test('are not asked for where a statement only rounds its quantities', () => {
    const rounded = statement('2024-01-15,Buy,A,0.333333,-10', '2024-01-16,Sell,A,0.333334,11');
    const { current } = importText(rounded, { addDeposits: true });
    expect([String(current.cash), current.positions.size]).toEqual(['11', 0]);
  });
});

describe('a split given as shares', () => {
  const bought = '2024-01-15,Buy,A,10,-100';

  test.each([
    ['added', ['2024-06-10,Stock Split,A,30,'], '40'],
    ['taken away', ['2024-06-10,Reverse Split,A,-8,'], '2'],
    ['out and in', ['2024-06-10,Reverse Split,A,1,', '2024-06-10,Reverse Split,123456789,-10,'], '1'],
  ])('%s becomes a ratio', (_, rows, held) => {
    expect(holdings(importText(statement(bought, ...rows), { addDeposits: true }))).toEqual({ A: held });
  });

  test('takes the ratio that the market reports, since the holding may be partial', () => {
    const splits = { A: [{ date: '2024-06-07', ratio: '4:1' }] };
    expect(entered(statement(bought, '2024-06-10,Stock Split,A,90,'), { splits })).toEqual([
      'buy A',
      'split A 4:1',
    ]);
  });

  test('counts once beside a recorded one', () => {
    const ledger = ledgerOf(
      deposit('2024-01-15', 100),
      buy('2024-01-15', 'A', 10, 10),
      split('2024-06-07', 'A', '4:1'),
    );
    expect(holdings(importText(statement(bought, '2024-06-10,Stock Split,A,30,'), { ledger }))).toEqual({
      A: '40',
    });
  });

  test('is left out where no plain ratio fits', () => {
    expect(planOf(statement(bought, '2024-06-10,Stock Split,A,7.3,')).rows[1].reason).toBe('split');
  });
});

test('a name change of what is held moves the lots', () => {
  const text = statement(
    '2024-01-15,Buy,OLD,10,-100',
    '2024-02-01,Name Change,NEW,10,',
    '2024-02-01,Name Change,OLD,-10,',
  );
  expect(holdings(importText(text, { addDeposits: true }))).toEqual({ NEW: '10' });
});

test('the cash of rows that cannot be held can be kept', () => {
  const text = statement(
    '2024-01-15,Deposit,,,500',
    '2024-01-16,Sell to Open,A,1,20',
    '2024-01-17,Adjustment,,,-3',
  );
  expect(String(importText(text).current.cash)).toBe('500');
  expect(String(importText(text, { keepCash: true }).current.cash)).toBe('517');
});

test('a statement that lists dividends marks its dates', () => {
  const { draft } = planOf(
    statement('2024-01-15,Deposit,,,5', '2024-02-01,Dividend,A,,5', '2024-03-20,Adjustment,,,1'),
  );
  expect(draft.put!.dismissals).toMatchObject([
    { kind: 'statement', date: '2024-01-15', until: '2024-03-20' },
  ]);
  expect(planOf(statement('2024-01-15,Deposit,,,5')).draft.put!.dismissals).toEqual([]);
});

describe('repeats', () => {
  const recorded = () => [deposit('2024-01-02', 1000), buy('2024-01-03', 'A', 1, '10.50')];
  const text = statement('2024-01-03,Buy,A,1.0,-10.5', '2024-01-03,Buy,A,1,-10.5', '2024-01-03,Buy,A,2,-21');

  test('each recorded transaction accounts for one row, which is left out unless asked for', () => {
    const ledger = ledgerOf(...recorded());
    expect(planOf(text, { ledger }).rows.map(({ isRepeat, twinLine }) => [isRepeat, twinLine])).toEqual([
      [true, undefined],
      [false, 2],
      [false, undefined],
    ]);
    expect(holdings(importText(text, { ledger }))).toEqual({ A: '4' });
    expect(holdings(importText(text, { ledger, keepRepeats: true }))).toEqual({ A: '5' });
  });

  test('what came before a reset is no repeat', () => {
    const ledger = ledgerOf(...recorded(), reset('2024-05-01'));
    expect(holdings(importText(text, { ledger, addDeposits: true }))).toEqual({ A: '4' });
  });

  test('two overlapping statements give what one whole statement gives', () => {
    const row = fc.constantFrom(
      'Buy,A,1.5,-10.01',
      'Buy,B,3,-7',
      'Dividend,A,,2',
      'Fee,,,-1',
      'Adjustment,,,4',
      'Deposit,,,5',
    );
    const days = fc.array(fc.array(row, { minLength: 1, maxLength: 3 }), { minLength: 2, maxLength: 8 });
    const options = { addDeposits: true, keepCash: true };
    fc.assert(
      fc.property(days, fc.nat(), fc.nat(), (rows, cut, overlap) => {
        const dated = rows.map((day, index) => day.map((text) => `2024-01-1${index},${text}`));
        const end = 1 + (cut % dated.length);
        const part = (from: number, to?: number) => statement(...dated.slice(from, to).flat());
        const ledger = importText(part(0, end), options);
        const both = importText(part(overlap % end), { ...options, ledger });
        const whole = importText(part(0), options);
        expect([both.rows.length, String(both.current.cash), holdings(both)]).toEqual([
          whole.rows.length,
          String(whole.current.cash),
          holdings(whole),
        ]);
      }),
      { seed: 7, numRuns: 60 },
    );
  });
});

test('dividends that both the statement and the market report count once', () => {
  const dividends = [
    { date: '2024-02-01', amount: 0.5 },
    { date: '2024-05-01', amount: 0.5 },
  ];
  const history = { ...flatHistory(10, []), dividends };
  const text = statement(
    '2024-01-02,Deposit,,,100',
    `2024-01-15,Buy,${SYMBOL},10,-100`,
    `2024-02-15,Dividend,${SYMBOL},,4.25`,
  );
  const { preview } = planChange(planOf(text).draft, contextOf([], { history }));
  const paid = accepted(preview).rows.flatMap(({ tx }) =>
    tx.type === 'dividend' ? `${tx.date} ${tx.amount}` : [],
  );
  expect(paid).toEqual(['2024-02-15 4.25', '2024-05-01 5']);
});
