const LOANWORDS =
  'الألبوم برغر البوب بوظة بيتزا بيسبول البيسبول سوبرماركت السوبرماركت شوربة شوكولاتة ' +
  'الشوكولاتة غيتار الغيتار الكوميديا ماما المانجو همبرغر واي الواي';
const STANDARD_WORDS =
  'إطلالة تفوح توصيلة جزرة سباكا سكاكر صمولة الطحينة العطلات مخفوق مزحة يغمى يليق';
const AFFIXES = 'ال نا';

/** Correct spellings, without diacritics, that hunspell-ar lacks. */
export const ACCEPTED_ARABIC_WORDS: ReadonlySet<string> = new Set(
  [LOANWORDS, STANDARD_WORDS, AFFIXES].flatMap((words) => words.split(' ')),
);

/** Transcriptions that are accepted although no CMU variant matches them. */
export const ACCEPTED_IPA_BY_WORD: Readonly<Record<string, string>> = {
  // CMU has no entry.
  halal: 'həˈlɑl',
  stomachache: 'ˈstʌməkˌeɪk',
  toothache: 'ˈtuθˌeɪk',
  // CMU lacks the usual General American form.
  document: 'ˈdɑkjəmənt',
  email: 'ˈiˌmeɪl',
  'have to': 'ˈhæf tu',
  hear: 'hɪr',
  here: 'hɪr',
  personal: 'ˈpɝsənəl',
  poor: 'pʊr',
  refugee: 'ˌrɛfjuˈdʒi',
  retire: 'rɪˈtaɪɚ',
  review: 'rɪˈvju',
  Saturday: 'ˈsætɚˌdeɪ',
  'T-shirt': 'ˈtiˌʃɝt',
  tuition: 'tuˈɪʃən',
  wallet: 'ˈwɑlət',
};
