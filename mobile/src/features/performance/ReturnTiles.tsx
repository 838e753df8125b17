import type { ReactElement } from 'react';
import { ExplainedTile } from '@/components/ui/Explanation';
import { FigureTile, TileGrid } from '@/components/ui/FigureTile';
import type { Figure } from '@/components/ui/Table';
import { percentChange, percentText } from '@/kits/results/words';
import { isAYearOrMore } from '@/lib/performance/returnFigures';
import type { Summary } from '@/lib/performance/summary';
import { format } from '@/services/locale';
import { explainMoneyWeighted, explainTimeWeighted } from './explainReturns';
import { t } from './strings';

function rate(fraction: number | null | undefined): { value: string; tone: Figure['tone'] } {
  const { text, tone } = percentChange(fraction ?? null);
  return { value: text, tone };
}

export function ReturnTiles({ summary }: { summary: Summary }): ReactElement {
  const { returns, moneyWeighted, gain } = summary.portfolio;
  const { cagr = null, volatility = null, drawdowns: [deepest] = [] } = returns ?? {};
  const unlessWithheld = (detail: string): string => (returns ? detail : t('needsPrices'));
  const moneyDetail =
    moneyWeighted === null ? 'noRateFits' : isAYearOrMore(summary) ? 'yearly' : 'overPeriod';
  return (
    <TileGrid>
      <ExplainedTile
        label={t('timeWeighted')}
        icon="clock-o"
        {...rate(returns?.totalReturn)}
        detail={unlessWithheld(
          cagr === null ? t('overPeriod') : t('aYear', { percent: percentChange(cagr).text }),
        )}
        explain={() => explainTimeWeighted(summary)}
      />
      <ExplainedTile
        label={t('moneyWeighted')}
        icon="percent"
        {...rate(moneyWeighted)}
        detail={t(gain === null ? 'needsPrices' : moneyDetail)}
        explain={() => explainMoneyWeighted(summary)}
      />
      <FigureTile
        label={t('volatility')}
        icon="arrows-v"
        {...(volatility === null ? rate(null) : { value: percentText(volatility) })}
        detail={unlessWithheld(t(volatility === null ? 'tooFewDays' : 'scaledToAYear'))}
      />
      <FigureTile
        label={t('drawdown')}
        icon="level-down"
        {...rate(returns?.maxDrawdown)}
        detail={unlessWithheld(
          deepest ? t('troughOn', { date: format.day(deepest.trough) }) : t('neverFell'),
        )}
      />
    </TileGrid>
  );
}
