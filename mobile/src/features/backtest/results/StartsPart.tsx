import type { Day } from '@stock-research/market/day';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { create } from 'zustand';
import { TextBox } from '@/components/form/TextBox';
import { Chips } from '@/components/ui/Chips';
import { Stack } from '@/components/ui/layout';
import { Notice } from '@/components/ui/Notice';
import { everyStartOf, mostStartYears, usualStartYears } from '@/lib/backtest/everyStart';
import type { PreparedRun } from '@/lib/backtest/prepare';
import type { BacktestResult, DayRange, EveryStart } from '@/lib/backtest/types';
import { inSlices } from '@/services/inSlices';
import { CancellableProgress } from '../RunStatus';
import { t as formText } from '../strings';
import { StartsView } from './StartsView';
import { t } from './strings';

/** What a result that was just run has, and a report has not. */
export interface Live {
  prepared: PreparedRun;
  open: (range: DayRange) => void;
}

const OFFERED_YEARS = [1, 3, 5, 10, 15, 20, 30];

const useChosenYears = create<number | null>(() => null);

/** The length that was last chosen, where it fits; a saved report takes it too. Null where none fits. */
export function startYearsFor(days: readonly Day[], chosen = useChosenYears.getState()): number | null {
  return chosen !== null && chosen <= mostStartYears(days) ? chosen : usualStartYears(days);
}

function YearsChoice({ years, most }: { years: number; most: number }): ReactElement {
  const [typed, setTyped] = useState<string | null>(null);
  const fits = (text: string): boolean => /^\s*[1-9]\d*\s*$/.test(text) && Number(text) <= most;
  function type(text: string): void {
    setTyped(text);
    if (fits(text)) useChosenYears.setState(Number(text), true);
  }
  const options = OFFERED_YEARS.filter((value) => value <= most).map((value) => ({
    value,
    label: formText('presetYears', { years: value }),
  }));
  return (
    <Stack gap="xs">
      <TextBox
        numeric
        selectTextOnFocus
        label={t('yearsEach')}
        value={typed ?? String(years)}
        error={typed === null || fits(typed) ? undefined : t('yearsFault', { most })}
        onChangeText={type}
      />
      <Chips
        oneLine
        label={t('everyStart')}
        options={options}
        value={years}
        onChange={(value) => type(String(value))}
      />
    </Stack>
  );
}

type Trial =
  | { status: 'running'; fraction: number }
  | { status: 'cancelled' }
  | { status: 'done'; everyStart: EveryStart };

function LiveStarts({
  result,
  live: { prepared, open },
  years,
}: {
  result: BacktestResult;
  live: Live;
  years: number;
}): ReactElement | null {
  const [trial, setTrial] = useState<Trial | null>(null);
  const [attempt, setAttempt] = useState(0);
  const job = useRef<AbortController>(null);
  const { params } = result;
  useEffect(() => {
    const controller = (job.current = new AbortController());
    const onProgress = (fraction: number): void => setTrial({ status: 'running', fraction });
    void inSlices(everyStartOf(params, prepared, years), { signal: controller.signal, onProgress }).then(
      (everyStart) => everyStart && setTrial({ status: 'done', everyStart }),
    );
    return () => controller.abort();
  }, [params, prepared, years, attempt]);

  function cancel(): void {
    job.current?.abort();
    setTrial({ status: 'cancelled' });
  }
  switch (trial?.status) {
    case undefined:
      return null;
    case 'running':
      return <CancellableProgress label={t('tryingStarts')} fraction={trial.fraction} onCancel={cancel} />;
    case 'cancelled':
      return (
        <Notice
          message={t('startsCancelled')}
          actions={[{ label: t('tryStarts'), onPress: () => setAttempt(attempt + 1) }]}
        />
      );
    case 'done':
      return <StartsView result={result} everyStart={trial.everyStart} onOpen={open} />;
  }
}

export function StartsPart({ result, live }: { result: BacktestResult; live?: Live }): ReactElement {
  const years = startYearsFor(result.days, useChosenYears());
  if (result.everyStart) return <StartsView result={result} everyStart={result.everyStart} />;
  if (years === null || !live)
    return <Notice message={t(years === null ? 'tooShortForStarts' : 'noStartsSaved')} />;
  return (
    <>
      <YearsChoice years={years} most={mostStartYears(result.days)} />
      <LiveStarts result={result} live={live} years={years} />
    </>
  );
}
