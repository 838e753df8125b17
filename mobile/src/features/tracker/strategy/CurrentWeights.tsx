import type { ReactElement } from 'react';
import { Card } from '@/components/ui/Card';
import { Facts } from '@/components/ui/Facts';
import { Divider } from '@/components/ui/layout';
import { Notice } from '@/components/ui/Notice';
import { Skeleton } from '@/components/ui/states';
import type { Target } from '@/lib/records/target';
import { measureDrift, type MeasureResult, oldestPriceTime } from '@/lib/tracker/measure';
import { portfolioOn, usablePrices } from '@/lib/tracker/prices';
import { format } from '@/services/locale';
import { MarketNotice } from '@/kits/market/MarketNotice';
import { useValuation } from '@/kits/valuation/useValuation';
import { pairsOf, WeightBars } from '../WeightBars';
import { bandVerdict, joinParts, percentText } from '../wording';
import { t } from './strings';

export function CurrentWeights({ target }: { target: Target }): ReactElement {
  const { ledger, pricings, quotes, isLoading } = useValuation();
  const result = measureDrift(portfolioOn(ledger), usablePrices(pricings), target.items);
  return (
    <>
      {ledger.current.positions.size > 0 && <MarketNotice results={[quotes]} />}
      {isLoading ? <Skeleton rows={2} /> : <Comparison result={result} target={target} />}
    </>
  );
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
            label: t('driftNow'),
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
