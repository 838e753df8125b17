import type { ReactElement } from 'react';
import type { Action } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Facts, type Fact } from '@/components/ui/Facts';
import { Notice } from '@/components/ui/Notice';
import { useGo } from '@/hooks/useGo';
import { findRow, type ChangePreview, type LedgerRefusal } from '@/lib/ledger';
import type { BeforeAfter, PeriodEffect } from '@/lib/ledger/preview';
import type { Decimal } from '@/lib/money';
import type { Transaction } from '@/lib/records/transaction';
import { movesShares, symbolOf } from '@/lib/records/transactionTypes';
import { format } from '@/services/locale';
import { useLedger } from '@/store/records';
import { describeLedgerRefusal } from '@/kits/saving/describeRefusal';
import { joinedFacts } from './joinedFacts';
import { t } from './strings';
import type { ReviewedPlan } from './useReviewedChange';
import { type SaleDoubts, useSaleDoubts } from './useSaleDoubts';

interface RefusalProps {
  refusal: LedgerRefusal;
  /** The transaction being entered or edited, to which a link would lead nowhere new. */
  ownId?: string;
  /** A further sentence. */
  more?: string;
  actions?: Action[];
  /** Where the order within a day is all that is in the way, the notice offers to change it. */
  plan?: Pick<ReviewedPlan, 'moneyFirst' | 'putMoneyFirst'>;
}

/** Names the row that would break, says by how much, and links to it. */
export function RefusalNotice({ refusal, ownId, more, actions = [], plan }: RefusalProps): ReactElement {
  const go = useGo();
  const ledger = useLedger();
  const id = 'tx' in refusal && refusal.tx.id !== ownId ? findRow(ledger, refusal.tx.id)?.tx.id : undefined;
  const link = id ? [{ label: t('openRow'), onPress: () => go.push('Transaction', { id }) }] : [];
  const onPress = plan?.moneyFirst === 'offered' && plan.putMoneyFirst;
  const reorder = onPress ? [{ label: t('putMoneyFirst'), onPress }] : [];
  const message = [describeLedgerRefusal(refusal, ledger.currency), onPress && t('moneyComesLater'), more]
    .filter(Boolean)
    .join(' ');
  return <Notice kind="error" message={message} actions={[...reorder, ...link, ...actions]} />;
}

/** Cash and realized P&L before and after, of the earlier period too where the change lands in one. */
export function effectFacts(preview: ChangePreview, doubts: SaleDoubts): Fact[] {
  const { currency, current } = preview.ledger;
  const moved = (label: string, { before, after }: Partial<BeforeAfter>): Fact => {
    const [was, now] = [before, after].map((amount) =>
      amount ? format.money(amount, currency) : t('notKnown'),
    ) as [string, string];
    const value = was === now ? now : t('beforeAfter', { before: was, after: now });
    return { label, value, note: after ? undefined : t('waitsForSplit') };
  };
  const both = (
    { cash, realizedPnL }: PeriodEffect,
    index: number,
    name: (label: string) => string,
  ): Fact[] => {
    const known = (when: keyof BeforeAfter): Decimal | undefined =>
      doubts[when].some(({ period = current.index }) => period === index) ? undefined : realizedPnL[when];
    return [
      moved(name(t('cash')), cash),
      moved(name(t('realized')), { before: known('before'), after: known('after') }),
    ];
  };
  const { earlierPeriod } = preview;
  const earlier =
    earlierPeriod && both(earlierPeriod, earlierPeriod.index, (label) => t('inEarlierPeriod', { label }));
  return [...(earlier ?? []), ...both(preview, current.index, (label) => label)];
}

function describeUnheld([first, ...others]: readonly Transaction[]): string {
  const terms = { symbol: symbolOf(first!)!, date: format.day(first!.date), count: others.length };
  return [
    t(movesShares(first!) ? 'noShares' : 'neverHeld', terms),
    others.length > 0 && t('moreUnheld', terms),
  ]
    .filter(Boolean)
    .join(' ');
}

/** What a change to the ledger will do, or why it cannot be made. */
export function ChangeReview({ plan, ownId }: { plan: ReviewedPlan; ownId?: string }): ReactElement {
  const { preview, repeats, unheld } = plan;
  const { positions } = useLedger().current;
  const doubts = useSaleDoubts(plan);
  if (!preview.ok) return <RefusalNotice refusal={preview.refusal} ownId={ownId} plan={plan} />;
  if (repeats[0])
    return (
      <Notice
        kind="warning"
        message={t('repeatedSplit', { symbol: repeats[0].symbol, ratio: repeats[0].ratio })}
      />
    );
  const next = preview.ledger.current.positions;
  const shares = [...new Set([...positions.keys(), ...next.keys()])].flatMap((symbol): Fact[] => {
    const before = format.quantity(positions.get(symbol)?.qty ?? 0);
    const after = format.quantity(next.get(symbol)?.qty ?? 0);
    return before === after
      ? []
      : [{ label: t('shares', { symbol }), value: t('beforeAfter', { before, after }) }];
  });
  return (
    <>
      {unheld.length > 0 && <Notice kind="warning" message={describeUnheld(unheld)} />}
      <Card role="group" aria-label={t('review')}>
        <Facts
          facts={[...effectFacts(preview, doubts), ...shares, ...joinedFacts(plan, preview.ledger.currency)]}
        />
      </Card>
    </>
  );
}
