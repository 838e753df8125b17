import type { ReactElement } from 'react';
import { Donut } from '@/components/charts/Donut';
import { usePalette } from '@/components/ui/theme';
import type { Valuation } from '@/lib/ledger';
import { roundedWeights } from '@/lib/ledger/holdingOrder';
import { t } from './strings';
import { weightText } from './wording';

export function AllocationRing({ valuation }: { valuation: Valuation }): ReactElement {
  const palette = usePalette();
  const weights = roundedWeights(valuation);
  const parts = [...weights.bySymbol].map(([label, value]) => ({ label, value }));
  if (parts.length > palette.series.length) {
    const smallest = parts.splice(palette.series.length - 1);
    const value = smallest.reduce((total, part) => total + part.value, 0);
    parts.push({ label: t('others', { count: smallest.length }), value });
  }
  const cash = valuation.cash.isZero()
    ? []
    : [{ label: t('cash'), value: weights.cash, color: palette.quiet }];
  const slices = [...parts, ...cash].map((part) => ({ ...part, share: weightText(part.value) }));
  const count = valuation.holdings.length;
  return (
    <Donut
      summary={t('allocationSummary', {
        parts: slices.map(({ label, share }) => `${label} ${share}`).join(', '),
      })}
      slices={slices}
      centre={{ value: String(count), label: t('holdingCount', { count }) }}
    />
  );
}
