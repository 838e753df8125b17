import { dayFromNumber } from '@stock-research/market/day';
import { replay } from '../ledger';
import { accepted, buy, deposit, rename, reset } from '../ledger/testing/build';
import { historyOf } from '../ledger/testing/market';
import { endedAccounts } from '../performance/endedAccounts';
import { dailyOf } from '../performance/testing/account';
import { accountsOf } from './accounts';
import { logToCsv } from './csv';
import { driftDays, driftOn, summariseDrift, weightsOnDay } from './driftDays';
import { driftHistory } from './driftHistory';
import { freezeResult, thawResult } from './frozen';
import { periodsOf, spanOf } from './log';
import { showWeights } from './measure';
import { portfolioOn, targetNow, targetOn } from './prices';
import { strategyResult } from './result';
import { entry, revised, strategy, weights } from './testing/builders';

// Thursday 4 January to Wednesday 10 January.
const DAYS = ['04', '05', '08', '09', '10'].map((day) => `2024-01-${day}`);
const TODAY = DAYS.at(-1);
const closes = (symbol, ...prices) =>
  historyOf(symbol, Object.fromEntries(DAYS.map((day, at) => [day, prices[at]])));
const MARKET = [closes('ALFA', 100, 150, 150, 100, 150), closes('BRVO', 50, 50, 50, 50, 50)];
const opening = () => [deposit(DAYS[0], 1000), buy(DAYS[0], 'ALFA', 6, 100), buy(DAYS[0], 'BRVO', 8, 50)];
const CORE = strategy({ startDate: DAYS[0], tolerancePct: '5' });
const WHOLE = { from: DAYS[0], to: TODAY };

function inputsOf(target = CORE, transactions = opening(), market = MARKET) {
  const ledger = accepted(replay(transactions, 'USD'));
  const all = [...endedAccounts(ledger, target.startDate), { ledger, lastDay: TODAY }];
  const accounts = accountsOf(all.flatMap((one) => dailyOf(one.ledger, one.lastDay, market) ?? []));
  return { target, accounts, drift: driftDays(accounts, target), benchmark: 'ALFA', priceOnly: [] };
}

test('holding on through a swing costs what daily rebalancing would have earned, split by asset', () => {
  // On target: 1000 × 1.3 × 0.8 × 1.3.
  expect(strategyResult(inputsOf(), WHOLE)).toMatchObject({
    portfolio: { gain: 300 },
    onTarget: { gain: 352 },
    lead: -52,
    shares: [
      { symbol: 'BRVO', gap: 0 },
      { symbol: 'ALFA', own: 300, there: 352, gap: -52 },
    ],
    benchmark: { symbol: 'ALFA', lead: -200 },
    cutByReset: false,
  });
});

test('a weekend has the drift of its Friday, and a day inside the band ends a stretch', () => {
  const { drift } = inputsOf();
  expect(drift.driftPct).toEqual([0, 9.23, 9.23, 0, 9.23]);
  expect(summariseDrift(drift, WHOLE)).toMatchObject({
    daysWithBand: 7,
    daysOutside: 5,
    longestOutside: { from: '2024-01-05', to: '2024-01-08', days: 4 },
    largestPct: 9.23,
  });
  expect(summariseDrift(drift, { from: '2024-01-07', to: '2024-01-09' })).toMatchObject({
    daysOutside: 2,
    endPct: 0,
  });
});

test('each day is held to the band of its own version', () => {
  const widened = revised(CORE, '2024-01-08', { ALFA: 60, BRVO: 40 }, { tolerancePct: '9.23' });
  expect(summariseDrift(inputsOf(widened).drift, WHOLE)).toMatchObject({ daysWithBand: 7, daysOutside: 3 });
});

test('a change of target on a Saturday counts from that Saturday', () => {
  const followed = revised(CORE, '2024-01-06', { ALFA: 70, BRVO: 30 }, { tolerancePct: '5' });
  const { drift } = inputsOf(followed);
  expect(drift.driftPct).toEqual([0, 9.23, 0.77, 0.77, 10, 0.77]);
  expect(summariseDrift(drift, WHOLE)).toMatchObject({ daysWithBand: 7, daysOutside: 2 });
});

describe('with ALFA renamed to ZULU', () => {
  const market = [...MARKET, closes('ZULU', 100, 150, 150, 100, 150)];
  const renamed = () => [...opening(), rename(DAYS[2], 'ALFA', 'ZULU')];
  const ledgerOf = (transactions) => accepted(replay(transactions, 'USD'));

  test('a later version that keeps the old name still means that holding', () => {
    const widened = revised(CORE, DAYS[3], { ALFA: 60, BRVO: 40 }, { tolerancePct: '10' });
    const inputs = inputsOf(widened, renamed(), market);
    expect(inputs.drift.driftPct).toEqual([0, 9.23, 9.23, 0, 9.23]);
    expect(strategyResult(inputs, WHOLE).shares).toMatchObject([{ gap: 0 }, { symbol: 'ZULU', gap: -52 }]);
    expect(targetNow(ledgerOf(renamed()), widened)).toEqual(weights({ ZULU: 60, BRVO: 40 }));
  });

  test('once the old name is bought again, a later version means the new holding by it', () => {
    const ledger = ledgerOf([...renamed(), deposit(DAYS[3], 100), buy(DAYS[3], 'ALFA', 1, 100)]);
    expect(targetNow(ledger, CORE)[0].symbol).toBe('ZULU');
    expect(targetNow(ledger, { ...CORE, startDate: DAYS[3] })[0].symbol).toBe('ALFA');
  });

  test('a target under the new name is measured on an earlier day against the old one', () => {
    const ledger = ledgerOf(renamed());
    const target = { ...CORE, items: weights({ ZULU: 60, BRVO: 40 }) };
    const firstOn = (day) => targetOn(ledger, target, day, portfolioOn(ledger, day))[0].symbol;
    expect([firstOn(DAYS[1]), firstOn(DAYS[2])]).toEqual(['ALFA', 'ZULU']);
  });
});

test('a strategy that starts inside the account counts from its own start', () => {
  const inputs = inputsOf({ ...CORE, startDate: '2024-01-07' });
  expect(dayFromNumber(inputs.drift.dayNumbers[0])).toBe('2024-01-07');
  expect(strategyResult(inputs, { from: '2024-01-07', to: TODAY }).portfolio.gain).toBe(0);
});

test('a holding without prices is named, and its days are neither drift nor gain', () => {
  const inputs = inputsOf(CORE, [...opening(), deposit(DAYS[3], 100), buy(DAYS[3], 'CHRL', 1, 100)]);
  expect(inputs.drift).toMatchObject({ driftPct: [0, 9.23, 9.23, NaN, NaN], gaps: [{ symbol: 'CHRL' }] });
  expect(strategyResult(inputs, WHOLE)).toMatchObject({
    lead: null,
    shares: [],
    drift: { daysWithBand: 5, daysOutside: 4, endPct: null },
  });
  expect(weightsOnDay(inputs.accounts, CORE, TODAY)).toBeNull();
});

test('a day’s weights add up to its drift', () => {
  expect(showWeights(weightsOnDay(inputsOf().accounts, CORE, '2024-01-06'))).toMatchObject({
    assets: [{ currentPct: '69.23' }, { currentPct: '30.77' }],
    cashPct: '0',
  });
});

test('a period from before a reset of the portfolio keeps its result, and the reset is no loss', () => {
  const inputs = inputsOf(CORE, [...opening(), reset(DAYS[2]), deposit(DAYS[3], 500)]);
  const periods = periodsOf(CORE, [entry('reset', DAYS[2])]);
  const resultOf = (some) => strategyResult(inputs, spanOf(some, TODAY));
  expect(resultOf([periods[0]])).toMatchObject({
    to: '2024-01-07',
    portfolio: { gain: 300 },
    cutByReset: false,
  });
  expect(resultOf(periods)).toMatchObject({
    from: DAYS[3],
    portfolio: { gain: 0 },
    lead: -150,
    cutByReset: true,
  });
  expect(inputs.drift.driftPct).toEqual([0, 9.23, 9.23, NaN, 100, 100]);

  const reviews = logToCsv(CORE, periods, resultOf)
    .split('\r\n')
    .filter((line) => line.includes(',review,'));
  expect(reviews).toHaveLength(3);
  expect(reviews[0]).toBe(
    '2024-01-07,1,review,,,,,,,USD,,,,,,,2024-01-04,300.00,30.00,300.00,30.00,0.00,ALFA,500.00,50.00,6.92,9.23,3,3',
  );
});

test('readings stand on the daily line, on a weekend and twice in a day too', () => {
  const log = [entry('drift', '2024-01-06'), entry('drift', DAYS[3]), entry('drift', DAYS[3])];
  const history = driftHistory(CORE, periodsOf(CORE, log), inputsOf().drift, [], TODAY);
  expect(history.driftPct).toEqual([0, 9.23, 9.23, 9.23, 0, 0, 9.23]);
  expect(history.readings).toEqual([undefined, undefined, log[0], undefined, log[1], log[2], undefined]);
});

test('a frozen result comes back as it was shown, and a damaged one does not', () => {
  const result = strategyResult(inputsOf(), WHOLE);
  const frozen = JSON.parse(JSON.stringify(freezeResult(result)));
  const { lead, shares, days, drift } = result;
  expect(thawResult(frozen)).toMatchObject({ lead, shares, days, drift });
  expect([...thawResult(frozen).onTarget.values]).toEqual([1000, 1300, 1300, 1040, 1352]);
  expect(thawResult({ ...frozen, days: { count: 9, text: 'x' } })).toBeNull();
});

test('a frozen drift line keeps the days that had no drift, and the days before the start', () => {
  const transactions = [...opening(), deposit(DAYS[3], 100), buy(DAYS[3], 'CHRL', 1, 100)];
  const inputs = inputsOf({ ...CORE, startDate: DAYS[1] }, transactions);
  const result = strategyResult(inputs, { from: DAYS[1], to: TODAY });
  const frozen = freezeResult({ ...result, driftLine: driftOn(inputs.drift, result.days) });
  const { driftLine } = thawResult(JSON.parse(JSON.stringify(frozen)));
  expect([...driftLine.driftPct]).toEqual([NaN, 9.23, 9.23, NaN, NaN]);
  expect([...driftLine.bandPct]).toEqual([NaN, 5, 5, 5, 5]);
});
