import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../services/ServicesContext';
import { IconButton } from '../controls/IconButton';
import { useShowToast } from '../overlays/ToastHost';

export function ShareButton({ text, label }: { text: string; label?: string }): ReactNode {
  const { t } = useTranslation();
  const { share } = useServices();
  const showToast = useShowToast();
  return (
    <IconButton
      label={label ?? t('result.share')}
      icon="share-outline"
      onPress={() => share.shareText(text).catch(() => showToast(t('result.shareFailed')))}
    />
  );
}
