import type { Page } from '@playwright/test';
import { createFavourite, createHistoryEntry, type StoredData } from '../../dev/src/sampleData';
import { swipeRow } from '../support/swipeRow';
import { SAMPLE_HISTORY } from './sampleTranslations';
import type { ScreenState } from './ScreenState';

const HISTORY = { path: '/more/history', storedData: SAMPLE_HISTORY };

const LONGEST_HISTORY: StoredData = {
  translations: [
    ...SAMPLE_HISTORY.translations,
    createHistoryEntry({
      sourceText: 'The tenant must return the keys before leaving. '.repeat(200),
      resultText: 'يجب على المستأجر إعادة المفاتيح قبل المغادرة. '.repeat(200),
      origin: 'image',
    }),
  ],
};

const FAVOURITES_OF_EACH_KIND: StoredData = {
  ...SAMPLE_HISTORY,
  favourites: [
    ...SAMPLE_HISTORY.favourites,
    createFavourite('word', 'journey-noun'),
    createFavourite('phrase', 'airport-boarding-gate'),
  ],
};

async function searchFor(page: Page, query: string, expectedHeading: string) {
  await page.getByRole('searchbox').fill(query);
  await page.getByRole('heading', { name: expectedHeading }).waitFor();
}

function createSearchStates(screen: ScreenState, query: string): ScreenState[] {
  return [
    {
      ...screen,
      name: `${screen.name}-search`,
      prepare: (page, t) => searchFor(page, query, t('lists.resultTotal', { total: '' })),
    },
    {
      ...screen,
      name: `${screen.name}-no-results`,
      prepare: (page, t) => searchFor(page, 'zzz', t('common.noResultsTitle')),
    },
  ];
}

export const libraryStates: ScreenState[] = [
  { name: 'phrases-categories', path: '/phrases' },
  { name: 'phrases-category', path: '/phrases/airport' },
  { name: 'phrases-highlighted', path: '/phrases/airport?phraseId=airport-visa-on-arrival' },
  ...createSearchStates({ name: 'phrases', path: '/phrases' }, 'passport'),

  { name: 'dictionary-list', path: '/more/dictionary' },
  { name: 'dictionary-entry', path: '/more/dictionary/book-verb' },
  { name: 'dictionary-longest', path: '/more/dictionary/accommodation-noun' },
  ...createSearchStates({ name: 'dictionary', path: '/more/dictionary' }, 'كرة'),

  { name: 'history-empty', path: '/more/history' },
  { name: 'history-list', ...HISTORY },
  { name: 'history-longest', path: '/more/history', storedData: LONGEST_HISTORY },
  ...createSearchStates({ name: 'history', ...HISTORY }, 'متى'),
  {
    name: 'history-swiped',
    ...HISTORY,
    async prepare(page, t) {
      const row = page.getByRole('button', { name: 'The meeting starts at ten.' });
      const direction = await row.evaluate((element) => getComputedStyle(element).direction);
      await swipeRow(row, direction === 'rtl' ? 110 : -110);
      await page.getByRole('button', { name: t('common.cancel') }).waitFor();
    },
  },
  {
    name: 'history-pair-filter',
    ...HISTORY,
    async prepare(page, t) {
      await page.getByRole('button', { name: t('history.pairFilter') }).tap();
      await page.getByRole('dialog').waitFor();
    },
  },
  {
    name: 'history-no-filter-match',
    ...HISTORY,
    async prepare(page, t) {
      await page.getByRole('button', { name: t('history.pairFilter') }).tap();
      await page.getByRole('dialog').getByRole('radio').last().tap();
      await page.getByRole('radio', { name: t('history.allPairs') }).waitFor({ state: 'detached' });
      await page.getByRole('radio', { name: t('common.today') }).tap();
      await page.getByText(t('history.noFilterMatchTitle')).waitFor();
    },
  },
  {
    name: 'history-clear',
    ...HISTORY,
    async prepare(page, t) {
      await page.getByRole('button', { name: t('history.clear') }).tap();
      await page.getByRole('dialog').waitFor();
    },
  },

  { name: 'favourites-empty', path: '/more/favourites' },
  { name: 'favourites-list', path: '/more/favourites', storedData: FAVOURITES_OF_EACH_KIND },
  {
    name: 'favourites-undo',
    path: '/more/favourites',
    storedData: FAVOURITES_OF_EACH_KIND,
    async prepare(page, t) {
      await page
        .getByRole('button', { name: t('result.unstar') })
        .first()
        .tap();
      await page.getByRole('button', { name: t('common.undo') }).waitFor();
    },
  },
  {
    name: 'favourites-no-words',
    path: '/more/favourites',
    storedData: SAMPLE_HISTORY,
    async prepare(page, t) {
      await page.getByRole('radio', { name: t('favourites.wordFilter') }).tap();
      await page.getByText(t('favourites.wordEmptyTitle')).waitFor();
    },
  },
];
