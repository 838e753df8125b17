import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { AppState, Platform } from 'react-native';
import { defaultBackendAddress } from '@/services/marketAddress';
import { backendAddress } from '@/store/preferences';
import { queryClient } from './client';
import { confirmSource, connect, useConnection } from './connection';

// React Query follows a browser's own events. On a phone it has to be told.
if (Platform.OS !== 'web') {
  // Left on, NetInfo pings an outside host.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  onlineManager.setEventListener((setOnline) =>
    NetInfo.addEventListener(({ isConnected }) => setOnline(isConnected !== false)),
  );
  focusManager.setEventListener((setFocused) => {
    const subscription = AppState.addEventListener('change', (state) => setFocused(state === 'active'));
    return () => subscription.remove();
  });
}

/** Follows the backend address, and refreshes what is on screen when the app or the network comes back. */
export function MarketProvider({ children }: { children: ReactNode }): ReactElement {
  const address = backendAddress.useValue() || defaultBackendAddress;
  useEffect(() => {
    if (address !== useConnection.getState().address) connect(address);
    // A failure is reported by the first screen that needs data.
    confirmSource().catch(() => undefined);
  }, [address]);

  // Only a call shows whether the backend went with the network, and its failure brings up the banner.
  useEffect(
    () =>
      onlineManager.subscribe((online) => {
        if (!online) void queryClient.refetchQueries({ type: 'active' }, { cancelRefetch: false });
      }),
    [],
  );

  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}
