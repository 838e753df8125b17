import { type Day, daysBetween } from '@stock-research/market/day';
import type { ReactElement } from 'react';
import { Heatmap } from '@/components/charts/Heatmap';
import { Chips } from '@/components/ui/Chips';
import { Stack } from '@/components/ui/layout';
import { ListRow } from '@/components/ui/ListRow';
import { type Grid, Table } from '@/components/ui/Table';
import { Footnote } from '@/components/ui/Text';
import { useSwitch } from '@/kits/results/useSwitch';
import { format } from '@/services/locale';
import { type Outcome, yearGrid } from './grids';
import type { ReportSection } from './sections';
import { t } from './strings';
import { monthName, percentChange, percentText } from './words';

export interface ReturnsProps {
  outcomes: readonly Outcome[];
  /** The first outcome's returns from January on; null outside the range. */
  years: readonly { year: number; months: readonly (number | null)[] }[];
  /** Its falls, the deepest first. */
  drawdowns: readonly { depth: number; peak: Day; trough: Day; recovery: Day | null }[];
  days: readonly Day[];
}

const monthNames = (): string[] => Array.from({ length: 12 }, (_, month) => monthName(month));
const monthText = (change: number): string => format.percent(change, { decimals: 1 });
export const partYearNotes = (outcomes: readonly Outcome[]): string[] =>
  outcomes[0]!.years.some((year) => year.partial) ? [t('partYearNote')] : [];

export function YearlyReturns({ outcomes }: Pick<ReturnsProps, 'outcomes'>): ReactElement {
  return (
    <>
      <Table {...yearGrid(outcomes)} />
      {partYearNotes(outcomes).map((note) => (
        <Footnote key={note}>{note}</Footnote>
      ))}
    </>
  );
}

function MonthlyReturns({ years }: ReturnsProps): ReactElement {
  return (
    <Heatmap
      summary={t('monthlyReturns')}
      rows={years.map(({ year }) => String(year))}
      columns={monthNames().map((name) => name[0]!)}
      values={years.map(({ months }) => months.map((change) => change ?? NaN))}
      formatCell={monthText}
      describeCell={(row, month) =>
        t('monthReturn', {
          month: monthName(month, years[row]!.year),
          percent: percentChange(years[row]!.months[month] ?? null).text,
        })
      }
    />
  );
}

function WorstDrawdowns({ drawdowns, days }: ReturnsProps): ReactElement {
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

export function Returns(props: ReturnsProps): ReactElement {
  const { Shown, choice } = useSwitch(VIEWS, t);
  return (
    <Stack gap="sm">
      <Chips label={t('returnsInDetail')} {...choice} />
      <Shown {...props} />
    </Stack>
  );
}

/** The same three views, for a shared report. */
export function returnSections({ outcomes, years, drawdowns }: ReturnsProps): ReportSection[] {
  const months: Grid = {
    label: t('monthlyReturns'),
    columns: [t('year'), ...monthNames()],
    lines: years.map(({ year, months }) => ({
      cells: [String(year), ...months.map((heat) => (heat === null ? '' : { text: monthText(heat), heat }))],
    })),
  };
  const falls: Grid = {
    label: t('worstDrawdowns'),
    columns: [t('peak'), t('trough'), t('recovery'), t('drawdown')],
    lines: drawdowns.map(({ peak, trough, recovery, depth }) => ({
      cells: [
        ...[peak, trough, recovery].map((day) => (day ? format.day(day) : t('notRecovered'))),
        percentText(depth),
      ],
    })),
  };
  return [yearGrid(outcomes), ...partYearNotes(outcomes), months, ...(drawdowns.length > 0 ? [falls] : [])];
}
