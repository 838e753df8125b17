import type { ReactElement } from 'react';
import { Bar } from '@/components/ui/Bar';
import { Legend } from '@/components/charts/Legend';
import { Inline, Stack } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { usePalette } from '@/components/ui/theme';
import { tint } from '@/constants/palette';
import { Decimal } from '@/lib/money';
import type { MeasuredAsset } from '@/lib/records/trackerEntry';
import type { ShownWeights } from '@/lib/tracker/measure';
import { format } from '@/services/locale';
import { t } from './strings';
import { joinParts, percentText, weightText } from './wording';

export interface WeightPair {
  /** Absent for cash. */
  symbol?: string;
  targetPct: string;
  /** Absent where it could not be measured. */
  currentPct?: string;
  note?: string;
}

export function pairsOf(measurement: ShownWeights, noteOf?: (asset: MeasuredAsset) => string): WeightPair[] {
  const assets = measurement.assets.map((asset) => ({ ...asset, note: noteOf?.(asset) }));
  return [...assets, { targetPct: '0', currentPct: measurement.cashPct }];
}

export function WeightBars({ pairs }: { pairs: readonly WeightPair[] }): ReactElement {
  const palette = usePalette();
  const target = { label: t('target'), color: tint(palette.quiet, 0.6) };
  const current = { label: t('current'), color: palette.accent };
  const largest = pairs.reduce(
    (max, pair) => Math.max(max, Number(pair.targetPct), Number(pair.currentPct ?? 0)),
    0,
  );
  return (
    <Stack gap="snug">
      {pairs.map((pair) => {
        const name = pair.symbol ?? t('cash');
        const figures = figuresOf(pair);
        return (
          <Stack key={name} gap="xs" accessible role="group" aria-label={joinParts(name, figures, pair.note)}>
            <Inline spread wrap gap="xs">
              <Text variant={pair.symbol ? 'symbol' : 'strong'}>{name}</Text>
              <Text variant="small">{figures}</Text>
            </Inline>
            <Bar scale={[0, largest]} to={Number(pair.targetPct)} color={target.color} />
            {pair.currentPct !== undefined && (
              <Bar scale={[0, largest]} to={Number(pair.currentPct)} color={current.color} />
            )}
            {pair.note ? (
              <Text variant="caption" tone="quiet">
                {pair.note}
              </Text>
            ) : null}
          </Stack>
        );
      })}
      <Legend entries={pairs[0]?.currentPct === undefined ? [target] : [target, current]} />
    </Stack>
  );
}

function figuresOf({ targetPct, currentPct }: WeightPair): string {
  if (currentPct === undefined) return weightText(targetPct);
  return t('againstTarget', {
    current: percentText(currentPct),
    target: weightText(targetPct),
    gap: format.number(Decimal.sub(currentPct, targetPct), 2, { signed: true }),
  });
}
