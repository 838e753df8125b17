import { positionsOn, sellableQty, spendableCash } from '.';
import { buy, deposit, ledgerOf, rename, reset, sell, split, withdraw } from './testing/build';

const [JAN, FEB, MAR, APR] = ['2025-01-02', '2025-02-03', '2025-03-03', '2025-04-01'];

describe('spendable cash', () => {
  it('leaves what later rows need', () => {
    const ledger = ledgerOf(deposit(JAN, 1000), withdraw(MAR, 700), deposit(APR, 5000));
    expect(['2024-12-31', FEB, APR].map((day) => spendableCash(ledger, day).toString())).toEqual([
      '0',
      '300',
      '5300',
    ]);
  });

  it('gives back the cash of the buy being edited, wherever it moves to', () => {
    const edited = buy(FEB, 'AAA', 6, 100);
    const ledger = ledgerOf(deposit('2025-01-01', 1000), edited, withdraw(MAR, 100));
    expect([JAN, FEB, APR].map((day) => spendableCash(ledger, day, edited.id).toString())).toEqual([
      '900',
      '900',
      '900',
    ]);
  });

  it('is the new period’s for a new row, and the old one’s for an edit there', () => {
    const edited = withdraw(JAN, 1);
    const ledger = ledgerOf({ ...deposit(JAN, 1000), seq: 0 }, edited, reset(MAR), deposit(JAN, 5));
    expect([spendableCash(ledger, FEB), spendableCash(ledger, FEB, edited.id)].map(String)).toEqual([
      '5',
      '1000',
    ]);
  });
});

describe('sellable quantity', () => {
  it('leaves the shares that a later sell needs, counted through a split', () => {
    const ledger = ledgerOf(
      deposit(JAN, 4000),
      buy(JAN, 'AAA', 10, 400),
      split(MAR, 'AAA', '4:1'),
      sell(APR, 'AAA', 30, 100),
    );
    expect([FEB, MAR].map((day) => sellableQty(ledger, 'AAA', day).toString())).toEqual(['2.5', '10']);
  });

  it('leaves the shares that a sell under a later name needs', () => {
    const ledger = ledgerOf(
      deposit(JAN, 10),
      buy(JAN, 'OLD', 10, 1),
      rename(MAR, 'OLD', 'NEW'),
      sell(APR, 'NEW', 4, 1),
    );
    expect([sellableQty(ledger, 'OLD', FEB), sellableQty(ledger, 'NEW', MAR)].map(String)).toEqual([
      '6',
      '6',
    ]);
  });

  it('counts the shares of the sell being edited', () => {
    const opening = [deposit(JAN, 100), buy(JAN, 'AAA', 10.5, 1)];
    const edited = sell(FEB, 'AAA', 10, 1);
    expect(sellableQty(ledgerOf(...opening, edited), 'AAA', FEB, edited.id).toString()).toBe('10.5');
  });
});

it('gives cash and holdings at the end of a day, in that day’s shares', () => {
  const ledger = ledgerOf(
    deposit(JAN, 500),
    buy(JAN, 'AAA', 2, 50),
    buy(JAN, 'BBB', 1, 10),
    sell(FEB, 'BBB', 1, 15),
    split(MAR, 'AAA', '2:1'),
    reset(APR),
  );
  const summary = (day: string) => {
    const { cash, positions } = positionsOn(ledger, day);
    return [
      `${cash}`,
      ...[...positions.values()].map((held) => `${held.qty} ${held.symbol} for ${held.cost}`),
    ];
  };
  expect(['2024-12-31', FEB, MAR, APR].map(summary)).toEqual([
    ['0'],
    ['405', '2 AAA for 100'],
    ['405', '4 AAA for 100'],
    ['0'],
  ]);
});
