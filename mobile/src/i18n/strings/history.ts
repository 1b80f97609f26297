import { defineStrings } from '../defineStrings';

export const history = defineStrings({
  search: { en: 'Search history', ar: 'ابحث في السجل' },
  pairFilter: { en: 'Language pair', ar: 'لغتا الترجمة' },
  allPairs: { en: 'All pairs', ar: 'كل اللغات' },
  dateFilter: { en: 'Date range', ar: 'الفترة الزمنية' },
  week: { en: '7 days', ar: '7 أيام' },
  month: { en: '30 days', ar: '30 يومًا' },
  allDates: { en: 'All', ar: 'الكل' },
  noFilterMatchTitle: { en: 'No translations match', ar: 'لا توجد ترجمات مطابقة' },
  noFilterMatchMessage: {
    en: 'Try a longer period or another language pair.',
    ar: 'جرّب فترة أطول أو لغتين أخريين.',
  },
  resetFilters: { en: 'Reset filters', ar: 'إلغاء التصفية' },
  emptyTitle: { en: 'No translations yet', ar: 'لا توجد ترجمات بعد' },
  emptyMessage: { en: 'Your translations will appear here.', ar: 'ستظهر ترجماتك هنا.' },
  delete: { en: 'Delete', ar: 'حذف' },
  deleted: { en: 'Translation deleted', ar: 'حُذفت الترجمة' },
  clear: { en: 'Clear history', ar: 'مسح السجل' },
  clearTitle: { en: 'Clear your history?', ar: 'هل تريد مسح السجل؟' },
  clearMessage: {
    en: 'All your translations will be deleted from this device. This cannot be undone.',
    ar: 'ستُحذف جميع ترجماتك من هذا الجهاز، ولا يمكن التراجع عن ذلك.',
  },
  clearStarredMessage: {
    en: 'Some translations are starred. Clearing all also removes them from Favourites. This cannot be undone.',
    ar: 'بعض ترجماتك محفوظة في المفضلة، ومسح الكل يحذفها منها أيضًا. لا يمكن التراجع عن ذلك.',
  },
  clearAll: { en: 'Clear all', ar: 'مسح الكل' },
  keepStarred: { en: 'Keep starred', ar: 'مسح الكل عدا المفضلة' },
  cleared: { en: 'History cleared', ar: 'تم مسح السجل' },
});
