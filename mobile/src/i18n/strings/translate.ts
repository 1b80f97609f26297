import { defineStrings } from '../defineStrings';

export const translate = defineStrings({
  placeholder: { en: 'Type something to translate', ar: 'اكتب نصًا لترجمته' },
  inputLabel: { en: 'Text to translate', ar: 'النص المراد ترجمته' },
  swap: { en: 'Swap languages', ar: 'تبديل اللغتين' },
  clear: { en: 'Clear text', ar: 'مسح النص' },
  paste: { en: 'Paste', ar: 'لصق' },
  nothingToPaste: { en: 'There is no text to paste', ar: 'لا يوجد نص للصقه' },
  truncated: { en: 'Text is limited to 10,000 characters', ar: 'الحد الأقصى للنص 10,000 حرف' },
  draftReplaced: { en: 'Your text was replaced', ar: 'استُبدل النص الذي كتبته' },
  detected: { en: 'Detected: {{language}}', ar: 'لغة النص: {{language}}' },
  backTranslate: { en: 'Back-translate', ar: 'ترجمة عكسية' },
  backInto: { en: 'Back into {{language}}', ar: 'ترجمة عكسية إلى {{language}}' },
  uncertainTitle: { en: 'Which language is this?', ar: 'ما لغة هذا النص؟' },
  uncertainMessage: {
    en: 'We could not tell for sure. Choose the language of your text.',
    ar: 'لم نتأكد من لغة النص. اخترها لنترجمه بدقة.',
  },
  mismatchTitle: {
    en: 'This does not look like {{language}}',
    ar: 'لا يبدو أن لغة النص هي {{language}}',
  },
  mismatchMessage: {
    en: 'Your text is written in another alphabet.',
    ar: 'النص مكتوب بحروف لغة أخرى.',
  },
  mismatchReverse: {
    en: 'Translate {{source}} to {{target}}',
    ar: 'ترجم من {{source}} إلى {{target}}',
  },
  mismatchDetect: { en: 'Detect the language', ar: 'تعرّف على اللغة تلقائيًا' },
  resultPlaceholder: { en: 'The translation appears here', ar: 'تظهر الترجمة هنا' },
  recent: { en: 'Recent', ar: 'آخر الترجمات' },
  seeAll: { en: 'See all', ar: 'عرض الكل' },
  onThisDevice: { en: 'On this device', ar: 'على هذا الجهاز' },
  noDeviceMatchTitle: {
    en: 'Nothing on this device matches',
    ar: 'لا يوجد على جهازك ما يطابق النص',
  },
  waitingForConnection: {
    en: 'Your text will be translated as soon as you are back online.',
    ar: 'سنترجم نصّك فور عودة الاتصال.',
  },
  browsePhrases: { en: 'Browse offline phrases', ar: 'تصفّح العبارات الجاهزة' },
  firstUseTitle: { en: 'More ways to translate', ar: 'طرق أخرى للترجمة' },
  cameraShortcut: { en: 'Read a menu or a sign', ar: 'اقرأ قائمة طعام أو لافتة' },
  cameraShortcutDetail: { en: 'Photos never leave your device', ar: 'صورك لا تغادر جهازك' },
  conversationShortcut: { en: 'Talk face to face', ar: 'تحدّث وجهًا لوجه' },
  conversationShortcutDetail: { en: 'Each of you speaks your own language', ar: 'كلٌّ يتحدث بلغته' },
  phrasesShortcut: { en: 'Find a ready-made phrase', ar: 'اختر عبارة جاهزة' },
  phrasesShortcutDetail: { en: 'Works without a connection', ar: 'تعمل دون اتصال' },
});
