import fc from 'fast-check';
import { unitsText } from '../ledger/units';
import { Decimal } from '../money';
import { importText, planOf, read, told } from './testing/importText';

const SIGNED = 'Date,Action,Symbol,Description,Quantity,Price,Fees,Amount';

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

  test('one is taken back only once', () => {
    const reversal = '2024-01-16,Dividend,NOK,,,,,-10';
    expect(told([SIGNED, '2024-01-15,Dividend,NOK,,,,,10', reversal, reversal])).toEqual([
      '0 takenBack',
      '0 takenBack',
      '-10 fee NOK',
    ]);
  });

  test('a reinvestment that spends cash and lacks its shares is refused, and is no fee', () => {
    expect(told([SIGNED, '2024-01-15,Dividend,A,,,,,10', '2024-01-15,Reinvestment,A,,,,,-10'])).toEqual([
      '10 dividend A',
      '0 badCells',
    ]);
  });
});

test('a rare currency counts in the column that goes with an amount', () => {
  expect(
    told([
      'Date,Action,Total,Currency (Total)',
      '2024-01-15,Deposit,100,GEL',
      '2024-01-16,Deposit,50,GEL',
      '2024-01-17,Deposit,9000,KZT',
    ]),
  ).toEqual(['100 deposit', '50 deposit', '9000 otherCurrency']);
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
    const { contents } = read(text, { omittedAccounts: ['Main'] });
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

describe('shapes of other brokers', () => {
  test('an order that is listed with its fills counts once', () => {
    expect(
      told([
        'Level of Detail,Symbol,Trade Date,Quantity,Price,Proceeds',
        'ORDER,A,2024-01-15,-3,10,30',
        'EXECUTION,A,2024-01-15,-1,10,10',
        'EXECUTION,A,2024-01-15,-2,10,20',
      ]),
    ).toEqual(['30 sell A 3 10 0', '0 listedTwice', '0 listedTwice']);
  });

  test("a dividend at a share's price bought shares, unless it is one times its amount", () => {
    expect(
      told([
        'Date,Fund,Category,Price,Shares,Amount,Total Value',
        '2024-01-15,ABC,Buy,100,2,200,200',
        '2024-02-15,ABC,Dividend,110,0.1,11,231',
        '2024-03-15,ABC,Dividend,90,1,90,231',
      ]),
    ).toEqual(['-200 buy ABC 2 100 0', '0 dividend ABC, buy ABC 0.1 110 0', '90 dividend ABC']);
  });

  test('the first of two descriptions may be the action', () => {
    expect(
      told([
        'Trade Date,Type,Description 1,Description 2,Symbol,Quantity,Amount',
        '2024-01-15,SecurityTransactions,Sale,ACME INC,A,-2,50',
        '2024-01-16,Other,Withdrawal,TO BANK,--,--,(20)',
      ]),
    ).toEqual(['50 sell A 2 25 0', '-20 withdraw']);
  });

  test('a security with no ticker takes that of another row, else its ISIN, else its name', () => {
    expect(
      told([
        'Datum;Typ;Ticker;ISIN;Instrument;Stück;Betrag',
        '15.01.2024;Kauf;ACM;DE000ACME001;Acme AG;1;-5',
        '16.01.2024;Kauf;;DE000ACME001;Acme AG;1;-5',
        '17.01.2024;Kauf;;DE000BETA001;Beta AG;1;-5',
        '18.01.2024;Kauf;;;Gamma AG;1;-5',
      ]),
    ).toEqual(['ACM', 'ACM', 'DE000BETA001', 'GAMMA-AG'].map((symbol) => `-5 buy ${symbol} 1 5 0`));
  });
});

test('a fund of bonds can be held, and a bond cannot', () => {
  expect(
    told([
      'Date,Action,Symbol,Asset Class,Quantity,Amount',
      '2024-01-15,Buy,BND,Fixed Income,1,-70',
      '2024-01-15,Buy,912828ZZ9,Fixed Income,1000,-980',
    ]),
  ).toEqual(['-70 buy BND 1 70 0', '-980 bond']);
});

test.each([
  ['', 'missing'],
  ['NaN', 'notANumber'],
  ['n/a', 'notANumber'],
])('a dividend whose amount is "%s" names that cell', (amount, code) => {
  const { rows } = planOf(
    [SIGNED, '2024-01-15,Deposit,,,,,,5', `2024-01-16,Dividend,A,,,,,${amount}`].join('\n'),
  );
  expect(rows[1]).toMatchObject({ reason: 'badCells', faults: [{ code, heading: 'Amount' }] });
});

test('a currency must be one of ISO 4217, and may be given above the table', () => {
  const planIn = (code: string) => planOf(`Date,Action,Amount,Currency\n2024-01-15,Deposit,5,${code}`);
  expect(planIn('KES').contents.currency).toBe('KES');
  expect(planIn('XYZ')).toMatchObject({
    contents: { currency: 'USD' },
    rows: [{ faults: [{ code: 'notACurrency' }] }],
  });
  expect(planOf('Base Currency,GBP\nDate,Action,Amount\n2024-01-15,Deposit,5').contents.currency).toBe('GBP');
});

test('a bond is known by its coupon or its maturity, and keeps its cash however it ends', () => {
  expect(
    told([
      SIGNED,
      '2024-01-15,Buy,912586AC5,US BILL DUE 06/02/24,1000,99.5,,-995',
      '2024-01-15,Buy,GB00BK5CVX03,UKT 0 5/8 06/07/25,1000,99,,-990',
      '2024-06-02,Corp Action,912586AC5,US BILL DUE 06/02/24,1000,,,1000',
    ]),
  ).toEqual(['-995 bond', '-990 bond', '1000 corporateAction']);
});

test("an option's sale brings cash, though its fee is more than its price per share", () => {
  expect(told([SIGNED, '2024-01-15,Sell to Close,A 12/07/2024 48.50 P,,1,1.40,5.60,134.40'])).toEqual([
    '134.4 derivative',
  ]);
});

test('a dividend that is described as reinvested buys its shares', () => {
  expect(told([SIGNED, '2024-01-15,Dividend,A,Dividend Reinvested,2,5,,10'])).toEqual([
    '0 dividend A, buy A 2 5 0',
  ]);
});

test('what was filled of a cancelled order is a trade', () => {
  const rows = ['2024-01-15,Buy,A,Cancelled,3,10,5', '2024-01-15,Buy,A,Cancelled,0,10,'];
  expect(told(['Filled Time,Side,Symbol,Status,Filled,Total Qty,Avg Price', ...rows])).toEqual([
    '-15 buy A 3 5 0',
    '0 nothing',
  ]);
});

test('a trade may be told by its description alone', () => {
  expect(
    told([
      'Date,Type,Description,Misc Fees,Amount',
      '2024-01-15,TRD,"BOT +1,000 ACME @2.50",,-2500.00',
      '2024-01-16,TRD,SOLD -500 ACME @3.00,-0.25,1500.00',
      '2024-01-17,TRD,SOLD -1 ACME 100 19 JAN 24 4 CALL @.10,,10.00',
    ]),
  ).toEqual(['-2500 buy ACME 1000 2.5 0', '1499.75 sell ACME 500 3 0.25', '10 derivative']);
});

test('a column that says call or put marks options, whatever its heading', () => {
  const rows = ['2024-01-15,BUY,A,1,5,STOCK', '2024-01-15,BUY,A,1,2,CALL'];
  expect(told(['Date,Side,Symbol,Qty,Price,Type', ...rows])).toEqual(['-5 buy A 1 5 0', '-2 derivative']);
});

test('shares that vest are no deposit of their value, though the file names no symbol', () => {
  const lines = ['Vest Date,Type,Price,Quantity,Net Cash Proceeds', '2024-01-15,Release,102.25,400,0.00'];
  expect(told(lines)).toEqual(['0 sharesMoved']);
});
