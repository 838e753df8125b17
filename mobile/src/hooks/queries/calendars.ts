import type { Day } from '@stock-research/market/day';
import type { EconomicEvent, Ipo } from '@stock-research/market/schemas';
import { MINUTE, type MarketResult } from './client';
import { useResource } from './resource';

const freshForMs = 5 * MINUTE;

export function useIpos(week: Day): MarketResult<Ipo[] | undefined> {
  return useResource({ name: `ipos ${week}`, call: (market) => market.ipos({ week }), freshForMs });
}

export function useEconomicEvents(week: Day): MarketResult<EconomicEvent[] | undefined> {
  return useResource({ name: `economic ${week}`, call: (market) => market.economic({ week }), freshForMs });
}
