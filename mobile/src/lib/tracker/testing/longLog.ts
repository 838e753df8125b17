import { addDays } from '@stock-research/market/day';
import type { TrackerEntry } from '../../records/trackerEntry';
import { entry } from './builders';

const MEASUREMENT = {
  assets: [
    {
      symbol: 'ALFA',
      targetPct: '60',
      currentPct: '63.2',
      holding: { qty: '63', price: '100.32', asOf: '2024-05-01' },
    },
    {
      symbol: 'BRVO',
      targetPct: '40',
      currentPct: '35.1',
      holding: { qty: '70', price: '50.14', asOf: '2024-05-01' },
    },
  ],
  currency: 'USD',
  cash: '170',
  cashPct: '1.7',
};

function nthEntry(index: number, date: string): TrackerEntry {
  if (index % 1000 === 999) return entry('reset', date);
  if (index % 200 === 100) return entry('pause', date, { text: 'Waiting for results' });
  if (index % 200 === 120) return entry('resume', date);
  if (index % 10 === 9) return entry('fee', date, { amount: '4.95' });
  if (index % 3 === 0) return entry('trade', date, { side: index % 2 ? 'sell' : 'buy', fee: '1.25' });
  if (index % 3 === 1)
    return entry('observation', date, { text: `Note ${index}: rates moved, nothing to do yet.` });
  return entry('drift', date, { driftPct: (((index * 7) % 900) / 100).toFixed(2), measurement: MEASUREMENT });
}

/** A valid log of every type, spread over the ten years from `start`. */
export function longLog(count: number, start = '2014-01-01'): TrackerEntry[] {
  return Array.from({ length: count }, (_, index) =>
    nthEntry(index, addDays(start, Math.floor((index * 3650) / count))),
  );
}
