import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { NavigationRow } from '../../../components/layout/NavigationRow';
import { RowGroup } from '../../../components/layout/RowGroup';
import { Screen } from '../../../components/layout/Screen';
import { MAX_CONTENT_WIDTH, SPACING } from '../../../theme/tokens';

const DESTINATIONS = [
  { name: 'dictionary', icon: 'book-outline', tone: 'primary' },
  { name: 'history', icon: 'time-outline', tone: 'accent' },
  { name: 'favourites', icon: 'star-outline', tone: 'warning' },
  { name: 'settings', icon: 'settings-outline', tone: 'tertiary' },
] as const;

export function MoreScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('titles.more')}>
      <ScrollView contentContainerStyle={styles.content}>
        <RowGroup>
          {DESTINATIONS.map(({ name, icon, tone }) => (
            <NavigationRow
              key={name}
              icon={icon}
              tone={tone}
              title={t(`titles.${name}`)}
              onPress={() => router.navigate(`/more/${name}`)}
            />
          ))}
        </RowGroup>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { alignSelf: 'center', width: '100%', maxWidth: MAX_CONTENT_WIDTH, padding: SPACING.lg },
});
