import { cachedHistory } from '@/hooks/queries/history';
import { cachedQuote } from '@/hooks/queries/quotes';
import type { JoinContext } from '@/lib/splits/joinSplits';
import type { MarketFacts } from '@/lib/splits/reported';
import { newId } from '@/services/ids';
import { getLedger, getRecords } from '@/store/records';

export function cachedFacts(symbol: string): MarketFacts {
  return { quote: cachedQuote(symbol)?.quote, history: cachedHistory(symbol) };
}

/** The records and market data of this moment, for planning a change outside a render. */
export function currentContext(): JoinContext {
  return { records: getRecords(), ledger: getLedger(), factsOf: cachedFacts, newId };
}
