import { createFormatter, numberLocale } from './format';

const us = createFormatter('en-US');

test('money rounds half up in decimal, where a float would round down', () => {
  expect(us.money('1.005', 'USD')).toBe('$1.01');
});

test('money follows the minor unit of its currency', () => {
  expect(us.money('1234.5', 'JPY')).toBe('¥1,235');
});

test('a loss that rounds to nothing has no sign', () => {
  expect(us.money(-0.001, 'USD', { signed: true })).toBe('$0.00');
  expect(us.money(-5, 'USD')).toBe('−$5.00');
  expect(us.percent(0.125, { signed: true })).toBe('+12.50%');
});

test('prices and quantities keep their own decimals', () => {
  expect([us.price('100.5', 'USD'), us.price('0.01234', 'USD'), us.quantity('1200.30')]).toEqual([
    '$100.50',
    '$0.01234',
    '1,200.3',
  ]);
});

test('a filled field uses the decimal mark of the locale, so 1.234 is not read back as 1234', () => {
  expect(createFormatter('de-DE').editable('1.234')).toBe('1,234');
});

test('days and compact numbers', () => {
  expect(us.day('2026-05-04')).toBe('4 May 2026');
  expect([us.compact(1_250_000), us.compact(950), us.compact(-26_000)]).toEqual(['1.25M', '950', '−26K']);
});

test.each([
  ['en-US', '.', '1,234.50'],
  ['de-CH', '.', /^1['’]234\.50$/],
  ['en-US', ',', '1.234,50'],
  ['de-DE', '.', '1,234.50'],
  ['ar-EG', '.', '1,234.50'],
  ['he-IL', '.', '1,234.50'],
])('numbers in %s follow a keypad with "%s"', (languageTag, mark, written) => {
  const format = createFormatter(numberLocale(languageTag, mark));
  expect(format.number(1234.5, 2)).toMatch(written);
  expect(format.editable('1.234')).toBe(`1${mark}234`);
  expect(format.money(5, 'USD')).not.toContain('\u200f');
});

test.each(['ar-EG', 'fa-IR', 'bn-BD'])(
  '%s gets Latin digits from an engine that ignores the request',
  (tag) => {
    const { NumberFormat } = Intl;
    const engine = jest
      .spyOn(Intl, 'NumberFormat')
      .mockImplementation((locale, options) => new NumberFormat(locale.split('-u-')[0], options));
    const written = createFormatter(numberLocale(tag, '.')).money('1234.5', 'USD');
    engine.mockRestore();
    expect(written).toBe('$1,234.50');
  },
);
