import { useEffect, useState, type ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { retryFailedCalls, useConnection } from '@/hooks/queries/connection';
import { t } from './strings';

const TICK_MS = 250;

const secondsUntil = (time: number): number => Math.max(1, Math.ceil((time - Date.now()) / 1000));

function Countdown({ until }: { until: number }): ReactElement {
  const [seconds, setSeconds] = useState(() => secondsUntil(until));
  useEffect(() => {
    const timer = setInterval(() => setSeconds(secondsUntil(until)), TICK_MS);
    return () => clearInterval(timer);
  }, [until]);
  return <Button variant="outline" label={t('retryIn', { seconds })} disabled onPress={retryFailedCalls} />;
}

/** Repeats every failed call on screen. During a back-off it counts down instead, and they repeat by themselves. */
export function RetryButton({ busy, onRetry }: { busy: boolean; onRetry: () => void }): ReactElement {
  const blockedUntil = useConnection((connection) => connection.blockedUntil);
  if (blockedUntil !== null) return <Countdown until={blockedUntil} />;

  function retry(): void {
    onRetry();
    retryFailedCalls();
  }
  return <Button variant="outline" label={t('retry')} busy={busy} onPress={retry} />;
}
