import { MIN_DETECTION_CONFIDENCE } from '@mafhoom/common/api';
import { ModelNotInstalledError } from '../../src/engine/errors';
import type { TranslateSentence } from './FakeTranslationEngine';
import { runTranslation } from './runTranslation';

// "Now" in both Danish and Swedish, among others.
const AMBIGUOUS_TEXT = 'nu';

const failWithMissingModel: TranslateSentence = (_sentence, { source, target }) => {
  throw new ModelNotInstalledError(source, target);
};

describe('source language', () => {
  test('reports an explicit source with confidence 1', async () => {
    const result = await runTranslation('The cat is sleeping.', { source: 'fr', target: 'en' });
    expect(result).toMatchObject({ detectedLang: 'fr', confidence: 1 });
  });

  test('translates from the detected language', async () => {
    const { engine } = await runTranslation('القطة نائمة.', { source: 'auto', target: 'en' });
    expect(engine.calls).toEqual([
      { sentences: ['القطة نائمة.'], pair: { source: 'ar', target: 'en' } },
    ]);
  });

  test.each(['ar', 'auto'])('echoes text in the target language with source %s', async (source) => {
    const text = 'الغُرفة  ٣٠٧\r\n';
    const result = await runTranslation(text, { source, target: 'ar' });
    expect(result).toMatchObject({ text, detectedLang: 'ar' });
  });

  test.each(['', ' \n', '١٢٣ + 456', '👍🏽', 'https://example.com', 'გამარჯობა'])(
    'echoes %j as undetermined',
    async (text) => {
      const result = await runTranslation(text, { source: 'auto' });
      expect(result).toMatchObject({ text, detectedLang: 'und', confidence: 0 });
    },
  );
});

describe('missing model', () => {
  const options = { source: 'auto', translateSentence: failWithMissingModel };

  test('echoes the text if the language is an uncertain guess', async () => {
    const result = await runTranslation(AMBIGUOUS_TEXT, options);
    expect(result.text).toBe(AMBIGUOUS_TEXT);
    expect(result.confidence).toBeLessThan(MIN_DETECTION_CONFIDENCE);
  });

  test('fails if the language is certain', async () => {
    await expect(runTranslation('Où est la gare, s’il vous plaît ?', options)).rejects.toThrow(
      ModelNotInstalledError,
    );
  });

  test('fails after an uncertain guess if the target model is the missing one', async () => {
    const translateSentence: TranslateSentence = (sentence, pair) =>
      pair.source === 'en' ? failWithMissingModel(sentence, pair) : sentence;
    await expect(
      runTranslation(AMBIGUOUS_TEXT, { source: 'auto', translateSentence }),
    ).rejects.toThrow('en-ar');
  });
});

describe('pivot', () => {
  test('translates through English when neither language is English', async () => {
    const { engine } = await runTranslation('Le chat dort.', {
      source: 'fr',
      translateSentence: () => 'The cat is sleeping.',
    });
    expect(engine.calls).toEqual([
      { sentences: ['Le chat dort.'], pair: { source: 'fr', target: 'en' } },
      { sentences: ['The cat is sleeping.'], pair: { source: 'en', target: 'ar' } },
    ]);
  });

  test('sends an English sentence of an Arabic text to the second model only', async () => {
    const { engine } = await runTranslation('القطة نائمة. Close the door.', {
      source: 'ar',
      target: 'fr',
      translateSentence: () => 'The cat is sleeping.',
    });
    expect(engine.calls.map((call) => call.sentences)).toEqual([
      ['القطة نائمة.'],
      ['The cat is sleeping.', 'Close the door.'],
    ]);
  });

  test('does not start the second model after an abort', async () => {
    const controller = new AbortController();
    const translateSentence = jest.fn((sentence: string) => {
      controller.abort(new Error('Client disconnected.'));
      return sentence;
    });
    const options = { source: 'fr', translateSentence, signal: controller.signal };
    await expect(runTranslation('Le chat dort.', options)).rejects.toThrow('Client disconnected.');
    expect(translateSentence).toHaveBeenCalledTimes(1);
  });
});
