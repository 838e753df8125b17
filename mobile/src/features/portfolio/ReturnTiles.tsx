import type { ReactElement } from 'react';
import { TileGrid } from '@/components/ui/FigureTile';
import { type Ledger, paidInOf } from '@/lib/ledger';
import { moneyWeightedReturn, timeWeightedReturn } from '@/lib/ledger/returns';
import type { ValueHistory } from '@/lib/ledger/valueHistory';
import { format } from '@/services/locale';
import { ExplainedTile } from '@/components/ui/Explanation';
import { explainMoneyWeighted, explainTimeWeighted } from './explainReturns';
import { explainPaidIn } from './explainTotals';
import { t } from './strings';
import { rateText, rateTone } from './wording';

export function ReturnTiles({ ledger, history }: { ledger: Ledger; history: ValueHistory }): ReactElement {
  const { current, currency } = ledger;
  const byTime = timeWeightedReturn(history);
  const byMoney = moneyWeightedReturn(history);
  const rateKind = byMoney.annual ? 'returnPerYear' : 'returnSoFar';
  return (
    <TileGrid>
      <ExplainedTile
        label={t('timeWeighted')}
        icon="clock-o"
        value={rateText(byTime)}
        tone={rateTone(byTime)}
        detail={t('returnSince', { date: format.day(history.days[0]!) })}
        explain={() => explainTimeWeighted(history, currency)}
      />
      <ExplainedTile
        label={t('moneyWeighted')}
        icon="percent"
        value={rateText(byMoney.rate)}
        tone={rateTone(byMoney.rate)}
        detail={t(byMoney.rate === null ? 'noRateFits' : rateKind)}
        explain={() => explainMoneyWeighted(history, byMoney, currency)}
      />
      <ExplainedTile
        label={t('paidIn')}
        icon="bank"
        value={format.money(paidInOf(current), currency)}
        detail={t('paidInDetail', {
          deposits: format.money(current.deposits, currency),
          withdrawals: format.money(current.withdrawals, currency),
        })}
        explain={() => explainPaidIn(ledger)}
      />
    </TileGrid>
  );
}
