import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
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
  return (
    <Button
      variant="outline"
      label={seconds === null ? t('retry') : t('retryIn', { seconds })}
      disabled={seconds !== null}
      busy={busy}
      onPress={retry}
    />
  );
}
