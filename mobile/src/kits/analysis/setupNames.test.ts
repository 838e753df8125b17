import type { Setup } from '@/lib/records/analysis';
import { nameOfCopy, setupNamed } from './setupNames';

const named = (name: string): Setup => ({
  id: name,
  name,
  kind: 'scenario',
  updatedAt: '2025-01-10T12:00:00.000Z',
  params: { targetId: null, years: 1, assumptions: [] },
});

test('a name finds its setup within a kind, whatever its case', () => {
  expect(setupNamed([named('Crash')], 'scenario', ' crash ')?.id).toBe('Crash');
  expect(setupNamed([named('Crash')], 'backtest', 'Crash')).toBeUndefined();
});

test('copies are numbered', () => {
  expect(nameOfCopy([named('Crash'), named('Crash copy')], named('Crash'), 'copy')).toBe('Crash copy 2');
});

test('the copy of a long name fits, without cutting a character in half', () => {
  expect(nameOfCopy([], named('📉'.repeat(20)), 'copy')).toBe(`${'📉'.repeat(17)} copy`);
});
