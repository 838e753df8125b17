import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';
import { DARK, LIGHT, type Palette, type Tone } from '@/constants/palette';
import type { Amount } from '@/lib/format';

export const PaletteContext = createContext<Palette>(LIGHT);

export function usePalette(): Palette {
  return use(PaletteContext);
}

/** Styles made once for each palette. On the web they become classes; an inline style is compiled at each render. */
export function paletteStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  make: (palette: Palette) => Styles,
): (palette: Palette) => Styles {
  const [light, dark] = [StyleSheet.create(make(LIGHT)), StyleSheet.create(make(DARK))];
  return (palette) => (palette.dark ? dark : light);
}

/** The colour of a gain or loss; zero is neither. */
export function toneOf(amount: Amount): Tone {
  const value = Number(amount);
  return value > 0 ? 'gain' : value < 0 ? 'loss' : 'text';
}
