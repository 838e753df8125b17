import { isDay } from '@stock-research/market/day';
import { useState, type ReactElement } from 'react';
import { DateBox } from '@/components/form/DateBox';
import { Chip, Chips, Segments } from '@/components/ui/Chips';
import { Inline, Stack } from '@/components/ui/layout';
import { Sheet } from '@/components/ui/Sheet';
import { yearSpan } from '@/lib/calendar';
import type { TaxSelection } from '@/lib/tax/statement';
import { t } from './strings';

export interface TaxFilter extends TaxSelection {
  by: 'year' | 'range';
  year: string;
}

/** Choosing a year sets the range too, so that "Date range" starts from what was showing. */
export function wholeYear(year: string): Pick<TaxFilter, 'year' | 'from' | 'to'> {
  return { year, ...yearSpan(year) };
}

/** Null while a range is incomplete or runs backwards. */
export function selectionOf(filter: TaxFilter): TaxSelection | null {
  const { by, year, from, to } = filter;
  if (by === 'year') return { ...filter, ...wholeYear(year) };
  return isDay(from) && isDay(to) && from <= to ? filter : null;
}

interface Props {
  filter: TaxFilter;
  years: readonly string[];
  symbols: readonly string[];
  onChange: (change: Partial<TaxFilter>) => void;
}

const PERIODS = (['year', 'range'] as const).map((value) => ({ value, label: t(value) }));
const asOption = (value: string): { value: string; label: string } => ({ value, label: value });

export function TaxFilters({ filter, years, symbols, onChange }: Props): ReactElement {
  const [choosingAsset, setChoosingAsset] = useState(false);
  const { by, year, from, to, symbol } = filter;
  const dateError = (day: string): string | undefined => (isDay(day) ? undefined : t('incompleteRange'));
  return (
    <Stack gap="sm">
      <Segments
        label={t('period')}
        options={PERIODS}
        value={by}
        onChange={(value) => onChange({ by: value })}
      />
      {by === 'year' ? (
        <Chips
          oneLine
          label={t('year')}
          options={years.map(asOption)}
          value={year}
          onChange={(value) => onChange(wholeYear(value))}
        />
      ) : (
        <Inline top>
          <DateBox
            grow
            label={t('from')}
            value={from}
            error={dateError(from)}
            onChange={(day) => onChange({ from: day })}
          />
          <DateBox
            grow
            label={t('to')}
            value={to}
            error={dateError(to) ?? (to < from ? t('backwardRange') : undefined)}
            onChange={(day) => onChange({ to: day })}
          />
        </Inline>
      )}
      <Inline>
        <Chip
          icon="filter"
          label={symbol === null ? t('allAssets') : t('chooseAsset', { asset: symbol })}
          chosen={symbol !== null}
          onPress={() => setChoosingAsset(true)}
        />
      </Inline>
      {choosingAsset && (
        <Sheet title={t('asset')} onClose={() => setChoosingAsset(false)}>
          <Chips<string | null>
            label={t('asset')}
            options={[{ value: null, label: t('allAssets') }, ...symbols.map(asOption)]}
            value={symbol}
            onChange={(value) => {
              onChange({ symbol: value });
              setChoosingAsset(false);
            }}
          />
        </Sheet>
      )}
    </Stack>
  );
}
