import type { Category, Phrase } from '@mafhoom/common/content/types';

export function filterByCategory(phrases: readonly Phrase[], category: Category): Phrase[] {
  return phrases.filter(({ categoryId }) => categoryId === category.id);
}
