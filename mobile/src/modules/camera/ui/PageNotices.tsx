import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Button } from '../../../components/controls/Button';
import { Banner } from '../../../components/feedback/Banner';
import { ConnectionBanner } from '../../../components/feedback/ConnectionBanner';
import { useAnnouncement } from '../../../components/feedback/useAnnouncement';
import { AppText } from '../../../components/text/AppText';
import { Icon } from '../../../components/text/Icon';
import { useTheme } from '../../../theme/ThemeContext';
import { SPACING } from '../../../theme/tokens';
import { getBlocks, isPartlyRecognized } from '../logic/scanState';
import type { PageSelectionProps } from './PageViewer';

/** The progress of recognition, what limits its result, and the next step. */
export function PageNotices({
  page,
  onSelect,
}: Omit<PageSelectionProps, 'selectedBlock'>): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const firstBlock = getBlocks(page).at(0);
  const isRecognizing = page.recognition.kind === 'recognizing';
  const editNote = page.editedText === null ? null : t('camera.edited');
  const status = isRecognizing ? t('camera.recognizing') : editNote;
  useAnnouncement(status ?? t('camera.recognized'));
  return (
    <>
      <ConnectionBanner />
      {isPartlyRecognized(page) && (
        <Banner icon="warning-outline" message={t('camera.incomplete')} />
      )}
      {status !== null && (
        <View style={styles.status}>
          {isRecognizing ? (
            <ActivityIndicator aria-hidden color={colors.primary} />
          ) : (
            <Icon name="checkmark-circle-outline" size={18} />
          )}
          <AppText size={14} weight={500} color="textSecondary" style={styles.statusText}>
            {status}
          </AppText>
        </View>
      )}
      {firstBlock && (
        <Button
          label={t('camera.recognized')}
          accessibilityHint={t('camera.firstSentenceHint')}
          icon="scan-outline"
          variant="plain"
          isCompact
          onPress={() => onSelect(firstBlock.id)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  status: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    minHeight: 36,
  },
  statusText: { flexShrink: 1 },
});
