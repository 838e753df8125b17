import { useMemo, type ReactElement } from 'react';
import { Card, Section } from '@/components/ui/Card';
import { type Fact, Facts } from '@/components/ui/Facts';
import { Table } from '@/components/ui/Table';
import { Text } from '@/components/ui/Text';
import { toneOf } from '@/components/ui/theme';
import { type ChangePreview, rowsOf } from '@/lib/ledger';
import { linkedNames, renamesOf } from '@/lib/ledger/renames';
import { priceSymbols } from '@/lib/valuation/pricing';
import { roundPrice } from '@/lib/money';
import type { OrderContext, OrderPlan } from '@/lib/order/plan';
import { type OrderOutcome, outcomeOf, totalsOf } from '@/lib/order/review';
import type { Trade } from '@/lib/records/transaction';
import { format } from '@/services/locale';
import { useRecords } from '@/store/records';
import { effectFacts } from '@/kits/ledgerChange/ChangeReview';
import { joinedFacts } from '@/kits/ledgerChange/joinedFacts';
import { useSaleDoubts } from '@/kits/ledgerChange/useSaleDoubts';
import { useValuation } from '@/kits/valuation/useValuation';
import { t } from './strings';
import type { Order } from './useOrder';

const MOST_LOTS_SHOWN = 20;

/** What the order will do, kept up to date while it is typed. */
export function OrderReview({ order }: { order: Order }): ReactElement | null {
  const { plan, context, choices, splitsUnchecked } = order;
  const isEdit = choices.editing !== undefined;
  if (!plan?.preview.ok || plan.obstacle) return null;
  return (
    <Section title={t('review')}>
      <Outcome plan={plan} preview={plan.preview} context={context} isEdit={isEdit} />
      {splitsUnchecked && (
        <Text variant="caption" tone="quiet">
          {t('splitsUnchecked')}
        </Text>
      )}
    </Section>
  );
}

function useOutcome(trade: Trade, { ledger }: ChangePreview, context: OrderContext): OrderOutcome {
  const { pricings } = useValuation();
  const longTermDays = useRecords((records) => records.settings.longTermDays);
  return useMemo(() => {
    const { symbol } = trade;
    const { quote, history } = context.factsOf(symbol);
    const market = {
      quotes: new Map(quote && [[symbol, quote]]),
      histories: new Map(history && [[symbol, history]]),
    };
    // Priced as the ledger will be, since the splits that join the order change what a share is.
    const names = linkedNames(renamesOf(ledger), [symbol]);
    const moves = rowsOf(ledger).filter(({ position }) => position && names.has(position.symbol));
    const records = { ...context.records, transactions: moves.map((row) => row.tx) };
    const own = priceSymbols([symbol], records, ledger.currency, market);
    return outcomeOf(trade, ledger, new Map([...pricings, ...own]), longTermDays);
  }, [trade, ledger, context, pricings, longTermDays]);
}

function tradeFacts(trade: Trade, gains: OrderOutcome['gains'], currency: string): Fact[] {
  const gross = t('gross', { qty: format.quantity(trade.qty), price: format.price(trade.price, currency) });
  return [
    { label: gross, value: format.money(totalsOf(trade, currency).gross, currency) },
    { label: t('fee'), value: format.money(trade.fee, currency) },
    ...gains.map(({ term, gain }) => ({
      label: t(`${gain.lessThan(0) ? 'loss' : 'gain'}.${term}`),
      value: format.money(gain, currency, { signed: true }),
      tone: toneOf(gain),
    })),
  ];
}

function positionFacts(
  { position: { qty, averageCost, weight, atCost } }: OrderOutcome,
  currency: string,
): Fact[] {
  const price = averageCost && format.price(roundPrice(averageCost, currency), currency);
  return [
    {
      label: t('position'),
      value: t('positionShares', { count: qty.equals(1) ? 1 : 2, qty: format.quantity(qty) }),
      note: price && t('averageCost', { price }),
    },
    { label: t('weight'), value: format.percent(weight), note: atCost ? t('atCost') : undefined },
  ];
}

interface OutcomeProps {
  plan: OrderPlan;
  preview: ChangePreview;
  context: OrderContext;
  isEdit: boolean;
}

function Outcome({ plan, preview, context, isEdit }: OutcomeProps): ReactElement {
  const { trade } = plan;
  const outcome = useOutcome(trade, preview, context);
  const { currency } = preview.ledger;
  const { realizedPnL, earlierPeriod } = preview;
  const changesHistory = isEdit || earlierPeriod || !realizedPnL.before.equals(realizedPnL.after);
  const doubts = useSaleDoubts(plan);
  const isInDoubt = doubts.after.some(({ sales }) => sales.includes(trade.id));
  const facts = [
    ...tradeFacts(trade, isInDoubt ? [] : outcome.gains, currency),
    ...joinedFacts(plan, currency),
    ...(changesHistory ? effectFacts(preview, doubts) : []),
    ...positionFacts(outcome, currency),
  ];
  return (
    <>
      <Card role="group" aria-label={t('review')}>
        <Facts facts={facts} />
      </Card>
      {!isInDoubt && outcome.lots.length > 0 && <MatchedLots lots={outcome.lots} currency={currency} />}
    </>
  );
}

function MatchedLots({ lots, currency }: { lots: OrderOutcome['lots']; currency: string }): ReactElement {
  const lines = lots.slice(0, MOST_LOTS_SHOWN).map(({ openDate, qty, cost, term }) => ({
    cells: [format.day(openDate), format.quantity(qty), format.money(cost, currency), t(`term.${term}`)],
  }));
  return (
    <>
      <Table
        label={t('lots')}
        columns={[t('lotBought'), t('lotShares'), t('lotCost'), t('lotTerm')]}
        lines={lines}
      />
      {lots.length > lines.length && (
        <Text variant="caption" tone="quiet">
          {t('moreLots', { count: lots.length - lines.length })}
        </Text>
      )}
    </>
  );
}
