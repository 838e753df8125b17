import { act, fireEvent, screen } from '@testing-library/react-native';
import { printToFileAsync } from 'expo-print';
import { captureRef } from 'react-native-view-shot';
import { plugInStandIn } from '@/hooks/queries/testing/plugInStandIn';
import { press, renderApp, type } from '@/navigation/testing/renderApp';
import { shareFile } from '@/services/files';
import { commit, commitWithBodies, getRecords } from '@/store/records';
import { resetStore } from '@/store/testing/resetStore';
import { ALL_IN_ALFA } from '@/kits/analysis/testing/portfolio';

jest.mock('@/services/files');
jest.mock('expo-print', () => ({
  printToFileAsync: jest.fn(async () => ({ uri: 'file:///cache/out.pdf' })),
}));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn(async () => '/cache/out.png') }));

let market: ReturnType<typeof plugInStandIn>;

beforeEach(() => {
  jest.clearAllMocks();
  resetStore(ALL_IN_ALFA);
  market = plugInStandIn();
});

async function saveRebalanceReport(name: string) {
  await renderApp('Rebalance');
  await press('Halves', 'radio');
  await screen.findByText('Sell 5');
  await press('Save report');
  await type('Name', name);
  await press('Save');
  screen.unmount();
  return getRecords().reports[0]!;
}

test('a report outlives its target and holdings, and opens read-only without the market', async () => {
  const { id } = await saveRebalanceReport('January');
  const transactions = getRecords().transactions.map((tx) => tx.id);
  expect(commit({ remove: { targets: ['halves'], transactions } }).ok).toBe(true);
  market.fault = 'offline';
  await renderApp('Report', { id });
  expect(screen.getByText('Sell 5')).toBeTruthy();
  expect(screen.getByLabelText('Target allocation, Halves')).toBeTruthy();
  expect(screen.queryByRole('button', { name: 'ALFA' })).toBeNull();
});

test('a report of changed inputs is not named after the setup that was open', async () => {
  await renderApp('Rebalance');
  await press('Halves', 'radio');
  await screen.findByText('Sell 5');
  for (const [action, name] of [['Save setup', 'Usual'], ['Save report']]) {
    await press(action);
    if (name) await type('Name', name);
    await press('Save');
  }
  await press('No selling', 'radio');
  await press('Save report');
  await press('Save');
  expect(
    getRecords()
      .reports.map(({ name, setupId }) => [name, setupId])
      .sort(),
  ).toEqual([
    [expect.stringMatching(/^Rebalance /), null],
    ['Usual', getRecords().setups[0]!.id],
  ]);
});

test('shares a PDF and an image, both marked where the prices were samples', async () => {
  market.source = { source: 'sample', sample: true, dataset: 'sample' };
  const { id } = await saveRebalanceReport('Q1 <plan>');
  await renderApp('Report', { id });
  expect(screen.getByText('Sample data')).toBeTruthy();

  await press('Share PDF');
  const { html } = jest.mocked(printToFileAsync).mock.calls[0]![0]!;
  for (const text of ['Q1 &#60;plan&#62;', 'Sample data', 'Sell 5']) expect(html).toContain(text);
  await press('Share image');
  await act(async () =>
    fireEvent(screen.getByTestId('report-picture', { includeHiddenElements: true }), 'layout'),
  );
  expect(captureRef).toHaveBeenCalledTimes(1);
  expect(jest.mocked(shareFile).mock.calls.flat()).toMatchObject([
    { mimeType: 'application/pdf', uri: 'file:///cache/out.pdf' },
    { mimeType: 'image/png', uri: 'file:///cache/out.png' },
  ]);
});

test.each(['not JSON', '{"sample":false,"frozen":{"plan":1}}'])(
  'a damaged body fails alone: %s',
  async (body) => {
    const report = {
      id: 'bad',
      setupId: null,
      kind: 'rebalance',
      name: 'Bad',
      createdAt: '2025-01-10T12:00:00.000Z',
    } as const;
    await commitWithBodies({ put: { reports: [report] }, reportBodies: { bad: body } });
    await renderApp('Report', { id: 'bad' });
    expect(screen.getByText('This report cannot be read')).toBeTruthy();
    await press('Delete report');
    await press('Delete');
    expect(getRecords().reports).toEqual([]);
  },
);
