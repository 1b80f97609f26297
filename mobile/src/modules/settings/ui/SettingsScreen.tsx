import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../../components/layout/Screen';
import { SplitView } from '../../../components/layout/SplitView';
import { useBackButton } from '../../../components/layout/useBackButton';
import { useIsTwoColumn } from '../../../theme/useIsTwoColumn';
import { SETTINGS_PAGES, type SettingsPageName } from '../logic/settingsPages';
import { LicencesPage } from './LicencesPage';
import { PrivacyPage } from './PrivacyPage';
import { SettingsList } from './SettingsList';

function closePage(): void {
  router.dismissTo('/more/settings');
}

/** Serves `/more/settings` and its sub-pages. Two columns show the list and a page on both. */
export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const isTwoColumn = useIsTwoColumn();
  const { page } = useLocalSearchParams<{ page?: string }>();
  const requestedPage = SETTINGS_PAGES.find(({ name }) => name === page)?.name;
  const detailPage = requestedPage ?? 'privacy';
  const isListVisible = isTwoColumn || requestedPage === undefined;

  // A page selected in two columns has no stack entry to pop once the window narrows.
  useBackButton(isListVisible ? null : closePage);

  function openPage(name: SettingsPageName): void {
    // Changing the parameter keeps the list mounted, with its scroll position.
    if (isTwoColumn) router.setParams({ page: name });
    else router.navigate(`/more/settings/${name}`);
  }

  return (
    <Screen
      title={isListVisible ? t('titles.settings') : t(`settings.${detailPage}`)}
      onBack={isListVisible ? () => router.dismissTo('/more') : closePage}
    >
      <SplitView
        primaryPane={requestedPage ? 'detail' : 'list'}
        list={<SettingsList selectedPage={isTwoColumn ? detailPage : null} onOpenPage={openPage} />}
        detail={detailPage === 'privacy' ? <PrivacyPage /> : <LicencesPage />}
      />
    </Screen>
  );
}
