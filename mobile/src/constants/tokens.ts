export const space = { xs: 4, sm: 8, snug: 12, md: 16, lg: 24, xl: 32 } as const;

export const radius = { small: 8, card: 12, hero: 16, sheet: 20, pill: 999 } as const;

export const size = {
  touch: 44,
  /** The square in which the second tap of a double tap lands. */
  doubleTap: 96,
  field: 48,
  header: 56,
  tabBar: 60,
  fab: 56,
  disc: 32,
  emptyDisc: 72,
  stripe: 3,
  icon: 16,
  iconSmall: 12,
  iconLarge: 20,
  chart: 200,
  subChart: 84,
  /** The Portfolio tab's chart on a phone, which leaves the first holding in sight, and the rest of its card. */
  glanceChart: 112,
  aroundChart: 181,
  donut: 188,
  sidebar: 240,
  sheet: 520,
  form: 720,
  content: 1200,
  wideFrom: 768,
} as const;

export const MONO_FONT = 'SpaceMono';
/** For what a browser draws outside react-native-web's own text. */
export const SYSTEM_FONT =
  '-apple-system, BlinkMacSystemFont, "Segoe UI", Roboto, Helvetica, Arial, sans-serif';

export const typeScale = {
  hero: { fontSize: 32, lineHeight: 40, fontWeight: '700' },
  title: { fontSize: 20, lineHeight: 26, fontWeight: '700' },
  figure: { fontSize: 17, lineHeight: 23, fontWeight: '700' },
  strong: { fontSize: 15, lineHeight: 21, fontWeight: '600' },
  body: { fontSize: 15, lineHeight: 21, fontWeight: '400' },
  // Mobile Safari zooms in on an input with smaller text.
  input: { fontSize: 16, lineHeight: 22, fontWeight: '400' },
  small: { fontSize: 13, lineHeight: 18, fontWeight: '400' },
  smallStrong: { fontSize: 13, lineHeight: 18, fontWeight: '600' },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: '400' },
  axis: { fontSize: 11, lineHeight: 14, fontWeight: '400' },
  label: { fontSize: 11, lineHeight: 15, fontWeight: '700', letterSpacing: 0.8, textTransform: 'uppercase' },
  symbol: { fontSize: 15, lineHeight: 21, fontFamily: MONO_FONT },
} as const;

export const opacity = { pressed: 0.6, disabled: 0.45 } as const;

export const duration = {
  press: 120,
  longPress: 250,
  transition: 220,
  entrance: 350,
  doubleTap: 500,
  toast: 3000,
  toastWithAction: 8000,
} as const;

export const spring = { damping: 18, stiffness: 240, mass: 0.8 } as const;
