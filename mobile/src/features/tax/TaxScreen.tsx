import { useMemo, useState, type ReactElement } from 'react';
import { ListScreen } from '@/components/screens/ListScreen';
import { Screen } from '@/components/screens/Screen';
import { Button } from '@/components/ui/Button';
import { Segments } from '@/components/ui/Chips';
import { Notice } from '@/components/ui/Notice';
import { Blank, Skeleton } from '@/components/ui/states';
import { Text } from '@/components/ui/Text';
import { useGo } from '@/hooks/useGo';
import { useToday } from '@/hooks/useToday';
import { shareCsv } from '@/kits/saving/shareCsv';
import { taxCsv } from '@/lib/tax/csv';
import { type LosingLot, losingLots, lossesCsv } from '@/lib/tax/losses';
import type { TaxRow } from '@/lib/tax/rows';
import { taxChoices, taxStatement } from '@/lib/tax/statement';
import { useRecords } from '@/store/records';
import { MarketNotice } from '@/kits/market/MarketNotice';
import { SplitQuestions } from '@/kits/splits/SplitQuestions';
import { useSplitQuestions } from '@/kits/splits/useSplitQuestions';
import { useValuation } from '@/kits/valuation/useValuation';
import { t } from './strings';
import { selectionOf, TaxFilters, type TaxFilter, wholeYear } from './TaxFilters';
import { LossRow, LossTotal, RealizedRow } from './TaxLists';
import { TaxSummary } from './TaxSummary';

const LISTS = (['sells', 'losses'] as const).map((value) => ({ value, label: t(value) }));

export function TaxScreen(): ReactElement {
  const go = useGo();
  const { ledger, valuation, quotes, isLoading } = useValuation();
  const settings = useRecords((records) => records.settings);
  const { currency } = ledger;
  const today = useToday();
  const { years, symbols, firstShown } = taxChoices(ledger, today);
  const [filter, setFilter] = useState<TaxFilter>({
    by: 'year',
    ...wholeYear(firstShown),
    symbol: null,
    includeBeforeReset: false,
  });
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
  const sold = new Set(rows.map(({ txId }) => txId));
  const splits = useSplitQuestions({ held: symbols, allPeriods: true });
  const doubted = new Set(splits.questions.flatMap(({ sales }) => sales).filter((id) => sold.has(id)));
  const questions = splits.questions.filter(
    ({ symbol, period, sales }) =>
      sales.some((id) => doubted.has(id)) ||
      (list === 'losses' &&
        period === ledger.current.index &&
        holdings.some((held) => held.symbol === symbol)),
  );
  const awaitsPrices = splits.isLoading || (list === 'losses' && isLoading);
  const lots =
    list === 'losses' && !awaitsPrices
      ? losingLots(holdings, { currency, today, longTermDays: settings.longTermDays })
      : [];
  const items =
    list === 'losses' || awaitsPrices ? lots : rows.filter(({ txId }) => !doubted.has(txId)).reverse();

  function exportList(): Promise<void> {
    const nameOf = (...parts: string[]): string => [...parts, filter.symbol ?? []].flat().join('-');
    if (list === 'losses')
      return shareCsv(nameOf('unrealized-losses', today), () => lossesCsv(lots, currency));
    const period = filter.by === 'year' ? filter.year : `${filter.from}-to-${filter.to}`;
    return shareCsv(nameOf('tax', period), () => taxCsv(rows, currency));
  }

  if (symbols.length === 0) {
    const trade = { label: t('trade'), onPress: () => go.navigate('Order') };
    return (
      <Screen title={t('title')}>
        <Blank icon="calculator" title={t('emptyTitle')} message={t('emptyMessage')} action={trade} />
      </Screen>
    );
  }

  return (
    <ListScreen<TaxRow | LosingLot>
      narrow
      title={t('title')}
      header={
        <>
          <TaxFilters filter={filter} years={years} symbols={symbols} onChange={change} />
          <SplitQuestions questions={questions} />
          {rows.some(({ symbol }) => splits.unchecked.includes(symbol)) && (
            <Notice kind="warning" message={t('splitsUnchecked')} />
          )}
          {selection && statement && !splits.isLoading && doubted.size === 0 && (
            <TaxSummary
              statement={statement}
              selection={selection}
              onIncludeBeforeReset={(includeBeforeReset) => change({ includeBeforeReset })}
            />
          )}
          <Segments label={t('list')} options={LISTS} value={list} onChange={setList} />
          {list === 'losses' && <MarketNotice results={[quotes]} />}
          {list === 'losses' && !isLoading && (
            <LossTotal lots={lots} holdings={holdings} currency={currency} />
          )}
        </>
      }
      items={items}
      keyOf={(item) => ('txId' in item ? `${item.txId} ${item.term}` : item.openTxId)}
      renderItem={(item) =>
        'txId' in item ? (
          <RealizedRow row={item} currency={currency} />
        ) : (
          <LossRow lot={item} currency={currency} />
        )
      }
      empty={
        awaitsPrices ? (
          <Skeleton />
        ) : (
          <Text tone="quiet" align="center">
            {t(questions.length > 0 ? 'awaitsAnswer' : list === 'sells' ? 'noSells' : 'noLosses')}
          </Text>
        )
      }
      footer={
        <Button
          icon="share-square-o"
          label={t('export')}
          disabled={items.length === 0 || (list === 'sells' && doubted.size > 0)}
          onPress={exportList}
        />
      }
    />
  );
}
