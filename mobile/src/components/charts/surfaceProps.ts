import type { ReactNode } from 'react';

export interface Pixel {
  x: number;
  y: number;
}

export interface SurfaceProps {
  summary: string;
  /** What the crosshair shows, in words. */
  spokenReading: string | undefined;
  /** The pixel under the finger or pointer; null puts the crosshair away. */
  onPoint: (pixel: Pixel | null) => void;
  /** A tap, a click, or Enter, which has no pixel. */
  onTap?: (pixel: Pixel | null) => void;
  onStep: (direction: -1 | 1) => void;
  children: ReactNode;
}
