import { useMemo, useState, type ReactElement } from 'react';
import { Screen } from '@/components/screens/Screen';
import { Button } from '@/components/ui/Button';
import { Section } from '@/components/ui/Card';
import { Segments } from '@/components/ui/Chips';
import { Blank, Skeleton } from '@/components/ui/states';
import { Text } from '@/components/ui/Text';
import { factsAmong } from '@/hooks/queries/facts';
import { useLedgerHistories } from '@/hooks/queries/history';
import { useGo } from '@/hooks/useGo';
import { ChangeReview } from '@/kits/ledgerChange/ChangeReview';
import { useReviewedChange } from '@/kits/ledgerChange/useReviewedChange';
import { ConnectionBanner } from '@/kits/market/ConnectionBanner';
import { dueDividends } from '@/lib/dividends/dueDividends';
import { heldSymbols } from '@/lib/ledger/heldSymbols';
import { useStoreState } from '@/store/records';
import { DueList } from './DueList';
import { t } from './strings';

const CHOICES = (['cash', 'reinvest', 'ask'] as const).map((value) => ({ value, label: t(value) }));
type Choice = (typeof CHOICES)[number]['value'];

export function ReportedDividendsScreen(): ReactElement {
  const go = useGo();
  const { records, ledger } = useStoreState();
  const setting = records.settings.dividends;
  const [picked, setPicked] = useState<Choice>();
  const choice = picked ?? (setting === 'unasked' ? 'cash' : setting);
  const symbols = useMemo(() => heldSymbols(ledger), [ledger]);
  const histories = useLedgerHistories(symbols);
  const due = useMemo(() => {
    const factsOf = factsAmong(histories.data);
    return dueDividends({ records, ledger, factsOf }).reverse();
  }, [records, ledger, histories.data]);
  const [waiting, declined] = [false, true].map((is) =>
    due.filter((one) => one.declined === is).map(({ row }) => row),
  );

  const enter = { label: t('enter'), onPress: () => go.navigate('LedgerEntry', { type: 'dividend' }) };
  return (
    <Screen narrow title={t('title')}>
      <Section title={t('setting')}>
        <Segments label={t('setting')} options={CHOICES} value={choice} onChange={setPicked} />
        <Text variant="small" tone="quiet">
          {t(`about.${choice}`)}
        </Text>
        {choice !== setting && (
          <SaveChoice choice={choice} symbols={symbols} onSaved={() => setPicked(undefined)} />
        )}
      </Section>
      <ConnectionBanner results={[histories]} />
      {histories.isLoading ? (
        <Skeleton />
      ) : (
        <>
          {waiting!.length > 0 && <DueList rows={waiting!} currency={ledger.currency} />}
          {declined!.length > 0 && <DueList declined rows={declined!} currency={ledger.currency} />}
          {due.length === 0 && (!histories.error || histories.error.code === 'unknownSymbol') && (
            <Blank icon="gift" title={t('emptyTitle')} message={t('emptyMessage')} action={enter} />
          )}
        </>
      )}
    </Screen>
  );
}

/** The setting and the dividends that it records are one change, with one undo. */
function SaveChoice({
  choice,
  symbols,
  onSaved,
}: {
  choice: Choice;
  symbols: string[];
  onSaved: () => void;
}): ReactElement {
  const draft = useMemo(() => ({ settings: { dividends: choice }, recheck: symbols }), [choice, symbols]);
  const { plan, busy, blocked, save } = useReviewedChange(draft);
  return (
    <>
      <Text variant="small" tone="quiet">
        {t('stay')}
      </Text>
      {plan && plan.change.put!.transactions!.length > 0 && <ChangeReview plan={plan} />}
      <Button
        label={t('save')}
        busy={busy}
        disabled={blocked}
        onPress={async () => (await save(t('saved'))) && onSaved()}
      />
    </>
  );
}
