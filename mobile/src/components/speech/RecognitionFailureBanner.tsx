import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/formatters';
import { useServices } from '../../services/ServicesContext';
import type { RecognitionFailure } from '../../state/recognition/recognitionState';
import { Banner } from '../feedback/Banner';

const FAILURE_BANNERS = {
  'nothing-heard': { icon: 'ear-outline', messageKey: 'nothingHeard' },
  'permission-denied': { icon: 'mic-off-outline', messageKey: 'permissionDenied' },
  unavailable: { icon: 'mic-off-outline', messageKey: 'unavailable' },
  'language-unsupported': { icon: 'language-outline', messageKey: 'languageUnsupported' },
  network: { icon: 'cloud-offline-outline', messageKey: 'network' },
  interrupted: { icon: 'pause-circle-outline', messageKey: 'interrupted' },
  failed: { icon: 'alert-circle-outline', messageKey: 'failed' },
} as const;

export function RecognitionFailureBanner({ reason, language }: RecognitionFailure): ReactNode {
  const { t } = useTranslation();
  const { formatLanguage } = useFormatters();
  const services = useServices();
  const { icon, messageKey } = FAILURE_BANNERS[reason];
  const settingsAction = {
    label: t('common.openSettings'),
    onPress: () => void services.openSystemSettings(),
  };
  return (
    <Banner
      icon={icon}
      message={t(`microphone.${messageKey}`, { language: formatLanguage(language) })}
      action={reason === 'permission-denied' ? settingsAction : undefined}
    />
  );
}
