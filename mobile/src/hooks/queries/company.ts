import type { Day } from '@stock-research/market/day';
import type { AnalystRating, Fundamental, Headline, OptionChain } from '@stock-research/market/schemas';
import { MINUTE, type MarketResult } from './client';
import { useResource } from './resource';

export function useHeadlines(symbol: string): MarketResult<Headline[] | undefined> {
  return useResource({
    name: `news ${symbol}`,
    call: (market) => market.news({ symbol }),
    freshForMs: 5 * MINUTE,
  });
}

export function useCompanyFigures(symbol: string): MarketResult<Fundamental[] | undefined> {
  return useResource({
    name: `fundamentals ${symbol}`,
    call: (market) => market.fundamentals({ symbol }),
    freshForMs: 10 * MINUTE,
  });
}

export function useAnalystRatings(symbol: string): MarketResult<AnalystRating[] | undefined> {
  return useResource({
    name: `analysts ${symbol}`,
    call: (market) => market.analysts({ symbol }),
    freshForMs: 10 * MINUTE,
  });
}

/** The nearest expiry unless one is given. */
export function useOptionChain(symbol: string, expiry?: Day): MarketResult<OptionChain | undefined> {
  return useResource({
    name: `options ${symbol} ${expiry ?? ''}`,
    call: (market) => market.options({ symbol, expiry }),
    freshForMs: MINUTE,
  });
}
