import type { Tone } from '@/constants/palette';
import type { ValuedPortfolio } from '@/kits/valuation/useValuation';
import type { Target } from '@/lib/records/target';
import { measureDrift, type MeasureResult } from '@/lib/tracker/measure';
import { portfolioOn, targetNow, usablePrices } from '@/lib/tracker/prices';
import { isInsideBand } from '@/lib/tracker/state';
import { t } from './strings';
import { bandVerdict, percentText } from './wording';

export interface DriftNow {
  /** Undefined while prices are loading. */
  result?: MeasureResult;
  value: string;
  /** How it stands to the band, or why there is no figure. */
  detail: string | undefined;
  tone?: Tone;
  outside?: boolean;
}

export function driftNow({ ledger, pricings, isLoading }: ValuedPortfolio, target: Target): DriftNow {
  const unknown = { value: '–', tone: 'quiet' } as const;
  if (isLoading) return { ...unknown, detail: t('pricing') };
  const result = measureDrift(portfolioOn(ledger), usablePrices(pricings), targetNow(ledger, target));
  if (result.status === 'emptyPortfolio') return { ...unknown, result, detail: t('nothingHeld') };
  if (result.status === 'missingPrices') {
    const [symbol = '', ...others] = result.symbols;
    return {
      ...unknown,
      result,
      detail: t(others.length > 0 ? 'noPrices' : 'noPrice', { symbol, more: others.length }),
    };
  }
  const verdict = bandVerdict(result.driftPct, target);
  return {
    result,
    value: percentText(result.driftPct),
    detail: verdict?.text,
    tone: verdict?.tone,
    outside: isInsideBand(result.driftPct, target) === false,
  };
}
