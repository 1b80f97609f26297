const lightColors = {
  background: '#F9FAFB',
  surface: '#FFFFFF',
  surfaceInset: '#F3F4F6',
  navigationBarBackground: '#FFFFFF',
  text: '#111827',
  textSecondary: '#5B6472',
  border: '#E5E7EB',
  /** Tracks, handles and other shapes that must stand out from a surface. */
  outline: '#C3C9D3',
  primary: '#2563EB',
  primaryContainer: '#EBF4FF',
  onPrimary: '#FFFFFF',
  onPrimaryContainer: '#1E3A8A',
  accent: '#047857',
  accentContainer: '#DFF7EC',
  onAccent: '#FFFFFF',
  onAccentContainer: '#064E3B',
  tertiary: '#4F46E5',
  tertiaryContainer: '#EEF0FF',
  warning: '#92400E',
  warningContainer: '#FEF3C7',
  error: '#B91C1C',
  errorContainer: '#FEE2E2',
  /** Fill of the recording microphone and of delete actions. */
  danger: '#DC2626',
  onDanger: '#FFFFFF',
  favourite: '#D97706',
  inverseSurface: '#1F2937',
  onInverseSurface: '#F9FAFB',
  inversePrimary: '#8AB8FF',
  /** Button fills. The dark `surface` and containers are too close in luminance to be stacked. */
  tonalButton: '#EBF4FF',
  surfaceButton: '#FFFFFF',
  neutralButton: '#ECEEF2',
  /** Thumbs of sliders and switches, and the shutter. */
  thumb: '#FFFFFF',
  scrim: 'rgba(0, 0, 0, 0.55)',
  transparent: 'transparent',
};

export type ColorName = keyof typeof lightColors;

const darkColors: Record<ColorName, string> = {
  ...lightColors,
  background: '#111827',
  surface: '#1F2937',
  surfaceInset: '#2B3646',
  navigationBarBackground: '#0B1220',
  text: '#F9FAFB',
  textSecondary: '#AEB6C2',
  border: '#313C4D',
  outline: '#566173',
  primary: '#8AB8FF',
  primaryContainer: '#17294A',
  onPrimary: '#0B1220',
  onPrimaryContainer: '#DBEAFE',
  accent: '#34D399',
  accentContainer: '#0C352E',
  onAccent: '#0B1220',
  onAccentContainer: '#D1FAE5',
  tertiary: '#B4B8FF',
  tertiaryContainer: '#2A2B5C',
  warning: '#FCD34D',
  warningContainer: '#3B2F12',
  error: '#FCA5A5',
  errorContainer: '#451A1A',
  inverseSurface: '#F3F4F6',
  onInverseSurface: '#111827',
  inversePrimary: '#1D4ED8',
  tonalButton: '#243C68',
  surfaceButton: '#0B1220',
  neutralButton: '#323E50',
};

export type ColorScheme = 'light' | 'dark';

export interface Theme {
  scheme: ColorScheme;
  colors: Record<ColorName, string>;
}

export const THEMES: Record<ColorScheme, Theme> = {
  light: { scheme: 'light', colors: lightColors },
  dark: { scheme: 'dark', colors: darkColors },
};

/** A colour that has a matching `…Container` background. */
export type Tone = 'primary' | 'accent' | 'tertiary' | 'warning' | 'error';

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;

export const RADIUS = { control: 12, card: 16, sheet: 24, pill: 999 } as const;

export const SHADOW = {
  card: '0 1px 3px rgba(17, 24, 39, 0.06)',
  raised: '0 4px 16px rgba(0, 0, 0, 0.2)',
} as const;

export const DURATION_MS = { short: 150, medium: 220, long: 300 } as const;

/** `stale` dims a result as far as WCAG AA allows. */
export const OPACITY = { pressed: 0.6, disabled: 0.38, stale: 0.75 } as const;

export const TOUCH_TARGET_SIZE = 48;

/** Maximum width of a single column of content on a wide window. */
export const MAX_CONTENT_WIDTH = 640;
