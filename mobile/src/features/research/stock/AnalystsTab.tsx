import { analystRatingSchema, type AnalystRating, type Quote } from '@stock-research/market/schemas';
import type { ReactElement } from 'react';
import { Card } from '@/components/ui/Card';
import { Facts, type Fact } from '@/components/ui/Facts';
import { ListRow } from '@/components/ui/ListRow';
import type { Tone } from '@/constants/palette';
import { useAnalystRatings } from '@/hooks/queries/company';
import { mean } from '@/lib/indicators/series';
import { format } from '@/services/locale';
import { MarketContent } from '@/kits/market/MarketContent';
import { priceText } from '../figures';
import { Paged } from './Paged';
import { t } from './strings';

const TONES: Record<AnalystRating['rating'], Tone> = {
  strongBuy: 'gain',
  buy: 'gain',
  hold: 'text',
  sell: 'loss',
  strongSell: 'loss',
};

/** A firm that has rated several times counts once, with its latest view. */
function summarize(newestFirst: AnalystRating[], currency: string): Fact[] {
  const latest = [...new Map([...newestFirst].reverse().map((view) => [view.firm, view])).values()];
  const counts = analystRatingSchema.shape.rating.options.map((rating) => ({
    label: t(rating),
    value: format.quantity(latest.filter((view) => view.rating === rating).length),
  }));
  const targets = latest.flatMap(({ priceTarget }) => priceTarget ?? []);
  if (targets.length === 0) return counts;
  return [...counts, { label: t('averageTarget'), value: priceText(mean(targets), currency), total: true }];
}

function Ratings({ ratings, currency }: { ratings: AnalystRating[]; currency: string }): ReactElement {
  const newestFirst = [...ratings].sort((a, b) => b.date.localeCompare(a.date));
  return (
    <Paged items={newestFirst} pageSize={20}>
      {(shown) => (
        <>
          <Card>
            <Facts facts={summarize(newestFirst, currency)} />
          </Card>
          {shown.map(({ firm, date, rating, priceTarget }, index) => (
            <ListRow
              key={index}
              title={firm}
              detail={format.day(date)}
              value={t(rating)}
              valueTone={TONES[rating]}
              subvalue={
                priceTarget === null ? undefined : t('target', { price: priceText(priceTarget, currency) })
              }
            />
          ))}
        </>
      )}
    </Paged>
  );
}

export function AnalystsTab({ quote: { symbol, currency } }: { quote: Quote }): ReactElement {
  return (
    <MarketContent result={useAnalystRatings(symbol)} lacking={t('noAnalysts', { symbol })}>
      {(ratings) => <Ratings ratings={ratings} currency={currency} />}
    </MarketContent>
  );
}
