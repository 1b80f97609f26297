import { fireEvent, screen } from '@testing-library/react-native';
import { advanceTime, pressControl, renderApp } from '../../../../tests/support/renderApp';
import { getStoredRecords } from '../../../../tests/support/storedRecords';
import { getInput, pickLanguage, typeText } from './translateSteps';

function renderWithPair(lastSource: string, lastTarget: string) {
  return renderApp({ storedData: { settings: { lastSource, lastTarget } } });
}

const getButton = (name: string) => screen.getByRole('button', { name });

describe('swap', () => {
  test('acceptance 3: the result becomes the source and is translated into English', async () => {
    const { proxy } = await renderApp();
    proxy.translations.set('Good morning', 'صباح الخير');
    await typeText('Good morning');

    await pressControl('Swap languages');

    expect(getInput()).toHaveDisplayValue('صباح الخير');
    expect(getButton('Translate to: English')).toBeOnTheScreen();
    expect(screen.getByText('[en] صباح الخير')).toBeOnTheScreen();
  });

  test('translates a result that is in another script than its language', async () => {
    await renderApp();
    await typeText('WhatsApp');

    await pressControl('Swap languages');

    expect(screen.getByText('[en] [ar] WhatsApp')).toBeOnTheScreen();
  });

  test('is disabled until a language is detected', async () => {
    await renderApp();

    expect(getButton('Swap languages')).toBeDisabled();
  });

  test('is disabled while the result is stale', async () => {
    await renderApp();
    await typeText('Good morning');

    await typeText('Good morning, Sara', 0);

    expect(getButton('Swap languages')).toBeDisabled();
  });

  test('exchanges two picked languages while the input is empty', async () => {
    await renderWithPair('fr', 'ar');

    await pressControl('Swap languages');

    expect(getButton('Translate from: Arabic')).toBeOnTheScreen();
    expect(getButton('Translate to: French')).toBeOnTheScreen();
  });
});

describe('equal source and target', () => {
  test('detected Arabic switches an Arabic target to English', async () => {
    await renderApp();

    await typeText('صباح الخير');

    expect(screen.getByText('[en] صباح الخير')).toBeOnTheScreen();
    expect(getButton('Translate to: English')).toBeOnTheScreen();
  });

  test('a long text switches the target with its first chunk', async () => {
    const { proxy } = await renderApp();
    proxy.delayMs = 1000;

    await typeText(
      Array.from({ length: 400 }, (_, index) => `الغرفة ${index} شاغرة.`).join(' '),
      2600,
    );

    expect(screen.getByRole('progressbar')).toBeOnTheScreen();
    expect(getButton('Translate to: English')).toBeOnTheScreen();
  });

  test('a picked source shows the text unchanged with a note, and sends nothing', async () => {
    const { proxy } = await renderWithPair('fr', 'fr');

    await typeText('Bonjour');

    expect(screen.getByText('Same language')).toBeOnTheScreen();
    expect(screen.getByText('Bonjour')).toBeOnTheScreen();
    expect(proxy.translateRequests).toEqual([]);
  });
});

describe('low confidence', () => {
  test('asks for the source and writes no history', async () => {
    const { proxy, services } = await renderApp();
    proxy.mode = 'low-confidence';

    await typeText('gare', 3000);

    expect(screen.getByText('Which language is this?')).toBeOnTheScreen();
    expect(getStoredRecords(services)).toEqual([]);
  });

  test('translates from the chosen source', async () => {
    const { proxy } = await renderApp();
    proxy.mode = 'low-confidence';
    await typeText('کیف حالک');

    fireEvent.press(screen.getByLabelText('Arabic'));
    await advanceTime(0);

    expect(proxy.translateRequests.at(-1)).toMatchObject({ source: 'ar', target: 'en' });
  });

  test('text without letters is echoed without a prompt', async () => {
    const { proxy } = await renderApp();
    proxy.mode = 'low-confidence';

    await typeText('12:30 👍');

    expect(screen.getByText('12:30 👍')).toBeOnTheScreen();
  });
});

describe('a script that contradicts the picked source', () => {
  test('is sent only in the offered direction', async () => {
    const { proxy } = await renderWithPair('ar', 'en');
    await typeText('Good morning');

    await pressControl('Translate English to Arabic');

    expect(proxy.translateRequests).toEqual([{ text: 'Good morning', source: 'en', target: 'ar' }]);
  });

  test('offers detection if it fits neither language', async () => {
    await renderWithPair('ar', 'en');

    await typeText('Доброе утро');

    expect(getButton('Detect the language')).toBeOnTheScreen();
  });

  test('is reported for Arabic with a Latin name if the source is English', async () => {
    await renderWithPair('en', 'ar');

    await typeText('اشتريت iPhone جديد من السوق');

    expect(getButton('Translate Arabic to English')).toBeOnTheScreen();
  });

  test('is not reported for Arabic that contains a Latin name', async () => {
    await renderWithPair('ar', 'en');

    await typeText('WhatsApp لا يعمل');

    expect(screen.getByText('[en] WhatsApp لا يعمل')).toBeOnTheScreen();
  });
});

describe('language picker', () => {
  test.each(['germ', 'deutsch', 'الالمانيه'])('finds German by "%s"', async (query) => {
    await renderApp();
    await pressControl('Translate to: Arabic');

    fireEvent.changeText(screen.getByLabelText('Search languages'), query);

    expect(screen.getByRole('radio')).toHaveAccessibleName('German');
  });

  test('lists the last picked language first', async () => {
    await renderApp();
    await pickLanguage('to', 'Turkish');

    await pressControl('Translate to: Turkish');

    expect(screen.getAllByRole('radio')[0]).toHaveAccessibleName('Turkish');
  });

  test('opens from the detected-language chip', async () => {
    await renderApp();
    await typeText('Good morning');

    await pressControl('Detected: English');

    expect(screen.getByRole('radio', { name: 'Detect' })).toBeChecked();
  });

  test('closes on the Android back button', async () => {
    await renderApp();
    await pressControl('Translate to: Arabic');

    fireEvent(screen.getByLabelText('Search languages'), 'requestClose');

    expect(screen.queryByLabelText('Search languages')).toBeNull();
  });

  test('the pair is remembered after a relaunch', async () => {
    const { services } = await renderApp();
    await pickLanguage('to', 'French');

    await renderApp({ services });

    expect(getButton('Translate to: French')).toBeOnTheScreen();
  });
});
