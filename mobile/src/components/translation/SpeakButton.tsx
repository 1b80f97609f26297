import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormatters } from '../../i18n/formatters';
import type { LocalizedText } from '../../state/sessionStore';
import { hasVoice } from '../../state/speechStore';
import { useSpeech, useStores } from '../../state/storeHooks';
import { OPACITY } from '../../theme/tokens';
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
    // It reports the disabled state, but stays pressable in order to show the reason.
    return (
      <IconButton
        label={label ?? t('result.speak')}
        icon="volume-mute"
        variant={variant}
        accessibilityState={{ disabled: true }}
        accessibilityHint={hint}
        onPress={() => showToast(hint)}
        style={styles.unavailable}
      />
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
      // Android keeps a view disabled until the state is explicitly false.
      accessibilityState={{ disabled: false }}
      onPress={() => speakText({ text, language }).catch(() => showToast(t('result.speechFailed')))}
    />
  );
}

const styles = StyleSheet.create({
  unavailable: { opacity: OPACITY.disabled },
});
