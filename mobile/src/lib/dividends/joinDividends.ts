import type { Change } from '../records/collections';
import { nextSeq, withSeq } from '../records/fields';
import type { Dismissal, Transaction } from '../records/transaction';
import type { JoinContext } from '../splits/joinSplits';
import { dividendBook } from './dueDividends';
import { reckonDividends } from './reckon';
import { type Answer, isAnswer, payoutKey } from './rows';

/** What a change does to reported dividends, and to the buys that reinvest them, beyond what was asked for. */
export type JoinedDividends = Record<'added' | 'changed' | 'removed', Transaction[]>;

export function declineOf({ symbol, exDate }: Pick<Answer, 'symbol' | 'exDate'>): Dismissal {
  return { id: payoutKey(symbol, exDate), kind: 'dividend', symbol, date: exDate };
}

/** An edited dividend still answers the same reported one. With another amount or date it is the user's, and follows no more. */
function carriedOver(edited: Transaction, old: Answer | undefined): Transaction {
  if (!old || edited.type !== 'dividend' || edited.symbol !== old.symbol) return edited;
  const { exDate, shares, perShare } = old;
  const isSame = edited.date === old.date && Number(edited.amount) === Number(old.amount);
  return { ...edited, exDate, shares: isSame ? shares : undefined, perShare: isSame ? perShare : undefined };
}

/** Adds to a change the reported dividends that shares of `symbols` earned, and keeps the recorded ones in step with it. */
export function joinDividends(
  change: Change,
  context: JoinContext,
  symbols: readonly string[],
): { change: Change; dividends: JoinedDividends } {
  const { records, ledger, newId, earlier } = context;
  const given = change.put?.transactions ?? [];
  const remove = new Set(change.remove?.transactions);
  const replaced = new Set([...remove, ...given.map((tx) => tx.id)]);
  const answers = new Map(
    records.transactions
      .filter((tx): tx is Answer => replaced.has(tx.id) && isAnswer(tx))
      .map((tx) => [tx.id, tx]),
  );
  const put = new Map(given.map((tx) => [tx.id, carriedOver(tx, answers.get(tx.id))]));
  const transactions = [...records.transactions.filter((tx) => !replaced.has(tx.id)), ...put.values()];

  const period = transactions.filter((tx) => tx.type === 'reset').length + (earlier ? earlier.period + 1 : 0);
  const givenUp = [...answers.values()].filter(({ id }) => !put.has(id) || !isAnswer(put.get(id)!));
  const dismissals = [...(change.put?.dismissals ?? []), ...(earlier ? [] : givenUp.map(declineOf))].map(
    (dismissal) => (dismissal.kind === 'split' ? dismissal : { ...dismissal, period }),
  );

  const after = { transactions, dismissals: [...records.dismissals, ...dismissals] };
  const setting = change.settings?.dividends ?? records.settings.dividends;
  const { added, changed, removed } = reckonDividends(dividendBook(symbols, after, setting, context));

  const recorded = new Set(added.length + removed.length > 0 ? ledger.rows.map(({ tx }) => tx.id) : []);
  const firstSeq = added.length > 0 ? nextSeq(transactions) : 0;
  const numbered = added.map((row, index) =>
    withSeq(recorded.has(row.id) || put.has(row.id) ? { ...row, id: newId() } : row, firstSeq + index),
  );
  for (const tx of [...changed, ...numbered]) put.set(tx.id, tx);
  for (const { id } of removed) put.delete(id);
  const gone = removed.filter(({ id }) => recorded.has(id));
  for (const { id } of gone) remove.add(id);
  return {
    change: {
      ...change,
      put: { ...change.put, transactions: [...put.values()], ...(dismissals.length > 0 && { dismissals }) },
      ...(remove.size > 0 && { remove: { ...change.remove, transactions: [...remove] } }),
    },
    dividends: { added: numbered, changed, removed: gone },
  };
}
