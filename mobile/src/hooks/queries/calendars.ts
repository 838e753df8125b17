import { addDays, type Day } from '@stock-research/market/day';
import type { EconomicEvent, Ipo } from '@stock-research/market/schemas';
import { MINUTE, type MarketResult } from './client';
import { useResource } from './resource';

const freshForMs = 5 * MINUTE;

export function useIpos(week: Day): MarketResult<Ipo[] | undefined> {
  return useResource({ name: `ipos ${week}`, call: (market) => market.ipos({ week }), freshForMs });
}

/** With the weeks on either side, since an event's day in the device's time zone can lie across the week's edge. */
export function useEconomicEvents(week: Day): MarketResult<EconomicEvent[] | undefined> {
  const weeks = [-7, 0, 7].map((days) => addDays(week, days));
  return useResource({
    name: `economic around ${week}`,
    call: async (market) => (await Promise.all(weeks.map((day) => market.economic({ week: day })))).flat(),
    freshForMs,
  });
}
