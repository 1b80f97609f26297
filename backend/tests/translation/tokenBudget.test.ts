import { MAX_TEXT_LENGTH } from '@mafhoom/common/api';
import { TextTooComplexError } from '../../src/translation/errors';
import { FROM_ARABIC, runTranslation } from './runTranslation';

function repeatToLimit(text: string): string {
  return text.repeat(Math.floor(MAX_TEXT_LENGTH / text.length));
}

describe('10,000 characters without punctuation', () => {
  const text = repeatToLimit('ذهب الولد إلى المدرسة ').trim();

  test('are all in the result', async () => {
    const result = await runTranslation(text, FROM_ARABIC);
    expect(result.text.replace(/[‹›]/g, '')).toBe(text);
  });

  test('reach the model in short parts', async () => {
    const { engine } = await runTranslation(text, FROM_ARABIC);
    expect(Math.max(...engine.inputs.map((input) => input.length))).toBeLessThan(450);
  });

  test('are split between words', async () => {
    const { engine } = await runTranslation(text, FROM_ARABIC);
    expect(new Set(engine.inputs.join(' ').split(' '))).toEqual(new Set(text.split(' ')));
  });
});

test('translates 10,000 characters of Chinese in parts within the token limit', async () => {
  const options = { source: 'zh-Hans', target: 'en' };
  const { engine } = await runTranslation(repeatToLimit('今天天气很好'), options);
  expect(Math.max(...engine.inputs.map((input) => input.length))).toBe(120);
});

test('sends only the letter of a text full of emoji', async () => {
  const { engine } = await runTranslation(`a${'😅'.repeat(4999)}`);
  expect(engine.inputs).toEqual(['a']);
});

test('does not send Chinese to the Arabic model', async () => {
  const { engine } = await runTranslation(repeatToLimit('今天天气很好。'), FROM_ARABIC);
  expect(engine.inputs).toEqual([]);
});

test('sends a repeated sentence once', async () => {
  const { engine } = await runTranslation(repeatToLimit('The cat is sleeping. '));
  expect(engine.inputs).toEqual(['The cat is sleeping.']);
});

test.each([
  ['a ligature that expands to 18 characters', 'ﷺ'],
  ['symbols outside the vocabulary', 'ب∰∰∰∰'],
])('rejects a text full of %s before using the model', async (_name, unit) => {
  const translateSentence = jest.fn();
  await expect(
    runTranslation(repeatToLimit(unit), { ...FROM_ARABIC, translateSentence }),
  ).rejects.toThrow(TextTooComplexError);
  expect(translateSentence).not.toHaveBeenCalled();
});
