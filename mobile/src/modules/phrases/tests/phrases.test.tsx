import { CATEGORIES } from '@mafhoom/common/content/phrases';
import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { getSearchField, searchFor } from '../../../../tests/support/listSteps';
import { pressControl, renderApp, setOnline } from '../../../../tests/support/renderApp';
import { getStoredRecords } from '../../../../tests/support/storedRecords';

const GATE_PHRASE = {
  en: 'Where is the boarding gate?',
  ar: 'أين بوابة الصعود إلى الطائرة؟',
  pronunciation: 'ayna bawwaabat as-su‘ood ilaa at-taa’ira?',
};

async function showGatePhrase(uiLang: 'ar' | 'en' = 'en') {
  const app = await renderApp({ url: '/phrases', storedData: { settings: { uiLang } } });
  await searchFor('boarding gate');
  return app;
}

test('acceptance 4: offline, a search for "airport" lists phrases that can be spoken', async () => {
  const { services } = await renderApp();
  await setOnline(services, false);
  expect(screen.getByText('No connection — text translation unavailable')).toBeOnTheScreen();

  await pressControl('Phrases', 'tab');
  await searchFor('airport');
  fireEvent.press(screen.getAllByRole('button', { name: 'Listen in Arabic' })[0]);

  expect(screen.getByText('How do I get to the airport?')).toBeOnTheScreen();
  expect(services.speechOutput.utterances).toMatchObject([
    { text: 'كيف أصل إلى المطار؟', language: 'ar' },
  ]);
});

test('offers every category', async () => {
  await renderApp({ url: '/phrases' });

  for (const { nameEn } of CATEGORIES) {
    expect(screen.getByRole('button', { name: nameEn })).toBeOnTheScreen();
  }
});

test('a category opens its phrases', async () => {
  const { getPathname } = await renderApp({ url: '/phrases' });

  await pressControl('Airport');

  expect(getPathname()).toBe('/phrases/airport');
  expect(screen.getByText(GATE_PHRASE.ar)).toBeOnTheScreen();
});

test('Back leads from a linked category to the grid', async () => {
  await renderApp({ url: '/phrases/airport' });

  await pressControl('Back');

  expect(screen.getByRole('button', { name: 'Hotel' })).toBeOnTheScreen();
});

test('an unknown category shows the grid', async () => {
  await renderApp({ url: '/phrases/unknown' });

  expect(screen.getByRole('button', { name: 'Hotel' })).toBeOnTheScreen();
});

test('a linked phrase is announced', async () => {
  await renderApp({ url: '/phrases/airport?phraseId=airport-wheelchair' });

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'I need a wheelchair.',
  );
});

test('the English interface shows the pronunciation', async () => {
  await showGatePhrase();

  expect(screen.getByText(GATE_PHRASE.pronunciation)).toBeOnTheScreen();
});

test('the Arabic interface omits the pronunciation', async () => {
  await showGatePhrase('ar');

  expect(screen.getByText(GATE_PHRASE.en)).toBeOnTheScreen();
  expect(screen.queryByText(GATE_PHRASE.pronunciation)).toBeNull();
});

test('a phrase can be spoken in the interface language too', async () => {
  const { services } = await showGatePhrase();

  await pressControl('Listen in English');

  expect(services.speechOutput.utterances).toMatchObject([
    { text: GATE_PHRASE.en, language: 'en' },
  ]);
});

test('starring a phrase stores a favourite', async () => {
  const { services } = await showGatePhrase();

  await pressControl('Add to favourites');

  expect(getStoredRecords(services, 'favourites')).toMatchObject([
    { kind: 'phrase', refId: 'airport-boarding-gate' },
  ]);
});

test('Large Text shows the translation of a phrase', async () => {
  const { getPathname } = await showGatePhrase();

  await pressControl('Large text');

  expect(getPathname()).toBe('/large-text');
  expect(screen.getByText(GATE_PHRASE.ar)).toBeOnTheScreen();
});

test('an Arabic query ignores spelling variants', async () => {
  await renderApp({ url: '/phrases' });

  await searchFor('اين بوابه');

  expect(screen.getByText(GATE_PHRASE.en)).toBeOnTheScreen();
});

test('the number of results is announced', async () => {
  await showGatePhrase();

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Results: 1');
});

test('a search without results offers the categories again', async () => {
  await renderApp({ url: '/phrases' });
  await searchFor('zzz');

  await pressControl('Show all');

  expect(screen.getByRole('button', { name: 'Hotel' })).toBeOnTheScreen();
});

test('the search field of a low window stays mounted when results appear', async () => {
  await renderApp({ url: '/phrases', windowSize: { width: 640, height: 320 } });
  const searchField = getSearchField();

  await searchFor('gate');

  expect(searchField).toBeOnTheScreen();
});
