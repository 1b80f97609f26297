import { FakeServices } from '@mafhoom/dev/src/fakes/FakeServices';
import { serializeStoredData, type StoredData } from '@mafhoom/dev/src/sampleData';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { AppRoot } from '../../src/AppRoot';
import { setWindowSize, WINDOW_SIZES } from './device';
import { serveStubProxy } from './serveStubProxy';

interface RenderAppOptions {
  url?: string;
  storedData?: StoredData;
  /** Pass the services of an earlier `renderApp` to relaunch on the same device. */
  services?: FakeServices;
  windowSize?: { width: number; height: number };
}

let unmountApp: (() => void) | undefined;

afterEach(() => {
  unmountApp = undefined;
});

/** Launches the real routes and stores on a fake device, with fake timers. */
export async function renderApp({
  url = '/',
  storedData = {},
  services = new FakeServices(),
  windowSize = WINDOW_SIZES.phone,
}: RenderAppOptions = {}) {
  unmountApp?.();
  setWindowSize(windowSize);
  for (const [key, value] of serializeStoredData(storedData))
    services.storage.values.set(key, value);
  const proxy = serveStubProxy();
  const { unmount, getPathname } = renderRouter('./mobile/src/app', {
    initialUrl: url,
    wrapper: ({ children }) => <AppRoot services={services}>{children}</AppRoot>,
  });
  unmountApp = unmount;
  await advanceTime(0);
  return { services, proxy, getPathname };
}

/** Advances the fake timers and completes the promises and renders that follow. */
export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
  await act(() => jest.advanceTimersByTimeAsync(0));
}

export async function pressControl(name: string | RegExp, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime(0);
}

export async function setOnline(services: FakeServices, isOnline: boolean) {
  act(() => services.network.setOnline(isOnline));
  await advanceTime(0);
}
