import { screen } from '@testing-library/react-native';
import { plugInStandIn } from '@/hooks/queries/testing/plugInStandIn';
import { press, renderApp, type } from '@/navigation/testing/renderApp';
import { resetStore } from '@/store/testing/resetStore';
import { ALL_IN_ALFA } from '@/kits/analysis/testing/portfolio';

beforeEach(async () => {
  resetStore(ALL_IN_ALFA);
  plugInStandIn();
  await renderApp('Scenario');
  await screen.findByText('From $1,000.00');
  await type('ALFA shock', '-20');
  await type('ALFA growth', '5');
  await press('3 years', 'radio');
});

test('shows the value at the horizon, and a heatmap cell can be inspected', async () => {
  expect(screen.getByTestId('hero-value')).toHaveTextContent('$926.10');
  await press(/^ALFA at a −20% shock/);
  expect(screen.getByTestId('chart-reading')).toHaveTextContent(/−\$73\.90, from \$1,000\.00 to \$926\.10/);
});

test('a target adds its assets and its case, and keeps what was typed', async () => {
  await press('Halves', 'radio');
  expect(screen.getByLabelText(/^Target allocation, \$963\.05/)).toBeTruthy();
  await press('Copy first to all');
  expect(screen.getByLabelText('BRVO shock')).toHaveDisplayValue('-20');
  expect(screen.getByLabelText(/^Target allocation, \$926\.10/)).toBeTruthy();
});

test('a shock below −100% is refused, and nothing can be saved until it is corrected', async () => {
  await type('ALFA shock', '-150');
  expect(screen.getByText('Must be −100 or more')).toBeTruthy();
  expect(screen.getByRole('button', { name: 'Save report' })).toBeDisabled();
  await type('ALFA shock', '-100');
  expect(screen.getByTestId('hero-value')).toHaveTextContent('$0.00');
  expect(screen.getByRole('button', { name: 'Save report' })).toBeEnabled();
});
