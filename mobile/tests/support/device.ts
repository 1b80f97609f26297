import { act } from '@testing-library/react-native';
import { AppState, Dimensions, type AppStateStatus } from 'react-native';

export const WINDOW_SIZES = {
  phone: { width: 390, height: 844 },
  tablet: { width: 1180, height: 820 },
};

const appStateListeners = new Set<(appState: AppStateStatus) => void>();

beforeEach(() => {
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_type, listener) => {
    appStateListeners.add(listener);
    return { remove: () => void appStateListeners.delete(listener) };
  });
});

export function setWindowSize(size: { width: number; height: number }) {
  act(() => Dimensions.set({ window: { ...size, scale: 2, fontScale: 1 } }));
}

export async function setAppState(appState: AppStateStatus) {
  await act(async () => [...appStateListeners].forEach((listener) => listener(appState)));
}
