import type { ReactElement } from 'react';
import { Section } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { useGo } from '@/hooks/useGo';
import { shownWeights } from '@/lib/ledger/holdingOrder';
import { AllocationRing } from './AllocationRing';
import { HoldingCard } from './HoldingCard';
import { t } from './strings';
import type { ValuedPortfolio } from './useValuation';

const HOLDINGS_SHOWN = 5;

export function LargestHoldings({ valuation, quotes }: ValuedPortfolio): ReactElement {
  const go = useGo();
  const { holdings, currency } = valuation;
  const weights = shownWeights(valuation).bySymbol;
  const label = holdings.length > HOLDINGS_SHOWN ? t('seeAllCount', { count: holdings.length }) : t('seeAll');
  return (
    <Section title={t('holdings')} action={{ label, onPress: () => go.navigate('Holdings') }}>
      {holdings.slice(0, HOLDINGS_SHOWN).map((holding) => (
        <HoldingCard
          key={holding.symbol}
          holding={holding}
          weight={weights.get(holding.symbol)!}
          currency={currency}
          awaitingPrice={quotes.isLoading}
        />
      ))}
      {holdings.length > 0 ? (
        <AllocationRing valuation={valuation} />
      ) : (
        <ListRow
          icon="pie-chart"
          title={t('recordBuy')}
          detail={t('noHoldingsMessage')}
          onPress={() => go.navigate('Order', { side: 'buy' })}
        />
      )}
    </Section>
  );
}
