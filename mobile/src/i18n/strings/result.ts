import { defineStrings } from '../defineStrings';

export const result = defineStrings({
  speak: { en: 'Listen', ar: 'استماع' },
  stopSpeaking: { en: 'Stop speaking', ar: 'إيقاف النطق' },
  noVoice: {
    en: 'This device has no {{language}} voice. Add one in its text-to-speech settings.',
    ar: 'لا يتوفر على جهازك صوت للغة {{language}}. يمكنك إضافته من إعدادات تحويل النص إلى كلام.',
  },
  speechFailed: { en: 'Could not play the audio', ar: 'تعذّر تشغيل الصوت' },
  copy: { en: 'Copy', ar: 'نسخ' },
  copied: { en: 'Copied', ar: 'تم النسخ' },
  copyFailed: { en: 'Could not copy the text', ar: 'تعذّر نسخ النص' },
  share: { en: 'Share', ar: 'مشاركة' },
  shareFailed: { en: 'Could not share the text', ar: 'تعذّرت مشاركة النص' },
  star: { en: 'Add to favourites', ar: 'إضافة إلى المفضلة' },
  unstar: { en: 'Remove from favourites', ar: 'إزالة من المفضلة' },
  largeText: { en: 'Large text', ar: 'عرض بخط كبير' },
  translating: { en: 'Translating…', ar: 'جارٍ الترجمة…' },
  failed: { en: 'Translation failed — retry', ar: 'تعذّرت الترجمة — أعد المحاولة' },
  offline: {
    en: 'No connection — text translation unavailable',
    ar: 'لا يوجد اتصال — ترجمة النصوص غير متاحة',
  },
  sameLanguage: { en: 'Same language', ar: 'اللغة نفسها' },
  machineNote: {
    en: 'Machine translation. Review important texts.',
    ar: 'الترجمة آلية، فراجع النصوص المهمة.',
  },
});
