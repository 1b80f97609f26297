import { screen } from '@testing-library/react-native';
import { pressControl, renderApp } from '../../../../tests/support/renderApp';
import { setWindowSize, WINDOW_SIZES } from '../../../../tests/support/device';
import { getInput, typeText } from './translateSteps';

test('acceptance 2: a paste of 12,000 characters is cut to 10,000 with a toast', async () => {
  const { services } = await renderApp();
  services.clipboard.text = 'a'.repeat(12_000);

  await pressControl('Paste');

  expect(getInput()).toHaveDisplayValue('a'.repeat(10_000));
  expect(screen.getByText('10,000 / 10,000')).toBeOnTheScreen();
  expect(screen.getByText('Text is limited to 10,000 characters')).toBeOnTheScreen();
});

test('paste keeps the text that is already there', async () => {
  const { services } = await renderApp();
  services.clipboard.text = 'morning';
  await typeText('Good');

  await pressControl('Paste');

  expect(getInput()).toHaveDisplayValue('Good morning');
});

test('pasting an empty clipboard says so', async () => {
  await renderApp();

  await pressControl('Paste');

  expect(screen.getByText('There is no text to paste')).toBeOnTheScreen();
});

test('English input is left to right in the Arabic interface', async () => {
  await renderApp({ storedData: { settings: { uiLang: 'ar' } } });

  await typeText('Is breakfast included?');

  expect(getInput()).toHaveStyle({ writingDirection: 'ltr', textAlign: 'left' });
});

test('Arabic input is right to left in the English interface', async () => {
  await renderApp();

  await typeText('هل الفطور مشمول؟');

  expect(getInput()).toHaveStyle({ writingDirection: 'rtl', textAlign: 'right' });
});

test('the result follows the direction of the target language', async () => {
  await renderApp();

  await typeText('WhatsApp');

  expect(screen.getByText('[ar] WhatsApp')).toHaveStyle({
    writingDirection: 'rtl',
    textAlign: 'right',
  });
});

test('changing to two columns keeps the input and the result', async () => {
  await renderApp();
  await typeText('Good morning');

  setWindowSize(WINDOW_SIZES.tablet);

  expect(getInput()).toHaveDisplayValue('Good morning');
  expect(screen.getByText('[ar] Good morning')).toBeOnTheScreen();
});
