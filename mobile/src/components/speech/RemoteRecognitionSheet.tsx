import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useFormatters } from '../../i18n/formatters';
import { useStores } from '../../state/storeHooks';
import { SPACING } from '../../theme/tokens';
import { Button } from '../controls/Button';
import { IconTile } from '../layout/IconTile';
import { BottomSheet } from '../overlays/BottomSheet';
import { AppText } from '../text/AppText';

interface RemoteRecognitionSheetProps {
  isOpen: boolean;
  language: string;
  isRotated?: boolean;
}

/** Asks before the system's speech service receives audio for the first time. */
export const RemoteRecognitionSheet = memo(function RemoteRecognitionSheet({
  language,
  ...sheetProps
}: RemoteRecognitionSheetProps): ReactNode {
  const { t } = useTranslation();
  const { formatLanguage } = useFormatters();
  const { recognition } = useStores();
  const declineConsent = (): void => recognition.cancelListening();
  return (
    <BottomSheet {...sheetProps} title={t('microphone.consentTitle')} onClose={declineConsent}>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <View style={styles.row}>
          <IconTile icon="cloud-upload-outline" />
          <AppText style={styles.text}>
            {t('microphone.consentMessage', { language: formatLanguage(language) })}
          </AppText>
        </View>
        <View style={styles.row}>
          <IconTile icon="shield-checkmark-outline" tone="accent" />
          <AppText style={styles.text}>{t('microphone.consentDetail')}</AppText>
        </View>
        <Button
          label={t('microphone.consentAccept')}
          onPress={() => recognition.acceptRemoteRecognition()}
        />
        <Button label={t('common.cancel')} variant="neutral" onPress={declineConsent} />
      </ScrollView>
    </BottomSheet>
  );
});

const styles = StyleSheet.create({
  content: { gap: SPACING.sm, padding: SPACING.xl, paddingTop: SPACING.sm },
  row: { flexDirection: 'row', gap: SPACING.md, marginBottom: SPACING.md },
  text: { flex: 1 },
});
