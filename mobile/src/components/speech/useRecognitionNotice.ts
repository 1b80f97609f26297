import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/formatters';
import { useServices } from '../../services/ServicesContext';
import type { RecognitionFailure } from '../../state/recognition/recognitionState';
import type { ButtonAction } from '../controls/Button';
import type { IconName } from '../text/Icon';

/** The content of a banner, or of an empty state, which also shows the title. */
export interface Notice {
  icon: IconName;
  title: string;
  message: string;
  action?: ButtonAction;
}

const FAILURE_NOTICES = {
  'nothing-heard': { icon: 'ear-outline', key: 'nothingHeard' },
  'permission-denied': { icon: 'mic-off-outline', key: 'permissionDenied' },
  unavailable: { icon: 'mic-off-outline', key: 'unavailable' },
  'language-unsupported': { icon: 'language-outline', key: 'languageUnsupported' },
  network: { icon: 'cloud-offline-outline', key: 'network' },
  interrupted: { icon: 'pause-circle-outline', key: 'interrupted' },
  failed: { icon: 'alert-circle-outline', key: 'failed' },
} as const;

export function useRecognitionNotice(failure: RecognitionFailure | null): Notice | null {
  const { t } = useTranslation();
  const { formatLanguage } = useFormatters();
  const services = useServices();
  if (!failure) return null;
  const { icon, key } = FAILURE_NOTICES[failure.reason];
  const settingsAction = {
    label: t('common.openSettings'),
    onPress: () => void services.openSystemSettings(),
  };
  return {
    icon,
    title: t(`microphone.${key}Title`),
    message: t(`microphone.${key}`, { language: formatLanguage(failure.language) }),
    action: failure.reason === 'permission-denied' ? settingsAction : undefined,
  };
}
