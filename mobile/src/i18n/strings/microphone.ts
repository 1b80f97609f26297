import { defineStrings } from '../defineStrings';

export const microphone = defineStrings({
  stop: { en: 'Stop listening', ar: 'إيقاف الاستماع' },
  speakNow: { en: 'Speak now', ar: 'تحدّث الآن' },
  dictate: { en: 'Dictate in {{language}}', ar: 'إملاء صوتي باللغة {{language}}' },
  listeningIn: { en: 'Listening in {{language}}…', ar: 'نستمع إليك باللغة {{language}}…' },
  offlineTitle: { en: 'No connection', ar: 'لا يوجد اتصال' },
  offline: {
    en: 'Connect to the internet to translate speech.',
    ar: 'اتصل بالإنترنت لترجمة الكلام.',
  },
  consentTitle: { en: 'Before you speak', ar: 'قبل أن تتحدث' },
  consentMessage: {
    en: 'To recognise {{language}}, this device may send your voice to its speech service, such as Apple’s or Google’s.',
    ar: 'للتعرّف على كلامك باللغة {{language}}، قد يرسل هذا الجهاز صوتك إلى خدمة التعرّف على الكلام التي يستخدمها، مثل خدمة Apple أو Google.',
  },
  consentDetail: {
    en: 'Mafhoom receives only the text and keeps no recording.',
    ar: 'يتلقى «مفهوم» النص فقط، ولا يحتفظ بأي تسجيل.',
  },
  consentAccept: { en: 'Continue', ar: 'متابعة' },
  nothingHeardTitle: { en: 'Nothing heard', ar: 'لم نسمع شيئًا' },
  nothingHeard: {
    en: 'We did not catch that. Move closer and try again.',
    ar: 'لم يصلنا صوتك. اقترب من الجهاز وأعد المحاولة.',
  },
  permissionDeniedTitle: { en: 'Microphone access is off', ar: 'إذن الميكروفون غير مفعّل' },
  permissionDenied: {
    en: 'Allow the microphone and speech recognition to translate your voice.',
    ar: 'اسمح باستخدام الميكروفون والتعرّف على الكلام لنترجم ما تقوله.',
  },
  unavailableTitle: { en: 'No speech recognition', ar: 'التعرّف على الكلام غير متاح' },
  unavailable: {
    en: 'Speech recognition is turned off or not installed on this device.',
    ar: 'خدمة التعرّف على الكلام متوقفة أو غير مثبّتة على هذا الجهاز.',
  },
  languageUnsupportedTitle: { en: 'Language unavailable', ar: 'اللغة غير متاحة' },
  languageUnsupported: {
    en: 'This device cannot recognise spoken {{language}}. Choose another language.',
    ar: 'لا يتعرّف هذا الجهاز على الكلام باللغة {{language}}. اختر لغة أخرى.',
  },
  networkTitle: { en: 'Connection problem', ar: 'مشكلة في الاتصال' },
  network: {
    en: 'Could not reach the speech service. Try again.',
    ar: 'تعذّر الاتصال بخدمة التعرّف على الكلام. أعد المحاولة.',
  },
  interruptedTitle: { en: 'Listening stopped', ar: 'توقف الاستماع' },
  interrupted: {
    en: 'A call or another app interrupted the microphone.',
    ar: 'توقف الميكروفون بسبب مكالمة أو تطبيق آخر.',
  },
  failedTitle: { en: 'Something went wrong', ar: 'حدث خطأ' },
  failed: {
    en: 'Could not recognise your speech. Try again.',
    ar: 'تعذّر التعرّف على كلامك. أعد المحاولة.',
  },
});
