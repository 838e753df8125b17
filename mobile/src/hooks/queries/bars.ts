import { MAX_LEAD_IN_BARS, type Bar, type Timeframe } from '@stock-research/market/schemas';
import { MINUTE, type MarketResult } from './client';
import { useResource } from './resource';

/** Always with the whole lead-in, so that any indicator can be turned on later, also offline. */
export function useBars(symbol: string, timeframe: Timeframe): MarketResult<Bar[] | undefined> {
  const intraday = timeframe === '1D' || timeframe === '5D';
  return useResource(
    {
      name: `bars ${symbol} ${timeframe}`,
      call: (market) => market.bars({ symbol, timeframe, leadIn: MAX_LEAD_IN_BARS }),
      freshForMs: MINUTE,
    },
    { refetchInterval: intraday && MINUTE },
  );
}
