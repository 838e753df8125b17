import { type ReactElement, useState } from 'react';
import { Button, IconButton } from '@/components/ui/Button';
import { Chips } from '@/components/ui/Chips';
import { Inline, Stack } from '@/components/ui/layout';
import { Footnote } from '@/components/ui/Text';
import type { RoundedTrade } from '@/lib/backtest/roundedFigures';
import type { BacktestResult } from '@/lib/backtest/types';
import { t } from './strings';
import { TradeRows } from './TradeRows';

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
  const [{ at, shown }, setPage] = useState({ at: 0, shown: PAGE });
  const [choosing, setChoosing] = useState(false);
  const year = years[at];
  if (!year) return <Footnote>{t('noTrades')}</Footnote>;

  function open(index: number): void {
    setPage({ at: index, shown: PAGE });
    setChoosing(false);
  }
  const ofYear = trades.filter((trade) => yearOf(trade) === year);
  const more = Math.min(PAGE, ofYear.length - shown);
  return (
    <Stack gap="sm">
      {years.length > 1 && (
        <Inline gap="xs">
          <IconButton
            icon="angle-left"
            label={t('previousYear')}
            disabled={at === 0}
            onPress={() => open(at - 1)}
          />
          <Button
            grow
            variant="outline"
            icon="calendar"
            label={t('yearTrades', { year, count: ofYear.length })}
            onPress={() => setChoosing(!choosing)}
          />
          <IconButton
            icon="angle-right"
            label={t('nextYear')}
            disabled={at === years.length - 1}
            onPress={() => open(at + 1)}
          />
        </Inline>
      )}
      {choosing && (
        <Chips
          label={t('chooseYear')}
          options={years.map((label, value) => ({ label, value }))}
          value={at}
          onChange={open}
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
