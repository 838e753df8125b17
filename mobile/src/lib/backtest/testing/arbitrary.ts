import fc from 'fast-check';
import { CALENDAR_PERIODS, REBALANCE_PERIODS } from '../../records/backtestParams';
import { paramsFor, wanderingHistory, weekdays } from './market';

const DAYS = weekdays(900, '2018-03-14');

export const SEEDED = { seed: 20260504, numRuns: 60 };

/** One to six wandering assets over up to three and a half years, with any costs, rebalancing and cash flow. */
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
    bandPct: fc.constantFrom('1', '5'),
    flow: fc.constantFrom(null, null, 'deposit', 'deposit', 'amount', 'amount', 'percent'),
    size: fc.constantFrom('1', '250.55', '9000'),
    period: fc.constantFrom(...CALENDAR_PERIODS),
    yearlyIncreasePct: fc.constantFrom('0', '2.5'),
  })
  .map(({ assets, dayCount, flow, size, period, ...rest }) => {
    const histories = assets.map(({ seed }, at) => wanderingHistory(`S${at}`, DAYS.slice(0, dayCount), seed));
    const weights = assets.map(({ weight }, at) => ({ symbol: `S${at}`, weightPct: String(weight) }));
    const flows = {
      deposit: { deposit: { amount: size === '9000' ? '900' : size, period } },
      amount: { withdrawal: { amount: size, period } },
      percent: { withdrawal: { percent: '7', period } },
    };
    return {
      histories,
      params: paramsFor(histories, { ...rest, ...(flow && flows[flow]), assets: weights }),
    };
  });
