import { type ReactElement, useState } from 'react';
import { Button } from '@/components/ui/Button';
import { Sheet, type SheetProps } from '@/components/ui/Sheet';
import { showToast } from '@/components/ui/toast';
import { useGo } from '@/hooks/useGo';
import { SetupActions } from '@/kits/analysis/SetupActions';
import { everyStartOf, runStart } from '@/lib/backtest/everyStart';
import { freezeBacktest, type FrozenBacktest } from '@/lib/backtest/frozen';
import type { PreparedRun } from '@/lib/backtest/prepare';
import { withSideStudies } from '@/lib/backtest/sideStudies';
import type { BacktestResult, DayRange } from '@/lib/backtest/types';
import { finish, type Sliced } from '@/lib/slices';
import type { BacktestFigures } from '@/lib/records/target';
import { inSlices } from '@/services/inSlices';
import { format } from '@/services/locale';
import { backtestAnalysis } from './analysis';
import { BacktestView } from './BacktestView';
import { describeProblem } from './describeProblem';
import { useCurrency } from './form/useDraftForm';
import { startYearsFor } from './results/StartsPart';
import { t } from './strings';

/** A result with the prices that it came from, so that other starts can be tried. */
export interface LiveRun {
  result: BacktestResult;
  prepared: PreparedRun;
  sample: boolean;
}

/** A report keeps no prices, so it takes along all that is otherwise worked out when opened. */
export function* forReport(result: BacktestResult, prepared: PreparedRun): Sliced<BacktestResult> {
  const years = startYearsFor(result.days);
  const everyStart = years ? yield* everyStartOf(result.params, prepared, years) : undefined;
  return { ...withSideStudies(result, prepared), everyStart };
}

export function SaveBacktest({ result, prepared, sample }: LiveRun): ReactElement {
  const freeze = (): Promise<FrozenBacktest> =>
    inSlices(forReport(result, prepared)).then((whole) => inSlices(freezeBacktest(whole)));
  return (
    <SetupActions
      finished
      analysis={backtestAnalysis}
      params={result.params}
      sample={sample}
      freeze={freeze}
    />
  );
}

/** `name` is offered to a strategy that is started from it. */
export function LiveBacktest({ result, prepared, sample, name }: LiveRun & { name?: string }): ReactElement {
  const go = useGo();
  const currency = useCurrency();
  const [opened, setOpened] = useState<LiveRun | null>(null);
  const { params } = result;
  const weights = params.assets.map(({ symbol, weightPct }) => `${symbol}:${weightPct}`).join(',');
  const { cagr, volatility, maxDrawdown } = result.metrics.portfolio;
  const figures: BacktestFigures = {
    from: result.days[0]!,
    to: result.days.at(-1)!,
    cagr,
    volatility,
    maxDrawdown,
  };

  function open(range: DayRange): void {
    const outcome = finish(runStart(params, prepared, range));
    if (outcome.ok) setOpened({ ...outcome, sample });
    else showToast({ message: describeProblem(outcome.problem, params, currency), important: true });
  }
  return (
    <>
      <BacktestView result={result} live={{ prepared, open }} />
      <Button
        variant="outline"
        icon="bullseye"
        label={t('trackAsStrategy')}
        onPress={() => go.navigate('StrategyEditor', { name, weights, backtest: JSON.stringify(figures) })}
      />
      {opened && (
        <RunSheet
          title={t('startedOn', { day: format.day(opened.result.days[0]!) })}
          onClose={() => setOpened(null)}
          name={name}
          {...opened}
        />
      )}
    </>
  );
}

/** One mix or one start in full, over the results that it is a part of. */
export function RunSheet({
  title,
  onClose,
  ...run
}: LiveRun & Pick<SheetProps, 'title' | 'onClose'> & { name?: string }): ReactElement {
  return (
    <Sheet tall title={title} onClose={onClose} footer={<SaveBacktest {...run} />}>
      <LiveBacktest {...run} />
    </Sheet>
  );
}
