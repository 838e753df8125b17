import { useState, type ReactElement } from 'react';
import { Toggle } from '@/components/form/Toggle';
import { Section } from '@/components/ui/Card';
import { FigureTile, TileGrid } from '@/components/ui/FigureTile';
import { HeroCard } from '@/components/ui/HeroCard';
import { Notice } from '@/components/ui/Notice';
import { Table } from '@/components/ui/Table';
import { toneOf, usePalette } from '@/components/ui/theme';
import type { Decimal } from '@/lib/money';
import type { TaxSelection, TaxStatement } from '@/lib/tax/statement';
import { format } from '@/services/locale';
import { useRecords } from '@/store/records';
import { TaxRatesSheet } from '@/kits/taxRates/TaxRatesSheet';
import { t } from './strings';

interface Props {
  statement: TaxStatement;
  selection: TaxSelection;
  onIncludeBeforeReset: (include: boolean) => void;
}

export function TaxSummary({ statement, selection, onIncludeBeforeReset }: Props): ReactElement {
  const [editingRates, setEditingRates] = useState(false);
  const [, , , orange] = usePalette().series;
  const settings = useRecords((records) => records.settings);
  const { short, long, estimate, buyFees, sellFees, charges, taxPaid, years, sellsBeforeReset } = statement;
  const { symbol, includeBeforeReset } = selection;
  const money = (amount: Decimal): string => format.money(amount, settings.baseCurrency);
  const gain = (amount: Decimal): string => format.money(amount, settings.baseCurrency, { signed: true });
  const rate = (pct: string): string => `${format.quantity(pct)}%`;
  const net = short.plus(long);

  return (
    <>
      {(sellsBeforeReset > 0 || includeBeforeReset) && (
        <Toggle
          label={t('includeEarlier')}
          detail={t(includeBeforeReset ? 'earlierIncluded' : 'earlierLeftOut', { count: sellsBeforeReset })}
          value={includeBeforeReset}
          onChange={onIncludeBeforeReset}
        />
      )}
      <HeroCard
        label={symbol === null ? t('estimate') : t('estimateFor', { symbol })}
        value={money(estimate)}
        change={{ text: t('net', { amount: gain(net) }), tone: toneOf(net) }}
        breakdown={t('rates', { short: rate(settings.taxRateShortPct), long: rate(settings.taxRateLongPct) })}
      />
      <TileGrid>
        {(['short', 'long'] as const).map((term) => (
          <FigureTile
            key={term}
            icon={term === 'short' ? 'hourglass-start' : 'hourglass-end'}
            label={t(term)}
            value={gain(statement[term])}
            tone={toneOf(statement[term])}
            detail={t(`${term}Detail`, { count: settings.longTermDays })}
          />
        ))}
        <FigureTile
          icon="ticket"
          color={orange}
          label={t('fees')}
          value={money(buyFees.plus(sellFees))}
          detail={t('feesDetail', { buys: money(buyFees), sells: money(sellFees) })}
        />
        {!charges.isZero() && (
          <FigureTile
            icon="ticket"
            color={orange}
            label={t('charges')}
            value={money(charges)}
            detail={t('chargesDetail')}
          />
        )}
        {!taxPaid.isZero() && (
          <FigureTile
            icon="percent"
            color={orange}
            label={t('taxPaid')}
            value={money(taxPaid)}
            detail={t('taxPaidDetail')}
          />
        )}
      </TileGrid>
      <Notice
        message={t('notAdvice')}
        actions={[{ label: t('changeRates'), onPress: () => setEditingRates(true) }]}
      />
      {editingRates && <TaxRatesSheet settings={settings} onClose={() => setEditingRates(false)} />}
      {years.length > 1 && (
        <Section title={t('byYear')}>
          <Table
            label={t('byYear')}
            columns={[t('year'), t('short'), t('long'), t('estimateColumn')]}
            lines={years.map((row) => ({
              cells: [row.year, gain(row.short), gain(row.long), money(row.estimate)],
            }))}
          />
        </Section>
      )}
    </>
  );
}
