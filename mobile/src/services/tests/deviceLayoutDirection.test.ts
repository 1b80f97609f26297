import { reloadAppAsync } from 'expo';
import { I18nManager } from 'react-native';
import { deviceLayoutDirection } from '../device/deviceLayoutDirection';

jest.mock('expo', () => ({ reloadAppAsync: jest.fn() }));

test.each([
  ['rtl', true],
  ['ltr', false],
])('%s sets both native flags to %s before the reload', async (direction, expectedFlag) => {
  const calls = [];
  jest.spyOn(I18nManager, 'allowRTL').mockImplementation((flag) => calls.push({ allowRTL: flag }));
  jest.spyOn(I18nManager, 'forceRTL').mockImplementation((flag) => calls.push({ forceRTL: flag }));
  jest.mocked(reloadAppAsync).mockImplementation(async () => void calls.push('reload'));

  await deviceLayoutDirection.reloadWithDirection(direction);

  expect(calls).toEqual([{ allowRTL: expectedFlag }, { forceRTL: expectedFlag }, 'reload']);
});
