import categoryTable from '../../data/categories.json';
import phraseTable from '../../data/phrases.json';
import { createSearch } from '../search/createSearch';
import type { Category, Phrase } from './types';

export const CATEGORIES: readonly Category[] = categoryTable;

export const PHRASES: readonly Phrase[] = phraseTable;

export const phraseSearch = createSearch<Phrase>(({ ar, en }) => [ar, en]);

export function findCategory(id: string): Category | undefined {
  return CATEGORIES.find((category) => category.id === id);
}
