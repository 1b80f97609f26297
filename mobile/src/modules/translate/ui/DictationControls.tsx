import { MAX_TEXT_LENGTH } from '@mafhoom/common/api';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { Banner } from '../../../components/feedback/Banner';
import { MicButton } from '../../../components/speech/MicButton';
import { useRecognitionNotice } from '../../../components/speech/useRecognitionNotice';
import { AppText } from '../../../components/text/AppText';
import { useFormatters } from '../../../i18n/formatters';
import { getMicFailure } from '../../../state/recognition/recognitionState';
import { useRecognition } from '../../../state/recognition/useRecognition';
import { useStores } from '../../../state/storeHooks';
import { appendText } from '../logic/appendText';
import type { TranslateController } from '../logic/TranslateController';

interface DictationButtonProps {
  controller: TranslateController;
  language: string;
  isProminent: boolean;
}

export function DictationButton({
  controller,
  language,
  isProminent,
}: DictationButtonProps): ReactNode {
  const { t } = useTranslation();
  const { formatLanguage } = useFormatters();
  const { recognition } = useStores();

  function startDictation(): void {
    Keyboard.dismiss();
    void recognition.startListening({
      micId: 'dictation',
      language,
      maxLength: MAX_TEXT_LENGTH - controller.store.getState().text.length,
      onResult: (transcript) =>
        controller.editText(appendText(controller.store.getState().text, transcript), 'voice'),
    });
  }

  return (
    <MicButton
      micId="dictation"
      label={t('microphone.dictate', { language: formatLanguage(language) })}
      language={language}
      variant={isProminent ? 'filled' : 'tonal'}
      onStart={startDictation}
    />
  );
}

export function DictationStatus({ language }: { language: string }): ReactNode {
  const { t } = useTranslation();
  const { formatLanguage } = useFormatters();
  return (
    <AppText size={14} weight={600} color="error" style={styles.status}>
      {t('microphone.listeningIn', { language: formatLanguage(language) })}
    </AppText>
  );
}

export function DictationFailure({ language }: { language: string }): ReactNode {
  const failure = useRecognition((state) => getMicFailure(state, 'dictation', language));
  const notice = useRecognitionNotice(failure);
  return notice && <Banner {...notice} />;
}

const styles = StyleSheet.create({
  status: { flex: 1 },
});
