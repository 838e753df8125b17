import { screen } from '@testing-library/react-native';
import { plugInStandIn } from '@/hooks/queries/testing/plugInStandIn';
import { press, renderApp } from './testing/renderApp';

beforeEach(() => void plugInStandIn());

test('the app opens on the portfolio, among five tabs', async () => {
  await renderApp();
  expect(screen.getAllByRole('tab').map((tab) => tab.props.accessibilityLabel)).toEqual([
    'Research',
    'Portfolio',
    'Analytics',
    'Tracker',
    'More',
  ]);
  expect(screen.getByRole('tab', { name: 'Portfolio' })).toBeSelected();
  await press('Tracker', 'tab');
  expect(screen.getByRole('tab', { name: 'Tracker' })).toBeSelected();
});

test('a sheet hides the page under it from screen readers until it closes', async () => {
  await renderApp('LedgerEntry', { type: 'deposit' });
  expect(screen.queryByRole('tab', { name: 'More' })).toBeNull();
  await press('Close');
  expect(screen.getByRole('tab', { name: 'More' })).toBeOnTheScreen();
});
