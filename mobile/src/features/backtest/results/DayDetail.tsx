import { type Day, indexOnOrBefore, isDay } from '@stock-research/market/day';
import { type ReactElement, useState } from 'react';
import { DateBox } from '@/components/form/DateBox';
import { IconButton } from '@/components/ui/Button';
import { Inline, Stack } from '@/components/ui/layout';
import { Table } from '@/components/ui/Table';
import { Footnote, Text } from '@/components/ui/Text';
import { t as resultText } from '@/kits/results/strings';
import { moneyWords, percentText } from '@/kits/results/words';
import { inspectDay } from '@/lib/backtest/inspectDay';
import { type BacktestResult, TRACKS } from '@/lib/backtest/types';
import { format } from '@/services/locale';
import { t } from './strings';
import { trackName } from './tracks';
import { TradeRows } from './TradeRows';

interface Props {
  result: BacktestResult;
  day: number | null;
  onChoose: (day: number) => void;
}

/** A pixel of a long chart spans weeks, so a day can also be picked by date and stepped through. */
export function DayDetail({ result, day, onChoose }: Props): ReactElement {
  const { days } = result;
  const lastDay = days.length - 1;
  // A date that is half typed, or is no trading day, stays in the box while the nearest close is shown.
  const [typed, setTyped] = useState<{ date: Day; shows: number | null } | null>(null);
  const chosenDate = day === null ? '' : days[day]!;

  function pick(date: Day): void {
    const shows = isDay(date) ? Math.max(0, indexOnOrBefore(days, date)) : day;
    setTyped({ date, shows });
    if (shows !== null) onChoose(shows);
  }
  function step(by: number): void {
    setTyped(null);
    onChoose(day === null ? lastDay : day + by);
  }

  return (
    <Stack gap="sm" testID="day-detail">
      <Inline gap="xs">
        <IconButton
          icon="angle-left"
          label={t('previousDay')}
          disabled={day === 0}
          onPress={() => step(-1)}
        />
        <DateBox
          grow
          hideLabel
          label={t('inspectDay')}
          value={typed?.shows === day ? typed.date : chosenDate}
          latest={days[lastDay]}
          onChange={pick}
        />
        <IconButton
          icon="angle-right"
          label={t('nextDay')}
          disabled={day === lastDay}
          onPress={() => step(1)}
        />
      </Inline>
      {day === null ? <Footnote>{t('inspectHint')}</Footnote> : <DayFigures result={result} day={day} />}
    </Stack>
  );
}

function DayFigures({ result, day }: { result: BacktestResult; day: number }): ReactElement {
  const money = moneyWords(result).plain;
  const { values, drawdown, paidIn, withdrawn, deposit, withdrawal, assets, trades } = inspectDay(
    result,
    day,
  );
  const title = t('closeOf', { day: format.day(result.days[day]!) });
  const paid = (key: 'fee' | 'slippage'): string => money(trades.reduce((sum, trade) => sum + trade[key], 0));
  return (
    <>
      <Text variant="strong">{title}</Text>
      <Table
        label={title}
        columns={[t('holder'), t('value'), resultText('drawdown')]}
        lines={[
          ...TRACKS.map((track) => ({
            cells: [trackName(result, track), money(values[track]), percentText(drawdown[track])],
          })),
          { cells: [t('paidIn'), money(paidIn), ''] },
          ...(deposit > 0 ? [{ cells: [t('deposit'), money(deposit), ''] }] : []),
          ...(withdrawn > 0 ? [{ cells: [t('withdrawn'), money(withdrawn), ''] }] : []),
          ...(withdrawal > 0 ? [{ cells: [t('withdrawal'), money(withdrawal), ''] }] : []),
        ]}
      />
      <Table
        label={t('holdings')}
        columns={[resultText('asset'), t('value'), t('weight')]}
        lines={[
          ...assets.map(({ symbol, value, weight }) => ({
            cells: [symbol, money(value), percentText(weight)],
          })),
          {
            cells: [resultText('total'), money(values.portfolio), percentText(values.portfolio > 0 ? 1 : 0)],
            total: true,
          },
        ]}
      />
      <TradeRows result={result} trades={trades} />
      <Footnote>
        {trades.length > 0
          ? t('costsOfDay', { fees: paid('fee'), slippage: paid('slippage') })
          : t('noTradesOnDay')}
      </Footnote>
    </>
  );
}
