import { MAX_YEARS, MIN_TRADING_DAYS } from '@/lib/backtest/limits';
import type { Lineup } from '@/lib/backtest/prepare';
import type { BacktestProblem } from '@/lib/backtest/types';
import { MAX_ASSETS } from '@/lib/records/target';
import { format } from '@/services/locale';
import { t } from './strings';

/** A symbol that is only there to be compared with is called the benchmark. */
function symbolName(symbol: string, { assets, benchmark }: Lineup): string {
  const held = assets.some((asset) => asset.symbol === symbol && Number(asset.weightPct) > 0);
  return symbol === benchmark && !held ? t('theBenchmark', { symbol }) : symbol;
}

function sentenceOf(problem: BacktestProblem, symbol: string, base: string): string {
  switch (problem.code) {
    case 'otherCurrency':
      return t('otherCurrency', { symbol, currency: problem.currency, base });
    case 'startsLate':
      return t('startsLate', { symbol, day: format.day(problem.firstDay) });
    case 'endsEarly':
      return t('endsEarly', { symbol, day: format.day(problem.lastDay) });
    case 'gap':
      return t('gap', { symbol, from: format.day(problem.from), to: format.day(problem.to) });
    case 'tooShort':
      return t('tooShort', { symbol, count: problem.days, least: MIN_TRADING_DAYS });
    default:
      return t(problem.code, { symbol, least: MIN_TRADING_DAYS, assets: MAX_ASSETS, years: MAX_YEARS });
  }
}

export function describeProblem(problem: BacktestProblem, lineup: Lineup, baseCurrency: string): string {
  const sentence = sentenceOf(
    problem,
    'symbol' in problem ? symbolName(problem.symbol, lineup) : '',
    baseCurrency,
  );
  return sentence[0]!.toUpperCase() + sentence.slice(1);
}
