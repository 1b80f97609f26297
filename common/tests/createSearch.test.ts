import { createSearch } from '../src/search/createSearch';

const search = createSearch<string[]>((fields) => fields);

function findTexts(texts: string[], query: string) {
  const items = texts.map((text) => [text]);
  return search.findMatches(items, query).flat();
}

test.each([
  ['اسعاف', 'إسعاف'],
  ['مستشفي', 'مستشفى'],
  ['صيدليه', 'صيدلية'],
  ['تذ\u06A9رة', 'تذكرة'],
  [' AIRPORT ', 'airport'],
  ['رحلة', 'رِحْلَة'],
  ['رِحْـــلَة', 'رحلة'],
  ['ﻋﻘﺪ ﺍﻹﻳﺠﺎﺭ', 'عقد الإيجار'],
  ['\uFEFFmint\u00A0tea\r\n', 'Mint tea'],
  ['٣٠٧', 'Room 307'],
  ['dont', 'I don’t know.'],
  ['where is the gate؟', 'Where is the gate?'],
  ['wifi', 'Wi-Fi'],
  ['wi-fi', 'WiFi'],
  ['1500', '1,500 riyals'],
  ['المطار', 'مطار'],
  ['gate where', 'Where is the gate?'],
])('the query "%s" finds "%s"', (query, text) => {
  expect(findTexts(['unrelated', text], query)).toEqual([text]);
});

test('requires every word of the query', () => {
  expect(findTexts(['mint tea', 'green tea'], 'tea mint')).toEqual(['mint tea']);
});

test('the words of a query can match different fields', () => {
  const item = ['mint tea', 'شاي بالنعناع'];

  expect(search.findMatches([item], 'mint شاي')).toEqual([item]);
});

test('ranks exact matches, field prefixes, word prefixes and the rest in that order', () => {
  expect(findTexts(['scarf', 'credit card', 'carpet', 'car'], 'car')).toEqual([
    'car',
    'carpet',
    'credit card',
    'scarf',
  ]);
});

test('a word without the definite article of the query ranks as an exact match', () => {
  expect(findTexts(['أمطار', 'مطار'], 'المطار')).toEqual(['مطار', 'أمطار']);
});

test('a word with the definite article ranks above one that only contains the query', () => {
  expect(findTexts(['فكرة', 'أين الكرة؟'], 'كرة')).toEqual(['أين الكرة؟', 'فكرة']);
});

test('keeps the order of items of equal rank', () => {
  expect(findTexts(['cart', 'card', 'care'], 'car')).toEqual(['cart', 'card', 'care']);
});

test.each(['', '  ', '\u200F'])('the blank query %j returns every item', (query) => {
  expect(findTexts(['tea', 'شاي'], query)).toEqual(['tea', 'شاي']);
});

test.each(['?', '.*', '\\'])('the query "%s", which has no word, returns no item', (query) => {
  expect(findTexts(['tea'], query)).toEqual([]);
});

test('an exact match is a whole field', () => {
  expect(search.findExactMatches([['carpet'], ['سيارة', 'Car']], 'car')).toEqual([
    ['سيارة', 'Car'],
  ]);
});

test('a blank query is not an exact match of an empty field', () => {
  expect(search.findExactMatches([['', 'car']], ' ')).toEqual([]);
});

test('reads the fields of an indexed item only once', () => {
  const getFields = jest.fn((fields: string[]) => fields);
  const countingSearch = createSearch(getFields);
  const items = [['tea']];

  countingSearch.indexItems(items);
  countingSearch.findMatches(items, 'tea');

  expect(getFields).toHaveBeenCalledTimes(1);
});
