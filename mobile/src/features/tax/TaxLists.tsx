import type { ReactElement } from 'react';
import { Card } from '@/components/ui/Card';
import { Facts } from '@/components/ui/Facts';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { toneOf } from '@/components/ui/theme';
import { useGo } from '@/hooks/useGo';
import type { Holding } from '@/lib/ledger';
import { sum, type Decimal } from '@/lib/money';
import type { LosingLot } from '@/lib/tax/losses';
import type { TaxRow } from '@/lib/tax/rows';
import { format } from '@/services/locale';
import { t } from './strings';

const DETAIL_LINES = 6;

export function RealizedRow({ row, currency }: { row: TaxRow; currency: string }): ReactElement {
  const go = useGo();
  const money = (amount: Decimal): string => format.money(amount, currency);
  return (
    <ListRow
      symbol
      title={row.symbol}
      detail={t('sellDetail', {
        day: format.day(row.date),
        qty: format.quantity(row.qty),
        proceeds: money(row.proceeds),
        cost: money(row.cost),
        fee: money(row.fee),
      })}
      detailLines={DETAIL_LINES}
      value={format.money(row.gain, currency, { signed: true })}
      valueTone={toneOf(row.gain)}
      subvalue={t(row.term)}
      onPress={() => go.navigate('Transaction', { id: row.txId })}
    />
  );
}

export function LossRow({ lot, currency }: { lot: LosingLot; currency: string }): ReactElement {
  const go = useGo();
  const { symbol, qty, value, cost, sharesAhead } = lot;
  return (
    <ListRow
      symbol
      title={symbol}
      detail={t('lossDetail', {
        day: format.day(lot.openDate),
        qty: format.quantity(qty),
        value: format.money(value, currency),
        cost: format.money(cost, currency),
        turn: t(sharesAhead.isZero() ? 'soldFirst' : 'soldLater', { qty: format.quantity(sharesAhead) }),
      })}
      detailLines={DETAIL_LINES}
      value={format.money(lot.gain, currency)}
      valueTone="loss"
      subvalue={t(lot.term)}
      onPress={() => go.navigate('Holding', { symbol })}
    />
  );
}

export function LossTotal({
  lots,
  holdings,
  currency,
}: {
  lots: LosingLot[];
  holdings: Holding[];
  currency: string;
}): ReactElement {
  const total = sum(lots.map((lot) => lot.gain));
  const unpriced = holdings.filter(({ pricing }) => pricing.status !== 'priced').map(({ symbol }) => symbol);
  return (
    <>
      {unpriced.length > 0 && (
        <Notice kind="warning" message={t('unpriced', { symbols: unpriced.join(', ') })} />
      )}
      {!total.isZero() && (
        <Card>
          <Facts facts={[{ label: t('lossTotal'), value: format.money(total, currency), tone: 'loss' }]} />
        </Card>
      )}
    </>
  );
}
