import { createContext, use } from 'react';
import { LIGHT, type Palette, type Tone } from '@/constants/palette';
import type { Amount } from '@/lib/format';

export const PaletteContext = createContext<Palette>(LIGHT);

export function usePalette(): Palette {
  return use(PaletteContext);
}

/** The colour of a gain or loss; zero is neither. */
export function toneOf(amount: Amount): Tone {
  const value = Number(amount);
  return value > 0 ? 'gain' : value < 0 ? 'loss' : 'text';
}
