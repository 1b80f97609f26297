import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../state/storeHooks';
import { Banner } from '../feedback/Banner';
import { ConnectionBanner } from '../feedback/ConnectionBanner';

/** Offers a retry, or names the missing connection if that is the cause. */
export function TranslationFailure({ onRetry }: { onRetry: () => void }): ReactNode {
  const { t } = useTranslation();
  if (!useIsOnline()) return <ConnectionBanner />;
  return (
    <Banner
      icon="alert-circle-outline"
      tone="error"
      message={t('result.failed')}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}
