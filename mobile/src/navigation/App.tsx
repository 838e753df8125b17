import { SpaceMono_700Bold } from '@expo-google-fonts/space-mono/700Bold';
import type { InitialState } from '@react-navigation/native';
import { useFonts } from 'expo-font';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { MONO_FONT } from '@/constants/tokens';
import { LockGate } from '@/features/lock/LockGate';
import { RecoveryGate } from '@/features/recovery/RecoveryGate';
import { MarketProvider } from '@/hooks/queries/MarketProvider';
import { useInExample } from '@/services/example';
import { useLaterScreens } from './loadScreens';
import { Navigation } from './Navigation';
import { Themed } from './Themed';

function Watcher(): ReactElement | undefined {
  return useLaterScreens(false).table?.Watcher();
}

/** `initialState` opens the app on a given screen, in place of the link that it was started with. */
export function App({ initialState }: { initialState?: InitialState }): ReactElement | null {
  const [fontLoaded, fontError] = useFonts({ [MONO_FONT]: SpaceMono_700Bold });
  const inExample = useInExample();
  // A browser swaps the font in when it arrives; a phone keeps the one that text was first drawn with.
  if (!fontLoaded && !fontError && Platform.OS !== 'web') return null;
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <Themed>
        <LockGate>
          <RecoveryGate>
            <MarketProvider>
              <Navigation initialState={initialState} />
              <Watcher key={String(inExample)} />
            </MarketProvider>
          </RecoveryGate>
        </LockGate>
      </Themed>
    </SafeAreaProvider>
  );
}
