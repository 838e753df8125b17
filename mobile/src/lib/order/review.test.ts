import { buy, deposit, ledgerOf, plain, reset, sell } from '../ledger/testing/build';
import { Decimal } from '../money';
import type { Trade, Transaction } from '../records/transaction';
import { depositToMove, outcomeOf, totalsOf } from './review';

test('2.5 shares at 10 cost 25, and a fee adds to a buy and comes off a sell', () => {
  const totalOf = (trade: Trade) => totalsOf(trade, 'USD').total.toString();
  expect(totalOf(buy('2024-01-02', 'ALFA', 2.5, 10))).toBe('25');
  expect([buy, sell].map((side) => totalOf(side('2024-01-02', 'ALFA', 4, 120, 2)))).toEqual(['482', '478']);
});

test('a sell lists its lots, oldest first, and its gain by term', () => {
  const rows = [
    deposit('2022-01-03', 2000),
    buy('2022-01-03', 'ALFA', 5, 100),
    buy('2024-01-02', 'ALFA', 5, 130),
  ];
  const sale = sell('2024-03-01', 'ALFA', 8, 120, 8);
  const price = new Decimal(120);
  const pricing = { status: 'priced', price, previousClose: price, day: '2024-03-01', asOf: '' } as const;
  expect(plain(outcomeOf(sale, ledgerOf(...rows, sale), new Map([['ALFA', pricing]]), 365))).toMatchObject({
    position: { qty: '2', averageCost: '130', weight: expect.closeTo(240 / 2042, 9), atCost: false },
    lots: [
      { qty: '5', cost: '500', term: 'long' },
      { qty: '3', cost: '390', term: 'short' },
    ],
    gains: [
      { term: 'long', gain: '95' },
      { term: 'short', gain: '-33' },
    ],
  });
});

describe('moving the first deposit', () => {
  const moveFor = (rows: Transaction[], order: Trade) =>
    depositToMove(ledgerOf(...rows), order, { put: [order] });

  test('is offered where that alone lets a backdated buy through', () => {
    expect(moveFor([deposit('2024-06-03', 1000)], buy('2024-01-02', 'ALFA', 10, 100))?.to.date).toBe(
      '2024-01-02',
    );
  });

  test('goes a day further where the deposit was entered after the buy being edited', () => {
    const order = buy('2024-01-02', 'ALFA', 10, 100);
    expect(moveFor([deposit('2024-06-03', 1000)], order)?.to.date).toBe('2024-01-01');
  });

  test('is not offered where the cash would still be short, or lies beyond a reset', () => {
    expect(moveFor([deposit('2024-06-03', 999)], buy('2024-01-02', 'ALFA', 10, 100))).toBeUndefined();
    const edited = buy('2024-01-02', 'ALFA', 1, 1);
    expect(moveFor([reset('2024-03-01'), deposit('2024-06-03', 1000)], edited)).toBeUndefined();
  });
});
