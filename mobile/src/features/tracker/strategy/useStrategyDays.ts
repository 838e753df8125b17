import { useMemo } from 'react';
import type { MarketResult } from '@/hooks/queries/client';
import { benchmarkInUse, useBenchmark } from '@/kits/performance/Benchmark';
import { type AccountDays, useDailyValues } from '@/kits/valuation/useDailyValues';
import { useEndedDays } from '@/kits/valuation/useEndedDays';
import { useValuation, type ValuedPortfolio } from '@/kits/valuation/useValuation';
import { linkedNames, renamesOf } from '@/lib/ledger/renames';
import type { Target } from '@/lib/records/target';
import { accountsOf } from '@/lib/tracker/accounts';
import { driftDays } from '@/lib/tracker/driftDays';
import type { ResultInputs } from '@/lib/tracker/result';
import { versionsOf } from '@/lib/tracker/versions';

export interface StrategyDays extends Pick<AccountDays, 'questions' | 'causeOf'> {
  portfolio: ValuedPortfolio;
  /** Undefined while prices are loading. */
  inputs: ResultInputs | undefined;
  /** For `MarketNotice`. */
  results: MarketResult<unknown>[];
}

/** The portfolio on every day of a strategy's life, with the prices of its versions and of the benchmark. */
export function useStrategyDays(target: Target): StrategyDays {
  const portfolio = useValuation();
  const { ledger } = portfolio;
  const wanted = useBenchmark();
  const symbols = useMemo(() => {
    const named = versionsOf(target).flatMap(({ items }) => items.map(({ symbol }) => symbol));
    return [...linkedNames(renamesOf(ledger), named)];
  }, [target, ledger]);
  const compare = ledger.rows.length === 0 ? [] : [...new Set([...symbols, ...wanted.symbols])];
  const current = useDailyValues(portfolio, compare);
  const { daily, priceOnly } = current;
  const { dailies, ...ended } = useEndedDays(target.startDate, compare);
  const benchmark = benchmarkInUse(wanted, { ...current, daily: daily ?? dailies?.at(-1) });

  const inputs = useMemo(() => {
    if (daily === undefined || !dailies) return undefined;
    const accounts = accountsOf(daily ? [...dailies, daily] : dailies);
    return {
      target,
      accounts,
      drift: driftDays(accounts, target),
      benchmark,
      priceOnly: [...priceOnly, ...ended.priceOnly],
    };
  }, [daily, dailies, target, benchmark, priceOnly, ended.priceOnly]);

  return {
    portfolio,
    inputs,
    results: [portfolio.quotes, current.histories, ended.histories],
    questions: [...current.questions, ...ended.questions],
    causeOf: (symbol) =>
      ended.questions.some((one) => one.symbol === symbol) ? 'checkSplit' : current.causeOf(symbol),
  };
}
