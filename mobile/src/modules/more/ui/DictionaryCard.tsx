import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { Touchable } from '../../../components/controls/Touchable';
import { Card } from '../../../components/layout/Card';
import { AppText } from '../../../components/text/AppText';
import { Icon } from '../../../components/text/Icon';
import { createThemedStyles } from '../../../theme/ThemeContext';
import { RADIUS, SPACING } from '../../../theme/tokens';
import { useIsTwoColumn } from '../../../theme/useIsTwoColumn';
import { LetterTiles } from './LetterTiles';

interface DictionaryCardProps {
  /** Puts the illustration above the text instead of beside it. */
  isStacked: boolean;
  style?: StyleProp<ViewStyle>;
}

export function DictionaryCard({ isStacked, style }: DictionaryCardProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isTwoColumn = useIsTwoColumn();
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
          <View style={styles.badge}>
            <Icon name="cloud-offline-outline" size={16} color="primary" />
            <AppText size={12} weight={600} color="primary" style={styles.badgeLabel}>
              {t('more.alwaysAvailable')}
            </AppText>
          </View>
        </View>
        <LetterTiles tileSize={isTwoColumn ? 96 : 56} />
      </Card>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { flexGrow: 1, justifyContent: 'space-between', gap: SPACING.md, padding: SPACING.xl },
  row: { flexDirection: 'row' },
  column: { flexDirection: 'column-reverse' },
  description: { flexShrink: 1, alignItems: 'flex-start', gap: SPACING.xs },
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    maxWidth: '100%',
    marginTop: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.card,
    backgroundColor: colors.onPrimary,
  },
  badgeLabel: { flexShrink: 1 },
}));
