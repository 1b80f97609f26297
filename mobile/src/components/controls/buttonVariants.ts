import type { ColorName } from '../../theme/tokens';

export const BUTTON_VARIANTS = {
  filled: { background: 'primary', foreground: 'onPrimary' },
  tonal: { background: 'tonalButton', foreground: 'primary' },
  surface: { background: 'surfaceButton', foreground: 'primary' },
  neutral: { background: 'neutralButton', foreground: 'text' },
  active: { background: 'accentContainer', foreground: 'accent' },
  destructive: { background: 'errorContainer', foreground: 'error' },
  plain: { background: 'transparent', foreground: 'primary' },
  subtle: { background: 'transparent', foreground: 'textSecondary' },
} as const satisfies Record<string, { background: ColorName; foreground: ColorName }>;

export type ButtonVariant = keyof typeof BUTTON_VARIANTS;
