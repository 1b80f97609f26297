import { getPartnerLanguage } from '@mafhoom/common/languages';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../../components/overlays/ConfirmDialog';
import { useServices } from '../../../services/ServicesContext';
import { changeInterfaceLanguage } from '../../../state/appLifecycle';
import { useSession, useSetting, useStores } from '../../../state/storeHooks';
import { ChoiceRow } from './ChoiceRow';

/** Each language has its own name, so that a reader of only one can find it. */
const LANGUAGE_OPTIONS = [
  { value: 'ar', label: 'العربية', language: 'ar' },
  { value: 'en', label: 'English', language: 'en' },
] as const;

export function LanguageRow(): ReactNode {
  const { t } = useTranslation();
  const stores = useStores();
  const services = useServices();
  const language = useSetting('uiLang');
  const unsavedWork = useSession((state) => state.unsavedWork);
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  function switchLanguage(): void {
    setIsDialogOpen(false);
    void changeInterfaceLanguage(stores, services, getPartnerLanguage(language));
  }

  return (
    <>
      <ChoiceRow
        label={t('settings.language')}
        options={LANGUAGE_OPTIONS}
        value={language}
        onChange={unsavedWork.length > 0 ? () => setIsDialogOpen(true) : switchLanguage}
      />
      <ConfirmDialog
        isOpen={isDialogOpen}
        icon="language-outline"
        title={t('settings.languageTitle')}
        message={[
          t('settings.languageMessage'),
          ...unsavedWork.map((kind) => `• ${t(`settings.${kind}`)}`),
        ].join('\n')}
        confirmAction={{ label: t('settings.languageConfirm'), onPress: switchLanguage }}
        onClose={() => setIsDialogOpen(false)}
      />
    </>
  );
}
