import { screen, within } from '@testing-library/react-native';
import { renderApp } from '../../../../tests/support/renderApp';
import type { Side } from '../logic/conversationTurn';

export const MIC_A = 'Speak English';
export const MIC_B = 'تحدّث باللغة العربية';
export const QUESTION = 'Where is the station?';
export const TRANSLATED_QUESTION = '[ar] Where is the station?';
export const ANSWER = 'إلى اليمين';

export function renderConversation(options: Parameters<typeof renderApp>[0] = {}) {
  return renderApp({ url: '/conversation', ...options });
}

export function getHalf(side: Side) {
  return screen.getByLabelText(side === 'A' ? 'Your side' : 'Other person’s side');
}

export function queryHalf(side: Side) {
  return within(getHalf(side));
}
