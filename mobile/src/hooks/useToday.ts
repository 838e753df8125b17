import type { Day } from '@stock-research/market/day';
import { useSyncExternalStore } from 'react';
import { today } from '@/services/clock';

const CHECK_EVERY_MS = 30_000;

function subscribe(onChange: () => void): () => void {
  const timer = setInterval(onChange, CHECK_EVERY_MS);
  return () => clearInterval(timer);
}

/** Today, also after midnight. The React Compiler would keep the first answer of a plain `today()` in a render. */
export function useToday(): Day {
  return useSyncExternalStore(subscribe, today);
}
