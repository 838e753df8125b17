import type { Transaction } from '../records/transaction';
import { applyChange, type Ledger, MAX_TRANSACTIONS, previewChange, replay } from '.';
import {
  accepted,
  buy,
  cost,
  deposit,
  dividend,
  interest,
  ledgerOf,
  plain,
  refused,
  rename,
  reset,
  sell,
  split,
  withdraw,
  writeOff,
} from './testing/build';

const [JAN, FEB, MAR, APR] = ['2025-01-02', '2025-02-03', '2025-03-03', '2025-04-01'];

const refusalOf = (...transactions: Transaction[]) => plain(refused(replay(transactions, 'USD')));
const lotsOf = (ledger: Ledger, symbol = 'AAA') =>
  ledger.current.positions.get(symbol)?.lots.map((lot) => `${lot.qty} for ${lot.cost} from ${lot.openDate}`);
const gainsOf = (ledger: Ledger) => ledger.rows.flatMap((row) => row.sale?.realizedPnL.toString() ?? []);

describe('buying and selling', () => {
  it('puts the buy fee into the cost of the lot', () => {
    const ledger = ledgerOf(deposit(JAN, 10_000), buy(JAN, 'AAA', 10, 100, 5));
    expect(plain(ledger.current)).toMatchObject({ cash: '8995', fees: '5' });
    expect(lotsOf(ledger)).toEqual([`10 for 1005 from ${JAN}`]);
  });

  it.each([
    [2, '77.2'],
    [5, '76'],
  ])('after a buy fee of %d, selling 4 of 10 at 120 with a fee of 2 realizes %s', (fee, gain) => {
    const ledger = ledgerOf(deposit(JAN, 10_000), buy(JAN, 'AAA', 10, 100, fee), sell(FEB, 'AAA', 4, 120, 2));
    expect(gainsOf(ledger)).toEqual([gain]);
    expect(ledger.current.positions.get('AAA')?.qty.toString()).toBe('6');
  });

  it('orders rows that two tabs gave the same entry number alike, however they are stored', () => {
    const paidIn = deposit(JAN, 500);
    const rival = { ...deposit(JAN, 7), seq: paidIn.seq };
    const idsOf = (...transactions) => ledgerOf(...transactions).rows.map(({ tx }) => tx.id);
    expect(idsOf(rival, paidIn)).toEqual(idsOf(paidIn, rival));
  });

  it('sells the oldest lot first', () => {
    const ledger = ledgerOf(
      deposit(JAN, 500),
      buy(FEB, 'AAA', 5, 30),
      buy(JAN, 'AAA', 5, 20),
      sell(MAR, 'AAA', 7, 40),
    );
    const matches = ledger.rows.at(-1)!.sale!.matches;
    expect(matches.map((match) => `${match.qty} for ${match.cost}`)).toEqual(['5 for 100', '2 for 60']);
    expect(lotsOf(ledger)).toEqual([`3 for 90 from ${FEB}`]);
  });

  it('loses no cent when a lot is sold in thirds', () => {
    const sells = [FEB, MAR, APR].map((day) => sell(day, 'AAA', 1, 33));
    const ledger = ledgerOf(deposit(JAN, 100), buy(JAN, 'AAA', 3, 33, 1), ...sells);
    expect(gainsOf(ledger)).toEqual(['-0.33', '-0.34', '-0.33']);
    expect(ledger.current.positions.size).toBe(0);
  });

  it.each([
    ['USD', '1.005', '8.99'],
    ['JPY', '2.5', '7'],
    ['KWD', '1.0005', '8.999'],
  ])('rounds a gross half up to the minor unit of %s', (currency, price, cash) => {
    const ledger = accepted(replay([deposit(JAN, 10), buy(JAN, 'AAA', 1, price)], currency));
    expect(ledger.current.cash.toString()).toBe(cash);
  });

  it('lets a sell fee exceed the gross only while cash covers it', () => {
    const opening = [deposit(JAN, 5), buy(JAN, 'AAA', 1, 2)];
    expect(ledgerOf(...opening, sell(FEB, 'AAA', 1, 2, 5)).current.cash.toString()).toBe('0');
    expect(refusalOf(...opening, sell(FEB, 'AAA', 1, 2, 5.01))).toMatchObject({ shortfall: '0.01' });
  });

  it('keeps dividends apart from realized P&L and from deposits', () => {
    const ledger = ledgerOf(deposit(JAN, 100), dividend(FEB, 'AAA', 3.5), withdraw(MAR, 20));
    expect(plain(ledger.current)).toMatchObject({
      cash: '83.5',
      dividends: '3.5',
      realizedPnL: '0',
      deposits: '100',
      withdrawals: '20',
    });
  });
});

describe('splits', () => {
  it('rounds the holding down, gives the newest lot what is left, and keeps costs and dates', () => {
    const ledger = ledgerOf(
      deposit(JAN, 100),
      buy(JAN, 'AAA', 2, 10),
      buy(FEB, 'AAA', 2, 20),
      split(MAR, 'AAA', '1:3'),
    );
    expect(lotsOf(ledger)).toEqual([`0.66666666 for 20 from ${JAN}`, `0.66666667 for 40 from ${FEB}`]);
  });

  it('leaves 10 to sell of three lots of 10 after 1 for 3', () => {
    const bought = [deposit(JAN, 300), ...[1, 2, 3].map(() => buy(JAN, 'AAA', 10, 10))];
    const ledger = ledgerOf(...bought, split(FEB, 'AAA', '1:3'), sell(MAR, 'AAA', 10, 33));
    expect([gainsOf(ledger), ledger.current.positions.size]).toEqual([['30'], 0]);
  });

  it('comes before the trades of its day, whenever it was entered', () => {
    const ledger = ledgerOf(
      deposit(JAN, 4000),
      buy(JAN, 'AAA', 10, 400),
      sell(FEB, 'AAA', 40, 100),
      split(FEB, 'AAA', '4:1'),
    );
    expect(gainsOf(ledger)).toEqual(['0']);
  });

  it('does nothing where nothing is held', () => {
    expect(ledgerOf(split(JAN, 'AAA', '2:1')).current.positions.size).toBe(0);
  });
});

describe('interest, fees and tax', () => {
  it('move cash and have totals of their own, a negative amount being a refund', () => {
    const rows = [
      interest(FEB, 1.25),
      cost('fee', FEB, 4),
      cost('tax', MAR, 1.5, 'AAA'),
      cost('tax', APR, -0.5),
    ];
    expect(plain(ledgerOf(deposit(JAN, 100), ...rows).current)).toMatchObject({
      cash: '96.25',
      interest: '1.25',
      charges: '4',
      taxes: '1',
      fees: '0',
      withdrawals: '0',
    });
  });

  it('need cash', () => {
    expect(refusalOf(cost('fee', JAN, 0.01))).toMatchObject({ code: 'notEnoughCash', shortfall: '0.01' });
  });
});

describe('a write-off', () => {
  it('closes every lot and realizes its cost as a loss', () => {
    const ledger = ledgerOf(
      deposit(JAN, 100),
      buy(JAN, 'AAA', 2, 10, 1),
      buy(FEB, 'AAA', 1, 5),
      writeOff(MAR, 'AAA'),
    );
    expect(plain(ledger.current)).toMatchObject({ cash: '74', realizedPnL: '-26' });
    expect(lotsOf(ledger)).toBeUndefined();
  });
});

describe('a rename', () => {
  const opening = [
    deposit(JAN, 100),
    buy(JAN, 'OLD', 1, 10),
    buy(FEB, 'AAA', 1, 20),
    buy(MAR, 'OLD', 1, 30),
    rename(APR, 'OLD', 'AAA'),
  ];

  it('moves the lots, oldest first across both symbols', () => {
    expect(lotsOf(ledgerOf(...opening))).toEqual([
      `1 for 10 from ${JAN}`,
      `1 for 20 from ${FEB}`,
      `1 for 30 from ${MAR}`,
    ]);
  });

  it('leaves nothing to sell under the old symbol', () => {
    expect(refusalOf(...opening, sell(APR, 'OLD', 1, 10))).toMatchObject({ code: 'notEnoughShares' });
  });
});

describe('a reset', () => {
  const opening = [deposit(JAN, 1000), buy(JAN, 'AAA', 10, 10, 1), sell(FEB, 'AAA', 5, 12), reset(MAR)];

  it('starts from nothing and keeps the earlier period readable', () => {
    const { periods, rows } = ledgerOf(...opening, deposit(MAR, 200));
    expect(plain(periods)).toMatchObject([
      { cash: '959', realizedPnL: '9.5', positions: { AAA: { qty: '5' } } },
      { cash: '200', realizedPnL: '0', fees: '0', deposits: '200' },
    ]);
    expect(rows.map((row) => `${row.period}: ${row.cashChange} to ${row.cash}`).slice(2)).toEqual([
      '0: 60 to 959',
      '1: -959 to 0',
      '1: 200 to 200',
    ]);
  });

  it('leaves no shares to sell', () => {
    expect(refusalOf(...opening, sell(APR, 'AAA', 1, 12))).toMatchObject({ code: 'notEnoughShares' });
  });

  it('owns what is entered after it, whatever the date', () => {
    const { periods } = ledgerOf(...opening, deposit('2020-01-02', 200), buy(JAN, 'AAA', 1, 10));
    expect(plain(periods)).toMatchObject([
      { cash: '959' },
      { cash: '190', positions: { AAA: { qty: '1' } } },
    ]);
  });

  it('flags a change that writes into the earlier period', () => {
    const ledger = ledgerOf(...opening);
    expect(
      plain(previewChange(ledger, { put: [{ ...opening[0]!, amount: '1001' } as Transaction] })),
    ).toMatchObject({
      cash: { before: '0', after: '0' },
      earlierPeriod: { index: 0, cash: { before: '959', after: '960' } },
    });
    expect(previewChange(ledger, { remove: [opening[2]!.id] })).toMatchObject({
      earlierPeriod: { index: 0 },
    });
    expect(previewChange(ledger, { put: [deposit(FEB, 1)] })).toMatchObject({ earlierPeriod: undefined });
  });
});

describe('editing', () => {
  const funding = deposit(JAN, 100);
  const bought = buy(JAN, 'AAA', 10, 10);
  const sold = sell(MAR, 'AAA', 10, 12);
  const ledger = ledgerOf(funding, bought, sold);

  it('accepts a new price for a sell of everything, and previews its effect', () => {
    expect(plain(previewChange(ledger, { put: [{ ...sold, price: '13' }] }))).toMatchObject({
      cash: { before: '120', after: '130' },
      realizedPnL: { before: '20', after: '30' },
    });
  });

  it('refuses a quantity of 11 where 10 were bought', () => {
    const refusal = refused(applyChange(ledger, { put: [{ ...sold, qty: '11' }] }));
    expect(plain(refusal)).toMatchObject({ code: 'notEnoughShares', available: '10', shortfall: '1' });
  });

  it('names the later row that a backdated sell or a delete would break', () => {
    expect(refused(applyChange(ledger, { put: [sell(FEB, 'AAA', 1, 11)] }))).toMatchObject({ tx: sold });
    expect(refused(applyChange(ledger, { remove: [funding.id] }))).toMatchObject({ tx: bought });
  });

  it('replaces the last row instead of adding it again', () => {
    expect(accepted(applyChange(ledger, { put: [{ ...sold, date: APR }] })).rows).toHaveLength(3);
  });
});

describe('refusals', () => {
  it.each<[string, Transaction[], object]>([
    [
      'a buy beyond cash',
      [buy(FEB, 'AAA', 10, 100)],
      { code: 'notEnoughCash', available: '500', shortfall: '500' },
    ],
    ['a withdrawal beyond cash', [withdraw(FEB, 500.01)], { code: 'notEnoughCash', shortfall: '0.01' }],
    ['a gross of zero', [buy(FEB, 'AAA', 0.001, 4.99)], { code: 'zeroGross' }],
    ['part of a cent', [deposit(FEB, 1.005)], { code: 'tooPrecise', field: 'amount', decimals: 2 }],
    ['a fee with part of a cent', [buy(FEB, 'AAA', 1, 1, 0.001)], { code: 'tooPrecise', field: 'fee' }],
    ['cash of thirteen digits', [deposit(FEB, 999_999_999_500)], { code: 'tooLarge' }],
    [
      'a holding of thirteen digits',
      [buy(FEB, 'AAA', 10_000, 0.01), split(MAR, 'AAA', '100000000:1')],
      { code: 'tooLarge' },
    ],
    [
      'a split that erases a lot',
      [buy(FEB, 'AAA', 0.01, 100), split(MAR, 'AAA', '1:10000000')],
      { code: 'splitErasesLot' },
    ],
  ])('refuses %s', (_, transactions, refusal) => {
    expect(refusalOf(deposit(JAN, 500), ...transactions)).toMatchObject({
      ...refusal,
      tx: transactions.at(-1),
    });
  });

  it('refuses more transactions than the limit', () => {
    const tooMany = new Array<Transaction>(MAX_TRANSACTIONS + 1).fill(deposit(JAN, 1));
    expect(refused(replay(tooMany, 'USD'))).toEqual({ code: 'tooManyTransactions', limit: MAX_TRANSACTIONS });
  });
});
