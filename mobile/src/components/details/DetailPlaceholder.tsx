import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../text/AppText';
import { Icon, type IconName } from '../text/Icon';

/** Fills the detail column beside an empty list, whose own empty state has the next action. */
export function DetailPlaceholder({ icon }: { icon: IconName }): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.placeholder}>
      <Icon name={icon} size={56} color="outline" />
      <AppText color="textSecondary" isCentered>
        {t('lists.noSelection')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  placeholder: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.sm },
});
