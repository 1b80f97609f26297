import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../theme/ThemeContext';

export function Divider(): ReactNode {
  return <View style={useStyles().divider} />;
}

const useStyles = createThemedStyles((colors) => ({
  // Translucent, so that it also shows on a tinted card.
  divider: { height: 1, backgroundColor: colors.outline, opacity: 0.4 },
}));
