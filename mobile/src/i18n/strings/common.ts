import { defineStrings } from '../defineStrings';

export const common = defineStrings({
  back: { en: 'Back', ar: 'رجوع' },
  cancel: { en: 'Cancel', ar: 'إلغاء' },
  close: { en: 'Close', ar: 'إغلاق' },
  done: { en: 'Done', ar: 'تم' },
  retry: { en: 'Retry', ar: 'إعادة المحاولة' },
  undo: { en: 'Undo', ar: 'تراجع' },
  clearSearch: { en: 'Clear search', ar: 'مسح البحث' },
  noResultsTitle: { en: 'No results', ar: 'لا توجد نتائج' },
  noResultsMessage: {
    en: 'Check the spelling, or try the other language.',
    ar: 'تحقّق من صحة الكتابة، أو ابحث باللغة الأخرى.',
  },
  showAll: { en: 'Show all', ar: 'عرض الكل' },
  openSettings: { en: 'Open settings', ar: 'فتح إعدادات الجهاز' },
  today: { en: 'Today', ar: 'اليوم' },
  yesterday: { en: 'Yesterday', ar: 'أمس' },
});
