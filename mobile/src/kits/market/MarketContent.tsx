import type { ReactElement, ReactNode } from 'react';
import { Card } from '@/components/ui/Card';
import { Skeleton } from '@/components/ui/states';
import { Text } from '@/components/ui/Text';
import type { MarketResult } from '@/hooks/queries/client';
import { usePageBanner } from './MarketPage';
import { t } from './strings';

interface Props<Data> {
  result: MarketResult<Data | undefined>;
  /** Said when the source has nothing of this kind. */
  lacking: string;
  /** An empty array, unless given. */
  isEmpty?: (data: Data) => boolean;
  skeleton?: ReactElement;
  children: (data: Data) => ReactNode;
}

const isEmptyArray = (data: unknown): boolean => Array.isArray(data) && data.length === 0;

/** A part of a `MarketPage` that one call fills: its skeleton, its failure, its saved copy, or what the source lacks. */
export function MarketContent<Data>(props: Props<Data>): ReactNode {
  const { result, lacking, isEmpty = isEmptyArray, skeleton = <Skeleton />, children } = props;
  const { data, error } = result;
  usePageBanner(result);
  if (data !== undefined && !isEmpty(data)) return children(data);
  if (data === undefined && !error) return skeleton;
  return (
    <Card>
      <Text tone="quiet" align="center">
        {data === undefined && error?.code !== 'unknownSymbol' ? t('notLoaded') : lacking}
      </Text>
    </Card>
  );
}
