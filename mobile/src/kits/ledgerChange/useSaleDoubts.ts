import { useMemo } from 'react';
import { useSplitQuestions } from '@/kits/splits/useSplitQuestions';
import { heldSymbols } from '@/lib/ledger/heldSymbols';
import type { ChangePlan } from '@/lib/ledgerChange/planChange';
import { applyChanges } from '@/lib/records/changes';
import { symbolOf } from '@/lib/records/transactionTypes';
import { answeredAs, symbolsTouched } from '@/lib/splits/joinSplits';
import { ledgerQuestions, type SplitQuestion } from '@/lib/splits/questions';
import { useStoreState } from '@/store/records';
import { cachedFacts } from './changeContext';

/** The open split questions that gains rest on, without a change and with it. */
export type SaleDoubts = Record<'before' | 'after', SplitQuestion[]>;

const hasSales = ({ sales }: SplitQuestion): boolean => sales.length > 0;

export function useSaleDoubts({ change, preview }: ChangePlan): SaleDoubts {
  const { records, ledger } = useStoreState();
  const earlier = preview.ok ? preview.earlierPeriod?.index : undefined;
  const held = useMemo(
    () => heldSymbols({ ...ledger, current: ledger.periods.at(earlier ?? -1)! }),
    [ledger, earlier],
  );
  const { questions } = useSplitQuestions({ held, allPeriods: earlier !== undefined });

  return useMemo(() => {
    const before = questions.filter(hasSales);
    if (!preview.ok) return { before, after: before };
    const answered = change.put?.splitAnswers?.map(({ symbol }) => symbol) ?? [];
    const touched = [...new Set([...symbolsTouched(records.transactions, change), ...answered])];
    const names = new Set<string | undefined>(touched);
    const transactions = records.transactions.filter((tx) => tx.type === 'reset' || names.has(symbolOf(tx)));
    const next = applyChanges({ ...records, transactions }, [change]);
    const periods = earlier === undefined ? [undefined] : preview.ledger.periods.map(({ index }) => index);
    const rechecked = ledgerQuestions(touched, next, answeredAs(next, { factsOf: cachedFacts }), periods);
    const others = before.filter(({ symbol }) => !names.has(symbol));
    return { before, after: [...others, ...rechecked.filter(hasSales)] };
  }, [questions, records, change, preview, earlier]);
}
