import { type ReactElement, useState } from 'react';
import { Button } from '@/components/ui/Button';
import { Inline } from '@/components/ui/layout';
import { type Line, Table } from '@/components/ui/Table';
import { Text } from '@/components/ui/Text';
import { useIsWide } from '@/hooks/useIsWide';
import { useToday } from '@/hooks/useToday';
import type { Decimal } from '@/lib/money';
import type { Target } from '@/lib/records/target';
import type { StrategyPeriod } from '@/lib/tracker/log';
import { type Amounts, type PeriodReview, reviewPeriod } from '@/lib/tracker/review';
import { format } from '@/services/locale';
import { t as tracker } from '../strings';
import { amountsText, percentText } from '../wording';
import { t } from './strings';

const SIDE_BY_SIDE = { phone: 2, wide: 4 };

interface Props {
  target: Target;
  periods: readonly StrategyPeriod[];
  currency: string;
}

export function PeriodReviews({ target, periods, currency }: Props): ReactElement {
  const today = useToday();
  const room = SIDE_BY_SIDE[useIsWide() ? 'wide' : 'phone'];
  const [stepsAsked, setSteps] = useState(0);
  const mostSteps = Math.max(0, periods.length - room);
  const stepsBack = Math.min(stepsAsked, mostSteps);
  const first = mostSteps - stepsBack;
  const reviews = periods.slice(first, first + room).map((period) => reviewPeriod(period, target, today));
  return (
    <>
      {mostSteps > 0 && (
        <Inline>
          <Button
            grow
            variant="outline"
            label={t('earlier')}
            disabled={first === 0}
            onPress={() => setSteps(stepsBack + 1)}
          />
          <Button
            grow
            variant="outline"
            label={t('later')}
            disabled={stepsBack === 0}
            onPress={() => setSteps(stepsBack - 1)}
          />
        </Inline>
      )}
      <Table
        label={t('periodReview')}
        columns={[t('figure'), ...reviews.map(({ period }) => t('period', { number: period.number }))]}
        lines={reviewLines(reviews, currency)}
      />
      <Text variant="caption" tone="quiet">
        {periods.length === 1 ? `${t('onePeriod')} ${t('reviewNote')}` : t('reviewNote')}
      </Text>
    </>
  );
}

function insideBand({ readingsWithBand, readingsInsideBand }: PeriodReview): string {
  if (readingsWithBand === 0) return t('none');
  return t('insideCount', {
    inside: format.quantity(readingsInsideBand),
    readings: format.quantity(readingsWithBand),
  });
}

function reviewLines(reviews: PeriodReview[], currency: string): Line[] {
  const line = (label: string, cellOf: (review: PeriodReview) => string, total?: boolean): Line => ({
    cells: [label, ...reviews.map(cellOf)],
    total,
  });
  const money = (amounts: Amounts): string => amountsText(amounts, currency);
  const drift = (pct: Decimal | null): string => (pct ? percentText(pct) : t('none'));
  return [
    line(t('from'), ({ period }) => format.day(period.start)),
    line(t('to'), ({ period }) => (period.end === null ? t('today') : format.day(period.end))),
    line(t('daysActive'), (review) => format.quantity(review.daysActive)),
    line(t('daysPaused'), (review) => format.quantity(review.daysPaused)),
    line(t('trades'), (review) => format.quantity(review.trades)),
    line(t('bought'), (review) => money(review.bought)),
    line(t('sold'), (review) => money(review.sold)),
    line(t('traded'), (review) => money(review.traded), true),
    line(t('tradeFees'), (review) => money(review.tradeFees)),
    line(t('otherFees'), (review) => money(review.otherFees)),
    line(t('fees'), (review) => money(review.fees), true),
    line(t('readings'), (review) => format.quantity(review.readings)),
    line(t('averageDrift'), (review) => drift(review.averageDriftPct)),
    line(t('largestDrift'), (review) => drift(review.largestDriftPct)),
    line(tracker('insideBand'), insideBand),
  ];
}
