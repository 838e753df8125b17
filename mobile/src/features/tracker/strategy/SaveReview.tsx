import type { ReactElement } from 'react';
import { Inline } from '@/components/ui/layout';
import { SaveReportButton } from '@/kits/analysis/SaveReportButton';
import { nameEndingIn } from '@/lib/records/fields';
import type { StrategyResult } from '@/lib/tracker/result';
import { format } from '@/services/locale';
import { freezeReview, strategyReport } from '../results/report';
import { logGrid } from './periodGrids';
import type { ViewProps } from './view';

/** As many as fit across a printed page. */
const MOST_PERIODS = 6;

export function SaveReview({ result, ...view }: ViewProps & { result: StrategyResult }): ReactElement {
  const { target, periods } = view;
  return (
    <Inline>
      <SaveReportButton
        reportable={strategyReport}
        name={nameEndingIn(target.name, `, ${format.day(result.to)}`)}
        freeze={() =>
          freezeReview(target.name, result, logGrid({ ...view, periods: periods.slice(-MOST_PERIODS) }))
        }
      />
    </Inline>
  );
}
