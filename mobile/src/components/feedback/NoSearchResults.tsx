import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from './EmptyState';
import { useAnnouncement } from './useAnnouncement';

export function NoSearchResults({ onClearQuery }: { onClearQuery: () => void }): ReactNode {
  const { t } = useTranslation();
  useAnnouncement(t('common.noResultsTitle'));
  return (
    <EmptyState
      icon="search-outline"
      title={t('common.noResultsTitle')}
      message={t('common.noResultsMessage')}
      action={{ label: t('common.showAll'), onPress: onClearQuery }}
    />
  );
}
