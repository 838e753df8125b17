import { defineStrings } from './strings';

const t = defineStrings('sample', {
  lots_one: '{{count}} lot',
  lots_other: '{{count}} lots',
  named: 'Delete {{name}}?',
});

test('counts choose their plural', () => {
  expect([t('lots', { count: 1 }), t('lots', { count: 2 })]).toEqual(['1 lot', '2 lots']);
});

test('typed text stays text', () => {
  expect(t('named', { name: '$t(lots) {{count}} <b> $&' })).toBe('Delete $t(lots) {{count}} <b> $&?');
});
