import { defineStrings } from '../defineStrings';

export const languages = defineStrings({
  detect: { en: 'Detect', ar: 'تعرّف تلقائي' },
  unknown: { en: 'Unknown language', ar: 'لغة غير معروفة' },
  translateFrom: { en: 'Translate from', ar: 'الترجمة من' },
  translateTo: { en: 'Translate to', ar: 'الترجمة إلى' },
  search: { en: 'Search languages', ar: 'ابحث عن لغة' },
  recent: { en: 'Recent', ar: 'المستخدمة مؤخرًا' },
  all: { en: 'All languages', ar: 'جميع اللغات' },
  pair: { en: '{{source}} → {{target}}', ar: '{{source}} ← {{target}}' },
});
