import categoryTable from '../../data/categories.json';
import phraseTable from '../../data/phrases.json';
import { createSearch, mergeMatches, type Search } from '../search/createSearch';
import type { Category, Phrase } from './types';

export const CATEGORIES: readonly Category[] = categoryTable;

export const PHRASES: readonly Phrase[] = phraseTable;

export function findCategory(id: string | undefined): Category | undefined {
  return CATEGORIES.find((category) => category.id === id);
}

const textSearch = createSearch<Phrase>(({ ar, en }) => [ar, en]);

const textAndCategorySearch = createSearch<Phrase>(({ ar, en, categoryId }) => {
  const category = findCategory(categoryId);
  return category ? [ar, en, category.nameAr, category.nameEn] : [ar, en];
});

/** Phrases that match by their own text precede those that need their category's name to match. */
export const phraseSearch: Search<Phrase> = {
  findExactMatches: textSearch.findExactMatches,

  findMatches: (phrases, query) =>
    mergeMatches(
      textSearch.findMatches(phrases, query),
      textAndCategorySearch.findMatches(phrases, query),
    ),

  indexItems(phrases) {
    textSearch.indexItems(phrases);
    textAndCategorySearch.indexItems(phrases);
  },
};
