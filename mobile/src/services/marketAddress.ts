import { createHttpClient } from '@stock-research/market/httpClient';
import type { MarketData } from '@stock-research/market/marketData';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

const DEVELOPMENT_PORT = 8080;

function hostAddress(): string {
  if (Platform.OS === 'web') {
    // In development the page comes from the bundler, which has a port of its own.
    return __DEV__ ? `http://${window.location.hostname}:${DEVELOPMENT_PORT}` : window.location.origin;
  }
  // expo-dev-client sets it in a development build, where it names the machine that serves the bundle.
  const bundler = Constants.expoConfig?.hostUri;
  return bundler ? `http://${bundler.replace(/:\d+$/, '')}:${DEVELOPMENT_PORT}` : '';
}

/** Used until the user sets an address. Empty in a phone's release build that was given none. */
export const defaultBackendAddress: string = process.env.EXPO_PUBLIC_BACKEND_URL || hostAddress();

// Android's HTTP cache would write each address, symbols and search text included, to the disk.
const headers = Platform.select({ android: { 'Cache-Control': 'no-store' } });

export const marketAt = (address: string): MarketData => createHttpClient({ address, headers });
