import { planOf, read, told } from '../testing/importText';
import { meaningOf } from '../vocabulary/actions';

describe('the table', () => {
  test('is found under titles and a table of positions, and above totals and disclaimers', () => {
    const text = [
      'Transactions for account "Main, as of 31 Jan',
      'Symbol,Quantity,Price,Value',
      'A,1,5,5',
      '',
      'Run Date,Action,Amount ($)',
      '01/31/2024,Wire received,"1,000.00"',
      'Total,,"1,000.00"',
      ',,,For information only.',
    ].join('\n');
    expect(told([text])).toEqual(['1000 deposit']);
    expect(read(text).file.skippedLines).toEqual([7, 8]);
  });

  test('may be several, each named at the start of its lines', () => {
    expect(
      told([
        'Trades,Header,Asset Category,Currency,Symbol,Date/Time,Quantity,T. Price,Proceeds,Comm/Fee',
        'Trades,Data,Stocks,USD,BRK B,"2024-01-15, 10:30:00",5,400,-2000,-1',
        'Trades,Data,Stocks,USD,BRK B,"2024-01-16, 10:30:00",-2,410,820,-1',
        'Trades,SubTotal,Stocks,USD,BRK B,,3,,-1180,-2',
        'Trades,Data,Forex,USD,EUR.USD,"2024-01-17, 10:30:00",100,1.1,-110,0',
        'Dividends,Header,Currency,Date,Description,Amount',
        'Dividends,Data,USD,2024-03-14,KO(US1912161007) Cash Dividend USD 0.50 per Share,2.5',
        'Codes,Header,Code,Meaning',
        'Codes,Data,O,Opening 1',
        'Deposits & Withdrawals,Header,Currency,Settle Date,Description,Amount',
        'Deposits & Withdrawals,Data,USD,2024-01-02,Electronic Fund Transfer,5000',
      ]),
    ).toEqual([
      '-2001 buy BRK.B 5 400 1',
      '819 sell BRK.B 2 410 1',
      '-110 exchange',
      '2.5 dividend KO',
      '5000 deposit',
    ]);
  });

  test('a trade that two tables list counts once', () => {
    expect(
      told([
        'Date,Details,Amount,Balance',
        '15/03/2024,"Bought 1,500 Acme Fund (ACME)",-3000.50,0',
        'Date,Investment Name,Transaction Details,Quantity,Price',
        '17/03/2024,Acme Fund (ACME),Bought Acme Fund,1500,2.00',
      ]),
    ).toEqual(['-3000.5 buy ACME 1500 2.00033 0', '0 listedTwice']);
  });
});

describe('columns', () => {
  const rolesOf = (...lines: string[]) => read(lines.join('\n')).layouts[0].roles;

  test('are told by their cells where a heading could be several things', () => {
    expect(
      rolesOf('Time,Type,Action,Valuta,Change,Price,Quantity', '2024-01-15 10:00,Margin,Buy,EUR,0.4,5,1'),
    ).toEqual([...['date', null, 'action', 'currency'], ...[null, 'price', 'qty']]);
  });

  test('are told by one word, or by their cells alone, where the heading is not listed', () => {
    expect(
      rolesOf(
        'Deal Date/Time,Type,Asset Id,Asset Quantity,Total Deal Value,Cash Balance Amount,Ref',
        '2024-01-15,Order,IE00B4L5Y983,2,10,90,Sold',
      ),
    ).toEqual(['date', 'action', 'isin', 'qty', 'amount', 'balance', null]);
  });

  test('are known when a wrong encoding has lost their accents', () => {
    expect(rolesOf('Datum;Typ;St\uFFFDck;Geb\uFFFDhren', '15.01.2024;Kauf;1;2')).toEqual([
      'date',
      'action',
      'qty',
      'fee',
    ]);
  });

  test("follow the user's word, as do actions and symbols", () => {
    const text = 'Date,Action,ISIN,Quantity,Amount,Paid\n2024-01-15,Zork,IE00B4L5Y983,2,7,10';
    const { key } = read(text).file.tables[0];
    expect(told([text])).toEqual(['0 unknownAction']);
    const corrections = {
      columns: { [key]: { 5: 'amount' } },
      meanings: { Zork: 'buy' },
      symbols: { IE00B4L5Y983: 'IWDA.AS' },
    } as const;
    expect(told([text], { corrections })).toEqual(['-10 buy IWDA.AS 2 5 0']);
  });
});

test.each([
  [
    'buy',
    'Market buy',
    'YOU BOUGHT HIGH DIVIDEND TAX FUND',
    'Kauf',
    'Achat',
    'Köp',
    'Acquisto',
    'BUY_TO_OPEN',
  ],
  ['sell', 'SELL - LIMIT', 'Verkauf', 'Verkoop', 'Vente', 'Venta', 'Sälj', 'Sprzedaż'],
  ['dividend', 'Non-Qualified Div', 'Long Term Cap Gain', 'Ausschüttung', 'Utdelning', 'Payment in Lieu'],
  ['interest', 'Credit Interest', 'Zinsen', 'Intérêts', 'Rente', 'INTEREST_FROM_CASH'],
  ['tax', 'Foreign Tax Paid', 'Dividendbelasting', 'Quellensteuer', 'Ritenuta', 'Interest tax'],
  ['fee', 'ADR Mgmt Fee', 'Wire fee', 'Depotgebühren', 'Frais', 'Buy commission', 'Margin Interest'],
  ['deposit', 'CASH TOP-UP', 'Deposit for investment purchases', 'Einzahlung', 'Storting', 'Versement'],
  ['withdraw', 'Wire Sent', 'Auszahlung', 'Retrait', 'Uttag'],
  ['derivative', 'Sell to Open', 'Sell Short', 'Expired'],
  ['corporateAction', 'Stock Merger', 'Spin-off', 'Stock Div Dist', 'Cash In Lieu'],
])('the words for %s', (meaning, ...actions) => {
  expect(actions.map((action) => [action, meaningOf(action)?.meaning])).toEqual(
    actions.map((action) => [action, meaning]),
  );
});

describe('spelling', () => {
  test.each(['($1,234.50)', '-$1,234.50', '1.234,50-', 'USD -1,234.50', '−1 234,50', '1,234.50 DR'])(
    '%s leaves the account',
    (amount) => {
      expect(told(['Date;Activity;Amount', `2024-01-15;Transfer;${amount}`])).toEqual(['-1234.5 withdraw']);
    },
  );

  test.each([
    '20240115;093000',
    '01/17/2024 as of 01/15/2024',
    '15.01.2024 um 09:30 Uhr',
    '2024-01-15T23:30:00-0500',
  ])('%s is one day', (date) => {
    expect(planOf(`Date,Activity,Amount\n${date},Deposit,5`).rows[0].date).toBe('2024-01-15');
  });

  test('the order of dates follows from their being in the past, or from their sequence, and else is asked', () => {
    const questionsOf = (...dates: string[]) =>
      read(['Date,Activity,Amount', ...dates.map((date) => `${date},Deposit,5`)].join('\n'), {
        today: '2024-03-15',
      }).questions;
    expect(questionsOf('01/09/2024')).toEqual({});
    expect(
      questionsOf('9/1/2023', '3/2/2023', '8/2/2023', '1/3/2023', '7/3/2023', '2/4/2023', '5/4/2023'),
    ).toEqual({});
    expect(questionsOf('9/1/2023', '3/2/2023')).toHaveProperty('dateOrder');
  });

  test('in a column with both decimal marks, a row that proves neither is not guessed', () => {
    const rows = ['1,50', '2.25', '1.500'].map((amount) => `2024-01-15;Deposit;${amount}`);
    expect(told(['Date;Activity;Amount', ...rows])).toEqual(['1.5 deposit', '2.25 deposit', '0 badCells']);
  });
});

test("a lot never takes its quote's date, though a dividend may take that of its settlement", () => {
  const lots = (...dates: string[]) =>
    planOf(
      ['Symbol,Date,Trade Date,Price,Quantity', ...dates.map((date) => `A,2024/06/03,${date},5,1`)].join(
        '\n',
      ),
    ).rows.map(({ date, reason }) => reason ?? date);
  expect(lots('20240115', '20240116.0', '"20,240,117"', '')).toEqual([
    '2024-01-15',
    '2024-01-16',
    '2024-01-17',
    'badCells',
  ]);
  expect(lots('', 'soon')).toEqual(['badCells', 'badCells']);
  expect(planOf('Trade Date,Settle Date,Action,Amount\n-,2024-01-15,Dividend,5').rows[0].date).toBe(
    '2024-01-15',
  );
});

describe('a header that is not recognised', () => {
  const ROWS = ['2024-01-15;入金;;;1000', '2024-01-16;買付;ACME;2;-500'];
  const columns = { 0: 'date', 1: 'action', 2: 'symbol', 3: 'qty', 4: 'amount' } as const;

  test.each([
    ['under a title', ['取引履歴', '約定日;取引;銘柄;数量;金額'], 3],
    ['or missing', [], 1],
  ])('%s waits for the columns to be named', (_, above, firstLine) => {
    const text = [...above, ...ROWS].join('\n');
    const { file, contents } = read(text);
    expect(contents).toBeNull();
    expect(file.tables[0]!.rows[0]!.line).toBe(firstLine);
    const meanings = { 入金: 'deposit', 買付: 'buy' } as const;
    const corrections = { columns: { [file.tables[0]!.key]: columns }, meanings, symbols: {} };
    expect(told([text], { corrections })).toEqual(['1000 deposit', '-500 buy ACME 2 250 0']);
  });
});

test('a footnote and a last line with stray quotes are remarks', () => {
  const lines = [
    'Date,Action,Amount,Settlement Date',
    '2024-01-15,Deposit,5,',
    '"1 This rate is that of the day before."',
    '"Downloaded" 01/16/2024, 6:29 PM',
  ];
  expect(told(lines)).toEqual(['5 deposit']);
});

test('a heading may say that its figure is per share, or in pence', () => {
  expect(told(['Date,Action,Symbol,Shares,Amount/Share', '2024-01-15,Buy,A,20,1.5'])).toEqual([
    '-30 buy A 20 1.5 0',
  ]);
  expect(told(['Date,Action,Symbol,Shares,Price (p)', '2024-01-15,Buy,A,20,150'])).toEqual([
    '-30 buy A 20 1.5 0',
  ]);
});
