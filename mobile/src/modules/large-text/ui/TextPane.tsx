import { useMemo, type ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import type { LocalizedText } from '../../../state/sessionStore';
import { DURATION_MS, SPACING } from '../../../theme/tokens';
import { splitIntoBlocks } from '../logic/splitIntoBlocks';
import { DisplayText } from './DisplayText';
import { TapArea } from './TapArea';

export const TEXT_PANE_PADDING = SPACING.lg;

interface TextPaneProps extends LocalizedText {
  fontSize: number;
  isFlipped: boolean;
  onTap: () => void;
}

/** Centres a short text and scrolls a long one. */
export function TextPane({ text, language, fontSize, isFlipped, onTap }: TextPaneProps): ReactNode {
  const blocks = useMemo(() => splitIntoBlocks(text), [text]);
  const rotationStyle = useAnimatedStyle(() => ({
    transform: [
      { rotate: withTiming(isFlipped ? '180deg' : '0deg', { duration: DURATION_MS.long }) },
    ],
  }));
  const spacer = <TapArea onTap={onTap} style={styles.spacer} />;

  return (
    <View style={styles.viewport}>
      <Animated.View testID="text-pane" style={[styles.pane, rotationStyle]}>
        <FlatList
          data={blocks}
          renderItem={({ item }) => (
            <TapArea onTap={onTap} style={styles.block}>
              <DisplayText language={language} fontSize={fontSize}>
                {item}
              </DisplayText>
            </TapArea>
          )}
          ListHeaderComponent={spacer}
          ListHeaderComponentStyle={styles.spacer}
          ListFooterComponent={spacer}
          ListFooterComponentStyle={styles.spacer}
          windowSize={5}
          tabIndex={0}
          indicatorStyle="white"
          alwaysBounceVertical={false}
          contentContainerStyle={styles.content}
        />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
  pane: { flex: 1 },
  content: { flexGrow: 1 },
  spacer: { flexGrow: 1 },
  block: { paddingHorizontal: TEXT_PANE_PADDING, paddingVertical: SPACING.sm },
});
