import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '../../../components/feedback/Banner';
import { AppText } from '../../../components/text/AppText';
import { createThemedStyles } from '../../../theme/ThemeContext';
import { MAX_CONTENT_WIDTH, RADIUS, SPACING } from '../../../theme/tokens';
import { useScan, useScanController } from '../logic/ScanContext';
import type { PhotoImport } from '../logic/usePhotoImport';

interface CameraNoticeProps {
  photoImport: PhotoImport;
  isCameraReady: boolean;
}

/** The last import error, the retake in progress, or a hint for the first photo. */
export function CameraNotice({ photoImport, isCameraReady }: CameraNoticeProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const controller = useScanController();
  const isScanMode = useScan((state) => state.isScanMode);
  const hasPages = useScan(({ pages }) => pages.length > 0);
  const retakeIndex = useScan(({ pages, retakePageId }) =>
    pages.findIndex(({ id }) => id === retakePageId),
  );
  const { error, dismissError } = photoImport;
  return (
    <View style={styles.notices}>
      {error && (
        <Banner
          icon="alert-circle-outline"
          tone="error"
          message={t(`camera.${error}`)}
          action={{ label: t('common.close'), onPress: dismissError }}
        />
      )}
      {retakeIndex >= 0 && (
        <Banner
          icon="camera-outline"
          tone="primary"
          message={t('camera.retaking', { number: retakeIndex + 1 })}
          action={{ label: t('common.cancel'), onPress: () => controller.setRetakePage(null) }}
        />
      )}
      {isCameraReady && !hasPages && !error && (
        <View style={styles.hint}>
          <AppText size={14} weight={500} isCentered>
            {isScanMode ? t('camera.scanHint') : t('camera.hint')}
          </AppText>
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  notices: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.md,
  },
  hint: {
    alignSelf: 'center',
    paddingHorizontal: SPACING.lg,
    paddingVertical: 6,
    borderRadius: RADIUS.card,
    backgroundColor: colors.scrim,
  },
}));
