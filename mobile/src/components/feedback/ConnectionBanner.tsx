import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../state/storeHooks';
import { Banner } from './Banner';

/** Renders nothing while the device is online. */
export function ConnectionBanner(): ReactNode {
  const { t } = useTranslation();
  return !useIsOnline() && <Banner icon="cloud-offline-outline" message={t('result.offline')} />;
}
