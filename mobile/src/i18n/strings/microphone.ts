import { defineStrings } from '../defineStrings';

export const microphone = defineStrings({
  stop: { en: 'Stop listening', ar: 'إيقاف الاستماع' },
  speakNow: { en: 'Speak now', ar: 'تحدّث الآن' },
  dictate: { en: 'Dictate in {{language}}', ar: 'إملاء صوتي باللغة {{language}}' },
  listeningIn: { en: 'Listening in {{language}}…', ar: 'نستمع إليك باللغة {{language}}…' },
  offline: {
    en: 'No connection — voice translation unavailable',
    ar: 'لا يوجد اتصال — الترجمة الصوتية غير متاحة',
  },
  consentTitle: { en: 'Before you speak', ar: 'قبل أن تتحدث' },
  consentMessage: {
    en: 'To recognise {{language}}, this device may send your voice to its speech service, such as Apple’s or Google’s.',
    ar: 'للتعرّف على كلامك باللغة {{language}}، قد يرسل هذا الجهاز صوتك إلى خدمة التعرّف على الكلام التي يستخدمها، مثل خدمة Apple أو Google.',
  },
  consentDetail: {
    en: 'Mafhoom receives only the text and keeps no recording.',
    ar: 'لا يصل إلى «مفهوم» إلا النص، ولا يحتفظ بأي تسجيل.',
  },
  consentAccept: { en: 'Continue', ar: 'متابعة' },
  nothingHeard: {
    en: 'Nothing heard. Move closer and try again.',
    ar: 'لم نسمع شيئًا. اقترب من الجهاز وأعد المحاولة.',
  },
  permissionDenied: {
    en: 'Allow the microphone and speech recognition to translate your voice.',
    ar: 'اسمح باستخدام الميكروفون والتعرّف على الكلام لنترجم صوتك.',
  },
  unavailable: {
    en: 'Speech recognition is turned off or not installed on this device.',
    ar: 'خدمة التعرّف على الكلام متوقفة أو غير مثبّتة على هذا الجهاز.',
  },
  languageUnsupported: {
    en: 'This device cannot recognise spoken {{language}}. Choose another language.',
    ar: 'لا يتعرّف هذا الجهاز على الكلام باللغة {{language}}. اختر لغة أخرى.',
  },
  network: {
    en: 'Could not reach the speech service. Try again.',
    ar: 'تعذّر الاتصال بخدمة التعرّف على الكلام. أعد المحاولة.',
  },
  interrupted: {
    en: 'A call or another app interrupted the microphone.',
    ar: 'توقف الميكروفون بسبب مكالمة أو تطبيق آخر.',
  },
  failed: {
    en: 'Could not recognise your speech. Try again.',
    ar: 'تعذّر التعرّف على كلامك. أعد المحاولة.',
  },
});
