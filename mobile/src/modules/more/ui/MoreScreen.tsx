import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { NavigationRow } from '../../../components/layout/NavigationRow';
import { RowGroup } from '../../../components/layout/RowGroup';
import { Screen } from '../../../components/layout/Screen';
import { AppText } from '../../../components/text/AppText';
import { Icon } from '../../../components/text/Icon';
import { useFavourites, useHistory, useStores } from '../../../state/storeHooks';
import { SPACING } from '../../../theme/tokens';
import { useHasLargeFont } from '../../../theme/useHasLargeFont';
import { useIsTablet } from '../../../theme/useIsTablet';
import { useIsTwoColumn } from '../../../theme/useIsTwoColumn';
import { CollectionCard } from './CollectionCard';
import { DictionaryCard } from './DictionaryCard';

export function MoreScreen(): ReactNode {
  const { t } = useTranslation();
  const isTwoColumn = useIsTwoColumn();
  // A phone in landscape also has two columns, but no room for stacked cards.
  const isTablet = useIsTablet() && isTwoColumn;
  const isStacked = useHasLargeFont() || isTablet;
  const entryCount = useHistory(({ entries }) => entries.length);
  const { findEntry } = useStores().history.getState();
  const favouriteCount = useFavourites(
    ({ favourites }) =>
      favourites.filter(({ kind, refId }) => kind !== 'translation' || findEntry(refId)).length,
  );
  return (
    <Screen title={t('titles.more')}>
      <ScrollView contentContainerStyle={[styles.content, isTwoColumn && styles.wideContent]}>
        <View style={[styles.group, isTwoColumn && styles.row]}>
          <DictionaryCard
            isStacked={isStacked}
            tileSize={isTablet ? 128 : 56}
            style={isTwoColumn && styles.cell}
          />
          <View style={[styles.group, isTwoColumn && styles.cell]}>
            <View style={[styles.group, styles.growing, !isStacked && styles.row]}>
              <CollectionCard
                name="history"
                icon="time-outline"
                tone="accent"
                itemCount={entryCount}
                style={isStacked ? styles.growing : styles.cell}
              />
              <CollectionCard
                name="favourites"
                icon="star-outline"
                tone="warning"
                itemCount={favouriteCount}
                style={isStacked ? styles.growing : styles.cell}
              />
            </View>
            <RowGroup>
              <NavigationRow
                icon="settings-outline"
                tone="tertiary"
                title={t('titles.settings')}
                description={t('more.settingsDetail')}
                onPress={() => router.navigate('/more/settings')}
              />
            </RowGroup>
          </View>
        </View>
        <View style={styles.note}>
          <Icon name="shield-checkmark-outline" color="accent" />
          <AppText size={14} color="textSecondary" isCentered>
            {t('more.storageNote')}
          </AppText>
        </View>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { alignSelf: 'center', width: '100%', maxWidth: 960, padding: SPACING.lg },
  wideContent: { flexGrow: 1, justifyContent: 'center', padding: SPACING.xxl },
  group: { gap: SPACING.md },
  row: { flexDirection: 'row' },
  cell: { flex: 1 },
  growing: { flexGrow: 1 },
  note: { alignItems: 'center', gap: SPACING.sm, padding: SPACING.xxxl },
});
