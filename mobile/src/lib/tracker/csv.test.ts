import type { TrackerEntry } from '../records/trackerEntry';
import { logToCsv } from './csv';
import { periodsOf } from './log';
import { entry, revised, strategy } from './testing/builders';

const csvOf = (entries: TrackerEntry[], target = strategy()) => logToCsv(target, periodsOf(target, entries));

test('the log is written oldest first, with each version of the weights and each fee once', () => {
  const measurement = {
    assets: [{ symbol: 'ALFA', targetPct: '60', currentPct: '90', holding: { qty: '9', price: '100' } }],
    currency: 'USD',
    cash: '100',
    cashPct: '10',
  };
  const log = [
    entry('trade', '2024-02-01', { fee: '1.5' }),
    entry('reset', '2024-04-01'),
    entry('fee', '2024-05-01', { text: 'Custody' }),
    entry('drift', '2024-03-01', { driftPct: '40', measurement }),
  ];
  const target = revised(strategy({ tolerancePct: '5' }), '2024-06-01', { ALFA: 100 });
  // Later columns are empty in these rows.
  expect(
    csvOf(log, target)
      .replace(/(?<=band_pct).*|,+(?=\r)/g, '')
      .split('\r\n'),
  ).toEqual([
    'date,period,type,side,symbol,qty,price,amount,fee,currency,drift_pct,target_pct,current_pct,prices,text,band_pct',
    '2024-01-01,1,weights,,,,,,,,,ALFA:60 BRVO:40,,,,5',
    '2024-02-01,1,trade,buy,ALFA,10,100,1000.00,1.50,USD',
    '2024-03-01,1,drift,,,,,,,USD,40,ALFA:60,ALFA:90 cash:10,ALFA:100,,5',
    '2024-04-01,2,reset',
    '2024-05-01,2,fee,,,,,,10.00,USD,,,,,Custody',
    '2024-06-01,2,weights,,,,,,,,,ALFA:100',
    '',
  ]);
});

test('typed text stays one cell of text', () => {
  const csv = csvOf([entry('observation', '2024-02-01', { text: '=SUM(A1,"x")\nnext' })]);
  expect(csv).toContain(`,"'=SUM(A1,""x"")\nnext",`);
});
