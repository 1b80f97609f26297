import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Touchable } from '../../../components/controls/Touchable';
import { Card } from '../../../components/layout/Card';
import { IconTile } from '../../../components/layout/IconTile';
import { AppText } from '../../../components/text/AppText';
import { Icon, type IconName } from '../../../components/text/Icon';
import { SPACING, type Tone } from '../../../theme/tokens';

interface CollectionCardProps {
  name: 'history' | 'favourites';
  icon: IconName;
  tone: Tone;
  itemCount: number;
  style?: StyleProp<ViewStyle>;
}

export function CollectionCard({
  name,
  icon,
  tone,
  itemCount,
  style,
}: CollectionCardProps): ReactNode {
  const { t } = useTranslation();
  const total = itemCount.toLocaleString('en-US');
  return (
    <Touchable
      label={t(`titles.${name}`)}
      accessibilityHint={t('more.itemTotal', { total })}
      onPress={() => router.navigate(`/more/${name}`)}
      style={style}
    >
      <Card style={styles.card}>
        <View style={styles.header}>
          <IconTile icon={icon} tone={tone} />
          {itemCount > 0 ? (
            <AppText size={20} weight={700}>
              {total}
            </AppText>
          ) : (
            <Icon name="chevron-forward" size={18} />
          )}
        </View>
        <AppText size={18} weight={600}>
          {t(`titles.${name}`)}
        </AppText>
        <AppText size={14} color="textSecondary">
          {t(`more.${name}Detail`)}
        </AppText>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginBottom: SPACING.xl,
  },
});
