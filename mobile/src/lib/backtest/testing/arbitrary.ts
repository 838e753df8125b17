import fc from 'fast-check';
import { DEPOSIT_PERIODS, REBALANCE_PERIODS } from '../../records/backtestParams';
import { paramsFor, wanderingHistory, weekdays } from './market';

const DAYS = weekdays(900, '2018-03-14');

export const SEEDED = { seed: 20260504, numRuns: 60 };

/** One to six wandering assets over up to three and a half years, with any costs, period and deposit. */
export const anySetup = fc
  .record({
    assets: fc.array(fc.record({ seed: fc.nat(), weight: fc.integer({ min: 1, max: 60 }) }), {
      minLength: 1,
      maxLength: 6,
    }),
    dayCount: fc.integer({ min: 30, max: DAYS.length }),
    capital: fc.integer({ min: 100_000, max: 90_000_000 }).map((cents) => String(cents / 100)),
    feePct: fc.constantFrom('0', '0.1', '1', '10'),
    slippageBps: fc.constantFrom('0', '5', '300'),
    rebalancePeriod: fc.constantFrom(...REBALANCE_PERIODS),
    deposit: fc.option(
      fc.record({ amount: fc.constantFrom('1', '250.55'), period: fc.constantFrom(...DEPOSIT_PERIODS) }),
      { freq: 2 },
    ),
  })
  .map(({ assets, dayCount, ...rest }) => {
    const histories = assets.map(({ seed }, at) => wanderingHistory(`S${at}`, DAYS.slice(0, dayCount), seed));
    const weights = assets.map(({ weight }, at) => ({ symbol: `S${at}`, weightPct: String(weight) }));
    return { histories, params: paramsFor(histories, { ...rest, assets: weights }) };
  });
