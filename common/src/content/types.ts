export interface Category {
  id: string;
  nameAr: string;
  nameEn: string;
  /** Ionicons glyph name. */
  icon: string;
}

export interface Phrase {
  /** Stored in users' favourites: never change or reuse it. */
  id: string;
  categoryId: string;
  ar: string;
  en: string;
  /** Latin-letter pronunciation of `ar`. */
  pronunciation: string;
}

export type PartOfSpeech = 'noun' | 'verb' | 'adjective' | 'adverb' | 'other';

export interface DictionaryEntry {
  /** Stored in users' favourites: never change or reuse it. */
  id: string;
  word: string;
  /** General American transcription, without slashes. */
  ipa: string;
  pos: PartOfSpeech;
  meaningAr: string;
  exampleEn: string;
  exampleAr: string;
}
