import { render, screen } from '@testing-library/react-native';
import { Camera, CameraView } from 'expo-camera';
import { createRef } from 'react';
import type { CameraHandle } from '../CameraService';
import { deviceCamera } from '../device/deviceCamera';

const mockTakePicture = jest.fn();

jest.mock('expo-camera', () => ({
  Camera: {
    getCameraPermissionsAsync: async () => ({ status: 'undetermined', granted: false }),
    requestCameraPermissionsAsync: jest.fn(async () => ({ status: 'granted', granted: true })),
  },
  CameraView: class extends jest.requireActual('react').Component {
    takePictureAsync = mockTakePicture;
    render() {
      return null;
    }
  },
}));

function renderPreview(isTorchOn = false) {
  const ref = createRef<CameraHandle>();
  const createPreview = () => (
    <deviceCamera.Preview ref={ref} isTorchOn={isTorchOn} onReady={jest.fn()} onError={jest.fn()} />
  );
  render(createPreview());
  return { ref, rerender: () => screen.rerender(createPreview()) };
}

beforeEach(() => jest.clearAllMocks());

test('checking the permission does not request it', async () => {
  expect(await deviceCamera.hasPermission()).toBe(false);
  expect(Camera.requestCameraPermissionsAsync).not.toHaveBeenCalled();
});

test('requesting the permission returns the answer', async () => {
  expect(await deviceCamera.requestPermission()).toBe(true);
});

test('uses the back camera with the requested torch state', () => {
  renderPreview(true);

  expect(screen.UNSAFE_getByType(CameraView).props).toMatchObject({
    facing: 'back',
    enableTorch: true,
  });
});

test('a capture returns the file that the camera wrote', async () => {
  mockTakePicture.mockResolvedValue({
    uri: 'file:///cache/Camera/1.jpg',
    width: 3024,
    height: 4032,
  });
  const { ref } = renderPreview();

  expect(await ref.current?.capturePhoto()).toEqual({ uri: 'file:///cache/Camera/1.jpg' });
});

test('a capture that the native view never settles rejects when the preview unmounts', async () => {
  mockTakePicture.mockReturnValue(new Promise(() => {}));
  const capture = renderPreview().ref.current?.capturePhoto();

  screen.unmount();

  await expect(capture).rejects.toThrow('unmounted');
});

test('the handle keeps its identity across renders', () => {
  const { ref, rerender } = renderPreview();
  const handle = ref.current;

  rerender();

  expect(ref.current).toBe(handle);
});
