import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Inline, Stack } from '@/components/ui/layout';
import { Notice } from '@/components/ui/Notice';
import { Progress } from '@/components/ui/Progress';
import { describeMarketError } from '@/kits/market/describeMarketError';
import { RetryButton } from '@/kits/market/RetryButton';
import { symbolList } from '@/kits/symbols/symbolList';
import type { DayRange } from '@/lib/backtest/types';
import { format } from '@/services/locale';
import { describeProblem } from './describeProblem';
import { useCurrency } from './form/useDraftForm';
import { t } from './strings';
import type { RunState } from './useRunner';

export function CancellableProgress(props: {
  label: string;
  fraction: number;
  onCancel: () => void;
}): ReactElement {
  return (
    <Inline gap="md">
      <Stack grow>
        <Progress label={props.label} fraction={props.fraction} />
      </Stack>
      <Button variant="outline" label={t('cancel')} onPress={props.onCancel} />
    </Inline>
  );
}

interface Props {
  state: RunState;
  onCancel: () => void;
  onRetry: () => void;
  onRange: (range: DayRange) => void;
}

/** What stands between a press of Run and the results. */
export function RunStatus({ state, onCancel, onRetry, onRange }: Props): ReactElement | null {
  const currency = useCurrency();
  switch (state.status) {
    case 'idle':
      return null;
    case 'loading':
      return (
        <CancellableProgress
          label={t('loadingHistory', { done: state.done, total: state.total })}
          fraction={state.done / state.total}
          onCancel={onCancel}
        />
      );
    case 'missing': {
      const { symbols, error } = state;
      const message = t('historyMissing', { symbols: symbolList(symbols) });
      return (
        <Stack gap="sm">
          <Notice kind="error" title={describeMarketError(error)} message={message} />
          <RetryButton busy={false} onRetry={onRetry} />
        </Stack>
      );
    }
    case 'refused': {
      const { problem, lineup } = state;
      const range = 'workingRange' in problem ? problem.workingRange : null;
      const offer = range && {
        label: t('useRange', { from: format.day(range.startDate), to: format.day(range.endDate) }),
        onPress: () => onRange(range),
      };
      return (
        <Notice
          kind="error"
          message={describeProblem(problem, lineup, currency)}
          actions={offer ? [offer] : []}
        />
      );
    }
  }
}
