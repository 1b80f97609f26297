import categoryTable from '../../data/categories.json';
import phraseTable from '../../data/phrases.json';
import type { Category, Phrase } from './types';

export const CATEGORIES: readonly Category[] = categoryTable;

export const PHRASES: readonly Phrase[] = phraseTable;
