import { defineStrings } from './strings';

test('a count picks its plural and groups its thousands', () => {
  const t = defineStrings('counts', { days_one: '{{count}} day', days_other: '{{count}} days' });
  expect([1, 1811].map((count) => t('days', { count }))).toEqual(['1 day', '1,811 days']);
});
