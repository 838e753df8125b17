import type { ReactElement } from 'react';
import { FigureTile, TileGrid } from '@/components/ui/FigureTile';
import { toneOf, usePalette } from '@/components/ui/theme';
import { roundedWeights } from '@/lib/ledger/holdingOrder';
import { gainFraction } from '@/lib/ledger/results';
import { format } from '@/services/locale';
import { ExplainedTile } from '@/components/ui/Explanation';
import {
  costsOf,
  explainCash,
  explainCosts,
  explainIncome,
  explainPaidIn,
  explainRealized,
  explainUnrealized,
  incomeOf,
} from './explainTotals';
import { t } from './strings';
import { TodayTile } from './TodayTile';
import type { ValuedPortfolio } from '@/kits/valuation/useValuation';
import { gainText, rateText, weightText } from './wording';

interface Props extends ValuedPortfolio {
  /** Some sale's gain rests on an open question about a split. */
  isRealizedInDoubt: boolean;
}

export function TotalTiles({ ledger, valuation, pricings, isRealizedInDoubt }: Props): ReactElement {
  const [blue, violet, pink, orange] = usePalette().series;
  const { current, currency } = ledger;
  const onCost = gainFraction(valuation.unrealizedPnL, valuation.holdingsCost);
  const [income, costs] = [incomeOf(ledger), costsOf(ledger)];
  return (
    <TileGrid>
      <ExplainedTile
        label={t('cash')}
        icon="money"
        color={blue}
        value={format.money(current.cash, currency)}
        detail={t('cashShare', { percent: weightText(roundedWeights(valuation).cash) })}
        explain={() => explainCash(ledger)}
      />
      <TodayTile ledger={ledger} pricings={pricings} />
      <ExplainedTile
        label={t('unrealized')}
        icon="line-chart"
        value={gainText(valuation.unrealizedPnL, currency)}
        tone={toneOf(valuation.unrealizedPnL)}
        detail={onCost === null ? t('nothingHeld') : t('unrealizedOnCost', { percent: rateText(onCost) })}
        explain={() => explainUnrealized(valuation)}
      />
      {isRealizedInDoubt ? (
        <FigureTile
          label={t('realized')}
          icon="check-circle"
          color={violet}
          value={t('none')}
          detail={t('waitsForSplit')}
        />
      ) : (
        <ExplainedTile
          label={t('realized')}
          icon="check-circle"
          color={current.realizedPnL.isZero() ? violet : undefined}
          value={gainText(current.realizedPnL, currency)}
          tone={toneOf(current.realizedPnL)}
          detail={t('realizedDetail')}
          explain={() => explainRealized(ledger)}
        />
      )}
      <ExplainedTile
        label={income.label}
        icon="gift"
        color={pink}
        value={format.money(income.amount, currency)}
        detail={income.note}
        explain={() => explainIncome(ledger)}
      />
      <ExplainedTile
        label={costs.label}
        icon="ticket"
        color={orange}
        value={format.money(costs.amount, currency)}
        detail={costs.note}
        explain={() => explainCosts(ledger)}
      />
      <ExplainedTile
        label={t('paidIn')}
        icon="bank"
        value={format.money(valuation.paidIn, currency)}
        detail={t('paidInDetail', {
          deposits: format.money(current.deposits, currency),
          withdrawals: format.money(current.withdrawals, currency),
        })}
        explain={() => explainPaidIn(ledger)}
      />
    </TileGrid>
  );
}
