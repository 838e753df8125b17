import { useSyncExternalStore } from 'react';
import { useConnection } from './connection';

const TICK_MS = 250;

function secondsLeft(): number | null {
  const { blockedUntil } = useConnection.getState();
  return blockedUntil === null ? null : Math.max(1, Math.ceil((blockedUntil - Date.now()) / 1000));
}

function tick(notify: () => void): () => void {
  const timer = setInterval(notify, TICK_MS);
  return () => clearInterval(timer);
}

const rest = (): (() => void) => () => undefined;

/** The whole seconds until calls are sent again after a 429, or null when they are. */
export function useBackOffSeconds(): number | null {
  const blocked = useConnection((connection) => connection.blockedUntil !== null);
  return useSyncExternalStore(blocked ? tick : rest, secondsLeft);
}
