import { replay } from '../ledger';
import { accepted, buy, deposit, sell, withdraw } from '../ledger/testing/build';
import { withDefaults } from '../records/changes';
import { migrate } from './migrate';

const DAY = '2024-01-02';

function upgraded(baseCurrency: string, ...transactions: ReturnType<typeof deposit>[]) {
  const records = migrate(withDefaults({ transactions, settings: { baseCurrency } }), 1);
  expect(records.transactions).toHaveLength(transactions.length);
  return accepted(replay(records.transactions, baseCurrency)).current;
}

describe.each(['HUF', 'IDR', 'COP', 'PKR', 'RSD', 'IQD'])('a version 1 ledger in %s', (currency) => {
  test('written with two decimals keeps them', () => {
    const { cash } = upgraded(currency, deposit(DAY, '1000.50'), buy(DAY, 'ALFA', 3, '333.4'));
    expect(cash.toString()).toBe('0.3');
  });

  test('written in whole units may have spent all its cash on a gross that was rounded down', () => {
    const { cash, positions } = upgraded(currency, deposit(DAY, 1000), buy(DAY, 'ALFA', 3, '333.4'));
    expect([cash, positions.get('ALFA')!.cost].map(String)).toEqual(['0', '1000']);
  });

  test('written in whole units may have withdrawn a gross that was rounded up', () => {
    const rows = [
      deposit(DAY, 100),
      buy(DAY, 'ALFA', 3, 33),
      sell(DAY, 'ALFA', 3, '33.5'),
      withdraw(DAY, 102),
    ];
    const { cash, realizedPnL } = upgraded(currency, ...rows);
    expect([cash, realizedPnL].map(String)).toEqual(['0', '2']);
  });
});
