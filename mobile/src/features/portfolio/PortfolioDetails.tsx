import { type ReactElement, useMemo } from 'react';
import { Section } from '@/components/ui/Card';
import { useToday } from '@/hooks/useToday';
import { ConnectionBanner } from '@/kits/market/ConnectionBanner';
import { SplitQuestions } from '@/kits/splits/SplitQuestions';
import { useHeldCloses } from '@/kits/valuation/useHeldCloses';
import type { ValuedPortfolio } from '@/kits/valuation/useValuation';
import { dailyValues } from '@/lib/performance/dailyValues';
import type { PortfolioCharts } from './charts';
import { DividendNotice } from './DividendNotice';
import { LargestHoldings } from './LargestHoldings';
import { t } from './strings';
import { TotalTiles } from './TotalTiles';

interface Props {
  portfolio: ValuedPortfolio;
  charts: PortfolioCharts;
}

/** All of the Portfolio tab below the total. */
export function PortfolioDetails({ portfolio, charts }: Props): ReactElement {
  const { ledger, quotes, valuation } = portfolio;
  const today = useToday();
  const { inputs, histories, questions, causeOf } = useHeldCloses(portfolio);
  const daily = useMemo(() => inputs && dailyValues(ledger, inputs, today), [ledger, inputs, today]);
  return (
    <>
      <SplitQuestions questions={questions} />
      {!quotes.error && <ConnectionBanner results={[histories]} />}
      <charts.ValueChart daily={daily} causeOf={causeOf} />
      <LargestHoldings {...portfolio} ring={<charts.AllocationRing valuation={valuation} />} />
      <DividendNotice />
      <Section title={t('totals')}>
        <TotalTiles {...portfolio} isRealizedInDoubt={questions.some(({ sales }) => sales.length > 0)} />
      </Section>
    </>
  );
}
