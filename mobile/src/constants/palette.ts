export interface Palette {
  dark: boolean;
  page: string;
  card: string;
  field: string;
  border: string;
  text: string;
  quiet: string;
  accent: string;
  accentFill: string;
  onAccent: string;
  gain: string;
  loss: string;
  /** A fill under white text, for actions that destroy. */
  dangerFill: string;
  warning: string;
  backdrop: string;
  shadow: string;
  toast: string;
  onToastAccent: string;
  /** Blue, violet, pink, orange, green, cyan. */
  series: readonly [string, string, string, string, string, string];
}

/** The palette's colours that carry a meaning. */
export type Tone = 'text' | 'quiet' | 'accent' | 'gain' | 'loss' | 'warning';

export const LIGHT: Palette = {
  dark: false,
  page: '#f8fafc',
  card: '#ffffff',
  field: '#f1f5f9',
  border: '#cbd5e199',
  text: '#1e293b',
  quiet: '#627188',
  accent: '#5a5df0',
  accentFill: '#5a5df0',
  onAccent: '#ffffff',
  gain: '#0b8059',
  loss: '#df1313',
  dangerFill: '#df1313',
  warning: '#9c6406',
  backdrop: '#0f172a80',
  shadow: '#0f172a2e',
  toast: '#1e293b',
  onToastAccent: '#c7d2fe',
  series: ['#2563eb', '#7c3aed', '#db2777', '#ea580c', '#16a34a', '#0891b2'],
};

export const DARK: Palette = {
  dark: true,
  page: '#0a0a15',
  card: '#1a1a2e',
  field: '#121220',
  border: '#ffffff14',
  text: '#e6e6f0',
  quiet: '#a0a0b0',
  accent: '#a861e9',
  accentFill: '#8a2be2',
  onAccent: '#ffffff',
  gain: '#00d4ff',
  loss: '#ff4757',
  dangerFill: '#d41f31',
  warning: '#ff9e00',
  backdrop: '#000000a6',
  shadow: '#00000080',
  toast: '#34345a',
  onToastAccent: '#dcb8ff',
  series: ['#60a5fa', '#a78bfa', '#f472b6', '#fb923c', '#4ade80', '#22d3ee'],
};

/** A six-digit colour at the given opacity. Small text on a tint needs the plain text colour to keep its contrast. */
export function tint(color: string, opacity = 0.12): string {
  const alpha = Math.round(opacity * 255).toString(16);
  return color + alpha.padStart(2, '0');
}

export function seriesColor(palette: Palette, index: number): string {
  return palette.series[index % palette.series.length]!;
}
