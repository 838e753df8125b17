import type { ReactElement } from 'react';
import type { Action } from '@/components/ui/Button';
import { Card, Section } from '@/components/ui/Card';
import { Facts } from '@/components/ui/Facts';
import { HeroCard } from '@/components/ui/HeroCard';
import { Notice } from '@/components/ui/Notice';
import { toneOf } from '@/components/ui/theme';
import { MarketNotice } from '@/kits/market/MarketNotice';
import { useGo } from '@/hooks/useGo';
import { periodText } from '@/kits/results/periodText';
import type { Holding, Valuation } from '@/lib/ledger';
import { roundedWeights } from '@/lib/ledger/holdingOrder';
import { gainFraction, type SymbolResult } from '@/lib/ledger/results';
import { sum } from '@/lib/money';
import { format } from '@/services/locale';
import { addUp, gainFact, otherResults, realizedNote } from './explainTotals';
import { positionText } from './positionStrings';
import { t } from './strings';
import type { ValuedPortfolio } from '@/kits/valuation/useValuation';
import { averageText, gainText, gainWithRate, markOf, rateText, sharesText, weightText } from './wording';

function useTradeActions(symbol: string): { buy: Action; sell: Action } {
  const go = useGo();
  return {
    buy: {
      label: t('buy'),
      icon: 'arrow-down',
      onPress: () => go.navigate('Order', { symbol, side: 'buy' }),
    },
    sell: {
      label: t('sell'),
      icon: 'arrow-up',
      onPress: () => go.navigate('Order', { symbol, side: 'sell' }),
    },
  };
}

export function OpenSummary({
  holding,
  portfolio,
}: {
  holding: Holding;
  portfolio: ValuedPortfolio;
}): ReactElement {
  const { valuation, quotes } = portfolio;
  const { currency } = valuation;
  const { symbol, qty, cost, value, unrealizedPnL, pricing } = holding;
  const { buy, sell } = useTradeActions(symbol);
  const shares = sharesText(qty);
  const priced =
    pricing.status === 'priced'
      ? {
          change: { text: gainWithRate(unrealizedPnL, cost, currency), tone: toneOf(unrealizedPnL) },
          breakdown: positionText('sharesAt', { shares, price: format.price(pricing.price, currency) }),
          asOf: t('pricesAsOf', { moment: format.moment(pricing.asOf) }),
        }
      : { breakdown: positionText('sharesAtCost', { shares, mark: markOf(pricing)! }) };
  return (
    <>
      <MarketNotice results={[quotes]} />
      <HeroCard
        label={quotes.data.get(symbol)?.name ?? symbol}
        value={format.money(value, currency)}
        actions={[buy, sell]}
        {...priced}
      />
      {pricing.status === 'noPrice' && !quotes.isLoading && (
        <Notice
          kind="warning"
          message={
            pricing.currency
              ? positionText('otherCurrency', { symbol, currency, quoted: pricing.currency })
              : positionText('noQuote', { symbol })
          }
        />
      )}
    </>
  );
}

export function PositionFacts({
  holding,
  valuation,
}: {
  holding: Holding;
  valuation: Valuation;
}): ReactElement {
  const { currency } = valuation;
  const { symbol, qty, cost, averageCost } = holding;
  const facts = [
    { label: positionText('quantity'), value: format.quantity(qty) },
    { label: positionText('averageCost'), value: averageText(averageCost, currency) },
    { label: positionText('cost'), value: format.money(cost, currency) },
    { label: positionText('weight'), value: weightText(roundedWeights(valuation).bySymbol.get(symbol)!) },
  ];
  return (
    <Section title={positionText('position')}>
      <Card>
        <Facts facts={facts} />
      </Card>
    </Section>
  );
}

interface ResultProps {
  result: SymbolResult;
  currency: string;
}

export function ClosedSummary({ result, currency }: ResultProps): ReactElement {
  const { buy } = useTradeActions(result.symbol);
  return (
    <HeroCard
      label={positionText('closedLabel')}
      value={gainText(result.realizedPnL, currency)}
      breakdown={periodText({ from: result.firstDate, to: result.lastTradeDate ?? result.firstDate })}
      actions={[buy]}
    />
  );
}

export function ResultsSoFar({
  result,
  holding,
  currency,
}: ResultProps & { holding?: Holding }): ReactElement {
  const parts = [
    ...(holding ? [{ label: t('unrealized'), amount: holding.unrealizedPnL }] : []),
    {
      label: t('realized'),
      amount: result.realizedPnL,
      note: result.sells > 0 ? realizedNote(result, currency) : undefined,
    },
    { label: t('dividends'), amount: result.dividends },
    ...otherResults(result),
  ];
  const amount = sum(parts.map((part) => part.amount));
  const bought = result.costSold.plus(holding?.cost ?? 0);
  const rate = gainFraction(amount, bought);
  const fees = format.money(result.buyFees.plus(result.sellFees), currency);
  const note =
    rate === null
      ? undefined
      : positionText('returnNote', { percent: rateText(rate), bought: format.money(bought, currency), fees });
  const total = { label: positionText('totalResult'), amount, note };
  return (
    <Section title={positionText('results')}>
      <Card>
        <Facts facts={addUp(parts, total, currency, gainFact)} />
      </Card>
    </Section>
  );
}
