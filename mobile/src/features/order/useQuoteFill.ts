import type { Day } from '@stock-research/market/day';
import { useEffect, useMemo, useRef, useState } from 'react';
import { agedFill, type Fill } from '@/lib/order/fill';
import { fetchFills, type FillOutcome } from '@/kits/quotes/fetchFills';

/** How the last tap on "Use quote" stands. `cleared`: its price went when the symbol or date changed. */
type FillAttempt = Exclude<FillOutcome, { status: 'filled' }> | { status: 'idle' | 'loading' | 'cleared' };

export interface QuoteFill {
  /** What the price field holds, unless that was typed. */
  fill: Fill | undefined;
  attempt: FillAttempt;
  request(symbol: string, date: Day): Promise<void>;
  apply(fill: Fill): void;
  /** The user has typed a price. */
  release(): void;
  /** The symbol or the date has changed. */
  invalidate(): void;
}

export function useQuoteFill(setPrice: (price: string) => void, now: number): QuoteFill {
  const [filled, setFill] = useState<Fill>();
  const fill = useMemo(() => filled && agedFill(filled, now), [filled, now]);
  const [attempt, setAttempt] = useState<FillAttempt>({ status: 'idle' });
  // Whatever happens after a request takes a new turn, so a late reply finds that its own is over.
  const turn = useRef(0);
  useEffect(() => () => void (turn.current += 1), []);

  function settle(next: Fill | undefined, status: 'idle' | 'cleared'): void {
    turn.current += 1;
    setFill(next);
    setAttempt({ status });
  }

  function apply(next: Fill): void {
    settle(next, 'idle');
    setPrice(next.fields.price);
  }

  async function request(symbol: string, date: Day): Promise<void> {
    turn.current += 1;
    const ownTurn = turn.current;
    setAttempt({ status: 'loading' });
    const outcome = (await fetchFills([symbol], date))[0]!;
    if (turn.current !== ownTurn) return;
    if (outcome.status === 'filled') apply(outcome.fill);
    else setAttempt(outcome);
  }

  function invalidate(): void {
    if (fill) setPrice('');
    settle(undefined, fill || attempt.status === 'cleared' ? 'cleared' : 'idle');
  }

  return { fill, attempt, request, apply, release: () => settle(undefined, 'idle'), invalidate };
}
