import type { Fundamental, Quote } from '@stock-research/market/schemas';
import type { ReactElement } from 'react';
import { Card } from '@/components/ui/Card';
import { Facts } from '@/components/ui/Facts';
import { useCompanyFigures } from '@/hooks/queries/company';
import { format } from '@/services/locale';
import { MarketContent } from '@/kits/market/MarketContent';
import { Paged } from './Paged';
import { t } from './strings';

const COMPACT_FROM = 1e6;

function figureText({ value, unit }: Fundamental, currency: string): string {
  if (typeof value === 'string') return value;
  const large = Math.abs(value) >= COMPACT_FROM;
  switch (unit) {
    case 'money':
      return large ? `${format.compact(value)} ${currency}` : format.money(value, currency);
    case 'percent':
      return format.percent(value / 100);
    case 'ratio':
      return format.number(value, 2);
    case 'count':
      return large ? format.compact(value) : format.quantity(value);
    case 'text':
      return String(value);
  }
}

export function FundamentalsTab({ quote: { symbol, currency } }: { quote: Quote }): ReactElement {
  return (
    <MarketContent result={useCompanyFigures(symbol)} lacking={t('noFundamentals', { symbol })}>
      {(figures) => (
        <Paged items={figures} pageSize={50}>
          {(shown) => (
            <Card>
              <Facts
                facts={shown.map((figure) => ({ label: figure.label, value: figureText(figure, currency) }))}
              />
            </Card>
          )}
        </Paged>
      )}
    </MarketContent>
  );
}
