import type { CameraPreviewProps, CameraService } from '@mafhoom/mobile/src/services/CameraService';
import type { Photo } from '@mafhoom/mobile/src/services/PageImageService';
import { useEffect, useImperativeHandle, type ReactNode } from 'react';
import type { FakePageImages } from './FakePageImages';

export class FakeCamera implements CameraService {
  isPermissionGranted = false;
  /** The user's answer to the system's dialog. */
  shouldGrantPermission = true;
  permissionRequestCount = 0;
  mode: 'normal' | 'start-error' | 'capture-error' = 'normal';
  /** Null while no preview is mounted. */
  session: { isTorchOn: boolean } | null = null;

  constructor(private readonly pageImages: FakePageImages) {}

  readonly Preview = (props: CameraPreviewProps): ReactNode => (
    <FakePreview camera={this} {...props} />
  );

  async hasPermission(): Promise<boolean> {
    return this.isPermissionGranted;
  }

  async requestPermission(): Promise<boolean> {
    this.permissionRequestCount++;
    this.isPermissionGranted = this.shouldGrantPermission;
    return this.isPermissionGranted;
  }

  async capturePhoto(): Promise<Photo> {
    if (this.mode === 'capture-error') throw new Error('Capturing the photo failed');
    return this.pageImages.createPhoto();
  }

  /** Returns the function that ends the session. */
  startSession(isTorchOn: boolean): () => void {
    this.session = { isTorchOn };
    return () => {
      this.session = null;
    };
  }
}

function FakePreview({
  camera,
  ref,
  isTorchOn,
  onReady,
  onError,
}: CameraPreviewProps & { camera: FakeCamera }): null {
  useImperativeHandle(ref, () => camera);
  useEffect(() => camera.startSession(isTorchOn), [camera, isTorchOn]);
  useEffect(() => {
    if (camera.mode === 'start-error') onError();
    else onReady();
  }, [camera, onError, onReady]);
  return null;
}
