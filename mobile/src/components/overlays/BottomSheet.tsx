import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View, type StyleProp, type ViewStyle } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { createThemedStyles } from '../../theme/ThemeContext';
import { DURATION_MS, MAX_CONTENT_WIDTH, RADIUS, SPACING } from '../../theme/tokens';
import { IconButton } from '../controls/IconButton';
import { HEADER_HEIGHT } from '../layout/ScreenHeader';
import { useSideInset } from '../layout/useSideInset';
import { AppText } from '../text/AppText';
import { ModalLayer, type ModalLayerProps } from './ModalLayer';

const ENTRY_OFFSET = 160;
const DISMISS_DISTANCE = 96;
const DISMISS_VELOCITY = 900;

interface BottomSheetProps extends ModalLayerProps {
  /** Takes the full height, as a virtualized list requires. Otherwise it fits its content. */
  isFullHeight?: boolean;
  /** Opens from the top edge, upright for the person opposite. It cannot be dragged. */
  isRotated?: boolean;
  /** Icon buttons before the close button. */
  actions?: ReactNode;
}

export function BottomSheet(props: BottomSheetProps): ReactNode {
  const { isOpen, title, onClose, isRotated } = props;
  const styles = useStyles();
  const { width, height } = useWindowDimensions();
  // In landscape, the keyboard leaves no room to keep the screen's header uncovered.
  const topGap = height > width ? HEADER_HEIGHT : SPACING.md;
  const insetStyle = {
    paddingTop: useSafeAreaInsets().top + topGap,
    paddingHorizontal: useSideInset(),
  };
  return (
    <ModalLayer
      isOpen={isOpen}
      title={title}
      onClose={onClose}
      style={[styles.layer, isRotated && styles.rotated, insetStyle]}
    >
      <SheetPanel {...props} />
    </ModalLayer>
  );
}

interface SheetPanelProps extends Omit<BottomSheetProps, 'isOpen'> {
  style?: StyleProp<ViewStyle>;
}

/** The sheet without its modal layer, for a screen that must stay usable beside it. */
export function SheetPanel({
  title,
  onClose,
  isFullHeight,
  isRotated,
  actions,
  style,
  children,
}: SheetPanelProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const paddingBottom = isRotated ? insets.top : insets.bottom;
  const offset = useSharedValue(ENTRY_OFFSET);
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  useEffect(() => {
    offset.set(withTiming(0, { duration: DURATION_MS.medium }));
  }, [offset]);

  const dragGesture = Gesture.Pan()
    .enabled(!isRotated)
    .activeOffsetY(SPACING.sm)
    .onUpdate(({ translationY }) => offset.set(Math.max(0, translationY)))
    .onEnd(({ translationY, velocityY }) => {
      if (translationY > DISMISS_DISTANCE || velocityY > DISMISS_VELOCITY) scheduleOnRN(onClose);
      else offset.set(withTiming(0, { duration: DURATION_MS.short }));
    });

  return (
    <Animated.View
      style={[
        styles.panel,
        isFullHeight && styles.fullHeight,
        { paddingBottom },
        style,
        offsetStyle,
      ]}
    >
      <GestureDetector gesture={dragGesture}>
        <View collapsable={false}>
          <View style={styles.handle} />
          <View style={styles.header}>
            <AppText
              role="heading"
              size={20}
              weight={700}
              maxFontSizeMultiplier={1.5}
              style={styles.title}
            >
              {title}
            </AppText>
            {actions}
            <IconButton
              label={t('common.close')}
              icon="close"
              color="textSecondary"
              onPress={onClose}
            />
          </View>
        </View>
      </GestureDetector>
      {children}
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  layer: { alignItems: 'center', justifyContent: 'flex-end' },
  rotated: { transform: [{ rotate: '180deg' }] },
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    borderTopStartRadius: RADIUS.sheet,
    borderTopEndRadius: RADIUS.sheet,
    backgroundColor: colors.surface,
  },
  fullHeight: { flex: 1 },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 5,
    marginTop: SPACING.sm,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.outline,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: SPACING.xl,
    paddingEnd: SPACING.sm,
  },
  title: { flex: 1 },
}));
