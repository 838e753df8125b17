import { addDays } from '@stock-research/market/day';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { FileError } from './fileError';
import { readPriceFile } from './priceFile';

const fileOf = (header: string, cells: string, separator = ',') =>
  [header, ...Array.from({ length: 30 }, (_, row) => addDays('2024-01-02', row) + separator + cells)].join(
    '\n',
  );
const lastClose = (text: string) => readPriceFile(text, 'daily', '2026-01-01').close.at(-1);

for (const [header, cells, close, separator] of [
  ['Date,Close', '178.19', 178.19],
  ['Date,Close', '5400', 5400],
  ['Date;Close', '178,19', 178.19, ';'],
  ['Date,Close,Volume', '178.19,1200', 178.19],
  ['Date,Open,High,Low,Close,Volume', '178,179,177,178.19,1200', 178.19],
  ['Date,Adj Close,Close,High,Low,Open,Volume', '170.5,178.19,179,177,178,1200', 178.19],
  ['Date,Close,Adj Close', '178.19,170.25', 178.19],
] as const) {
  test(`wherever a last line of ${header} with ${close} stops, no other price comes of it`, () => {
    const whole = fileOf(header, cells, separator);
    assert.equal(lastClose(whole), close);
    for (let end = whole.lastIndexOf('\n'); end < whole.length; end++) {
      try {
        assert.equal(lastClose(whole.slice(0, end)), close);
      } catch (error) {
        if (!(error instanceof FileError)) throw error;
        assert.equal(error.line, 31);
      }
    }
  });
}

test('a round last price is read once its line has ended', () => {
  const text = `${fileOf('Date,Close', '178.19')}\n2024-02-05,178`;
  assert.throws(() => lastClose(text), /end it with a line break/);
  assert.equal(lastClose(`${text}\n`), 178);
});
