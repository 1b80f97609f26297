import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { createThemedStyles } from '../../theme/ThemeContext';
import { RADIUS, SPACING } from '../../theme/tokens';

const PULSE_DURATION_MS = 700;

/** Two pulsing lines that stand for text that is loading. */
export function TextSkeleton({ label }: { label: string }): ReactNode {
  const styles = useStyles();
  const opacity = useSharedValue(0.22);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.1, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={label}
      style={[styles.lines, pulseStyle]}
    >
      <View style={styles.line} />
      <View style={[styles.line, styles.lastLine]} />
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  lines: { gap: SPACING.md, paddingVertical: SPACING.md },
  line: { height: 18, borderRadius: RADIUS.pill, backgroundColor: colors.primary },
  lastLine: { width: '60%' },
}));
