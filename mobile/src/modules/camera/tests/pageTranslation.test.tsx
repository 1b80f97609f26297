import { screen } from '@testing-library/react-native';
import { advanceTime, pressControl, setOnline } from '../../../../tests/support/renderApp';
import { getStoredRecords } from '../../../../tests/support/storedRecords';
import {
  createArabicPages,
  createPendingRecognition,
  MENU,
  reviewPhoto,
  reviewScan,
} from './cameraSteps';

const RESPONSE_DELAY_MS = 1_000;

function waitForAllPages() {
  return screen.findByRole('button', { name: 'Copy the whole translation' });
}

async function startSlowTranslation(pageCount: number) {
  const app = await reviewScan(createArabicPages(pageCount));
  app.proxy.delayMs = RESPONSE_DELAY_MS;
  await pressControl('Translate all');
  return app;
}

test('Translate page sends only the page that is shown', async () => {
  const { proxy } = await reviewScan(createArabicPages(2));
  await pressControl('Page 2');

  await pressControl('Translate page');

  expect(proxy.translateRequests).toMatchObject([{ text: 'نص الصفحة 2' }]);
});

test('a translated page is one history entry', async () => {
  const { services } = await reviewPhoto();

  await pressControl('Translate page');

  expect(getStoredRecords(services)).toMatchObject([
    { sourceText: MENU.join('\n'), detectedLang: 'ar', targetLang: 'en', origin: 'image' },
  ]);
});

test('a page that is wholly in the target goes into the other of Arabic and English', async () => {
  await reviewPhoto(['Lentil soup', 'Mint tea']);

  await pressControl('Translate page');

  expect(await screen.findByText('[ar] Lentil soup\n[ar] Mint tea')).toBeOnTheScreen();
});

test('among pages in other languages, a page in the target stays as it is', async () => {
  const { services } = await reviewScan([['Lease'], ['عقد إيجار']]);
  await pressControl('Translate all');
  await waitForAllPages();

  await pressControl('Share the whole translation');

  expect(services.share.sharedTexts).toEqual(['Lease\n\n[en] عقد إيجار']);
});

test('a page of uncertain language is translated from the source that the user picks', async () => {
  const { proxy } = await reviewPhoto(['Fattoush'], {
    storedData: { settings: { cameraTarget: 'ar' } },
  });
  proxy.mode = 'low-confidence';
  await pressControl('Translate page');

  await pressControl('English');

  expect(proxy.translateRequests.at(-1)).toEqual({ text: 'Fattoush', source: 'en', target: 'ar' });
  expect(screen.getByText('[ar] Fattoush')).toBeOnTheScreen();
});

test('a page of more than 10,000 characters is saved in full as entries within the limit', async () => {
  const lines = Array.from({ length: 120 }, (_, index) => `${'بند من العقد '.repeat(8)}${index}.`);
  const { services } = await reviewPhoto([lines.join(' ')]);

  await pressControl('Translate page');
  await waitForAllPages();

  const texts: string[] = getStoredRecords(services).map(({ sourceText }) => sourceText);
  expect(texts.join(' ')).toBe(lines.join(' '));
  expect(texts.map(({ length }) => length <= 10_000)).toEqual([true, true]);
});

test('Translate all shows its progress', async () => {
  await startSlowTranslation(4);

  await advanceTime(RESPONSE_DELAY_MS);

  expect(screen.getByText('Translating page 2 of 4…')).toBeOnTheScreen();
  expect(screen.getByRole('progressbar', { name: 'All pages' })).toHaveAccessibilityValue({
    now: 25,
  });
});

test('closing the sheet cancels the request in progress and sends no other page', async () => {
  const { proxy } = await startSlowTranslation(3);

  await pressControl('Close');
  await advanceTime(3 * RESPONSE_DELAY_MS);

  expect(proxy.signals.map(({ aborted }) => aborted)).toEqual([true]);
});

test('Retry sends only the page that failed', async () => {
  const { proxy } = await startSlowTranslation(3);
  proxy.mode = 'server-error';
  await advanceTime(RESPONSE_DELAY_MS);
  proxy.mode = 'normal';
  await advanceTime(RESPONSE_DELAY_MS);
  await advanceTime(RESPONSE_DELAY_MS);

  await pressControl('Retry');
  await advanceTime(RESPONSE_DELAY_MS);

  expect(proxy.translateRequests.map(({ text }) => text.at(-1))).toEqual(['1', '2', '3', '2']);
  expect(screen.getAllByText(/^\[en\]/)).toHaveLength(3);
});

test('reconnecting translates the page that failed offline', async () => {
  const { services, proxy } = await reviewPhoto(['مخرج']);
  proxy.mode = 'server-error';
  await setOnline(services, false);
  await pressControl('Translate page');

  proxy.mode = 'normal';
  await setOnline(services, true);

  expect(screen.getByText('[en] مخرج')).toBeOnTheScreen();
});

test('Translate all waits for a page that is still being read', async () => {
  const { content, finishRecognition } = createPendingRecognition();
  await reviewScan([['مدخل'], content]);
  await pressControl('Translate all');

  await finishRecognition(['مخرج']);

  expect(screen.getByText('[en] مخرج')).toBeOnTheScreen();
});

test('Translate all points out a page without text', async () => {
  await reviewScan([['مدخل'], []]);

  await pressControl('Translate all');

  expect(screen.getByText('No text was read on this page')).toBeOnTheScreen();
});
