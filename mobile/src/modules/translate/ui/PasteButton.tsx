import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/controls/Button';
import { IconButton } from '../../../components/controls/IconButton';
import { useShowToast } from '../../../components/overlays/ToastHost';
import { useServices } from '../../../services/ServicesContext';
import { appendText } from '../logic/appendText';
import type { TranslateController } from '../logic/TranslateController';

interface PasteButtonProps {
  controller: TranslateController;
  isProminent: boolean;
}

export function PasteButton({ controller, isProminent }: PasteButtonProps): ReactNode {
  const { t } = useTranslation();
  const { clipboard } = useServices();
  const showToast = useShowToast();

  async function pasteText(): Promise<void> {
    // A declined paste permission gives no text, like an empty clipboard.
    const pastedText = await clipboard.readText().catch(() => '');
    if (pastedText.trim() === '') showToast(t('translate.nothingToPaste'));
    else controller.editText(appendText(controller.store.getState().text, pastedText));
  }

  const buttonProps = {
    label: t('translate.paste'),
    icon: 'clipboard-outline',
    onPress: pasteText,
  } as const;
  return isProminent ? (
    <Button {...buttonProps} variant="tonal" />
  ) : (
    <IconButton {...buttonProps} color="textSecondary" />
  );
}
