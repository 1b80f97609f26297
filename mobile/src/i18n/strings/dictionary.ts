import { defineStrings } from '../defineStrings';

export const dictionary = defineStrings({
  meaning: { en: 'Meaning', ar: 'المعنى' },
  example: { en: 'Example', ar: 'مثال' },
  otherMeanings: { en: 'Other meanings', ar: 'معانٍ أخرى' },
  speakWord: { en: 'Listen to the word', ar: 'استماع إلى الكلمة' },
  speakMeaning: { en: 'Listen to the meaning', ar: 'استماع إلى المعنى' },
  speakExample: { en: 'Listen to the example', ar: 'استماع إلى المثال' },
  noSelectionTitle: { en: 'Choose a word', ar: 'اختر كلمة' },
  noSelectionMessage: {
    en: 'See its meaning, hear it spoken and read it in a sentence.',
    ar: 'اعرف معناها، واستمع إلى نطقها، واقرأها في جملة.',
  },
  randomWord: { en: 'Show a random word', ar: 'اعرض كلمة عشوائية' },
});
