import fc from 'fast-check';
import { splitSentences } from '../src/text/splitSentences';
import { arbitraryText, PROPERTY_OPTIONS } from './arbitraryText';

describe('punctuation', () => {
  test.each([
    ['the Arabic question mark', ['كيف حالك؟ ', 'أين المطار؟']],
    ['an Arabic question mark without a space', ['كيف حالك؟', 'أين المطار؟']],
    ['a full stop followed by a bidi mark', ['وصلت.\u200F ', 'أين أنت؟']],
    ['the Urdu full stop', ['میں ٹھیک ہوں۔ ', 'شکریہ۔']],
    ['the danda', ['मैं ठीक हूँ। ', 'धन्यवाद।']],
    ['the ideographic full stop', ['你好。', '我很好。']],
    ['a closing quote', ['He said "Stop." ', 'We stopped.']],
    ['a French closing quote', ['« Bonjour. » ', 'Il est parti.']],
    ['repeated terminators', ['Really?! ', 'Yes.']],
    ['a sentence typed in lowercase', ['i am here. ', 'where are you']],
    ['the word "No"', ['No. ', 'Thank you.']],
    ['a number', ['Go to gate 12. ', 'It is open.']],
    ['a time', ['We leave at 5 p.m. ', 'Be ready.']],
    ['a Hijri year', ['ولد عام 1410 هـ. ', 'عاش في جدة.']],
    ['a URL', ['See example.com/a. ', 'It is free.']],
  ])('splits after %s', (_name, expected) => {
    expect(splitSentences(expected.join(''))).toEqual(expected);
  });

  test.each([
    ['a title', 'Dr. Ahmed is here.'],
    ['an Arabic title', 'وصل أ.د. أحمد مع د. سارة.'],
    ['initials', 'J. K. Rowling visited the U.S. Embassy.'],
    ['an abbreviation before a number', 'Take bus No. 5 today.'],
    ['an unlisted abbreviation', 'Add one tbsp. of salt.'],
    ['a decimal', 'Take 0.25 mg.'],
    ['a URL', 'Open https://example.com/a.html?night=2 now.'],
    ['a list number', '١. افتح الباب'],
    ['a quoted question', '"Why?" she asked.'],
    ['an ellipsis', 'Well... maybe.'],
    ['an unread number', 'السعر [?] ريال'],
    ['an omission mark', 'He wrote [...] The End.'],
    ['a German date', 'Wir kommen am 3. Oktober.'],
  ])('does not split at %s', (_name, text) => {
    expect(splitSentences(text)).toEqual([text]);
  });
});

describe('line breaks', () => {
  test.each([
    ['English', 'The tenant must return the\nkeys before leaving.'],
    ['English with CRLF', 'The tenant must return\r\nall keys before leaving.'],
    ['a sign', 'Please do not\nfeed the animals'],
    ['ALL CAPS', 'PASSENGERS MUST REMAIN\nSEATED DURING LANDING.'],
    [
      'English before a name',
      'The agreement was signed last week between\nAhmed and his landlord.',
    ],
    ['Arabic', 'يجب على المستأجر إعادة\nالمفاتيح قبل المغادرة.'],
    [
      'Arabic in a narrow column',
      'يلتزم المستأجر بدفع الإيجار\nخلال الأسبوع الأول من كل\nشهر وإعادة جميع المفاتيح\nإلى مكتب الاستقبال الرئيسي\nقبل المغادرة.',
    ],
  ])('keeps a wrapped sentence whole: %s', (_name, text) => {
    expect(splitSentences(text)).toEqual([text]);
  });

  test.each([
    ['a menu', ['Lentil soup\n', 'Grilled fish\n\n', 'Mint tea']],
    ['an Arabic menu', ['دجاج مشوي مع الأرز والسلطة\n', 'سمك مقلي مع البطاطس والليمون']],
    [
      'a menu with prices and a note',
      ['دجاج مشوي مع الأرز ٢٥ ريال\n', 'سمك مقلي مع البطاطس ٣٠ ريال\n', 'الأسعار تشمل الضريبة.'],
    ],
    ['a lowercase list', ['olive oil\n', 'brown bread\n', 'eggs']],
    ['a list with one capital', ['Buy milk\n', 'call the bank\n', 'pay rent']],
    ['a menu with an unread price', ['دجاج مشوي مع الأرز والسلطة ٢٥\n', 'سمك مقلي مع البطاطس [?]']],
    ['a bulleted list', ['Bring these:\n', '- your passport and\n', '- two photos.']],
    ['a heading', ['عقد إيجار\n', 'يجب على المستأجر إعادة المفاتيح قبل المغادرة.']],
    ['a letter', ['Dear Ahmed,\n', 'Thank you for writing.\n', 'Best regards,\n', 'Sara']],
    ['an Arabic letter', ['السلام عليكم ورحمة الله وبركاته\n', 'أرجو إرسال الملف قبل يوم الخميس.']],
    ['a signature', ['Sara Ali\n', 'sara@example.com']],
    ['a form', ['الاسم: أحمد بن محمد العلي\n', 'العنوان: شارع الملك فهد.']],
  ])('separates the lines of %s', (_name, expected) => {
    expect(splitSentences(expected.join(''))).toEqual(expected);
  });
});

test('returns no segment for empty text', () => {
  expect(splitSentences('')).toEqual([]);
});

test('returns segments whose concatenation equals the text', () => {
  fc.assert(
    fc.property(arbitraryText, (text) => splitSentences(text).join('') === text),
    PROPERTY_OPTIONS,
  );
});

test('returns no empty segment', () => {
  fc.assert(
    fc.property(arbitraryText, (text) => !splitSentences(text).includes('')),
    PROPERTY_OPTIONS,
  );
});
