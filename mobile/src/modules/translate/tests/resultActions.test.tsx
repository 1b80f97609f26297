import { FakeServices } from '@mafhoom/dev/src/fakes/FakeServices';
import { screen } from '@testing-library/react-native';
import { setAppState } from '../../../../tests/support/device';
import { advanceTime, pressControl, renderApp } from '../../../../tests/support/renderApp';
import { getStoredRecords } from '../../../../tests/support/storedRecords';
import { pickLanguage, typeText } from './translateSteps';

const RESULT = 'WhatsApp لا يعمل';

async function renderResult(options = {}) {
  const app = await renderApp(options);
  app.proxy.translations.set('WhatsApp is down', RESULT);
  await typeText('WhatsApp is down');
  return app;
}

test('copy puts the result on the clipboard without direction marks', async () => {
  const { services } = await renderResult();

  await pressControl('Copy');

  expect(services.clipboard.text).toBe(RESULT);
});

test('share passes the result to the system', async () => {
  const { services } = await renderResult();

  await pressControl('Share');

  expect(services.share.sharedTexts).toEqual([RESULT]);
});

test.each([
  [true, ['success']],
  [false, []],
])('with haptics set to %s, copy plays %j', async (haptics, expectedEffects) => {
  const { services } = await renderResult({ storedData: { settings: { haptics } } });

  await pressControl('Copy');

  expect(services.haptics.playedEffects).toEqual(expectedEffects);
});

describe('speech', () => {
  test('uses the target language and the speech rate', async () => {
    const { services } = await renderResult({ storedData: { settings: { speechRate: 0.8 } } });

    await pressControl('Listen');

    expect(services.speechOutput.utterances).toEqual([{ text: RESULT, language: 'ar', rate: 0.8 }]);
  });

  test('can be stopped', async () => {
    const { services } = await renderResult();
    await pressControl('Listen');

    await pressControl('Stop speaking');

    expect(services.speechOutput.isSpeaking).toBe(false);
  });

  test('stops when another tab opens', async () => {
    const { services } = await renderResult();
    await pressControl('Listen');

    await pressControl('More', 'tab');

    expect(services.speechOutput.isSpeaking).toBe(false);
  });

  test('is disabled, with a hint, for a language without a voice', async () => {
    const services = new FakeServices();
    services.speechOutput.voiceLanguages = ['en'];
    await renderResult({ services });

    await pressControl('Listen');

    expect(screen.getByRole('button', { name: 'Listen' })).toBeDisabled();
    expect(screen.getByText(/This device has no Arabic voice/)).toBeOnTheScreen();
  });

  test('is explicitly enabled, as Android requires, once a voice is installed', async () => {
    const services = new FakeServices();
    services.speechOutput.voiceLanguages = ['en'];
    await renderResult({ services });

    services.speechOutput.voiceLanguages = ['ar', 'en'];
    await setAppState('active');

    const { accessibilityState } = screen.getByRole('button', { name: 'Listen' }).props;
    expect(accessibilityState.disabled).toBe(false);
  });
});

describe('back-translation', () => {
  test('translates the result into the detected language', async () => {
    const { proxy } = await renderResult();

    await pressControl('Back-translate');

    expect(proxy.translateRequests.at(-1)).toEqual({ text: RESULT, source: 'ar', target: 'en' });
    expect(screen.getByText(`[en] ${RESULT}`)).toBeOnTheScreen();
  });

  test('writes no history entry', async () => {
    const { services } = await renderResult();

    await pressControl('Back-translate');
    await advanceTime(3000);

    expect(getStoredRecords(services)).toMatchObject([{ resultText: RESULT }]);
  });

  test('closes when the target changes', async () => {
    await renderResult();
    await pressControl('Back-translate');

    await pickLanguage('to', 'French');

    expect(screen.queryByText('Back into English')).toBeNull();
  });
});
