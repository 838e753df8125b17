import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useBackOffSeconds } from '@/hooks/queries/backOff';
import { retryFailedCalls } from '@/hooks/queries/connection';
import { t } from './strings';

/** Also repeats every other failed call on screen. During a back-off it counts down, and they repeat by themselves. */
export function RetryButton({ busy, onRetry }: { busy: boolean; onRetry: () => void }): ReactElement {
  const seconds = useBackOffSeconds();
  function retry(): void {
    onRetry();
    retryFailedCalls();
  }
  if (seconds !== null) return <Text variant="smallStrong">{t('retryIn', { seconds })}</Text>;
  return <Button variant="outline" label={t('retry')} busy={busy} onPress={retry} />;
}
