import version1 from '@/lib/backtest/testing/version1.json';
import { blankDraft, draftOf, inputsOf, paramsOf, storedDraftSchema, withMix } from './draft';
import { draftRule } from './readDraft';

const read = (draft) => paramsOf(draftRule('USD', 1).parse(draft));

test('a setup of version 1 comes out of the form as it went in, and so does a draft of that version', () => {
  const { deposit, ...rest } = version1.params;
  expect(read(draftOf(inputsOf(version1.params)))).toEqual(version1.params);
  expect(
    read(storedDraftSchema.parse({ ...rest, depositPeriod: deposit.period, depositAmount: deposit.amount })),
  ).toEqual(version1.params);
});

test.each([
  { withdrawal: { amount: '3333', period: 'monthly' }, yearlyIncreasePct: '2.5', riskFreePct: '2' },
  { withdrawal: { percent: '4', period: 'yearly' }, rebalancePeriod: 'band', bandPct: '3' },
])('a plan survives the form: %j', (plan) => {
  const params = { ...version1.params, deposit: null, ...plan };
  expect(read(draftOf(inputsOf(params)))).toEqual(params);
});

test('the first mix brings its plan to an untouched form only, and a copy gets a name of its own', () => {
  const mix = { name: 'Core', assets: version1.params.assets };
  const first = withMix(blankDraft([]), mix, version1.params);
  expect(first).toMatchObject({ depositAmount: '250', preset: null });
  expect(withMix({ ...blankDraft([]), capital: '5' }, mix, version1.params)).toMatchObject({
    capital: '5',
    depositAmount: '',
  });
  expect(withMix(first, mix).mixes.map(({ name }) => name)).toEqual(['Core', 'Core (2)']);
});
