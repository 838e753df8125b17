import { MAX_SEARCH_LENGTH } from '@stock-research/market/schemas';
import { useState, type ReactElement } from 'react';
import { SearchBox } from '@/components/form/TextBox';
import { ListScreen } from '@/components/screens/ListScreen';
import { IconButton } from '@/components/ui/Button';
import { Skeleton } from '@/components/ui/states';
import { Text } from '@/components/ui/Text';
import { useQuotes } from '@/hooks/queries/quotes';
import { useSymbolSearch } from '@/hooks/queries/search';
import { useGo } from '@/hooks/useGo';
import { format } from '@/services/locale';
import { MarketNotice } from '@/kits/market/MarketNotice';
import { NoMatches, Welcome } from './emptyStates';
import { QuoteRow, type Listed } from './QuoteRow';
import { t } from './strings';
import { useActiveWatchlist } from './watchlists/activeWatchlist';
import { AddSymbolSheet } from './watchlists/AddSymbolSheet';
import { NoSymbols } from './watchlists/emptyStates';
import { WatchlistChips } from './watchlists/WatchlistChips';

export function ResearchScreen(): ReactElement {
  const go = useGo();
  const [text, setText] = useState('');
  const [adding, setAdding] = useState(false);
  const { watchlist, rows: watched } = useActiveWatchlist();
  const search = useSymbolSearch(text);
  const searching = text.trim() !== '';
  const rows: readonly Listed[] = searching ? (search.data ?? []) : watched;
  const quotes = useQuotes(rows.map(({ symbol }) => symbol));
  const times = [...quotes.data.values()].map(({ asOf }) => Date.parse(asOf));
  const newest = times.length > 0 ? Math.max(...times) : undefined;

  function blank(): ReactElement | undefined {
    if (!searching)
      return watchlist ? <NoSymbols onAdd={() => setAdding(true)} /> : <Welcome onSearch={setText} />;
    if (search.error) return undefined;
    return search.data ? <NoMatches text={text.trim()} onSearch={setText} /> : <Skeleton />;
  }

  const header = (
    <>
      <SearchBox
        label={t('search')}
        placeholder={t('searchPlaceholder')}
        value={text}
        onChangeText={setText}
        maxLength={MAX_SEARCH_LENGTH}
        autoCapitalize="none"
        autoComplete="off"
        returnKeyType="search"
        trailing={
          text !== '' && (
            <IconButton
              icon="times-circle"
              tone="quiet"
              label={t('clearSearch')}
              onPress={() => setText('')}
            />
          )
        }
      />
      <MarketNotice results={[search, { ...quotes, asOf: newest }]} />
      {!searching && <WatchlistChips />}
      {newest !== undefined && !quotes.error && (
        <Text variant="caption" tone="quiet">
          {t('asOf', { time: format.moment(newest) })}
        </Text>
      )}
    </>
  );

  return (
    <>
      <ListScreen
        title={t('title')}
        narrow
        actions={[
          { icon: 'calendar', label: t('calendars'), onPress: () => go.navigate('Calendars') },
          { icon: 'graduation-cap', label: t('learn'), onPress: () => go.navigate('Learn') },
        ]}
        header={header}
        items={rows}
        keyOf={({ symbol }) => symbol}
        renderItem={({ symbol, name, favorite }) => (
          <QuoteRow
            {...{ symbol, name, favorite, newest }}
            quote={quotes.data.get(symbol)}
            loading={quotes.isLoading}
          />
        )}
        empty={blank()}
      />
      {adding && watchlist && <AddSymbolSheet watchlist={watchlist} onClose={() => setAdding(false)} />}
    </>
  );
}
