import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { size, space } from '@/constants/tokens';
import { usePalette } from '../ui/theme';

/** A centred page outside navigation, with no header and no way back. */
export function StandaloneScreen({ children }: { children: ReactNode }): ReactElement {
  return (
    <SafeAreaView role="main" style={[StyleSheet.absoluteFill, { backgroundColor: usePalette().page }]}>
      <ScrollView contentContainerStyle={styles.column}>{children}</ScrollView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  column: {
    flexGrow: 1,
    justifyContent: 'center',
    alignSelf: 'center',
    width: '100%',
    maxWidth: size.sheet,
    padding: space.md,
    gap: space.md,
  },
});
