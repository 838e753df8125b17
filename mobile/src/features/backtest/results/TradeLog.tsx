import { type ReactElement, useState } from 'react';
import { Button } from '@/components/ui/Button';
import { Stack } from '@/components/ui/layout';
import { Footnote } from '@/components/ui/Text';
import type { RoundedTrade } from '@/lib/backtest/trades';
import type { BacktestResult } from '@/lib/backtest/types';
import { t } from './strings';
import { TradeRows } from './TradeRows';
import { YearPager } from './YearPager';

const PAGE = 40;

/** One calendar year at a time, since a long run makes thousands of trades. */
export function TradeLog({
  result,
  trades,
}: {
  result: BacktestResult;
  trades: readonly RoundedTrade[];
}): ReactElement {
  const yearOf = (trade: RoundedTrade): string => result.days[trade.day]!.slice(0, 4);
  const years = [...new Set(trades.map(yearOf))];
  const [{ at: wanted, shown }, setPage] = useState({ at: 0, shown: PAGE });
  const at = Math.min(wanted, years.length - 1);
  const year = years[at];
  if (!year) return <Footnote>{t('noTrades')}</Footnote>;

  const ofYear = trades.filter((trade) => yearOf(trade) === year);
  const more = Math.min(PAGE, ofYear.length - shown);
  return (
    <Stack gap="sm">
      {years.length > 1 && (
        <YearPager
          years={years}
          at={at}
          label={t('yearTrades', { year, count: ofYear.length })}
          onChange={(next) => setPage({ at: next, shown: PAGE })}
        />
      )}
      <TradeRows result={result} trades={ofYear.slice(0, shown)} />
      {more > 0 && (
        <Button
          variant="plain"
          label={t('showMore', { count: more })}
          onPress={() => setPage({ at, shown: shown + PAGE })}
        />
      )}
    </Stack>
  );
}
