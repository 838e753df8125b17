import type { ReactElement } from 'react';
import { Card } from '@/components/ui/Card';
import { Facts } from '@/components/ui/Facts';
import { Divider } from '@/components/ui/layout';
import { Notice } from '@/components/ui/Notice';
import { Skeleton } from '@/components/ui/states';
import type { Target } from '@/lib/records/target';
import { type MeasureResult, oldestPriceTime } from '@/lib/tracker/measure';
import { format } from '@/services/locale';
import { driftNow } from '../driftNow';
import { t as tracker } from '../strings';
import { pairsOf, WeightBars } from '../WeightBars';
import { bandVerdict, joinParts, percentText } from '../wording';
import { t } from './strings';
import type { ViewProps } from './view';

export function CurrentWeights({ target, days }: ViewProps): ReactElement {
  const { result } = driftNow(days.portfolio, target);
  return result ? <Comparison result={result} target={target} /> : <Skeleton rows={2} />;
}

function Comparison({ result, target }: { result: MeasureResult; target: Target }): ReactElement {
  if (result.status !== 'measured') {
    return (
      <Card>
        {result.status === 'missingPrices' ? (
          <Notice kind="warning" message={t('cannotCompare', { symbols: result.symbols.join(', ') })} />
        ) : (
          <Notice message={t('nothingHeld')} />
        )}
        <WeightBars pairs={target.items.map(({ symbol, weightPct }) => ({ symbol, targetPct: weightPct }))} />
      </Card>
    );
  }
  const verdict = bandVerdict(result.driftPct, target);
  const time = oldestPriceTime(result.measurement);
  const note = joinParts(verdict?.text, time && t('pricesAsOf', { time: format.moment(time) }));
  return (
    <Card>
      <Facts
        facts={[
          {
            label: tracker('driftNow'),
            value: percentText(result.driftPct),
            tone: verdict?.tone,
            note,
            total: true,
          },
        ]}
      />
      <Divider />
      <WeightBars pairs={pairsOf(result.measurement)} />
    </Card>
  );
}
