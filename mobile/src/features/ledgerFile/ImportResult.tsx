import { useMemo, type ReactElement } from 'react';
import { Card, Section } from '@/components/ui/Card';
import { Facts, type Fact } from '@/components/ui/Facts';
import { Notice } from '@/components/ui/Notice';
import { Skeleton } from '@/components/ui/states';
import { Text } from '@/components/ui/Text';
import { RefusalNotice } from '@/kits/ledgerChange/ChangeReview';
import { joinedFacts } from '@/kits/ledgerChange/joinedFacts';
import { MarketNotice } from '@/kits/market/MarketNotice';
import type { Ledger } from '@/lib/ledger';
import type { Decimal } from '@/lib/money';
import { addedDepositsAfter } from '@/lib/statement/plan/gaps';
import type { ImportPlan } from '@/lib/statement/plan/planImport';
import { format } from '@/services/locale';
import { useLedger } from '@/store/records';
import { t } from './strings';
import type { Import } from './useImport';
import { listed } from './wording';

const MAX_HOLDINGS_SHOWN = 200;

interface Props {
  state: Import;
  plan: ImportPlan;
  currency: string;
}

function Warnings({ state: { histories }, plan, currency }: Props): ReactElement {
  const ledger = useLedger();
  const hasOwnRows = ledger.rows.length > 0;
  const { hasReset, twinCount, addedCount } = useMemo(
    () => ({
      hasReset: plan.draft.put?.transactions?.some(({ type }) => type === 'reset'),
      twinCount: plan.rows.filter(({ twinLine, isRepeat }) => twinLine && !isRepeat).length,
      addedCount: addedDepositsAfter(ledger, plan.draft.put?.transactions?.[0]?.date),
    }),
    [plan, ledger],
  );
  const failed = [...histories.errors].filter(([symbol]) => !histories.data.has(symbol));
  const unpriced = [
    ...failed.flatMap(([symbol, { code }]) => (code === 'unknownSymbol' ? symbol : [])),
    ...[...histories.data].flatMap(([symbol, history]) => (history.currency === currency ? [] : symbol)),
  ];
  const warnings = [
    hasOwnRows && hasReset && t('hasReset'),
    addedCount > 0 && t('addedBefore', { count: addedCount }),
    twinCount > 0 && t('twins', { count: twinCount }),
    unpriced.length > 0 && t('noPrices', { currency, symbols: listed(unpriced) }),
    failed.some(([, { code }]) => code !== 'unknownSymbol') && t('splitsUnchecked'),
  ].filter(Boolean);
  return (
    <>
      {histories.errors.size + histories.data.size > 0 && <MarketNotice results={[histories]} />}
      {warnings.length > 0 && <Notice kind="warning" message={warnings.join('\n')} />}
    </>
  );
}

function resultFacts(before: Ledger, after: Ledger): Fact[] {
  const fact = (
    label: string,
    was: Decimal | undefined,
    now: Decimal | 0,
    show: (amount: Decimal | 0) => string,
  ): Fact => ({
    label,
    value: show(now),
    note: before.rows.length > 0 && !was?.equals(now) ? t('was', { value: show(was ?? 0) }) : undefined,
  });
  const [old, held] = [before.current.positions, after.current.positions];
  const symbols = [...new Set([...held.keys(), ...old.keys()])].sort();
  const shares = (qty: Decimal | 0): string =>
    t('shares', { count: Number(qty), number: format.quantity(qty) });
  return [
    {
      ...fact(t('cash'), before.current.cash, after.current.cash, (cash) =>
        format.money(cash, after.currency),
      ),
      total: true,
    },
    ...symbols
      .slice(0, MAX_HOLDINGS_SHOWN)
      .map((symbol) => fact(symbol, old.get(symbol)?.qty, held.get(symbol)?.qty ?? 0, shares)),
    ...(symbols.length > MAX_HOLDINGS_SHOWN
      ? [{ label: t('moreHoldings'), value: format.quantity(symbols.length - MAX_HOLDINGS_SHOWN) }]
      : []),
  ];
}

function Outcome({ state, plan, currency }: Props): ReactElement {
  const ledger = useLedger();
  const joined = state.reviewed.plan;
  if (!joined || state.reviewed.loading) return <Skeleton rows={1} />;
  const { preview } = joined;
  if (!plan.draft.put?.transactions?.length)
    return (
      <Notice message={t(plan.rows.some(({ isRepeat }) => isRepeat) ? 'nothingNew' : 'nothingToImport')} />
    );
  if (!preview.ok) {
    const { refusal } = preview;
    const hasGaps = state.shareGaps.length > 0 || (plan.cashGaps.length > 0 && !state.answers.addDeposits);
    if (hasGaps) return <Notice message={t('resultWaits')} />;
    const line = plan.rows.find(
      ({ entries }) => 'tx' in refusal && entries.some(({ id }) => id === refusal.tx.id),
    )?.line;
    return <RefusalNotice refusal={refusal} more={line ? t('refusedAt', { line }) : t('nothingImported')} />;
  }
  return (
    <Card role="group" aria-label={t('result')}>
      <Facts facts={[...resultFacts(ledger, preview.ledger), ...joinedFacts(joined, currency)]} />
      <Text variant="caption" tone="quiet">
        {t('compare')}
      </Text>
    </Card>
  );
}

/** The cash and holdings after the import, or why it is refused. */
export function ImportResult(props: Props): ReactElement {
  return (
    <>
      <Warnings {...props} />
      <Section title={t('result')}>
        <Outcome {...props} />
      </Section>
    </>
  );
}
