import { defineStrings } from '../defineStrings';

export const conversation = defineStrings({
  sideA: { en: 'Your side', ar: 'جهتك' },
  sideB: { en: 'Other person’s side', ar: 'جهة الطرف الآخر' },
  speak: { en: 'Speak {{language}}', ar: 'تحدّث باللغة {{language}}' },
  firstUseMessage: {
    en: 'Tap the microphone, or hold it while you talk.',
    ar: 'اضغط على الميكروفون، أو واصل الضغط وأنت تتحدث.',
  },
  pickerTitle: { en: 'Your language', ar: 'لغتك' },
  noRecognition: {
    en: 'No speech recognition on this device',
    ar: 'لا يتعرّف الجهاز على الكلام بهذه اللغة',
  },
  listening: { en: 'Listening…', ar: 'نستمع إليك…' },
  otherIsSpeaking: { en: 'The other person is talking', ar: 'الطرف الآخر يتحدث' },
  speaking: { en: 'Speaking…', ar: 'جارٍ النطق…' },
  replayHint: { en: 'Speaks the translation again', ar: 'يعيد نطق الترجمة' },
  interruptedTurn: { en: 'Stopped before the end', ar: 'توقف الاستماع قبل أن تُكمل' },
  translateTurn: { en: 'Translate', ar: 'ترجم' },
  showEarlier: { en: 'Show earlier', ar: 'عرض ما سبق' },
  autoSpeak: { en: 'Auto-speak', ar: 'النطق التلقائي' },
  clear: { en: 'Clear conversation', ar: 'مسح المحادثة' },
  clearTitle: { en: 'Clear this conversation?', ar: 'هل تريد مسح هذه المحادثة؟' },
  clearMessage: {
    en: 'Its translations stay in your history.',
    ar: 'تبقى ترجماتها محفوظة في السجل.',
  },
  clearConfirm: { en: 'Clear', ar: 'مسح' },
});
