import { FakeServices } from '@mafhoom/dev/src/fakes/FakeServices';
import { createHistoryEntry } from '@mafhoom/dev/src/sampleData';
import { screen } from '@testing-library/react-native';
import { pressControl, renderApp } from '../../../../tests/support/renderApp';
import { getStoredRecords } from '../../../../tests/support/storedRecords';

const mockOnDictionaryLoad = jest.fn();
jest.mock('@mafhoom/common/content/dictionary', () => mockOnDictionaryLoad());

function createArabicDevice() {
  const services = new FakeServices();
  services.locale.deviceLocales = ['ar-EG'];
  return services;
}

describe('launch', () => {
  test('shows five tabs', async () => {
    await renderApp();

    expect(screen.getAllByRole('tab').map(({ props }) => props.accessibilityLabel)).toEqual([
      'Translate',
      'Camera',
      'Conversation',
      'Phrases',
      'More',
    ]);
  });

  test('does not load the dictionary', async () => {
    await renderApp();

    expect(mockOnDictionaryLoad).not.toHaveBeenCalled();
  });

  test('uses the Arabic interface on an Arabic device', async () => {
    await renderApp({ services: createArabicDevice() });

    expect(screen.getByText('مفهوم')).toBeOnTheScreen();
  });

  test('applies the native direction of the interface language', async () => {
    const { services } = await renderApp({ services: createArabicDevice() });

    expect(services.layoutDirection.nativeDirection).toBe('rtl');
  });

  test('applies the chosen theme to native parts', async () => {
    const { services } = await renderApp({ storedData: { settings: { theme: 'dark' } } });

    expect(services.nativeColorScheme).toBe('dark');
  });

  test('reloads only once if the native direction does not change', async () => {
    const services = createArabicDevice();
    jest.spyOn(services.layoutDirection, 'isDirectionApplied').mockReturnValue(false);
    await renderApp({ services });

    await renderApp({ services });

    expect(services.layoutDirection.reloadCount).toBe(1);
  });
});

describe('storage faults', () => {
  async function failToStarEntry() {
    const { services } = await renderApp({ storedData: { translations: [createHistoryEntry()] } });
    services.storage.remainingWriteCount = 0;
    await pressControl('Add to favourites');
    return services;
  }

  test('a failed write is shown', async () => {
    await failToStarEntry();

    expect(screen.getByText(/Your latest changes are not saved/)).toBeOnTheScreen();
  });

  test('retry stores the change', async () => {
    const services = await failToStarEntry();
    services.storage.remainingWriteCount = Infinity;

    await pressControl('Retry');

    expect(getStoredRecords(services, 'favourites')).toHaveLength(1);
  });

  test('a failed read is shown', async () => {
    const services = new FakeServices();
    services.storage.values.set('translations', '{');

    await renderApp({ services });

    expect(screen.getByText(/Some saved data could not be opened/)).toBeOnTheScreen();
  });
});

test('an unknown link offers the way back to Translate', async () => {
  const { getPathname } = await renderApp({ url: '/missing' });

  await pressControl('Start translating');

  expect(getPathname()).toBe('/');
});

test('the app recovers from a crash with Retry', async () => {
  // React logs each error that a boundary catches.
  jest.mocked(console.error).mockImplementation(() => {});
  const services = new FakeServices();
  jest.spyOn(services.network, 'subscribe').mockImplementationOnce(() => {
    throw new Error('native module is missing');
  });
  await renderApp({ services });
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();

  await pressControl('Retry');

  expect(screen.getByLabelText('Text to translate')).toBeOnTheScreen();
});
