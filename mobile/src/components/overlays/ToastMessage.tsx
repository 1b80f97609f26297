import type { ReactNode } from 'react';
import { Platform, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../../theme/ThemeContext';
import { MAX_CONTENT_WIDTH, RADIUS, SHADOW, SPACING, TOUCH_TARGET_SIZE } from '../../theme/tokens';
import { Button, type ButtonAction } from '../controls/Button';
import { useAnnouncement } from '../feedback/useAnnouncement';
import { AppText } from '../text/AppText';

interface ToastMessageProps {
  message: string;
  action?: ButtonAction;
  onClose: () => void;
}

export function ToastMessage({ message, action, onClose }: ToastMessageProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const maxWidth = Math.min(useWindowDimensions().width - 2 * SPACING.lg, MAX_CONTENT_WIDTH);
  // The library wraps a toast in React Native's SafeAreaView, which only has an effect on iOS.
  const marginTop = SPACING.xs + (Platform.OS === 'ios' ? 0 : insets.top);
  useAnnouncement(message);
  return (
    <View role="alert" style={[styles.toast, !action && styles.passive, { maxWidth, marginTop }]}>
      <AppText size={14} weight={500} color="onInverseSurface" style={styles.message}>
        {message}
      </AppText>
      {action && (
        <Button
          label={action.label}
          variant="plain"
          color="inversePrimary"
          isCompact
          onPress={() => {
            onClose();
            action.onPress();
          }}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.sheet,
    backgroundColor: colors.inverseSurface,
    boxShadow: SHADOW.raised,
  },
  passive: { pointerEvents: 'none' },
  message: { flexShrink: 1, paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm },
}));
