import { writeCsv } from '@stock-research/market/csv';
import { Decimal, minorUnits } from '../money';
import type { Figures } from '../performance/figures';
import type { Target, TargetTerms } from '../records/target';
import type { EntryOf } from '../records/trackerEntry';
import { fixed } from '../rounding';
import { PERCENT_DECIMALS } from './drift';
import type { LogEvent, StrategyPeriod } from './log';
import type { StrategyResult } from './result';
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
  'from',
  'gain',
  'return_pct',
  'target_gain',
  'target_return_pct',
  'straying',
  'benchmark',
  'benchmark_gain',
  'benchmark_return_pct',
  'average_drift_pct',
  'largest_drift_pct',
  'days_outside',
  'longest_outside',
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

function resultCells(result: StrategyResult): Cells {
  const { currency, portfolio, onTarget, inBenchmark, drift } = result;
  const [money, percent] = [fixed(minorUnits(currency)), fixed(PERCENT_DECIMALS)];
  const returnOf = (figures: Figures | null): string =>
    percent(figures?.returns && figures.returns.totalReturn * 100);
  return {
    date: result.to,
    type: 'review',
    currency,
    from: result.from,
    gain: money(portfolio.gain),
    return_pct: returnOf(portfolio),
    target_gain: money(onTarget.gain),
    target_return_pct: returnOf(onTarget),
    straying: money(result.lead),
    benchmark: result.benchmark?.symbol,
    benchmark_gain: money(inBenchmark?.gain),
    benchmark_return_pct: returnOf(inBenchmark),
    average_drift_pct: percent(drift.averagePct),
    largest_drift_pct: percent(drift.largestPct),
    ...(drift.daysWithBand > 0 && {
      days_outside: String(drift.daysOutside),
      longest_outside: String(drift.longestOutside?.days ?? 0),
    }),
  };
}

/**
 * The whole log, oldest first, after one row with the weights that the strategy started with. Then a review of each
 * period, and where there are several, one of the whole strategy.
 */
export function logToCsv(
  target: Target,
  periods: readonly StrategyPeriod[],
  resultOf?: (periods: readonly StrategyPeriod[]) => StrategyResult | null,
): string {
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
  const spans = [...periods.map((period) => [period]), ...(periods.length > 1 ? [periods] : [])];
  const reviews = spans.flatMap((span): Cells[] => {
    const result = resultOf?.(span);
    return result ? [{ ...resultCells(result), period: span.length > 1 ? '' : String(span[0]!.number) }] : [];
  });
  const rows = [opening, ...logged, ...reviews].map((cells) => COLUMNS.map((column) => cells[column] ?? ''));
  return writeCsv([COLUMNS, ...rows]);
}
