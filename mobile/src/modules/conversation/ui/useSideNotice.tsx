import { useIsFocused } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Banner } from '../../../components/feedback/Banner';
import { RecognitionFailureBanner } from '../../../components/speech/RecognitionFailureBanner';
import { useFormatters } from '../../../i18n/formatters';
import { findSupportFailure, getMicFailure } from '../../../state/recognition/recognitionState';
import { useRecognition } from '../../../state/recognition/useRecognition';
import { useIsOnline } from '../../../state/storeHooks';
import type { SideProps } from './sideProps';

/** Returns the banner for the most important problem of one half, if it has any. */
export function useSideNotice({ controller, side, language }: SideProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatLanguage } = useFormatters();
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const support = useRecognition((state) => state.support);
  const micFailure = useRecognition((state) => getMicFailure(state, side, language));
  const speechFailure = useStore(controller.store, (state) => state.speechFailure);
  const recognitionFailure = findSupportFailure(support, language) ?? micFailure;

  // A banner announces itself, also from a tab that is mounted but hidden.
  if (!isFocused) return null;
  if (!isOnline) return <Banner icon="cloud-offline-outline" message={t('microphone.offline')} />;
  if (recognitionFailure) return <RecognitionFailureBanner {...recognitionFailure} />;
  if (speechFailure?.side !== side) return null;
  return (
    <Banner
      icon="volume-mute-outline"
      message={t(`result.${speechFailure.reason}`, {
        language: formatLanguage(speechFailure.language),
      })}
    />
  );
}
