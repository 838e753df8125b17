import { asEntered } from '../dividends/rows';
import { linkedNames, renamesOf } from '../ledger/renames';
import { rowsOf } from '../ledger/replayOrder';
import { symbolOf } from '../records/transactionTypes';
import type { JoinContext } from '../splits/joinSplits';

/** For each symbol, all that its reported splits and dividends depend on. */
export type Looks = ReadonlyMap<string, readonly unknown[]>;

export function lookAt(
  symbols: readonly string[],
  { ledger, records, factsOf }: Omit<JoinContext, 'newId'>,
): Looks {
  const { dismissals, settings } = records;
  const looks = new Map<string, unknown[]>();
  for (const symbol of symbols) {
    const { history, quote } = factsOf(symbol);
    looks.set(symbol, [history, quote?.exchangeDate, quote?.splits?.length, dismissals, settings.dividends]);
  }
  // Two tabs that hold different rates would correct each other for ever, if they looked at the figures that follow.
  for (const { tx } of rowsOf(ledger)) looks.get(symbolOf(tx) ?? '')?.push(asEntered(tx));
  return looks;
}

/** Those that may need something recorded since the look `before`, by all their names. A new price alone makes none stale. */
export function staleSymbols(before: Looks, now: Looks, { ledger }: Pick<JoinContext, 'ledger'>): string[] {
  const changed = [...now.keys()].filter((symbol) => {
    const [last, inputs] = [before.get(symbol), now.get(symbol)!];
    return last?.length !== inputs.length || last.some((input, index) => input !== inputs[index]);
  });
  return [...linkedNames(renamesOf(ledger), changed)];
}
