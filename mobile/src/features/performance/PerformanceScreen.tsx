import { type ReactElement, useMemo } from 'react';
import { Screen } from '@/components/screens/Screen';
import { Inline } from '@/components/ui/layout';
import { Blank, Skeleton } from '@/components/ui/states';
import { size } from '@/constants/tokens';
import { useGo } from '@/hooks/useGo';
import { useToday } from '@/hooks/useToday';
import { SaveReportButton } from '@/kits/analysis/SaveReportButton';
import { MarketNotice } from '@/kits/market/MarketNotice';
import { BenchmarkChip, benchmarkInUse, useBenchmark } from '@/kits/performance/Benchmark';
import { SplitQuestions } from '@/kits/splits/SplitQuestions';
import { useDailyValues } from '@/kits/valuation/useDailyValues';
import { useValuation } from '@/kits/valuation/useValuation';
import { rowsOf } from '@/lib/ledger';
import { freezeSummary } from '@/lib/performance/frozen';
import { reviewPeriod } from '@/lib/performance/review';
import { summarise } from '@/lib/performance/summary';
import { format } from '@/services/locale';
import { PerformanceView } from './PerformanceView';
import { choosePeriod, PeriodChoice, periodChoice, spanOf } from './PeriodChoice';
import { performanceReport } from './report';
import { t } from './strings';

export function PerformanceScreen(): ReactElement {
  const go = useGo();
  const portfolio = useValuation();
  const today = useToday();
  const wanted = useBenchmark();
  const account = useDailyValues(portfolio, wanted.symbols);
  const { daily, priceOnly, causeOf } = account;
  const symbol = benchmarkInUse(wanted, account);
  const firstDay = rowsOf(portfolio.ledger).find(({ tx }) => tx.type !== 'reset')?.tx.date;
  const life = { from: firstDay ?? today, to: daily?.days.at(-1) ?? today };
  const { from, to } = spanOf(periodChoice.useValue(), life);

  const summary = useMemo(() => {
    const review = daily && reviewPeriod(daily, { from, to });
    return review && summarise(review, symbol ? { symbol, priceOnly } : null);
  }, [daily, from, to, symbol, priceOnly]);

  if (!firstDay) {
    const deposit = { label: t('deposit'), onPress: () => go.navigate('LedgerEntry', { type: 'deposit' }) };
    return (
      <Screen title={t('title')}>
        <Blank icon="line-chart" title={t('emptyTitle')} message={t('emptyMessage')} action={deposit} />
      </Screen>
    );
  }

  const footer = summary && (
    <Inline>
      <SaveReportButton
        reportable={performanceReport}
        freeze={() => freezeSummary(summary)}
        name={t('reportName', { from: summary.from, to: summary.to })}
      />
    </Inline>
  );
  return (
    <Screen title={t('title')} footer={footer}>
      <MarketNotice results={[portfolio.quotes, account.histories]} />
      <SplitQuestions questions={account.questions} />
      <PeriodChoice life={life} />
      {summary === undefined && <Skeleton rows={2} height={size.chart} />}
      {summary === null && (
        <Blank
          icon="calendar"
          title={t('outsideTitle')}
          message={t('outsideMessage', { from: format.day(life.from), to: format.day(life.to) })}
          action={{ label: t('showAll'), onPress: () => choosePeriod({ kind: 'All' }) }}
        />
      )}
      {summary && (
        <PerformanceView
          summary={summary}
          causeOf={causeOf}
          showSpan={(span) =>
            choosePeriod({ kind: 'dates', ...span, ...(span.to === life.to && { to: '' }) })
          }
          benchmarkChoice={<BenchmarkChip symbol={symbol} />}
        />
      )}
    </Screen>
  );
}
