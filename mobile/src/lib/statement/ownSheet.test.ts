import { importText, open, planOf, read } from './testing/importText';

const sheet = (...rows: string[]) =>
  ['date,type,symbol,qty,price,fee,amount,ratio,currency', ...rows].join('\n');
const faultsOf = (text: string) =>
  planOf(text)
    .rows.filter(({ reason }) => reason === 'badCells')
    .map(({ line, faults }) => [line, ...faults.map(({ heading, code }) => `${heading} ${code}`).sort()]);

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
  expect(open(text)).toMatchObject({ skippedLines: [6] });
});

test("a trade's amount may be with or without its fee", () => {
  const text = sheet(
    '2024-01-02,deposit,,,,,3000',
    '2024-01-02,buy,A,10,100,5,1000',
    '2024-01-02,buy,B,10,100,5,1005',
  );
  expect(importText(text).current.cash.toString()).toBe('990');
});

test.each([
  [
    '2024-02-30,buy,,x,0,-1',
    ['date notADate', 'fee negative', 'price notPositive', 'qty notANumber', 'symbol missing'],
  ],
  ['2090-06-03,reset', ['date futureDate']],
  ['2024-01-02,buy,A B,-1,1', ['qty negative', 'symbol notASymbol']],
  ['2024-01-02,buy,A,0.000000001,1,0.001', ['fee tooPrecise', 'qty tooPrecise']],
  ['2024-01-02,buy,A,10,100,5,100', ['amount amountDisagrees']],
  ['2024-01-02,deposit', ['amount missing']],
  ['2024-01-02,deposit,,,,,-5', ['amount negative']],
  ['2024-01-02,deposit,,,,,1000000000000', ['amount tooLarge']],
  ['2024-01-02,deposit,,,,,1.23457E+11', ['amount rounded']],
  ['2024-01-02,deposit,,,,,5,,dollars', ['currency notACurrency']],
  ['2024-01-02,dividend,A,,,1,5', ['fee feeWithoutTrade']],
  ['2024-01-02,split,A,,,,,4', ['ratio notARatio']],
  ['2024-01-02,rename,A', [' missing']],
  ['2024-01-02,deposit,,,,,5,50,,USD', ['date tooManyCells']],
])('names every bad cell of %s', (row, faults) => {
  expect(faultsOf(sheet('', row))).toEqual([[3, ...faults]]);
});

test.each(['transfer', 'constructor'])('asks what the type %s means', (type) => {
  expect(planOf(sheet(`2024-01-02,${type},,,,,5`)).rows).toMatchObject([{ reason: 'unknownAction' }]);
});

test('a row dated tomorrow is taken, since it may come from an earlier time zone', () => {
  expect(faultsOf(sheet('2090-06-02,reset'))).toEqual([]);
});

test('a space after each separator is no part of a note, and an exact exponent is read', () => {
  const { tx } = importText('date, type, amount, note\n2024-01-02, deposit, 1.2505E+03, savings').rows[0];
  expect(tx).toMatchObject({ amount: '1250.5', note: 'savings' });
});

test("a spreadsheet's exponent with a Unicode minus is read", () => {
  const { rows } = importText(sheet('2024-01-02,deposit,,,,,5', '2024-01-02,buy,BTC,4.234E−05,50000'));
  expect(rows[1].tx).toMatchObject({ qty: '0.00004234' });
});

test('a file has one currency', () => {
  const text = sheet(
    '2024-01-02,deposit,,,,,5,,EUR',
    '2024-01-02,deposit,,,,,5,,USD',
    '2024-01-02,deposit,,,,,£5',
  );
  expect(faultsOf(text)).toEqual([
    [3, 'currency otherCurrency'],
    [4, 'amount otherCurrency'],
  ]);
});

test.each([
  ['4 for 1', '4:1'],
  ['1:10', '1:10'],
  ['04:01:00', '4:1'],
  ['3-for-2', '3:2'],
])('reads the ratio %s', (written, ratio) => {
  expect(planOf(sheet(`2024-01-02,split,A,,,,,${written}`)).rows[0].entries).toMatchObject([{ ratio }]);
});

test('asks what the file does not settle, and reads nothing until told', () => {
  const text = 'date;type;amount\n01/02/2024;deposit;1.500';
  expect(read(text).questions).toMatchObject({
    dateOrder: { choices: [{ reading: '2024-02-01' }, { reading: '2024-01-02' }] },
    decimalMark: { cell: { line: 2 }, choices: [{ reading: '1.500' }, { reading: '1500' }] },
  });
  expect(read(text, { dateOrder: 'mdy' }).contents).toBeNull();
  const { tx } = importText(text, { dateOrder: 'mdy', decimalMark: ',' }).rows[0];
  expect(tx).toMatchObject({ date: '2024-01-02', amount: '1500' });
});

test("a newest-first file enters each day's rows from the bottom up", () => {
  const text = sheet(
    '2024-01-03,sell,A,1,5',
    '2024-01-02,buy,A,1,6',
    '2024-01-02,buy,A,1,5',
    '2024-01-02,deposit,,,,,11',
  );
  expect(importText(text).current.realizedPnL.toString()).toBe('0');
});

test('a version 1 export keeps its periods, and sells the dust that its splits left', () => {
  const text = [
    'date,type,symbol,qty,price,fee,amount,ratio,currency,note,entry_order,price_origin,market_price,market_date',
    '2023-01-02,deposit,,,,,7,,USD,,1,,,',
    '2024-01-02,reset,,,,,,,USD,,2,,,',
    '2024-01-02,deposit,,,,,300,,USD,,3,,,',
    ...[4, 5, 6].map((order) => `2024-01-03,buy,A,10,10,0,,,USD,,${order},typed,,`),
    '2024-02-01,split,A,,,,,1 for 3,USD,,7,,,',
    '2024-03-01,sell,A,9.99999999,33,0,,,USD,,8,,,',
  ].join('\r\n');
  const { periods, current } = importText(text);
  expect(periods.map(({ cash }) => cash.toString())).toEqual(['7', '330']);
  expect(current.positions.size).toBe(0);
});

test.each([
  ['', 'empty'],
  ['date,type\n', 'noRows'],
  ['Date,Close\n2024-01-02,5', 'noTable'],
  ['PK\u0003\u0004\0\0', 'notText'],
  ['date,type,note\n2024-01-02,reset,"open', 'brokenQuotes'],
  ['date,type\n' + '2024-01-02,reset\n'.repeat(200_001), 'tooManyRows'],
])('refuses a whole file, case %#', (text, code) => {
  expect(open(text)).toMatchObject({ code });
});

test("a fee's minus is a refund, unless the sheet gives its withdrawals a minus too", () => {
  const cashWith = (withdrawn: number) =>
    importText(
      sheet('2024-01-02,deposit,,,,,10', `2024-01-03,withdraw,,,,,${withdrawn}`, '2024-01-04,fee,,,,,-4'),
    ).current.cash;
  expect([cashWith(1), cashWith(-1)].map(String)).toEqual(['13', '5']);
});
