import type { Day } from '@stock-research/market/day';
import { useMemo } from 'react';
import { factsAmong } from '@/hooks/queries/facts';
import { ledgerStart, useHistories } from '@/hooks/queries/history';
import { applyChanges } from '@/lib/records/changes';
import type { Change } from '@/lib/records/collections';
import { ledgerQuestions, type SplitQuestion, suspectQuestions } from '@/lib/splits/questions';
import { useStoreState } from '@/store/records';

interface Scope {
  /** Symbols whose figures come from the ledger, held or sold. */
  held?: readonly string[];
  /** Looks at the periods before the last reset too. */
  allPeriods?: boolean;
  /** Takes the ledger as it will be once this is saved. */
  change?: Change;
  /** Symbols whose bare prices are used, from the close of `from` to that of `to`. */
  priced?: readonly string[];
  from?: Day;
  to?: Day;
}

interface OpenQuestions {
  questions: SplitQuestion[];
  isLoading: boolean;
  /** Symbols whose prices could not be loaded, so that nothing could be asked. */
  unchecked: string[];
}

const listOf = (text: string): string[] => (text ? text.split(',') : []);

/** What has to be answered before figures of these symbols are facts. It loads their histories. */
export function useSplitQuestions(scope: Scope): OpenQuestions {
  const { allPeriods, change, from, to } = scope;
  const { records: saved, ledger } = useStoreState();
  // As text, so that callers need not keep their arrays.
  const [held, priced] = [scope.held, scope.priced].map((symbols) => [...new Set(symbols)].join());
  // Suspects are listed whatever the range, so only an unsaved change can need closes from before the ledger.
  const since = change ? undefined : ledgerStart(ledger);
  const { data: histories, errors, isLoading } = useHistories([...listOf(held!), ...listOf(priced!)], since);
  const records = useMemo(() => (change ? applyChanges(saved, [change]) : saved), [saved, change]);

  const questions = useMemo(() => {
    const periods = allPeriods ? ledger.periods.map(({ index }) => index).reverse() : [undefined];
    const factsOf = factsAmong(histories);
    const ofLedger = ledgerQuestions(listOf(held!), records, factsOf, periods);
    const ofPrices = listOf(priced!).flatMap((symbol) => {
      const history = histories.get(symbol);
      return history ? suspectQuestions(history, from, to) : [];
    });
    return [...ofLedger, ...ofPrices];
  }, [held, priced, from, to, allPeriods, records, ledger, histories]);
  const unchecked = [...errors].flatMap(([symbol, { code }]) =>
    code === 'unknownSymbol' || histories.has(symbol) ? [] : symbol,
  );
  return { questions, isLoading, unchecked };
}
