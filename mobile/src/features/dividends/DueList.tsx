import { useState, type ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Section } from '@/components/ui/Card';
import { confirm } from '@/components/ui/confirm';
import { Inline } from '@/components/ui/layout';
import { ListRow } from '@/components/ui/ListRow';
import { Menu } from '@/components/ui/Sheet';
import { useGo } from '@/hooks/useGo';
import { currentContext } from '@/kits/ledgerChange/changeContext';
import { type Approval, useSaveChange } from '@/kits/ledgerChange/useSaveChange';
import { declineOf } from '@/lib/dividends/joinDividends';
import type { DueDividend } from '@/lib/dividends/reckon';
import { planChange } from '@/lib/ledgerChange/planChange';
import { Decimal, sum } from '@/lib/money';
import { newId } from '@/services/ids';
import { format } from '@/services/locale';
import { t } from './strings';

const SHOWN_AT_FIRST = 5;
const SHOWN_PER_PAGE = 20;

type Row = DueDividend['row'];

function adding(rows: readonly Row[]): Approval {
  // An earlier period may have the same dividend under the usual id.
  const transactions = rows.map((row) => ({ ...row, id: newId() }));
  const plan = planChange({ put: { transactions } }, currentContext());
  return { plan, message: t('added', { count: rows.length }), staysOpen: true };
}

function declining(rows: readonly Row[]): Approval {
  const plan = planChange({ put: { dismissals: rows.map(declineOf) } }, currentContext());
  return { plan, message: t('wasDeclined', { count: rows.length }), staysOpen: true };
}

async function addingAll(rows: readonly Row[], currency: string): Promise<Approval | void> {
  const message = t('addAllMessage', {
    amount: format.money(sum(rows.map((row) => new Decimal(row.amount))), currency),
    from: format.day(rows.at(-1)!.date),
    to: format.day(rows[0]!.date),
  });
  if (await confirm({ title: t('addAllTitle', { count: rows.length }), message, yes: t('addThem') }))
    return adding(rows);
}

interface Props {
  /** Latest first. */
  rows: readonly Row[];
  currency: string;
  declined?: boolean;
}

export function DueList({ rows, currency, declined }: Props): ReactElement {
  const go = useGo();
  const { save } = useSaveChange();
  const [shown, setShown] = useState(SHOWN_AT_FIRST);
  const [chosen, setChosen] = useState<Row>();
  const showMore = { label: t('showEarlier'), onPress: () => setShown(shown + SHOWN_PER_PAGE) };
  const edit = ({ symbol, date, exDate, amount }: Row): void =>
    go.navigate('LedgerEntry', { type: 'dividend', symbol, date, exDate, amount });
  return (
    <Section title={t(declined ? 'declined' : 'waiting')} action={rows.length > shown ? showMore : undefined}>
      {rows.slice(0, shown).map((row) => (
        <ListRow
          key={row.id}
          symbol
          icon="gift"
          iconTone={declined ? 'quiet' : 'gain'}
          title={row.symbol}
          detail={t('detail', {
            date: format.day(row.date),
            shares: format.quantity(row.shares),
            perShare: format.price(row.perShare, currency),
          })}
          detailLines={4}
          value={format.money(row.amount, currency)}
          onPress={() => setChosen(row)}
        />
      ))}
      {rows.length > 1 && !declined && (
        <Inline>
          <Button
            grow
            variant="outline"
            label={t('declineAll')}
            onPress={() => save(() => declining(rows))}
          />
          <Button
            grow
            variant="outline"
            label={t('addAll', { count: rows.length })}
            onPress={() => save(() => addingAll(rows, currency))}
          />
        </Inline>
      )}
      {chosen && (
        <Menu
          title={t('offerTitle', { symbol: chosen.symbol, date: format.day(chosen.date) })}
          onClose={() => setChosen(undefined)}
          items={[
            {
              label: t('add', { amount: format.money(chosen.amount, currency) }),
              icon: 'check',
              onPress: () => save(() => adding([chosen])),
            },
            { label: t('edit'), icon: 'pencil', onPress: () => edit(chosen) },
            {
              label: t('decline'),
              icon: 'close',
              disabled: declined,
              onPress: () => save(() => declining([chosen])),
            },
          ]}
        />
      )}
    </Section>
  );
}
