import { defineStrings } from '../defineStrings';

export const favourites = defineStrings({
  kindFilter: { en: 'Type of favourite', ar: 'نوع المفضلة' },
  allFilter: { en: 'All', ar: 'الكل' },
  translationFilter: { en: 'Texts', ar: 'الترجمات' },
  phraseFilter: { en: 'Phrases', ar: 'العبارات' },
  wordFilter: { en: 'Words', ar: 'الكلمات' },
  allEmptyTitle: { en: 'No favourites yet', ar: 'مفضلتك فارغة' },
  translationEmptyTitle: { en: 'No starred translations', ar: 'لا توجد ترجمات مفضلة' },
  phraseEmptyTitle: { en: 'No starred phrases', ar: 'لا توجد عبارات مفضلة' },
  wordEmptyTitle: { en: 'No starred words', ar: 'لا توجد كلمات مفضلة' },
  emptyMessage: {
    en: 'Tap the star on a translation, phrase or word to keep it here.',
    ar: 'اضغط على النجمة بجانب أي ترجمة أو عبارة أو كلمة لتجدها هنا.',
  },
  browsePhrases: { en: 'Browse phrases', ar: 'تصفّح العبارات' },
  browseDictionary: { en: 'Browse the dictionary', ar: 'تصفّح القاموس' },
  openInPhrases: { en: 'Open in Phrases', ar: 'فتح في العبارات' },
  openInDictionary: { en: 'Open in Dictionary', ar: 'فتح في القاموس' },
  removed: { en: 'Removed from favourites', ar: 'أُزيلت من المفضلة' },
});
