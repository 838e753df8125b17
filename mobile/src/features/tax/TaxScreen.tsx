import { useMemo, useState, type ReactElement } from 'react';
import { ListScreen } from '@/components/screens/ListScreen';
import { Screen } from '@/components/screens/Screen';
import { Button } from '@/components/ui/Button';
import { Segments } from '@/components/ui/Chips';
import { Blank, Skeleton } from '@/components/ui/states';
import { Text } from '@/components/ui/Text';
import { showToast } from '@/components/ui/toast';
import { useGo } from '@/hooks/useGo';
import { useToday } from '@/hooks/useToday';
import type { Holding } from '@/lib/ledger';
import { taxCsv } from '@/lib/tax/csv';
import type { TaxRow } from '@/lib/tax/rows';
import { holdingsAtLoss, taxChoices, taxStatement } from '@/lib/tax/statement';
import { today } from '@/services/clock';
import { shareTextFile } from '@/services/files';
import { useRecords } from '@/store/records';
import { MarketNotice } from '@/kits/market/MarketNotice';
import { useValuation } from '@/kits/valuation/useValuation';
import { t } from './strings';
import { selectionOf, TaxFilters, type TaxFilter } from './TaxFilters';
import { LossRow, LossTotal, RealizedRow } from './TaxLists';
import { TaxSummary } from './TaxSummary';

const LISTS = (['sells', 'losses'] as const).map((value) => ({ value, label: t(value) }));

function startingFilter(year: string): TaxFilter {
  return { by: 'year', year, from: `${year}-01-01`, to: today(), symbol: null, includeBeforeReset: false };
}

async function exportRows(rows: readonly TaxRow[], filter: TaxFilter, currency: string): Promise<void> {
  const period = filter.by === 'year' ? filter.year : `${filter.from}-to-${filter.to}`;
  const name = `${['tax', period, filter.symbol].filter(Boolean).join('-')}.csv`;
  try {
    await shareTextFile({ name, mimeType: 'text/csv', text: taxCsv(rows, currency) });
  } catch {
    showToast({ message: t('notExported'), important: true });
  }
}

export function TaxScreen(): ReactElement {
  const go = useGo();
  const { ledger, valuation, quotes, isLoading } = useValuation();
  const settings = useRecords((records) => records.settings);
  const { currency } = ledger;
  const { years, symbols, firstShown } = taxChoices(ledger, useToday());
  const [filter, setFilter] = useState(() => startingFilter(firstShown));
  const [list, setList] = useState<'sells' | 'losses'>('sells');
  const change = (part: Partial<TaxFilter>): void => setFilter((before) => ({ ...before, ...part }));

  const selection = useMemo(() => selectionOf(filter), [filter]);
  const statement = useMemo(
    () => selection && taxStatement(ledger, selection, settings),
    [ledger, selection, settings],
  );
  const rows = statement?.rows ?? [];
  const holdings = valuation.holdings.filter(
    ({ symbol }) => filter.symbol === null || symbol === filter.symbol,
  );
  const awaitsPrices = list === 'losses' && isLoading;

  if (symbols.length === 0) {
    const trade = { label: t('trade'), onPress: () => go.navigate('Order') };
    return (
      <Screen title={t('title')}>
        <Blank icon="calculator" title={t('emptyTitle')} message={t('emptyMessage')} action={trade} />
      </Screen>
    );
  }

  return (
    <ListScreen<TaxRow | Holding>
      narrow
      title={t('title')}
      header={
        <>
          <TaxFilters filter={filter} years={years} symbols={symbols} onChange={change} />
          {selection && statement && (
            <TaxSummary
              statement={statement}
              selection={selection}
              onIncludeBeforeReset={(includeBeforeReset) => change({ includeBeforeReset })}
            />
          )}
          <Segments label={t('list')} options={LISTS} value={list} onChange={setList} />
          {list === 'losses' && <MarketNotice results={[quotes]} />}
          {list === 'losses' && !isLoading && <LossTotal holdings={holdings} currency={currency} />}
        </>
      }
      items={list === 'sells' ? [...rows].reverse() : awaitsPrices ? [] : holdingsAtLoss(holdings)}
      keyOf={(item) => ('txId' in item ? `${item.txId} ${item.term}` : item.symbol)}
      renderItem={(item) =>
        'txId' in item ? (
          <RealizedRow row={item} currency={currency} />
        ) : (
          <LossRow holding={item} currency={currency} />
        )
      }
      empty={
        awaitsPrices ? (
          <Skeleton />
        ) : (
          <Text tone="quiet" align="center">
            {t(list === 'sells' ? 'noSells' : 'noLosses')}
          </Text>
        )
      }
      footer={
        <Button
          icon="share-square-o"
          label={t('export')}
          disabled={rows.length === 0}
          onPress={() => exportRows(rows, filter, currency)}
        />
      }
    />
  );
}
