import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Banner } from '../../../components/feedback/Banner';
import { ConnectionBanner } from '../../../components/feedback/ConnectionBanner';
import { useAnnouncement } from '../../../components/feedback/useAnnouncement';
import { AppText } from '../../../components/text/AppText';
import { Icon } from '../../../components/text/Icon';
import { useIsOnline } from '../../../state/storeHooks';
import { useTheme } from '../../../theme/ThemeContext';
import { SPACING } from '../../../theme/tokens';
import { isPartlyRecognized, type ScanPage } from '../logic/scanState';

/** The progress of recognition, what limits its result, and the next step. */
export function PageNotices({ page }: { page: ScanPage }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  const isRecognizing = page.recognition.kind === 'recognizing';
  const isEdited = page.editedText !== null;
  const hint = isEdited ? t('camera.edited') : t('camera.recognized');
  const status = isRecognizing ? t('camera.recognizing') : hint;
  useAnnouncement(status);
  return (
    <>
      <ConnectionBanner />
      {isPartlyRecognized(page) && (
        <Banner icon="warning-outline" message={t('camera.incomplete')} />
      )}
      {(isOnline || isRecognizing) && (
        <View style={styles.status}>
          {isRecognizing ? (
            <ActivityIndicator aria-hidden color={colors.primary} />
          ) : (
            <Icon name={isEdited ? 'checkmark-circle-outline' : 'scan-outline'} size={18} />
          )}
          <AppText size={14} weight={500} color="textSecondary" style={styles.statusText}>
            {status}
          </AppText>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  status: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: SPACING.sm },
  statusText: { flexShrink: 1 },
});
