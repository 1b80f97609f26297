import { defineStrings } from '../defineStrings';

export const phrases = defineStrings({
  worksOffline: { en: 'Works offline', ar: 'تعمل دون اتصال' },
  allResults: { en: 'All results', ar: 'كل النتائج' },
  speakIn: { en: 'Listen in {{language}}', ar: 'استماع باللغة {{language}}' },
});
