import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../components/controls/Button';
import { useShowToast } from '../../../components/overlays/ToastHost';
import { AppText } from '../../../components/text/AppText';
import { useSetting, useUpdateSettings } from '../../../state/storeHooks';
import { createThemedStyles } from '../../../theme/ThemeContext';
import { RADIUS, SPACING } from '../../../theme/tokens';

/** Consent is given at the first use of the microphone that needs it, and withdrawn here. */
export function AudioConsent(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const showToast = useShowToast();
  const isAccepted = useSetting('isRemoteRecognitionAccepted');
  const updateSettings = useUpdateSettings();

  function withdrawConsent(): void {
    updateSettings({ isRemoteRecognitionAccepted: false });
    showToast(t('privacy.consentWithdrawn'));
  }

  return (
    <View style={styles.consent}>
      <AppText size={14} weight={500} style={styles.status}>
        {isAccepted ? t('privacy.consentGiven') : t('privacy.consentMissing')}
      </AppText>
      {isAccepted && (
        <Button
          label={t('privacy.withdrawConsent')}
          variant="surface"
          isCompact
          onPress={withdrawConsent}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  consent: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
    padding: SPACING.md,
    borderRadius: RADIUS.control,
    backgroundColor: colors.surfaceInset,
  },
  status: { flexShrink: 1 },
}));
