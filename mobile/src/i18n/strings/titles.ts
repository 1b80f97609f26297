import { defineStrings } from '../defineStrings';

export const titles = defineStrings({
  app: { en: 'Mafhoom', ar: 'مفهوم' },
  translate: { en: 'Translate', ar: 'الترجمة' },
  camera: { en: 'Camera', ar: 'الكاميرا' },
  conversation: { en: 'Conversation', ar: 'المحادثة' },
  phrases: { en: 'Phrases', ar: 'العبارات' },
  more: { en: 'More', ar: 'المزيد' },
  dictionary: { en: 'Dictionary', ar: 'القاموس' },
  history: { en: 'History', ar: 'السجل' },
  favourites: { en: 'Favourites', ar: 'المفضلة' },
  settings: { en: 'Settings', ar: 'الإعدادات' },
});
