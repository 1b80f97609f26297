import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { LocalizedText } from '../../state/sessionStore';
import { useStores } from '../../state/storeHooks';
import type { ColorName } from '../../theme/tokens';
import { IconButton } from '../controls/IconButton';

/** Disabled while `text` is empty. */
export function LargeTextButton({
  text,
  language,
  color,
}: LocalizedText & { color?: ColorName }): ReactNode {
  const { t } = useTranslation();
  const { session } = useStores();

  function openLargeText(): void {
    session.setState({ largeText: { text, language } });
    router.navigate('/large-text');
  }

  return (
    <IconButton
      label={t('result.largeText')}
      icon="expand-outline"
      color={color}
      isDisabled={text === ''}
      onPress={openLargeText}
    />
  );
}
