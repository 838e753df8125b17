import { joinDividends, type JoinedDividends } from '../dividends/joinDividends';
import { isReinvestment } from '../dividends/rows';
import { firstPeriodTouched, previewChange, type PreviewResult } from '../ledger/preview';
import { emptyLedger } from '../ledger/replay';
import type { Ledger, LedgerChange } from '../ledger/types';
import type { Change, ChangeDraft, RowDraft } from '../records/collections';
import { nextSeq, withSeq } from '../records/fields';
import type { Transaction } from '../records/transaction';
import { finish, type Sliced } from '../slices';
import { type JoinContext, type JoinedChange, joinSplits } from '../splits/joinSplits';
import { withMoneyFirst } from './moneyFirst';
import { scopeOf } from './scope';
import { withoutHolding } from './unheld';

export interface ChangePlan extends JoinedChange {
  preview: PreviewResult;
  dividends: JoinedDividends;
  /** Rows of the draft whose symbol is not held at their date. */
  unheld: Transaction[];
  /** Set where the change goes through only with the money of some day put first. */
  moneyFirst?: 'offered' | 'taken';
}

/** An edit keeps its entry order. New rows come after all that is recorded, in the order given. */
function numbered(
  rows: readonly RowDraft[],
  recorded: readonly Transaction[],
  newSeq?: number,
): Transaction[] {
  const ids = new Set(rows.map((row) => row.id));
  const kept = new Map(recorded.filter((tx) => ids.has(tx.id)).map((tx) => [tx.id, tx.seq]));
  let next = nextSeq(recorded);
  return rows.map((row) => withSeq(row, kept.get(row.id) ?? newSeq ?? next++));
}

function earlierPeriod(ledger: Ledger, index: number): JoinContext['earlier'] {
  const next = ledger.periods[index + 1];
  return next && { period: index - ledger.periods.length, seq: ledger.rows[next.firstRow]!.tx.seq - 1 };
}

function* joinReported(
  given: Change,
  context: JoinContext,
  symbols: readonly string[],
): Sliced<JoinedChange & Pick<ChangePlan, 'dividends'>> {
  const { factsOf, ...joined } = joinSplits(given, context, symbols);
  yield 0.4;
  const answered = { ...context, factsOf };
  const paid = joinDividends(joined.change, answered, symbols);
  // Reinvested shares can outlast those that earned them, and live through splits of their own.
  const later = paid.dividends.added.some(isReinvestment)
    ? joinSplits(paid.change, answered, symbols).splits
    : [];
  if (later.length === 0) return { ...joined, ...paid };
  const put = { ...joined.change.put, transactions: [...joined.change.put!.transactions!, ...later] };
  return {
    ...joined,
    splits: [...joined.splits, ...later],
    ...joinDividends({ ...joined.change, put }, answered, symbols),
  };
}

/** Every change to the ledger is made here: its rows are numbered, joined by reported splits and dividends, and replayed. */
export function planChange(...request: Parameters<typeof planInStages>): ChangePlan {
  return finish(planInStages(...request));
}

export function* planInStages(
  { recheck, period, ...draft }: ChangeDraft,
  given: JoinContext,
  { moneyFirst = false } = {},
): Sliced<ChangePlan> {
  const { ledger } = given;
  const { symbols, ...scope } = scopeOf(given.records.transactions, { ...draft, recheck });
  yield 0.2;
  const records = { ...given.records, transactions: scope.transactions };
  const currency = draft.settings?.baseCurrency;
  const newSeq = earlierPeriod(ledger, period ?? ledger.current.index)?.seq;
  const transactions = numbered(draft.put?.transactions ?? [], records.transactions, newSeq);
  const touched = { put: transactions, remove: draft.remove?.transactions };
  const context: JoinContext = {
    ...given,
    records,
    ledger: currency && ledger.rows.length === 0 ? emptyLedger(currency) : ledger,
    earlier: earlierPeriod(ledger, period ?? firstPeriodTouched(ledger, touched)),
  };
  const { change, dividends, ...joined } = yield* joinReported(
    { ...draft, put: { ...draft.put, transactions } },
    context,
    symbols,
  );
  yield 0.6;
  const rows = { put: change.put?.transactions, remove: change.remove?.transactions };
  const planOf = (put: LedgerChange['put']): ChangePlan => {
    const preview = previewChange(context.ledger, { ...rows, put });
    const unheld = preview.ok ? withoutHolding(preview.ledger, transactions) : [];
    return {
      ...joined,
      change: { ...change, put: { ...change.put, transactions: put } },
      dividends,
      preview,
      unheld,
    };
  };

  const plan = planOf(rows.put);
  const reordered = !plan.preview.ok && withMoneyFirst(context.ledger, rows, plan.preview.refusal);
  if (!reordered) return plan;
  return moneyFirst ? { ...planOf(reordered), moneyFirst: 'taken' } : { ...plan, moneyFirst: 'offered' };
}
