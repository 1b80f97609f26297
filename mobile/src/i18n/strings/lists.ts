import { defineStrings } from '../defineStrings';

export const lists = defineStrings({
  searchBothLanguages: { en: 'Search in Arabic or English', ar: 'ابحث بالعربية أو الإنجليزية' },
  resultTotal: { en: 'Results: {{total}}', ar: 'النتائج: {{total}}' },
  noSelection: { en: 'Nothing selected', ar: 'لا يوجد عنصر محدد' },
  openInTranslate: { en: 'Open in Translate', ar: 'فتح في الترجمة' },
});
