import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { setWindowSize } from '../../../../tests/support/device';
import { emitTranscript, speakIntoMic, tapMic } from '../../../../tests/support/microphone';
import { advanceTime, pressControl } from '../../../../tests/support/renderApp';
import { getStoredRecords } from '../../../../tests/support/storedRecords';
import {
  ANSWER,
  getHalf,
  MIC_A,
  MIC_B,
  queryHalf,
  QUESTION,
  renderConversation,
  TRANSLATED_QUESTION,
} from './conversationSteps';

test('acceptance 8: the Arabic translation shows in both halves and is spoken', async () => {
  const { services } = await renderConversation();

  await speakIntoMic(services, MIC_A, QUESTION);

  expect(queryHalf('A').getByText(TRANSLATED_QUESTION)).toBeOnTheScreen();
  expect(queryHalf('B').getByText(TRANSLATED_QUESTION)).toBeOnTheScreen();
  expect(getHalf('B')).toHaveStyle({ transform: [{ rotate: '180deg' }], direction: 'rtl' });
  expect(services.speechOutput.utterances).toEqual([
    { text: TRANSLATED_QUESTION, language: 'ar', rate: 1 },
  ]);
});

test('the transcript appears in both halves while the person speaks', async () => {
  const { services } = await renderConversation();
  await tapMic(MIC_A);

  emitTranscript(services, 'Where is');

  expect(screen.getAllByText('Where is')).toHaveLength(2);
});

test('each half shows its own language large and the other small', async () => {
  const { services } = await renderConversation();

  await speakIntoMic(services, MIC_A, QUESTION);

  expect(queryHalf('A').getByText(QUESTION)).toHaveStyle({ fontSize: 18 });
  expect(queryHalf('A').getByText(TRANSLATED_QUESTION)).toHaveStyle({ fontSize: 14 });
  expect(queryHalf('B').getByText(TRANSLATED_QUESTION)).toHaveStyle({ fontSize: 24 });
  expect(queryHalf('B').getByText(QUESTION)).toHaveStyle({ fontSize: 14 });
});

test("side B's turn is saved with its pair and the origin conversation", async () => {
  const { services } = await renderConversation();

  await speakIntoMic(services, MIC_B, ANSWER);

  expect(getStoredRecords(services)).toMatchObject([
    { sourceText: ANSWER, sourceLang: 'ar', targetLang: 'en', origin: 'conversation' },
  ]);
});

test('a number alone is spoken in the other language without a request', async () => {
  const { services, proxy } = await renderConversation();

  await speakIntoMic(services, MIC_A, '250');

  expect(proxy.translateRequests).toEqual([]);
  expect(services.speechOutput.utterances).toMatchObject([{ text: '250', language: 'ar' }]);
});

test('a failed turn keeps its transcript and is not saved', async () => {
  const { services, proxy } = await renderConversation();
  proxy.mode = 'server-error';

  await speakIntoMic(services, MIC_A, QUESTION);

  expect(queryHalf('A').getByText(QUESTION)).toBeOnTheScreen();
  expect(screen.getByText('Translation failed — retry')).toBeOnTheScreen();
  expect(getStoredRecords(services)).toEqual([]);
});

test('Retry translates and speaks a turn that timed out', async () => {
  const { services, proxy } = await renderConversation();
  proxy.delayMs = 20_000;
  await speakIntoMic(services, MIC_A, QUESTION);
  await advanceTime(15_000);
  proxy.delayMs = 0;

  await pressControl('Retry');

  expect(services.speechOutput.utterances).toMatchObject([{ text: TRANSLATED_QUESTION }]);
});

test('a slow turn that is overtaken keeps its own translation and is not spoken', async () => {
  const { services, proxy } = await renderConversation();
  proxy.delayMs = 3000;
  await speakIntoMic(services, MIC_A, 'two rooms');
  proxy.delayMs = 0;
  await speakIntoMic(services, MIC_A, 'one room');

  await advanceTime(3000);

  const [firstTurn] = queryHalf('A').getAllByRole('button', { name: /room/ });
  expect(firstTurn).toHaveTextContent('two rooms[ar] two rooms');
  expect(services.speechOutput.utterances).toMatchObject([{ text: '[ar] one room' }]);
});

test('with auto-speak off, the translation is announced instead of spoken', async () => {
  const { services } = await renderConversation();
  await pressControl('Auto-speak', 'switch');

  await speakIntoMic(services, MIC_A, 'Quietly');

  expect(services.speechOutput.utterances).toEqual([]);
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('[ar] Quietly');
});

test('tapping a turn speaks it again', async () => {
  const { services } = await renderConversation();
  await speakIntoMic(services, MIC_A, QUESTION);
  await speakIntoMic(services, MIC_B, ANSWER);

  fireEvent.press(queryHalf('A').getByText(QUESTION));
  await advanceTime(0);

  expect(services.speechOutput.utterances.at(2)).toMatchObject({ text: TRANSLATED_QUESTION });
  expect(screen.getByText('Speaking…')).toBeOnTheScreen();
});

test('tapping the turn that is being spoken stops it', async () => {
  const { services } = await renderConversation();
  await speakIntoMic(services, MIC_A, QUESTION);

  fireEvent.press(queryHalf('B').getByText(TRANSLATED_QUESTION));
  await advanceTime(0);

  expect(services.speechOutput.isSpeaking).toBe(false);
  expect(screen.queryByText('Speaking…')).toBeNull();
});

test('the latest turn opens in Large Text', async () => {
  const { services, getPathname } = await renderConversation();
  await speakIntoMic(services, MIC_B, ANSWER);
  await speakIntoMic(services, MIC_A, QUESTION);

  await pressControl('Large text');

  expect(getPathname()).toBe('/large-text');
  expect(screen.getByText(TRANSLATED_QUESTION)).toBeOnTheScreen();
});

test('clearing the conversation keeps the history', async () => {
  const { services } = await renderConversation();
  await speakIntoMic(services, MIC_A, QUESTION);

  await pressControl('Clear conversation');
  await pressControl('Clear');

  expect(screen.queryAllByText(QUESTION)).toEqual([]);
  expect(getStoredRecords(services)).toHaveLength(1);
});

test('rotating the phone does not interrupt the speaker', async () => {
  const { services } = await renderConversation();
  await tapMic(MIC_A);

  setWindowSize({ width: 844, height: 390 });

  expect(services.speechRecognition.isListening).toBe(true);
});

test('turns before the latest 20 appear on request', async () => {
  const { services } = await renderConversation();
  for (let turnNumber = 1; turnNumber <= 21; turnNumber++) {
    await speakIntoMic(services, MIC_A, `Gate ${turnNumber}`);
  }
  expect(queryHalf('A').queryByText('Gate 1')).toBeNull();

  await pressControl('Show earlier');

  expect(queryHalf('A').getByText('Gate 1')).toBeOnTheScreen();
});
