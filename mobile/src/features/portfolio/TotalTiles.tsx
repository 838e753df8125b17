import type { ReactElement } from 'react';
import { TileGrid } from '@/components/ui/FigureTile';
import { toneOf, usePalette } from '@/components/ui/theme';
import { shownWeights } from '@/lib/ledger/holdingOrder';
import { gainFraction } from '@/lib/ledger/results';
import { todaysChange, type TodaysChange } from '@/lib/ledger/todaysChange';
import { useToday } from '@/hooks/useToday';
import { format } from '@/services/locale';
import { ExplainedTile } from './Explanation';
import {
  explainCash,
  explainDividends,
  explainFees,
  explainRealized,
  explainToday,
  explainUnrealized,
} from './explainTotals';
import { t } from './strings';
import type { ValuedPortfolio } from './useValuation';
import { gainText, rateText, weightText } from './wording';

function todayDetail({ fraction, leftOut }: TodaysChange): string {
  if (fraction === null) return t(leftOut.length > 0 ? 'todayNoQuotes' : 'nothingHeld');
  const percent = rateText(fraction);
  return leftOut.length > 0 ? t('todayPartial', { percent, count: leftOut.length }) : percent;
}

export function TotalTiles({ ledger, valuation, pricings }: ValuedPortfolio): ReactElement {
  const [blue, violet, pink, orange] = usePalette().series;
  const { current, currency } = ledger;
  const change = todaysChange(ledger, pricings, useToday());
  const onCost = gainFraction(valuation.unrealizedPnL, valuation.holdingsCost);
  return (
    <TileGrid>
      <ExplainedTile
        label={t('cash')}
        icon="money"
        color={blue}
        value={format.money(current.cash, currency)}
        detail={t('cashShare', { percent: weightText(shownWeights(valuation).cash) })}
        explain={() => explainCash(ledger)}
      />
      <ExplainedTile
        label={t('today')}
        icon="area-chart"
        value={change.counted.length > 0 ? gainText(change.change, currency) : t('none')}
        tone={toneOf(change.change)}
        detail={todayDetail(change)}
        explain={() => explainToday(change, currency)}
      />
      <ExplainedTile
        label={t('unrealized')}
        icon="line-chart"
        value={gainText(valuation.unrealizedPnL, currency)}
        tone={toneOf(valuation.unrealizedPnL)}
        detail={onCost === null ? t('nothingHeld') : t('unrealizedOnCost', { percent: rateText(onCost) })}
        explain={() => explainUnrealized(valuation)}
      />
      <ExplainedTile
        label={t('realized')}
        icon="check-circle"
        color={current.realizedPnL.isZero() ? violet : undefined}
        value={gainText(current.realizedPnL, currency)}
        tone={toneOf(current.realizedPnL)}
        detail={t('realizedDetail')}
        explain={() => explainRealized(ledger)}
      />
      <ExplainedTile
        label={t('dividends')}
        icon="gift"
        color={pink}
        value={format.money(current.dividends, currency)}
        detail={t('dividendsDetail')}
        explain={() => explainDividends(ledger)}
      />
      <ExplainedTile
        label={t('fees')}
        icon="ticket"
        color={orange}
        value={format.money(current.fees, currency)}
        detail={t('feesDetail')}
        explain={() => explainFees(ledger)}
      />
    </TileGrid>
  );
}
