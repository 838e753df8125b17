import type { ReactElement } from 'react';
import { Blank, Failure, Skeleton } from '@/components/ui/states';
import { useHistory } from '@/hooks/queries/history';
import { useGo } from '@/hooks/useGo';
import { describeMarketError } from '@/kits/market/describeMarketError';
import { t } from './strings';

/** A quote reply only leaves a symbol out. Its history tells an unknown symbol from a file that cannot be read. */
export function MissingStock({ symbol, onRetry }: { symbol: string; onRetry: () => void }): ReactElement {
  const go = useGo();
  const { error, isLoading, retry } = useHistory(symbol);
  if (isLoading) return <Skeleton />;
  if (error?.code === 'unreadableFile') {
    return (
      <Failure
        title={t('unreadableTitle', { symbol })}
        message={describeMarketError(error)}
        onRetry={() => {
          retry();
          onRetry();
        }}
      />
    );
  }
  const action = { label: t('toSearch'), onPress: () => go.popTo('Tabs', { screen: 'Research' }) };
  return (
    <Blank icon="search" title={t('unknownTitle', { symbol })} message={t('unknownHelp')} action={action} />
  );
}
