import { replay } from '../ledger';
import { accepted, buy, deposit, sell } from '../ledger/testing/build';
import { DEFAULT_SETTINGS } from '../records/settings';
import { saleTax } from './saleTax';

const lots = [
  deposit('2022-01-03', 5000),
  buy('2022-01-03', 'ALFA', 10, 100),
  buy('2024-03-01', 'ALFA', 10, 140),
];

function taxOn(qty, price, fee = '0', ...earlier) {
  const ledger = accepted(replay([...lots, ...earlier], 'USD'));
  const trades = [{ type: 'sell', symbol: 'ALFA', qty: String(qty), price: String(price) }];
  return saleTax(ledger, { trades }, fee, '2024-06-03', DEFAULT_SETTINGS);
}

test('a sell across two lots has both terms, after its fee', () => {
  expect(taxOn(15, 150, '3')).toEqual({ long: '498', short: '49', estimate: '86.46' });
});

test('a loss lowers the estimate only by what the year’s earlier gains owe', () => {
  expect(taxOn(5, 80).estimate).toBe('0');
  expect(taxOn(5, 80, '0', sell('2024-04-01', 'ALFA', 1, 140))).toEqual({
    long: '-100',
    short: '0',
    estimate: '-6',
  });
});
