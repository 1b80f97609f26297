import { defineStrings } from '../defineStrings';

export const privacy = defineStrings({
  summaryTitle: { en: 'We collect nothing about you', ar: 'لا نجمع عنك أي بيانات' },
  summary: {
    en: 'Mafhoom has no account, no ads and no analytics of its own. This page lists everything that leaves your device, and who receives it.',
    ar: 'يعمل «مفهوم» بلا حساب ولا إعلانات ولا أدوات تحليل خاصة به. تجد هنا كل ما يغادر جهازك، والجهة التي يصل إليها.',
  },
  sentHeading: { en: 'What leaves your device', ar: 'ما يغادر جهازك' },
  textTitle: { en: 'Text you translate', ar: 'النص الذي تترجمه' },
  textRecipient: { en: 'To Mafhoom’s translation server', ar: 'إلى خادم الترجمة الخاص بنا' },
  textDetail: {
    en: 'Text that you type or say, and text that you choose to translate in a photo, is sent only to be translated. Typed text is sent when you pause. It is not stored, logged or passed on. The server holds your IP address briefly in memory to limit requests.',
    ar: 'نرسل النص الذي تكتبه أو تنطقه أو تختاره من صورة لغرض الترجمة فقط، ويُرسَل ما تكتبه حين تتوقف عن الكتابة. لا نحفظ النص ولا نسجّله ولا نمرّره إلى أحد. يبقى عنوان IP في ذاكرة الخادم مدة قصيرة لضبط عدد الطلبات.',
  },
  audioTitle: { en: 'Your voice, only if you agree', ar: 'صوتك، بعد موافقتك فقط' },
  audioRecipient: {
    en: 'To your system’s speech service',
    ar: 'إلى خدمة التعرّف على الكلام في نظامك',
  },
  audioDetail: {
    en: 'Speech is recognised on your device when it supports the language. Otherwise Mafhoom asks before the audio goes to that service, usually Apple’s or Google’s. Mafhoom keeps no recordings.',
    ar: 'يتعرّف جهازك على كلامك بنفسه إذا كان يدعم اللغة. وإلا فإننا نستأذنك قبل إرسال الصوت إلى تلك الخدمة، وهي غالبًا من Apple أو Google. لا نحتفظ بأي تسجيل صوتي.',
  },
  consentGiven: { en: 'You have agreed to this.', ar: 'سبق أن وافقت على ذلك.' },
  consentMissing: {
    en: 'You have not agreed. Mafhoom will ask first.',
    ar: 'لم توافق على ذلك، وسنستأذنك أولًا.',
  },
  withdrawConsent: { en: 'Withdraw consent', ar: 'سحب الموافقة' },
  consentWithdrawn: { en: 'Consent withdrawn', ar: 'تم سحب الموافقة' },
  voicesTitle: { en: 'Text read aloud', ar: 'النص الذي تستمع إليه' },
  voicesRecipient: { en: 'To your system’s voices', ar: 'إلى أصوات النطق في نظامك' },
  voicesDetail: {
    en: 'Installed voices work on your device. If your system uses an online voice, it sends the text to that voice’s provider. You choose voices in the device’s settings.',
    ar: 'تعمل الأصوات المثبّتة على جهازك دون اتصال. وإذا استخدم نظامك صوتًا عبر الإنترنت فإنه يرسل النص إلى مزوّد ذلك الصوت. يمكنك اختيار الأصوات من إعدادات الجهاز.',
  },
  metricsTitle: { en: 'Text reader usage metrics', ar: 'إحصاءات قارئ النصوص' },
  metricsRecipient: { en: 'To Google, on iPhone and iPad', ar: 'إلى Google، على آيفون وآيباد' },
  metricsDetail: {
    en: 'Google’s ML Kit helps read photos on your device. It sends Google usage metrics and an installation identifier, never images or text. Mafhoom removes this upload on Android, but cannot on iPhone and iPad.',
    ar: 'تساعد أداة ML Kit في قراءة الصور على جهازك، وترسل إلى Google إحصاءات استخدام ومعرّفًا للتثبيت، دون أي صور أو نصوص. أزلنا هذا الإرسال على أندرويد، وتتعذّر إزالته على آيفون وآيباد.',
  },
  keptHeading: { en: 'What stays on your device', ar: 'ما يبقى على جهازك' },
  photosTitle: { en: 'Photos', ar: 'الصور' },
  photosDetail: {
    en: 'Photos are read on your device and never uploaded. Mafhoom deletes its copies when you close the scan.',
    ar: 'تُقرأ الصور على جهازك ولا تُرفع أبدًا، ويحذف التطبيق ما نسخه منها حين تغلق الصفحات المصوّرة.',
  },
  savedTitle: { en: 'History, favourites and settings', ar: 'السجل والمفضلة والإعدادات' },
  savedDetail: {
    en: 'They are stored only on this device, and left out of cloud backups. You can erase them in Settings at any time.',
    ar: 'تُحفظ على هذا الجهاز فقط، ولا تدخل في النسخ الاحتياطي السحابي. يمكنك مسحها من الإعدادات متى شئت.',
  },
});
