import type { Quote } from '@stock-research/market/schemas';
import type { MarketResult } from '@/hooks/queries/client';
import { useQuotes } from '@/hooks/queries/quotes';
import { useSourceInfo } from '@/hooks/queries/source';
import { useNow } from '@/hooks/useNow';
import { useToday } from '@/hooks/useToday';
import { Decimal, roundMoney } from '@/lib/money';
import { quoteFill, type Fill } from '@/lib/order/fill';
import { planRebalance } from '@/lib/rebalance/plan';
import { saleTax } from '@/lib/rebalance/saleTax';
import type { RebalanceParams } from '@/lib/records/analysis';
import type { Target } from '@/lib/records/target';
import { symbolBook } from '@/lib/splits/symbolBook';
import { targetNow } from '@/lib/tracker/prices';
import { useRecords } from '@/store/records';
import { useValuation } from '@/kits/valuation/useValuation';
import type { RebalanceRun } from './planTables';

interface LiveRebalance {
  /** Null without a target, while prices load, and for an empty portfolio. */
  run: RebalanceRun | null;
  /** What a trade in each symbol would be filled with. */
  fills: ReadonlyMap<string, Fill>;
  isEmpty: boolean;
  isLoading: boolean;
  results: MarketResult<ReadonlyMap<string, Quote>>[];
}

export function useRebalanceRun(params: RebalanceParams, target: Target | undefined): LiveRebalance {
  const { ledger, valuation, quotes: heldQuotes, histories, isLoading: valuing } = useValuation();
  const transactions = useRecords((records) => records.transactions);
  const dismissals = useRecords((records) => records.dismissals);
  const settings = useRecords((records) => records.settings);
  const sample = useSourceInfo()?.sample ?? false;
  const date = useToday();
  const now = useNow();
  const { currency, cash, holdings } = valuation;

  const held = new Set(holdings.map((holding) => holding.symbol));
  const weights = target ? targetNow(ledger, target) : [];
  const newSymbols = weights.map((item) => item.symbol).filter((symbol) => !held.has(symbol));
  const newQuotes = useQuotes(newSymbols);
  const priced = holdings
    .filter((holding) => holding.pricing.status === 'priced')
    .map((holding) => holding.symbol);

  const fills = new Map<string, Fill>();
  for (const symbol of [...priced, ...newSymbols]) {
    const quotes = held.has(symbol) ? heldQuotes : newQuotes;
    const filled = quoteFill(quotes.data.get(symbol), symbolBook({ transactions, dismissals }, symbol), {
      currency,
      date,
      now,
      sample,
      cached: quotes.error !== null,
      history: histories.data.get(symbol),
    });
    if (filled.ok) fills.set(symbol, filled.fill);
  }

  const isLoading = valuing || newQuotes.isLoading;
  const prices = new Map([...fills].map(([symbol, fill]) => [symbol, new Decimal(fill.fields.price)]));
  const inDoubt = holdings
    .filter(({ pricing }) => pricing.status === 'checkSplit')
    .map(({ symbol }) => symbol);
  const plan =
    target && !isLoading && planRebalance({ currency, cash, holdings, prices, inDoubt }, weights, params);
  const fee = roundMoney(new Decimal(params.fee), currency).toString();
  const times = [heldQuotes.asOf, newQuotes.asOf].filter((time) => time !== undefined);
  const asOf = times.length > 0 ? Math.min(...times) : null;

  return {
    run: plan
      ? {
          currency,
          targetName: target.name,
          asOf,
          params,
          plan,
          tax: saleTax(ledger, plan, fee, date, settings),
        }
      : null,
    fills,
    isEmpty: valuation.value.isZero(),
    isLoading,
    results: [heldQuotes, newQuotes],
  };
}
