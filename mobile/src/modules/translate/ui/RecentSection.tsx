import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/controls/Button';
import { NavigationRow } from '../../../components/layout/NavigationRow';
import { openFromTranslate } from '../../../components/translation/contentLinks';
import { HistoryEntryRow } from '../../../components/translation/ContentRows';
import { useHistory } from '../../../state/storeHooks';
import { RowSection } from './RowSection';

const RECENT_ENTRY_COUNT = 3;

const SHORTCUTS = [
  { route: 'camera', icon: 'camera-outline', tone: 'primary' },
  { route: 'conversation', icon: 'chatbubbles-outline', tone: 'accent' },
  { route: 'phrases', icon: 'albums-outline', tone: 'warning' },
] as const;

/** The latest translations or, on first use, shortcuts to the other features. */
export function RecentSection(): ReactNode {
  const { t } = useTranslation();
  const entries = useHistory((state) => state.entries);

  if (entries.length === 0) {
    return (
      <RowSection title={t('translate.firstUseTitle')}>
        {SHORTCUTS.map(({ route, icon, tone }) => (
          <NavigationRow
            key={route}
            icon={icon}
            tone={tone}
            title={t(`translate.${route}Shortcut`)}
            description={t(`translate.${route}ShortcutDetail`)}
            onPress={() => router.navigate(`/${route}`)}
          />
        ))}
      </RowSection>
    );
  }
  return (
    <RowSection
      title={t('translate.recent')}
      action={
        <Button
          label={t('translate.seeAll')}
          variant="plain"
          isCompact
          onPress={() => openFromTranslate('/more/history')}
        />
      }
    >
      {entries.slice(0, RECENT_ENTRY_COUNT).map((entry) => (
        <HistoryEntryRow key={entry.id} entry={entry} />
      ))}
    </RowSection>
  );
}
