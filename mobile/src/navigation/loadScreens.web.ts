import { useEffect } from 'react';
import { create } from 'zustand';
import type { LoadedScreens } from './loadScreens';

/** Long enough for the first screen to have drawn and asked for its prices. */
const PREFETCH_DELAY_MS = 1000;

const useLoaded = create<LoadedScreens>(() => ({}));

// One later script only: Expo moves whatever two of them share into a script that loads first.
function load(): void {
  import('./laterScreens').then(
    ({ laterScreens }) => useLoaded.setState({ table: laterScreens }, true),
    () => useLoaded.setState({ retry: () => location.reload() }, true),
  );
}

// Fetched unasked, so that every screen still opens if the connection drops.
setTimeout(load, PREFETCH_DELAY_MS);

export function useLaterScreens(): LoadedScreens {
  useEffect(() => {
    if (!useLoaded.getState().table) load();
  }, []);
  return useLoaded();
}
