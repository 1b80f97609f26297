import { useIsFocused } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { FocusedStatusBar } from '../../../components/layout/FocusedStatusBar';
import { useSideInset } from '../../../components/layout/useSideInset';
import type { CameraHandle } from '../../../services/CameraService';
import { useServices } from '../../../services/ServicesContext';
import { createThemedStyles, ThemeContext } from '../../../theme/ThemeContext';
import { THEMES } from '../../../theme/tokens';
import { useCameraPermission } from '../logic/useCameraPermission';
import { usePhotoImport } from '../logic/usePhotoImport';
import { useWindowLayout } from '../logic/useWindowLayout';
import { CameraControls } from './CameraControls';
import { CameraNotice } from './CameraNotice';
import { ScanBar } from './ScanBar';
import { Viewfinder } from './Viewfinder';

export function CameraScreen(): ReactNode {
  return (
    <ThemeContext value={THEMES.dark}>
      <FocusedStatusBar />
      <CameraLayout />
    </ThemeContext>
  );
}

function CameraLayout(): ReactNode {
  const styles = useStyles();
  const { textRecognition } = useServices();
  const { isLandscape } = useWindowLayout();
  const paddingHorizontal = useSideInset();
  const isFocused = useIsFocused();
  const permission = useCameraPermission();
  const photoImport = usePhotoImport();
  const [camera, setCamera] = useState<CameraHandle | null>(null);

  useEffect(() => textRecognition.preloadRecognizer(), [textRecognition]);

  return (
    <View role="main" style={[styles.screen, isLandscape && styles.row, { paddingHorizontal }]}>
      {/* Only unmounting releases the camera on both platforms. */}
      {isFocused && (
        <Viewfinder permission={permission} onCameraChange={setCamera}>
          <CameraNotice photoImport={photoImport} isCameraReady={camera !== null} />
          <ScanBar />
        </Viewfinder>
      )}
      <CameraControls
        isVertical={isLandscape}
        onCapture={camera ? () => photoImport.capturePhoto(camera) : undefined}
        onOpenAlbum={photoImport.pickPhotos}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.navigationBarBackground },
  row: { flexDirection: 'row' },
}));
