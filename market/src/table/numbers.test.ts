import assert from 'node:assert/strict';
import { test } from 'node:test';
import { findDecimalMark, readNumberCell } from './numbers';

const markOf = (...texts: string[]) => findDecimalMark(texts.map((text, line) => ({ text, line })));

test('one number settles the mark for the file', () => {
  assert.equal(markOf('1.359', '1.350,22').mark, ',');
  assert.equal(markOf('1,359', '$12.5').mark, '.');
});

test('says which number is ambiguous, unless no mark matters', () => {
  assert.deepEqual(markOf('12', '1,234'), { mark: null, ambiguous: { text: '1,234', line: 1 } });
  assert.equal(markOf('12', '1234').mark, '.');
});

test('reads signs, groups, brackets and exponents', () => {
  assert.equal(readNumberCell('€ 1.234,50', ','), '1234.50');
  assert.equal(readNumberCell('(5.00)', '.'), '-5.00');
  assert.equal(readNumberCell('1,5E-07', ','), '1.5e-7');
});

test('a number in the other mark is refused, not misread', () => {
  assert.equal(readNumberCell('12,5', '.'), null);
  assert.equal(readNumberCell('12.5', ','), null);
});

test('a Unicode minus counts as a hyphen, in an exponent too', () => {
  assert.equal(readNumberCell('4.234E−05', '.'), '4.234e-5');
  assert.equal(readNumberCell('−4,2E−05', ','), '-4.2e-5');
  assert.equal(readNumberCell('–12.50', '.'), '-12.50');
});
