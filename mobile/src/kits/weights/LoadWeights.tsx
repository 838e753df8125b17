import type { ReactElement } from 'react';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { Skeleton } from '@/components/ui/states';
import { Text } from '@/components/ui/Text';
import type { Holding } from '@/lib/ledger';
import { MAX_ASSETS } from '@/lib/records/target';
import { format } from '@/services/locale';
import { useRecords } from '@/store/records';
import { useValuation } from '@/kits/valuation/useValuation';
import { t } from './strings';
import { proportionalWeights, typedWeights, type TypedWeight } from './typedWeights';

function describeHoldings(holdings: readonly Holding[]): string {
  if (holdings.length > MAX_ASSETS) return t('fromLargest', { max: MAX_ASSETS });
  const atCost = holdings.filter(({ pricing }) => pricing.status !== 'priced').map(({ symbol }) => symbol);
  return atCost.length > 0
    ? t('fromHoldingsAtCost', { symbols: atCost.join(', ') })
    : t('fromHoldingsDetail');
}

interface Props {
  onLoad: (weights: TypedWeight[]) => void;
  onClose: () => void;
}

export function LoadWeights({ onLoad, onClose }: Props): ReactElement {
  const { valuation, isLoading } = useValuation();
  const targets = useRecords((records) => records.targets);
  const { holdings } = valuation;
  const sizes = holdings
    .slice(0, MAX_ASSETS)
    .map(({ symbol, value }) => ({ symbol, size: value.toNumber() }));
  return (
    <Sheet title={t('loadTitle')} onClose={onClose}>
      {holdings.length > 0 && isLoading && <Skeleton rows={1} />}
      {holdings.length > 0 && !isLoading && (
        <ListRow
          icon="briefcase"
          title={t('fromHoldings')}
          detail={describeHoldings(holdings)}
          onPress={() => onLoad(proportionalWeights(sizes))}
        />
      )}
      {[...targets]
        .sort((a, b) => a.name.localeCompare(b.name))
        .map(({ id, name, items }) => (
          <ListRow
            key={id}
            icon="bullseye"
            title={name}
            detail={items
              .map(({ symbol, weightPct }) => `${symbol} ${format.quantity(weightPct)}%`)
              .join(' · ')}
            onPress={() => onLoad(typedWeights(items))}
          />
        ))}
      {holdings.length + targets.length === 0 && <Text tone="quiet">{t('nothingToLoad')}</Text>}
    </Sheet>
  );
}
