import { screen } from '@testing-library/react-native';
import { plugInStandIn } from '@/hooks/queries/testing/plugInStandIn';
import type { Setup } from '@/lib/records/analysis';
import { press, renderApp, type } from '@/navigation/testing/renderApp';
import { getRecords } from '@/store/records';
import { resetStore } from '@/store/testing/resetStore';
import { ALL_IN_ALFA } from '@/kits/analysis/testing/portfolio';
import { changeScenario, scenarioDraft } from '../scenario/draft';

const crash = {
  id: 'crash',
  name: 'Crash',
  kind: 'scenario',
  updatedAt: '2025-01-10T12:00:00.000Z',
  params: { targetId: null, years: 3, assumptions: [{ symbol: 'ALFA', shockPct: -20, growthPct: 5 }] },
} satisfies Setup;

const names = () => getRecords().setups.map((setup) => setup.name);

beforeEach(() => {
  resetStore({ put: { ...ALL_IN_ALFA.put, setups: [crash] } });
  plugInStandIn();
});

test('duplicates, renames and deletes', async () => {
  await renderApp('Setups');
  await press('More for Crash');
  await press('Duplicate');
  await press('More for Crash copy');
  await press('Rename');
  await type('Name', 'crash');
  await press('Save');
  expect(screen.getByText('Another setup has this name')).toBeTruthy();
  await type('Name', 'Slump');
  await press('Save');
  await press('More for Crash');
  await press('Delete');
  expect(names()).toEqual(['Slump']);
});

test('compares with the draft, and can show the differences only', async () => {
  changeScenario({ ...crash.params, years: 10 });
  await renderApp('CompareSetup', { id: 'crash' });
  expect(screen.getByText('ALFA shock')).toBeTruthy();
  await press('Differences only', 'switch');
  expect(screen.queryByText('ALFA shock')).toBeNull();
  expect(screen.getByLabelText('Horizon: saved 3 years, draft 10 years')).toBeTruthy();
});

test('asks before a setup replaces a draft that is saved nowhere', async () => {
  changeScenario({ years: 10 });
  await renderApp('CompareSetup', { id: 'crash' });
  await press('Open this setup');
  await press('Cancel');
  expect(scenarioDraft.get().years).toBe(10);
  await press('Open this setup');
  await press('Replace');
  expect(await screen.findByLabelText('ALFA shock')).toHaveDisplayValue('-20');
});

test('saving under another name keeps both', async () => {
  await renderApp('CompareSetup', { id: 'crash' });
  await press('Open this setup');
  await screen.findByText('From $1,000.00');
  await press('Save setup');
  expect(screen.getByRole('button', { name: 'Replace' })).toBeTruthy();
  await type('Name', 'Dip');
  await press('Save');
  expect(names()).toEqual(['Crash', 'Dip']);
});
