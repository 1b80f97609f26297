import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Translation } from '../../state/historyEntry';
import { SPACING } from '../../theme/tokens';
import { CopyButton } from './CopyButton';
import { LargeTextButton } from './LargeTextButton';
import { ShareButton } from './ShareButton';
import { SpeakButton } from './SpeakButton';
import { StarButton, TranslationStarButton } from './StarButton';

interface ResultActionsProps extends PropsWithChildren {
  translation: Translation;
  /** False for text that was returned unchanged, which the history does not keep. */
  canStar?: boolean;
  /** Stars this history entry instead of the newest one with the same text. */
  entryId?: string;
  onBeforeStar?: () => void;
}

/** Speak, Large Text, copy, share and star. `children` are additional icon buttons. */
export function ResultActions({
  translation,
  canStar = true,
  entryId,
  onBeforeStar,
  children,
}: ResultActionsProps): ReactNode {
  const { resultText: text, targetLang: language } = translation;
  const starButton =
    entryId === undefined ? (
      <TranslationStarButton translation={translation} onBeforeStar={onBeforeStar} />
    ) : (
      <StarButton kind="translation" refId={entryId} outlineColor="primary" />
    );
  return (
    <View style={styles.actions}>
      <SpeakButton text={text} language={language} />
      <View style={styles.secondaryActions}>
        {children}
        <LargeTextButton text={text} language={language} />
        <CopyButton text={text} />
        <ShareButton text={text} />
        {canStar && starButton}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  secondaryActions: { flexDirection: 'row', flexShrink: 1, marginEnd: -SPACING.md },
});
