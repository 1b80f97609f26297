import { DeviceRecognitionSession } from '../device/DeviceRecognitionSession';
import { FakeRecognitionModule } from './FakeRecognitionModule';

let mockModule: FakeRecognitionModule;

jest.mock('expo-speech-recognition', () => ({
  get ExpoSpeechRecognitionModule() {
    return mockModule;
  },
}));

beforeEach(() => {
  jest.useFakeTimers();
  mockModule = new FakeRecognitionModule();
});

function createSession(onTranscript: (transcript: string) => void = () => {}) {
  return new DeviceRecognitionSession({ lang: 'en-US' }, onTranscript);
}

function createRunningSession() {
  const session = createSession();
  mockModule.completeStart();
  return session;
}

test('each interim result replaces the previous one', () => {
  const transcripts: string[] = [];
  createSession((transcript) => transcripts.push(transcript));
  mockModule.completeStart();

  mockModule.emitInterimResult('Wear');
  mockModule.emitInterimResult('Where is');

  expect(transcripts).toEqual(['Wear', 'Where is']);
});

test('the final result that follows stop is the outcome', async () => {
  const session = createRunningSession();
  mockModule.emitInterimResult('where is the');

  session.stop();
  mockModule.emitFinalResult('Where is the station?');
  mockModule.endSession();

  expect(await session.outcome).toEqual({ transcript: 'Where is the station?', error: null });
});

test('the outcome waits for end, not for the final result', async () => {
  const session = createRunningSession();

  session.stop();
  mockModule.emitFinalResult('Hello');

  expect(await Promise.race([session.outcome, 'pending'])).toBe('pending');
});

test('the segments of Android 13 and iOS 18 are joined, up to an empty last result', async () => {
  const session = createRunningSession();

  mockModule.emitFinalResult('Excuse me.');
  mockModule.emitInterimResult(' Where');
  mockModule.emitFinalResult(' Where is it?');
  mockModule.emitEvent('result', { isFinal: true, results: [] });
  mockModule.endSession();

  expect(await session.outcome).toMatchObject({ transcript: 'Excuse me. Where is it?' });
});

test('a final result that is delivered twice counts once', async () => {
  const session = createRunningSession();

  mockModule.emitFinalResult('No');
  mockModule.emitFinalResult(' No');
  mockModule.endSession();

  expect(await session.outcome).toMatchObject({ transcript: 'No' });
});

test('a word that is said twice counts twice', async () => {
  const session = createRunningSession();

  mockModule.emitFinalResult('No');
  mockModule.emitInterimResult(' No');
  mockModule.emitFinalResult(' No');
  mockModule.endSession();

  expect(await session.outcome).toMatchObject({ transcript: 'No No' });
});

test.each(['stop', 'abort'] as const)('%s before start leaves the microphone closed', (method) => {
  const session = createSession();

  session[method]();
  mockModule.completeStart();

  expect(mockModule.isMicrophoneOpen).toBe(false);
});

test('abort keeps the interim result and is not an error', async () => {
  const session = createRunningSession();
  mockModule.emitInterimResult('Where');

  session.abort();

  expect(await session.outcome).toEqual({ transcript: 'Where', error: null });
});

test.each(['no-speech', 'speech-timeout', 'client'])(
  '%s after stop keeps the interim result and is not an error',
  async (code) => {
    const session = createRunningSession();
    mockModule.emitInterimResult('Thanks');

    session.stop();
    mockModule.endWithError(code);

    expect(await session.outcome).toEqual({ transcript: 'Thanks', error: null });
  },
);

test.each([
  ['not-allowed', 'permission-denied'],
  ['service-not-allowed', 'unavailable'],
  ['language-not-supported', 'language-unsupported'],
  ['network', 'network'],
  ['client', 'failed'],
  ['too-many-requests', 'failed'],
])('%s in place of start is reported as %s', async (code, expectedError) => {
  const session = createSession();

  mockModule.endWithError(code);

  expect(await session.outcome).toEqual({ transcript: '', error: expectedError });
});

test('an audio interruption keeps the words before it', async () => {
  const session = createRunningSession();
  mockModule.emitInterimResult('I need');

  mockModule.endWithError('interrupted');

  expect(await session.outcome).toEqual({ transcript: 'I need', error: 'interrupted' });
});

test("the previous session's second end does not end a new session", async () => {
  const session = createSession();

  mockModule.endSession();
  mockModule.completeStart();
  mockModule.emitFinalResult('Hello');
  mockModule.endSession();

  expect(await session.outcome).toMatchObject({ transcript: 'Hello' });
});

test('an error without end closes the session after the timeout', async () => {
  const session = createSession();

  mockModule.emitEvent('error', { error: 'not-allowed' });
  jest.advanceTimersByTime(4000);

  expect(await session.outcome).toMatchObject({ error: 'permission-denied' });
});

test('a recognizer that never starts fails after stop and the timeout', async () => {
  const session = createSession();

  session.stop();
  jest.advanceTimersByTime(4000);

  expect(await session.outcome).toMatchObject({ error: 'failed' });
});

test('an ended session leaves no listener or timer', () => {
  createRunningSession().stop();

  mockModule.endSession();

  expect(mockModule.listeners.size).toBe(0);
  expect(jest.getTimerCount()).toBe(0);
});
