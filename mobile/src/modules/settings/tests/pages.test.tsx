import { screen } from '@testing-library/react-native';
import { pressBackButton } from '../../../../tests/support/backButton';
import { setWindowSize, WINDOW_SIZES } from '../../../../tests/support/device';
import { pressControl, renderApp } from '../../../../tests/support/renderApp';

const url = '/more/settings';
const PRIVACY_HEADING = 'What leaves your device';
const LICENCES_HEADING = 'Open-source libraries';

test('on a phone, a page replaces the list', async () => {
  await renderApp({ url });

  await pressControl('Privacy');

  expect(screen.getByText(PRIVACY_HEADING)).toBeOnTheScreen();
  expect(screen.queryByText('Theme')).toBeNull();
});

test('on a phone, Back leads from a linked page to Settings', async () => {
  await renderApp({ url: `${url}/licences` });

  await pressControl('Back');

  expect(screen.getByText('Theme')).toBeOnTheScreen();
});

test('on a tablet, the selected page stands beside the list', async () => {
  await renderApp({ url, windowSize: WINDOW_SIZES.tablet });

  await pressControl('Credits and licences');

  expect(screen.getByText(LICENCES_HEADING)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Credits and licences' })).toBeSelected();
});

test('on a tablet, Back leads from a page to More', async () => {
  const { getPathname } = await renderApp({ url, windowSize: WINDOW_SIZES.tablet });
  await pressControl('Credits and licences');

  await pressControl('Back');

  expect(getPathname()).toBe('/more');
});

test('after the window narrows, the selected page stays open until Back', async () => {
  await renderApp({ url, windowSize: WINDOW_SIZES.tablet });
  await pressControl('Credits and licences');

  setWindowSize(WINDOW_SIZES.phone);
  expect(screen.getByText(LICENCES_HEADING)).toBeOnTheScreen();

  await pressControl('Back');
  expect(screen.getByText('Theme')).toBeOnTheScreen();
});

test("after the window narrows, Android's back button leads from the page to Settings", async () => {
  await renderApp({ url, windowSize: WINDOW_SIZES.tablet });
  await pressControl('Credits and licences');
  setWindowSize(WINDOW_SIZES.phone);

  await pressBackButton();

  expect(screen.getByText('Theme')).toBeOnTheScreen();
});

test('the privacy page names every recipient', async () => {
  await renderApp({ url: `${url}/privacy` });

  expect(screen.getAllByText(/^To /).map(({ props }) => props.children)).toEqual([
    'To Mafhoom’s translation server',
    'To your system’s speech service',
    'To your system’s voices',
    'To Google, on iPhone and iPad',
  ]);
});

test('consent to remote speech recognition stays withdrawn after a relaunch', async () => {
  const storedData = { settings: { isRemoteRecognitionAccepted: true } };
  const { services } = await renderApp({ url: `${url}/privacy`, storedData });

  await pressControl('Withdraw consent');
  await renderApp({ url: `${url}/privacy`, services });

  expect(screen.getByText('You have not agreed. Mafhoom will ask first.')).toBeOnTheScreen();
});

test('the licence page says that a model wrote the phrases and the dictionary', async () => {
  await renderApp({ url: `${url}/licences` });

  expect(screen.getByText(/An AI language model wrote them/)).toBeOnTheScreen();
});

test('the full text of a licence opens', async () => {
  await renderApp({ url: `${url}/licences` });

  await pressControl('MIT License');

  expect(screen.getByText(/^Permission is hereby granted/)).toBeOnTheScreen();
});
