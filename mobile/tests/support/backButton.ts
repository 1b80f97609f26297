import { act } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

const listeners = new Set<() => boolean | null | undefined>();

beforeEach(() => {
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_type, listener) => {
    listeners.add(listener);
    return { remove: () => void listeners.delete(listener) };
  });
});

/** Calls the listeners, newest first, until one handles the event, as Android does. */
export async function pressBackButton() {
  await act(async () => [...listeners].reverse().some((listener) => listener()));
}
