import { useState, type ReactElement } from 'react';
import { Screen } from '@/components/screens/Screen';
import { Segments } from '@/components/ui/Chips';
import { Skeleton } from '@/components/ui/states';
import type { ScreenProps } from '@/constants/routes';
import { size } from '@/constants/tokens';
import { useQuotes } from '@/hooks/queries/quotes';
import { MarketPage } from '@/kits/market/MarketPage';
import { ToldSplits } from '@/kits/splits/ToldSplits';
import { AnalystsTab } from './AnalystsTab';
import { FundamentalsTab } from './FundamentalsTab';
import { MissingStock } from './MissingStock';
import { NewsTab } from './NewsTab';
import { OptionsTab } from './OptionsTab';
import { PriceChart } from './PriceChart';
import { QuoteHeader } from './QuoteHeader';
import { t } from './strings';

const TABS = { news: NewsTab, fundamentals: FundamentalsTab, analysts: AnalystsTab, options: OptionsTab };
type TabName = keyof typeof TABS;
const TAB_OPTIONS = (Object.keys(TABS) as TabName[]).map((value) => ({ value, label: t(value) }));

export function StockScreen({ route }: ScreenProps<'Stock'>): ReactElement {
  const { symbol } = route.params;
  const quotes = useQuotes([symbol]);
  const quote = quotes.data.get(symbol);
  const [tab, setTab] = useState<TabName>('news');
  const Tab = TABS[tab];

  function content(): ReactElement | null {
    if (quote) {
      return (
        <>
          <QuoteHeader saved={quotes.error !== null} quote={quote} />
          <PriceChart quote={quote} />
          <ToldSplits symbol={symbol} />
          <Segments label={t('details')} options={TAB_OPTIONS} value={tab} onChange={setTab} />
          <Tab key={symbol} quote={quote} />
        </>
      );
    }
    if (quotes.isLoading) return <Skeleton rows={2} height={size.chart} />;
    return quotes.error ? null : <MissingStock symbol={symbol} onRetry={quotes.retry} />;
  }

  return (
    <Screen title={symbol} narrow>
      <MarketPage main={quotes}>{content()}</MarketPage>
    </Screen>
  );
}
