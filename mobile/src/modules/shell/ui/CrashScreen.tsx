import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { createThemedStyles } from '../../../theme/ThemeContext';

/** The error itself is not shown, because it could quote the user's text. */
export function CrashScreen({ retry }: ErrorBoundaryProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={useStyles().screen}>
      <EmptyState
        icon="alert-circle-outline"
        tone="error"
        title={t('shell.crashTitle')}
        message={t('shell.crashMessage')}
        action={{ label: t('common.retry'), onPress: retry }}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
}));
