import { declineOf } from '../dividends/joinDividends';
import { isAnswer } from '../dividends/rows';
import type { Change } from '../records/collections';
import { dismissalOf, type JoinContext } from '../splits/joinSplits';
import type { ChangePlan } from './planChange';

/** For what the app records unasked. Its undo declines the splits and dividends, or they would come straight back. */
export function declinedOnUndo(
  { change, splits, dividends }: ChangePlan,
  { ledger, newId }: JoinContext,
): Change {
  const period = ledger.current.index;
  const dismissals = [
    ...splits.map((split) => dismissalOf(split.symbol, split, newId())),
    ...dividends.added.filter(isAnswer).map((dividend) => ({ ...declineOf(dividend), id: newId(), period })),
  ];
  return { ...change, putOnUndo: { dismissals } };
}
