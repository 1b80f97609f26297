import { FakeServices } from '@mafhoom/dev/src/fakes/FakeServices';
import { fireEvent, screen } from '@testing-library/react-native';
import { setAppState } from '../../../../tests/support/device';
import { advanceTime, pressControl, renderApp } from '../../../../tests/support/renderApp';
import { createPendingRecognition, MENU, openCamera, reviewPhoto } from './cameraSteps';

function openDeniedCamera() {
  const services = new FakeServices();
  services.camera.shouldGrantPermission = false;
  return openCamera([MENU], { services });
}

describe('first use', () => {
  test('launch neither requests the permission nor loads the recognizer', async () => {
    const { services } = await renderApp();

    expect(services.camera.permissionRequestCount).toBe(0);
    expect(services.textRecognition.isLoaded).toBe(false);
  });

  test('opening the tab requests the permission and loads the recognizer', async () => {
    const { services } = await renderApp();

    await pressControl('Camera', 'tab');

    expect(services.camera.permissionRequestCount).toBe(1);
    expect(services.textRecognition.isLoaded).toBe(true);
  });

  test('acceptance 5: a denied permission is explained, with a link to the settings', async () => {
    const { services } = await openDeniedCamera();

    await pressControl('Open settings');

    expect(screen.getByText('Camera access is off')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Take photo' })).toBeDisabled();
    expect(services.systemSettingsOpenCount).toBe(1);
  });

  test('acceptance 5: the album works without the camera permission', async () => {
    await openDeniedCamera();

    await pressControl('Album');

    expect(screen.getByRole('button', { name: MENU[0] })).toBeOnTheScreen();
  });

  test('the camera starts on return from granting the permission in the settings', async () => {
    const { services } = await openDeniedCamera();

    services.camera.isPermissionGranted = true;
    await setAppState('active');

    expect(screen.getByRole('button', { name: 'Take photo' })).toBeEnabled();
  });
});

describe('viewfinder', () => {
  test('the torch switch turns the torch on', async () => {
    const { services } = await openCamera();

    await pressControl('Torch', 'switch');

    expect(services.camera.session).toEqual({ isTorchOn: true });
    expect(screen.getByRole('switch', { name: 'Torch' })).toBeChecked();
  });

  test('leaving the tab releases the camera', async () => {
    const { services } = await openCamera();

    await pressControl('Translate', 'tab');

    expect(services.camera.session).toBeNull();
  });

  test('a camera that failed to start can be started again', async () => {
    const services = new FakeServices();
    services.camera.mode = 'start-error';
    await openCamera([], { services });
    expect(screen.getByText('The camera did not start')).toBeOnTheScreen();

    services.camera.mode = 'normal';
    await pressControl('Retry');

    expect(screen.getByRole('button', { name: 'Take photo' })).toBeEnabled();
  });

  test('a failed capture is reported', async () => {
    const { services } = await openCamera();
    services.camera.mode = 'capture-error';

    await pressControl('Take photo');

    expect(screen.getByText('Could not take the photo. Try again.')).toBeOnTheScreen();
  });

  test('a double tap on the shutter takes one photo', async () => {
    const { services } = await openCamera();
    const shutter = screen.getByRole('button', { name: 'Take photo' });

    fireEvent.press(shutter);
    fireEvent.press(shutter);
    await advanceTime(0);

    expect(services.textRecognition.recognizedUris).toHaveLength(1);
  });

  test('cancelling the picker stays on Camera', async () => {
    const { services, getPathname } = await openCamera();
    services.album.selection = [];

    await pressControl('Album');

    expect(getPathname()).toBe('/camera');
  });

  test('an unreadable image is reported, and its copy is deleted', async () => {
    const { services } = await openCamera();
    services.album.selection = [{ isDecodable: false }];

    await pressControl('Album');

    expect(screen.getByText('Could not open the image. Choose another one.')).toBeOnTheScreen();
    expect(services.pageImages.fileUris.size).toBe(0);
  });
});

describe('image files', () => {
  test('only the page image outlives a capture', async () => {
    const { services } = await reviewPhoto();

    expect([...services.pageImages.fileUris]).toEqual(services.textRecognition.recognizedUris);
  });

  test('going back from a single photo deletes it', async () => {
    const { services } = await reviewPhoto();

    await pressControl('Back');

    expect(services.pageImages.fileUris.size).toBe(0);
  });

  test('an image is not deleted until its recognition has ended', async () => {
    const { content, finishRecognition } = createPendingRecognition();
    const { services } = await reviewPhoto(content);

    await pressControl('Back');
    expect(services.pageImages.fileUris).toContain(services.textRecognition.recognizedUris[0]);
    await finishRecognition(MENU);

    expect(services.pageImages.fileUris.size).toBe(0);
  });

  test('the late end of a closed scan does not affect the next photo', async () => {
    const { content, finishRecognition } = createPendingRecognition();
    const { services } = await reviewPhoto(content);
    await pressControl('Back');
    await pressControl('Take photo');

    await finishRecognition(MENU);

    expect(screen.getByRole('button', { name: 'Text of photo 2' })).toBeOnTheScreen();
    expect([...services.pageImages.fileUris]).toEqual([services.textRecognition.recognizedUris[1]]);
  });

  test('launch deletes the images that a crash left', async () => {
    const services = new FakeServices();
    services.pageImages.createPhoto();

    await renderApp({ services });

    expect(services.pageImages.fileUris.size).toBe(0);
  });
});
