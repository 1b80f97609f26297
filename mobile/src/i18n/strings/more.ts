import { defineStrings } from '../defineStrings';

export const more = defineStrings({
  dictionaryDetail: {
    en: 'Everyday English words, with meanings and examples',
    ar: 'كلمات إنجليزية تحتاجها كل يوم، مع معانيها ونطقها وأمثلة عليها',
  },
  alwaysAvailable: { en: 'No internet needed', ar: 'لا يحتاج إلى إنترنت' },
  historyDetail: { en: 'Everything you translated', ar: 'كل ما ترجمته من قبل' },
  favouritesDetail: { en: 'Everything you starred', ar: 'كل ما ميّزته بنجمة' },
  itemTotal: { en: 'Items: {{total}}', ar: 'عدد العناصر: {{total}}' },
  settingsDetail: {
    en: 'Language, theme, speech and privacy',
    ar: 'اللغة والمظهر والنطق والخصوصية',
  },
  storageNote: {
    en: 'No account and no ads.\nWhat you save stays with you.',
    ar: 'بلا حساب ولا إعلانات.\nما تحفظه يبقى معك وحدك.',
  },
});
