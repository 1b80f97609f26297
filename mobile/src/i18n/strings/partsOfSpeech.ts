import { defineStrings } from '../defineStrings';

export const partsOfSpeech = defineStrings({
  noun: { en: 'noun', ar: 'اسم' },
  verb: { en: 'verb', ar: 'فعل' },
  adjective: { en: 'adjective', ar: 'صفة' },
  adverb: { en: 'adverb', ar: 'ظرف' },
  other: { en: 'other', ar: 'أخرى' },
});
