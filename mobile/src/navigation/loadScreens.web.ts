import { useEffect } from 'react';
import { create } from 'zustand';
import type { LoadedScreens } from './loadScreens';
import { keepAppOnDevice } from './offlineApp';

/** Long enough for the first screen to have drawn and asked for its prices. */
const PREFETCH_DELAY_MS = 1000;

const useLoaded = create<LoadedScreens>(() => ({}));

// One later script only: Expo moves whatever two of them share into a script that loads first.
function load(): void {
  import('./laterScreens')
    .then(
      ({ laterScreens }) => useLoaded.setState({ table: laterScreens }, true),
      () => useLoaded.setState({ retry: () => location.reload() }, true),
    )
    .then(keepAppOnDevice);
}

/** Fetches the later screens even when none is `needed` yet, so that they open at once, and offline. */
export function useLaterScreens(needed: boolean): LoadedScreens {
  useEffect(() => {
    if (useLoaded.getState().table) return;
    const timer = setTimeout(load, needed ? 0 : PREFETCH_DELAY_MS);
    return () => clearTimeout(timer);
  }, [needed]);
  return useLoaded();
}
