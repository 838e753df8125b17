import { act, screen } from '@testing-library/react-native';
import { plugInStandIn } from '@/hooks/queries/testing/plugInStandIn';
import { buy, deposit } from '@/lib/ledger/testing/build';
import { pass, pickDate, press, renderApp } from '@/navigation/testing/renderApp';
import { getLedger, getRecords, revert, useStoreState } from '@/store/records';
import { resetStore } from '@/store/testing/resetStore';

jest.mock('@/services/clock', () => ({
  ...jest.requireActual('@/services/clock'),
  today: () => '2025-01-10',
}));

const [MON, TUE, WED] = ['2025-01-06', '2025-01-07', '2025-01-08'];

function seed(setting) {
  resetStore({
    put: { transactions: [deposit(MON, 1000), buy(MON, 'ALFA', 10, 100)] },
    settings: { dividends: setting },
  });
  const dividends = [TUE, WED].map((date) => ({ date, amount: 0.5 }));
  plugInStandIn().setStock('ALFA', {
    quote: { price: 100 },
    history: { close: [100, 100, 100, 100, 100], dividends },
  });
}

const received = () => `${getLedger().current.dividends}`;

test('by default they are recorded when first seen, with a notice, and an undo of that stands', async () => {
  seed('cash');
  await renderApp('History');
  await screen.findByText('Recorded 2 dividends from ALFA, $10.00 in all.');
  expect(received()).toBe('10');

  await act(async () => void revert(useStoreState.getState().log.at(-1)!));
  await pass(1000);
  expect([received(), getRecords().dismissals.length]).toEqual(['0', 2]);
});

test('records from before the setting keep their figures, and are asked once', async () => {
  seed('unasked');
  await renderApp();
  await press('Choose');
  await press('Reinvest', 'radio');
  await screen.findByLabelText(/^Also records, 2 buys that reinvest/);
  expect(received()).toBe('0');
  await press('Save');
  expect([received(), getRecords().settings.dividends]).toEqual(['10.03', 'reinvest']);
  expect(screen.queryByText(/not recorded/, { includeHiddenElements: true })).toBeNull();
});

test('when asked, one accepted with another date is not offered again, and a declined one can be had back', async () => {
  seed('ask');
  await renderApp('Dividends');
  await press(/7 Jan 2025 · 10 × \$0\.50/);
  await press('Add with another amount or date');
  await pickDate('Date', '2025-01-09');
  await press('Confirm');
  await press(/8 Jan 2025 · 10 × \$0\.50/);
  await press('Do not offer it again');
  expect([received(), screen.queryByText('Not recorded yet')]).toEqual(['5', null]);
  await press(/8 Jan 2025 · 10 × \$0\.50/);
  await press('Add $5.00');
  expect(received()).toBe('10');
});
