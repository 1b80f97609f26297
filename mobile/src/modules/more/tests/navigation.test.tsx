import { Keyboard } from 'react-native';
import { pressBackButton } from '../../../../tests/support/backButton';
import { advanceTime, pressControl, renderApp } from '../../../../tests/support/renderApp';

/** The tab navigator resets a stack only once its transition has ended. */
const TAB_TRANSITION_MS = 100;

async function selectTab(name: string) {
  await pressControl(name, 'tab');
  await advanceTime(TAB_TRANSITION_MS);
}

describe('a screen opened from Translate', () => {
  test.each(['History', 'Favourites'])('returns from %s to Translate with Back', async (name) => {
    const { getPathname } = await renderApp();
    await pressControl(name);

    await pressControl('Back');

    expect(getPathname()).toBe('/');
  });

  test("returns to Translate with Android's back button", async () => {
    const { getPathname } = await renderApp();
    await pressControl('History');

    await pressBackButton();

    expect(getPathname()).toBe('/');
  });

  test('gives way to More when that tab is pressed', async () => {
    const { getPathname } = await renderApp();
    await pressControl('History');

    await selectTab('More');

    expect(getPathname()).toBe('/more');
  });

  test('is removed from the More stack when the user leaves it', async () => {
    const { getPathname } = await renderApp();
    await pressControl('History');
    await selectTab('Translate');

    await selectTab('More');

    expect(getPathname()).toBe('/more');
  });

  test('opens a second time', async () => {
    const { getPathname } = await renderApp();
    await pressControl('History');
    await selectTab('Translate');

    await pressControl('History');

    expect(getPathname()).toBe('/more/history');
  });

  test('closes the keyboard of Translate', async () => {
    await renderApp();
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

    await pressControl('History');

    expect(dismissKeyboard).toHaveBeenCalled();
  });
});

describe('a screen opened from More', () => {
  test('returns to More with Back', async () => {
    const { getPathname } = await renderApp({ url: '/more' });
    await pressControl('History');

    await pressControl('Back');

    expect(getPathname()).toBe('/more');
  });

  test('stays open while another tab is shown', async () => {
    const { getPathname } = await renderApp({ url: '/more' });
    await pressControl('History');
    await selectTab('Translate');

    await selectTab('More');

    expect(getPathname()).toBe('/more/history');
  });

  test('returns to More after an earlier link from Translate', async () => {
    const { getPathname } = await renderApp();
    await pressControl('History');
    await pressControl('Back');
    await advanceTime(TAB_TRANSITION_MS);
    await selectTab('More');
    await pressControl('History');

    await pressControl('Back');

    expect(getPathname()).toBe('/more');
  });
});
