import { writeCsv } from '@stock-research/market/csv';
import { Decimal, minorUnits } from '../money';
import type { Target, TargetTerms } from '../records/target';
import type { EntryOf } from '../records/trackerEntry';
import type { LogEvent, StrategyPeriod } from './log';
import { versionAt } from './versions';

const COLUMNS = [
  'date',
  'period',
  'type',
  'side',
  'symbol',
  'qty',
  'price',
  'amount',
  'fee',
  'currency',
  'drift_pct',
  'target_pct',
  'current_pct',
  'prices',
  'text',
  'band_pct',
] as const;

type Cells = Partial<Record<(typeof COLUMNS)[number], string>>;

const pairs = (items: [string, string][]): string => items.map((pair) => pair.join(':')).join(' ');
const termCells = ({ items, tolerancePct }: TargetTerms): Cells => ({
  target_pct: pairs(items.map((item) => [item.symbol, item.weightPct])),
  band_pct: tolerancePct,
});

function driftCells({ driftPct, measurement }: EntryOf<'drift'>): Cells {
  if (!measurement) return { drift_pct: driftPct };
  const { assets, cashPct, currency } = measurement;
  return {
    drift_pct: driftPct,
    target_pct: pairs(assets.map((asset) => [asset.symbol, asset.targetPct])),
    current_pct: `${pairs(assets.map((asset) => [asset.symbol, asset.currentPct]))} cash:${cashPct}`,
    prices: pairs(assets.flatMap(({ symbol, holding }) => (holding ? [[symbol, holding.price]] : []))),
    currency,
  };
}

/** Every fee is in the fee column and nowhere else, so that both money columns can be summed. */
function cellsOf(event: LogEvent, target: Target): Cells {
  const money = (amount: string, currency: string): string => {
    const exact = new Decimal(amount);
    return exact.toFixed(Math.max(minorUnits(currency), exact.decimalPlaces()));
  };
  switch (event.type) {
    case 'weights':
      return termCells(event.after);
    case 'drift':
      return { ...driftCells(event), band_pct: versionAt(target, event).tolerancePct, text: event.text };
    case 'trade': {
      const { side, symbol, qty, price, currency, text } = event;
      return {
        side,
        symbol,
        qty,
        price,
        amount: money(event.amount, currency),
        fee: money(event.fee, currency),
        currency,
        text,
      };
    }
    case 'fee':
      return { fee: money(event.amount, event.currency), currency: event.currency, text: event.text };
    default:
      return { text: event.text };
  }
}

/** The whole log, oldest first, after one row with the weights that the strategy started with. */
export function logToCsv(target: Target, periods: readonly StrategyPeriod[]): string {
  const { start } = periods[0]!;
  const opening: Cells = {
    date: start,
    period: '1',
    type: 'weights',
    ...termCells(target.earlierVersions[0] ?? target),
  };
  const logged = periods.flatMap((period) =>
    period.events.map((event): Cells => ({
      date: event.date,
      period: String(period.number),
      type: event.type,
      ...cellsOf(event, target),
    })),
  );
  const rows = [opening, ...logged].map((cells) => COLUMNS.map((column) => cells[column] ?? ''));
  return writeCsv([COLUMNS, ...rows]);
}
