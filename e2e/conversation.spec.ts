import {
  getHalf,
  getMic,
  getStopButton,
  openLanguagePicker,
  speakNextLine,
} from './support/conversationSteps';
import { openApp } from './support/openApp';
import { getUtterances } from './support/speechSynthesis';
import { expect, test } from './support/test';

const QUESTION = 'Where is the station?';
const ARABIC_QUESTION = 'أين المحطة؟';

test('acceptance 8: the Arabic translation shows in both halves and is spoken', async ({
  page,
}) => {
  await openApp(page, '/conversation');

  await getMic(page, 'A').tap();

  await expect(getHalf(page, 'A').getByText(ARABIC_QUESTION)).toBeInViewport();
  await expect(getHalf(page, 'B').getByText(ARABIC_QUESTION)).toBeInViewport();
  await expect(getHalf(page, 'B')).toHaveCSS('transform', 'matrix(-1, 0, 0, -1, 0, 0)');
  await expect.poll(() => getUtterances(page)).toEqual([{ text: ARABIC_QUESTION, lang: 'ar' }]);
});

test('a held microphone shows the transcript, which is translated after release', async ({
  page,
}) => {
  await openApp(page, '/conversation');
  await getMic(page, 'A').hover();

  await page.mouse.down();
  await expect(getHalf(page, 'A').getByText(QUESTION)).toBeVisible();
  await page.mouse.up();

  await expect(getHalf(page, 'B').getByText(ARABIC_QUESTION)).toBeVisible();
});

test('side B accepts remote recognition in Arabic, and is then translated', async ({ page }) => {
  await openApp(page, '/conversation');

  await getMic(page, 'B').tap();
  await page.getByRole('button', { name: 'متابعة' }).tap();

  await expect(getHalf(page, 'A').getByText('Straight ahead')).toBeVisible();
});

test('the latest turn stays in view in both halves', async ({ page }) => {
  await openApp(page, '/conversation?recognition=numbered');

  for (let turnIndex = 0; turnIndex < 6; turnIndex++) await speakNextLine(page, 'A');

  for (const side of ['A', 'B'] as const) {
    const latestTurn = getHalf(page, side).getByRole('button', { name: /6$/ });
    await expect(latestTurn).toBeInViewport({ ratio: 0.95 });
  }
});

test('the language chosen in the rotated picker survives a reload', async ({ page }) => {
  await openApp(page, '/conversation');
  await openLanguagePicker(page, 'B');
  await page.getByRole('radio', { name: 'الألمانية' }).tap();

  await page.reload();

  await expect(getMic(page, 'B')).toHaveAccessibleName('Speak German');
});

test('dictation appends to the typed text', async ({ page }) => {
  await openApp(page);
  const input = page.getByRole('textbox', { name: 'Text to translate' });
  await input.fill('Good morning.');

  await page.getByRole('button', { name: 'Dictate in English' }).tap();
  await getStopButton(page).tap();

  await expect(input).toHaveValue(`Good morning. ${QUESTION}`);
  await expect(page.getByText(ARABIC_QUESTION)).toBeVisible();
});
