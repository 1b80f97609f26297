import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/text/AppText';
import { Icon } from '../../../components/text/Icon';
import { useFormatters } from '../../../i18n/formatters';
import { SPACING } from '../../../theme/tokens';
import { SIDE_COLORS, type SideProps } from './sideProps';

export function FirstUseHint({ side, language }: SideProps): ReactNode {
  const { t } = useTranslation();
  const { formatLanguage } = useFormatters();
  const { main, onContainer } = SIDE_COLORS[side];
  return (
    <View style={styles.hint}>
      <Icon name="chatbubbles-outline" size={40} color={main} />
      <AppText role="heading" size={22} weight={600} color={onContainer} isCentered>
        {t('conversation.speak', { language: formatLanguage(language) })}
      </AppText>
      <AppText size={14} color={onContainer} isCentered>
        {t('conversation.firstUseMessage')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  hint: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
  },
});
