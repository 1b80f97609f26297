import type { Page } from '@playwright/test';

export interface RecordedUtterance {
  text: string;
  lang: string;
}

declare global {
  interface Window {
    recordedUtterances: (RecordedUtterance & { startTime: number })[];
  }
}

/** Headless Chromium has no voices, so utterances are recorded and end at once. */
export async function recordSpeechSynthesis(page: Page): Promise<void> {
  await page.addInitScript(() => {
    window.recordedUtterances = [];
    speechSynthesis.getVoices = () => [];
    speechSynthesis.speak = (utterance) => {
      const { text, lang } = utterance;
      window.recordedUtterances.push({ text, lang, startTime: performance.now() });
      setTimeout(() => utterance.dispatchEvent(new Event('end')));
    };
  });
}

export function getUtterances(page: Page): Promise<RecordedUtterance[]> {
  return page.evaluate(() => window.recordedUtterances.map(({ text, lang }) => ({ text, lang })));
}
