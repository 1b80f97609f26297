import { useEffect, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useInterfaceDirection } from '../../i18n/InterfaceLanguageProvider';
import { createThemedStyles } from '../../theme/ThemeContext';
import { DURATION_MS, RADIUS, SHADOW, SPACING, TOUCH_TARGET_SIZE } from '../../theme/tokens';

const THUMB_SIZE = 28;
const DRAGGED_THUMB_SCALE = 1.2;
const TIMING = { duration: DURATION_MS.short };
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** The numbers are integers, because native accessibility values are. */
interface SliderProps {
  label: string;
  value: number;
  /** What a screen reader says for `value`. */
  valueText: string;
  minValue: number;
  maxValue: number;
  step: number;
  onChange: (value: number) => void;
  style?: StyleProp<ViewStyle>;
}

function clamp(value: number, minValue: number, maxValue: number): number {
  'worklet';
  return Math.min(Math.max(value, minValue), maxValue);
}

/** `minValue` is on the start side of the interface direction. */
export function Slider({
  label,
  value,
  valueText,
  minValue,
  maxValue,
  step,
  onChange,
  style,
}: SliderProps): ReactNode {
  const styles = useStyles();
  const directionSign = useInterfaceDirection() === 'rtl' ? -1 : 1;
  const range = maxValue - minValue;
  const travelWidth = useSharedValue(0);
  const thumbFraction = useSharedValue((value - minValue) / range);
  const reportedValue = useSharedValue(value);
  const isDragging = useSharedValue(false);

  useEffect(() => {
    if (isDragging.get()) return;
    reportedValue.set(value);
    thumbFraction.set(withTiming((value - minValue) / range, TIMING));
  }, [value, minValue, range, isDragging, reportedValue, thumbFraction]);

  const moveThumb = ({ x }: { x: number }): void => {
    'worklet';
    const fractionFromLeft = clamp((x - THUMB_SIZE / 2) / travelWidth.get(), 0, 1);
    const fraction = directionSign === 1 ? fractionFromLeft : 1 - fractionFromLeft;
    const nearestValue = minValue + Math.round((fraction * range) / step) * step;
    thumbFraction.set(fraction);
    if (nearestValue === reportedValue.get()) return;
    reportedValue.set(nearestValue);
    scheduleOnRN(onChange, nearestValue);
  };

  const releaseThumb = (event: { x: number }, isCompleted: boolean): void => {
    'worklet';
    if (isCompleted) moveThumb(event);
    isDragging.set(false);
    thumbFraction.set(withTiming((reportedValue.get() - minValue) / range, TIMING));
  };

  // A vertical drag is left to the surrounding scroll view.
  const gesture = Gesture.Race(
    Gesture.Pan()
      .withTestId('slider-drag')
      .activeOffsetX([-SPACING.xs, SPACING.xs])
      .failOffsetY([-SPACING.md, SPACING.md])
      .onStart(() => isDragging.set(true))
      .onUpdate(moveThumb)
      .onEnd(releaseThumb),
    Gesture.Tap().maxDistance(SPACING.md).onEnd(releaseThumb),
  );

  const fillStyle = useAnimatedStyle(() => ({
    width: thumbFraction.get() * travelWidth.get() + THUMB_SIZE / 2,
  }));
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: directionSign * thumbFraction.get() * travelWidth.get() },
      { scale: withTiming(isDragging.get() ? DRAGGED_THUMB_SCALE : 1, TIMING) },
    ],
  }));

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        accessible
        // iOS derives no adjustable trait from `role="slider"`.
        accessibilityRole="adjustable"
        aria-label={label}
        aria-valuemin={minValue}
        aria-valuemax={maxValue}
        aria-valuenow={value}
        aria-valuetext={valueText}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={({ nativeEvent: { actionName } }) =>
          onChange(clamp(value + (actionName === 'increment' ? step : -step), minValue, maxValue))
        }
        onLayout={({ nativeEvent }) => travelWidth.set(nativeEvent.layout.width - THUMB_SIZE)}
        style={[styles.slider, style]}
      >
        <View style={styles.track}>
          <Animated.View style={[styles.fill, fillStyle]} />
        </View>
        <Animated.View style={[styles.thumb, thumbStyle]} />
      </View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles((colors) => ({
  slider: { flexDirection: 'row', alignItems: 'center', height: TOUCH_TARGET_SIZE },
  track: {
    position: 'absolute',
    width: '100%',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.outline,
  },
  fill: { height: 6, borderRadius: RADIUS.pill, backgroundColor: colors.primary },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.thumb,
    boxShadow: SHADOW.raised,
  },
}));
