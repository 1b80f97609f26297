import type { PartOfSpeech } from '@mafhoom/common/content/types';
import { splitAtHeadword } from '../splitAtHeadword';

test.each<[string, PartOfSpeech, string[]]>([
  ['a', 'other', ['Is that ', 'a', ' pharmacy?']],
  ['book', 'noun', ['', 'Books', ' are cheap here.']],
  ['go', 'verb', ['We ', 'went', ' home.']],
  ['a.m.', 'adverb', ['The army marches at 6 ', 'a.m.', '']],
  ['check in', 'verb', ['We checked in late.', '', '']],
])('splits the example of "%s"', (word, pos, expectedParts) => {
  const exampleEn = expectedParts.join('');
  const entry = { id: word, word, pos, exampleEn, ipa: '', meaningAr: '', exampleAr: '' };

  expect(splitAtHeadword(entry)).toEqual(expectedParts);
});
