import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { Screen } from '../../../components/layout/Screen';
import { useHistory } from '../../../state/storeHooks';
import { ClearHistoryButton } from './ClearHistoryButton';
import { HistoryBrowser } from './HistoryBrowser';

export function HistoryScreen(): ReactNode {
  const { t } = useTranslation();
  const hasEntries = useHistory(({ entries }) => entries.length > 0);
  return (
    <Screen title={t('titles.history')} onBack={router.back} actions={<ClearHistoryButton />}>
      {hasEntries ? (
        <HistoryBrowser />
      ) : (
        <EmptyState
          icon="time-outline"
          title={t('history.emptyTitle')}
          message={t('history.emptyMessage')}
          action={{ label: t('shell.goToTranslate'), onPress: () => router.navigate('/') }}
        />
      )}
    </Screen>
  );
}
