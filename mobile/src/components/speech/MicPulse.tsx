import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { createThemedStyles } from '../../theme/ThemeContext';
import { RADIUS } from '../../theme/tokens';

const PULSE_DURATION_MS = 600;

/** Drawn behind a recording microphone: a pulsing ring, and a disc that keeps a held one red. */
export function MicPulse(): ReactNode {
  const styles = useStyles();
  const scale = useSharedValue(1.14);
  const ringStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  useEffect(() => {
    scale.set(withRepeat(withTiming(1.28, { duration: PULSE_DURATION_MS }), -1, true));
  }, [scale]);
  return (
    <>
      <Animated.View style={[StyleSheet.absoluteFill, styles.disc, styles.ring, ringStyle]} />
      <View style={[StyleSheet.absoluteFill, styles.disc]} />
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  disc: { borderRadius: RADIUS.pill, backgroundColor: colors.danger, pointerEvents: 'none' },
  ring: { opacity: 0.22 },
}));
