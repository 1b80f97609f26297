import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../services/ServicesContext';
import type { Translation } from '../../state/historyEntry';
import { SPACING } from '../../theme/tokens';
import { IconButton } from '../controls/IconButton';
import { useShowToast } from '../overlays/ToastHost';
import { CopyButton } from './CopyButton';
import { LargeTextButton } from './LargeTextButton';
import { SpeakButton } from './SpeakButton';
import { TranslationStarButton } from './StarButton';

interface ResultActionsProps extends PropsWithChildren {
  translation: Translation;
  /** False for text that was returned unchanged, which the history does not keep. */
  canStar?: boolean;
  onBeforeStar?: () => void;
}

/** Speak, Large Text, copy, share and star. `children` are additional icon buttons. */
export function ResultActions({
  translation,
  canStar = true,
  onBeforeStar,
  children,
}: ResultActionsProps): ReactNode {
  const { t } = useTranslation();
  const { share } = useServices();
  const showToast = useShowToast();
  const { resultText: text, targetLang: language } = translation;
  return (
    <View style={styles.actions}>
      <SpeakButton text={text} language={language} />
      <View style={styles.secondaryActions}>
        {children}
        <LargeTextButton text={text} language={language} />
        <CopyButton text={text} />
        <IconButton
          label={t('result.share')}
          icon="share-outline"
          onPress={() => share.shareText(text).catch(() => showToast(t('result.shareFailed')))}
        />
        {canStar && <TranslationStarButton translation={translation} onBeforeStar={onBeforeStar} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  secondaryActions: { flexDirection: 'row', flexShrink: 1, marginEnd: -SPACING.md },
});
