import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Touchable } from '../../../components/controls/Touchable';
import { Card } from '../../../components/layout/Card';
import { Badge } from '../../../components/details/Badge';
import { AppText } from '../../../components/text/AppText';
import { SPACING } from '../../../theme/tokens';
import { LetterTiles } from './LetterTiles';

interface DictionaryCardProps {
  /** Puts the illustration above the text instead of beside it. */
  isStacked: boolean;
  tileSize: number;
  style?: StyleProp<ViewStyle>;
}

export function DictionaryCard({ isStacked, tileSize, style }: DictionaryCardProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Touchable
      label={t('titles.dictionary')}
      accessibilityHint={t('more.dictionaryDetail')}
      onPress={() => router.navigate('/more/dictionary')}
      style={style}
    >
      <Card variant="tinted" style={[styles.card, isStacked ? styles.column : styles.row]}>
        <View style={styles.description}>
          <AppText size={22} weight={700} color="onPrimaryContainer">
            {t('titles.dictionary')}
          </AppText>
          <AppText size={14} color="onPrimaryContainer">
            {t('more.dictionaryDetail')}
          </AppText>
          <Badge icon="cloud-offline-outline" label={t('more.worksOffline')} style={styles.badge} />
        </View>
        <LetterTiles tileSize={tileSize} />
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, justifyContent: 'space-between', gap: SPACING.md, padding: SPACING.xl },
  row: { flexDirection: 'row' },
  column: { flexDirection: 'column-reverse' },
  description: { flexShrink: 1, alignItems: 'flex-start', gap: SPACING.xs },
  badge: { marginTop: SPACING.sm },
});
