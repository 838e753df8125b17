import type { ReactElement } from 'react';
import { Inline } from '@/components/ui/layout';
import { SaveReportButton } from '@/kits/analysis/SaveReportButton';
import { nameEndingIn } from '@/lib/records/fields';
import { driftOn } from '@/lib/tracker/driftDays';
import type { StrategyResult } from '@/lib/tracker/result';
import { format } from '@/services/locale';
import { freezeReview, strategyReport } from '../results/report';
import { logGrid } from './periodGrids';
import type { ViewProps } from './view';

/** As many as fit across a printed page. */
const MOST_PERIODS = 6;

export function SaveReview({ result, ...view }: ViewProps & { result: StrategyResult }): ReactElement {
  const { target, periods, days } = view;
  function freeze(): unknown {
    const driftLine = driftOn(days.inputs!.drift, result.days);
    const log = logGrid({ ...view, periods: periods.slice(-MOST_PERIODS) });
    return freezeReview(target.name, { ...result, driftLine }, log);
  }
  return (
    <Inline>
      <SaveReportButton
        reportable={strategyReport}
        name={nameEndingIn(target.name, `, ${format.day(result.to)}`)}
        freeze={freeze}
      />
    </Inline>
  );
}
