import { defineStrings } from '../defineStrings';

export const camera = defineStrings({
  permissionTitle: { en: 'Translate what you see', ar: 'ترجم ما تراه' },
  permissionMessage: {
    en: 'Allow the camera to read menus, signs and documents. Photos never leave your device.',
    ar: 'اسمح باستخدام الكاميرا لقراءة قوائم الطعام واللافتات والمستندات. صورك لا تغادر جهازك.',
  },
  deniedTitle: { en: 'Camera access is off', ar: 'إذن الكاميرا غير مفعّل' },
  deniedMessage: {
    en: 'Turn it on in your device’s settings to photograph text. You can still choose a photo from your album.',
    ar: 'فعّله من إعدادات جهازك لتصوير النصوص. ويمكنك دائمًا اختيار صورة من الألبوم.',
  },
  unavailableTitle: { en: 'The camera did not start', ar: 'تعذّر تشغيل الكاميرا' },
  unavailableMessage: {
    en: 'Another app may be using it. Try again, or choose a photo from your album.',
    ar: 'ربما يستخدمها تطبيق آخر. أعد المحاولة أو اختر صورة من الألبوم.',
  },
  hint: { en: 'Point at a menu, a sign or a page', ar: 'وجّه الكاميرا إلى قائمة أو لافتة أو صفحة' },
  scanHint: { en: 'Photograph the pages in order', ar: 'صوّر الصفحات بالترتيب' },
  torch: { en: 'Torch', ar: 'المصباح' },
  capture: { en: 'Take photo', ar: 'التقاط صورة' },
  album: { en: 'Album', ar: 'الألبوم' },
  scanPages: { en: 'Scan pages', ar: 'عدة صفحات' },
  review: { en: 'Review', ar: 'مراجعة' },
  captureFailed: {
    en: 'Could not take the photo. Try again.',
    ar: 'تعذّر التقاط الصورة. أعد المحاولة.',
  },
  unreadableImage: {
    en: 'Could not open the image. Choose another one.',
    ar: 'تعذّر فتح الصورة. اختر صورة أخرى.',
  },
  pageLimit: {
    en: 'A scan is limited to {{limit}} pages',
    ar: 'الحد الأقصى لعدد الصفحات هو {{limit}}',
  },
  pageAdded: { en: 'Page {{number}} added', ar: 'أُضيفت الصفحة {{number}}' },
  page: { en: 'Page {{number}}', ar: 'الصفحة {{number}}' },
  pagePosition: { en: 'Page {{number}} of {{total}}', ar: 'صفحة {{number}} من {{total}}' },
  retaking: { en: 'Retaking page {{number}}', ar: 'إعادة تصوير الصفحة {{number}}' },

  photo: { en: 'Photo', ar: 'الصورة' },
  zoomIn: { en: 'Zoom in', ar: 'تكبير' },
  zoomOut: { en: 'Zoom out', ar: 'تصغير' },
  retake: { en: 'Retake', ar: 'إعادة التصوير' },
  addPage: { en: 'Add page', ar: 'إضافة صفحة' },
  remove: { en: 'Remove page', ar: 'حذف الصفحة' },
  removeConfirmation: { en: 'Remove', ar: 'حذف' },
  removeTitle: { en: 'Remove page {{number}}?', ar: 'هل تريد حذف الصفحة {{number}}؟' },
  removeMessage: { en: 'Its photo and text will be deleted.', ar: 'ستُحذف صورتها ونصّها.' },
  retakeConfirmation: { en: 'Open the camera', ar: 'فتح الكاميرا' },
  retakeTitle: { en: 'Retake this page?', ar: 'هل تريد إعادة تصوير الصفحة؟' },
  retakeMessage: {
    en: 'The new photo will replace the text that you edited.',
    ar: 'سيحلّ نص الصورة الجديدة محل النص الذي عدّلته.',
  },
  discard: { en: 'Discard scan', ar: 'حذف الصفحات' },
  discardTitle: { en: 'Discard this scan?', ar: 'هل تريد حذف ما صوّرته؟' },
  discardMessage: {
    en: 'Its photos and your edits will be deleted. Translations stay in History.',
    ar: 'ستُحذف الصور وتعديلاتك عليها، وتبقى الترجمات في السجل.',
  },

  recognizing: { en: 'Reading the text on your device…', ar: 'جارٍ قراءة النص على جهازك…' },
  edited: {
    en: 'Page translation uses your edited text',
    ar: 'تعتمد ترجمة الصفحة على النص الذي عدّلته',
  },
  recognized: { en: 'Tap a sentence, or start here', ar: 'اضغط على أي جملة، أو ابدأ من هنا' },
  firstSentenceHint: { en: 'Translates the first sentence', ar: 'يترجم الجملة الأولى' },
  incomplete: {
    en: 'Some text may be missing. Retake the photo closer up.',
    ar: 'قد يكون بعض النص ناقصًا. أعد التصوير من مسافة أقرب.',
  },
  noTextTitle: {
    en: 'No text detected — try better light.',
    ar: 'لم نعثر على نص — جرّب إضاءة أفضل.',
  },
  noTextMessage: {
    en: 'The camera reads Arabic, Latin, Chinese, Japanese, Korean and Devanagari script.',
    ar: 'تقرأ الكاميرا الحروف العربية واللاتينية والصينية واليابانية والكورية والديفاناغارية (الهندية).',
  },
  failedTitle: { en: 'Could not read this photo', ar: 'تعذّرت قراءة الصورة' },
  failedMessage: {
    en: 'Reading stopped before it finished. Your photo is still here.',
    ar: 'توقفت القراءة قبل أن تكتمل. صورتك ما زالت هنا.',
  },
  takeAnother: { en: 'New photo', ar: 'صورة جديدة' },
  typeText: { en: 'Type the text', ar: 'كتابة النص' },

  sentencePosition: { en: '{{number}} of {{total}}', ar: '{{number}} من {{total}}' },
  frameHint: { en: 'Translates this sentence', ar: 'يترجم هذه الجملة' },
  sentenceRow: { en: 'Sentence {{number}}: {{text}}', ar: 'الجملة {{number}}: {{text}}' },
  copySentence: { en: 'Copy the original sentence', ar: 'نسخ الجملة الأصلية' },
  previousSentence: { en: 'Previous sentence', ar: 'الجملة السابقة' },
  nextSentence: { en: 'Next sentence', ar: 'الجملة التالية' },
  unreadNumber: {
    en: '[?] marks a number that could not be read. Check it in the photo.',
    ar: 'العلامة [?] تعني رقمًا تعذّرت قراءته. تحقّق منه في الصورة.',
  },

  editText: { en: 'Edit text', ar: 'تعديل النص' },
  editedText: { en: 'Edited text', ar: 'النص بعد التعديل' },
  pageText: { en: 'Text of the page', ar: 'نص الصفحة' },
  copyPageText: { en: 'Copy the text of the page', ar: 'نسخ نص الصفحة' },
  restoreText: { en: 'Restore the text of the photo', ar: 'استعادة نص الصورة' },
  textRestored: { en: 'Text restored', ar: 'استُعيد نص الصورة' },

  translatePage: { en: 'Translate page', ar: 'ترجمة الصفحة' },
  translateAll: { en: 'Translate all', ar: 'ترجمة الكل' },
  translation: { en: 'Translation', ar: 'الترجمة' },
  allPages: { en: 'All pages', ar: 'كل الصفحات' },
  progress: {
    en: 'Translating page {{number}} of {{total}}…',
    ar: 'جارٍ ترجمة الصفحة {{number}} من {{total}}…',
  },
  translationComplete: { en: 'Translation complete', ar: 'اكتملت الترجمة' },
  copyAll: { en: 'Copy the whole translation', ar: 'نسخ الترجمة كاملة' },
  shareAll: { en: 'Share the whole translation', ar: 'مشاركة الترجمة كاملة' },
  languageSeparator: { en: ', ', ar: '، ' },
  pageWithoutText: { en: 'No text was read on this page', ar: 'لم يُقرأ أي نص في هذه الصفحة' },
  pageNotTranslated: { en: 'Not translated yet', ar: 'لم تُترجم بعد' },
});
