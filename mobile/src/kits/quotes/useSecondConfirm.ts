import { useEffect, useRef, useState } from 'react';
import { duration } from '@/constants/tokens';
import { cachedQuote } from '@/hooks/queries/quotes';
import { agedFill, type Fill } from '@/lib/order/fill';
import { isOverAMinuteAgo, needsRefresh } from '@/lib/order/quoteAge';
import { today } from '@/services/clock';
import { format } from '@/services/locale';
import { getLedger } from '@/store/records';
import { fetchFills } from './fetchFills';
import { t } from './strings';

/** Long enough that no double tap, and no held key, gets past a warning. */
const REST_MS = 2 * duration.doubleTap;

interface RefreshedFills {
  /** In the order given: fresh where they had to be and could be, and marked as cached where they could not. */
  fills: Fill[];
  /** What the user must see before they are saved. */
  warning: string | undefined;
}

export interface SecondConfirm {
  /** Asks again for the quotes that are over a minute old. With `acceptsCached`, a failure is no news. */
  refresh(fills: readonly Fill[], acceptsCached?: boolean): Promise<RefreshedFills>;
  warning: string | undefined;
  /** Shows why Confirm stopped short, or clears that. A new warning makes Confirm rest. */
  warn(message: string | undefined): void;
  rest(): void;
  isResting: boolean;
  /** Call first on every Confirm. One that comes during the rest is refused, and starts it again. */
  isTooSoon(): boolean;
}

const symbolOf = (fill: Fill): string => fill.quote!.symbol;

function warningFor(before: readonly Fill[], after: Fill[], acceptsCached: boolean): string | undefined {
  const about = (fills: Fill[]): Record<string, string | number> => ({
    count: fills.length,
    symbols: fills.map(symbolOf).join(', '),
    time: format.moment(fills[0]!.quote!.asOf),
  });
  const moved = after.filter((fill, index) => fill.fields.price !== before[index]!.fields.price);
  const failed = after.filter((fill) => fill.cached && !acceptsCached);
  const stuck = after.filter(
    (fill) => !fill.cached && fill.standing?.kind === 'stale' && !moved.includes(fill),
  );
  const [from = '', to = ''] = moved[0]
    ? [before[after.indexOf(moved[0])]!, moved[0]].map(({ fields }) =>
        format.price(fields.price, getLedger().currency),
      )
    : [];
  const sentences = [
    moved[0] &&
      t(moved.length === 1 && after.length > 1 ? 'movedOf' : 'moved', { ...about(moved), from, to }),
    failed[0] && t('notRefreshed', about(failed)),
    stuck[0] && t('stuck', about(stuck)),
  ];
  return sentences.filter(Boolean).join(' ') || undefined;
}

/** For a Confirm that records trades at quoted prices: nothing is saved at a price that the user has not seen. */
export function useSecondConfirm(): SecondConfirm {
  const [warning, setWarning] = useState<string>();
  const [isResting, setResting] = useState(false);
  const restTimer = useRef<ReturnType<typeof setTimeout>>(undefined);
  // A delayed feed is always over a minute old, so one refresh stands for a minute.
  const checkedAt = useRef(new Map<string, number>());
  useEffect(() => () => clearTimeout(restTimer.current), []);

  function rest(): void {
    clearTimeout(restTimer.current);
    setResting(true);
    restTimer.current = setTimeout(() => {
      restTimer.current = undefined;
      setResting(false);
    }, REST_MS);
  }

  function isDue({ quote, fetchedAt }: Fill): boolean {
    const now = Date.now();
    if (!quote || !isOverAMinuteAgo(checkedAt.current.get(quote.symbol + quote.asOf) ?? 0, now)) return false;
    return needsRefresh(quote, fetchedAt ?? cachedQuote(quote.symbol)?.fetchedAt ?? 0, now);
  }

  async function refresh(fills: readonly Fill[], acceptsCached = false): Promise<RefreshedFills> {
    if (!fills.some(isDue)) return { fills: [...fills], warning: undefined };
    const outcomes = await fetchFills(fills.map(symbolOf), today());
    const now = Date.now();
    const fresh = outcomes.map((outcome, index) =>
      outcome.status === 'filled' ? outcome.fill : agedFill({ ...fills[index]!, cached: true }, now),
    );
    checkedAt.current = new Map(fresh.map((fill) => [symbolOf(fill) + fill.quote!.asOf, now]));
    return { fills: fresh, warning: warningFor(fills, fresh, acceptsCached) };
  }

  return {
    refresh,
    warning,
    rest,
    isResting,
    warn(message) {
      setWarning(message);
      if (message) rest();
    },
    isTooSoon() {
      if (restTimer.current === undefined) return false;
      rest();
      return true;
    },
  };
}
