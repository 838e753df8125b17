import { MAX_YEARS, MIN_TRADING_DAYS } from '@/lib/backtest/limits';
import type { BacktestProblem } from '@/lib/backtest/types';
import { MAX_ASSETS } from '@/lib/records/target';
import { format } from '@/services/locale';
import { t } from './strings';

export function describeProblem(problem: BacktestProblem, baseCurrency: string): string {
  switch (problem.code) {
    case 'noHistory':
      return t('noHistory', { symbol: problem.symbol });
    case 'otherCurrency':
      return t('otherCurrency', { symbol: problem.symbol, currency: problem.currency, base: baseCurrency });
    case 'startsLate':
      return t('startsLate', { symbol: problem.symbol, day: format.day(problem.firstDay) });
    case 'endsEarly':
      return t('endsEarly', { symbol: problem.symbol, day: format.day(problem.lastDay) });
    case 'gap':
      return t('gap', { symbol: problem.symbol, from: format.day(problem.from), to: format.day(problem.to) });
    case 'tooShort':
      return t('tooShort', { symbol: problem.symbol, count: problem.days, least: MIN_TRADING_DAYS });
    default:
      return t(problem.code, { least: MIN_TRADING_DAYS, assets: MAX_ASSETS, years: MAX_YEARS });
  }
}
