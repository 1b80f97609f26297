import { Camera, CameraView } from 'expo-camera';
import { useEffect, useImperativeHandle, useRef, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { CameraPreviewProps, CameraService } from '../CameraService';

function Preview({ ref, isTorchOn, onReady, onError }: CameraPreviewProps): ReactNode {
  const viewRef = useRef<CameraView>(null);
  const rejectCaptureRef = useRef<(error: Error) => void>(null);

  useImperativeHandle(
    ref,
    () => ({
      capturePhoto: () =>
        new Promise((resolve, reject) => {
          rejectCaptureRef.current = reject;
          viewRef.current?.takePictureAsync().then(({ uri }) => resolve({ uri }), reject);
        }),
    }),
    [],
  );

  // Android cancels the capture of a destroyed view without settling its promise.
  useEffect(
    () => () => rejectCaptureRef.current?.(new Error('CameraView unmounted during a capture')),
    [],
  );

  return (
    <CameraView
      ref={viewRef}
      facing="back"
      enableTorch={isTorchOn}
      onCameraReady={onReady}
      onMountError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}

export const deviceCamera: CameraService = {
  hasPermission: async () => (await Camera.getCameraPermissionsAsync()).granted,
  requestPermission: async () => (await Camera.requestCameraPermissionsAsync()).granted,
  Preview,
};
