import { useIsFocused } from '@react-navigation/native';
import { useDeferredValue, useState, type ReactElement } from 'react';
import { Screen } from '@/components/screens/Screen';
import type { Action } from '@/components/ui/Button';
import { Blank } from '@/components/ui/states';
import { MarketNotice } from '@/kits/market/MarketNotice';
import { useAfterFirstPaint } from '@/hooks/useAfterFirstPaint';
import { useGo } from '@/hooks/useGo';
import type { Ledger } from '@/lib/ledger';
import { useInExample } from '@/services/example';
import { format } from '@/services/locale';
import { AddMenu } from '@/kits/ledgerChange/AddMenu';
import { AddressNote } from './AddressNote';
import { ChartSkeleton, type PortfolioCharts } from './charts';
import { PortfolioDetails } from './PortfolioDetails';
import { RecordLinks } from './RecordLinks';
import { t } from './strings';
import { TotalHero } from './TotalHero';
import { useValuation, type ValuedPortfolio } from '@/kits/valuation/useValuation';

export function PortfolioScreen({ charts }: { charts: PortfolioCharts }): ReactElement {
  const go = useGo();
  const portfolio = useValuation();
  const { ledger, quotes, pricings } = portfolio;
  const [adding, setAdding] = useState(false);
  const canRefresh = pricings.size > 0;
  const isEmpty = (ledger.rows.at(-1)?.tx.type ?? 'reset') === 'reset';
  return (
    <Screen
      title={t('title')}
      actions={[
        ...(canRefresh
          ? [
              {
                label: t('refresh'),
                icon: 'refresh',
                onPress: quotes.retry,
                disabled: quotes.isFetching,
              } as const,
            ]
          : []),
        { label: t('history'), icon: 'history', onPress: () => go.navigate('History') },
      ]}
      refresh={{ busy: false, onRefresh: quotes.retry }}
      headerAdd={{ label: t('add'), onPress: () => setAdding(true) }}
    >
      {isEmpty ? <Start ledger={ledger} /> : <Overview portfolio={portfolio} charts={charts} />}
      {ledger.rows.length > 0 ? <RecordLinks ledger={ledger} /> : <AddressNote />}
      {adding && <AddMenu onClose={() => setAdding(false)} />}
    </Screen>
  );
}

function Start({ ledger }: { ledger: Ledger }): ReactElement {
  const go = useGo();
  const resetOn = ledger.rows.at(-1)?.tx.date;
  const explore: Action = {
    label: t('exploreExample'),
    icon: 'eye',
    onPress: () => go.navigate('Example'),
  };
  return (
    <Blank
      icon="briefcase"
      title={t(resetOn ? 'afterResetTitle' : 'emptyTitle')}
      message={resetOn ? t('afterResetMessage', { date: format.day(resetOn) }) : t('emptyMessage')}
      action={{
        label: t('depositStarting'),
        icon: 'plus',
        onPress: () => go.navigate('LedgerEntry', { type: 'deposit' }),
      }}
      others={[
        { label: t('importStatement'), icon: 'upload', onPress: () => go.navigate('LedgerImport') },
        ...(useInExample() ? [] : [explore]),
      ]}
    />
  );
}

function Overview({
  portfolio,
  charts,
}: {
  portfolio: ValuedPortfolio;
  charts: PortfolioCharts;
}): ReactElement {
  // What is below the total reads the whole ledger. It waits for it, and rests while out of sight.
  const painted = useAfterFirstPaint(!portfolio.quotes.isLoading);
  const inSight = useIsFocused() && painted;
  const [lastSeen, setLastSeen] = useState<ValuedPortfolio>();
  if (inSight && lastSeen !== portfolio) setLastSeen(portfolio);
  const details = useDeferredValue(lastSeen);
  const awaitingPrices = portfolio.quotes.isLoading && !painted;
  return (
    <>
      <MarketNotice results={[portfolio.quotes]} />
      <TotalHero {...portfolio} awaitingPrices={awaitingPrices} />
      {details ? <PortfolioDetails portfolio={details} charts={charts} /> : <ChartSkeleton />}
    </>
  );
}
