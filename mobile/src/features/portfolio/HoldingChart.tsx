import { addDays, indexOnOrBefore } from '@stock-research/market/day';
import { type ReactElement, useMemo, useState } from 'react';
import { LineChart } from '@/components/charts/LineChart';
import type { ChartSeries } from '@/components/charts/types';
import { Segments } from '@/components/ui/Chips';
import { Skeleton } from '@/components/ui/states';
import { Footnote } from '@/components/ui/Text';
import { usePalette } from '@/components/ui/theme';
import { size } from '@/constants/tokens';
import { useLedgerHistories } from '@/hooks/queries/history';
import { useToday } from '@/hooks/useToday';
import { ConnectionBanner } from '@/kits/market/ConnectionBanner';
import type { ValuedPortfolio } from '@/kits/valuation/useValuation';
import { Decimal } from '@/lib/money';
import { withLivePrices } from '@/lib/performance/marketInputs';
import { presetSpan } from '@/lib/performance/periods';
import { tradeLines, type TradeLines } from '@/lib/performance/tradeLines';
import { closesOf } from '@/lib/valuation/pricing';
import { format } from '@/services/locale';
import { useRecords } from '@/store/records';
import { dateAxis, type Range, RANGE_OPTIONS } from './chartRanges';
import { positionText } from './positionStrings';
import { t } from './strings';
import { averageText } from './wording';

export function HoldingChart({
  symbol,
  portfolio,
}: {
  symbol: string;
  portfolio: ValuedPortfolio;
}): ReactElement {
  const { ledger, pricings, quotes } = portfolio;
  const transactions = useRecords((records) => records.transactions);
  const dismissals = useRecords((records) => records.dismissals);
  const today = useToday();
  const histories = useLedgerHistories([symbol]);
  const history = histories.data.get(symbol);
  const lines = useMemo(() => {
    if (history?.currency !== ledger.currency || history.dates.length === 0) return null;
    const closes = withLivePrices(closesOf([history], { transactions, dismissals }), pricings, today);
    return tradeLines(ledger, symbol, closes.get(symbol)!, today);
  }, [history, ledger, transactions, dismissals, pricings, symbol, today]);

  if (histories.isLoading) return <Skeleton rows={1} height={size.chart} />;
  return (
    <>
      {!quotes.error && <ConnectionBanner results={[histories]} />}
      {lines ? (
        <TradeChart lines={lines} symbol={symbol} currency={ledger.currency} />
      ) : (
        <Footnote>{positionText('noChart', { symbol })}</Footnote>
      )}
    </>
  );
}

function TradeChart({
  lines,
  symbol,
  currency,
}: {
  lines: TradeLines;
  symbol: string;
  currency: string;
}): ReactElement {
  const palette = usePalette();
  const [range, setRange] = useState<Range>('All');
  const { from } = presetSpan(range, lines.days.at(-1)!);
  const first = range === 'All' ? 0 : Math.max(0, indexOnOrBefore(lines.days, addDays(from, -1)));
  const days = lines.days.slice(first);
  const [, , , orange, green] = palette.series;
  const all: ChartSeries[] = [
    { label: t('buy'), values: lines.buy.subarray(first), shape: 'points', color: green },
    { label: t('sell'), values: lines.sell.subarray(first), shape: 'points', color: orange },
    { label: positionText('price'), values: lines.price.subarray(first), shape: 'area' },
    {
      label: positionText('averageCost'),
      values: lines.averageCost.subarray(first),
      shape: 'step',
      color: palette.quiet,
    },
  ];
  const series = all.filter(
    ({ values, shape }) => shape === 'area' || Array.from(values).some(Number.isFinite),
  );
  return (
    <>
      <LineChart
        panels={[{ series, formatValue: (price) => averageText(new Decimal(price), currency) }]}
        summary={positionText('chartSummary', {
          symbol,
          from: format.day(days[0]!),
          to: format.day(days.at(-1)!),
        })}
        {...dateAxis(days, lines.dayNumbers.slice(first))}
      >
        <Segments label={t('range')} options={RANGE_OPTIONS} value={range} onChange={setRange} />
      </LineChart>
      {lines.isAdjusted && <Footnote>{positionText('inTodaysShares')}</Footnote>}
    </>
  );
}
