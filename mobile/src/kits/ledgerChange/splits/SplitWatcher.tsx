import { useEffect, useMemo } from 'react';
import { showToast } from '@/components/ui/toast';
import { refreshHistory, useHistories } from '@/hooks/queries/history';
import { useQuotes } from '@/hooks/queries/quotes';
import { useAfterFirstPaint } from '@/hooks/useAfterFirstPaint';
import type { Ledger } from '@/lib/ledger';
import { planChange } from '@/lib/ledgerChange/planChange';
import type { Split } from '@/lib/records/transaction';
import { isHistoryBehind, type MarketFacts, reportedSplits } from '@/lib/splits/reported';
import { isTrade } from '@/lib/records/transactionTypes';
import { format } from '@/services/locale';
import { commit, getLedger, useLedger } from '@/store/records';
import { currentContext } from '../changeContext';
import { t } from './noticeStrings';

const RECENT_ROWS = 20;
const SYMBOLS_NAMED = 5;

/** A holding that was sold out while offline may have lived through a split, and so still have shares. */
function recentlyUnchecked({ rows, current }: Ledger): string[] {
  const recent = rows.slice(Math.max(current.firstRow, rows.length - RECENT_ROWS));
  return recent.flatMap(({ tx }) => (isTrade(tx) && !tx.marketPrice ? [tx.symbol] : []));
}

function noticeOf(splits: Split[]): string {
  const { symbol, ratio, date } = splits[0]!;
  const symbols = [...new Set(splits.map((split) => split.symbol))];
  return t('recorded', {
    count: splits.length,
    symbols: symbols.slice(0, SYMBOLS_NAMED).join(', ') + (symbols.length > SYMBOLS_NAMED ? '…' : ''),
    symbol,
    ratio,
    date: format.day(date),
    qty: format.quantity(getLedger().current.positions.get(symbol)?.qty ?? 0),
  });
}

function recordMissing(symbols: string[], factsOf: (symbol: string) => MarketFacts): void {
  const recheck = symbols.filter((symbol) => reportedSplits(factsOf(symbol)).length > 0);
  const { change, splits } = planChange({ recheck }, { ...currentContext(), factsOf });
  // Where the save fails, the holding stays marked "check split".
  if (splits.length > 0 && commit(change).ok) showToast({ message: noticeOf(splits), important: true });
}

/** Records the reported splits of held shares when they are first seen. */
export function SplitWatcher(): null {
  const ledger = useLedger();
  const { positions } = ledger.current;
  const held = useMemo(() => [...positions.keys()], [positions]);
  const { data: quotes, isLoading } = useQuotes(held);
  const painted = useAfterFirstPaint(!isLoading);
  const watched = useMemo(
    () => (painted ? [...new Set([...held, ...recentlyUnchecked(ledger)])] : []),
    [painted, held, ledger],
  );
  const { data: histories, isFetching } = useHistories(watched);
  const factsOf = useMemo(
    () =>
      (symbol: string): MarketFacts => ({ quote: quotes.get(symbol), history: histories.get(symbol) }),
    [quotes, histories],
  );

  const behind = held.filter((symbol) => isHistoryBehind(factsOf(symbol))).join(' ');
  useEffect(() => {
    if (behind) behind.split(' ').forEach(refreshHistory);
  }, [behind]);

  // Only a history shows whether the shares already count a split, so nothing is recorded while one is due.
  useEffect(() => {
    if (!isFetching) recordMissing(watched, factsOf);
  }, [watched, factsOf, isFetching]);

  return null;
}
