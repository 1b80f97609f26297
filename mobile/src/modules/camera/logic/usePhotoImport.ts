import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { useShowToast } from '../../../components/overlays/ToastHost';
import type { CameraHandle } from '../../../services/CameraService';
import { useServices } from '../../../services/ServicesContext';
import { usePlayHaptic } from '../../../state/storeHooks';
import { useScanController } from './ScanContext';
import type { PhotoSource } from './ScanController';
import { MAX_PAGE_COUNT } from './scanState';

export type ImportError = 'captureFailed' | 'unreadableImage';

export interface PhotoImport {
  error: ImportError | null;
  dismissError(): void;
  capturePhoto(camera: CameraHandle): Promise<void>;
  pickPhotos(): Promise<void>;
}

/** Adds photos to the scan, reports the outcome, and opens Page Review unless more pages follow. */
export function usePhotoImport(): PhotoImport {
  const { t } = useTranslation();
  const { album } = useServices();
  const controller = useScanController();
  const showToast = useShowToast();
  const playHaptic = usePlayHaptic();
  const [error, setError] = useState<ImportError | null>(null);

  async function importPhotos(getPhotos: PhotoSource): Promise<void> {
    const { isScanMode, retakePageId } = controller.store.getState();
    setError(null);
    const result = await controller.importPhotos(getPhotos);
    if (result.hasUndecodablePhoto) setError('unreadableImage');
    if (result.isOverPageLimit) {
      playHaptic('warning');
      showToast(t('camera.pageLimit', { limit: MAX_PAGE_COUNT }));
    }
    if (result.addedCount === 0) return;
    playHaptic('impact');
    if (isScanMode && retakePageId === null) {
      const number = controller.store.getState().pages.length;
      AccessibilityInfo.announceForAccessibility(t('camera.pageAdded', { number }));
    } else {
      router.navigate('/page-review');
    }
  }

  return {
    error,
    dismissError: () => setError(null),
    capturePhoto: (camera) =>
      importPhotos(async () => [await camera.capturePhoto()]).catch(() =>
        setError('captureFailed'),
      ),
    pickPhotos: () =>
      importPhotos((maxCount) => album.pickPhotos(maxCount)).catch(() =>
        setError('unreadableImage'),
      ),
  };
}
