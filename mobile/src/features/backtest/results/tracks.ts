import { LIGHT } from '@/constants/palette';
import type { FiguresProps } from '@/kits/results/grids';
import type { ReturnsProps } from '@/kits/results/Returns';
import type { Track } from '@/kits/results/sections';
import { type CumulativeLine, cumulativeLines } from '@/lib/backtest/cumulative';
import { profitOf } from '@/lib/backtest/roundedFigures';
import { fundedDays, fundedDrawdown } from '@/lib/backtest/tables';
import { type BacktestResult, TRACKS } from '@/lib/backtest/types';
import { format } from '@/services/locale';
import { t } from './strings';

// A result as the plain series that the shared views take.

export function trackName({ params }: BacktestResult, track: (typeof TRACKS)[number]): string {
  return track === 'benchmark' ? t('benchmarkNamed', { symbol: params.benchmark }) : t(track);
}

export function valueTracks(result: BacktestResult): Track[] {
  const { values, drawdown } = result;
  return TRACKS.map((track) => ({
    label: trackName(result, track),
    values: values[track],
    drawdown: track === 'portfolio' ? fundedDrawdown(result) : drawdown[track],
  }));
}

export function contributionTracks(result: BacktestResult): (Track & CumulativeLine)[] {
  return cumulativeLines(result, LIGHT.series.length).map(({ assets, values }) => ({
    label: assets.length === 1 ? result.assets[assets[0]!]!.symbol : t('others', { count: assets.length }),
    assets,
    values,
  }));
}

export function outcomesOf(result: BacktestResult): FiguresProps & ReturnsProps {
  const { deposit, withdrawal, riskFreePct } = result.params;
  const outcomes = TRACKS.map((track) => {
    const { withdrawn, moneyWeightedReturn, ranOutOn, ...figures } = result.metrics[track];
    return {
      label: trackName(result, track),
      ranOutOn,
      figures: {
        ...figures,
        ...((deposit || withdrawal) && { moneyWeightedReturn }),
        ...(withdrawal && { withdrawn, profit: profitOf(result, result.metrics[track]) }),
      },
      years: result.years.map((year) => ({
        ...year,
        partial: year.partial || Number(ranOutOn?.slice(0, 4)) === year.year,
        change: year.returns[track],
      })),
    };
  });
  const notes = riskFreePct ? { sharpe: t('sharpeNote', { percent: format.quantity(riskFreePct) }) } : {};
  const years = result.years.filter(({ returns }) => returns.portfolio !== null);
  return { ...result, outcomes, notes, years, days: fundedDays(result) };
}
