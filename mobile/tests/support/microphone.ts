import type { FakeServices } from '@mafhoom/dev/src/fakes/FakeServices';
import { act, fireEvent, screen } from '@testing-library/react-native';
import type { RecognitionError } from '../../src/services/SpeechRecognitionService';
import { advanceTime } from './renderApp';

export const STOP_LABEL = /^(Stop listening|إيقاف الاستماع)$/;

/** Presses a microphone button, and returns the function that releases it. */
export async function holdMic(name: string | RegExp) {
  const button = screen.getByRole('button', { name });
  fireEvent(button, 'pressIn', { timeStamp: Date.now() });
  await advanceTime(0);
  return async function releaseMic() {
    fireEvent(button, 'pressOut', { timeStamp: Date.now() });
    fireEvent.press(button);
    await advanceTime(0);
  };
}

export async function tapMic(name: string | RegExp) {
  const releaseMic = await holdMic(name);
  await releaseMic();
}

export function emitTranscript(services: FakeServices, transcript: string) {
  act(() => services.speechRecognition.emitTranscript(transcript));
}

export async function endSession(services: FakeServices, error?: RecognitionError) {
  await act(async () => services.speechRecognition.endSession(error));
  await advanceTime(0);
}

/** Taps the microphone `name`, says `transcript` and taps again. */
export async function speakIntoMic(
  services: FakeServices,
  name: string | RegExp,
  transcript: string,
) {
  await tapMic(name);
  emitTranscript(services, transcript);
  await tapMic(STOP_LABEL);
}
