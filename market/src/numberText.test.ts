import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readTypedNumber } from './numberText';

const sameInEveryLocale = {
  '2,5': '2.5',
  '١٢٫٥': '12.5',
  '١٫٢٣٤': '1.234',
  '۱٬۲۳۴٫۵۰': '1234.50',
  '१९०.५': '190.5',
  '2.5': '2.5',
  '12,5': '12.5',
  '1,234.50': '1234.50',
  '1.234,50': '1234.50',
  '1 234,5': '1234.5',
  ' $1,200.00 ': '1200.00',
  '0,125': '0.125',
  '1.234.567': '1234567',
  '12,34,567.5': '1234567.5',
  '.5': '0.5',
  '−3': '-3',
  '-$3.10': '-3.10',
};

for (const [text, expected] of Object.entries(sameInEveryLocale)) {
  test(`"${text}" reads as ${expected} in every locale`, () => {
    assert.equal(readTypedNumber(text, '.'), expected);
    assert.equal(readTypedNumber(text, ','), expected);
  });
}

test('the locale decides 1,234', () => {
  assert.equal(readTypedNumber('1,234', '.'), '1234');
  assert.equal(readTypedNumber('1,234', ','), '1.234');
});

test('what is not a number is not guessed at', () => {
  for (const text of ['', '.', '-', 'abc', '1,2,3', '1.2.3', '1e5', '12 5', '5%']) {
    assert.equal(readTypedNumber(text, '.'), null, text);
  }
});
