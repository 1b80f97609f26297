import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';
import { useFormatters } from '../../i18n/formatters';
import type { LocalizedText } from '../../state/sessionStore';
import { hasVoice } from '../../state/speechStore';
import { useSpeech, useStores } from '../../state/storeHooks';
import type { ButtonVariant } from '../controls/buttonVariants';
import { IconButton } from '../controls/IconButton';
import { useShowToast } from '../overlays/ToastHost';

interface SpeakButtonProps extends LocalizedText {
  label?: string;
  variant?: ButtonVariant;
}

export function SpeakButton({
  text,
  language,
  label,
  variant = 'filled',
}: SpeakButtonProps): ReactNode {
  const { t } = useTranslation();
  const { formatLanguage } = useFormatters();
  const showToast = useShowToast();
  const { speakText, stopSpeech } = useStores().speech.getState();
  const isAvailable = useSpeech((state) => hasVoice(state, language));
  const isSpeaking = useSpeech(
    ({ activeUtterance }) =>
      activeUtterance?.text === text && activeUtterance.language === language,
  );

  if (!isAvailable) {
    const hint = t('result.noVoice', { language: formatLanguage(language) });
    // The disabled button takes no touch, so its parent shows the reason.
    return (
      <Pressable accessible={false} tabIndex={-1} onPress={() => showToast(hint)}>
        <IconButton
          label={label ?? t('result.speak')}
          icon="volume-mute"
          variant={variant}
          accessibilityHint={hint}
          isDisabled
          style={styles.unavailable}
        />
      </Pressable>
    );
  }
  if (isSpeaking) {
    return (
      <IconButton
        label={t('result.stopSpeaking')}
        icon="stop"
        variant={variant}
        onPress={stopSpeech}
      />
    );
  }
  return (
    <IconButton
      label={label ?? t('result.speak')}
      icon="volume-high"
      variant={variant}
      onPress={() => speakText({ text, language }).catch(() => showToast(t('result.speechFailed')))}
    />
  );
}

const styles = StyleSheet.create({
  unavailable: { pointerEvents: 'none' },
});
