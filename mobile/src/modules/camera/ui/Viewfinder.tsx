import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../../../components/controls/IconButton';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { useAnnouncement } from '../../../components/feedback/useAnnouncement';
import type { CameraHandle } from '../../../services/CameraService';
import { useServices } from '../../../services/ServicesContext';
import { createThemedStyles } from '../../../theme/ThemeContext';
import { SPACING } from '../../../theme/tokens';
import type { CameraPermission } from '../logic/useCameraPermission';
import { TargetButton } from './TargetButton';

type PreviewStatus = 'starting' | 'ready' | 'failed';

interface ViewfinderProps extends PropsWithChildren {
  permission: CameraPermission;
  /** A stable function that receives the camera when it is ready, and null when it stops. */
  onCameraChange: (camera: CameraHandle | null) => void;
}

/** The live image, or the reason for its absence. `children` lie over its bottom edge. */
export function Viewfinder({ permission, onCameraChange, children }: ViewfinderProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { Preview } = useServices().camera;
  const paddingTop = useSafeAreaInsets().top;
  const [previewStatus, setPreviewStatus] = useState<PreviewStatus>('starting');
  const [isTorchOn, setIsTorchOn] = useState(false);
  const status = permission === 'granted' ? previewStatus : permission;
  return (
    <View style={[styles.viewfinder, { paddingTop }]}>
      {(status === 'starting' || status === 'ready') && (
        <Preview
          ref={status === 'ready' ? onCameraChange : null}
          isTorchOn={isTorchOn}
          onReady={() => setPreviewStatus((current) => (current === 'failed' ? current : 'ready'))}
          onError={() => setPreviewStatus('failed')}
        />
      )}
      <View style={styles.toolbar}>
        <TargetButton variant="overlay" />
        {status === 'ready' && (
          <IconButton
            role="switch"
            label={t('camera.torch')}
            aria-checked={isTorchOn}
            icon={isTorchOn ? 'flash' : 'flash-off-outline'}
            variant="neutral"
            color={isTorchOn ? 'onAccent' : 'text'}
            onPress={() => setIsTorchOn(!isTorchOn)}
            style={isTorchOn ? styles.torchOn : styles.torchOff}
          />
        )}
      </View>
      <View style={styles.message}>
        <ViewfinderMessage status={status} onRetry={() => setPreviewStatus('starting')} />
      </View>
      {children}
    </View>
  );
}

interface ViewfinderMessageProps {
  status: CameraPermission | PreviewStatus;
  onRetry: () => void;
}

function ViewfinderMessage({ status, onRetry }: ViewfinderMessageProps): ReactNode {
  const { t } = useTranslation();
  const { openSystemSettings } = useServices();
  useAnnouncement(status === 'denied' ? t('camera.deniedTitle') : null);
  useAnnouncement(status === 'failed' ? t('camera.unavailableTitle') : null);
  switch (status) {
    case 'requesting':
      return (
        <EmptyState
          icon="camera-outline"
          title={t('camera.permissionTitle')}
          message={t('camera.permissionMessage')}
        />
      );
    case 'denied':
      return (
        <EmptyState
          icon="lock-closed-outline"
          tone="warning"
          title={t('camera.deniedTitle')}
          message={t('camera.deniedMessage')}
          action={{ label: t('common.openSettings'), onPress: () => openSystemSettings() }}
        />
      );
    case 'failed':
      return (
        <EmptyState
          icon="videocam-off-outline"
          tone="error"
          title={t('camera.unavailableTitle')}
          message={t('camera.unavailableMessage')}
          action={{ label: t('common.retry'), onPress: onRetry }}
        />
      );
    default:
      return null;
  }
}

const useStyles = createThemedStyles((colors) => ({
  viewfinder: { flex: 1, overflow: 'hidden', backgroundColor: colors.background },
  toolbar: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
  },
  torchOff: { backgroundColor: colors.scrim },
  torchOn: { backgroundColor: colors.accent },
  message: { flex: 1 },
}));
