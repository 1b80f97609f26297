import { defineStrings } from '../defineStrings';

export const licences = defineStrings({
  contentTitle: { en: 'About the phrases and dictionary', ar: 'عن العبارات والقاموس' },
  contentNote: {
    en: 'An AI language model wrote them for Mafhoom, and they were checked automatically. No person has reviewed them, so they may contain mistakes.',
    ar: 'كتبها نموذج ذكاء اصطناعي خصيصًا لهذا التطبيق، وخضعت لتدقيق آلي. لم يراجعها إنسان، لذا قد تتضمن أخطاء.',
  },
  translation: { en: 'Translation', ar: 'الترجمة' },
  recognition: { en: 'Reading photos', ar: 'قراءة الصور' },
  design: { en: 'Typeface and icons', ar: 'الخط والأيقونات' },
  references: { en: 'Used to check the dictionary', ar: 'مراجع تدقيق القاموس' },
  libraries: { en: 'Open-source libraries', ar: 'مكتبات مفتوحة المصدر' },
  texts: { en: 'Licence texts', ar: 'نصوص التراخيص' },
});
