import { useDeferredValue, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '../../../components/controls/Button';
import { Banner } from '../../../components/feedback/Banner';
import { isTranscribing } from '../../../state/recognition/recognitionState';
import { useRecognition } from '../../../state/recognition/useRecognition';
import { SPACING } from '../../../theme/tokens';
import type { ConversationTurn } from '../logic/conversationTurn';
import { EmptyHalf } from './EmptyHalf';
import { LiveTranscript } from './LiveTranscript';
import { SIDE_COLORS, type SideProps } from './sideProps';
import { TurnBubble } from './TurnBubble';
import { useSideNotice } from './useSideNotice';

/** Only the newest turns are mounted, so that a turn costs the same in a long conversation. */
const TURNS_PER_PAGE = 20;
const SIDES = ['A', 'B'] as const;

export function TurnList(sideProps: SideProps): ReactNode {
  const { t } = useTranslation();
  const scrollView = useRef<ScrollView>(null);
  const turnAtLastExpansion = useRef<ConversationTurn>(undefined);
  const [visibleCount, setVisibleCount] = useState(TURNS_PER_PAGE);
  // Deferred, so that rendering a new turn does not hold up its translation and speech.
  const turns = useDeferredValue(useStore(sideProps.controller.store, (state) => state.turns));
  const speaker = useDeferredValue(
    useRecognition((state) => SIDES.find((side) => isTranscribing(state, side))),
  );
  const notice = useSideNotice(sideProps);
  const latestTurn = turns.at(-1);
  const footer = speaker ? (
    <LiveTranscript side={sideProps.side} speaker={speaker} />
  ) : (
    latestTurn && notice && <Banner {...notice} />
  );

  /** A turn that is taller than the list shows its beginning; the scroll view clamps the rest. */
  function scrollToTurn({ nativeEvent }: LayoutChangeEvent): void {
    if (footer || latestTurn === turnAtLastExpansion.current) return;
    scrollView.current?.scrollTo({ y: nativeEvent.layout.y - SPACING.sm, animated: false });
  }

  /** The added turns move the latest one, which must not scroll the list back to it. */
  function showEarlierTurns(): void {
    turnAtLastExpansion.current = latestTurn;
    setVisibleCount(visibleCount + TURNS_PER_PAGE);
  }

  return (
    <ScrollView
      ref={scrollView}
      alwaysBounceVertical={false}
      contentContainerStyle={styles.content}
    >
      {!latestTurn && !speaker && <EmptyHalf {...sideProps} notice={notice} />}
      {turns.length > visibleCount && (
        <Button
          label={t('conversation.showEarlier')}
          variant="plain"
          color={SIDE_COLORS[sideProps.side].onContainer}
          onPress={showEarlierTurns}
        />
      )}
      {turns.slice(-visibleCount).map((turn) => (
        <View
          key={turn.id}
          onLayout={turn === latestTurn ? scrollToTurn : undefined}
          style={styles.turn}
        >
          <TurnBubble {...sideProps} turn={turn} isLatest={turn === latestTurn} />
        </View>
      ))}
      {footer && (
        <View onLayout={() => scrollView.current?.scrollToEnd({ animated: false })}>{footer}</View>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    justifyContent: 'flex-end',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingTop: SPACING.sm,
  },
  turn: { gap: SPACING.sm },
});
