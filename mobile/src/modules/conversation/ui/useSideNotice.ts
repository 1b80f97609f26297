import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useRecognitionNotice, type Notice } from '../../../components/speech/useRecognitionNotice';
import { useFormatters } from '../../../i18n/formatters';
import { findSupportFailure, getMicFailure } from '../../../state/recognition/recognitionState';
import { useRecognition } from '../../../state/recognition/useRecognition';
import { useIsOnline } from '../../../state/storeHooks';
import type { SideProps } from './sideProps';

/** Describes the most important problem of one half, if it has any. */
export function useSideNotice({ controller, side, language }: SideProps): Notice | null {
  const { t } = useTranslation();
  const { formatLanguage } = useFormatters();
  const isOnline = useIsOnline();
  const support = useRecognition((state) => state.support);
  const micFailure = useRecognition((state) => getMicFailure(state, side, language));
  const speechFailure = useStore(controller.store, (state) => state.speechFailure);
  const recognitionNotice = useRecognitionNotice(
    findSupportFailure(support, language) ?? micFailure,
  );

  if (speechFailure?.side === side) {
    const languageName = formatLanguage(speechFailure.language);
    return {
      icon: 'volume-mute-outline',
      title: t('result.speechFailed'),
      message: t(`result.${speechFailure.reason}`, { language: languageName }),
    };
  }
  if (isOnline) return recognitionNotice;
  return {
    icon: 'cloud-offline-outline',
    title: t('microphone.offlineTitle'),
    message: t('microphone.offline'),
  };
}
