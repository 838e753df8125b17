import type { ReactElement } from 'react';
import { Badge } from '@/components/ui/Badge';
import { Inline } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import type { MarketResult } from '@/hooks/queries/client';
import { useSourceInfo } from '@/hooks/queries/source';
import { ConnectionBanner } from './ConnectionBanner';
import { DownloadNotice } from './DownloadNotice';
import { t } from './strings';

/** Stands at the top of every screen that shows market data. It draws nothing while real data arrives well. */
export function MarketNotice({ results = [] }: { results?: readonly MarketResult<unknown>[] }): ReactElement {
  const sample = useSourceInfo()?.sample;
  return (
    <>
      {sample && (
        <Inline>
          <Badge label={t('sample')} tone="warning" />
          <Text variant="caption" tone="quiet">
            {t('sampleDetail')}
          </Text>
        </Inline>
      )}
      <DownloadNotice />
      <ConnectionBanner results={results} />
    </>
  );
}
