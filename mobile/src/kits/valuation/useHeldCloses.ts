import type { History } from '@stock-research/market/schemas';
import { useMemo } from 'react';
import type { MarketResult } from '@/hooks/queries/client';
import { useLedgerHistories } from '@/hooks/queries/history';
import { useToday } from '@/hooks/useToday';
import { useSplitQuestions } from '@/kits/splits/useSplitQuestions';
import { heldSymbols } from '@/lib/ledger/heldSymbols';
import type { DailyInputs } from '@/lib/performance/dailyValues';
import { withLivePrices } from '@/lib/performance/marketInputs';
import type { SplitQuestion } from '@/lib/splits/questions';
import { closesOf, symbolsAtCost, usableHistories } from '@/lib/valuation/pricing';
import { useRecords } from '@/store/records';
import type { ValuedPortfolio } from './useValuation';

/** Why a symbol lacks prices. `none` is where the source has none for the days in question. */
export type GapCause = 'notLoaded' | 'otherCurrency' | 'checkSplit' | 'noQuote' | 'none';

export interface HeldCloses {
  /** Undefined while prices are loading. */
  inputs: DailyInputs | undefined;
  /** For `MarketNotice` and Retry too. */
  histories: MarketResult<ReadonlyMap<string, History>>;
  /** For `SplitQuestions`. Until they are answered, their symbols come out as gaps. */
  questions: SplitQuestion[];
  causeOf(symbol: string): GapCause;
}

/** The closes of all that was held in the current period, up to the live prices. `others` are loaded with them. */
export function useHeldCloses(portfolio: ValuedPortfolio, others: readonly string[] = []): HeldCloses {
  const { ledger, valuation, pricings } = portfolio;
  const { currency } = ledger;
  const transactions = useRecords((records) => records.transactions);
  const dismissals = useRecords((records) => records.dismissals);
  const today = useToday();
  const held = useMemo(() => heldSymbols(ledger), [ledger]);
  const histories = useLedgerHistories([...held, ...others]);
  const ofLedger = useSplitQuestions({ held }).questions;
  const ofOthers = useSplitQuestions({
    priced: others,
    from: ledger.rows[ledger.current.firstRow]?.tx.date,
  }).questions;
  const questions = [...ofLedger, ...ofOthers];
  const ready = !portfolio.isLoading && !histories.isLoading;

  // As text, so that a new price does not check every trade against the closes again.
  const doubted = ofLedger.map(({ symbol }) => symbol).join();
  const atCost = symbolsAtCost(valuation).join();
  const closes = useMemo(() => {
    if (!ready) return undefined;
    const usable = usableHistories(histories.data, `${atCost},${doubted}`.split(','), currency);
    return closesOf(usable, { transactions, dismissals });
  }, [ready, histories.data, atCost, doubted, currency, transactions, dismissals]);
  const inputs = useMemo(
    () => closes && { closes: withLivePrices(closes, pricings, today), doubted: doubted.split(',') },
    [closes, pricings, today, doubted],
  );

  function causeOf(symbol: string): GapCause {
    const history = histories.data.get(symbol);
    const failure = histories.errors.get(symbol);
    if (!history) return failure && failure.code !== 'unknownSymbol' ? 'notLoaded' : 'none';
    if (history.currency !== currency) return 'otherCurrency';
    if (questions.some((question) => question.symbol === symbol)) return 'checkSplit';
    return pricings.get(symbol)?.status === 'noPrice' ? 'noQuote' : 'none';
  }
  return { inputs, histories, questions, causeOf };
}
