import { buy, split } from '../ledger/testing/build';
import { atMarket, bookOf, flatHistory, FOUR_FOR_ONE, quoteOf, SYMBOL } from '../splits/testing/market';
import { agedFill, closeFill, type Fill, type FillResult, quoteFill, roundFill } from './fill';
import { needsRefresh } from './quoteAge';
import { canStayInTodaysShares, doubtPrice } from './typedPrice';

const empty = bookOf([]);
const on = (date: string) => ({ currency: 'USD', date, sample: false, now: Date.parse(`${date}T20:00:00Z`) });
const reporting = flatHistory(100, [FOUR_FOR_ONE]);
const silent = flatHistory(100, null);

function filled(result: FillResult): Fill {
  if (!result.ok) throw new Error(result.reason.code);
  return result.fill;
}

test.each([
  [718.010009765625, 'USD', '718.01'],
  [228.8, 'USD', '228.80'],
  [1.23456, 'USD', '1.235'],
  [0.00123456, 'USD', '0.001235'],
  [100.005, 'USD', '100.01'],
  [12345.6, 'JPY', '12346'],
  [85.55, 'JPY', '85.55'],
])('%d %s fills as %s', (price, currency, expected) => {
  expect(roundFill(price, currency)).toBe(expected);
});

describe('dated today', () => {
  test('an open market gives a live price with its time', () => {
    const quote = quoteOf(101.234, '2024-06-28', { marketState: 'open' });
    expect(filled(quoteFill(quote, empty, on('2024-06-28'))).fields).toEqual({
      price: '101.23',
      marketPrice: '101.23',
      origin: { kind: 'live', asOf: quote.asOf },
    });
  });

  test("a closed market gives the last close, and the trade keeps that close's day", () => {
    expect(filled(quoteFill(quoteOf(100), empty, on('2024-06-30'))).fields).toMatchObject({
      origin: { kind: 'lastClose', asOf: '2024-06-28' },
      marketDay: '2024-06-28',
    });
  });

  test("Friday's quote has no age on Monday, and is four days old on Tuesday", () => {
    const ageOn = (date: string) => filled(quoteFill(quoteOf(100), empty, on(date))).ageInDays;
    expect(['2024-07-01', '2024-07-02'].map(ageOn)).toEqual([undefined, 4]);
  });

  test('a cached or sample price says so', () => {
    const kindWith = (flags: object) =>
      filled(quoteFill(quoteOf(100), empty, { ...on('2024-06-28'), ...flags })).fields.origin.kind;
    expect([{ cached: true }, { sample: true }].map(kindWith)).toEqual(['cached', 'sample']);
  });

  test('a cached quote from before a split is divided, recorded or only reported', () => {
    const old = quoteOf(400, '2024-03-01');
    const recorded = bookOf([split('2024-03-04', SYMBOL, '4:1')]);
    const divided = { fields: { price: '100.00' }, splitRatio: '4:1' };
    expect(filled(quoteFill(old, recorded, on('2024-06-28')))).toMatchObject(divided);
    expect(filled(quoteFill(old, empty, { ...on('2024-06-28'), history: reporting }))).toMatchObject(divided);
  });

  test('no quote and another currency fill nothing', () => {
    expect(quoteFill(undefined, empty, on('2024-06-28'))).toEqual({ ok: false, reason: { code: 'noQuote' } });
    expect(quoteFill(quoteOf(9, '2024-06-28', { currency: 'EUR' }), empty, on('2024-06-28'))).toEqual({
      ok: false,
      reason: { code: 'otherCurrency', currency: 'EUR' },
    });
  });

  test('the label follows the age of the price, whatever the source says of the market', () => {
    const fill = filled(
      quoteFill(quoteOf(100, '2024-06-28', { marketState: 'open' }), empty, on('2024-06-28')),
    );
    const after = (minutes: number) => agedFill(fill, Date.parse(fill.quote!.asOf) + minutes * 60_000);
    expect([1, 15, 45, 9 * 1440].map((minutes) => after(minutes).fields.origin.kind)).toEqual([
      'live',
      'delayed',
      'stale',
      'stale',
    ]);
    expect(after(15).standing?.minutesOld).toBe(15);
  });

  test('a quote is asked for again a minute after it was fetched, or in an open market after it was made', () => {
    const open = quoteOf(100, '2024-06-28', { marketState: 'open' });
    const at = Date.parse(open.asOf);
    expect([60_000, 60_001].map((age) => needsRefresh(open, at + age, at + age))).toEqual([false, true]);
    const later = at + 3_600_000;
    expect([60_000, 60_001].map((age) => needsRefresh(quoteOf(100), later, later + age))).toEqual([
      false,
      true,
    ]);
  });

  test("Friday's quote has no age on the Tuesday after a holiday", () => {
    expect(filled(quoteFill(quoteOf(100, '2024-05-24'), empty, on('2024-05-28'))).ageInDays).toBeUndefined();
  });
});

describe('dated earlier', () => {
  test("a Sunday fills Friday's close, never the dividend-adjusted one", () => {
    const history = { ...silent, adjClose: silent.close.map(() => 90) };
    expect(filled(closeFill(history, empty, on('2024-04-07')))).toMatchObject({
      day: '2024-04-05',
      fields: { price: '100.00', origin: { kind: 'historical', asOf: '2024-04-05' } },
    });
  });

  test('a close is carried five trading days, the Fourth of July not among them', () => {
    expect(filled(closeFill(silent, empty, on('2024-07-08'))).day).toBe('2024-06-28');
    expect(closeFill(silent, empty, on('2024-07-09'))).toMatchObject({
      reason: { code: 'closeTooOld', lastDay: '2024-06-28' },
    });
  });

  test('before the first close, or with none, it says why', () => {
    expect(closeFill(silent, empty, on('2024-01-01'))).toMatchObject({
      reason: { code: 'beforeHistory', firstDay: '2024-01-02' },
    });
    expect(closeFill({ ...silent, dates: [], close: [] }, empty, on('2024-01-01'))).toMatchObject({
      reason: { code: 'noHistory' },
    });
  });

  test('a close from before a reported split is filled as traded', () => {
    expect(filled(closeFill(reporting, empty, on('2024-03-01')))).toMatchObject({
      fields: { price: '400.00', marketPrice: '400.00' },
      splitRatio: '4:1',
      inTodaysShares: false,
    });
  });

  test("a source that cannot report splits fills in today's shares", () => {
    expect(filled(closeFill(silent, empty, on('2024-03-01')))).toMatchObject({
      fields: { price: '100.00' },
      inTodaysShares: true,
    });
  });

  test('unless the ledger has the split, which will multiply these shares too', () => {
    const book = bookOf([split('2024-03-04', SYMBOL, '4:1')]);
    expect(filled(closeFill(silent, book, on('2024-03-01'))).fields.price).toBe('400.00');
  });

  test("a holding kept in today's shares is added to in today's shares", () => {
    const book = bookOf([atMarket(buy('2024-02-01', SYMBOL, 40, 100))]);
    expect(filled(closeFill(reporting, book, on('2024-03-01')))).toMatchObject({
      fields: { price: '100.00' },
      inTodaysShares: true,
    });
  });
});

describe('a typed price', () => {
  const adjusted = filled(closeFill(silent, empty, on('2024-03-01')));
  const asTraded = filled(closeFill(reporting, empty, on('2024-03-01')));

  test('near the close raises nothing', () => {
    expect(doubtPrice('108', adjusted)).toBeNull();
  });

  test('far from it is pointed out', () => {
    expect(doubtPrice('170', adjusted)).toEqual({ kind: 'far' });
  });

  test('four times the close may be from before a split', () => {
    expect(doubtPrice('396', adjusted)).toEqual({ kind: 'unknownSplit' });
  });

  test('but not where the source reports its splits, or against a quote, however old', () => {
    const oldQuote = filled(quoteFill(quoteOf(100), empty, on('2024-11-01')));
    expect([doubtPrice('280', asTraded), doubtPrice('125', oldQuote)]).toEqual([
      { kind: 'far' },
      { kind: 'far' },
    ]);
  });

  test("as traded, beside trades in today's shares, can be converted by the known ratio", () => {
    const book = bookOf([atMarket(buy('2024-02-01', SYMBOL, 40, 100))]);
    const inTodaysShares = filled(closeFill(reporting, book, on('2024-03-01')));
    expect(doubtPrice('430', inTodaysShares)).toEqual({ kind: 'asTraded', ratio: '4:1' });
  });

  test("a quarter of the price as traded may be in today's shares", () => {
    expect(doubtPrice('101', asTraded)).toEqual({ kind: 'todaysShares', ratio: '4:1' });
  });

  test("stays in today's shares only while no older shares are in the ledger", () => {
    const older = buy('2024-02-01', SYMBOL, 10, 400);
    const canStay = (id: string) =>
      canStayInTodaysShares(bookOf([older]), { history: reporting }, { id, date: '2024-03-01' });
    expect([canStay('new'), canStay(older.id)]).toEqual([false, true]);
  });
});
