import { DICTIONARY_ENTRIES } from '../src/content/dictionary';
import { dictionarySearch } from '../src/content/dictionarySearch';
import { PHRASES, phraseSearch } from '../src/content/phrases';

function findWords(query: string) {
  return dictionarySearch.findMatches(DICTIONARY_ENTRIES, query).map(({ word }) => word);
}

function findPhraseIds(query: string) {
  return phraseSearch.findMatches(PHRASES, query).map(({ id }) => id);
}

describe('dictionary', () => {
  test.each([
    ['اسعاف', 'ambulance'],
    ['مستشفي', 'hospital'],
    ['صيدليه', 'pharmacy'],
    ['تذ\u06A9رة', 'ticket'],
    [' AIRPORT ', 'airport'],
    ['المطار', 'airport'],
  ])('"%s" finds %s', (query, word) => {
    expect(findWords(query).slice(0, 2)).toContain(word);
  });

  test.each([
    ['books', 'book'],
    ['cities', 'city'],
    ['buses', 'bus'],
    ['children', 'child'],
    ['arrived', 'arrive'],
    ['studied', 'study'],
    ['stopped', 'stop'],
    ['making', 'make'],
    ['seeing', 'see'],
    ['went', 'go'],
    ['bigger', 'big'],
    ['happiest', 'happy'],
  ])('the inflected word "%s" finds %s first', (query, word) => {
    expect(findWords(query)[0]).toBe(word);
  });

  test('a partly typed inflection finds its entry', () => {
    expect(findWords('arrivi')).toEqual(['arrive']);
  });

  test('a headword precedes the entry of which it is an inflection', () => {
    expect([...new Set(findWords('left'))]).toEqual(['left', 'leave']);
  });

  test('a noun takes no verb ending', () => {
    expect(findWords('hoteling')).toEqual([]);
  });

  test('a suffix does not list the words that can take it', () => {
    expect(findWords('ing')).not.toContain('arrive');
  });
});

describe('phrases', () => {
  const airportPhraseIds = PHRASES.filter(({ categoryId }) => categoryId === 'airport').map(
    ({ id }) => id,
  );

  test.each(['airport', 'مطار'])('the category name "%s" finds all its phrases', (query) => {
    expect(findPhraseIds(query)).toEqual(expect.arrayContaining(airportPhraseIds));
  });

  test('phrases that contain the word precede the rest of its category', () => {
    expect(findPhraseIds('airport').slice(0, 2)).toEqual([
      'airport-get-to-airport',
      'transport-to-airport',
    ]);
  });

  test('a query can combine a category name with a word', () => {
    expect(findPhraseIds('hotel wifi')).toEqual(['hotel-wifi-password']);
  });
});
