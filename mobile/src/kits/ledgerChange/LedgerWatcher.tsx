import { useEffect, useMemo, useRef } from 'react';
import { showToast } from '@/components/ui/toast';
import { refreshHistory, useLedgerHistories } from '@/hooks/queries/history';
import { useQuotes } from '@/hooks/queries/quotes';
import { useAfterFirstPaint } from '@/hooks/useAfterFirstPaint';
import { symbolList } from '@/kits/symbols/symbolList';
import { dueDividends } from '@/lib/dividends/dueDividends';
import { heldSymbols } from '@/lib/ledger/heldSymbols';
import { type ChangePlan, planChange } from '@/lib/ledgerChange/planChange';
import { declinedOnUndo } from '@/lib/ledgerChange/declinedOnUndo';
import { lookAt, type Looks, staleSymbols } from '@/lib/ledgerChange/staleSymbols';
import { Decimal, sum } from '@/lib/money';
import { asksAboutDividends } from '@/lib/records/settings';
import { isHistoryBehind, type MarketFacts } from '@/lib/splits/reported';
import { format } from '@/services/locale';
import { commit, getLedger, useLedger, useRecords } from '@/store/records';
import { currentContext } from './changeContext';
import { useDueDividends } from './dueStore';
import { t } from './strings';

function nameSymbols(rows: readonly { symbol?: string }[]): string {
  return symbolList([...new Set(rows.flatMap((row) => row.symbol ?? []))]);
}

/** Empty where the plan changes nothing. */
function noticeOf(
  { splits, dividends: { added, changed, removed } }: ChangePlan,
  sharesOf: (symbol: string) => Decimal | number,
): string {
  const sentences: string[] = [];
  if (splits[0]) {
    const { symbol, ratio, date } = splits[0];
    const terms = { symbol, ratio, date: format.day(date), qty: format.quantity(sharesOf(symbol)) };
    sentences.push(t('splitsRecorded', { ...terms, count: splits.length, symbols: nameSymbols(splits) }));
  }
  const paid = added.filter((tx) => tx.type === 'dividend');
  if (paid.length > 0) {
    const amount = format.money(sum(paid.map((tx) => new Decimal(tx.amount))), getLedger().currency);
    sentences.push(
      t(paid.length < added.length ? 'dividendsReinvested' : 'dividendsRecorded', {
        count: paid.length,
        symbols: nameSymbols(paid),
        amount,
      }),
    );
  }
  if (changed.length + removed.length > 0) sentences.push(t('dividendsFollowed'));
  return sentences.join(' ');
}

/** False where the ledger refuses it. A holding that lacks a split then stays marked "check split". */
function catchUp(recheck: string[], factsOf: (symbol: string) => MarketFacts): boolean {
  const context = { ...currentContext(), factsOf };
  const plan = planChange({ recheck }, context);
  const { preview } = plan;
  if (!preview.ok) return false;
  const message = noticeOf(plan, (symbol) => preview.ledger.current.positions.get(symbol)?.qty ?? 0);
  if (message && commit(declinedOnUndo(plan, context)).ok) showToast({ message, important: true });
  return true;
}

/** Records reported splits and dividends when they are first seen, and lists the dividends that wait for an answer. */
export function LedgerWatcher(): null {
  const ledger = useLedger();
  const dismissals = useRecords((records) => records.dismissals);
  const setting = useRecords((records) => records.settings.dividends);
  const { positions } = ledger.current;
  const held = useMemo(() => [...positions.keys()], [positions]);
  const { data: quotes, isLoading } = useQuotes(held);
  const painted = useAfterFirstPaint(!isLoading);
  const watched = useMemo(() => (painted ? heldSymbols(ledger) : []), [painted, ledger]);
  const { data: histories, isFetching } = useLedgerHistories(watched);
  const factsOf = useMemo(
    () =>
      (symbol: string): MarketFacts => ({ quote: quotes.get(symbol), history: histories.get(symbol) }),
    [quotes, histories],
  );

  const behind = held.filter((symbol) => isHistoryBehind(factsOf(symbol))).join(' ');
  useEffect(() => {
    if (behind) behind.split(' ').forEach(refreshHistory);
  }, [behind]);

  useEffect(() => () => useDueDividends.setState({ waiting: 0 }), []);

  const lastLook = useRef<Looks>(new Map());
  // Only a history shows whether the shares already count a split, so nothing is recorded while one is due.
  useEffect(() => {
    if (isFetching || !painted) return;
    const context = { ...currentContext(), factsOf };
    const [before, now] = [lastLook.current, lookAt(watched, context)];
    lastLook.current = now;
    const stale = staleSymbols(before, now, context);
    if (stale.length === 0 && now.size === before.size) return;
    if (!catchUp(stale, factsOf)) for (const symbol of stale) catchUp([symbol], factsOf);
    const due = asksAboutDividends(setting) ? dueDividends({ ...currentContext(), factsOf }) : [];
    useDueDividends.setState({ waiting: due.filter(({ declined }) => !declined).length });
  }, [watched, factsOf, isFetching, painted, dismissals, setting]);

  return null;
}
