import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { createThemedStyles } from '../../theme/ThemeContext';
import { RADIUS, SHADOW, SPACING } from '../../theme/tokens';

interface CardProps extends ViewProps {
  /** `tinted` is for a translation or a meaning. */
  variant?: 'surface' | 'tinted';
  hasPadding?: boolean;
}

export function Card({
  variant = 'surface',
  hasPadding = true,
  style,
  ...viewProps
}: CardProps): ReactNode {
  const styles = useStyles();
  return <View style={[styles[variant], hasPadding && styles.padded, style]} {...viewProps} />;
}

const useStyles = createThemedStyles((colors) => ({
  surface: {
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
    boxShadow: SHADOW.card,
  },
  tinted: { borderRadius: RADIUS.card, backgroundColor: colors.primaryContainer },
  padded: { padding: SPACING.lg },
}));
