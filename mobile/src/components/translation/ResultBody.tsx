import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { DisabledGroupContext, IconButton } from '../controls/IconButton';
import { AppText } from '../text/AppText';
import { ResultActions } from './ResultActions';
import type { Translation } from '../../state/historyEntry';
import { DURATION_MS, OPACITY } from '../../theme/tokens';
import { getContentFontSize } from '../../theme/typography';
import { BackTranslation } from './BackTranslation';

/** Beyond this length the actions precede the text, where they need no scrolling. */
const MAX_LENGTH_BEFORE_ACTIONS = 600;

interface ResultBodyProps {
  translation: Translation;
  /** Whether the text was returned as it was entered. */
  isUnchanged: boolean;
  /** Whether a request is in progress, which disables the actions. */
  isPending?: boolean;
  /** Whether `translation` belongs to an earlier input, which dims it. */
  isStale?: boolean;
  /** The history entry that `translation` is, if known. */
  entryId?: string;
  onBeforeStar?: () => void;
}

export function ResultBody({
  translation,
  isUnchanged,
  isPending = false,
  isStale = false,
  ...starProps
}: ResultBodyProps): ReactNode {
  const { t } = useTranslation();
  // Holding the translation, not a flag, closes the back-translation when the result changes.
  const [backTranslated, setBackTranslated] = useState<Translation | null>(null);
  const isBackTranslationOpen = !isPending && backTranslated === translation;
  const areActionsFirst = translation.sourceText.length > MAX_LENGTH_BEFORE_ACTIONS;
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isStale ? OPACITY.stale : 1, { duration: DURATION_MS.short }),
  }));

  const actions = (
    <View aria-hidden={isPending}>
      <DisabledGroupContext value={isPending}>
        <ResultActions translation={translation} canStar={!isUnchanged} {...starProps}>
          {!isUnchanged && (
            <IconButton
              label={t('translate.backTranslate')}
              icon="repeat-outline"
              color={isBackTranslationOpen ? 'accent' : 'primary'}
              aria-expanded={isBackTranslationOpen}
              onPress={() => setBackTranslated(isBackTranslationOpen ? null : translation)}
            />
          )}
        </ResultActions>
      </DisabledGroupContext>
    </View>
  );

  return (
    <>
      {areActionsFirst && actions}
      <Animated.View aria-busy={isPending} style={[styles.text, fadeStyle]}>
        <AppText
          language={translation.targetLang}
          size={getContentFontSize(translation.resultText)}
          weight={500}
          color="onPrimaryContainer"
          selectable
        >
          {translation.resultText}
        </AppText>
      </Animated.View>
      {!areActionsFirst && actions}
      {isBackTranslationOpen && <BackTranslation translation={translation} />}
    </>
  );
}

const styles = StyleSheet.create({
  text: { flexGrow: 1 },
});
