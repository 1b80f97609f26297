import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/controls/Button';
import { useAnnouncement } from '../../../components/feedback/useAnnouncement';
import type { Notice } from '../../../components/speech/useRecognitionNotice';
import { AppText } from '../../../components/text/AppText';
import { Icon } from '../../../components/text/Icon';
import { useFormatters } from '../../../i18n/formatters';
import { SPACING } from '../../../theme/tokens';
import { SIDE_COLORS, type SideProps } from './sideProps';

/** Fills a half without turns: with `notice`, or else with how to start. */
export function EmptyHalf({
  side,
  language,
  notice,
}: SideProps & { notice: Notice | null }): ReactNode {
  const { t } = useTranslation();
  const { formatLanguage } = useFormatters();
  const { main, onContainer } = SIDE_COLORS[side];
  const { icon, title, message, action }: Notice = notice ?? {
    icon: 'chatbubbles-outline',
    title: t('conversation.speak', { language: formatLanguage(language) }),
    message: t('conversation.firstUseMessage'),
  };
  useAnnouncement(notice?.message ?? null);
  return (
    <View role={notice ? 'alert' : undefined} style={styles.container}>
      {/* A half of a small phone has no room for both an icon and a button. */}
      {!action && <Icon name={icon} size={36} color={notice ? 'warning' : main} />}
      <AppText role="heading" size={20} weight={600} color={onContainer} isCentered>
        {title}
      </AppText>
      <AppText size={14} color={onContainer} isCentered>
        {message}
      </AppText>
      {action && <Button {...action} icon="settings-outline" style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
  },
  action: { marginTop: SPACING.xs },
});
