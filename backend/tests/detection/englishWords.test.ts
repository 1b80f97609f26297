import { isCommonEnglishWord } from '../../src/detection/englishWords';

test.each(['airport', 'pharmacies', 'reviewing', "lawyer's", 'unclean', 'housework'])(
  'knows %j',
  (word) => {
    expect(isCommonEnglishWord(word)).toBe(true);
  },
);

test.each(['bonjour', 'gracias', 'merhaba', 'dos'])('does not know %j', (word) => {
  expect(isCommonEnglishWord(word)).toBe(false);
});
