import type { Day } from '@stock-research/market/day';
import { useRef, useState } from 'react';
import type { Target } from '@/lib/records/target';
import type { Measurement } from '@/lib/records/trackerEntry';
import { measureDrift, type MeasureResult, type Price } from '@/lib/tracker/measure';
import { targetOn, usablePrices } from '@/lib/tracker/prices';
import { getLedger } from '@/store/records';
import { priceDay, type PricedDay } from './priceDay';

interface Measuring {
  busy: boolean;
  last: { day: PricedDay; result: MeasureResult } | null;
  measure: (date: Day) => Promise<void>;
  /** Measures the last day again, with prices for the holdings that had none. */
  complete: (typed: ReadonlyMap<string, Price>) => void;
  /** Forgets the last attempt. A reply that is still on its way then fills nothing. */
  abandon: () => void;
}

export function useMeasuring(
  target: Target,
  onMeasured: (driftPct: string, measurement: Measurement) => void,
): Measuring {
  const [busy, setBusy] = useState(false);
  const [last, setLast] = useState<Measuring['last']>(null);
  const attempts = useRef(0);

  function settle(day: PricedDay, typed: ReadonlyMap<string, Price>): void {
    const prices = new Map([...usablePrices(day.pricings), ...typed]);
    const weights = targetOn(getLedger(), target, day.date, day.portfolio);
    const result = measureDrift(day.portfolio, prices, weights, day.sample && prices.size > typed.size);
    setLast({ day, result });
    if (result.status === 'measured') onMeasured(result.driftPct, result.measurement);
  }

  async function measure(date: Day): Promise<void> {
    attempts.current += 1;
    const attempt = attempts.current;
    setBusy(true);
    const day = await priceDay(date);
    if (attempt !== attempts.current) return;
    setBusy(false);
    settle(day, new Map());
  }

  function complete(typed: ReadonlyMap<string, Price>): void {
    if (last) settle(last.day, typed);
  }

  function abandon(): void {
    attempts.current += 1;
    setBusy(false);
    setLast(null);
  }

  return { busy, last, measure, complete, abandon };
}
