import { type ReactElement, useMemo, useState } from 'react';
import { Section } from '@/components/ui/Card';
import { Chips } from '@/components/ui/Chips';
import { Notice } from '@/components/ui/Notice';
import { Skeleton } from '@/components/ui/states';
import { Text } from '@/components/ui/Text';
import { size } from '@/constants/tokens';
import { useGo } from '@/hooks/useGo';
import { BenchmarkChip } from '@/kits/performance/Benchmark';
import { spanOf } from '@/lib/tracker/log';
import { strategyResult } from '@/lib/tracker/result';
import { AgainstBacktest, ResultDetail, Verdict } from '../results/ResultView';
import { t as tracker } from '../strings';
import { SaveReview } from './SaveReview';
import { Standing } from './Standing';
import { t } from './strings';
import { EventRow } from './TimelineItem';
import type { ViewProps } from './view';

const LATEST_EVENTS = 3;
const WHOLE = 0;

export function Overview(props: ViewProps): ReactElement {
  const { target, periods, days, today } = props;
  const { inputs } = days;
  const go = useGo();
  const [asked, setAsked] = useState(WHOLE);
  const number = asked <= periods.length ? asked : WHOLE;
  const chosen = useMemo(
    () => (number === WHOLE ? periods : periods.slice(number - 1, number)),
    [periods, number],
  );
  const result = useMemo(
    () => inputs && strategyResult(inputs, spanOf(chosen, today)),
    [inputs, chosen, today],
  );
  const options = [
    { value: WHOLE, label: t('whole') },
    ...periods
      .map((period) => ({ value: period.number, label: t('period', { number: period.number }) }))
      .reverse(),
  ];
  const latest = periods
    .flatMap((period) => period.events.slice(-LATEST_EVENTS))
    .slice(-LATEST_EVENTS)
    .reverse();
  const moveStart = {
    label: t('moveStart'),
    onPress: () => go.navigate('StrategyEditor', { id: target.id }),
  };
  const hasEarlierHistory = (inputs?.accounts[0]?.from ?? today) < today;
  // Its first day would be a page of zeros.
  const startsToday = target.startDate >= today;
  const shown = !startsToday && result;
  return (
    <>
      {periods.length > 1 && (
        <Chips oneLine label={t('covering')} options={options} value={number} onChange={setAsked} />
      )}
      {result === undefined && <Skeleton rows={1} height={size.chart} />}
      {result === null && <Notice title={t('noResultTitle')} message={t('noResult')} />}
      {shown && <Verdict result={shown} causeOf={days.causeOf} />}
      {startsToday && result && (
        <Notice
          message={t(hasEarlierHistory ? 'startsTodayOrEarlier' : 'startsToday')}
          actions={hasEarlierHistory ? [moveStart] : []}
        />
      )}
      <Standing {...props} />
      {startsToday && result && <AgainstBacktest result={result} />}
      {shown && (
        <>
          <ResultDetail result={shown} benchmarkChoice={<BenchmarkChip symbol={inputs?.benchmark} />} />
          <SaveReview {...props} periods={chosen} result={shown} />
        </>
      )}
      {latest.length > 0 && (
        <Section title={t('latestEntries')}>
          {latest.map((event) => (
            <EventRow key={event.id} event={event} context={props} />
          ))}
        </Section>
      )}
      <Text variant="caption" tone="quiet" align="center">
        {tracker('recordsOnly')}
      </Text>
    </>
  );
}
