import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { Screen } from '../../../components/layout/Screen';

export function NotFoundScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('titles.app')}>
      <EmptyState
        icon="compass-outline"
        title={t('shell.notFoundTitle')}
        message={t('shell.notFoundMessage')}
        action={{ label: t('shell.goToTranslate'), onPress: () => router.dismissTo('/') }}
      />
    </Screen>
  );
}
