import type { ReactElement } from 'react';
import { Section } from '@/components/ui/Card';
import { Skeleton } from '@/components/ui/states';
import { size } from '@/constants/tokens';
import { ConnectionBanner } from '@/kits/market/ConnectionBanner';
import { DividendNotice } from './DividendNotice';
import { LargestHoldings } from './LargestHoldings';
import { ReturnTiles } from './ReturnTiles';
import { t } from './strings';
import { usePortfolioHistory } from '@/kits/valuation/usePortfolioHistory';
import type { ValuedPortfolio } from '@/kits/valuation/useValuation';
import { ValueChart } from './ValueChart';

/** All of the Portfolio tab that needs daily closes or draws a chart. */
export function PortfolioDetails(portfolio: ValuedPortfolio): ReactElement {
  const { ledger, quotes } = portfolio;
  const { history, closes } = usePortfolioHistory(portfolio);
  return (
    <>
      <DividendNotice />
      <LargestHoldings {...portfolio} />
      <Section title={t('valueOverTime')}>
        {!quotes.error && <ConnectionBanner results={[closes]} />}
        {history ? (
          <ValueChart history={history} currency={ledger.currency} />
        ) : (
          <Skeleton rows={1} height={size.chart} />
        )}
      </Section>
      <Section title={t('returns')}>
        {history ? <ReturnTiles ledger={ledger} history={history} /> : <Skeleton rows={2} />}
      </Section>
    </>
  );
}
