import { replay } from '@/lib/ledger';
import { accepted, buy, deposit } from '@/lib/ledger/testing/build';
import { historyOf } from '@/lib/ledger/testing/market';
import { dailyOf } from '@/lib/performance/testing/account';
import { accountsOf } from '@/lib/tracker/accounts';
import { driftDays, driftOn } from '@/lib/tracker/driftDays';
import { strategyResult } from '@/lib/tracker/result';
import { strategy, weights } from '@/lib/tracker/testing/builders';
import { freezeReview, strategyReport } from './report';

const span = { from: '2024-01-02', to: '2024-01-03' };

async function printedFor(symbol) {
  const target = strategy({ items: weights({ [symbol]: 100 }) });
  const ledger = accepted(replay([deposit(span.from, 1000), buy(span.from, 'ALFA', 5, 100)], 'USD'));
  const accounts = accountsOf([
    dailyOf(ledger, span.to, [historyOf('ALFA', { [span.from]: 100, [span.to]: 110 })]),
  ]);
  const drift = driftDays(accounts, target);
  const result = strategyResult({ target, accounts, drift, priceOnly: [] }, span);
  const frozen = freezeReview(
    'Core',
    { ...result, driftLine: driftOn(drift, result.days) },
    {
      label: '',
      columns: ['', 'Period 1'],
      lines: [{ cells: ['Trades', '0'] }],
    },
  );
  return (await strategyReport.readReport(JSON.parse(JSON.stringify(frozen)), 2)).sections();
}

test('a shared review leads with its verdict, and has the assets, the daily drift and the log', async () => {
  const sections = await printedFor('ALFA');
  expect(sections[0]).toBe('Straying from the target cost you $50.00.');
  expect(sections.map(({ label }) => label)).toEqual(expect.arrayContaining(['Gain by asset', 'The log']));
  const [line] = sections.find(({ label }) => label?.startsWith('Drift on every day')).tracks;
  expect([...line.values]).toEqual([50, 47.62]);
});

test('a review whose target lacks prices names them, and gives no verdict', async () => {
  const [verdict, gaps] = await printedFor('BRVO');
  expect(verdict).toMatch(/cannot be worked out/);
  expect(gaps).toMatch(/no prices for BRVO/);
});
