import { useQuotes } from '@/hooks/queries/quotes';
import { useSourceInfo } from '@/hooks/queries/source';
import { type Part, PARTS } from '@/lib/commonFunds';
import { t } from '../strings';
import type { TypedMix } from './draft';
import { useCurrency } from './useDraftForm';

const CLASSICS = {
  sixtyForty: { stocks: 60, bonds: 40 },
  threeFund: { stocks: 50, abroad: 30, bonds: 20 },
  withGold: { stocks: 50, bonds: 30, gold: 20 },
  permanent: { stocks: 25, bonds: 25, gold: 25, bills: 25 },
  allStocks: { stocks: 100 },
} satisfies Record<string, Partial<Record<Part, number>>>;

/** Those for which the source has every fund, in the base currency. */
export function useClassicMixes(): TypedMix[] {
  const currency = useCurrency();
  const source = useSourceInfo();
  // A source with a feed downloads what it is asked for, so it is not asked for the sample's funds.
  const asked = Object.values(PARTS).flatMap((funds) =>
    source?.sample ? funds.slice(-1) : funds.slice(0, -1),
  );
  const { data: quotes } = useQuotes(source ? asked : []);
  return Object.entries(CLASSICS).flatMap(([key, weights]) => {
    const assets = Object.entries(weights).flatMap(([part, weight]) => {
      const symbol = PARTS[part as Part].find((fund) => quotes.get(fund)?.currency === currency);
      return symbol ? { symbol, weightPct: String(weight) } : [];
    });
    return assets.length === Object.keys(weights).length
      ? { name: t(key as keyof typeof CLASSICS), assets }
      : [];
  });
}
