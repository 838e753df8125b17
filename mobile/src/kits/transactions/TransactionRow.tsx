import type { ReactElement } from 'react';
import { Badge } from '@/components/ui/Badge';
import { ListRow } from '@/components/ui/ListRow';
import type { Ledger, LedgerRow } from '@/lib/ledger';
import { symbolOf } from '@/lib/records/transactionTypes';
import { format } from '@/services/locale';
import { defineStrings } from '@/services/strings';
import { describeTransaction } from './describeTransaction';
import { TRANSACTION_LOOK } from './looks';

const t = defineStrings('transactionRow', { cashAfterRow: 'Cash {{cash}}', earlierPeriod: 'Earlier period' });

interface Props {
  row: LedgerRow;
  ledger: Ledger;
  onPress?: () => void;
}

export function TransactionRow({ row, ledger, onPress }: Props): ReactElement {
  const { tx, cash, cashChange } = row;
  const { title, summary } = describeTransaction(tx, ledger.currency);
  const { icon, tone } = TRANSACTION_LOOK[tx.type];
  return (
    <ListRow
      icon={icon}
      iconTone={tone}
      title={title}
      symbol={symbolOf(tx) !== undefined}
      badge={row.period < ledger.current.index && <Badge label={t('earlierPeriod')} tone="quiet" />}
      detail={[summary, [format.day(tx.date), tx.note].filter(Boolean).join(' · ')]
        .filter(Boolean)
        .join('\n')}
      detailLines={5}
      value={
        tx.type === 'split'
          ? tx.ratio
          : tx.type === 'rename'
            ? tx.newSymbol
            : format.money(cashChange, ledger.currency, { signed: true })
      }
      valueTone={cashChange.greaterThan(0) ? 'gain' : 'text'}
      subvalue={t('cashAfterRow', { cash: format.money(cash, ledger.currency) })}
      onPress={onPress}
    />
  );
}
