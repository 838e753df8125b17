import type { ReactElement } from 'react';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { Skeleton } from '@/components/ui/states';
import { Text } from '@/components/ui/Text';
import { useValuation } from '@/kits/valuation/useValuation';
import type { Holding } from '@/lib/ledger/valuation';
import { MAX_ASSETS } from '@/lib/records/target';
import { targetNow } from '@/lib/tracker/prices';
import { format } from '@/services/locale';
import { useLedger, useRecords } from '@/store/records';
import { t } from './strings';
import { proportionalWeights, type TypedWeight, typedWeights } from './typedWeights';

function describeHoldings(holdings: readonly Holding[]): string {
  if (holdings.length > MAX_ASSETS) return t('fromLargest', { max: MAX_ASSETS });
  const atCost = holdings.filter(({ pricing }) => pricing.status !== 'priced').map(({ symbol }) => symbol);
  return atCost.length > 0
    ? t('fromHoldingsAtCost', { symbols: atCost.join(', ') })
    : t('fromHoldingsDetail');
}

/** Today's holdings as weights; null while their prices load. */
export function useHoldingWeights(): { weights: TypedWeight[] | null; holdings: readonly Holding[] } {
  const { valuation, isLoading } = useValuation();
  const { holdings } = valuation;
  const sizes = holdings
    .slice(0, MAX_ASSETS)
    .map(({ symbol, value }) => ({ symbol, size: value.toNumber() }));
  return { weights: isLoading ? null : proportionalWeights(sizes), holdings };
}

interface Props {
  onLoad: (weights: TypedWeight[]) => void;
  onClose: () => void;
}

export function LoadWeights({ onLoad, onClose }: Props): ReactElement {
  const { weights, holdings } = useHoldingWeights();
  const ledger = useLedger();
  const targets = useRecords((records) => records.targets);
  return (
    <Sheet title={t('loadTitle')} onClose={onClose}>
      {holdings.length > 0 && !weights && <Skeleton rows={1} />}
      {holdings.length > 0 && weights && (
        <ListRow
          icon="briefcase"
          title={t('fromHoldings')}
          detail={describeHoldings(holdings)}
          onPress={() => onLoad(weights)}
        />
      )}
      {[...targets]
        .sort((a, b) => a.name.localeCompare(b.name))
        .map((target) => ({ ...target, items: targetNow(ledger, target) }))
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
