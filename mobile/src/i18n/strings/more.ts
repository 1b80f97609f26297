import { defineStrings } from '../defineStrings';

export const more = defineStrings({
  dictionaryDetail: {
    en: 'Everyday English words, with meanings and examples',
    ar: 'كلمات إنجليزية تحتاجها كل يوم، مع معانيها ونطقها وأمثلة عليها',
  },
  worksOffline: { en: 'Works offline', ar: 'يعمل دون اتصال' },
  historyDetail: { en: 'Everything you translated', ar: 'ترجماتك السابقة' },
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
