import { deviceKeepAwake } from '../device/deviceKeepAwake';

// Both native modules keep the display awake while their set of tags is not empty.
const mockActiveTags = new Set<string>();

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: async (tag: string) => mockActiveTags.add(tag),
  deactivateKeepAwake: async (tag: string) => mockActiveTags.delete(tag),
}));

beforeEach(() => mockActiveTags.clear());

test('enabling acquires a lock', () => {
  deviceKeepAwake.setKeepAwake(true);

  expect(mockActiveTags.size).toBe(1);
});

test('disabling releases only its own lock', () => {
  mockActiveTags.add('other');
  deviceKeepAwake.setKeepAwake(true);

  deviceKeepAwake.setKeepAwake(false);

  expect([...mockActiveTags]).toEqual(['other']);
});
