import { daysBetween } from '@stock-research/market/day';
import type { ReactElement } from 'react';
import { ListRow } from '@/components/ui/ListRow';
import { toneOf } from '@/components/ui/theme';
import { useGo } from '@/hooks/useGo';
import type { ValuedLot } from '@/lib/ledger/results';
import { termOf } from '@/lib/tax/term';
import { useToday } from '@/hooks/useToday';
import { format } from '@/services/locale';
import { useRecords } from '@/store/records';
import { positionText } from './positionStrings';
import { t } from './strings';
import { averageText, gainOverRate, sharesText } from './wording';

interface Props extends ValuedLot {
  priced: boolean;
  currency: string;
}

export function LotCard({ lot, value, unrealizedPnL, priced, currency }: Props): ReactElement {
  const go = useGo();
  const today = useToday();
  const longTermDays = useRecords((records) => records.settings.longTermDays);
  const { openTxId, openDate, qty, cost } = lot;
  const daysHeld = daysBetween(openDate, today);
  const term =
    termOf(openDate, today, longTermDays) === 'long'
      ? positionText('longTerm')
      : positionText('untilLongTerm', { count: longTermDays + 1 - daysHeld });
  const lines = [
    positionText('sharesAt', { shares: sharesText(qty), price: averageText(cost.div(qty), currency) }),
    positionText('lotCost', { cost: format.money(cost, currency) }),
    positionText('held', { count: Math.max(0, daysHeld), term }),
  ];
  return (
    <ListRow
      title={format.day(openDate)}
      detail={lines.join('\n')}
      detailLines={6}
      value={format.money(value, currency)}
      subvalue={priced ? gainOverRate(unrealizedPnL, cost, currency) : t('atCost')}
      subvalueTone={priced ? toneOf(unrealizedPnL) : 'quiet'}
      onPress={() => go.navigate('Transaction', { id: openTxId })}
    />
  );
}
