import { defineStrings } from '../defineStrings';

export const settings = defineStrings({
  language: { en: 'Interface language', ar: 'لغة الواجهة' },
  languageTitle: { en: 'Change the language now?', ar: 'هل تريد تغيير اللغة الآن؟' },
  languageMessage: {
    en: 'Mafhoom restarts to change its language. This clears:',
    ar: 'يُعاد تشغيل التطبيق لتغيير لغته، وسيُمسح ما يلي:',
  },
  languageConfirm: { en: 'Restart and change', ar: 'إعادة التشغيل وتغيير اللغة' },
  draft: { en: 'The text you typed', ar: 'النص الذي كتبته' },
  scan: { en: 'The pages you scanned', ar: 'الصفحات التي صوّرتها' },
  conversation: { en: 'The open conversation', ar: 'المحادثة الجارية' },
  theme: { en: 'Theme', ar: 'المظهر' },
  light: { en: 'Light', ar: 'فاتح' },
  dark: { en: 'Dark', ar: 'داكن' },
  auto: { en: 'Auto', ar: 'تلقائي' },
  speechRate: { en: 'Speech rate', ar: 'سرعة النطق' },
  speechRateValue: { en: '{{percent}}% of normal', ar: '{{percent}}% من السرعة العادية' },
  playSample: { en: 'Hear a sample', ar: 'استماع إلى عيّنة' },
  sample: { en: 'This is how fast I read translations.', ar: 'بهذه السرعة أقرأ لك الترجمات.' },
  autoSpeak: { en: 'Auto-speak in conversation', ar: 'النطق التلقائي في المحادثة' },
  haptics: { en: 'Haptic feedback', ar: 'الاهتزاز عند اللمس' },
  privacy: { en: 'Privacy', ar: 'الخصوصية' },
  licences: { en: 'Credits and licences', ar: 'المصادر والتراخيص' },
  erase: { en: 'Erase all data', ar: 'مسح جميع البيانات' },
  erasing: { en: 'Erasing…', ar: 'جارٍ المسح…' },
  eraseTitle: { en: 'Erase all data?', ar: 'هل تريد مسح البيانات؟' },
  eraseMessage: {
    en: 'This removes your history, favourites, settings and scanned pages.',
    ar: 'سيُحذف السجل والمفضلة والإعدادات والصفحات المصوّرة من هذا الجهاز.',
  },
  eraseContinue: { en: 'Continue', ar: 'متابعة' },
  eraseFinalTitle: { en: 'This cannot be undone', ar: 'لا يمكن التراجع عن ذلك' },
  eraseFinalMessage: {
    en: 'There is no other copy of your data. Mafhoom will restart as if newly installed.',
    ar: 'لا توجد نسخة أخرى من بياناتك، وسيعود التطبيق كما كان عند تثبيته.',
  },
  eraseConfirm: { en: 'Erase everything', ar: 'مسح كل شيء نهائيًا' },
  eraseFailed: {
    en: 'Some data could not be erased and is still on this device. Try again.',
    ar: 'تعذّر مسح بعض البيانات، وما زالت على جهازك. أعد المحاولة.',
  },
  machineNote: {
    en: 'Translations are machine-made, so review important texts. Your history stays on this device only.',
    ar: 'الترجمات آلية، لذا راجع النصوص المهمة. يبقى سجلّك على هذا الجهاز فقط.',
  },
  version: { en: 'Mafhoom · Version {{version}}', ar: 'مفهوم · الإصدار {{version}}' },
});
