import { defineStrings } from '../defineStrings';

export const phrases = defineStrings({
  worksOffline: { en: 'Works offline', ar: 'تعمل دون اتصال' },
  allResults: { en: 'All results', ar: 'كل النتائج' },
  total: { en: 'Phrases: {{total}}', ar: 'العبارات: {{total}}' },
  speakIn: { en: 'Listen in {{language}}', ar: 'استماع باللغة {{language}}' },
});
