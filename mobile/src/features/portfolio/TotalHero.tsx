import { useState, type ReactElement } from 'react';
import { HeroCard } from '@/components/ui/HeroCard';
import { Notice } from '@/components/ui/Notice';
import { toneOf } from '@/components/ui/theme';
import { useGo } from '@/hooks/useGo';
import { symbolList } from '@/kits/symbols/symbolList';
import { format } from '@/services/locale';
import { ExplanationSheet } from '@/components/ui/Explanation';
import { explainValue } from './explainTotals';
import { t } from './strings';
import type { ValuedPortfolio } from '@/kits/valuation/useValuation';
import { gainWithRate } from './wording';

function asOfText({ isLoading, asOf }: ValuedPortfolio['quotes']): string | undefined {
  if (isLoading) return t('fetchingPrices');
  return asOf === undefined ? undefined : t('pricesAsOf', { moment: format.moment(asOf) });
}

interface Props extends ValuedPortfolio {
  /** No total is shown yet, since one at cost would pass for the value. */
  awaitingPrices: boolean;
}

export function TotalHero({ ledger, valuation, quotes, awaitingPrices }: Props): ReactElement {
  const go = useGo();
  const [explaining, setExplaining] = useState(false);
  const { currency, holdings, gain } = valuation;
  const unpriced = holdings
    .filter(({ pricing }) => !quotes.isLoading && pricing.status === 'noPrice')
    .map(({ symbol }) => symbol);
  const priced = (text: string): string => (awaitingPrices ? t('awaited') : text);

  return (
    <>
      <HeroCard
        label={t('totalValue')}
        value={priced(format.money(valuation.value, currency))}
        change={{
          text: priced(gainWithRate(gain, ledger.current.deposits, currency)),
          tone: awaitingPrices ? 'quiet' : toneOf(gain),
        }}
        breakdown={t('breakdown', {
          holdings: priced(format.money(valuation.holdingsValue, currency)),
          cash: format.money(valuation.cash, currency),
        })}
        asOf={awaitingPrices ? t('fetchingFirstPrices') : asOfText(quotes)}
        onPress={() => setExplaining(true)}
        actions={[
          { label: t('buy'), icon: 'arrow-down', onPress: () => go.navigate('Order', { side: 'buy' }) },
          holdings.length > 0
            ? { label: t('sell'), icon: 'arrow-up', onPress: () => go.navigate('Order', { side: 'sell' }) }
            : {
                label: t('deposit'),
                icon: 'plus',
                onPress: () => go.navigate('LedgerEntry', { type: 'deposit' }),
              },
        ]}
      />
      {unpriced.length > 0 && (
        <Notice
          kind="warning"
          message={t('noPriceNotice', { count: unpriced.length, symbols: symbolList(unpriced) })}
        />
      )}
      {explaining && (
        <ExplanationSheet {...explainValue(ledger, valuation)} onClose={() => setExplaining(false)} />
      )}
    </>
  );
}
