import { useMemo, type ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import type { LocalizedText } from '../../../state/sessionStore';
import { DURATION_MS, SPACING } from '../../../theme/tokens';
import { splitIntoBlocks } from '../logic/splitIntoBlocks';
import { DisplayText } from './DisplayText';

export const TEXT_PANE_PADDING = SPACING.lg;

interface TextPaneProps extends LocalizedText {
  fontSize: number;
  isFlipped: boolean;
  onTap: () => void;
}

/** Centres a short text and scrolls a long one. A drag does not count as a tap. */
export function TextPane({ text, language, fontSize, isFlipped, onTap }: TextPaneProps): ReactNode {
  const blocks = useMemo(() => splitIntoBlocks(text), [text]);
  const rotationStyle = useAnimatedStyle(() => ({
    transform: [
      { rotate: withTiming(isFlipped ? '180deg' : '0deg', { duration: DURATION_MS.long }) },
    ],
  }));
  const tapGesture = Gesture.Tap()
    .withTestId('text-tap')
    .maxDistance(SPACING.sm)
    .runOnJS(true)
    .onStart(onTap);

  return (
    <GestureDetector gesture={tapGesture} touchAction="pan-y">
      <View collapsable={false} style={styles.viewport}>
        <Animated.View testID="text-pane" style={[styles.pane, rotationStyle]}>
          <FlatList
            data={blocks}
            renderItem={({ item }) => (
              <DisplayText language={language} fontSize={fontSize}>
                {item}
              </DisplayText>
            )}
            windowSize={5}
            tabIndex={0}
            indicatorStyle="white"
            alwaysBounceVertical={false}
            contentContainerStyle={styles.content}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
  pane: { flex: 1 },
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: SPACING.lg,
    paddingHorizontal: TEXT_PANE_PADDING,
  },
});
