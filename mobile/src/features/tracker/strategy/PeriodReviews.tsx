import { type ReactElement, useState } from 'react';
import { Button } from '@/components/ui/Button';
import { Section } from '@/components/ui/Card';
import { Inline } from '@/components/ui/layout';
import { Skeleton } from '@/components/ui/states';
import { Table } from '@/components/ui/Table';
import { Footnote } from '@/components/ui/Text';
import { useIsWide } from '@/hooks/useIsWide';
import { GapNotice } from '@/kits/performance/GapNotice';
import { spanOf } from '@/lib/tracker/log';
import { strategyResult } from '@/lib/tracker/result';
import { logGrid, resultGrid } from './periodGrids';
import { SaveReview } from './SaveReview';
import { t } from './strings';
import type { ViewProps } from './view';

const SIDE_BY_SIDE = { phone: 2, wide: 4 };

export function PeriodReviews(props: ViewProps): ReactElement {
  const { periods, today, days } = props;
  const { inputs, causeOf } = days;
  const room = SIDE_BY_SIDE[useIsWide() ? 'wide' : 'phone'];
  const [stepsAsked, setSteps] = useState(0);
  const mostSteps = Math.max(0, periods.length - room);
  const stepsBack = Math.min(stepsAsked, mostSteps);
  const first = mostSteps - stepsBack;
  const shown = { ...props, periods: periods.slice(first, first + room) };
  const log = logGrid(shown);
  const whole = inputs && strategyResult(inputs, spanOf(periods, today));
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
      {whole && <GapNotice gaps={[...inputs.drift.gaps, ...whole.onTarget.gaps]} causeOf={causeOf} />}
      {whole !== null && (
        <Section title={t('results')}>
          {inputs ? <Table {...resultGrid(shown, inputs)} /> : <Skeleton />}
          {periods.length > 1 && <Footnote>{t('periodsNote')}</Footnote>}
        </Section>
      )}
      <Section title={log.label}>
        <Table {...log} />
        <Footnote>{periods.length === 1 ? `${t('onePeriod')} ${t('reviewNote')}` : t('reviewNote')}</Footnote>
      </Section>
      {whole && <SaveReview {...props} result={whole} />}
    </>
  );
}
