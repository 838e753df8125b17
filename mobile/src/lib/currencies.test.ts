import { CURRENCY_CODES, minorUnits } from './currencies';

test.each([
  ['USD', 2],
  ['JPY', 0],
  ['KWD', 3],
  ['HUF', 2],
  ['IDR', 2],
  ['IQD', 3],
  ['ZZZ', 2],
])('%s has %i decimals', (code, decimals) => expect(minorUnits(code)).toBe(decimals));

test('each code is three capitals, listed once', () => {
  expect([...new Set(CURRENCY_CODES.filter((code) => /^[A-Z]{3}$/.test(code)))]).toEqual(CURRENCY_CODES);
});

test('no currency has fewer decimals than this engine gave a version 1 ledger', () => {
  const fewer = Intl.supportedValuesOf('currency').filter((currency) => {
    const { maximumFractionDigits } = new Intl.NumberFormat('en', {
      style: 'currency',
      currency,
    }).resolvedOptions();
    return minorUnits(currency) < maximumFractionDigits!;
  });
  expect(fewer).toEqual([]);
});
