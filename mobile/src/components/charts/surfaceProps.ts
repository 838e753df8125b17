import type { ReactNode } from 'react';

export interface SurfaceProps {
  summary: string;
  /** What the crosshair shows, in words. */
  spokenReading: string | undefined;
  /** The pixel under the finger or pointer; null puts the crosshair away. */
  onPoint: (x: number | null) => void;
  onStep: (direction: -1 | 1) => void;
  children: ReactNode;
}
