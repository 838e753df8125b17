import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useColorScheme, View } from 'react-native';
import { ThemeProvider, useTheme, type MD3Theme } from 'react-native-paper';
import { SecondTapGuard } from '@/components/ui/SecondTapGuard';
import { PaletteContext } from '@/components/ui/theme';
import { DARK, LIGHT, type Palette } from '@/constants/palette';
import { useMotion } from '@/hooks/useMotion';
import { useRecords } from '@/store/records';

function paperTheme(base: MD3Theme, palette: Palette, moves: boolean): MD3Theme {
  const colors = {
    primary: palette.accentFill,
    backdrop: palette.backdrop,
    surfaceVariant: palette.border,
    inverseSurface: palette.toast,
    inverseOnSurface: palette.onAccent,
    inversePrimary: palette.onToastAccent,
  };
  return {
    ...base,
    dark: palette.dark,
    colors: { ...base.colors, ...colors },
    animation: { scale: moves ? 1 : 0 },
  };
}

export function Themed({ children }: { children: ReactNode }): ReactElement {
  const chosen = useRecords((records) => records.settings.theme);
  const system = useColorScheme();
  const moves = useMotion();
  // Importing one of Paper's named themes would bundle the whole library.
  const paperDefaults = useTheme();
  const palette = (chosen === 'system' ? system : chosen) === 'dark' ? DARK : LIGHT;
  return (
    <PaletteContext value={palette}>
      <ThemeProvider theme={paperTheme(paperDefaults, palette, moves)}>
        <StatusBar style={palette.dark ? 'light' : 'dark'} />
        <View style={[styles.root, { backgroundColor: palette.page }]}>
          <SecondTapGuard>{children}</SecondTapGuard>
        </View>
      </ThemeProvider>
    </PaletteContext>
  );
}

const styles = StyleSheet.create({ root: { flex: 1, overflow: 'hidden' } });
