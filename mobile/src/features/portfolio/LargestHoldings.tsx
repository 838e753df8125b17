import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Section } from '@/components/ui/Card';
import { Inline, Stack } from '@/components/ui/layout';
import { ListRow } from '@/components/ui/ListRow';
import { size } from '@/constants/tokens';
import { useGo } from '@/hooks/useGo';
import { roundedWeights } from '@/lib/ledger/holdingOrder';
import { HoldingCard } from './HoldingCard';
import { t } from './strings';
import type { ValuedPortfolio } from '@/kits/valuation/useValuation';

const HOLDINGS_SHOWN = 5;

export function LargestHoldings({
  valuation,
  quotes,
  ring,
}: ValuedPortfolio & { ring: ReactElement }): ReactElement {
  const go = useGo();
  const { holdings, currency } = valuation;
  const weights = roundedWeights(valuation).bySymbol;
  const label = holdings.length > HOLDINGS_SHOWN ? t('seeAllCount', { count: holdings.length }) : t('seeAll');
  const cards = holdings
    .slice(0, HOLDINGS_SHOWN)
    .map((holding) => (
      <HoldingCard
        key={holding.symbol}
        holding={holding}
        weight={weights.get(holding.symbol)!}
        currency={currency}
        awaitingPrice={quotes.isLoading}
      />
    ));
  return (
    <Section title={t('holdings')} action={{ label, onPress: () => go.navigate('Holdings') }}>
      {holdings.length > 0 ? (
        <Inline wrap top>
          <Stack gap="sm" style={styles.column}>
            {cards}
          </Stack>
          <Stack style={styles.column}>{ring}</Stack>
        </Inline>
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

// Side by side where there is room for both.
const styles = StyleSheet.create({ column: { flexGrow: 1, flexShrink: 1, flexBasis: size.form / 2 } });
