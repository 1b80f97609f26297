import { defineStrings } from '../defineStrings';

export const largeText = defineStrings({
  closeHint: { en: 'Tap the text to close', ar: 'اضغط على النص للإغلاق' },
  fontSize: { en: 'Text size', ar: 'حجم الخط' },
  fontSizeValue: { en: '{{size}} points', ar: 'الحجم {{size}}' },
  sampleLetter: { en: 'A', ar: 'ع' },
  flip: { en: 'Flip for the person opposite', ar: 'قلب النص للشخص المقابل' },
  flipBack: { en: 'Flip back', ar: 'إعادة النص إلى اتجاهه' },
});
