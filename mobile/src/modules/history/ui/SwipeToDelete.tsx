import { useEffect, useLayoutEffect, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { Touchable } from '../../../components/controls/Touchable';
import { AppText } from '../../../components/text/AppText';
import { Icon } from '../../../components/text/Icon';
import { useInterfaceDirection } from '../../../i18n/InterfaceLanguageProvider';
import { createThemedStyles } from '../../../theme/ThemeContext';
import { DURATION_MS } from '../../../theme/tokens';

const ACTIVATION_DISTANCE = 12;
const BUTTON_WIDTH = 88;
const DELETE_DISTANCE = 220;
/** A released row settles where its velocity would carry it in this time. */
const PROJECTION_SECONDS = 0.1;
const TIMING = { duration: DURATION_MS.short };

interface SwipeToDeleteProps extends PropsWithChildren {
  /** The list recycles rows. A row that receives another item closes without an animation. */
  itemId: string;
  isOpen: boolean;
  onOpenChange: (isOpen: boolean) => void;
  onDelete: () => void;
}

/**
 * A swipe towards the start edge reveals the delete button, and a long one deletes at once.
 * `ReanimatedSwipeable` is unsuitable for Arabic: its right action panel covers the left one.
 */
export function SwipeToDelete({
  itemId,
  isOpen,
  onOpenChange,
  onDelete,
  children,
}: SwipeToDeleteProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const startSign = useInterfaceDirection() === 'rtl' ? 1 : -1;
  const distance = useSharedValue(0);
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: distance.get() * startSign }],
  }));

  useLayoutEffect(() => distance.set(0), [distance, itemId]);
  useEffect(() => {
    if (!isOpen) distance.set(withTiming(0, TIMING));
  }, [distance, isOpen]);

  const swipeGesture = Gesture.Pan()
    .withTestId(`swipe-${itemId}`)
    // A closed row leaves the other direction to the back gesture.
    .activeOffsetX(
      isOpen ? [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE] : startSign * ACTIVATION_DISTANCE,
    )
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onStart(() => scheduleOnRN(onOpenChange, true))
    .onChange(({ changeX }) => distance.set(Math.max(0, distance.get() + changeX * startSign)))
    .onEnd(({ velocityX }, isCompleted) => {
      const projectedDistance = distance.get() + velocityX * startSign * PROJECTION_SECONDS;
      if (!isCompleted || projectedDistance < BUTTON_WIDTH / 2) {
        distance.set(withTiming(0, TIMING));
        scheduleOnRN(onOpenChange, false);
      } else if (distance.get() > DELETE_DISTANCE) {
        scheduleOnRN(onDelete);
      } else {
        distance.set(withTiming(BUTTON_WIDTH, TIMING));
      }
    });

  return (
    <GestureDetector gesture={swipeGesture} touchAction="pan-y">
      <Animated.View style={[styles.track, slideStyle]}>
        <View style={styles.content}>
          {children}
          {isOpen && (
            <Touchable
              label={t('common.cancel')}
              onPress={() => onOpenChange(false)}
              style={StyleSheet.absoluteFill}
            />
          )}
        </View>
        <View style={styles.action}>
          {isOpen && (
            <Touchable label={t('history.delete')} onPress={onDelete} style={styles.button}>
              <Icon name="trash-outline" size={22} color="onDanger" />
              <AppText size={12} weight={600} color="onDanger">
                {t('history.delete')}
              </AppText>
            </Touchable>
          )}
        </View>
      </Animated.View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles((colors) => ({
  // The parent clips the second half until the track slides.
  track: { flexDirection: 'row', width: '200%' },
  content: { width: '50%' },
  action: { flex: 1, marginStart: 1, backgroundColor: colors.danger },
  button: { flex: 1, alignItems: 'center', justifyContent: 'center', width: BUTTON_WIDTH },
}));
