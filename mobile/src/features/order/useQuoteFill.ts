import type { Day } from '@stock-research/market/day';
import type { MarketError } from '@stock-research/market/marketData';
import { useEffect, useRef, useState } from 'react';
import { loadHistories } from '@/hooks/queries/history';
import { loadQuotes } from '@/hooks/queries/quotes';
import type { Fill, NoFill } from '@/lib/order/fill';
import { marketFill } from '@/lib/order/plan';
import { today } from '@/services/clock';
import { currentOrderContext } from './orderContext';

type Outcome =
  | { status: 'filled'; fill: Fill }
  | { status: 'none'; reason: NoFill }
  | { status: 'failed'; error: MarketError; cached: Fill | undefined };

/** How the last tap on "Use quote" stands. `cleared`: its price went when the symbol or date changed. */
type FillAttempt = Exclude<Outcome, { status: 'filled' }> | { status: 'idle' | 'loading' | 'cleared' };

export async function fetchFill(symbol: string, date: Day): Promise<Outcome> {
  const wantsQuote = date >= today();
  const none: Outcome = { status: 'none', reason: { code: wantsQuote ? 'noQuote' : 'noHistory' } };
  const { error } = await (wantsQuote ? loadQuotes([symbol]) : loadHistories([symbol]));
  if (error) {
    const cached = marketFill(symbol, date, currentOrderContext(), true);
    return { status: 'failed', error, cached: cached?.ok ? cached.fill : undefined };
  }
  const result = marketFill(symbol, date, currentOrderContext());
  if (!result) return none;
  return result.ok ? { status: 'filled', fill: result.fill } : { status: 'none', reason: result.reason };
}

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

export function useQuoteFill(setPrice: (price: string) => void): QuoteFill {
  const [fill, setFill] = useState<Fill>();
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
    const outcome = await fetchFill(symbol, date);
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
