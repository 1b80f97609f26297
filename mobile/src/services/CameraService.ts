import type { ComponentType, Ref } from 'react';
import type { Photo } from './PageImageService';

export interface CameraHandle {
  /** Requires a preceding `onReady`. Rejects if the preview unmounts first. */
  capturePhoto(): Promise<Photo>;
}

export interface CameraPreviewProps {
  ref: Ref<CameraHandle>;
  isTorchOn: boolean;
  onReady: () => void;
  onError: () => void;
}

export interface CameraService {
  hasPermission(): Promise<boolean>;
  /** Shows the system's dialog if the system still allows it. Returns whether access is granted. */
  requestPermission(): Promise<boolean>;
  /** Fills its parent with the back camera's image, and holds the camera while it is mounted. */
  Preview: ComponentType<CameraPreviewProps>;
}
