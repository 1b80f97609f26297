import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../services/ServicesContext';
import { usePlayHaptic } from '../../state/storeHooks';
import { IconButton } from '../controls/IconButton';
import { useShowToast } from '../overlays/ToastHost';

export function CopyButton({ text, label }: { text: string; label?: string }): ReactNode {
  const { t } = useTranslation();
  const { clipboard } = useServices();
  const showToast = useShowToast();
  const playHaptic = usePlayHaptic();

  async function copyText(): Promise<void> {
    await clipboard.writeText(text);
    playHaptic('success');
    showToast(t('result.copied'));
  }

  return (
    <IconButton
      label={label ?? t('result.copy')}
      icon="copy-outline"
      onPress={() => copyText().catch(() => showToast(t('result.copyFailed')))}
    />
  );
}
