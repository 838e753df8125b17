import { daysBetween } from '@stock-research/market/day';
import type { ReactElement } from 'react';
import { Heatmap } from '@/components/charts/Heatmap';
import { Chips } from '@/components/ui/Chips';
import { Stack } from '@/components/ui/layout';
import { ListRow } from '@/components/ui/ListRow';
import type { BacktestResult } from '@/lib/backtest/types';
import { format } from '@/services/locale';
import { Footnote } from './Footnote';
import { yearGrid } from './grids';
import { GridTable } from './GridTable';
import { t } from './strings';
import { useSwitch } from './useSwitch';
import { monthName, monthNames, percentChange, percentText } from './words';

interface Props {
  result: BacktestResult;
}

function YearlyReturns({ result }: Props): ReactElement {
  return (
    <>
      <GridTable
        label={t('yearlyReturns')}
        grid={yearGrid(result)}
        bars={result.years.map((year) => year.returns.portfolio)}
      />
      {result.years.some((year) => year.partial) && <Footnote>{t('partYearNote')}</Footnote>}
    </>
  );
}

function MonthlyReturns({ result: { years } }: Props): ReactElement {
  return (
    <Heatmap
      summary={t('monthlyReturns')}
      rows={years.map(({ year }) => String(year))}
      columns={monthNames().map((name) => name[0]!)}
      values={years.map(({ months }) => months.map((change) => change ?? NaN))}
      formatCell={(change) => format.percent(change, { decimals: 1 })}
      describeCell={(row, month) =>
        t('monthReturn', {
          month: monthName(month, years[row]!.year),
          percent: percentChange(years[row]!.months[month] ?? null).text,
        })
      }
    />
  );
}

function WorstDrawdowns({ result: { drawdowns, days } }: Props): ReactElement {
  return (
    <>
      {drawdowns.map(({ depth, peak, trough, recovery }) => {
        const length = daysBetween(peak, recovery ?? days[days.length - 1]!);
        return (
          <ListRow
            key={trough}
            icon="level-down"
            iconTone="loss"
            title={t('span', { from: format.day(peak, 'monthYear'), to: format.day(trough, 'monthYear') })}
            detail={t('fallDates', {
              peak: format.day(peak),
              trough: format.day(trough),
              recovery: recovery ? t('recovered', { day: format.day(recovery) }) : t('notRecovered'),
            })}
            detailLines={4}
            value={percentText(depth)}
            valueTone="loss"
            subvalue={t('daysDown', { count: length, days: format.quantity(length) })}
          />
        );
      })}
      <Footnote>{t(drawdowns.length > 0 ? 'drawdownsNote' : 'noDrawdown')}</Footnote>
    </>
  );
}

const VIEWS = { yearlyTab: YearlyReturns, monthlyTab: MonthlyReturns, drawdownsTab: WorstDrawdowns };

export function ReturnsPart({ result }: Props): ReactElement {
  const { Shown, choice } = useSwitch(VIEWS);
  return (
    <Stack gap="sm">
      <Chips label={t('returnsInDetail')} {...choice} />
      <Shown result={result} />
    </Stack>
  );
}
