import { PHRASES } from '@mafhoom/common/content/phrases';
import { FROM_ARABIC, runTranslation } from './runTranslation';

test.each([
  ['en', 'ar'],
  ['ar', 'en'],
] as const)('returns the bundled translation of every phrase from %s', async (source, target) => {
  const results = await Promise.all(
    PHRASES.map((phrase) => runTranslation(phrase[source], { source, target })),
  );
  expect(results.map((result) => result.text)).toEqual(PHRASES.map((phrase) => phrase[target]));
});

test.each(['good morning', 'GOOD MORNING', 'Good  morning.'])('matches %j', async (text) => {
  expect((await runTranslation(text)).text).toBe('صباح الخير');
});

test.each(['أَيْنَ الْمَحَطَّةُ؟', 'اين المحطه ?', 'أين المحطة'])('matches Arabic %j', async (text) => {
  expect((await runTranslation(text, FROM_ARABIC)).text).toBe('Where is the station?');
});

test('matches a contraction', async () => {
  expect((await runTranslation('I don’t understand')).text).toBe('لا أفهم.');
});

test('keeps an exclamation mark', async () => {
  expect((await runTranslation('Good morning!')).text).toBe('صباح الخير!');
});

test('does not answer a question with a statement', async () => {
  expect((await runTranslation('I need a doctor?')).text).toBe('‹I need a doctor?›');
});

test('applies to a sentence of a longer text and keeps its full stop', async () => {
  const result = await runTranslation('Good morning. The cat is sleeping.');
  expect(result.text).toBe('صباح الخير. ‹The cat is sleeping.›');
});

test('replaces the first model of a pivot', async () => {
  const { engine } = await runTranslation('صباح الخير', { source: 'ar', target: 'fr' });
  expect(engine.calls).toEqual([
    { sentences: ['Good morning'], pair: { source: 'en', target: 'fr' } },
  ]);
});

test('replaces the second model of a pivot', async () => {
  const options = { source: 'de', translateSentence: () => 'Good morning' };
  expect((await runTranslation('Guten Morgen', options)).text).toBe('صباح الخير');
});
