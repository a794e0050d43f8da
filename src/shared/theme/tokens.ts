export const colors = {
  background: '#0D0D0D',
  card: '#161615',
  raised: '#232320',
  border: '#262521',
  /** Inactive bars, tracks and other graphics; too dark for text. */
  muted: '#6B6B66',
  backdrop: 'rgba(0, 0, 0, 0.7)',
  text: '#F5F5F2',
  secondaryText: '#A3A39E',
  /** Actions, selection and section labels; never a ground state. */
  accent: '#F5C518',
  success: '#32D74B',
  danger: '#FF5A5F',
  dry: '#32D74B',
  damp: '#FFE680',
  puddles: '#FF8A1F',
  soaked: '#FF5A5F',
  unknown: '#A3A39E',
  rain: '#5AB0FF',
  wind: '#B9A6FF',
  mapLand: '#272725',
  mapRoad: '#3D3D39',
  mapWater: '#0B141C',
} as const;

export type ColorName = keyof typeof colors;

/** The colours of the server's radar images, from light to heavy rain. */
export const radarColors = ['#2B6CC4', '#3F8AE0', '#5AB0FF', '#86C4FF', '#B8D4FF', '#F0E1FF'];

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radii = { control: 12, card: 16, pill: 999 } as const;

/** Upper limits on the phone's font scale. */
export const maxFontScales = {
  text: 2,
  /** Text in a panel or header that never scrolls away and would cover a small screen. */
  fixedPanel: 1.4,
  /** Headlines start large; at 200% a single word would no longer fit a narrow phone. */
  headline: 1.3,
  /** Axis labels have fixed positions and would overlap. */
  chart: 1.15,
} as const;

export const MIN_TOUCH_SIZE = 44;
export const PRESSED_OPACITY = 0.7;
export const DISABLED_OPACITY = 0.45;
export const HEADLINE_FONT_FAMILY = 'Fraunces-Bold';

/** Appends `opacity` (0 to 1) to a six-digit hex `color`. */
export function applyOpacity(color: string, opacity: number): string {
  const alpha = Math.round(opacity * 255);
  return `${color}${alpha.toString(16).padStart(2, '0')}`;
}
