import { useState, type ReactElement } from 'react';
import { Badge } from '@/components/ui/Badge';
import { Card, Section } from '@/components/ui/Card';
import { Facts } from '@/components/ui/Facts';
import { ListRow } from '@/components/ui/ListRow';
import { Stack } from '@/components/ui/layout';
import { Button } from '@/components/ui/Button';
import { toneOf } from '@/components/ui/theme';
import { useGo } from '@/hooks/useGo';
import type { Match, Sale } from '@/lib/ledger';
import type { Transaction } from '@/lib/records/transaction';
import { termOf } from '@/lib/tax/term';
import { format } from '@/services/locale';
import { useRecords } from '@/store/records';
import { t } from './strings';

const LOTS_AT_A_TIME = 50;

function shareOfLot({ lot, qty }: Match, currency: string): string {
  const remaining = format.quantity(lot.qty);
  if (qty.equals(lot.qty)) return t('lotWhole', { remaining });
  return t('lotPart', { cost: format.money(lot.cost, currency), sold: format.quantity(qty), remaining });
}

/** How a sell or a write-off came to its realized P&L, and the lots that it took its shares from. */
export function SaleWorking({
  tx,
  sale,
  currency,
}: {
  tx: Transaction;
  sale: Sale;
  currency: string;
}): ReactElement {
  const go = useGo();
  const longTermDays = useRecords((records) => records.settings.longTermDays);
  const [shown, setShown] = useState(LOTS_AT_A_TIME);
  const qty = format.quantity(sale.qty);
  const gross =
    tx.type === 'sell'
      ? t('gross', { qty, price: format.price(tx.price, currency) })
      : t('nothingReceived', { qty });
  return (
    <Stack>
      <Section title={t('realized')}>
        <Card>
          <Facts
            facts={[
              { label: gross, value: format.money(sale.gross, currency) },
              ...(tx.type === 'sell'
                ? [{ label: t('fee'), value: format.money(sale.fee.negated(), currency) }]
                : []),
              { label: t('matchedCost'), value: format.money(sale.cost.negated(), currency) },
              {
                label: t('realized'),
                value: format.money(sale.realizedPnL, currency, { signed: true }),
                tone: toneOf(sale.realizedPnL),
                total: true,
              },
            ]}
          />
        </Card>
      </Section>
      <Section title={t('lotsMatched')}>
        {sale.matches.slice(0, shown).map((match) => (
          <ListRow
            key={match.lot.openTxId}
            title={t('lotTitle', { date: format.day(match.lot.openDate) })}
            badge={<Badge tone="quiet" label={t(termOf(match.lot.openDate, tx.date, longTermDays))} />}
            detail={shareOfLot(match, currency)}
            value={format.money(match.cost, currency)}
            onPress={() => go.push('Transaction', { id: match.lot.openTxId })}
          />
        ))}
        {sale.matches.length > shown && (
          <Button variant="plain" label={t('moreLots')} onPress={() => setShown(shown + LOTS_AT_A_TIME)} />
        )}
      </Section>
    </Stack>
  );
}
