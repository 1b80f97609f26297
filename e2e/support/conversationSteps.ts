import type { Page } from '@playwright/test';
import { I18N_INSTANCES } from '../../mobile/src/i18n/i18nInstances';
import type { Side } from '../../mobile/src/modules/conversation/logic/conversationTurn';

type LabelKey = `conversation.${'sideA' | 'sideB' | 'speak' | 'pickerTitle'}` | 'microphone.stop';

/** Matches the start of a label in either language, because each half can have its own. */
function createLabelPattern(key: LabelKey): RegExp {
  const labels = Object.values(I18N_INSTANCES).map(({ t }) => t(key, { language: '' }));
  return new RegExp(`^(${labels.join('|')})`);
}

export function getHalf(page: Page, side: Side) {
  return page.getByRole('region', { name: createLabelPattern(`conversation.side${side}`) });
}

export function getMic(page: Page, side: Side) {
  return getHalf(page, side).getByRole('button', {
    name: createLabelPattern('conversation.speak'),
  });
}

export function getStopButton(page: Page) {
  return page.getByRole('button', { name: createLabelPattern('microphone.stop') });
}

export async function openLanguagePicker(page: Page, side: Side) {
  const name = createLabelPattern('conversation.pickerTitle');
  await getHalf(page, side).getByRole('button', { name }).tap();
  await page.getByRole('dialog').waitFor();
}

/** Has `side` say the next line of the preview's script. */
export async function speakNextLine(page: Page, side: Side) {
  await getMic(page, side).tap();
  await getStopButton(page).tap();
}
