import type { ReactElement } from 'react';
import { FigureTile, TileGrid } from '@/components/ui/FigureTile';
import type { Figure } from '@/components/ui/Table';
import { t as resultText } from '@/kits/results/strings';
import { moneyWords, percentChange } from '@/kits/results/words';
import { profitOf } from '@/lib/backtest/roundedFigures';
import { contributionTable, effectsTable, leadOver } from '@/lib/backtest/tables';
import type { BacktestResult } from '@/lib/backtest/types';
import { format } from '@/services/locale';
import { t } from './strings';

const valued = ({ text, tone }: Figure): { value: string; tone: Figure['tone'] } => ({ value: text, tone });

export function Highlights({ result }: { result: BacktestResult }): ReactElement {
  const money = moneyWords(result);
  const { cagr, totalReturn, maxDrawdown } = result.metrics.portfolio;
  const [deepest] = result.drawdowns;
  const leader = contributionTable(result).rows[0]!;
  return (
    <TileGrid>
      <FigureTile
        icon="line-chart"
        label={resultText(cagr === null ? 'totalReturn' : 'cagr')}
        detail={
          cagr === null ? t('underAYear') : t('totalReturnOf', { percent: percentChange(totalReturn).text })
        }
        {...valued(percentChange(cagr ?? totalReturn))}
      />
      <FigureTile
        icon="level-down"
        label={resultText('maxDrawdown')}
        detail={deepest ? t('troughOn', { day: format.day(deepest.trough) }) : t('neverFell')}
        {...valued(percentChange(maxDrawdown))}
      />
      {(['benchmark', 'buyAndHold'] as const).map((track) => (
        <FigureTile
          key={track}
          icon={track === 'benchmark' ? 'flag-checkered' : 'anchor'}
          label={t('versus', { name: track === 'benchmark' ? result.params.benchmark : t(track) })}
          detail={
            result.params.withdrawal
              ? t('itsProfit', { value: money.change(profitOf(result, result.metrics[track])).text })
              : t('endsAt', { value: money.plain(result.metrics[track].finalValue) })
          }
          {...valued(money.change(leadOver(result, result.metrics[track])))}
        />
      ))}
      <FigureTile
        icon="trophy"
        label={t('topAsset')}
        value={leader.symbol}
        detail={money.change(leader.contribution).text}
      />
      <FigureTile
        icon="scissors"
        label={t('cost')}
        value={money.plain(effectsTable(result).cost)}
        detail={t('costDetail')}
      />
    </TileGrid>
  );
}
