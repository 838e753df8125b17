import type { Cell, Grid, Line } from '@/components/ui/Table';
import type { Decimal } from '@/lib/money';
import { spanOf, type StrategyPeriod } from '@/lib/tracker/log';
import { type ResultInputs, type StrategyResult, strategyResult } from '@/lib/tracker/result';
import { type Amounts, type LogTotals, logTotals } from '@/lib/tracker/logTotals';
import { format } from '@/services/locale';
import { t as ofResult } from '../results/strings';
import { changeOf, driftFacts, returnOf } from '../results/words';
import { t as tracker } from '../strings';
import { amountsText, percentText } from '../wording';
import { t } from './strings';
import type { ViewProps } from './view';

function columnsOf(periods: readonly StrategyPeriod[]): string[] {
  return [t('figure'), ...periods.map(({ number }) => t('period', { number }))];
}

/** How each period did, from the ledger. */
export function resultGrid({ periods, today }: ViewProps, inputs: ResultInputs): Grid {
  const results = periods.map((period) => strategyResult(inputs, spanOf([period], today)));
  const line = (label: string, cellOf: (result: StrategyResult) => Cell, total?: boolean): Line => ({
    cells: [label, ...results.map((result) => (result ? cellOf(result) : t('none')))],
    total,
  });
  const { benchmark: symbol } = inputs;
  return {
    label: t('results'),
    columns: columnsOf(periods),
    lines: [
      line(t('from'), ({ from }) => format.day(from)),
      line(t('to'), ({ to }) => format.day(to)),
      line(t('yourGain'), (result) => changeOf(result.portfolio.gain, result)),
      line(t('targetGain'), (result) => changeOf(result.onTarget.gain, result)),
      line(ofResult('straying'), (result) => changeOf(result.lead, result), true),
      line(t('yourReturn'), ({ portfolio }) => returnOf(portfolio)),
      line(t('targetReturn'), ({ onTarget }) => returnOf(onTarget)),
      ...(symbol ? [line(t('benchmarkReturn', { symbol }), ({ inBenchmark }) => returnOf(inBenchmark))] : []),
      line(ofResult('daysOutside'), ({ drift }) => driftFacts(drift).outside.value),
      line(ofResult('longest'), ({ drift }) => driftFacts(drift).longest.value),
      line(ofResult('largest'), ({ drift }) => driftFacts(drift).largest.value),
    ],
  };
}

function insideBand({ readingsWithBand, readingsInsideBand }: LogTotals): string {
  if (readingsWithBand === 0) return t('none');
  return t('insideCount', {
    inside: format.quantity(readingsInsideBand),
    readings: format.quantity(readingsWithBand),
  });
}

/** What each period has logged. */
export function logGrid({ target, periods, today, days }: ViewProps): Grid {
  const totals = periods.map((period) => logTotals(period, target, today));
  const line = (label: string, cellOf: (log: LogTotals) => string, total?: boolean): Line => ({
    cells: [label, ...totals.map(cellOf)],
    total,
  });
  const money = (amounts: Amounts): string => amountsText(amounts, days.portfolio.ledger.currency);
  const drift = (pct: Decimal | null): string => (pct ? percentText(pct) : t('none'));
  return {
    label: ofResult('log'),
    columns: columnsOf(periods),
    lines: [
      line(t('started'), ({ period }) => format.day(period.start)),
      line(t('daysActive'), (log) => format.quantity(log.daysActive)),
      line(t('daysPaused'), (log) => format.quantity(log.daysPaused)),
      line(t('trades'), (log) => format.quantity(log.trades)),
      line(t('bought'), (log) => money(log.bought)),
      line(t('sold'), (log) => money(log.sold)),
      line(t('traded'), (log) => money(log.traded), true),
      line(t('tradeFees'), (log) => money(log.tradeFees)),
      line(t('otherFees'), (log) => money(log.otherFees)),
      line(t('fees'), (log) => money(log.fees), true),
      line(t('readings'), (log) => format.quantity(log.readings)),
      line(t('averageReading'), (log) => drift(log.averageDriftPct)),
      line(t('largestReading'), (log) => drift(log.largestDriftPct)),
      line(tracker('insideBand'), insideBand),
    ],
  };
}
