import { useState, type ReactElement } from 'react';
import { Screen } from '@/components/screens/Screen';
import { Button } from '@/components/ui/Button';
import { Card, Section } from '@/components/ui/Card';
import { Facts } from '@/components/ui/Facts';
import { Inline } from '@/components/ui/layout';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import type { ScreenProps } from '@/constants/routes';
import { useGo } from '@/hooks/useGo';
import { findRow, type LedgerRow } from '@/lib/ledger';
import { latestName, renamesOf } from '@/lib/ledger/renames';
import { isTrade, rulesOf, symbolOf } from '@/lib/records/transactionTypes';
import { useLedger } from '@/store/records';
import { ChangeReview } from '@/kits/ledgerChange/ChangeReview';
import { nameOfType } from '@/kits/transactions/describeTransaction';
import { MissingTransaction } from '@/kits/ledgerChange/MissingTransaction';
import { SplitQuestions } from '@/kits/splits/SplitQuestions';
import { useSplitQuestions } from '@/kits/splits/useSplitQuestions';
import { SaleWorking } from './SaleWorking';
import { t } from './strings';
import { cashFacts, detailFacts } from './transactionFacts';
import { TransactionRow } from '@/kits/transactions/TransactionRow';
import { useReviewedChange } from '@/kits/ledgerChange/useReviewedChange';

export function TransactionScreen({ route }: ScreenProps<'Transaction'>): ReactElement {
  const go = useGo();
  const ledger = useLedger();
  const [deleting, setDeleting] = useState(false);
  const row = findRow(ledger, route.params.id);
  const sold = row?.sale && symbolOf(row.tx);
  const { questions } = useSplitQuestions({ held: sold ? [sold] : [], allPeriods: true });
  const doubts = questions.filter(({ sales }) => sales.includes(route.params.id));
  if (!row) {
    return (
      <Screen title={t('title')}>
        <MissingTransaction />
      </Screen>
    );
  }

  const { tx, sale } = row;
  const own = symbolOf(tx);
  const symbol = own && latestName(renamesOf(ledger, ledger.periods[row.period]), own, tx.date);
  function edit(): void {
    if (isTrade(tx)) go.navigate('Order', { editId: tx.id });
    else go.navigate('LedgerEntry', { type: tx.type, editId: tx.id });
  }
  const footer = (
    <Inline>
      <Button grow variant="outline" icon="trash-o" label={t('delete')} onPress={() => setDeleting(true)} />
      <Button grow icon="pencil" label={t('edit')} onPress={edit} />
    </Inline>
  );

  return (
    <Screen narrow title={nameOfType(tx.type)} footer={footer}>
      <TransactionRow row={row} ledger={ledger} />
      <SplitQuestions questions={doubts} />
      {sale && doubts.length === 0 && <SaleWorking tx={tx} sale={sale} currency={ledger.currency} />}
      {(tx.type === 'reset' || rulesOf(tx.type).cashSign !== 0) && (
        <Section title={t('howCash')}>
          <Card>
            <Facts facts={cashFacts(row, ledger.currency)} />
          </Card>
        </Section>
      )}
      <Section
        title={t('details')}
        action={
          symbol
            ? {
                label: t('openHolding', { symbol }),
                onPress: () => go.push('Holding', { symbol }),
              }
            : undefined
        }
      >
        <Card>
          <Facts facts={detailFacts(row, ledger)} />
        </Card>
      </Section>
      {tx.note ? (
        <Section title={t('note')}>
          <Card>
            <Text selectable>{tx.note}</Text>
          </Card>
        </Section>
      ) : null}
      {deleting && <DeleteSheet row={row} onClose={() => setDeleting(false)} />}
    </Screen>
  );
}

function DeleteSheet({ row, onClose }: { row: LedgerRow; onClose: () => void }): ReactElement {
  const go = useGo();
  const ledger = useLedger();
  const { plan, busy, blocked, save } = useReviewedChange({ remove: { transactions: [row.tx.id] } });
  async function remove(): Promise<void> {
    if (await save(t('deleted'))) go.goBack();
  }
  return (
    <Sheet
      title={t('deleteTitle')}
      onClose={onClose}
      footer={<Button variant="danger" label={t('delete')} busy={busy} disabled={blocked} onPress={remove} />}
    >
      <TransactionRow row={row} ledger={ledger} />
      {plan && <ChangeReview plan={plan} />}
    </Sheet>
  );
}
