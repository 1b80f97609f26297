import { AccessibilityInfo } from 'react-native';
import { pressControl, renderApp, setOnline } from '../../../../tests/support/renderApp';

const OFFLINE_MESSAGE = 'No connection — text translation unavailable';

const announce = jest.mocked(AccessibilityInfo.announceForAccessibility);

beforeEach(() => {
  announce.mockClear();
});

async function disconnectOnPhrasesTab() {
  const { services } = await renderApp();
  await pressControl('Phrases', 'tab');
  await setOnline(services, false);
}

test('a hidden tab announces nothing', async () => {
  await disconnectOnPhrasesTab();

  expect(announce).not.toHaveBeenCalled();
});

test('a message that appeared on a hidden tab is announced when the tab is shown', async () => {
  await disconnectOnPhrasesTab();

  await pressControl('Translate', 'tab');

  expect(announce.mock.calls).toEqual([[OFFLINE_MESSAGE]]);
});

test('returning to a tab does not repeat its announcement', async () => {
  const { services } = await renderApp();
  await setOnline(services, false);
  await pressControl('Phrases', 'tab');

  await pressControl('Translate', 'tab');

  expect(announce.mock.calls).toEqual([[OFFLINE_MESSAGE]]);
});
