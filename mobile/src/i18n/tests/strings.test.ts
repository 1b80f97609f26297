import * as stringGroups from '../strings';

const strings = Object.entries(stringGroups).flatMap(([groupName, group]) =>
  Object.keys(group.en).map((key) => ({
    key: `${groupName}.${key}`,
    en: group.en[key],
    ar: group.ar[key],
  })),
);

const getPlaceholders = (text: string) => (text.match(/{{\w+}}/g) ?? []).sort().join();

test('both languages use the same placeholders', () => {
  expect(strings.filter(({ en, ar }) => getPlaceholders(en) !== getPlaceholders(ar))).toEqual([]);
});

test('no Arabic string is only English words', () => {
  const isEnglishOnly = (text: string) =>
    /[a-z]/i.test(text.replace(/{{\w+}}/g, '')) && !/\p{Script=Arabic}/u.test(text);

  expect(strings.filter(({ ar }) => isEnglishOnly(ar))).toEqual([]);
});

test('no string uses count, which needs the Intl.PluralRules that Hermes lacks', () => {
  expect(strings.filter(({ en }) => en.includes('{{count}}'))).toEqual([]);
});
