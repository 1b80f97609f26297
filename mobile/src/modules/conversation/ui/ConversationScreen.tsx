import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FocusedStatusBar } from '../../../components/layout/FocusedStatusBar';
import { useSideInset } from '../../../components/layout/useSideInset';
import { useConversationController } from '../logic/useConversationController';
import { ConversationHalf } from './ConversationHalf';
import { ConversationToolbar } from './ConversationToolbar';

/** Below this window height, stacked halves would have no room for a turn. */
const MIN_STACKED_HEIGHT = 500;

export function ConversationScreen(): ReactNode {
  const controller = useConversationController();
  const { width, height } = useWindowDimensions();
  const paddingTop = useSafeAreaInsets().top;
  const sideInset = useSideInset();
  const isSideBySide = height < MIN_STACKED_HEIGHT && width > height;
  return (
    <View role="main" style={[styles.screen, isSideBySide && styles.row]}>
      <FocusedStatusBar />
      <ConversationHalf
        controller={controller}
        side="B"
        style={{ paddingTop, paddingStart: sideInset }}
      />
      <ConversationToolbar controller={controller} isVertical={isSideBySide} />
      <ConversationHalf
        controller={controller}
        side="A"
        style={isSideBySide && { paddingTop, paddingEnd: sideInset }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  row: { flexDirection: 'row' },
});
