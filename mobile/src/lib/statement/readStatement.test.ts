import fc from 'fast-check';
import { Decimal } from '../money';
import { unitsText } from './figures';
import { NO_CORRECTIONS } from './readStatement';
import { importText, type Options, planOf, read } from './testing/importText';
import { meaningOf } from './vocabulary/actions';

/** Each row as its cash and then its transactions, or its reason. */
function told(lines: string[], options?: Options) {
  return planOf(lines.join('\n'), options).rows.map(({ cash, reason, entries }) => {
    const words = entries.map(({ id, date, note, amount, ...rest }) => Object.values(rest).join(' '));
    return `${unitsText(cash)} ${reason ?? words.join(', ')}`.trim();
  });
}

const SIGNED = 'Date,Action,Symbol,Description,Quantity,Price,Fees,Amount';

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
    ).toEqual(['date', 'action', 'isin', 'qty', 'amount', null, null]);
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

describe("a row's cash", () => {
  test('rules over a rounded price, and over one in another currency', () => {
    expect(
      told([SIGNED, '2024-01-15,Buy,A,,9.598,74.29,,-713.08', '2024-01-15,Sell,B,,-2,500,1.00,799.00']),
    ).toEqual(['-713.08 buy A 9.598 74.295 0', '799 sell B 2 400 1']);
  });

  test('moves the ledger by exactly that, for any quantity', () => {
    const cents = fc.bigInt({ min: 1n, max: 10n ** 10n });
    fc.assert(
      fc.property(fc.bigInt({ min: 1n, max: 10n ** 16n }), cents, cents, (shares, paid, got) => {
        const qty = unitsText(shares);
        const [cost, proceeds] = [paid + 100n, got].map((amount) =>
          new Decimal(String(amount)).div(100).toFixed(2),
        );
        fc.pre(Math.max(Number(cost), Number(proceeds)) / Number(qty) < 1e11);
        const rows = [
          `2024-01-15,Deposit,,,,,,${cost}`,
          `2024-01-15,Buy,A,,${qty},,0.03,-${cost}`,
          `2024-01-16,Sell,A,,${qty},,0.03,${proceeds}`,
        ];
        expect(importText([SIGNED, ...rows].join('\n')).current.cash.toFixed(2)).toBe(proceeds);
      }),
      { seed: 5, numRuns: 200 },
    );
  });

  test('is less its charges where the amounts of the file are gross, and a tax against the usual sign is a refund', () => {
    expect(
      told([
        'date,type,ticker,shares,price,amount,tax,fee',
        '2024-01-15,Sell,A,6,100,600,14,1',
        '2024-01-16,Sell,A,1,100,100,-5,1',
        '2024-01-17,Dividend,A,10,1,10,2.5,0',
      ]),
    ).toEqual(['585 sell A 6 100 15', '104 sell A 1 104 0', '7.5 dividend A']);
  });

  test('takes its direction from the action where the file has no signs, and from the column where it has two', () => {
    expect(
      told(['Date,Activity,Total', '2024-01-15,Fee,2', '2024-01-15,Withdrawal,3', '2024-01-15,Transfer,4']),
    ).toEqual(['-2 fee', '-3 withdraw', '0 unknownAction']);
    expect(
      told([
        'Date,Description,Debit,Credit',
        '2024-01-15,Bank transfer,,9',
        '2024-01-16,Account fee,2,',
        '2024-01-17,Tax,,1',
      ]),
    ).toEqual(['9 deposit', '-2 fee', '1 tax']);
  });

  test('is that of its conversion, where the broker converts a foreign sum in rows of its own', () => {
    expect(
      told([
        'Datum,Product,ISIN,Omschrijving,FX,Mutatie,,Saldo',
        '16-01-2024,,,Valuta Debitering,,EUR,"-40,00",0',
        '16-01-2024,,,Valuta Creditering,"1,25",USD,"50,00",0',
        '16-01-2024,Acme,US0000000019,"Koop 2 @ 25,0 USD",,USD,"-50,00",0',
        '15-01-2024,Acme,US0000000019,Dividend,,USD,"3,00",0',
        '14-01-2024,,,Storting,,EUR,"40,00",0',
        '13-01-2024,,,Storting,,EUR,"1,00",0',
        '12-01-2024,,,Storting,,EUR,"1,00",0',
      ]).slice(0, 4),
    ).toEqual(['0 nothing', '0 nothing', '-40 buy US0000000019 2 20 0', '3 otherCurrency']);
  });
});

describe('dividends', () => {
  test('a reinvestment beside its dividend is only the buy', () => {
    expect(
      told([
        SIGNED,
        '2024-01-15,Reinvest Dividend,A,,,,,10',
        '2024-01-16,Reinvest Shares,A,,2,5,,-10',
        '2024-01-16,Dividend,B,,1,0,,-4',
      ]),
    ).toEqual(['10 dividend A', '-10 buy A 2 5 0', '-4 buy B 1 4 0']);
  });

  test('a reinvestment in one row is income and a buy', () => {
    expect(told([SIGNED, '2024-01-15,Dividend Reinvestment,A,,2,5,,10'])).toEqual([
      '0 dividend A, buy A 2 5 0',
    ]);
  });

  test('one that is taken back was never income', () => {
    expect(
      told([
        SIGNED,
        '2024-01-15,Dividend,NOK,,,,,10',
        '2024-01-16,Dividend,NOK,,,,,-10',
        '2024-01-16,Dividend,NOK,,,,,11',
      ]),
    ).toEqual(['0 takenBack', '0 takenBack', '11 dividend NOK']);
  });
});

test('what cannot be held is listed with its reason and its cash', () => {
  expect(
    told([
      SIGNED,
      '2024-01-15,Buy,A 01/19/2024 150.00 C,,1,2.00,0.65,-200.65',
      '2024-01-15,Buy,A,,1,2.00,0.65,-200.65',
      '2024-01-15,Buy,912828ZZ9,US TREASURY 1.5% 05/15/2030,1000,98.00,,-980.00',
      '2024-01-15,Merger,B,,10,,,500.00',
      '2024-01-15,Cash Merger,C,,-10,,,500.00',
      '2024-01-15,Transfer,D,,10,,,',
      '2024-01-15,Adjustment,,,,,,-3.00',
    ]),
  ).toEqual([
    '-200.65 derivative',
    '-200.65 derivative',
    '-980 bond',
    '0 corporateAction',
    '500 corporateAction',
    '0 sharesMoved',
    '-3 other',
  ]);
});

test('an order that was not carried out is no trade', () => {
  expect(
    told([
      'Symbol,Side,Status,Filled,Price,Filled Time',
      'A,Buy,Filled,1,@5.00,2024-01-15',
      'A,Buy,Cancelled,0,@5.00,',
    ]),
  ).toEqual(['-5 buy A 1 5 0', '0 nothing']);
});

describe('accounts and currencies', () => {
  const text =
    'Date,Account,Action,Amount,Currency\n2024-01-15,Main,Deposit,5,EUR\n2024-01-15,Main,Deposit,6,EUR\n2024-01-15,Pension,Deposit,7,CHF';

  test('an empty portfolio takes the commonest currency, and rows in another are listed', () => {
    expect(planOf(text).draft.settings).toEqual({ baseCurrency: 'EUR' });
    expect(told([text])).toEqual(['5 deposit', '6 deposit', '7 otherCurrency']);
  });

  test('an account can be left out', () => {
    const { contents } = read(text, { omittedAccounts: ['Main'], corrections: NO_CORRECTIONS });
    expect(contents).toMatchObject({
      currency: 'CHF',
      accounts: [{ value: 'Main' }, { value: 'Pension' }],
      readings: [{ line: 4 }],
    });
  });

  test('a list of lots is buys, in the currency of their exchange, and pence become pounds', () => {
    expect(planOf('Symbol,Trade Date,Purchase Price,Quantity\nAB.SW,20240115,10,2').contents.currency).toBe(
      'CHF',
    );
    expect(told(['Symbol,Trade Date,Price,Quantity,Currency', 'AB.L,20240115,1250,2,GBp'])).toEqual([
      '-25 buy AB.L 2 12.5 0',
    ]);
  });
});
