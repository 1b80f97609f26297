import { defineStrings } from '../defineStrings';

export const shell = defineStrings({
  crashTitle: { en: 'Something went wrong', ar: 'حدث خطأ غير متوقع' },
  crashMessage: {
    en: 'Your history and favourites are safe on this device.',
    ar: 'سجلّك ومفضلتك محفوظان على جهازك.',
  },
  notFoundTitle: { en: 'Page not found', ar: 'الصفحة غير موجودة' },
  notFoundMessage: {
    en: 'This link does not lead anywhere in Mafhoom.',
    ar: 'هذا الرابط لا يؤدي إلى صفحة في التطبيق.',
  },
  goToTranslate: { en: 'Start translating', ar: 'ابدأ الترجمة' },
  writeFailed: {
    en: 'Your latest changes are not saved. Free up some space, then retry.',
    ar: 'لم تُحفظ آخر تغييراتك. وفّر مساحة على الجهاز ثم أعد المحاولة.',
  },
  readFailed: {
    en: 'Some saved data could not be opened. It has not been deleted.',
    ar: 'تعذّر فتح بعض بياناتك المحفوظة، ولم يُحذف منها شيء.',
  },
});
