import { defineStrings } from '../defineStrings';

export const lists = defineStrings({
  searchBothLanguages: { en: 'Search in Arabic or English', ar: 'ابحث بالعربية أو الإنجليزية' },
  resultTotal: { en: 'Results: {{total}}', ar: 'النتائج: {{total}}' },
  noSelection: { en: 'Nothing selected', ar: 'لا يوجد عنصر محدد' },
  showFullText: { en: 'Show the full text', ar: 'عرض النص كاملًا' },
  openInTranslate: { en: 'Open in Translate', ar: 'فتح في الترجمة' },
});
