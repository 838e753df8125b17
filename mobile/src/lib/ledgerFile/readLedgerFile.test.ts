import { buy, deposit, ledgerOf } from '../ledger/testing/build';
import { openLedgerFile } from './readLedgerFile';
import { contentsOf, importText, open, planOf, TODAY } from './testing/importText';

const sheet = (...rows: string[]) =>
  ['date,type,symbol,qty,price,fee,amount,ratio,currency', ...rows].join('\n');
const faultsOf = (text: string) =>
  contentsOf(text)!.badRows.map(({ line, faults }) => [
    line,
    ...faults.map(({ heading, code }) => `${heading} ${code}`),
  ]);

test("reads a sheet of the user's own, with signs as on a statement", () => {
  const text = [
    'Trade Date;Action;Ticker;Shares;Price;Commission;Amount;Broker',
    '2 Jan 2024;Deposit;;;;;10.000,00;x',
    '3 Jan 2024;BOUGHT; aapl ;10;$100,00;5;-1.005,00;x',
    '4 Jan 2024;Sold;AAPL;-4;120;2;478;x',
    '5 Jan 2024;Withdrawal;;;;;(73);x',
    'Total;;;;;7;;',
  ].join('\n');
  const { cash, realizedPnL } = importText(text).current;
  expect([cash.toString(), realizedPnL.toString()]).toEqual(['9400', '76']);
  expect(open(text)).toMatchObject({ unreadHeadings: ['Broker'], table: { skippedLines: [6] } });
});

test.each([
  [
    '2024-02-30,buy,,x,0,-1',
    ['date notADate', 'symbol missing', 'qty notANumber', 'price notPositive', 'fee negative'],
  ],
  ['2024-01-02,transfer', ['type unknownType']],
  ['2024-01-02,constructor', ['type unknownType']],
  ['2090-06-03,reset', ['date futureDate']],
  ['2024-01-02,buy,A B,-1,1', ['symbol notASymbol', 'qty negative']],
  ['2024-01-02,buy,A,0.000000001,1,0.001', ['qty tooPrecise', 'fee tooPrecise']],
  ['2024-01-02,buy,A,10,100,5,100', ['amount amountDisagrees']],
  ['2024-01-02,deposit,,,,,-5', ['amount negative']],
  ['2024-01-02,deposit,,,,,1000000000000', ['amount tooLarge']],
  ['2024-01-02,deposit,,,,,1.23457E+11', ['amount rounded']],
  ['2024-01-02,deposit,,,,,€5', ['amount otherCurrency']],
  ['2024-01-02,deposit,,,,,5,,dollars', ['currency otherCurrency']],
  ['2024-01-02,dividend,A,,,1,5', ['fee feeWithoutTrade']],
  ['2024-01-02,split,A,,,,,4', ['ratio notARatio']],
  ['2024-01-02,deposit,,,,,5,50,,USD', ['date tooManyCells']],
])('names every bad cell of %s', (row, faults) => {
  expect(faultsOf(sheet('', row))).toEqual([[3, ...faults]]);
});

test('a row dated tomorrow is taken, since it may come from an earlier time zone', () => {
  expect(faultsOf(sheet('2090-06-02,reset'))).toEqual([]);
});

test('a space after each separator is no part of a note, and an exact exponent is read', () => {
  const { tx } = importText('date, type, amount, note\n2024-01-02, deposit, 1.2505E+03, savings').rows[0];
  expect(tx).toMatchObject({ amount: '1250.5', note: 'savings' });
});

test('a file has one currency', () => {
  const text = sheet('2024-01-02,deposit,,,,,5,,EUR', '2024-01-02,deposit,,,,,5,,USD');
  expect(faultsOf(text)).toEqual([[3, 'currency otherCurrency']]);
});

test.each([
  ['4 for 1', '4:1'],
  ['1:10', '1:10'],
  ['04:01:00', '4:1'],
  ['3-for-2', '3:2'],
])('reads the ratio %s', (written, ratio) => {
  expect(contentsOf(sheet(`2024-01-02,split,A,,,,,${written}`))!.entries[0].tx).toMatchObject({ ratio });
});

test('asks what the file does not settle, and reads nothing until told', () => {
  const text = 'date;type;amount\n01/02/2024;deposit;1.500';
  expect(open(text).questions).toMatchObject({
    dateOrder: { choices: [{ reading: '2024-02-01' }, { reading: '2024-01-02' }] },
    decimalMark: { cell: { line: 2 }, choices: [{ reading: '1.500' }, { reading: '1500' }] },
  });
  expect(contentsOf(text, { dateOrder: 'mdy' })).toBeNull();
  const { tx } = importText(text, { dateOrder: 'mdy', decimalMark: ',' }).rows[0];
  expect(tx).toMatchObject({ date: '2024-01-02', amount: '1500' });
});

test("a newest-first file enters each day's rows from the bottom up", () => {
  const text = sheet('2024-01-03,sell,A,1,5', '2024-01-02,buy,A,1,5', '2024-01-02,deposit,,,,,5');
  expect(importText(text).rows.map(({ tx }) => tx.type)).toEqual(['deposit', 'buy', 'sell']);
});

test.each([
  ['', 'empty'],
  ['date,type\n', 'noRows'],
  ['Date,Close\n2024-01-02,5', 'missingColumns'],
  ['date,type\n' + '2024-01-02,reset\n'.repeat(200_001), 'tooManyRows'],
])('refuses a whole file, case %#', (text, code) => {
  expect(openLedgerFile(text, TODAY)).toMatchObject({ ok: false, problem: { code } });
});

describe('repeats', () => {
  const ledger = ledgerOf(deposit('2024-01-02', 1000), buy('2024-01-03', 'A', 1, '10.50'));
  const text = sheet('2024-01-03,buy,A,1.0,10.5', '2024-01-03,buy,A,1,10.5', '2024-01-03,buy,A,2,10.5');

  test('each recorded transaction accounts for one row, which is left out', () => {
    const { entries, change } = planOf(text, ledger);
    expect(entries.map(({ isRepeat, twinLine }) => [isRepeat, twinLine])).toEqual([
      [true, undefined],
      [false, 2],
      [false, undefined],
    ]);
    expect(change.put!.transactions).toMatchObject([{ qty: '1' }, { qty: '2' }]);
  });

  test('they can be kept', () => {
    expect(planOf(text, ledger, true).change.put!.transactions).toHaveLength(3);
  });
});
