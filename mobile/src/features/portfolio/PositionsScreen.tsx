import { useState, type ReactElement } from 'react';
import { z } from 'zod';
import { ListScreen } from '@/components/screens/ListScreen';
import { Chip, Segments } from '@/components/ui/Chips';
import { Inline } from '@/components/ui/layout';
import { ListRow } from '@/components/ui/ListRow';
import { Blank } from '@/components/ui/states';
import { toneOf } from '@/components/ui/theme';
import { MarketNotice } from '@/kits/market/MarketNotice';
import { periodText } from '@/kits/results/periodText';
import { SplitQuestions } from '@/kits/splits/SplitQuestions';
import { useSplitQuestions } from '@/kits/splits/useSplitQuestions';
import { useGo } from '@/hooks/useGo';
import type { Holding } from '@/lib/ledger';
import { HOLDING_ORDERS, orderHoldings, roundedWeights } from '@/lib/ledger/holdingOrder';
import { closedPositions, gainFraction, type SymbolResult } from '@/lib/ledger/results';
import { format } from '@/services/locale';
import { definePreference } from '@/store/preferences';
import { AllocationRing } from './AllocationRing';
import { HoldingCard, trendIcon } from './HoldingCard';
import { positionText } from './positionStrings';
import { t } from './strings';
import { useValuation } from '@/kits/valuation/useValuation';
import { gainText, rateText } from './wording';

const sortSchema = z.object({ order: z.enum(HOLDING_ORDERS), reversed: z.boolean() });
const holdingSort = definePreference<z.infer<typeof sortSchema>>('holdingSort', sortSchema, {
  order: 'value',
  reversed: false,
});

export function PositionsScreen(): ReactElement {
  const go = useGo();
  const { ledger, valuation, quotes } = useValuation();
  const { order, reversed } = holdingSort.useValue();
  const [showing, setShowing] = useState<'open' | 'closed'>('open');
  const { holdings, currency } = valuation;
  const closed = closedPositions(ledger);
  const weights = roundedWeights(valuation).bySymbol;
  const isOpen = showing === 'open';
  const { questions } = useSplitQuestions({ held: (isOpen ? holdings : closed).map(({ symbol }) => symbol) });

  const header = (
    <>
      <Segments
        label={positionText('show')}
        value={showing}
        onChange={setShowing}
        options={[
          { value: 'open', label: positionText('open', { count: holdings.length }) },
          { value: 'closed', label: positionText('closed', { count: closed.length }) },
        ]}
      />
      <SplitQuestions questions={questions} />
      {isOpen && holdings.length > 0 && (
        <>
          <MarketNotice results={[quotes]} />
          <AllocationRing valuation={valuation} />
          <SortChips />
        </>
      )}
    </>
  );
  const empty = isOpen ? (
    <Blank
      icon="pie-chart"
      title={t('noHoldingsTitle')}
      message={t('noHoldingsMessage')}
      action={{ label: t('recordBuy'), onPress: () => go.navigate('Order', { side: 'buy' }) }}
    />
  ) : (
    <Blank
      icon="archive"
      title={positionText('noClosedTitle')}
      message={positionText('noClosedMessage')}
      action={{ label: positionText('showOpen'), onPress: () => setShowing('open') }}
    />
  );
  return (
    <ListScreen<Holding | SymbolResult>
      title={t('holdings')}
      narrow
      header={header}
      empty={empty}
      items={isOpen ? orderHoldings(holdings, order, reversed) : closed}
      keyOf={(item) => item.symbol}
      renderItem={(item) =>
        'lots' in item ? (
          <HoldingCard
            holding={item}
            weight={weights.get(item.symbol)!}
            currency={currency}
            awaitingPrice={quotes.isLoading}
          />
        ) : (
          <ClosedCard
            result={item}
            currency={currency}
            inDoubt={questions.some(({ symbol }) => symbol === item.symbol)}
          />
        )
      }
    />
  );
}

/** Pressing the chosen order again reverses it. */
function SortChips(): ReactElement {
  const current = holdingSort.useValue();
  const ascending = current.reversed !== (current.order === 'symbol');
  const arrow = ascending ? 'sort-amount-asc' : 'sort-amount-desc';
  return (
    <Inline wrap role="radiogroup" aria-label={positionText('sortBy')}>
      {HOLDING_ORDERS.map((order) => {
        const chosen = order === current.order;
        return (
          <Chip
            key={order}
            role="radio"
            label={positionText(order)}
            icon={chosen ? arrow : undefined}
            chosen={chosen}
            onPress={() => holdingSort.set({ order, reversed: chosen && !current.reversed })}
          />
        );
      })}
    </Inline>
  );
}

function ClosedCard(props: { result: SymbolResult; currency: string; inDoubt: boolean }): ReactElement {
  const { result, currency, inDoubt } = props;
  const go = useGo();
  const { symbol, firstDate, lastTradeDate, realizedPnL, costSold, dividends } = result;
  const lines = [periodText({ from: firstDate, to: lastTradeDate! })];
  if (!dividends.isZero())
    lines.push(positionText('plusDividends', { amount: format.money(dividends, currency) }));
  const gain = {
    icon: trendIcon(realizedPnL),
    iconTone: toneOf(realizedPnL),
    value: gainText(realizedPnL, currency),
    valueTone: toneOf(realizedPnL),
    subvalue: rateText(gainFraction(realizedPnL, costSold)),
  };
  return (
    <ListRow
      symbol
      title={symbol}
      detail={lines.join('\n')}
      detailLines={4}
      {...(inDoubt ? { icon: 'question', iconTone: 'warning', subvalue: t('checkSplit') } : gain)}
      onPress={() => go.navigate('Holding', { symbol })}
    />
  );
}
