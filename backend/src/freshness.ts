import type { RouteName } from '@stock-research/market/routes';

/** For how many seconds a shared cache, or the relay, may reuse a reply. */
export const FRESH_SECONDS: Record<RouteName, number> = {
  info: 0,
  quote: 5,
  bars: 30,
  history: 300,
  // Its marks make nearly every request one of a kind.
  histories: 0,
  search: 300,
  news: 300,
  fundamentals: 900,
  analysts: 900,
  options: 30,
  ipos: 900,
  economic: 60,
};
