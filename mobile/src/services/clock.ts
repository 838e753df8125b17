import type { Day } from '@stock-research/market/day';
import { localDay } from '@/lib/calendar';

export function today(): Day {
  return localDay(new Date());
}

export function nowIso(): string {
  return new Date().toISOString();
}
